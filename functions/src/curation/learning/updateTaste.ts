import type { Post, Slide } from '@domain/post';
import { clamp, compact, differenceBy, meanBy } from 'es-toolkit';
import type { ImageAnalysis } from '../analysis/ImageAnalysis';
import { parseNote } from '../heuristic/parseNote';
import type { DecisionSummary, LearningProfile } from './LearningProfile';
import { getTraitValue, TRAITS, type Trait, type TraitWeights } from './traits';

const LEARNING_RATE = 0.12;
/** A discard says little about any one trait: the user may just not want to post that day. */
const DISCARD_STRENGTH = 0.5;
const MAX_TASTE_WEIGHT = 1;
const MAX_RECENT_DECISION_COUNT = 20;

interface TasteEvent {
  before: Post;
  after: Post;
  /** By asset id, for the slides of both posts. */
  analyses: ReadonlyMap<string, ImageAnalysis>;
  note: string | null;
}

/** `preferred` was chosen over `rejected`. An empty side stands for an average photo. */
interface Comparison {
  preferred: Slide[];
  rejected: Slide[];
  strength: number;
}

/** Learns from the difference between two revisions of a post. An undo reverses the update. */
export function updateTaste(profile: LearningProfile, event: TasteEvent): LearningProfile {
  const { before, after, analyses, note } = event;
  const comparisons = listComparisons(before, after);
  const noteWeights = note ? parseNote(note).traitWeights : {};

  function getMeanValue(slides: Slide[], trait: Trait): number {
    const measured = compact(slides.map(({ assetId }) => analyses.get(assetId)));
    return measured.length > 0 ? meanBy(measured, (item) => getTraitValue(item, trait)) : 0;
  }

  const tasteWeights: TraitWeights = {};
  for (const trait of TRAITS) {
    let step = noteWeights[trait] ?? 0;
    for (const { preferred, rejected, strength } of comparisons) {
      step += strength * (getMeanValue(preferred, trait) - getMeanValue(rejected, trait));
    }
    const weight = (profile.tasteWeights[trait] ?? 0) + LEARNING_RATE * step;
    tasteWeights[trait] = clamp(weight, -MAX_TASTE_WEIGHT, MAX_TASTE_WEIGHT);
  }
  const recentDecisions = [...profile.recentDecisions, ...summarizeDecisions(event)];
  return {
    ...profile,
    tasteWeights,
    recentDecisions: recentDecisions.slice(-MAX_RECENT_DECISION_COUNT),
  };
}

function listComparisons(before: Post, after: Post): Comparison[] {
  const removed = subtractSlides(before.slides, after.slides);
  const added = subtractSlides(after.slides, before.slides);
  if (removed.length > 0) {
    return [{ preferred: added.length > 0 ? added : after.slides, rejected: removed, strength: 1 }];
  }
  if (added.length > 0) return [{ preferred: added, rejected: before.slides, strength: 1 }];
  const discardChange = Number(after.state === 'discarded') - Number(before.state === 'discarded');
  const keepComparisons = after.slides.map((slide) => {
    const wasKept = before.slides.some(({ id, isKept }) => id === slide.id && isKept);
    return {
      preferred: [slide],
      rejected: subtractSlides(after.slides, [slide]),
      strength: Number(slide.isKept) - Number(wasKept),
    };
  });
  return [
    ...keepComparisons,
    { preferred: [], rejected: after.slides, strength: discardChange * DISCARD_STRENGTH },
  ];
}

function summarizeDecisions({ before, after, note }: TasteEvent): DecisionSummary[] {
  const keptBefore = before.slides.filter(({ isKept }) => isKept);
  const keptAfter = after.slides.filter(({ isKept }) => isKept);
  const preferred = [
    ...subtractSlides(keptAfter, keptBefore),
    ...subtractSlides(after.slides, [...before.slides, ...keptAfter]),
  ];
  const rejected = subtractSlides(before.slides, after.slides);
  return [
    ...preferred.map(({ whyLine }) => ({ type: 'preferred' as const, text: whyLine })),
    ...rejected.map(({ whyLine }) => ({ type: 'rejected' as const, text: whyLine })),
    ...(note ? [{ type: 'note' as const, text: note }] : []),
  ];
}

function subtractSlides(slides: Slide[], others: Slide[]): Slide[] {
  return differenceBy(slides, others, ({ assetId }) => assetId);
}
