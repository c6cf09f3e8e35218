import { type ApiErrorReason, getApiErrorReason } from '@domain/apiError';

const MESSAGES: Partial<Record<ApiErrorReason, string>> = {
  unreachable: 'Couldn’t reach Dayroll. Check your connection and try again.',
  'rate-limited': 'That’s a lot at once. Try again in a little while.',
  'deletion-in-progress': 'Your media is still being deleted. Try again in a few minutes.',
  'price-changed': 'The price has changed, so nothing was charged. Check it and try again.',
  'insufficient-credits': 'You don’t have enough credits. Nothing was charged.',
  'subscription-required': 'That needs a Dayroll Live subscription.',
};

/** Returns a failed request in the user's words. */
export function describeApiError(error: unknown): string {
  const reason = getApiErrorReason(error);
  return (reason && MESSAGES[reason]) ?? 'That didn’t work. Please try again.';
}
