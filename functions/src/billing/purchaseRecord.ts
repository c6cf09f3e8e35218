import { createHash } from 'node:crypto';
import type { ProductId } from '@domain/products';
import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { PurchaseStatus } from './ReceiptVerifier';

/** Document `purchases/{SHA-256 of the purchase id}`. */
export interface PurchaseRecord {
  /** Null until an account redeems the purchase, and after that account is deleted. */
  userId: string | null;
  productId: ProductId;
  status: PurchaseStatus;
  /** Credits added to a balance for this purchase, less those taken back after a refund. */
  deliveredCredits: number;
}

export function getPurchaseRecords(db: Firestore): CollectionReference<PurchaseRecord> {
  return db.collection('purchases') as CollectionReference<PurchaseRecord>;
}

export function getPurchaseReference(
  db: Firestore,
  purchaseId: string
): DocumentReference<PurchaseRecord> {
  return getPurchaseRecords(db).doc(createHash('sha256').update(purchaseId).digest('hex'));
}
