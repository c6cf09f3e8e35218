import { SUBSCRIPTION_PRODUCT_ID } from '@domain/products';
import { Platform } from 'react-native';
import { createBilling } from './createBilling';
import type { StoreBilling, StorePurchase } from './StoreBilling';

const PACK_ID = 'dayroll_credits_500';

function createStorePurchase(overrides: Partial<StorePurchase> = {}): StorePurchase {
  const flags = { isPending: false, isAcknowledged: false };
  return { id: '1', productId: PACK_ID, token: 'token', ...flags, ...overrides };
}

function setUpBilling(purchases: StorePurchase[], overrides: Partial<StoreBilling> = {}) {
  const finishCalls: string[] = [];
  const billing = createBilling({
    getProducts: async (productIds, kind) => productIds.map((id) => ({ id, displayPrice: kind })),
    purchase: async () => ({
      status: 'purchased',
      purchase: purchases[0] ?? createStorePurchase(),
    }),
    listPurchases: async () => purchases,
    finish: async (purchaseId, kind) => void finishCalls.push(`${kind} ${purchaseId}`),
    ...overrides,
  });
  return { billing, finishCalls };
}

test('each product is requested as its own kind', async () => {
  const products = await setUpBilling([]).billing.getProducts();
  expect(products.map(({ displayPrice }) => displayPrice)).toEqual([
    'consumable',
    'consumable',
    'consumable',
    'subscription',
  ]);
});

test('a purchase has the receipt of this platform’s store, and is not yet finished', async () => {
  const { billing, finishCalls } = setUpBilling([]);
  const store = Platform.OS === 'ios' ? 'app-store' : 'play-store';
  expect(await billing.purchase(PACK_ID)).toMatchObject({
    purchase: { receipt: { store, productId: PACK_ID, token: 'token' } },
  });
  expect(finishCalls).toEqual([]);
});

test.each(['cancelled', 'pending'] as const)('a %s purchase keeps its status', async (status) => {
  const { billing } = setUpBilling([], { purchase: async () => ({ status }) });
  expect(await billing.purchase(PACK_ID)).toEqual({ status });
});

test('an unpaid Play purchase is pending', async () => {
  const { billing } = setUpBilling([createStorePurchase({ isPending: true })]);
  expect(await billing.purchase(PACK_ID)).toEqual({ status: 'pending' });
});

test('buying an unconsumed pack again returns the earlier purchase', async () => {
  const { billing } = setUpBilling([createStorePurchase({ token: 'earlier' })], {
    purchase: async () => ({ status: 'already-owned' }),
  });
  expect(await billing.purchase(PACK_ID)).toMatchObject({
    purchase: { receipt: { token: 'earlier' } },
  });
});

test('the entitlement omits repeated, unpaid and unknown purchases', async () => {
  const { billing } = setUpBilling([
    createStorePurchase({ id: '1', token: 'paid' }),
    createStorePurchase({ id: '1', token: 'repeated' }),
    createStorePurchase({ id: '2', isPending: true }),
    createStorePurchase({ id: '3', productId: 'retired_product' }),
  ]);
  expect((await billing.entitlement()).map(({ receipt }) => receipt.token)).toEqual(['paid']);
});

test('finishing consumes every pack, and acknowledges a subscription only once', async () => {
  const { billing, finishCalls } = setUpBilling([
    createStorePurchase({ id: '1', isAcknowledged: true }),
    createStorePurchase({ id: '2', productId: SUBSCRIPTION_PRODUCT_ID }),
    createStorePurchase({ id: '3', productId: SUBSCRIPTION_PRODUCT_ID, isAcknowledged: true }),
  ]);
  for (const purchase of await billing.entitlement()) await purchase.finish();
  expect(finishCalls).toEqual(['consumable 1', 'subscription 2']);
});

test('a restore lists what the synchronization delivered', async () => {
  const purchases: StorePurchase[] = [];
  const synchronize = async () => void purchases.push(createStorePurchase());
  expect(await setUpBilling(purchases, { synchronize }).billing.restore()).toHaveLength(1);
});
