import type { Entitlement } from '@domain/user';
import type { PurchaseStatus } from './ReceiptVerifier';

export const NO_ENTITLEMENT: Entitlement = { live: false, expiresAt: null };

/** A user can hold several subscriptions, such as one in each store; the longest counts. */
export function computeEntitlement(subscriptions: PurchaseStatus[], now: number): Entitlement {
  const expiresAt = Math.max(
    ...subscriptions.map((status) => (status.isRevoked ? 0 : (status.expiresAt ?? 0)))
  );
  return expiresAt > now ? { live: true, expiresAt } : NO_ENTITLEMENT;
}
