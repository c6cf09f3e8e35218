import { buildPost, buildSlide } from '@dev/testing/factories';
import { applyPostChange } from '@domain/applyPostChange';
import type { Post } from '@domain/post';
import type { PostChange } from '@domain/postChange';
import { getUndoChanges } from './getUndoChanges';

const POST = buildPost({
  state: 'posted',
  postedAt: 5,
  slides: [1, 2, 3].map((n) =>
    buildSlide({
      id: `slide-${n}`,
      assetId: `asset-${n}`,
      isKept: n === 2,
      crop: { x: 0, y: 0, w: 0.6, h: 1 },
    })
  ),
});

/** Returns what the user sees, with crops rounded to below a pixel. */
function getVisibleContent({ slides, aspect, caption, state, postedAt }: Post) {
  const roundedSlides = slides.map(({ crop, ...slide }) => ({
    ...slide,
    crop: Object.values(crop).map((value) => value.toFixed(6)),
  }));
  return { slides: roundedSlides, aspect, caption, state, postedAt };
}

test.each<PostChange>([
  { type: 'keep', slideId: 'slide-2', isKept: false },
  { type: 'swap', slideId: 'slide-2', replacementAssetId: 'asset-4' },
  { type: 'crop', slideId: 'slide-2', center: { x: 0.7, y: 0.5 } },
  { type: 'cover', slideId: 'slide-2' },
  { type: 'remove', slideId: 'slide-2' },
  { type: 'restore', slideId: 'slide-4', assetId: 'asset-4', index: 1 },
  { type: 'aspect', aspect: '1:1' },
  { type: 'caption', caption: 'Soaked.' },
  { type: 'state', state: 'stashed', changedAt: 9 },
  { type: 'state', state: 'discarded', changedAt: 9 },
])('undo reverts $type', (change) => {
  const changedPost = applyPostChange(POST, change);
  const revertedPost = getUndoChanges(POST, change).reduce(applyPostChange, changedPost);
  expect(getVisibleContent(changedPost)).not.toEqual(getVisibleContent(POST));
  expect(getVisibleContent(revertedPost)).toEqual(getVisibleContent(POST));
});
