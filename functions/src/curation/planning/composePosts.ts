import type { Aspect } from '@domain/crop';
import { MAX_CAROUSEL_SLIDE_COUNT, MIN_CAROUSEL_SLIDE_COUNT } from '@domain/limits';
import type { Post } from '@domain/post';
import { difference, maxBy, partition, uniq, uniqBy } from 'es-toolkit';
import type { Assessment } from '../Curator';
import { chooseCarouselAspect, getRetention } from './cropping';
import { orderSlides, selectVaried } from './selectSlides';

const MAX_ALTERNATIVE_COUNT = 20;
const MAX_PRIORITY_RETAKE_COUNT = 15;
/** From this many usable assets, a moment leaves at least one for Swap. */
const MIN_ASSET_COUNT_WITH_ALTERNATIVE = 4;
/** The slide count grows with the square root of the shot count: 5 of 6, 7 of 10, 20 of 80. */
const SLIDE_COUNT_FACTOR = 2.2;
const MIN_UNUSED_SHOT_COUNT_FOR_STORY = 3;
/** A wide scene that loses more of its subject than this is better left to Swap. */
const MIN_EXTRA_STORY_RETENTION = 0.6;
const STORY_RETENTION_WEIGHT = 0.5;

export interface Composition {
  type: Post['type'];
  aspect: Aspect;
  slides: Assessment[];
  alternatives: Assessment[];
}

/** Divides `assessments` (best first) between a carousel and a story; no asset is in both. */
export function composePosts(assessments: Assessment[], allowsStory: boolean): Composition[] {
  const postable = assessments.filter(({ isPostable }) => isPostable);
  const bestTakes = uniqBy(postable.length > 0 ? postable : assessments, ({ shot }) => shot);
  if (bestTakes.length < MIN_CAROUSEL_SLIDE_COUNT) {
    return allowsStory ? bestTakes.map((pick) => composeStory(pick, assessments)) : [];
  }
  const picks = selectVaried(bestTakes, getSlideCount(bestTakes.length, assessments.length));
  const storyPick = allowsStory ? chooseExtraStory(difference(bestTakes, picks)) : undefined;
  const [storyTakes, carouselTakes] = partition(
    assessments,
    ({ shot }) => shot === storyPick?.shot
  );
  const aspect = chooseCarouselAspect(picks);
  const carousel: Composition = {
    type: 'carousel',
    aspect,
    slides: orderSlides(picks, aspect),
    alternatives: chooseAlternatives(picks, carouselTakes),
  };
  return storyPick ? [carousel, composeStory(storyPick, storyTakes)] : [carousel];
}

function getSlideCount(shotCount: number, assetCount: number): number {
  return Math.min(
    Math.round(SLIDE_COUNT_FACTOR * Math.sqrt(shotCount)),
    assetCount >= MIN_ASSET_COUNT_WITH_ALTERNATIVE ? assetCount - 1 : assetCount,
    MAX_CAROUSEL_SLIDE_COUNT
  );
}

function chooseExtraStory(unusedTakes: Assessment[]): Assessment | undefined {
  if (unusedTakes.length < MIN_UNUSED_SHOT_COUNT_FOR_STORY) return undefined;
  return maxBy(
    unusedTakes.filter(
      (take) => take.isPostable && getRetention(take, '9:16') >= MIN_EXTRA_STORY_RETENTION
    ),
    (take) => take.score + STORY_RETENTION_WEIGHT * getRetention(take, '9:16')
  );
}

function composeStory(pick: Assessment, assessments: Assessment[]): Composition {
  const alternatives = chooseAlternatives([pick], assessments);
  return { type: 'story', aspect: '9:16', slides: [pick], alternatives };
}

/** When not all fit, a retake of each slide and one take of each other shot have priority. */
function chooseAlternatives(picks: Assessment[], assessments: Assessment[]): Assessment[] {
  const unused = difference(assessments, picks);
  const pickedShots = new Set(picks.map(({ shot }) => shot));
  const oneTakePerShot = uniqBy(unused, ({ shot }) => shot);
  const retakes = oneTakePerShot.filter(({ shot }) => pickedShots.has(shot));
  const prioritized = uniq([
    ...retakes.slice(0, MAX_PRIORITY_RETAKE_COUNT),
    ...oneTakePerShot.filter(({ shot }) => !pickedShots.has(shot)),
    ...unused,
  ]);
  const chosen = new Set(prioritized.slice(0, MAX_ALTERNATIVE_COUNT));
  return unused.filter((assessment) => chosen.has(assessment));
}
