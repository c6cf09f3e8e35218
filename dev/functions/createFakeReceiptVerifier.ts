import { ApiError } from '@domain/apiError';
import { receiptSchema } from '@domain/products';
import { parseStoreData } from '@functions/billing/parseStoreData';
import type { ReceiptVerifier } from '@functions/billing/ReceiptVerifier';
import { decodeFakeToken } from '../fakeReceipt';

/** Accepts the receipts of `FakeBilling`. A notification's body is such a receipt too. */
export function createFakeReceiptVerifier(): ReceiptVerifier {
  const verifyReceipt: ReceiptVerifier['verifyReceipt'] = async ({ token }) => {
    const purchase = decodeFakeToken(token);
    if (!purchase) throw new ApiError('receipt-invalid', 'The token is not a fake receipt');
    return purchase;
  };
  return {
    verifyReceipt,
    verifyNotification: async (_store, body) => verifyReceipt(parseStoreData(receiptSchema, body)),
  };
}
