import { findHome } from '@domain/findHome';
import { heuristicCurator } from '@functions/curation/heuristic/heuristicCurator';
import { createEmptyProfile } from '@functions/curation/learning/LearningProfile';
import { type DayPlan, planDay } from '@functions/curation/planDay';
import { groupBy } from 'es-toolkit';
import type { MeasuredDirectory } from './measureDirectory';

/** Curates day by day, as the server does for a new user who has declined AI. */
export async function planDays({
  assets,
  images,
}: Pick<MeasuredDirectory, 'assets' | 'images'>): Promise<Pick<DayPlan, 'posts' | 'assetResults'>> {
  const homeLocation = findHome(assets);
  const posts: DayPlan['posts'] = [];
  const assetResults: DayPlan['assetResults'] = [];
  for (const [date, dayAssets] of Object.entries(groupBy(assets, (asset) => asset.date))) {
    const plan = await planDay({
      date,
      assets: dayAssets,
      existingPosts: [],
      editedAssetIds: [],
      homeLocation,
      usedCaptions: posts.map(({ caption }) => caption),
      curator: heuristicCurator,
      profile: createEmptyProfile(),
      rules: [],
      loadImage: async ({ id }) => images.get(id) ?? null,
    });
    posts.push(...plan.posts);
    assetResults.push(...plan.assetResults);
  }
  return { posts, assetResults };
}
