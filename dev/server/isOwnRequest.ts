import type { IncomingHttpHeaders } from 'node:http';
import { LOOPBACK_HOST } from '../stack/BackendAddress';

/**
 * Tells whether a request comes from the preview itself or from a local program. The server hands
 * out photos and sign-in codes, so another site's page must not reach it, directly or through a
 * host name that resolves to the loopback address.
 */
export function isOwnRequest(headers: IncomingHttpHeaders, port: number): boolean {
  const { host = '', origin } = headers;
  const isOwnHost = [`${LOOPBACK_HOST}:${port}`, `localhost:${port}`].includes(host);
  const isOwnOrigin = origin === undefined || origin === `http://${host}`;
  // An `<img>` or `<script>` request has no `Origin`. Following a link to the preview is allowed.
  const isForeignSubresource =
    ['cross-site', 'same-site'].includes(String(headers['sec-fetch-site'])) &&
    headers['sec-fetch-dest'] !== 'document';
  return isOwnHost && isOwnOrigin && !isForeignSubresource;
}
