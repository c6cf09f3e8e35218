import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { parseStoreData } from './parseStoreData';

const VOIDED_SUBSCRIPTION_TYPE = 1;

const pushMessageSchema = z.object({ message: z.object({ data: z.base64() }) });
const referenceSchema = z.object({ purchaseToken: z.string().min(1) });
const notificationSchema = z.object({
  subscriptionNotification: referenceSchema.optional(),
  oneTimeProductNotification: referenceSchema.optional(),
  voidedPurchaseNotification: referenceSchema.extend({ productType: z.int() }).optional(),
});

/** Returns the purchase that a Pub/Sub push of a real-time developer notification names, if any. */
export function parsePlayNotification(
  body: unknown
): { token: string; isSubscription: boolean } | null {
  const { message } = parseStoreData(pushMessageSchema, body);
  const [, data] = attempt(() => JSON.parse(Buffer.from(message.data, 'base64').toString()));
  const {
    subscriptionNotification: subscription,
    oneTimeProductNotification: pack,
    voidedPurchaseNotification: voided,
  } = parseStoreData(notificationSchema, data);

  const reference = subscription ?? pack ?? voided;
  if (!reference) return null;
  return {
    token: reference.purchaseToken,
    isSubscription: subscription !== undefined || voided?.productType === VOIDED_SUBSCRIPTION_TYPE,
  };
}
