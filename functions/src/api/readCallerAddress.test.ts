import type { IncomingMessage } from 'node:http';
import { readCallerAddress } from './readCallerAddress';

test.each([
  ['the entry that the front end appended', '192.0.2.1, 198.51.100.7', '198.51.100.7'],
  ['the socket address without a proxy', undefined, '203.0.113.5'],
  ['the /64 network of an IPv6 address', '2001:db8:1:2:a:b:c:d', '2001:db8:1:2::/64'],
  ['the /64 network of a shortened IPv6 address', '2001:db8::5', '2001:db8:0:0::/64'],
  ['the whole IPv4-mapped address', '::ffff:192.0.2.1', '::ffff:192.0.2.1'],
])('returns %s', (_name, header, expected) => {
  const request = {
    headers: { 'x-forwarded-for': header },
    socket: { remoteAddress: '203.0.113.5' },
  };
  expect(readCallerAddress(request as unknown as IncomingMessage)).toBe(expected);
});
