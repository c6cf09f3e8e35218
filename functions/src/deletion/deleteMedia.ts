import { readActiveUser } from '../api/readActiveUser';
import { getUserReferences } from '../references';
import type { UserContext } from '../ServerContext';

/** Voids all work in flight at once; the `runDeletion` task then removes the data. */
export async function deleteMedia(context: UserContext): Promise<null> {
  const { userId } = context;
  await context.db.runTransaction(async (transaction) => {
    const user = await readActiveUser(context, userId, transaction);
    if (user.isDeletingMedia) return;
    transaction.update(getUserReferences(context.db, userId).user, {
      mediaEpoch: user.mediaEpoch + 1,
      isDeletingMedia: true,
      isAutoCurationPaused: true,
    });
  });
  await context.enqueueTask({ type: 'runDeletion', userId });
  return null;
}
