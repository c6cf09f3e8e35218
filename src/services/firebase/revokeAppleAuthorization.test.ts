import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { revokeAppleAuthorization } from './revokeAppleAuthorization';

/** Returns the request that a loopback server received. */
async function revokeWithStatus(status: number) {
  let receivedRequest: unknown;
  const server = createServer(async (request, response) => {
    const bundleId = request.headers['x-ios-bundle-identifier'];
    receivedRequest = { url: request.url, bundleId, body: await json(request) };
    response.writeHead(status, { Connection: 'close' }).end('{}');
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const apiHost = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  await revokeAppleAuthorization(
    { apiScheme: 'http', apiHost, apiKey: 'api-key' },
    { idToken: 'id-token', authorizationCode: 'apple-code' }
  ).finally(() => server.close());
  return receivedRequest;
}

test('the authorization code is sent as a code, with the bundle id', async () => {
  expect(await revokeWithStatus(200)).toEqual({
    url: '/v2/accounts:revokeToken?key=api-key',
    bundleId: 'app.dayroll',
    body: { providerId: 'apple.com', tokenType: 'CODE', token: 'apple-code', idToken: 'id-token' },
  });
});

test('a refusal rejects with its status', async () => {
  await expect(revokeWithStatus(400)).rejects.toThrow('status=400');
});
