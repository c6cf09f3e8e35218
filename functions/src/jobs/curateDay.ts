import { DAY_MS, type LocalDate } from '@domain/localDate';
import { isEqual } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';
import { planDay } from '../curation/planDay';
import { readAll } from '../queries';
import { getUserReferences } from '../references';
import type { ServerContext } from '../ServerContext';
import { commitPlan } from './commitPlan';
import { acquireLease, type DayLease, releaseLease } from './dayLease';
import { endJob } from './endJob';
import { markJobsCurating, recordDayDone } from './jobProgress';
import { loadCurationInput } from './loadCurationInput';
import { type DayInput, getPayingJobs, isEdited, readDay } from './readDay';
import { readUsedCaptions } from './usedCaptions';

export const MAX_DAY_ATTEMPT_COUNT = 3;
const FAILED_DAY_RETRY_PERIOD_MS = DAY_MS;

/**
 * Brings one day's moments and posts up to date with its assets. Idempotent. Rejects so that the
 * queue retries it, until the last attempt, which fails the jobs that wait for the day.
 */
export async function curateDay(context: ServerContext, userId: string, date: LocalDate) {
  const lease = await acquireLease(context, userId, date);
  if (!lease) return;
  const { attemptCount, failingSince } = lease.day;

  let input: DayInput;
  let needsRerun: boolean;
  try {
    // A run that timed out or ran out of memory never reached the catch block.
    if (attemptCount > MAX_DAY_ATTEMPT_COUNT) throw new Error('Earlier attempts were interrupted.');
    input = await readDay(context, lease.user, date);
    needsRerun = await (hasChanged(lease, input)
      ? planAndCommit(context, lease, input)
      : releaseLease(context, lease));
  } catch (error) {
    if (attemptCount < MAX_DAY_ATTEMPT_COUNT) {
      await releaseLease(context, lease, async () => ({ attemptCount, failingSince }));
      throw error;
    }
    logger.error('curateDay failed on its last attempt.', { userId, error: String(error) });
    return failDay(context, lease);
  }

  if (needsRerun) await context.enqueueTask({ type: 'curateDay', userId, date });
  else await recordDayDone(context, userId, input);
}

function hasChanged({ day: { lastPlan } }: DayLease, { curatableAssets, rules }: DayInput) {
  if (!lastPlan) return curatableAssets.length > 0;
  return (
    curatableAssets.length !== lastPlan.assetCount ||
    curatableAssets.some((asset) => !asset.isCurated || isEdited(asset)) ||
    !isEqual(rules, lastPlan.rules)
  );
}

/** Returns true if the day must run again. */
async function planAndCommit(context: ServerContext, lease: DayLease, input: DayInput) {
  const { date, curatableAssets, rules } = input;
  const references = getUserReferences(context.db, lease.user.id);
  if (curatableAssets.length === 0) return clearDay(context, lease, input);

  const [curationInput, existingPosts, usedCaptions] = await Promise.all([
    loadCurationInput(context, lease.user, curatableAssets),
    readAll(references.posts.where('date', '==', date)),
    readUsedCaptions(references, date),
    markJobsCurating(context, lease.user.id, input.jobs),
  ]);
  const editedAssets = curationInput.assets.filter(isEdited);
  // New rules invalidate every earlier judgement, as an edit does for one asset.
  const staleAssets = isEqual(rules, lease.day.lastPlan?.rules) ? editedAssets : curatableAssets;

  const plan = await planDay({
    ...curationInput,
    date,
    rules,
    existingPosts,
    editedAssetIds: staleAssets.map(({ id }) => id),
    usedCaptions: usedCaptions.captions,
  });
  const captionsReadTime = usedCaptions.readTime;
  return commitPlan(context, lease, { input, plan, existingPosts, editedAssets, captionsReadTime });
}

/** Cleans up after a failed job. It loads no curator, since an outage may be why the job failed. */
async function clearDay(context: ServerContext, lease: DayLease, input: DayInput) {
  const { posts } = getUserReferences(context.db, lease.user.id);
  const existingPosts = await readAll(posts.where('date', '==', input.date));
  const removedPostIds = existingPosts.filter((post) => !post.isTouched).map(({ id }) => id);
  const plan = { moments: [], posts: [], removedPostIds, assetResults: [] };
  return commitPlan(context, lease, { input, plan, existingPosts, editedAssets: [] });
}

async function failDay(context: ServerContext, lease: DayLease): Promise<void> {
  const { user, day } = lease;
  for (const job of getPayingJobs(await readDay(context, user, day.date))) {
    await endJob(context, user.id, job.id, 'failed');
  }
  // Work that no job pays for (new rules, an edit, a failed job's assets) is left to maintenance.
  const now = context.getNow();
  const failingSince = day.failingSince ?? now;
  const shouldRetry = day.lastPlan !== null && now - failingSince < FAILED_DAY_RETRY_PERIOD_MS;
  const retry = shouldRetry ? { failingSince, leaseExpiresAt: now } : {};
  if (await releaseLease(context, lease, async () => retry)) {
    await context.enqueueTask({ type: 'curateDay', userId: user.id, date: day.date });
  }
}
