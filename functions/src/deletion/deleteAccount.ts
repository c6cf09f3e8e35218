import { getUserReferences } from '../references';
import type { UserContext } from '../ServerContext';
import { unlinkAccount } from './unlinkAccount';

/** Closes the account at once; the `runDeletion` task then removes its data. Idempotent. */
export async function deleteAccount(context: UserContext): Promise<null> {
  const { userId } = context;
  const reference = getUserReferences(context.db, userId).user;
  await context.db.runTransaction(async (transaction) => {
    const user = (await transaction.get(reference)).data();
    if (!user || user.deletedAt !== null) return;
    transaction.update(reference, {
      deletedAt: context.getNow(),
      mediaEpoch: user.mediaEpoch + 1,
      isDeletingMedia: true,
    });
  });
  await context.enqueueTask({ type: 'runDeletion', userId });
  // The task does this too, but the user may sign up again and restore purchases before it runs.
  await unlinkAccount(context, userId);
  return null;
}
