import type { Identity } from '@/services/Authentication';
import type { Services } from '@/services/Services';
import type { Account } from './createAccount';

/** Deletes the account. It does nothing if the user cancels Apple's confirmation. */
export async function deleteAccount(
  { api, authentication, platformSignIn }: Services,
  identity: Identity,
  account: Account
): Promise<void> {
  // The App Store requires revocation of Sign in with Apple, which takes a fresh authorization.
  if (identity.isLinkedToApple && platformSignIn.providers.includes('apple')) {
    const credential = await platformSignIn.requestCredential('apple');
    if (credential?.provider !== 'apple') return;
    await authentication.revokeAppleAccess(credential.authorizationCode);
  }
  await api.call('deleteAccount', {});
  account.status$.set('deleted');
}
