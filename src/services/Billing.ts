import type { ProductId, Receipt } from '@domain/products';

export interface Product {
  id: ProductId;
  /** The store's localized price, such as `$6.99`. */
  displayPrice: string;
}

/** A purchase that the store redelivers until `finish` is called. */
export interface Purchase {
  receipt: Receipt;
  finish(): Promise<void>;
}

export type PurchaseResult =
  { status: 'purchased'; purchase: Purchase } | { status: 'pending' } | { status: 'cancelled' };

/** The app stores' billing. Methods reject when the store fails. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: ProductId): Promise<PurchaseResult>;
  /** Synchronizes with the store, which may ask for a password, then does as `entitlement`. */
  restore(): Promise<Purchase[]>;
  /** Returns the active subscription and every unfinished purchase, without a prompt. */
  entitlement(): Promise<Purchase[]>;
}
