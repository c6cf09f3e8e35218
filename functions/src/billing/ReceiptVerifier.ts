import type { ProductId, Receipt } from '@domain/products';

export interface VerifiedPurchase {
  /** Unique for a pack; constant across the renewals of a subscription. */
  purchaseId: string;
  productId: ProductId;
  expiresAt: number | null;
  isRevoked: boolean;
}

export interface ReceiptVerifier {
  /** Rejects with `ApiError` if the store does not confirm `receipt`. */
  verifyReceipt(receipt: Receipt): Promise<VerifiedPurchase>;
}
