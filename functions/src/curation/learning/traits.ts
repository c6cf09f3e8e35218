import { clamp, sumBy } from 'es-toolkit';
import type { ImageAnalysis } from '../analysis/ImageAnalysis';

/** Approximate mean and standard deviation of each measurement over everyday photos. */
const TRAIT_DISTRIBUTIONS = {
  brightness: { mean: 0.45, deviation: 0.12 },
  warmth: { mean: 0.05, deviation: 0.35 },
  colorfulness: { mean: 0.4, deviation: 0.2 },
  contrast: { mean: 0.43, deviation: 0.12 },
  sharpness: { mean: 0.65, deviation: 0.1 },
  detail: { mean: 0.42, deviation: 0.18 },
  subjectArea: { mean: 0.3, deviation: 0.08 },
};
const MAX_DEVIATION_COUNT = 3;

export type Trait = keyof typeof TRAIT_DISTRIBUTIONS;
export const TRAITS = Object.keys(TRAIT_DISTRIBUTIONS) as Trait[];

/** A positive weight prefers high values of the trait; a missing one is 0. */
export type TraitWeights = Partial<Record<Trait, number>>;

/** Returns the measurement as a standard score, which is comparable between traits. */
export function getTraitValue(analysis: ImageAnalysis, trait: Trait): number {
  const { mean, deviation } = TRAIT_DISTRIBUTIONS[trait];
  return clamp((analysis[trait] - mean) / deviation, -MAX_DEVIATION_COUNT, MAX_DEVIATION_COUNT);
}

/** Returns how well the image fits `weights`, from -1 to 1. */
export function getTraitMatch(analysis: ImageAnalysis, weights: TraitWeights): number {
  const weightedSum = sumBy(
    TRAITS,
    (trait) => (weights[trait] ?? 0) * getTraitValue(analysis, trait)
  );
  return Math.tanh(weightedSum / MAX_DEVIATION_COUNT);
}
