import { randomInt } from 'node:crypto';
import { type ApiInput, type ApiOutputs, SIGN_IN_CODE_LENGTH } from '@domain/api';
import { ApiError } from '@domain/apiError';
import { HOUR_MS } from '@domain/localDate';
import { FieldValue } from 'firebase-admin/firestore';
import { consumeRateLimit } from '../api/consumeRateLimit';
import type { PublicContext } from '../ServerContext';
import { composeCodeMessage } from './composeCodeMessage';
import { assertUnlocked, getSignInReference, hashCode } from './signInRecord';

const RESEND_INTERVAL_MS = 30_000;
const MAX_HOURLY_CODES_PER_ADDRESS = 5;
const MAX_HOURLY_REQUESTS_PER_CALLER = 30;

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/** Sends a sign-in code. Never reads the account, so the reply cannot reveal whether one exists. */
export async function requestCode(
  context: PublicContext,
  { email }: ApiInput<'requestCode'>
): Promise<ApiOutputs['requestCode']> {
  await consumeRateLimit(context, {
    key: `requestCode:${context.callerAddress}`,
    maxCount: MAX_HOURLY_REQUESTS_PER_CALLER,
    windowMs: HOUR_MS,
  });

  const now = context.getNow();
  const code = generateCode();
  const reference = getSignInReference(context, email);
  const { isIssued, issuedAt } = await context.db.runTransaction(async (transaction) => {
    const record = (await transaction.get(reference)).data();
    assertUnlocked(record, now);
    // A repeated request is a success: the code that was just sent remains valid.
    if (record?.code && now - record.code.issuedAt < RESEND_INTERVAL_MS) {
      return { isIssued: false, issuedAt: record.code.issuedAt };
    }
    const sendTimes = record?.sendTimes.filter((time) => now - time < HOUR_MS) ?? [];
    if (sendTimes.length >= MAX_HOURLY_CODES_PER_ADDRESS) {
      throw new ApiError('rate-limited', `The address received ${sendTimes.length} codes in 1 h`);
    }
    transaction.set(reference, {
      code: { hash: hashCode(context, email, code), issuedAt: now },
      sendTimes: [...sendTimes, now],
      failedTryCount: record?.failedTryCount ?? 0,
      lockedUntil: 0,
      updatedAt: now,
    });
    return { isIssued: true, issuedAt: now };
  });

  if (isIssued) {
    try {
      await context.mailer.send({ to: email, ...composeCodeMessage(code) });
    } catch (error) {
      // An unsent code must not delay the retry or count against the address.
      await reference.update({ code: null, sendTimes: FieldValue.arrayRemove(now) });
      throw error;
    }
  }
  return { resendAfterSec: Math.ceil((issuedAt + RESEND_INTERVAL_MS - now) / 1000) };
}
