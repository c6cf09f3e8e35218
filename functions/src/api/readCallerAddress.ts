import type { IncomingMessage } from 'node:http';
import { isIPv6 } from 'node:net';

const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;

/**
 * Returns the caller's IP address. Google's front end appends the address that it saw to
 * X-Forwarded-For; every earlier entry, and so Express's `request.ip`, comes from the client.
 */
export function readCallerAddress(request: IncomingMessage): string {
  const header = String(request.headers['x-forwarded-for'] ?? '');
  const address = header.split(',').at(-1)?.trim() || request.socket.remoteAddress || 'unknown';
  const isIPv4Mapped = address.includes('.');
  return isIPv6(address) && !isIPv4Mapped ? getIPv6Prefix(address) : address;
}

/** One subscriber controls a whole /64 network, so that is the unit to limit. */
function getIPv6Prefix(address: string): string {
  const [head = [], tail = []] = address.split('::').map((part) => part.split(':').filter(Boolean));
  const omitted = Array<string>(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  return `${[...head, ...omitted, ...tail].slice(0, IPV6_PREFIX_GROUP_COUNT).join(':')}::/64`;
}
