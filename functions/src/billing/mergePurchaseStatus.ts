import type { PurchaseStatus } from './ReceiptVerifier';

/**
 * Combines two reports of one purchase. Receipts and notifications repeat and arrive in any order,
 * so the result depends only on the set of reports.
 */
export function mergePurchaseStatus(a: PurchaseStatus, b: PurchaseStatus): PurchaseStatus {
  // A late report about an earlier period, such as its refund, does not affect the current one.
  if (a.periodStartedAt !== b.periodStartedAt) return a.periodStartedAt > b.periodStartedAt ? a : b;

  const isALater = a.reportedAt === b.reportedAt ? a.isRevoked : a.reportedAt > b.reportedAt;
  // Only notifications know of a grace period, so a later receipt must not shorten it.
  const expiresAt =
    a.expiresAt === null || b.expiresAt === null ? null : Math.max(a.expiresAt, b.expiresAt);
  return { ...(isALater ? a : b), expiresAt };
}
