import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { ApiError } from '@domain/apiError';
import { productIdSchema, SUBSCRIPTION_PRODUCT_ID } from '@domain/products';
import { z } from 'zod';
import type { AppStoreSettings } from './billingSettings';
import { parseStoreData } from './parseStoreData';
import type { StoreVerifier, VerifiedPurchase } from './ReceiptVerifier';

/**
 * App Review buys in the sandbox with the production server. The library's other environments
 * skip the signature check and must never be added.
 */
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

const notificationBodySchema = z.object({ signedPayload: z.string() });

const transactionSchema = z.object({
  environment: z.string(),
  transactionId: z.string(),
  originalTransactionId: z.string(),
  productId: productIdSchema,
  quantity: z.int().positive().default(1),
  purchaseDate: z.number(),
  signedDate: z.number(),
  expiresDate: z.number().default(0),
  revocationDate: z.number().optional(),
});

async function decodePurchase(
  verifier: SignedDataVerifier,
  signedTransaction: string,
  gracePeriodEndsAt = 0
): Promise<VerifiedPurchase> {
  const payload = await verifier.verifyAndDecodeTransaction(signedTransaction);
  const transaction = parseStoreData(transactionSchema, payload);
  const isSubscription = transaction.productId === SUBSCRIPTION_PRODUCT_ID;
  const id = isSubscription ? transaction.originalTransactionId : transaction.transactionId;
  return {
    purchaseId: `app-store:${transaction.environment}:${id}`,
    productId: transaction.productId,
    quantity: transaction.quantity,
    status: {
      periodStartedAt: transaction.purchaseDate,
      reportedAt: transaction.signedDate,
      expiresAt: isSubscription ? Math.max(transaction.expiresDate, gracePeriodEndsAt) : null,
      isRevoked: transaction.revocationDate !== undefined,
    },
  };
}

async function decodeNotification(verifier: SignedDataVerifier, signedPayload: string) {
  const { data } = await verifier.verifyAndDecodeNotification(signedPayload);
  if (!data?.signedTransactionInfo) return null;
  const renewal = data.signedRenewalInfo
    ? await verifier.verifyAndDecodeRenewalInfo(data.signedRenewalInfo)
    : null;
  return decodePurchase(verifier, data.signedTransactionInfo, renewal?.gracePeriodExpiresDate);
}

export function createAppStoreVerifier(settings: AppStoreSettings): StoreVerifier {
  const { rootCertificates, checksRevocation, bundleId, appId } = settings;
  const verifiers = ENVIRONMENTS.map(
    (environment) =>
      new SignedDataVerifier(rootCertificates, checksRevocation, environment, bundleId, appId)
  );

  async function decodeInAnyEnvironment<Result>(
    decode: (verifier: SignedDataVerifier) => Promise<Result>
  ): Promise<Result> {
    const statusNames: string[] = [];
    for (const verifier of verifiers) {
      try {
        return await decode(verifier);
      } catch (error) {
        const isRefusal =
          error instanceof VerificationException &&
          error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
        if (!isRefusal) throw error;
        statusNames.push(VerificationStatus[error.status]);
      }
    }
    throw new ApiError('receipt-invalid', `App Store data is refused: ${statusNames.join(', ')}`);
  }

  return {
    verifyReceipt: ({ token }) =>
      decodeInAnyEnvironment((verifier) => decodePurchase(verifier, token)),
    async verifyNotification(body) {
      const { signedPayload } = parseStoreData(notificationBodySchema, body);
      return decodeInAnyEnvironment((verifier) => decodeNotification(verifier, signedPayload));
    },
  };
}
