import { omit, union, without } from 'es-toolkit';
import { ApiError } from './apiError';
import { type Aspect, fitCrop, getCropCenter } from './crop';
import { MAX_CAROUSEL_SLIDE_COUNT, MIN_CAROUSEL_SLIDE_COUNT } from './limits';
import type { Candidate, Post, Slide } from './post';
import type { PostChange } from './postChange';

/**
 * Returns `post` after `change`, with `revision` unchanged. The phone and the server both call it.
 * Applying a change to its own result changes nothing or throws `change-conflict`, so the phone
 * can replay a pending change over a server post that may already contain it.
 */
export function applyPostChange(post: Post, change: PostChange): Post {
  if (post.locked) throw new ApiError('post-locked', `Post ${post.id} is locked.`);
  return { ...reducePost(post, change), isTouched: true };
}

export function canRemoveSlide(post: Post): boolean {
  return post.slides.length > MIN_CAROUSEL_SLIDE_COUNT;
}

function reducePost(post: Post, change: PostChange): Post {
  switch (change.type) {
    case 'keep':
      return replaceSlide(post, { ...getSlide(post, change.slideId), isKept: change.isKept });
    case 'swap':
      return swapSlide(post, getSlide(post, change.slideId), change.replacementAssetId);
    case 'crop': {
      const slide = getSlide(post, change.slideId);
      return replaceSlide(post, { ...slide, crop: fitCrop(slide, post.aspect, change.center) });
    }
    case 'cover':
      return insertSlide(post, getSlide(post, change.slideId), 0);
    case 'move':
      return insertSlide(post, getSlide(post, change.slideId), change.index);
    case 'remove':
      return removeSlide(post, getSlide(post, change.slideId));
    case 'restore':
      return restoreSlide(post, change);
    case 'aspect':
      return changeAspect(post, change.aspect);
    case 'caption':
      return { ...post, caption: change.caption, isCaptionEdited: true };
    case 'state':
      return {
        ...post,
        state: change.state,
        postedAt: change.state === 'posted' ? change.changedAt : null,
      };
  }
}

function swapSlide(post: Post, slide: Slide, replacementAssetId: string): Post {
  if (slide.assetId === replacementAssetId) return post;
  const replacement = getAlternative(post, replacementAssetId);
  const exchangedPost = rejectSlide(acceptAlternative(post, replacement), slide);
  return replaceSlide(exchangedPost, { ...replacement, id: slide.id, isKept: false });
}

function removeSlide(post: Post, slide: Slide): Post {
  if (!canRemoveSlide(post)) throw createConflict(post, 'has the minimum number of slides');
  return { ...rejectSlide(post, slide), slides: without(post.slides, slide) };
}

function restoreSlide(post: Post, change: Extract<PostChange, { type: 'restore' }>): Post {
  if (post.type === 'story' || post.slides.length >= MAX_CAROUSEL_SLIDE_COUNT) {
    throw createConflict(post, 'has the maximum number of slides');
  }
  if (post.slides.some(({ id }) => id === change.slideId)) {
    throw createConflict(post, `already has slide ${change.slideId}`);
  }
  const candidate = getAlternative(post, change.assetId);
  const slide = { ...candidate, id: change.slideId, isKept: false };
  return insertSlide(acceptAlternative(post, candidate), slide, change.index);
}

function changeAspect(post: Post, aspect: Aspect): Post {
  if (post.type === 'story') throw createConflict(post, 'is a story, whose aspect is fixed');
  if (post.aspect === aspect) return post;
  const refitCrop = <Item extends Candidate>(item: Item): Item => ({
    ...item,
    crop: fitCrop(item, aspect, getCropCenter(item.crop)),
  });
  return {
    ...post,
    aspect,
    slides: post.slides.map(refitCrop),
    alternatives: post.alternatives.map(refitCrop),
  };
}

function replaceSlide(post: Post, slide: Slide): Post {
  return { ...post, slides: post.slides.map((other) => (other.id === slide.id ? slide : other)) };
}

/** Moves or adds `slide` to `index`, or to the end if `index` is past it. */
function insertSlide(post: Post, slide: Slide, index: number): Post {
  const slides = without(post.slides, slide);
  slides.splice(index, 0, slide);
  return { ...post, slides };
}

function rejectSlide(post: Post, slide: Slide): Post {
  return {
    ...post,
    alternatives: [...post.alternatives, omit(slide, ['id', 'isKept'])],
    rejectedAssetIds: union(post.rejectedAssetIds, [slide.assetId]),
  };
}

function acceptAlternative(post: Post, alternative: Candidate): Post {
  return {
    ...post,
    alternatives: without(post.alternatives, alternative),
    rejectedAssetIds: without(post.rejectedAssetIds, alternative.assetId),
  };
}

function getSlide(post: Post, slideId: string): Slide {
  const slide = post.slides.find(({ id }) => id === slideId);
  if (!slide) throw createConflict(post, `has no slide ${slideId}`);
  return slide;
}

function getAlternative(post: Post, assetId: string): Candidate {
  const alternative = post.alternatives.find((candidate) => candidate.assetId === assetId);
  if (!alternative) throw createConflict(post, `has no alternative ${assetId}`);
  return alternative;
}

function createConflict(post: Post, detail: string): ApiError {
  return new ApiError('change-conflict', `Post ${post.id} ${detail}.`);
}
