import type { Assessment, CurationContext, Shot } from '../Curator';
import { getTraitMatch } from '../learning/traits';

/** The most that taste adds to or subtracts from a score. */
const TASTE_SCORE_RANGE = 0.5;

/** Returns the curator's assessments adjusted for the user's taste, best first. */
export async function assessWithTaste(
  { curator, profile, rules, loadImage }: CurationContext,
  shots: Shot[],
  note: string | null
): Promise<Assessment[]> {
  const assessments = await curator.assessShots({ shots, note, profile, rules, loadImage });
  return assessments
    .map((assessment) => {
      const tasteMatch = getTraitMatch(assessment.asset.analysis, profile.tasteWeights);
      return { ...assessment, score: assessment.score + TASTE_SCORE_RANGE * tasteMatch };
    })
    .sort((first, second) => second.score - first.score);
}
