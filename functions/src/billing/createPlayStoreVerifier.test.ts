import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getApiErrorReason } from '@domain/apiError';
import { type ProductId, SUBSCRIPTION_PRODUCT_ID } from '@domain/products';
import { androidpublisher } from '@googleapis/androidpublisher';
import { createPlayStoreVerifier } from './createPlayStoreVerifier';
import type { StoreVerifier } from './ReceiptVerifier';

const BASE_PATH = '/androidpublisher/v3/applications/app.dayroll/purchases';
const TOKEN = 'purchase-token';
const EXPIRY_TIME = '2026-07-01T10:00:00.123Z';

const replies = new Map<string, { status: number; body: object }>();
const server = createServer((request, response) => {
  const { status, body } = replies.get(request.url?.split('?')[0] ?? '') ?? {
    status: 400,
    body: {},
  };
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
});

let verifier: StoreVerifier;
beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const rootUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;
  // An API key stands in for the service account, whose token exchange needs Google. The default
  // fetch implementation is an ES module, which Jest cannot load.
  const client = androidpublisher({
    version: 'v3',
    rootUrl,
    auth: 'test-key',
    retry: false,
    fetchImplementation: fetch,
  });
  verifier = createPlayStoreVerifier(client, 'app.dayroll');
});
afterEach(() => replies.clear());
afterAll(() => once(server.close(), 'close'));

function setPack(
  purchaseState: string,
  productOfferDetails: object = { quantity: 1 },
  status = 200
) {
  const productLineItem = [{ productId: 'dayroll_credits_500', productOfferDetails }];
  const body = { purchaseStateContext: { purchaseState }, productLineItem };
  replies.set(`${BASE_PATH}/productsv2/tokens/${TOKEN}`, { status, body });
}

function setSubscription(state: string) {
  const lineItems = [{ productId: SUBSCRIPTION_PRODUCT_ID, expiryTime: EXPIRY_TIME }];
  const body = { subscriptionState: `SUBSCRIPTION_STATE_${state}`, lineItems };
  replies.set(`${BASE_PATH}/subscriptionsv2/tokens/${TOKEN}`, { status: 200, body });
}

function verifyReceipt(productId: ProductId = 'dayroll_credits_5000') {
  return verifier.verifyReceipt({ store: 'play-store', productId, token: TOKEN });
}

function verifyNotification(notification: object) {
  const data = Buffer.from(JSON.stringify(notification)).toString('base64');
  return verifier.verifyNotification({ message: { data } });
}

describe('a receipt', () => {
  test("yields Play's product and quantity, not the product that the phone names", async () => {
    setPack('PURCHASED', { quantity: 2, refundableQuantity: 2 });
    expect(await verifyReceipt()).toMatchObject({
      productId: 'dayroll_credits_500',
      quantity: 2,
      status: { isRevoked: false, expiresAt: null },
    });
  });

  test.each([
    ['ACTIVE', false],
    ['CANCELED', false],
    ['IN_GRACE_PERIOD', false],
    ['ON_HOLD', true],
    ['PAUSED', true],
    ['EXPIRED', true],
  ])('of a subscription in state %s has isRevoked %s', async (state, isRevoked) => {
    setSubscription(state);
    const { status } = await verifyReceipt(SUBSCRIPTION_PRODUCT_ID);
    expect(status).toMatchObject({ isRevoked, expiresAt: Date.parse(EXPIRY_TIME) });
  });

  test.each(['dayroll_credits_500', SUBSCRIPTION_PRODUCT_ID] as const)(
    'of an unpaid %s is pending',
    async (productId) => {
      setPack('PENDING');
      setSubscription('PENDING');
      await expect(verifyReceipt(productId)).rejects.toMatchObject({ reason: 'receipt-pending' });
    }
  );

  test('that Play does not know is refused', async () => {
    await expect(verifyReceipt()).rejects.toMatchObject({ reason: 'receipt-invalid' });
  });

  test('is not refused during an outage, and the error omits the token', async () => {
    setPack('PURCHASED', {}, 503);
    const error = await verifyReceipt().catch((failure) => failure);
    expect(getApiErrorReason(error)).toBeNull();
    expect(error).toEqual(new Error('The Play Developer API request failed: status=503'));
  });
});

describe('a notification', () => {
  const voidedPack = { voidedPurchaseNotification: { purchaseToken: TOKEN, productType: 2 } };

  test('of a renewal yields the purchase that the receipt does', async () => {
    setSubscription('ACTIVE');
    const { purchaseId } = await verifyReceipt(SUBSCRIPTION_PRODUCT_ID);
    const notification = {
      subscriptionNotification: { notificationType: 2, purchaseToken: TOKEN },
    };
    expect(await verifyNotification(notification)).toMatchObject({ purchaseId });
  });

  test.each([
    ['CANCELLED', {}],
    ['PURCHASED', { refundableQuantity: 0 }],
  ])('of a refund revokes a pack in state %s with %j', async (state, offerDetails) => {
    setPack(state, offerDetails);
    expect((await verifyNotification(voidedPack))?.status.isRevoked).toBe(true);
  });

  test('of a refund that Play does not confirm revokes nothing', async () => {
    setPack('PURCHASED');
    expect((await verifyNotification(voidedPack))?.status.isRevoked).toBe(false);
  });

  test("from the console's test button concerns no purchase", async () => {
    expect(await verifyNotification({ testNotification: { version: '1.0' } })).toBeNull();
  });

  test('whose data is not JSON is refused', async () => {
    const body = { message: { data: Buffer.from('text').toString('base64') } };
    await expect(verifier.verifyNotification(body)).rejects.toMatchObject({
      reason: 'receipt-invalid',
    });
  });
});
