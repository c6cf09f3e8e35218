import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import type { PlatformCredential, PlatformSignIn } from '@/services/PlatformSignIn';
import { hasErrorCode } from './hasErrorCode';

async function requestAppleCredential(): Promise<PlatformCredential | null> {
  // Apple signs the digest into the token, and Firebase compares it with the raw nonce.
  const rawNonce = randomUUID();
  const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);
  try {
    const { identityToken, authorizationCode } = await signInAsync({
      nonce,
      requestedScopes: [AppleAuthenticationScope.EMAIL],
    });
    if (!identityToken || !authorizationCode) {
      throw new Error('Apple returned no identityToken or no authorizationCode');
    }
    return { provider: 'apple', idToken: identityToken, rawNonce, authorizationCode };
  } catch (error) {
    if (hasErrorCode(error, 'ERR_REQUEST_CANCELED')) return null;
    throw error;
  }
}

async function requestGoogleCredential(): Promise<PlatformCredential | null> {
  await GoogleSignin.hasPlayServices();
  // Otherwise Android reuses the previous account without showing the chooser.
  await GoogleSignin.signOut();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return null;
  const { idToken } = response.data;
  if (!idToken) throw new Error('Google returned no idToken; check webClientId');
  return { provider: 'google', idToken };
}

export function createPlatformSignIn(googleClientIds: {
  webClientId: string;
  iosClientId: string;
}): PlatformSignIn {
  GoogleSignin.configure(googleClientIds);
  return {
    providers: Platform.OS === 'ios' ? ['apple', 'google'] : ['google'],
    requestCredential: (provider) =>
      provider === 'apple' ? requestAppleCredential() : requestGoogleCredential(),
  };
}
