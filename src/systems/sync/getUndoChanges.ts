import { getCropCenter } from '@domain/crop';
import type { Post, Slide } from '@domain/post';
import type { PostChange } from '@domain/postChange';

/** Returns the changes that revert `change`, given `post` as it is before the change. */
export function getUndoChanges(post: Post, change: PostChange): PostChange[] {
  switch (change.type) {
    case 'caption':
      return [{ type: 'caption', caption: post.caption }];
    case 'state':
      return [{ type: 'state', state: post.state, changedAt: post.postedAt ?? change.changedAt }];
    case 'aspect':
      // Refitting can move a crop that touches an edge, so each center is restored too.
      return post.aspect === '9:16'
        ? []
        : [{ type: 'aspect', aspect: post.aspect }, ...post.slides.map(getCropChange)];
    case 'restore':
      return [{ type: 'remove', slideId: change.slideId }];
  }

  const { slideId } = change;
  const index = post.slides.findIndex(({ id }) => id === slideId);
  const slide = post.slides[index];
  if (!slide) return [];
  const keepChanges: PostChange[] = slide.isKept ? [{ type: 'keep', slideId, isKept: true }] : [];
  switch (change.type) {
    case 'keep':
      return [{ type: 'keep', slideId, isKept: slide.isKept }];
    case 'crop':
      return [getCropChange(slide)];
    case 'cover':
    case 'move':
      return [{ type: 'move', slideId, index }];
    case 'swap':
      return [{ type: 'swap', slideId, replacementAssetId: slide.assetId }, ...keepChanges];
    case 'remove':
      return [{ type: 'restore', slideId, assetId: slide.assetId, index }, ...keepChanges];
  }
}

function getCropChange(slide: Slide): PostChange {
  return { type: 'crop', slideId: slide.id, center: getCropCenter(slide.crop) };
}
