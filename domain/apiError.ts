import { z } from 'zod';

export const apiErrorReasonSchema = z.enum([
  // Transient: the same request can succeed later.
  'unreachable',
  'unauthenticated',
  // Final.
  'invalid-input',
  'not-found',
  'rate-limited',
  'account-deleted',
  'deletion-in-progress',
  'code-incorrect',
  'code-expired',
  'address-locked',
  'price-changed',
  'insufficient-credits',
  'subscription-required',
  'rule-limit-reached',
  'post-locked',
  'change-conflict',
  'curator-unavailable',
  'receipt-invalid',
  'receipt-pending',
  'receipt-owned-by-another-account',
]);
export type ApiErrorReason = z.infer<typeof apiErrorReasonSchema>;

/** A typed failure of an API method. The server throws it and the client rethrows it. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly reason: ApiErrorReason,
    message: string
  ) {
    super(message);
  }
}

export function getApiErrorReason(error: unknown): ApiErrorReason | null {
  return error instanceof ApiError ? error.reason : null;
}

export function isTransientApiError(error: unknown): boolean {
  const reason = getApiErrorReason(error);
  return reason === 'unreachable' || reason === 'unauthenticated';
}
