import { DAY_MS } from '@domain/localDate';
import { type ProductId, type Receipt, SUBSCRIPTION_PRODUCT_ID } from '@domain/products';
import type { PurchaseStatus, VerifiedPurchase } from '@functions/billing/ReceiptVerifier';

const TOKEN_PREFIX = 'fake-receipt:';
const SUBSCRIPTION_PERIOD_MS = 30 * DAY_MS;

interface FakeReceiptOptions extends Partial<PurchaseStatus> {
  productId: ProductId;
  purchaseId: string;
}

/** Returns a receipt that only `createFakeReceiptVerifier` accepts. */
export function createFakeReceipt(options: FakeReceiptOptions): Receipt {
  const { productId, purchaseId, periodStartedAt = Date.now(), ...overrides } = options;
  const isSubscription = productId === SUBSCRIPTION_PRODUCT_ID;
  const status = {
    periodStartedAt,
    reportedAt: periodStartedAt,
    expiresAt: isSubscription ? periodStartedAt + SUBSCRIPTION_PERIOD_MS : null,
    isRevoked: false,
    ...overrides,
  };
  const purchase: VerifiedPurchase = { purchaseId, productId, quantity: 1, status };
  return { store: 'app-store', productId, token: TOKEN_PREFIX + JSON.stringify(purchase) };
}

/** Returns null if `token` did not come from `createFakeReceipt`. */
export function decodeFakeToken(token: string): VerifiedPurchase | null {
  return token.startsWith(TOKEN_PREFIX) ? JSON.parse(token.slice(TOKEN_PREFIX.length)) : null;
}
