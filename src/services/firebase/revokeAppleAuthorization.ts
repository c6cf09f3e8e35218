import type { Auth } from 'firebase/auth';
import appConfig from '../../../app.json';
import { runWithTimeout } from '../media/runWithTimeout';

export const APPLE_PROVIDER_ID = 'apple.com';
const TIMEOUT_MS = 30_000;

/**
 * Sends the request of Firebase's iOS SDK. The JavaScript SDK's `revokeAccessToken` accepts only an
 * access token, and Apple gives a phone an authorization code.
 */
export async function revokeAppleAuthorization(
  { apiScheme, apiHost, apiKey }: Pick<Auth['config'], 'apiScheme' | 'apiHost' | 'apiKey'>,
  { idToken, authorizationCode }: { idToken: string; authorizationCode: string }
): Promise<void> {
  const response = await runWithTimeout(undefined, TIMEOUT_MS, ({ signal }) =>
    fetch(`${apiScheme}://${apiHost}/v2/accounts:revokeToken?key=${apiKey}`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        // Apple issued the code to this client id.
        'X-Ios-Bundle-Identifier': appConfig.expo.ios.bundleIdentifier,
      },
      body: JSON.stringify({
        providerId: APPLE_PROVIDER_ID,
        tokenType: 'CODE',
        token: authorizationCode,
        idToken,
      }),
      signal,
    })
  );
  if (!response.ok) throw new Error(`accounts:revokeToken failed with status=${response.status}`);
}
