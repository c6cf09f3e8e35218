import { DAY_MS } from '@domain/localDate';
import { claimAssets } from '../jobs/claimAssets';
import type { StoredJob } from '../jobs/documents';
import { endJob, endJobIfComplete } from '../jobs/endJob';
import { enqueueSettledDays } from '../jobs/enqueueDayIfSettled';
import { getUserReferences } from '../references';
import type { ServerContext } from '../ServerContext';

export const JOB_IDLE_TIMEOUT_MS = 7 * DAY_MS;

/** Repeats whichever step of an open job was interrupted, or ends the job if it is idle. */
export async function resumeJob(context: ServerContext, userId: string, job: StoredJob) {
  if (job.finalState) return endJob(context, userId, job.id, job.finalState);
  if (await isIdle(context, userId, job)) {
    return endJob(context, userId, job.id, job.pendingDates.length > 0 ? 'cancelled' : 'ready');
  }
  await claimAssets(context, userId, job.id);
  await enqueueSettledDays(context, userId, job.pendingDates);
  await endJobIfComplete(context, userId, job.id);
}

async function isIdle(context: ServerContext, userId: string, job: StoredJob): Promise<boolean> {
  const cutoff = context.getNow() - JOB_IDLE_TIMEOUT_MS;
  if (job.updatedAt > cutoff) return false;
  // An upload writes its asset and not the job.
  const recentAssets = await getUserReferences(context.db, userId)
    .assets.where('jobId', '==', job.id)
    .where('updatedAt', '>', cutoff)
    .select()
    .limit(1)
    .get();
  return recentAssets.empty;
}
