import { isSubscribed } from '@domain/user';
import { syncStoryLocks } from '../posts/syncStoryLocks';
import { getUserReferences } from '../references';
import type { ServerContext } from '../ServerContext';
import { NO_ENTITLEMENT } from './computeEntitlement';

const MAX_USERS_PER_RUN = 1000;

/** Ends the entitlements whose expiry has passed without a renewal. */
export async function expireSubscriptions(context: ServerContext): Promise<void> {
  const { db } = context;
  const { docs } = await db
    .collection('users')
    .where('entitlement.expiresAt', '<=', context.getNow())
    .limit(MAX_USERS_PER_RUN)
    .select()
    .get();

  for (const { id: userId } of docs) {
    // Locks come first: until the entitlement is cleared, an interrupted run finds the user again.
    await syncStoryLocks(context, userId);
    const reference = getUserReferences(db, userId).user;
    await db.runTransaction(async (transaction) => {
      const user = (await transaction.get(reference)).data();
      if (user && !isSubscribed(user.entitlement, context.getNow())) {
        transaction.update(reference, { entitlement: NO_ENTITLEMENT });
      }
    });
  }
}
