import type { ApiError, ApiErrorReason } from '@domain/apiError';
import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/https';

/** Clients read `details.reason`; the code only selects the HTTP status. */
const ERROR_CODES: Partial<Record<ApiErrorReason, FunctionsErrorCode>> = {
  unreachable: 'unavailable',
  unauthenticated: 'unauthenticated',
  'invalid-input': 'invalid-argument',
  'not-found': 'not-found',
  'rate-limited': 'resource-exhausted',
  'account-deleted': 'permission-denied',
};

export function toHttpsError({ reason, message }: ApiError): HttpsError {
  return new HttpsError(ERROR_CODES[reason] ?? 'failed-precondition', message, { reason });
}
