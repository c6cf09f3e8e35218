import { FieldValue } from 'firebase-admin/firestore';
import { getUserReferences } from '../references';
import type { ServerContext } from '../ServerContext';
import { isUploadAwaited } from './assetStatus';
import type { StoredJob } from './documents';
import { endJobIfComplete } from './endJob';
import type { DayInput } from './readDay';

const FAILED_PRECONDITION_CODE = 9;

// A job's days run in parallel. These writes use no transaction, so they never wait on each other.

export async function markJobsCurating(context: ServerContext, userId: string, jobs: StoredJob[]) {
  for (const { id } of jobs.filter(({ state }) => state === 'queued')) {
    const job = await getUserReferences(context.db, userId).jobs.doc(id).get();
    if (job.data()?.state !== 'queued') continue;
    try {
      await job.ref.update({ state: 'curating' }, { lastUpdateTime: job.updateTime });
    } catch (error) {
      // Another day's task, or the end of the job, wrote first.
      if ((error as { code?: number }).code !== FAILED_PRECONDITION_CODE) throw error;
    }
  }
}

/** Removes the day from each job that awaits no more of its uploads, and ends complete jobs. */
export async function recordDayDone(
  context: ServerContext,
  userId: string,
  { date, assets, jobs }: DayInput
): Promise<void> {
  const references = getUserReferences(context.db, userId);
  for (const { id } of jobs) {
    if (assets.some((asset) => asset.jobId === id && isUploadAwaited(asset))) continue;
    await references.jobs.doc(id).update({
      pendingDates: FieldValue.arrayRemove(date),
      updatedAt: context.getNow(),
    });
    await endJobIfComplete(context, userId, id);
  }
}
