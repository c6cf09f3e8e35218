import { ApiError } from '@domain/apiError';
import { PACK_IDS, SUBSCRIPTION_PRODUCT_ID } from '@domain/products';
import { androidpublisher, type androidpublisher_v3, auth } from '@googleapis/androidpublisher';
import { z } from 'zod';
import type { PlayStoreSettings } from './billingSettings';
import { parsePlayNotification } from './parsePlayNotification';
import { parseStoreData } from './parseStoreData';
import type { StoreVerifier, VerifiedPurchase } from './ReceiptVerifier';

type PlayClient = androidpublisher_v3.Androidpublisher;

const REQUEST_TIMEOUT_MS = 10_000;
/** Play's replies to a malformed, unknown or long-expired token. */
const INVALID_TOKEN_STATUSES = [400, 404, 410];
/** A cancelled subscription only stops renewing; it runs until its expiry time. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

const packItemSchema = z.object({
  productId: z.enum(PACK_IDS),
  productOfferDetails: z.object({
    quantity: z.int().positive().default(1),
    refundableQuantity: z.int().optional(),
  }),
});
const subscriptionItemSchema = z.object({
  productId: z.literal(SUBSCRIPTION_PRODUCT_ID),
  expiryTime: z.iso.datetime({ offset: true }).optional(),
});

export function createPlayClient({ serviceAccount }: PlayStoreSettings): PlayClient {
  return androidpublisher({
    version: 'v3',
    timeout: REQUEST_TIMEOUT_MS,
    auth: new auth.JWT({
      email: serviceAccount.client_email,
      key: serviceAccount.private_key,
      scopes: ['https://www.googleapis.com/auth/androidpublisher'],
    }),
  });
}

/** Replaces the library's error, which holds the purchase token and the access token. */
function rethrowRequestError({
  status,
  config,
}: {
  status?: number;
  config?: { url?: URL };
}): never {
  // A 400 from the OAuth endpoint means a bad service account key, not a bad receipt.
  const isPurchaseRequest = String(config?.url).includes('/purchases/');
  const message = `The Play Developer API request failed: status=${status}`;
  throw isPurchaseRequest && status && INVALID_TOKEN_STATUSES.includes(status)
    ? new ApiError('receipt-invalid', message)
    : new Error(message);
}

export function createPlayStoreVerifier(client: PlayClient, packageName: string): StoreVerifier {
  async function fetchPack(token: string): Promise<VerifiedPurchase> {
    const reportedAt = Date.now();
    const { data } = await client.purchases.productsv2
      .getproductpurchasev2({ packageName, token })
      .catch(rethrowRequestError);
    const state = data.purchaseStateContext?.purchaseState;
    if (state === 'PENDING') throw new ApiError('receipt-pending', 'The pack is not paid yet');

    const item = parseStoreData(packItemSchema, data.productLineItem?.[0]);
    const { quantity, refundableQuantity } = item.productOfferDetails;
    const isRevoked = state !== 'PURCHASED' || refundableQuantity === 0;
    return {
      purchaseId: `play-store:${token}`,
      productId: item.productId,
      quantity,
      status: { periodStartedAt: 0, reportedAt, expiresAt: null, isRevoked },
    };
  }

  async function fetchSubscription(token: string): Promise<VerifiedPurchase> {
    const reportedAt = Date.now();
    const { data } = await client.purchases.subscriptionsv2
      .get({ packageName, token })
      .catch(rethrowRequestError);
    if (data.subscriptionState === 'SUBSCRIPTION_STATE_PENDING') {
      throw new ApiError('receipt-pending', 'The subscription is not paid yet');
    }

    const { productId, expiryTime } = parseStoreData(subscriptionItemSchema, data.lineItems?.[0]);
    const expiresAt = expiryTime ? Date.parse(expiryTime) : 0;
    const isRevoked = !ENTITLED_STATES.includes(data.subscriptionState ?? '');
    return {
      purchaseId: `play-store:${token}`,
      productId,
      quantity: 1,
      status: { periodStartedAt: 0, reportedAt, expiresAt, isRevoked },
    };
  }

  return {
    verifyReceipt: ({ productId, token }) =>
      productId === SUBSCRIPTION_PRODUCT_ID ? fetchSubscription(token) : fetchPack(token),
    // A notification is unsigned, so it only says which purchase to ask Play about.
    async verifyNotification(body) {
      const reference = parsePlayNotification(body);
      if (!reference) return null;
      const { token, isSubscription } = reference;
      return isSubscription ? fetchSubscription(token) : fetchPack(token);
    },
  };
}
