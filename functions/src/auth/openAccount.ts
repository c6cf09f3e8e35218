import type { ApiInput, ApiOutputs } from '@domain/api';
import { ApiError } from '@domain/apiError';
import { NO_ENTITLEMENT } from '../billing/computeEntitlement';
import { getUserReferences } from '../references';
import type { UserContext } from '../ServerContext';
import { hasAuthUser } from './authUsers';
import { grantFreeCredits } from './deviceGrant';

function ensureUserDocument({ db, auth, userId, getNow }: UserContext): Promise<void> {
  const reference = getUserReferences(db, userId).user;
  return db.runTransaction(async (transaction) => {
    const user = (await transaction.get(reference)).data();
    // A session token outlives its account. Deletion removes the Auth user before the document,
    // so a missing document with an Auth user is a new account.
    const isDeleted = user ? user.deletedAt !== null : !(await hasAuthUser(auth, userId));
    if (isDeleted) throw new ApiError('account-deleted', 'The session belongs to a deleted user');
    if (user) return;

    transaction.create(reference, {
      id: userId,
      createdAt: getNow(),
      creditBalance: 0,
      entitlement: NO_ENTITLEMENT,
      preferences: { hasAiConsent: null },
      mediaEpoch: 0,
      isDeletingMedia: false,
      isAutoCurationPaused: false,
      deletedAt: null,
    });
  });
}

/** Runs at the start of each session. */
export async function openAccount(
  context: UserContext,
  { deviceHash }: ApiInput<'openAccount'>
): Promise<ApiOutputs['openAccount']> {
  await ensureUserDocument(context);
  await grantFreeCredits(context, deviceHash);
  return { isModelConfigured: context.isModelConfigured };
}
