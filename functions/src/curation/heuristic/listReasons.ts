import { getDayPeriod } from '@domain/localDate';
import { compact, maxBy, sortBy, upperFirst } from 'es-toolkit';
import type { Shot } from '../Curator';
import { getTraitMatch, getTraitValue, type TraitWeights } from '../learning/traits';
import type { MeasuredAsset } from '../MeasuredAsset';
import { TRAIT_TEXTS } from './traitTexts';
import {
  DARK_BRIGHTNESS,
  formatClockTime,
  formatCount,
  listMainColors,
  WARM_WARMTH,
} from './vocabulary';

/** A true statement about one asset. A post avoids repeating a `topic`. */
interface Reason {
  topic: string;
  text: string;
}

const MIN_COMPARED_SHOT_COUNT = 3;
const MIN_TASTE_MATCH = 0.3;
/** In standard deviations: how far from an everyday photo a trait must be to be mentioned. */
const MIN_TRAIT_VALUE = 0.7;
const MIN_COLOR_FRACTION = 0.22;
/** Above a half with a margin, because the crop hides part of the image. */
const DOMINANT_COLOR_FRACTION = 0.55;
const MIN_BRIGHTNESS_DIFFERENCE = 0.03;

/**
 * Returns a function that lists the reasons for a take, most specific first. Comparisons are
 * with the moment's shots and never with slides, so they stay true after a swap or a reorder.
 */
export function createReasonLister(shots: Shot[], tasteWeights: TraitWeights) {
  const bestTakes = sortBy(
    shots.map(({ takes }) => takes[0]),
    ['takenAt']
  );
  const rivals = shots.length >= MIN_COMPARED_SHOT_COUNT ? bestTakes : [];
  const traitTexts = TRAIT_TEXTS.map((entry) => ({
    ...entry,
    topic: `${entry.trait}:${entry.sign}`,
    extremeAsset: maxBy(rivals, ({ analysis }) => entry.sign * analysis[entry.trait]),
  }));

  return (asset: MeasuredAsset, shot: Shot): Reason[] => {
    const { analysis } = asset;
    const time = formatClockTime(asset);
    if (analysis.isDocument)
      return [{ topic: 'document', text: `Looks like paperwork, from ${time}` }];
    const traits = traitTexts
      .map((entry) => ({ ...entry, value: entry.sign * getTraitValue(analysis, entry.trait) }))
      .filter(({ value }) => value >= MIN_TRAIT_VALUE)
      .sort((first, second) => second.value - first.value);
    const [mainColor] = listMainColors(analysis.colorFractions, MIN_COLOR_FRACTION);
    return compact([
      describeVideo(asset),
      describeTake(asset, shot),
      describeLight(asset),
      describeRareColor(asset, rivals),
      ...traits
        .filter(({ extremeAsset }) => extremeAsset === asset)
        .map(({ topic, extreme }) => ({ topic, text: extreme })),
      describeColors(asset),
      getTraitMatch(analysis, tasteWeights) > MIN_TASTE_MATCH && {
        topic: 'taste',
        text: 'It has the look of the photos you tend to keep',
      },
      ...traits.map(({ topic, notable }) => ({ topic: `${topic}:notable`, text: notable })),
      asset === rivals[0] && { topic: 'start', text: `Where it all started, at ${time}` },
      asset === rivals.at(-1) && { topic: 'end', text: `One last look, at ${time}` },
      shots.length === 1 && { topic: 'single', text: `A moment on its own, at ${time}` },
      mainColor && { topic: mainColor, text: `The ${mainColor} gives it a lift` },
      analysis.height > analysis.width && {
        topic: 'upright',
        text: 'Shot upright, which suits a phone screen',
      },
    ]);
  };
}

function describeVideo({ kind, durationSec }: MeasuredAsset): Reason | null {
  if (kind !== 'video') return null;
  const seconds = Math.round(durationSec ?? 0);
  const length = seconds > 1 ? `${upperFirst(formatCount(seconds))} seconds` : 'A moment';
  return { topic: `video:${seconds}`, text: `${length} of movement that a photo can’t show` };
}

function describeTake(asset: MeasuredAsset, { takes }: Shot): Reason | null {
  const others = takes.filter((take) => take !== asset).map(({ analysis }) => analysis);
  if (others.length === 0) return null;
  const { sharpness, brightness } = asset.analysis;
  const describe = (comparative: string, superlative: string, detail = '') => {
    const adjective = takes.length === 2 ? comparative : superlative;
    const text = `The ${adjective} of ${formatCount(takes.length)} takes${detail}`;
    return { topic: text, text };
  };
  if (others.every((other) => other.sharpness < sharpness)) return describe('sharper', 'sharpest');
  if (asset === takes[0]) return describe('better', 'best', ' for focus and exposure');
  if (others.every((other) => other.brightness + MIN_BRIGHTNESS_DIFFERENCE < brightness)) {
    return describe('brighter', 'brightest');
  }
  const number = sortBy(takes, ['takenAt', 'id']).indexOf(asset) + 1;
  const text = `Take ${formatCount(number)} of ${formatCount(takes.length)}, at ${formatClockTime(asset)}`;
  return { topic: text, text };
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

/** Finds a main color of which every other shot has less than half as much. */
function describeRareColor(asset: MeasuredAsset, rivals: MeasuredAsset[]): Reason | null {
  if (!rivals.includes(asset)) return null;
  const fractions = asset.analysis.colorFractions;
  const color = listMainColors(fractions, MIN_COLOR_FRACTION).find((name) =>
    rivals.every(
      (rival) => rival === asset || rival.analysis.colorFractions[name] < fractions[name] / 2
    )
  );
  return color ? { topic: 'rare-color', text: `The only shot here with this much ${color}` } : null;
}

function describeColors({ analysis: { colorFractions } }: MeasuredAsset): Reason | null {
  const [first, second] = listMainColors(colorFractions, MIN_COLOR_FRACTION);
  if (!first) return null;
  if (colorFractions[first] > DOMINANT_COLOR_FRACTION) {
    return { topic: first, text: `${upperFirst(first)} fills most of the frame` };
  }
  if (!second) return null;
  const topic = [first, second].sort().join();
  return { topic, text: `${upperFirst(first)} and ${second} play off each other` };
}
