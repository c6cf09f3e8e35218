import { isJobOpen } from '@domain/job';
import type { Transaction } from 'firebase-admin/firestore';
import { deleteInBatches, readAll, readByIds, readFields, updateInBatches } from '../queries';
import { getUserReferences } from '../references';
import type { ServerContext } from '../ServerContext';
import { type FinalJobState, OPEN_JOB_STATES, type StoredJob } from './documents';
import { enqueueSettledDays } from './enqueueDayIfSettled';
import { settleJob } from './settleJob';

/**
 * Refunds a job, releases its assets and closes it. Resumable. `state` changes last, so a phone
 * that sees a closed job can price a retry correctly.
 */
export async function endJob(
  context: ServerContext,
  userId: string,
  jobId: string,
  finalState: FinalJobState,
  canEnd?: (transaction: Transaction) => Promise<boolean>
): Promise<void> {
  const job = await settleJob(context, userId, jobId, finalState, canEnd);
  if (!job?.finalState || !isJobOpen(job)) return;

  const { assets, jobs, posts, registrations } = getUserReferences(context.db, userId);
  const hasFailed = job.finalState === 'failed';
  const updatedAt = context.getNow();
  const reversal = hasFailed ? { isCurated: false, excluded: false, duplicateOf: null } : {};

  await deleteInBatches(registrations.where('jobId', '==', jobId));
  if (hasFailed) {
    await deleteInBatches(posts.where('jobId', '==', jobId).where('isTouched', '==', false));
  }
  await updateInBatches(assets.where('jobId', '==', jobId), {
    ...reversal,
    jobId: null,
    updatedAt,
  });
  await enqueueAffectedDays(context, userId, job);
  await jobs.doc(jobId).update({ state: job.finalState, updatedAt });
}

/** Ends the job if each of its assets is curated or skipped. A failed upload keeps it open. */
export async function endJobIfComplete(context: ServerContext, userId: string, jobId: string) {
  const { assets, jobs, registrations } = getUserReferences(context.db, userId);
  if ((await jobs.doc(jobId).get()).data()?.pendingDates.length !== 0) return;

  await endJob(context, userId, jobId, 'ready', async (transaction) => {
    const [unclaimedPages, uncuratedAssets] = await Promise.all([
      transaction.get(registrations.where('jobId', '==', jobId).select().limit(1)),
      readFields(
        assets.where('jobId', '==', jobId).where('isCurated', '==', false),
        ['isAnalyzed', 'uploadState'],
        transaction
      ),
    ]);
    return (
      unclaimedPages.empty &&
      uncuratedAssets.every((asset) => !asset.isAnalyzed && asset.uploadState === 'skipped')
    );
  });
}

/**
 * Enqueues the days on which other work waited for this job's uploads, and after a failure the
 * days whose moments and older posts may still contain its assets.
 */
async function enqueueAffectedDays(context: ServerContext, userId: string, job: StoredJob) {
  const dates = job.finalState === 'failed' ? job.dates : job.pendingDates;
  if (dates.length === 0) return;
  const { days, jobs } = getUserReferences(context.db, userId);
  const [dayStates, openJobs] = await Promise.all([
    readByIds(days, dates),
    readAll(jobs.where('state', 'in', OPEN_JOB_STATES)),
  ]);
  const awaitedDates = new Set(
    openJobs.flatMap((other) => (other.id === job.id ? [] : other.pendingDates))
  );
  await enqueueSettledDays(
    context,
    userId,
    dates.filter((date) => awaitedDates.has(date) || dayStates.get(date)?.lastPlan)
  );
}
