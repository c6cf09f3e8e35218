import { createHmac } from 'node:crypto';
import type { ServerContext } from './ServerContext';

/** Returns an HMAC in hexadecimal, which identifies `text` in storage without revealing it. */
export function computeKeyedHash({ hashKey }: ServerContext, text: string): string {
  return createHmac('sha256', hashKey).update(text).digest('hex');
}
