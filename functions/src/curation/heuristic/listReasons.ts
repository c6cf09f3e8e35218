import { compact, maxBy, sortBy, upperFirst } from 'es-toolkit';
import type { Shot } from '../Curator';
import { getTraitMatch, getTraitValue, type Trait, type TraitWeights } from '../learning/traits';
import type { MeasuredAsset } from '../MeasuredAsset';
import {
  DARK_BRIGHTNESS,
  formatClockTime,
  formatCount,
  getDayPeriod,
  listMainColors,
  WARM_WARMTH,
} from './vocabulary';

/** A true statement about one asset. A post avoids repeating a `topic`. */
export interface Reason {
  topic: string;
  text: string;
}

const MIN_COMPARED_SHOT_COUNT = 3;
const MIN_TASTE_MATCH = 0.3;
/** In standard deviations: how far from an everyday photo a trait must be to be mentioned. */
const NOTABLE_TRAIT_VALUE = 0.7;

/** `extreme` is said of the moment's most extreme shot, and `notable` of any other. */
const TRAIT_TEXTS: { trait: Trait; sign: 1 | -1; extreme: string; notable: string }[] = [
  {
    trait: 'colorfulness',
    sign: 1,
    extreme: 'The most colourful shot you took here',
    notable: 'Rich colour that stands out in a feed',
  },
  {
    trait: 'warmth',
    sign: 1,
    extreme: 'The warmest tones of any shot here',
    notable: 'Warm tones that glow on a small screen',
  },
  {
    trait: 'contrast',
    sign: 1,
    extreme: 'The boldest light and shade you caught here',
    notable: 'Strong contrast between light and shade',
  },
  {
    trait: 'detail',
    sign: -1,
    extreme: 'The calmest frame you took here, with room to breathe',
    notable: 'A simple, uncluttered frame',
  },
  {
    trait: 'brightness',
    sign: 1,
    extreme: 'The brightest shot you took here',
    notable: 'Bright and full of light',
  },
  {
    trait: 'detail',
    sign: 1,
    extreme: 'More texture than any other shot here',
    notable: 'Packed with texture, worth a closer look',
  },
  {
    trait: 'sharpness',
    sign: 1,
    extreme: 'The crispest shot you took here',
    notable: 'Crisp, with the fine detail intact',
  },
  {
    trait: 'brightness',
    sign: -1,
    extreme: 'The darkest, moodiest shot you took here',
    notable: 'Deep shadows give it some mood',
  },
  {
    trait: 'colorfulness',
    sign: -1,
    extreme: 'The quietest colours of any shot here',
    notable: 'Soft, muted colours',
  },
];

/**
 * Returns a function that lists the reasons for a take, most specific first. Comparisons are
 * with the moment's shots and never with slides, so they stay true after a swap or a reorder.
 */
export function createReasonLister(shots: Shot[], tasteWeights: TraitWeights) {
  const bestTakes = sortBy(
    shots.map(({ takes }) => takes[0]),
    ['takenAt']
  );
  const canCompare = shots.length >= MIN_COMPARED_SHOT_COUNT;
  const traitTexts = TRAIT_TEXTS.map((entry) => {
    const getValue = (asset: MeasuredAsset) =>
      entry.sign * getTraitValue(asset.analysis, entry.trait);
    const extremeAsset = maxBy(bestTakes, ({ analysis }) => entry.sign * analysis[entry.trait]);
    return { ...entry, getValue, extremeAsset, topic: `${entry.trait}:${entry.sign}` };
  });

  return (asset: MeasuredAsset, shot: Shot): Reason[] => {
    const { analysis } = asset;
    const time = formatClockTime(asset);
    const extremes = traitTexts
      .filter(({ extremeAsset, getValue }) => extremeAsset === asset && getValue(asset) > 0)
      .map(({ topic, extreme }) => ({ topic, text: extreme }));
    const notables = traitTexts
      .filter(({ getValue }) => getValue(asset) > NOTABLE_TRAIT_VALUE)
      .sort((first, second) => second.getValue(asset) - first.getValue(asset))
      .map(({ topic, notable }) => ({ topic, text: notable }));
    return compact([
      describeVideo(asset),
      describeTake(asset, shot),
      describeLight(asset),
      ...(canCompare ? extremes : []),
      describeColors(asset),
      getTraitMatch(analysis, tasteWeights) > MIN_TASTE_MATCH && {
        topic: 'taste',
        text: 'It has the look of the photos you tend to keep',
      },
      ...notables,
      canCompare &&
        asset === bestTakes[0] && { topic: 'start', text: `Where it all started, at ${time}` },
      canCompare &&
        asset === bestTakes.at(-1) && { topic: 'end', text: `One last look, at ${time}` },
      shots.length === 1 && { topic: 'single', text: `A moment on its own, at ${time}` },
    ]);
  };
}

function describeVideo({ kind, durationSec }: MeasuredAsset): Reason | null {
  if (kind !== 'video') return null;
  const seconds = Math.round(durationSec ?? 0);
  const length = seconds > 1 ? `${upperFirst(formatCount(seconds))} seconds` : 'A moment';
  return { topic: 'video', text: `${length} of movement that a photo can’t show` };
}

function describeTake(asset: MeasuredAsset, { takes }: Shot): Reason | null {
  if (takes.length === 1) return null;
  const isSharpest = takes.every(
    (take) => take === asset || take.analysis.sharpness < asset.analysis.sharpness
  );
  const count = formatCount(takes.length);
  if (isSharpest) {
    const text = `The ${takes.length === 2 ? 'sharper' : 'sharpest'} of ${count} takes`;
    return { topic: 'take', text };
  }
  const number = sortBy(takes, ['takenAt', 'id']).indexOf(asset) + 1;
  return { topic: 'retake', text: `Take ${formatCount(number)} of ${count}` };
}

function describeLight(asset: MeasuredAsset): Reason | null {
  const { brightness, warmth } = asset.analysis;
  const period = getDayPeriod(asset);
  if (brightness < DARK_BRIGHTNESS && (period === 'night' || period === 'evening')) {
    return { topic: 'light', text: `Caught in low light, at ${formatClockTime(asset)}` };
  }
  return warmth > WARM_WARMTH && period === 'evening'
    ? { topic: 'light', text: `Warm evening tones, at ${formatClockTime(asset)}` }
    : null;
}

function describeColors({ analysis: { colorFractions } }: MeasuredAsset): Reason | null {
  const [first, second] = listMainColors(colorFractions, 0.15);
  if (!first) return null;
  if (colorFractions[first] > 0.5) {
    return { topic: first, text: `${upperFirst(first)} fills most of the frame` };
  }
  if (second) {
    const topic = [first, second].sort().join();
    return { topic, text: `${upperFirst(first)} set against ${second}` };
  }
  return { topic: first, text: `A good sweep of ${first}` };
}
