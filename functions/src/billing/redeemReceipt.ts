import type { ApiInput, ApiOutputs } from '@domain/api';
import { HOUR_MS } from '@domain/localDate';
import { consumeRateLimit } from '../api/consumeRateLimit';
import type { UserContext } from '../ServerContext';
import { recordPurchase } from './recordPurchase';

/** Protects the store's API quota, which all users share. */
const MAX_HOURLY_RECEIPTS_PER_USER = 120;

/** A success tells the phone that it may finish the purchase with the store. */
export async function redeemReceipt(
  context: UserContext,
  receipt: ApiInput<'redeemReceipt'>
): Promise<ApiOutputs['redeemReceipt']> {
  await consumeRateLimit(context, {
    key: 'redeemReceipt',
    maxCount: MAX_HOURLY_RECEIPTS_PER_USER,
    windowMs: HOUR_MS,
    userId: context.userId,
  });
  const purchase = await context.receiptVerifier.verifyReceipt(receipt);
  await recordPurchase(context, purchase, context.userId);
  return null;
}
