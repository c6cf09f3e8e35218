import type { Transaction } from 'firebase-admin/firestore';
import { writeCreditEntry } from '../credits/writeCreditEntry';
import { getUserReferences } from '../references';
import type { ServerContext } from '../ServerContext';
import type { FinalJobState, StoredJob } from './documents';

/**
 * Fixes a job's outcome and writes its one refund. Returns the settled job, which keeps an earlier
 * outcome if it had one, or null if the job is missing or `canSettle` returned false.
 */
export function settleJob(
  context: ServerContext,
  userId: string,
  jobId: string,
  finalState: FinalJobState,
  canSettle: (transaction: Transaction) => Promise<boolean> = async () => true
): Promise<StoredJob | null> {
  const references = getUserReferences(context.db, userId);
  const jobReference = references.jobs.doc(jobId);

  return context.db.runTransaction(async (transaction) => {
    const user = (await transaction.get(references.user)).data();
    const job = (await transaction.get(jobReference)).data();
    if (!user || !job) return null;
    if (job.finalState) return job;
    if (!(await canSettle(transaction))) return null;

    // A job without pending dates has delivered its posts, and is open only for failed uploads.
    const isInterrupted = user.isDeletingMedia && job.pendingDates.length > 0;
    const isFullRefund = finalState === 'failed' || isInterrupted;
    const netCost = isFullRefund ? 0 : await countBilledAssets(context, userId, job, transaction);
    const refundedCredits = Math.max(0, job.creditCost - netCost);
    writeCreditEntry(context, transaction, user, {
      id: `job-refund-${jobId}`,
      delta: refundedCredits,
      reason: 'refund',
      refId: jobId,
    });
    const update = { finalState, refundedCredits, updatedAt: context.getNow() };
    transaction.update(jobReference, update);
    return { ...job, ...update };
  });
}

/** Counts the assets that the job paid for and that curation judged usable. */
async function countBilledAssets(
  context: ServerContext,
  userId: string,
  job: StoredJob,
  transaction: Transaction
): Promise<number> {
  if (job.creditCost === 0) return 0;
  const usableAssets = getUserReferences(context.db, userId)
    .assets.where('jobId', '==', job.id)
    .where('isCurated', '==', true)
    .where('excluded', '==', false);
  const query = job.freeFromDate ? usableAssets.where('date', '<', job.freeFromDate) : usableAssets;
  return (await transaction.get(query.count())).data().count;
}
