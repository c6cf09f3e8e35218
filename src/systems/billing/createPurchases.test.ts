import { FakeBilling, type PurchaseOutcome } from '@dev/FakeBilling';
import { buildUser } from '@dev/testing/factories';
import { startFakeSession } from '@dev/testing/startFakeSession';
import { ApiError, type ApiErrorReason } from '@domain/apiError';
import { SUBSCRIPTION_PRODUCT_ID } from '@domain/products';

const PACK_ID = 'dayroll_credits_500';

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/** `backend.refusal` makes the server refuse receipts. */
async function startPurchases(billing = new FakeBilling(), refusal: ApiErrorReason | null = null) {
  const backend = { refusal, recordedProductIds: [] as string[] };
  const fakes = await startFakeSession({
    overrides: { billing },
    handlers: {
      redeemReceipt({ productId }) {
        if (backend.refusal) throw new ApiError(backend.refusal, 'Refused by the test');
        backend.recordedProductIds.push(productId);
        return null;
      },
    },
  });
  await flushPromises();
  return { ...fakes, backend, billing, purchases: fakes.session.purchases };
}

test.each([
  [null, 'recorded', 0],
  ['unreachable', 'unrecorded', 1],
  ['receipt-invalid', 'invalid', 1],
  ['receipt-pending', 'pending', 1],
  ['receipt-owned-by-another-account', 'other-account', 0],
] as const)(
  'refusal %s gives %s and leaves %i purchases unfinished',
  async (refusal, expected, unfinishedCount) => {
    const { purchases, billing } = await startPurchases(new FakeBilling(), refusal);
    expect(await purchases.buy(PACK_ID)).toBe(expected);
    expect(await billing.entitlement()).toHaveLength(unfinishedCount);
  }
);

test.each<[PurchaseOutcome, string]>([
  ['cancel', 'cancelled'],
  ['fail', 'failed'],
  ['pending', 'pending'],
])('store outcome %s gives %s and records nothing', async (outcome, expected) => {
  const { purchases, backend } = await startPurchases(
    new FakeBilling({ getOutcome: () => outcome })
  );
  expect(await purchases.buy(PACK_ID)).toBe(expected);
  expect(backend.recordedProductIds).toEqual([]);
});

test('a double tap buys once', async () => {
  const { purchases, backend } = await startPurchases();
  expect(await Promise.all([purchases.buy(PACK_ID), purchases.buy(PACK_ID)])).toEqual([
    'recorded',
    'busy',
  ]);
  expect(backend.recordedProductIds).toEqual([PACK_ID]);
});

test('a purchase that an earlier launch left unfinished is redeemed at launch', async () => {
  const billing = new FakeBilling();
  await billing.purchase(PACK_ID);
  const { backend } = await startPurchases(billing);
  expect(backend.recordedProductIds).toEqual([PACK_ID]);
  expect(await billing.entitlement()).toEqual([]);
});

test.each(['foreground', 'reconnection'])(
  'an unrecorded purchase is retried on %s',
  async (trigger) => {
    const { purchases, backend, isForeground$, connection$ } = await startPurchases(
      undefined,
      'unreachable'
    );
    await purchases.buy(PACK_ID);
    if (trigger === 'foreground') isForeground$.set(false);
    else connection$.set('offline');
    backend.refusal = null;
    isForeground$.set(true);
    connection$.set('wifi');
    await flushPromises();
    expect(backend.recordedProductIds).toEqual([PACK_ID]);
  }
);

test('a pending purchase is redeemed when it is approved while the app is open', async () => {
  const { purchases, backend, billing } = await startPurchases(
    new FakeBilling({ getOutcome: () => 'pending' })
  );
  await purchases.buy(PACK_ID);
  await billing.approvePendingPurchases();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(backend.recordedProductIds).toEqual([PACK_ID]);
});

test('an active subscription is not sent again on each foreground', async () => {
  const { purchases, backend, server, isForeground$ } = await startPurchases();
  await purchases.buy(SUBSCRIPTION_PRODUCT_ID);
  server.update({ user: buildUser({ entitlement: { live: true, expiresAt: null } }) });
  isForeground$.set(false);
  isForeground$.set(true);
  await flushPromises();
  expect(backend.recordedProductIds).toEqual([SUBSCRIPTION_PRODUCT_ID]);
});

test('a purchase that completes after sign-out stays with the store', async () => {
  const { purchases, billing, stopSession } = await startPurchases();
  const outcome = purchases.buy(PACK_ID);
  stopSession();
  expect(await outcome).toBe('unrecorded');
  expect(await billing.entitlement()).toHaveLength(1);
});
