import { isOwnRequest } from './isOwnRequest';

const PORT = 4700;
const host = '127.0.0.1:4700';

test.each([
  ['a local program', { host }],
  ['the preview page', { host, origin: `http://${host}`, 'sec-fetch-site': 'same-origin' }],
  ['the preview page at localhost', { host: 'localhost:4700', origin: 'http://localhost:4700' }],
  ['a followed link', { host, 'sec-fetch-site': 'cross-site', 'sec-fetch-dest': 'document' }],
])('accepts a request from %s', (_source, headers) => {
  expect(isOwnRequest(headers, PORT)).toBe(true);
});

test.each([
  ['a foreign origin', { host, origin: 'https://other.test' }],
  ['another local port', { host, origin: 'http://127.0.0.1:3000' }],
  ['a foreign host name', { host: 'other.test:4700', origin: 'http://other.test:4700' }],
  ['an image on another site', { host, 'sec-fetch-site': 'cross-site', 'sec-fetch-dest': 'image' }],
])('refuses a request from %s', (_source, headers) => {
  expect(isOwnRequest(headers, PORT)).toBe(false);
});
