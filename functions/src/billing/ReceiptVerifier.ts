import type { ProductId, Receipt, Store } from '@domain/products';

/** What a store has confirmed about a purchase at one point in time. */
export interface PurchaseStatus {
  /** Start of the billing period described; 0 if the store always describes the current one. */
  periodStartedAt: number;
  /** When the store signed or returned the status. */
  reportedAt: number;
  /** Null for a pack. */
  expiresAt: number | null;
  /** True after a refund, and while the store withholds a subscription. */
  isRevoked: boolean;
}

export interface VerifiedPurchase {
  /** Unique for a pack; constant across the renewals of a subscription. */
  purchaseId: string;
  productId: ProductId;
  quantity: number;
  status: PurchaseStatus;
}

/**
 * Methods reject with `receipt-invalid` or `receipt-pending` when the store does not confirm their
 * input, and with any other error when the store cannot be asked.
 */
export interface ReceiptVerifier {
  verifyReceipt(receipt: Receipt): Promise<VerifiedPurchase>;
  /** Returns null for a notification that concerns no purchase. */
  verifyNotification(store: Store, body: unknown): Promise<VerifiedPurchase | null>;
}

/** The part of `ReceiptVerifier` that speaks to one store. */
export interface StoreVerifier {
  verifyReceipt(receipt: Receipt): Promise<VerifiedPurchase>;
  verifyNotification(body: unknown): Promise<VerifiedPurchase | null>;
}
