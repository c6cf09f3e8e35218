import { buildCandidate, buildPost, buildSlide } from '@dev/testing/factories';
import { attempt } from 'es-toolkit';
import fc from 'fast-check';
import { getApiErrorReason } from './apiError';
import { applyPostChange } from './applyPostChange';
import { getAspectRatio } from './crop';
import type { Post } from './post';
import type { PostChange } from './postChange';

const STORY = buildPost({ type: 'story', aspect: '9:16', slides: [buildSlide()] });
const SWAP: PostChange = { type: 'swap', slideId: 'slide-2', replacementAssetId: 'asset-4' };

const getAssetIds = (candidates: { assetId: string }[]) => candidates.map((item) => item.assetId);

function getRejectionReason(post: Post, change: PostChange) {
  const [error] = attempt(() => applyPostChange(post, change));
  return getApiErrorReason(error);
}

test('keep marks one slide and the post as touched', () => {
  const post = applyPostChange(buildPost(), { type: 'keep', slideId: 'slide-2', isKept: true });
  expect(post.slides.map((slide) => slide.isKept)).toEqual([false, true, false]);
  expect(post.isTouched).toBe(true);
});

test('swap gives the slide the crop and why-line of the replacement', () => {
  const replacement = buildCandidate({ assetId: 'asset-4', crop: { x: 0, y: 0, w: 0.6, h: 1 } });
  const post = applyPostChange(buildPost({ alternatives: [replacement] }), SWAP);
  expect(post.slides[1]).toEqual({ ...replacement, id: 'slide-2', isKept: false });
});

test('swap moves the outgoing asset to the alternatives and rejects it', () => {
  const post = applyPostChange(buildPost(), SWAP);
  expect(post.alternatives).toEqual([buildCandidate({ assetId: 'asset-2' })]);
  expect(post.rejectedAssetIds).toEqual(['asset-2']);
});

test('crop keeps the rectangle inside the image', () => {
  const change: PostChange = { type: 'crop', slideId: 'slide-1', center: { x: 1, y: 1 } };
  const { crop } = applyPostChange(buildPost(), change).slides[0] ?? buildSlide();
  expect(crop.x + crop.w).toBeCloseTo(1);
  expect(crop.y).toBe(0);
});

test('cover moves the slide first and preserves the order of the others', () => {
  const post = applyPostChange(buildPost(), { type: 'cover', slideId: 'slide-3' });
  expect(getAssetIds(post.slides)).toEqual(['asset-3', 'asset-1', 'asset-2']);
});

test('an edited caption is flagged', () => {
  const post = applyPostChange(buildPost(), { type: 'caption', caption: 'Soaked.' });
  expect(post).toMatchObject({ caption: 'Soaked.', isCaptionEdited: true });
});

test('postedAt is set only while the post is posted', () => {
  const posted = applyPostChange(buildPost(), { type: 'state', state: 'posted', changedAt: 7 });
  const restored = applyPostChange(posted, { type: 'state', state: 'stashed', changedAt: 8 });
  expect([posted.postedAt, restored.postedAt]).toEqual([7, null]);
});

test('a locked post accepts no change', () => {
  const change: PostChange = { type: 'state', state: 'stashed', changedAt: 1 };
  expect(getRejectionReason({ ...STORY, locked: true }, change)).toBe('post-locked');
});

test.each<[string, Post, PostChange]>([
  ['an unknown slide', buildPost(), { type: 'cover', slideId: 'slide-9' }],
  ['an asset of another moment', buildPost({ alternatives: [] }), SWAP],
  [
    'removal from two slides',
    buildPost({ slides: buildPost().slides.slice(0, 2) }),
    { type: 'remove', slideId: 'slide-1' },
  ],
  ['a square story', STORY, { type: 'aspect', aspect: '1:1' }],
  [
    'a second slide in a story',
    STORY,
    { type: 'restore', slideId: 'slide-2', assetId: 'asset-4', index: 1 },
  ],
])('%s is a conflict', (_, post, change) => {
  expect(getRejectionReason(post, change)).toBe('change-conflict');
});

describe('after any sequence of changes', () => {
  const slideId = fc.constantFrom('slide-1', 'slide-2', 'slide-3');
  const assetId = fc.constantFrom('asset-1', 'asset-2', 'asset-3', 'asset-4');
  const index = fc.nat(4);
  const fraction = fc.double({ min: 0, max: 1, noNaN: true });
  const changeArbitrary: fc.Arbitrary<PostChange> = fc.oneof(
    fc.record({ type: fc.constant('keep'), slideId, isKept: fc.boolean() }),
    fc.record({ type: fc.constant('swap'), slideId, replacementAssetId: assetId }),
    fc.record({
      type: fc.constant('crop'),
      slideId,
      center: fc.record({ x: fraction, y: fraction }),
    }),
    fc.record({ type: fc.constant('cover'), slideId }),
    fc.record({ type: fc.constant('move'), slideId, index }),
    fc.record({ type: fc.constant('remove'), slideId }),
    fc.record({ type: fc.constant('restore'), slideId, assetId, index }),
    fc.record({ type: fc.constant('aspect'), aspect: fc.constantFrom('4:5', '1:1') })
  );
  const applyIfValid = (post: Post, change: PostChange) =>
    getRejectionReason(post, change) === null ? applyPostChange(post, change) : post;
  const postArbitrary = fc
    .array(changeArbitrary)
    .map((changes) => changes.reduce(applyIfValid, buildPost()));

  test('applying a change twice equals applying it once', () => {
    const property = fc.property(postArbitrary, changeArbitrary, (post, change) => {
      const changedPost = applyIfValid(post, change);
      expect(applyIfValid(changedPost, change)).toEqual(changedPost);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  test('each asset occurs once, and no slide is rejected', () => {
    const property = fc.property(postArbitrary, ({ slides, alternatives, rejectedAssetIds }) => {
      const assetIds = getAssetIds([...slides, ...alternatives]).sort();
      expect(assetIds).toEqual(['asset-1', 'asset-2', 'asset-3', 'asset-4']);
      expect(slides.filter((slide) => rejectedAssetIds.includes(slide.assetId))).toEqual([]);
    });
    fc.assert(property, { seed: 1 });
  });

  test('every crop has the aspect of the post', () => {
    const property = fc.property(postArbitrary, (post) => {
      for (const { crop, width, height } of [...post.slides, ...post.alternatives]) {
        expect((crop.w * width) / (crop.h * height)).toBeCloseTo(getAspectRatio(post.aspect));
      }
    });
    fc.assert(property, { seed: 1 });
  });
});
