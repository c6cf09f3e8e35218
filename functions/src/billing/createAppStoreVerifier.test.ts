import { createAppStoreSigner } from '@dev/testing/createAppStoreSigner';
import { DAY_MS } from '@domain/localDate';
import { SUBSCRIPTION_PRODUCT_ID } from '@domain/products';
import { createReceiptVerifier } from './createReceiptVerifier';
import type { ReceiptVerifier } from './ReceiptVerifier';

const NOW = Date.UTC(2026, 5, 1);
const APP = { bundleId: 'app.dayroll', appId: 42 };
const PACK = {
  bundleId: APP.bundleId,
  environment: 'Production',
  transactionId: '1002',
  originalTransactionId: '1001',
  productId: 'dayroll_credits_500',
  purchaseDate: NOW,
  signedDate: NOW + 1,
};
const SUBSCRIPTION = { ...PACK, productId: SUBSCRIPTION_PRODUCT_ID, expiresDate: NOW + DAY_MS };
const INVALID = { reason: 'receipt-invalid' };

let signer: Awaited<ReturnType<typeof createAppStoreSigner>>;
let verifier: ReceiptVerifier;

beforeAll(async () => {
  signer = await createAppStoreSigner();
  const appStore = { ...APP, rootCertificates: [signer.rootCertificate], checksRevocation: false };
  verifier = createReceiptVerifier({ appStore, playStore: null });
});

/** The receipt always claims the largest pack; the signed transaction must decide. */
function verifyToken(token: string) {
  return verifier.verifyReceipt({ store: 'app-store', productId: 'dayroll_credits_5000', token });
}

async function verifyTransaction(transaction: Record<string, unknown>) {
  return verifyToken(await signer.signPayload(transaction));
}

async function verifyNotification(notificationType: string, data: object) {
  const signedPayload = await signer.signPayload({
    notificationType,
    signedDate: NOW,
    data: { bundleId: APP.bundleId, appAppleId: APP.appId, environment: 'Production', ...data },
  });
  return verifier.verifyNotification('app-store', { signedPayload });
}

describe('a receipt', () => {
  test('yields the signed product, not the one that the phone names', async () => {
    expect(await verifyTransaction(PACK)).toEqual({
      purchaseId: 'app-store:Production:1002',
      productId: 'dayroll_credits_500',
      quantity: 1,
      status: { periodStartedAt: NOW, reportedAt: NOW + 1, expiresAt: null, isRevoked: false },
    });
  });

  test('of a renewal has the id of the original purchase', async () => {
    expect(await verifyTransaction(SUBSCRIPTION)).toMatchObject({
      purchaseId: 'app-store:Production:1001',
      status: { expiresAt: NOW + DAY_MS },
    });
  });

  test("from App Review's sandbox is accepted", async () => {
    const { purchaseId } = await verifyTransaction({ ...PACK, environment: 'Sandbox' });
    expect(purchaseId).toBe('app-store:Sandbox:1002');
  });

  test.each([
    { environment: 'Xcode' },
    { environment: 'LocalTesting' },
    { bundleId: 'app.other' },
    { productId: 'unknown_product' },
  ])('with %j is refused', async (overrides) => {
    await expect(verifyTransaction({ ...PACK, ...overrides })).rejects.toMatchObject(INVALID);
  });

  test('signed under another root is refused', async () => {
    const token = await (await createAppStoreSigner()).signPayload(PACK);
    await expect(verifyToken(token)).rejects.toMatchObject(INVALID);
  });

  test('with an altered payload is refused', async () => {
    const [header, , signature] = (await signer.signPayload(PACK)).split('.');
    const payload = Buffer.from(JSON.stringify({ ...PACK, quantity: 9 })).toString('base64url');
    await expect(verifyToken(`${header}.${payload}.${signature}`)).rejects.toMatchObject(INVALID);
  });

  test('that is not a signed transaction is refused', async () => {
    await expect(verifyToken('fake-receipt:{}')).rejects.toMatchObject(INVALID);
  });

  test('of a store without settings is a server fault, so the phone keeps the purchase', async () => {
    await expect(
      verifier.verifyReceipt({ store: 'play-store', productId: 'dayroll_credits_500', token: 't' })
    ).rejects.toThrow('PLAY_PACKAGE_NAME is not set');
  });
});

describe('a notification', () => {
  test('of a refund revokes the purchase', async () => {
    const signedTransactionInfo = await signer.signPayload({ ...PACK, revocationDate: NOW });
    const purchase = await verifyNotification('REFUND', { signedTransactionInfo });
    expect(purchase?.status.isRevoked).toBe(true);
  });

  test('of a failed renewal extends the expiry through the grace period', async () => {
    const gracePeriodExpiresDate = NOW + 16 * DAY_MS;
    const purchase = await verifyNotification('DID_FAIL_TO_RENEW', {
      signedTransactionInfo: await signer.signPayload(SUBSCRIPTION),
      signedRenewalInfo: await signer.signPayload({
        environment: 'Production',
        signedDate: NOW,
        gracePeriodExpiresDate,
      }),
    });
    expect(purchase?.status.expiresAt).toBe(gracePeriodExpiresDate);
  });

  test('from the sandbox, which has no app id, is accepted', async () => {
    const data = { environment: 'Sandbox', appAppleId: undefined };
    expect(await verifyNotification('TEST', data)).toBeNull();
  });

  test('without a signed payload is refused', async () => {
    await expect(verifier.verifyNotification('app-store', {})).rejects.toMatchObject(INVALID);
  });
});
