import { ApiError } from '@domain/apiError';
import { PACK_CREDITS, SUBSCRIPTION_PRODUCT_ID } from '@domain/products';
import type { User } from '@domain/user';
import type { Transaction } from 'firebase-admin/firestore';
import { readActiveUser } from '../api/readActiveUser';
import { writeCreditEntry } from '../credits/writeCreditEntry';
import { syncStoryLocks } from '../posts/syncStoryLocks';
import { getUserReferences } from '../references';
import { recurateLiveDays } from '../rules/recurateLiveDays';
import type { ServerContext } from '../ServerContext';
import { computeEntitlement } from './computeEntitlement';
import { mergePurchaseStatus } from './mergePurchaseStatus';
import { getPurchaseRecords, getPurchaseReference, type PurchaseRecord } from './purchaseRecord';
import type { PurchaseStatus, VerifiedPurchase } from './ReceiptVerifier';

/** Returns the account that the purchase belongs to; the first redeemer becomes its owner. */
async function readOwner(
  context: ServerContext,
  transaction: Transaction,
  record: PurchaseRecord,
  redeemerId: string | null
): Promise<User | null> {
  const user = record.userId
    ? (await transaction.get(getUserReferences(context.db, record.userId).user)).data()
    : undefined;
  const owner = user?.deletedAt === null ? user : null;
  if (redeemerId === null || redeemerId === owner?.id) return owner;

  if (owner || record.deliveredCredits > 0) {
    throw new ApiError('receipt-owned-by-another-account', 'Another user redeemed the purchase');
  }
  return readActiveUser(context, redeemerId, transaction);
}

async function updateEntitlement(
  context: ServerContext,
  transaction: Transaction,
  owner: User,
  changed: { recordId: string; status: PurchaseStatus }
): Promise<void> {
  const { docs } = await transaction.get(
    getPurchaseRecords(context.db)
      .where('userId', '==', owner.id)
      .where('productId', '==', SUBSCRIPTION_PRODUCT_ID)
  );
  const others = docs.filter(({ id }) => id !== changed.recordId).map((doc) => doc.data().status);
  transaction.update(getUserReferences(context.db, owner.id).user, {
    entitlement: computeEntitlement([...others, changed.status], context.getNow()),
  });
}

/** A refund deducts once, and at most the balance. A reversed refund returns what it deducted. */
function getPackDelta(
  record: PurchaseRecord,
  status: PurchaseStatus,
  credits: number,
  owner: User
) {
  if (!status.isRevoked) return credits - record.deliveredCredits;
  return record.status.isRevoked ? 0 : -Math.min(record.deliveredCredits, owner.creditBalance);
}

/**
 * Applies a store's report to the purchase and to its owner's balance or entitlement. `redeemerId`
 * is null for a notification, which is recorded even without an owner: it can precede the receipt.
 */
export async function recordPurchase(
  context: ServerContext,
  purchase: VerifiedPurchase,
  redeemerId: string | null
): Promise<void> {
  const { productId } = purchase;
  const reference = getPurchaseReference(context.db, purchase.purchaseId);

  const ownerId = await context.db.runTransaction(async (transaction) => {
    const record = (await transaction.get(reference)).data() ?? {
      userId: null,
      productId,
      status: purchase.status,
      deliveredCredits: 0,
    };
    const owner = await readOwner(context, transaction, record, redeemerId);
    const status = mergePurchaseStatus(record.status, purchase.status);

    let delta = 0;
    if (owner && productId === SUBSCRIPTION_PRODUCT_ID) {
      await updateEntitlement(context, transaction, owner, { recordId: reference.id, status });
    } else if (owner && productId !== SUBSCRIPTION_PRODUCT_ID) {
      delta = getPackDelta(record, status, PACK_CREDITS[productId] * purchase.quantity, owner);
      writeCreditEntry(context, transaction, owner, {
        id: `${status.isRevoked ? 'pack-refund' : 'pack'}-${reference.id}-${status.reportedAt}`,
        delta,
        reason: 'pack',
        refId: reference.id,
      });
    }
    transaction.set(reference, {
      userId: owner?.id ?? record.userId,
      productId,
      status,
      deliveredCredits: record.deliveredCredits + delta,
    });
    return owner?.id;
  });

  if (!ownerId || productId !== SUBSCRIPTION_PRODUCT_ID) return;
  await syncStoryLocks(context, ownerId);
  // Days that were curated while the subscription had lapsed ignored the user's rules.
  await recurateLiveDays(context, ownerId);
}
