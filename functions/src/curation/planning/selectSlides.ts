import { maxBy, meanBy, sortBy } from 'es-toolkit';
import { getColorOverlap } from '../analysis/similarity';
import type { Assessment } from '../Curator';
import { getRetention } from './cropping';

const SIMILARITY_PENALTY = 0.4;
/** Lets a carousel include a video although keyframes measure worse than photos. */
const FIRST_VIDEO_BONUS = 0.15;
const COVER_RETENTION_WEIGHT = 0.1;
/** A cover should look like the post that it stands for. */
const COVER_TYPICALITY_WEIGHT = 0.4;
/** Above this similarity two slides are kept apart if the sequence allows it. */
const SIMILAR_NEIGHBOR_THRESHOLD = 0.7;

/** Picks `count` of `options` by score, penalizing resemblance to earlier picks. */
export function selectVaried(options: Assessment[], count: number): Assessment[] {
  const picks: Assessment[] = [];
  const maxSimilarities = new Map(options.map((option) => [option, 0]));
  while (picks.length < count) {
    const videoBonus = picks.some(isVideo) ? 0 : FIRST_VIDEO_BONUS;
    const [pick] =
      maxBy(
        [...maxSimilarities],
        ([option, similarity]) =>
          option.score - SIMILARITY_PENALTY * similarity + (isVideo(option) ? videoBonus : 0)
      ) ?? [];
    if (!pick) break;
    picks.push(pick);
    maxSimilarities.delete(pick);
    for (const [option, similarity] of maxSimilarities) {
      maxSimilarities.set(option, Math.max(similarity, comparePicks(option, pick)));
    }
  }
  return picks;
}

/** Returns the strongest photo, then the rest in time order with similar neighbors separated. */
export function orderSlides(picks: Assessment[], aspect: '4:5' | '1:1'): Assessment[] {
  const photos = picks.filter((pick) => !isVideo(pick));
  let next = maxBy(
    photos.length > 0 ? photos : picks,
    (pick) =>
      pick.score +
      COVER_RETENTION_WEIGHT * getRetention(pick, aspect) +
      COVER_TYPICALITY_WEIGHT * meanBy(picks, (other) => comparePicks(pick, other))
  );
  let remaining = sortBy(picks, [({ asset }) => asset.takenAt]);
  const sequence: Assessment[] = [];
  while (next) {
    const previous: Assessment = next;
    sequence.push(previous);
    remaining = remaining.filter((pick) => pick !== previous);
    const isDistinct = (pick: Assessment) =>
      comparePicks(pick, previous) <= SIMILAR_NEIGHBOR_THRESHOLD;
    next = remaining.slice(0, 2).find(isDistinct) ?? remaining[0];
  }
  return sequence;
}

function isVideo({ asset }: Assessment): boolean {
  return asset.kind === 'video';
}

function comparePicks(first: Assessment, second: Assessment): number {
  return getColorOverlap(first.asset.analysis, second.asset.analysis);
}
