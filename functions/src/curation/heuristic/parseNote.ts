import type { AssetKind } from '@domain/asset';
import { compact } from 'es-toolkit';
import type { Trait, TraitWeights } from '../learning/traits';

export type CaptionEdit =
  | 'shorten'
  | 'lengthen'
  | 'rewrite'
  | 'lower-case'
  | 'add-emoji'
  | 'remove-emoji'
  | 'add-hashtags'
  | 'remove-hashtags';

export interface ParsedNote {
  traitWeights: TraitWeights;
  kind: AssetKind | null;
  /** The requested qualities in the user's language, such as "brighter". */
  qualities: string[];
  appliesToAllSlides: boolean;
  slideCountDirection: -1 | 0 | 1;
  /** Set by a note such as "just 4 slides". */
  slideCount: number | null;
  captionEdits: CaptionEdit[];
}

/** `high` and `low` match words for the trait's two ends; `qualities` names them in that order. */
const TRAIT_TERMS: { trait: Trait; high: RegExp; low: RegExp; qualities: [string, string] }[] = [
  {
    trait: 'brightness',
    high: /\b(bright(er)?|lighter|more light|sunn(y|ier)|overexposed)\b/,
    low: /\b(dark(er)?|mood(y|ier)|dim|gloomy|underexposed)\b/,
    qualities: ['brighter', 'darker'],
  },
  {
    trait: 'warmth',
    high: /\b(warm(er|th)?|golden)\b/,
    low: /\b(cool(er)|cold(er)?|bluer)\b/,
    qualities: ['warmer', 'cooler'],
  },
  {
    trait: 'colorfulness',
    high: /\b(colou?r(s|ful)?|vivid|vibrant|saturated)\b/,
    low: /\b(muted|dull|gr[ae]y|washed out)\b/,
    qualities: ['more colourful', 'more muted'],
  },
  {
    trait: 'contrast',
    high: /\b(contrast|punch(y|ier)|dramatic|harsh)\b/,
    low: /\b(softer|flat|gentler)\b/,
    qualities: ['higher in contrast', 'softer'],
  },
  {
    trait: 'sharpness',
    high: /\b(sharp(er)?|crisp(er)?|clearer|in focus)\b/,
    low: /\b(blur(ry|red)?|fuzzy|out of focus)\b/,
    qualities: ['sharper', 'softer'],
  },
  {
    trait: 'detail',
    high: /\b(bus(y|ier)|detail(s|ed)?|cluttered)\b/,
    low: /\b(simpler?|calmer|cleaner|minimal|plain|empty)\b/,
    qualities: ['more detailed', 'simpler'],
  },
  {
    trait: 'subjectArea',
    high: /\b(closer?|tighter|zoom(ed)? in)\b/,
    low: /\b(wider?|far(ther)?|further|zoom(ed)? out)\b/,
    qualities: ['closer', 'wider'],
  },
];

const NEGATION_PATTERN = /\b(too|less|fewer|no|not|without|remove|drop|don'?t|hate)\b/;
/** These name a fault even without "too": "it's blurry" asks for a sharper shot. */
const COMPLAINT_PATTERN =
  /\b(blur\w*|fuzzy|out of focus|dull|washed out|flat|cluttered|harsh|(over|under)exposed)\b|\b(it'?s|is|looks)( a bit| so| very| quite)? (dark|dim|gloomy|gr[ae]y|busy)\b/;
const CAPTION_PATTERN = /\b(caption|text|wording|words|emojis?|hashtags?|lower ?-?case)\b/;
const SLIDES_PATTERN = '(slides?|photos?|pictures?|pics?|shots?)';

/** Reads the English phrases that measurements can satisfy, and ignores the rest. */
export function parseNote(note: string): ParsedNote {
  const text = note.toLowerCase().replaceAll('’', "'");
  const clauses = text.split(/[,.;!\n]|\b(?:and|but)\b/);
  const slideClauses = clauses.filter((clause) => !CAPTION_PATTERN.test(clause));
  const slideText = slideClauses.join(',');
  const preferences = slideClauses.flatMap(parseTraitPreferences);
  const kind = parseKind(slideClauses);
  const slideCount = slideText.match(`\\b(?:just|only|to|make it|^) ?(\\d+) ${SLIDES_PATTERN}`);
  return {
    traitWeights: Object.fromEntries(preferences.map(({ trait, weight }) => [trait, weight])),
    kind,
    qualities: [...preferences.map(({ quality }) => quality), ...(kind ? [`a ${kind}`] : [])],
    appliesToAllSlides: /\b(all|every\w*|whole|overall|throughout)\b/.test(slideText),
    slideCountDirection: parseSlideCountDirection(slideText),
    slideCount: slideCount ? Number(slideCount[1]) : null,
    captionEdits: clauses
      .filter((clause) => CAPTION_PATTERN.test(clause))
      .flatMap(parseCaptionEdits),
  };
}

function parseTraitPreferences(clause: string) {
  const isNegated = NEGATION_PATTERN.test(clause) || COMPLAINT_PATTERN.test(clause);
  const isReversed = isNegated && !/\benough\b/.test(clause);
  return TRAIT_TERMS.filter(({ high, low }) => high.test(clause) || low.test(clause)).map(
    ({ trait, high, qualities }) => {
      const prefersHigh = high.test(clause) !== isReversed;
      return { trait, weight: prefersHigh ? 1 : -1, quality: qualities[prefersHigh ? 0 : 1] };
    }
  );
}

function parseKind(clauses: string[]): AssetKind | null {
  const clause = clauses.find((text) => /\b(videos?|clips?)\b/.test(text));
  if (clause === undefined) return null;
  return NEGATION_PATTERN.test(clause) || /\binstead of\b.*\b(video|clip)/.test(clause)
    ? 'photo'
    : 'video';
}

function parseSlideCountDirection(text: string): -1 | 0 | 1 {
  const ending = `${SLIDES_PATTERN}(?! (of|with))\\b`;
  if (text.match(`\\b(fewer|less|too many) ${ending}|\\b(shorter|too long)\\b`)) return -1;
  return text.match(`\\b(more|too few|add a|add another) ${ending}|\\b(longer|too short)\\b`)
    ? 1
    : 0;
}

function parseCaptionEdits(clause: string): CaptionEdit[] {
  const verb = NEGATION_PATTERN.test(clause) ? 'remove' : 'add';
  const edits = compact([
    /emoji/.test(clause) && (`${verb}-emoji` as const),
    /hashtag/.test(clause) && (`${verb}-hashtags` as const),
    /lower ?-?case/.test(clause) && ('lower-case' as const),
  ]);
  if (edits.length > 0) return edits;
  if (/\b(longer|too short|more (words|text))\b/.test(clause)) return ['lengthen'];
  return [/\b(short(er|en)?|too long|fewer|less)\b/.test(clause) ? 'shorten' : 'rewrite'];
}
