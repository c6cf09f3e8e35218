import { FirebaseAuthError } from 'firebase-admin/auth';
import { unlinkDeviceGrant } from '../auth/deviceGrant';
import { unlinkPurchases } from '../billing/unlinkPurchases';
import type { ServerContext } from '../ServerContext';

/** Removes the sign-in and every reference to the user outside `users/{userId}`. Idempotent. */
export async function unlinkAccount(context: ServerContext, userId: string): Promise<void> {
  await Promise.all([
    deleteAuthUser(context, userId),
    unlinkDeviceGrant(context, userId),
    unlinkPurchases(context, userId),
  ]);
}

async function deleteAuthUser(context: ServerContext, userId: string): Promise<void> {
  try {
    await context.auth.deleteUser(userId);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
  }
}
