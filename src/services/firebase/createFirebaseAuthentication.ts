import {
  type Auth,
  GoogleAuthProvider,
  OAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signInWithCustomToken,
  signOut,
  type User,
} from 'firebase/auth';
import type { Authentication, Identity } from '../Authentication';
import type { PlatformCredential } from '../PlatformSignIn';
import { APPLE_PROVIDER_ID, revokeAppleAuthorization } from './revokeAppleAuthorization';

function toIdentity(user: User): Identity {
  return {
    userId: user.uid,
    email: user.email,
    isLinkedToApple: user.providerData.some(({ providerId }) => providerId === APPLE_PROVIDER_ID),
  };
}

function toAuthCredential(credential: PlatformCredential) {
  return credential.provider === 'apple'
    ? new OAuthProvider(APPLE_PROVIDER_ID).credential({
        idToken: credential.idToken,
        rawNonce: credential.rawNonce,
      })
    : GoogleAuthProvider.credential(credential.idToken);
}

export function createFirebaseAuthentication(auth: Auth): Authentication {
  async function getIdToken(options?: { forceRefresh: boolean }) {
    if (!auth.currentUser) throw new Error('getIdToken requires a signed-in user');
    return auth.currentUser.getIdToken(options?.forceRefresh);
  }

  return {
    subscribe: (onChange) => onAuthStateChanged(auth, (user) => onChange(user && toIdentity(user))),
    async signInWithCustomToken(customToken) {
      await signInWithCustomToken(auth, customToken);
    },
    async signInWithCredential(credential) {
      await signInWithCredential(auth, toAuthCredential(credential));
    },
    getIdToken,
    revokeAppleAccess: async (authorizationCode) =>
      revokeAppleAuthorization(auth.config, { idToken: await getIdToken(), authorizationCode }),
    signOut: () => signOut(auth),
  };
}
