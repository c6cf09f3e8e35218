import { SUBSCRIPTION_PRODUCT_ID } from '@domain/products';
import type { ServerContext } from '../ServerContext';
import { getPurchaseRecords } from './purchaseRecord';

/** Frees a subscription for another account. A pack's record stays, so it is not spent twice. */
export function unlinkPurchases({ db }: ServerContext, userId: string): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(getPurchaseRecords(db).where('userId', '==', userId));
    for (const document of docs) {
      if (document.data().productId === SUBSCRIPTION_PRODUCT_ID) transaction.delete(document.ref);
      else transaction.update(document.ref, { userId: null });
    }
  });
}
