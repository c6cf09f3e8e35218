import { createHash as mockCreateHash } from 'node:crypto';
import { setAppState } from '@dev/testing/phone/setAppState';
import { addEventListener, type NetInfoState } from '@react-native-community/netinfo';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { type AppleAuthenticationCredential, signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';
import { createDevice } from './createDevice';
import { createNetworkMonitor } from './createNetworkMonitor';
import { createPlatformSignIn } from './createPlatformSignIn';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: () => {},
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: () => {},
    hasPlayServices: async () => true,
    signOut: async () => null,
    signIn: jest.fn(),
  },
}));
jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (algorithm: string, text: string) =>
    mockCreateHash(algorithm).update(text).digest('hex'),
  randomUUID: () => 'abc',
}));
jest.mock('react-native-device-info', () => ({ getUniqueId: async () => 'abc' }));

const SHA256_OF_ABC = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

describe('the device', () => {
  test('its hash is the digest of its id', async () => {
    expect(await createDevice().getDeviceHash()).toBe(SHA256_OF_ABC);
  });

  test('a headless launch is reported as background at once, and then each change', () => {
    setAppState('background');
    const reports: boolean[] = [];
    const unsubscribe = createDevice().subscribeToForeground((value) => reports.push(value));
    setAppState('active');
    setAppState('inactive');
    unsubscribe();
    setAppState('background');
    expect(reports).toEqual([false, true, true]);
  });
});

test.each([
  ['wifi', { type: 'wifi', isConnected: true, details: { isConnectionExpensive: false } }],
  ['cellular', { type: 'wifi', isConnected: true, details: { isConnectionExpensive: true } }],
  ['cellular', { type: 'cellular', isConnected: true, details: { isConnectionExpensive: false } }],
  ['offline', { type: 'none', isConnected: false, details: null }],
  ['offline', { type: 'unknown', isConnected: null, details: null }],
])('the connection is %s for %j', (expectedConnection, state) => {
  const connections: string[] = [];
  createNetworkMonitor().subscribe((connection) => connections.push(connection));
  jest.mocked(addEventListener).mock.lastCall?.[0](state as NetInfoState);
  expect(connections).toEqual([expectedConnection]);
});

describe('sign-in', () => {
  const signIn = createPlatformSignIn({ webClientId: 'web', iosClientId: 'ios' });

  test('Apple is offered only on iOS', () => {
    expect(signIn.providers.includes('apple')).toBe(Platform.OS === 'ios');
  });

  test('Apple receives the digest of the nonce that Firebase receives', async () => {
    jest.mocked(signInAsync).mockImplementation(
      async (options) =>
        ({
          identityToken: options?.nonce,
          authorizationCode: 'code',
        }) as AppleAuthenticationCredential
    );
    expect(await signIn.requestCredential('apple')).toEqual({
      provider: 'apple',
      idToken: SHA256_OF_ABC,
      rawNonce: 'abc',
      authorizationCode: 'code',
    });
  });

  test.each(['apple', 'google'] as const)('a cancelled %s sheet gives null', async (provider) => {
    jest.mocked(signInAsync).mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });
    jest.mocked(GoogleSignin.signIn).mockResolvedValue({ type: 'cancelled', data: null });
    expect(await signIn.requestCredential(provider)).toBeNull();
  });

  test('another Apple error rejects', async () => {
    const error = { code: 'ERR_REQUEST_FAILED' };
    jest.mocked(signInAsync).mockRejectedValue(error);
    await expect(signIn.requestCredential('apple')).rejects.toBe(error);
  });
});
