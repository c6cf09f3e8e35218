import { WEAK_QUALITY_SCORE } from '@domain/limits';
import { clamp } from 'es-toolkit';
import { getQuantile, type Plane } from './plane';

/** The measured values that score 0, `WEAK_QUALITY_SCORE`, `GOOD_SCORE` and 1. */
type Scale = [worst: number, weak: number, good: number, best: number];

const GOOD_SCORE = 0.8;
/** An anti-aliased step edge, the plainest thing in focus, has a ratio of at least 0.38. */
const SHARPNESS_SCALE: Scale = [0, 0.38, 0.5, 1.5];
/** The luminance that the highlights rise above black, and that the shadows fall below white. */
const HIGHLIGHT_SCALE: Scale = [0, 56, 130, 220];
const SHADOW_SCALE: Scale = [0, 35, 100, 200];
const EXTREME_PIXEL_FRACTION = 0.005;
const FOCUS_WEIGHT = 0.7;

/**
 * Returns 0 to 1. One failed aspect makes a weak shot. Exposure is judged by the extremes and not by
 * the mean: a night scene has lights and a snow scene has shadows, and a failed exposure has none.
 */
export function scoreQuality(sharpnessRatio: number, thumbnailLuminance: Plane): number {
  const highlight = getQuantile(thumbnailLuminance.values, 1 - EXTREME_PIXEL_FRACTION);
  const shadow = getQuantile(thumbnailLuminance.values, EXTREME_PIXEL_FRACTION);
  const focusScore = interpolateScore(sharpnessRatio, SHARPNESS_SCALE);
  const exposureScore = Math.min(
    interpolateScore(highlight, HIGHLIGHT_SCALE),
    interpolateScore(255 - shadow, SHADOW_SCALE)
  );
  const lowerScore = Math.min(focusScore, exposureScore);
  if (lowerScore <= WEAK_QUALITY_SCORE) return lowerScore;
  return FOCUS_WEIGHT * focusScore + (1 - FOCUS_WEIGHT) * exposureScore;
}

function interpolateScore(value: number, [worst, weak, good, best]: Scale): number {
  const getProgress = (start: number, end: number) => clamp((value - start) / (end - start), 0, 1);
  return (
    WEAK_QUALITY_SCORE * getProgress(worst, weak) +
    (GOOD_SCORE - WEAK_QUALITY_SCORE) * getProgress(weak, good) +
    (1 - GOOD_SCORE) * getProgress(good, best)
  );
}
