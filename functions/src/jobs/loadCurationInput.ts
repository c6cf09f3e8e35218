import { getApiErrorReason } from '@domain/apiError';
import type { Asset } from '@domain/asset';
import { DAY_MS } from '@domain/localDate';
import type { User } from '@domain/user';
import { consumeRateLimit } from '../api/consumeRateLimit';
import { createEmptyProfile } from '../curation/learning/LearningProfile';
import { loadAssetImage } from '../media/loadAssetImage';
import { readByIds } from '../queries';
import { getUserReferences } from '../references';
import type { ServerContext } from '../ServerContext';

/** Three jobs of the maximum size. Above it, the user is served by HeuristicCurator. */
export const MAX_DAILY_MODEL_IMAGE_COUNT = 30_000;

/** Loads what `planDay` and `planRefinement` both need to judge `assets`. */
export async function loadCurationInput(context: ServerContext, user: User, assets: Asset[]) {
  const references = getUserReferences(context.db, user.id);
  const assetIds = assets.map(({ id }) => id);
  const [curator, analyses, profile, home] = await Promise.all([
    reserveModelUse(context, user, assets.length).then((canUseModel) =>
      context.loadCurator({ userId: user.id, canUseModel })
    ),
    readByIds(references.analyses, assetIds),
    references.profile.get(),
    references.home.get(),
  ]);
  return {
    curator,
    assets: assets.map((asset) => {
      const analysis = analyses.get(asset.id);
      if (!analysis) throw new Error(`Asset ${asset.id} has isAnalyzed set and no analysis.`);
      return { ...asset, analysis };
    }),
    profile: profile.data() ?? createEmptyProfile(),
    homeLocation: home.data()?.location ?? null,
    loadImage: (asset: Asset) => loadAssetImage(context, user.id, asset),
  };
}

/** Returns true if the user consented to AI and `imageCount` fits in their daily cap. */
async function reserveModelUse(context: ServerContext, user: User, imageCount: number) {
  if (!context.isModelConfigured || user.preferences.hasAiConsent !== true) return false;
  try {
    await consumeRateLimit(context, {
      key: 'modelImages',
      userId: user.id,
      count: imageCount,
      maxCount: MAX_DAILY_MODEL_IMAGE_COUNT,
      windowMs: DAY_MS,
    });
    return true;
  } catch (error) {
    if (getApiErrorReason(error) === 'rate-limited') return false;
    throw error;
  }
}
