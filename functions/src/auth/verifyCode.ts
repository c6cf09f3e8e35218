import { timingSafeEqual } from 'node:crypto';
import type { ApiInput, ApiOutputs } from '@domain/api';
import { ApiError } from '@domain/apiError';
import { HOUR_MS, MINUTE_MS } from '@domain/localDate';
import { ADDRESS_LOCK_MINUTES, CODE_LIFETIME_MINUTES } from '@domain/signIn';
import { consumeRateLimit } from '../api/consumeRateLimit';
import type { PublicContext } from '../ServerContext';
import { resolveUserId } from './authUsers';
import { assertUnlocked, getSignInReference, hashCode } from './signInRecord';

const MAX_FAILED_TRY_COUNT = 5;
const MAX_HOURLY_TRIES_PER_CALLER = 60;

/** Returns a wrong try instead of throwing it, because a throw would roll back the count. */
function consumeCode(context: PublicContext, { email, code }: ApiInput<'verifyCode'>) {
  const reference = getSignInReference(context, email);
  return context.db.runTransaction(async (transaction) => {
    const record = (await transaction.get(reference)).data();
    const now = context.getNow();
    assertUnlocked(record, now);
    if (!record?.code || now - record.code.issuedAt >= CODE_LIFETIME_MINUTES * MINUTE_MS) {
      throw new ApiError('code-expired', 'The address has no valid code');
    }

    const actualHash = Buffer.from(hashCode(context, email, code));
    if (timingSafeEqual(actualHash, Buffer.from(record.code.hash))) {
      transaction.delete(reference);
      return 'accepted';
    }

    const failedTryCount = record.failedTryCount + 1;
    if (failedTryCount < MAX_FAILED_TRY_COUNT) {
      transaction.update(reference, { failedTryCount, updatedAt: now });
      return 'code-incorrect';
    }
    const lockedUntil = now + ADDRESS_LOCK_MINUTES * MINUTE_MS;
    transaction.update(reference, { code: null, failedTryCount: 0, lockedUntil, updatedAt: now });
    return 'address-locked';
  });
}

/** Exchanges a sign-in code for a custom token of the address's account, new or existing. */
export async function verifyCode(
  context: PublicContext,
  input: ApiInput<'verifyCode'>
): Promise<ApiOutputs['verifyCode']> {
  await consumeRateLimit(context, {
    key: `verifyCode:${context.callerAddress}`,
    maxCount: MAX_HOURLY_TRIES_PER_CALLER,
    windowMs: HOUR_MS,
  });

  const outcome = await consumeCode(context, input);
  if (outcome !== 'accepted') throw new ApiError(outcome, 'The code does not match');

  const userId = await resolveUserId(context.auth, input.email);
  return { customToken: await context.auth.createCustomToken(userId) };
}
