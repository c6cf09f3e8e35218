import { type ProductId, type Receipt, SUBSCRIPTION_PRODUCT_ID } from '@domain/products';
import uuid from 'react-native-uuid';
import type { Billing, Product, Purchase, PurchaseResult } from '@/services/Billing';
import type { KeyValueStorage } from '@/services/KeyValueStorage';
import { createFakeReceipt, decodeFakeToken } from './fakeReceipt';
import { createMemoryStorage } from './testing/createMemoryStorage';

export type PurchaseOutcome = 'succeed' | 'cancel' | 'fail' | 'pending';

interface FakeBillingOptions {
  /** Holds the store account's purchases; in memory by default. */
  storage?: KeyValueStorage;
  getOutcome?(): PurchaseOutcome;
  /** While this returns false, every method rejects. */
  isAvailable?(): boolean;
}

interface StoreAccount {
  unfinishedPacks: Receipt[];
  subscription: Receipt | null;
  pendingProductIds: ProductId[];
}

const STORAGE_KEY = 'fake-billing';
const PRODUCTS: Product[] = [
  { id: 'dayroll_credits_500', displayPrice: '$2.99' },
  { id: 'dayroll_credits_2000', displayPrice: '$8.99' },
  { id: 'dayroll_credits_5000', displayPrice: '$17.99' },
  { id: SUBSCRIPTION_PRODUCT_ID, displayPrice: '$6.99' },
];

/** A stand-in for the app stores. Like them, it redelivers a pack until the app finishes it. */
export class FakeBilling implements Billing {
  private readonly storage: KeyValueStorage;

  constructor(private readonly options: FakeBillingOptions = {}) {
    this.storage = options.storage ?? createMemoryStorage();
  }

  async getProducts(): Promise<Product[]> {
    this.assertAvailable();
    return PRODUCTS;
  }

  async purchase(productId: ProductId): Promise<PurchaseResult> {
    this.assertAvailable();
    switch (this.options.getOutcome?.() ?? 'succeed') {
      case 'succeed':
        return {
          status: 'purchased',
          purchase: this.toPurchase(await this.sellProduct(productId)),
        };
      case 'pending':
        await this.updateAccount((account) => account.pendingProductIds.push(productId));
        return { status: 'pending' };
      case 'cancel':
        return { status: 'cancelled' };
      case 'fail':
        throw new Error(`The fake store declined the purchase of ${productId}`);
    }
  }

  restore(): Promise<Purchase[]> {
    return this.entitlement();
  }

  async entitlement(): Promise<Purchase[]> {
    this.assertAvailable();
    const { unfinishedPacks, subscription } = await this.readAccount();
    const receipts = subscription ? [...unfinishedPacks, subscription] : unfinishedPacks;
    return receipts.map((receipt) => this.toPurchase(receipt));
  }

  /** Completes the pending purchases, as a parent's approval or a cash payment does. */
  async approvePendingPurchases(): Promise<void> {
    const productIds = await this.updateAccount((account) => account.pendingProductIds.splice(0));
    for (const productId of productIds) await this.sellProduct(productId);
  }

  private assertAvailable(): void {
    if (this.options.isAvailable?.() === false) throw new Error('The fake store is unavailable');
  }

  private sellProduct(productId: ProductId): Promise<Receipt> {
    const receipt = createFakeReceipt({ productId, purchaseId: uuid.v4() });
    return this.updateAccount((account) => {
      if (productId === SUBSCRIPTION_PRODUCT_ID) {
        account.subscription ??= receipt;
        return account.subscription;
      }
      account.unfinishedPacks.push(receipt);
      return receipt;
    });
  }

  private toPurchase(receipt: Receipt): Purchase {
    const finish = () =>
      this.updateAccount((account) => {
        account.unfinishedPacks = account.unfinishedPacks.filter(
          ({ token }) => token !== receipt.token
        );
      });
    return { receipt, finish };
  }

  private async readAccount(): Promise<StoreAccount> {
    const text = await this.storage.getItem(STORAGE_KEY);
    if (!text) return { unfinishedPacks: [], subscription: null, pendingProductIds: [] };
    const account: StoreAccount = JSON.parse(text);
    const status = account.subscription && decodeFakeToken(account.subscription.token)?.status;
    const isActive = (status?.expiresAt ?? 0) > Date.now();
    return { ...account, subscription: isActive ? account.subscription : null };
  }

  private async updateAccount<Result>(update: (account: StoreAccount) => Result): Promise<Result> {
    const account = await this.readAccount();
    const result = update(account);
    await this.storage.setItem(STORAGE_KEY, JSON.stringify(account));
    return result;
  }
}
