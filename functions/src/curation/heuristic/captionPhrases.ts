import { DAY_MS, getDayPeriod, getLocalDate, HOUR_MS } from '@domain/localDate';
import { compact, mapValues, meanBy, sortBy, upperFirst } from 'es-toolkit';
import type { CaptionRequest } from '../Curator';
import type { MeasuredAsset } from '../MeasuredAsset';
import {
  createTimeFormatter,
  DARK_BRIGHTNESS,
  formatClockTime,
  formatCount,
  listMainColors,
  WARM_WARMTH,
} from './vocabulary';

const MIN_THEME_COLOR_FRACTION = 0.3;

const formatWeekday = createTimeFormatter({ weekday: 'long' });
const formatMonth = createTimeFormatter({ month: 'long' });
const formatDayAndMonth = createTimeFormatter({ day: 'numeric', month: 'long' });

interface CaptionPhrases {
  /** Complete captions, most specific first. */
  openings: string[];
  /** Sentences that lengthen an opening. */
  additions: string[];
  /** Includes the date and time, so no other post has it. */
  uniqueOpening: string;
}

/** Lists sentences about place, time, light and color. None counts the slides, which can change. */
export function listCaptionPhrases(request: CaptionRequest): CaptionPhrases {
  const facts = collectFacts(request);
  const { weekday, period, month, start, hourCount, slideCount, colors, where } = facts;
  const generalOpenings = request.town
    ? listTownOpenings(facts, request.town)
    : listPlacelessOpenings(facts);
  const shortestOpening = `${request.town?.isInside ? request.town.name : weekday}.`;
  // Days are curated concurrently, so the date varies the wording before `usedCaptions` can.
  const dayNumber = Date.parse(getLocalDate(start)) / DAY_MS;
  return {
    openings: [
      ...listLightOpenings(facts),
      ...rotate(generalOpenings, dayNumber),
      shortestOpening,
    ].map(upperFirst),
    additions: compact([
      slideCount > 1 && 'Couldn’t pick just one, so here’s the lot.',
      colors.length > 0 && `A lot of ${colors.join(' and ')} in this one.`,
      hourCount >= 2 && `About ${formatCount(hourCount)} hours from first photo to last.`,
      `Keeping this ${month} ${period} here so I can come back to it.`,
      `This is how I want to remember that ${weekday}.`,
    ]),
    uniqueOpening: `${formatDayAndMonth(start)}, ${formatClockTime(start)}${where}.`,
  };
}

type Facts = ReturnType<typeof collectFacts>;

function collectFacts({ slides, town }: CaptionRequest) {
  const assets = sortBy(
    slides.map(({ asset }) => asset),
    ['takenAt']
  );
  const [start] = assets;
  if (!start) throw new Error('CaptionRequest.slides must not be empty');
  const end = assets.at(-1) ?? start;
  const getMean = (measure: (analysis: MeasuredAsset['analysis']) => number) =>
    meanBy(assets, ({ analysis }) => measure(analysis));
  // The fraction that most slides reach, so that one vivid slide cannot color the whole post.
  const sharedColorFractions = mapValues(start.analysis.colorFractions, (_, color) => {
    const fractions = assets.map(({ analysis }) => analysis.colorFractions[color]);
    return fractions.sort((first, second) => second - first)[Math.floor(assets.length / 2)] ?? 0;
  });
  const period = getDayPeriod(assets[Math.floor(assets.length / 2)] ?? start);
  const hourCount = Math.round((end.takenAt - start.takenAt) / HOUR_MS);
  const isLate = period === 'evening' || period === 'night';
  return {
    start,
    hourCount,
    slideCount: assets.length,
    weekday: formatWeekday(start),
    month: formatMonth(start),
    period: hourCount >= 5 ? 'day' : period,
    /** Empty, or " in Paris", or " near Page". */
    where: town ? ` ${town.isInside ? 'in' : 'near'} ${town.name}` : '',
    colors: listMainColors(sharedColorFractions, MIN_THEME_COLOR_FRACTION).slice(0, 2),
    isAfterDark: isLate && getMean(({ brightness }) => brightness) < DARK_BRIGHTNESS,
    isWarm: getMean(({ warmth }) => warmth) > WARM_WARMTH,
  };
}

function listLightOpenings({ isAfterDark, isWarm, colors, where, weekday, period }: Facts) {
  return compact([
    isAfterDark && (where ? `After dark${where}.` : `${weekday}, after dark.`),
    isWarm && period === 'evening' && `Warm evening light${where}.`,
    isWarm &&
      !isAfterDark &&
      (where ? `Warm tones all round${where}.` : `${weekday} in warm tones.`),
    period === 'evening' && where !== '' && `An evening${where}.`,
    colors.length === 2 && `${colors.join(' and ')}${where || ` kind of ${weekday}`}.`,
  ]);
}

function listTownOpenings(facts: Facts, town: NonNullable<CaptionRequest['town']>): string[] {
  const { weekday, period, month, where, hourCount, slideCount, colors } = facts;
  const source = town.isInside ? town.name : `somewhere near ${town.name}`;
  const isCarousel = slideCount > 1;
  return compact([
    `${weekday}${period === 'day' ? '' : ` ${period}`}${where}.`,
    isCarousel ? `Postcards from ${source}.` : `A postcard from ${source}.`,
    town.isInside ? `${town.name} in ${month}.` : `Out${where}.`,
    town.isInside && (isCarousel ? `A few favourites from ${source}.` : `Hello from ${source}.`),
    colors[0] && `So much ${colors[0]}${where}.`,
    `One ${month} ${period}${where}.`,
    hourCount >= 2 && `${formatCount(hourCount)} hours${where}, well spent.`,
    isCarousel ? `Scenes from a ${weekday}${where}.` : `Meanwhile,${where}.`,
    town.isInside && isCarousel ? `${town.name} in pictures.` : `${source}.`,
  ]);
}

function listPlacelessOpenings({ weekday, period, month, slideCount, colors }: Facts): string[] {
  const time = period === 'day' ? weekday : `${weekday} ${period}`;
  if (slideCount === 1) {
    return [
      `${time}.`,
      `One from ${weekday}.`,
      `A little bit of ${month}.`,
      `${weekday}, briefly.`,
    ];
  }
  return compact([
    `Bits of ${time}.`,
    `${month}, lately.`,
    `Things that caught my eye on ${weekday}.`,
    colors[0] && `A very ${colors[0]} ${weekday}.`,
    `${weekday} in pictures.`,
    `Notes from a ${weekday} in ${month}.`,
    `${time}, as seen by my camera roll.`,
    `${weekday} things.`,
  ]);
}

function rotate<T>(items: T[], offset: number): T[] {
  const index = Math.abs(offset) % items.length;
  return [...items.slice(index), ...items.slice(0, index)];
}
