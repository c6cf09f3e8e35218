import { clamp } from 'es-toolkit';
import type { Assessment, AssessmentRequest, Curator, NoteIntent } from '../Curator';
import { getTraitMatch, type TraitWeights } from '../learning/traits';
import type { MeasuredAsset } from '../MeasuredAsset';
import { isExcludedByRules } from '../rules';
import { type ParsedNote, parseNote } from './parseNote';
import { writeCaption } from './writeCaption';

/** What makes a technically good photo stand out in a feed, before the user's own taste. */
const APPEAL_WEIGHTS: TraitWeights = {
  colorfulness: 1,
  sharpness: 0.3,
  brightness: 0.2,
  contrast: 0.1,
};
const QUALITY_SHARE = 0.6;
const DOCUMENT_SCORE_FACTOR = 0.2;
/** Keeps the takes of one shot in their measured order. */
const RETAKE_SCORE_FACTOR = 0.9;
/** "Fewer slides" and "more slides" change the count by this fraction. */
const SLIDE_COUNT_STEP = 0.3;

/** Judges by measurements alone and sends nothing anywhere. */
export const heuristicCurator: Curator = {
  assessShots: async (request) => assessShots(request),
  writeCaption: async (request) => writeCaption(request),
  interpretNote: async (note, slideCount) => interpretNote(note, slideCount),
};

function assessShots({ shots, rules, note }: AssessmentRequest): Assessment[] {
  const parsedNote = parseNote(note ?? '');
  return shots.flatMap((shot) =>
    shot.takes
      .filter((asset) => !isExcludedByRules(asset, rules))
      .map((asset, index) => ({
        asset,
        shot,
        score: getScore(shot.takes[0]) * RETAKE_SCORE_FACTOR ** index,
        isPostable: !asset.analysis.isDocument,
        noteMatch: getNoteMatch(asset, parsedNote),
        subjectCenter: null,
        whyLine: null,
      }))
  );
}

function getScore({ analysis }: MeasuredAsset): number {
  const appeal = (1 + getTraitMatch(analysis, APPEAL_WEIGHTS)) / 2;
  const score = QUALITY_SHARE * analysis.qualityScore + (1 - QUALITY_SHARE) * appeal;
  return analysis.isDocument ? score * DOCUMENT_SCORE_FACTOR : score;
}

function getNoteMatch(asset: MeasuredAsset, { kind, traitWeights }: ParsedNote): number {
  if (kind && asset.kind !== kind) return 0;
  return (1 + getTraitMatch(asset.analysis, traitWeights)) / 2;
}

function interpretNote(note: string, slideCount: number): NoteIntent | null {
  const parsedNote = parseNote(note);
  const { qualities, appliesToAllSlides, captionEdits, slideCountDirection } = parsedNote;
  const step = clamp(Math.round(slideCount * SLIDE_COUNT_STEP), 1, slideCount);
  const slideCountChange =
    parsedNote.slideCount === null
      ? slideCountDirection * step
      : parsedNote.slideCount - slideCount;
  const changesCaption = captionEdits.length > 0;
  if (qualities.length === 0 && slideCountChange === 0 && !changesCaption) return null;
  const scope = appliesToAllSlides ? 'post' : 'slide';
  return {
    replacementScope: qualities.length > 0 ? scope : 'none',
    criterion: `is ${qualities.join(' and ')}`,
    slideCountChange,
    changesCaption,
  };
}
