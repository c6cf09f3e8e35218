import type { ApiInput, ApiOutputs } from '@domain/api';
import { ApiError } from '@domain/apiError';
import { HOUR_MS } from '@domain/localDate';
import type { Post } from '@domain/post';
import type { User } from '@domain/user';
import { consumeRateLimit } from '../api/consumeRateLimit';
import { planRefinement } from '../curation/planRefinement';
import { loadCurationInput } from '../jobs/loadCurationInput';
import { readUsedCaptions } from '../jobs/usedCaptions';
import { readByIds } from '../queries';
import { getUserReferences } from '../references';
import { readAppliedRules } from '../rules/readAppliedRules';
import type { UserContext } from '../ServerContext';
import { commitChange, readChangeTarget } from './commitChange';
import { listOfferedAssetIds } from './slideAssets';

type Input = ApiInput<'refinePost'>;
type Output = ApiOutputs['refinePost'];

export const REFINE_LIMIT = { key: 'refinePost', maxCount: 60, windowMs: HOUR_MS };
const MAX_PLAN_COUNT = 3;

/** Re-curates one post by the user's note, at no cost. Idempotent by `changeId`. */
export async function refinePost(context: UserContext, input: Input): Promise<Output> {
  // A curator is too slow to run inside a transaction, so a post that changed is planned again.
  for (let planCount = 0; planCount < MAX_PLAN_COUNT; planCount++) {
    const { user, post, appliedChange } = await context.db.runTransaction(
      (transaction) => readChangeTarget(context, input, transaction),
      { readOnly: true }
    );
    if (appliedChange) return { post, summary: appliedChange.summary ?? '' };
    if (post.locked) throw new ApiError('post-locked', `Post ${post.id} is locked.`);

    await consumeRateLimit(context, { ...REFINE_LIMIT, userId: user.id });
    const refinement = await runCurator(context, user, post, input);
    const output = await commitRefinement(context, input, post.revision, refinement);
    if (output) return output;
  }
  throw new ApiError('change-conflict', `Post ${input.postId} changed during each refinement.`);
}

async function runCurator(context: UserContext, user: User, post: Post, { slideId, note }: Input) {
  const references = getUserReferences(context.db, user.id);
  const [assets, rules, { captions: usedCaptions }] = await Promise.all([
    readByIds(references.assets, listOfferedAssetIds(post)),
    readAppliedRules(context, user),
    readUsedCaptions(references),
  ]);
  const analyzedAssets = [...assets.values()].filter(({ isAnalyzed }) => isAnalyzed);
  const curationInput = await loadCurationInput(context, user, analyzedAssets);
  return planRefinement({ ...curationInput, post, slideId, note, rules, usedCaptions });
}

/** Returns null if the post is no longer at `plannedRevision`. */
function commitRefinement(
  context: UserContext,
  input: Input,
  plannedRevision: number,
  { post: after, summary }: Output
): Promise<Output | null> {
  const { changeId, slideId, note } = input;
  return context.db.runTransaction(async (transaction) => {
    const { user, post, appliedChange } = await readChangeTarget(context, input, transaction);
    if (appliedChange) return { post, summary: appliedChange.summary ?? '' };
    if (post.revision !== plannedRevision) return null;

    const [previousAssetId, assetId] = [post, after].map(
      ({ slides }) => slides.find(({ id }) => id === slideId)?.assetId ?? null
    );
    const replacementAssetId = assetId === previousAssetId ? null : (assetId ?? null);
    const decision = { action: 'refine' as const, slideId, note, replacementAssetId };
    const change = { changeId, user, before: post, after, decision, summary, shouldLearn: true };
    return { post: await commitChange(context, change, transaction), summary };
  });
}
