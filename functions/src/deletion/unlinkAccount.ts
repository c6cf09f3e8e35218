import { deleteAuthUser } from '../auth/authUsers';
import { unlinkDeviceGrant } from '../auth/deviceGrant';
import { unlinkPurchases } from '../billing/unlinkPurchases';
import type { ServerContext } from '../ServerContext';

/** Removes the sign-in and every reference to the user outside `users/{userId}`. Idempotent. */
export async function unlinkAccount(context: ServerContext, userId: string): Promise<void> {
  await Promise.all([
    deleteAuthUser(context.auth, userId),
    unlinkDeviceGrant(context, userId),
    unlinkPurchases(context, userId),
  ]);
}
