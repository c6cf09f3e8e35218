export type ProductKind = 'consumable' | 'subscription';

export interface StorePurchase {
  /** StoreKit's transaction id, or Play's purchase token. */
  id: string;
  productId: string;
  /** StoreKit's signed transaction, or Play's purchase token. */
  token: string;
  /** Play lists a purchase before it is paid. StoreKit does not. */
  isPending: boolean;
  isAcknowledged: boolean;
}

/** The native module in modules/store-billing. */
export interface StoreBilling {
  /** Omits the ids that the store does not know. */
  getProducts(
    productIds: readonly string[],
    kind: ProductKind
  ): Promise<{ id: string; displayPrice: string }[]>;
  purchase(
    productId: string,
    kind: ProductKind
  ): Promise<
    | { status: 'purchased'; purchase: StorePurchase }
    | { status: 'pending' | 'cancelled' | 'already-owned' }
  >;
  /** Lists unfinished purchases, then active subscriptions. One purchase can be in both. */
  listPurchases(): Promise<StorePurchase[]>;
  /** Finishes a StoreKit transaction. On Play, consumes a consumable or acknowledges a subscription. */
  finish(purchaseId: string, kind: ProductKind): Promise<void>;
  /** Calls `AppStore.sync`. Absent on Android, where `listPurchases` is always current. */
  synchronize?(): Promise<void>;
}
