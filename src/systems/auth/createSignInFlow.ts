import { emailSchema } from '@domain/api';
import { type ApiErrorReason, getApiErrorReason } from '@domain/apiError';
import { type Observable, observable } from '@legendapp/state';
import type { SignInProvider } from '@/services/PlatformSignIn';
import type { Services } from '@/services/Services';

const REFUSALS = ['code-incorrect', 'code-expired', 'address-locked', 'rate-limited'] as const;

export type SignInProblem =
  | (typeof REFUSALS)[number]
  | 'invalid-address'
  | 'unreachable'
  | 'platform-cancelled'
  | 'platform-failed';

export interface SentCode {
  email: string;
  canResendAt: number;
}

interface SignInState {
  /** Null while the user enters an address. */
  sentCode: SentCode | null;
  activity: 'sending' | 'verifying' | SignInProvider | null;
  problem: SignInProblem | null;
}

export interface SignInFlow {
  state$: Observable<SignInState>;
  sendCode(typedEmail: string): Promise<void>;
  submitCode(code: string): Promise<void>;
  signInWithProvider(provider: SignInProvider): Promise<void>;
  returnToAddress(): void;
  clearProblem(): void;
}

function toProblem(reason: ApiErrorReason | null): SignInProblem {
  return REFUSALS.find((refusal) => refusal === reason) ?? 'unreachable';
}

export function createSignInFlow({
  api,
  authentication,
  platformSignIn,
}: Pick<Services, 'api' | 'authentication' | 'platformSignIn'>): SignInFlow {
  const state$ = observable<SignInState>({ sentCode: null, activity: null, problem: null });
  /** A code works once, so its token is kept for a retry in case the exchange fails. */
  let customToken: string | null = null;

  async function runActivity(
    activity: SignInState['activity'],
    run: () => Promise<SignInProblem | null>
  ): Promise<void> {
    if (state$.activity.peek() !== null) return;
    state$.assign({ activity, problem: null });
    const problem = await run().catch((error) => toProblem(getApiErrorReason(error)));
    state$.assign({ activity: null, problem });
    // A lock voids the code, so there is nothing left to enter.
    if (problem === 'address-locked') state$.sentCode.set(null);
  }

  return {
    state$,
    sendCode: (typedEmail) =>
      runActivity('sending', async () => {
        const { data: email } = emailSchema.safeParse(typedEmail);
        if (!email) return 'invalid-address';
        const { resendAfterSec } = await api.call('requestCode', { email });
        customToken = null;
        state$.sentCode.set({ email, canResendAt: Date.now() + resendAfterSec * 1000 });
        return null;
      }),
    submitCode: (code) =>
      runActivity('verifying', async () => {
        const email = state$.sentCode.peek()?.email;
        if (!email) return 'code-expired';
        customToken ??= (await api.call('verifyCode', { email, code })).customToken;
        await authentication.signInWithCustomToken(customToken);
        return null;
      }),
    signInWithProvider: (provider) =>
      runActivity(provider, async () => {
        try {
          const credential = await platformSignIn.requestCredential(provider);
          if (!credential) return 'platform-cancelled';
          await authentication.signInWithCredential(credential);
          return null;
        } catch {
          return 'platform-failed';
        }
      }),
    returnToAddress: () => state$.assign({ sentCode: null, problem: null }),
    clearProblem: () => state$.problem.set(null),
  };
}
