import { chunk } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { OPEN_JOB_STATES } from '../jobs/documents';
import { settleJob } from '../jobs/settleJob';
import { getUserPrefix } from '../media/objectKeys';
import { deleteInBatches, readAll } from '../queries';
import { getUserReferences } from '../references';
import type { ServerContext } from '../ServerContext';
import { unlinkAccount } from './unlinkAccount';

/** What "Delete all media" keeps. Any other collection, one added later included, is deleted. */
const ACCOUNT_COLLECTION_IDS = ['creditEntries', 'rateLimits', 'rules'];
const OBJECT_BATCH_SIZE = 1000;

/**
 * Removes the media, or the whole account, of a user marked `isDeletingMedia`. The mark is cleared
 * last, so the queue or maintenance resumes an interrupted run.
 */
export async function runDeletion(context: ServerContext, userId: string): Promise<void> {
  const references = getUserReferences(context.db, userId);
  const user = (await references.user.get()).data();
  if (!user?.isDeletingMedia) return;
  const isAccountDeletion = user.deletedAt !== null;

  // A duplicate of this task can finish first, after which the user may upload again.
  const isStillDue = async (transaction?: Transaction) => {
    const snapshot = await (transaction?.get(references.user) ?? references.user.get());
    const current = snapshot.data();
    return current?.isDeletingMedia === true && current.mediaEpoch === user.mediaEpoch;
  };

  // `openAccount` recreates a missing user document unless the sign-in is gone.
  if (isAccountDeletion) await unlinkAccount(context, userId);
  for (const job of await readAll(references.jobs.where('state', 'in', OPEN_JOB_STATES))) {
    await settleJob(context, userId, job.id, 'cancelled', isStillDue);
  }

  for (const collection of await references.user.listCollections()) {
    if (isAccountDeletion || !ACCOUNT_COLLECTION_IDS.includes(collection.id)) {
      await deleteInBatches(collection, isStillDue);
    }
  }
  // Objects go after the documents, so the listing includes those of uploads that were in flight.
  const objects = await context.objectStore.list(getUserPrefix(userId));
  for (const batch of chunk(objects, OBJECT_BATCH_SIZE)) {
    if (!(await isStillDue())) return;
    await context.objectStore.remove(batch.map(({ key }) => key));
  }

  await context.db.runTransaction(async (transaction) => {
    if (!(await isStillDue(transaction))) return;
    if (isAccountDeletion) transaction.delete(references.user);
    else transaction.update(references.user, { isDeletingMedia: false });
  });
}
