import { ApiError } from '@domain/apiError';
import type { User } from '@domain/user';
import type { Transaction } from 'firebase-admin/firestore';
import { getUserReferences } from '../references';
import type { ServerContext } from '../ServerContext';

/**
 * Throws `account-deleted` unless the user exists. A session token outlives its account by up to
 * an hour, so each transaction that writes under `users/{userId}` passes itself as `transaction`.
 */
export async function readActiveUser(
  context: ServerContext,
  userId: string,
  transaction?: Transaction
): Promise<User> {
  const reference = getUserReferences(context.db, userId).user;
  const user = (await (transaction ? transaction.get(reference) : reference.get())).data();
  if (!user || user.deletedAt !== null) {
    throw new ApiError('account-deleted', 'The user document is missing or deletedAt is set.');
  }
  return user;
}

/** Like `readActiveUser`, and throws `deletion-in-progress` while media is being deleted. */
export async function readMediaOwner(
  context: ServerContext,
  userId: string,
  transaction?: Transaction
): Promise<User> {
  const user = await readActiveUser(context, userId, transaction);
  if (user.isDeletingMedia) {
    throw new ApiError('deletion-in-progress', 'isDeletingMedia is true.');
  }
  return user;
}
