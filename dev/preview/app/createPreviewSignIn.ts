import type { PlatformSignIn } from '@/services/PlatformSignIn';
import { showAlert } from './dialogs/showAlert';
import type { PreviewPhone } from './PreviewPhone';

const PROVIDER_NAMES = { apple: 'Apple', google: 'Google' };

/** Gives each phone one account at each provider. */
export function createPreviewSignIn({ deviceHash }: PreviewPhone): PlatformSignIn {
  return {
    providers: ['apple', 'google'],

    async requestCredential(provider) {
      const subject = `${provider}-${deviceHash.slice(0, 8)}`;
      const email = `${subject}@dayroll.test`;
      const choice = await showAlert({
        title: `Sign in with ${PROVIDER_NAMES[provider]}`,
        message: `Use ${email} to sign in to Dayroll?`,
        choices: { confirm: 'Continue', cancel: 'Cancel' },
      });
      if (choice === 'cancel') return null;

      // The Auth emulator accepts plain JSON claims in place of a signed token.
      const idToken = JSON.stringify({ sub: subject, email, email_verified: true });
      return provider === 'google'
        ? { provider, idToken }
        : { provider, idToken, rawNonce: crypto.randomUUID(), authorizationCode: subject };
    },
  };
}
