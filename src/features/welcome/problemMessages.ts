import { ADDRESS_LOCK_MINUTES } from '@domain/signIn';
import type { SignInProblem } from '@/systems/auth/createSignInFlow';

export const PROBLEM_MESSAGES: Record<SignInProblem, string> = {
  'invalid-address': 'Enter an address like name@example.com.',
  'code-incorrect': 'That code isn’t right. Use the one in the newest e-mail.',
  'code-expired': 'That code has expired. Send yourself a new one.',
  'address-locked': `Too many wrong codes, so this address is locked. Try again in ${ADDRESS_LOCK_MINUTES} minutes.`,
  'rate-limited': 'That’s a lot of tries in a short time. Try again in an hour.',
  unreachable: 'We couldn’t reach Dayroll. Check your connection and try again.',
  'platform-cancelled': 'Sign-in was cancelled. Try again, or use your e-mail.',
  'platform-failed': 'We couldn’t sign you in that way. Try again, or use your e-mail.',
};
