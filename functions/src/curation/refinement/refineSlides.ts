import { applyPostChange, canRemoveSlide } from '@domain/applyPostChange';
import { MAX_CAROUSEL_SLIDE_COUNT } from '@domain/limits';
import type { Candidate, Post, Slide } from '@domain/post';
import { maxBy, minBy } from 'es-toolkit';
import type { Assessment } from '../Curator';
import { createId } from '../planning/createId';

/** A replacement must fit the note noticeably better than the slide does. */
const MIN_NOTE_MATCH_GAIN = 0.02;
const NOTE_MATCH_WEIGHT = 2;

/** By asset id. An asset that a rule excludes has no entry. */
export type Assessments = ReadonlyMap<string, Assessment>;

/** Replaces each slide for which an alternative fits the note better, worst fit first. */
export function replaceByNote(post: Post, slides: Slide[], assessments: Assessments): Post {
  const getMatch = ({ assetId }: Candidate) => assessments.get(assetId)?.noteMatch ?? 0;
  return [...slides]
    .sort((first, second) => getMatch(first) - getMatch(second))
    .reduce((current, slide) => {
      const options = listOptions(current, slide, assessments).filter(
        (option) => getMatch(option) >= getMatch(slide) + MIN_NOTE_MATCH_GAIN
      );
      return swapForBest(current, slide, options, assessments);
    }, post);
}

export function replaceWithNextBest(post: Post, slide: Slide, assessments: Assessments): Post {
  return swapForBest(post, slide, listOptions(post, slide, assessments), assessments);
}

/** Adds the best alternatives or removes the weakest slides, as far as the limits allow. */
export function changeSlideCount(post: Post, change: number, assessments: Assessments): Post {
  if (change === 0 || post.type === 'story') return post;
  const changedPost = change > 0 ? addSlide(post, assessments) : removeSlide(post, assessments);
  if (!changedPost) return post;
  return changeSlideCount(changedPost, change - Math.sign(change), assessments);
}

function addSlide(post: Post, assessments: Assessments): Post | null {
  const best = maxBy(listOptions(post, null, assessments), (item) => getRank(item, assessments));
  if (!best || post.slides.length >= MAX_CAROUSEL_SLIDE_COUNT) return null;
  const laterIndex = post.slides.findIndex(
    ({ takenAt }, index) => index > 0 && takenAt > best.takenAt
  );
  return applyPostChange(post, {
    type: 'restore',
    slideId: createId('slide', best.assetId, new Set(post.slides.map(({ id }) => id))),
    assetId: best.assetId,
    index: laterIndex === -1 ? post.slides.length : laterIndex,
  });
}

function removeSlide(post: Post, assessments: Assessments): Post | null {
  const removableSlides = post.slides.slice(1).filter(({ isKept }) => !isKept);
  const weakest = minBy(removableSlides, (slide) => getRank(slide, assessments));
  if (!weakest || !canRemoveSlide(post)) return null;
  // The user did not judge this photo, so "more slides" may bring it back.
  const { rejectedAssetIds } = post;
  return { ...applyPostChange(post, { type: 'remove', slideId: weakest.id }), rejectedAssetIds };
}

/** Omits what the user rejected, what is excluded or not postable, and retakes of the other slides. */
function listOptions(post: Post, replacedSlide: Slide | null, assessments: Assessments) {
  const otherSlides = post.slides.filter(({ id }) => id !== replacedSlide?.id);
  return post.alternatives.filter(
    ({ assetId, takeGroupId }) =>
      assessments.get(assetId)?.isPostable &&
      !post.rejectedAssetIds.includes(assetId) &&
      !otherSlides.some((slide) => slide.takeGroupId === takeGroupId)
  );
}

function swapForBest(post: Post, slide: Slide, options: Candidate[], assessments: Assessments) {
  const best = maxBy(options, (option) => getRank(option, assessments));
  if (!best) return post;
  return applyPostChange(post, {
    type: 'swap',
    slideId: slide.id,
    replacementAssetId: best.assetId,
  });
}

function getRank({ assetId }: Candidate, assessments: Assessments): number {
  const assessment = assessments.get(assetId);
  return assessment ? assessment.score + NOTE_MATCH_WEIGHT * assessment.noteMatch : -Infinity;
}
