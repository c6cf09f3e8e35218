import { getApiErrorReason } from '@domain/apiError';
import { noop } from 'es-toolkit';
import type { Api } from '@/services/Api';
import type { Purchase } from '@/services/Billing';

/** `unrecorded` means paid but not yet confirmed by the server; the store will redeliver it. */
export type Redemption = 'recorded' | 'unrecorded' | 'pending' | 'invalid' | 'other-account';

function classifyFailure(error: unknown): Redemption {
  switch (getApiErrorReason(error)) {
    case 'receipt-pending':
      return 'pending';
    case 'receipt-invalid':
      return 'invalid';
    case 'receipt-owned-by-another-account':
      return 'other-account';
    default:
      return 'unrecorded';
  }
}

/** Sends a purchase to the server, and finishes it only if the server holds a record of it. */
export async function redeemPurchase(api: Api, purchase: Purchase): Promise<Redemption> {
  const redemption = await api
    .call('redeemReceipt', purchase.receipt)
    .then((): Redemption => 'recorded', classifyFailure);
  if (redemption === 'recorded' || redemption === 'other-account') {
    // After a failure the store redelivers the purchase, and redeeming it again changes nothing.
    await purchase.finish().catch(noop);
  }
  return redemption;
}
