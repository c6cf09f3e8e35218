import { type CaptureTime, getWallClock } from '@domain/localDate';
import type { ColorName, ImageAnalysis } from '../analysis/ImageAnalysis';

/** Below this mean luminance an image looks like night. */
export const DARK_BRIGHTNESS = 0.25;
/** Above this warmth the color cast is obvious. */
export const WARM_WARMTH = 0.45;

const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten'.split(' ');
/** Nobody picks a photo for its greys. */
const NEUTRAL_COLORS: ColorName[] = ['grey', 'black', 'white', 'brown'];

/** Formats the wall clock at the capture location. */
export function createTimeFormatter(options: Intl.DateTimeFormatOptions) {
  let format: Intl.DateTimeFormat | undefined;
  return (captureTime: CaptureTime): string => {
    format ??= new Intl.DateTimeFormat('en-GB', { ...options, timeZone: 'UTC' });
    return format.format(getWallClock(captureTime));
  };
}

export const formatClockTime = createTimeFormatter({ hour: '2-digit', minute: '2-digit' });

export function formatCount(count: number): string {
  return NUMBER_WORDS[count] ?? String(count);
}

/** Returns the hues that cover at least `minFraction` of the image, largest first. */
export function listMainColors(
  fractions: ImageAnalysis['colorFractions'],
  minFraction: number
): ColorName[] {
  return (Object.keys(fractions) as ColorName[])
    .filter((color) => !NEUTRAL_COLORS.includes(color) && fractions[color] >= minFraction)
    .sort((first, second) => fractions[second] - fractions[first]);
}
