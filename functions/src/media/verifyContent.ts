import { createHash } from 'node:crypto';
import { UploadError } from '@domain/uploadError';
import type { RequestContent } from './MediaContext';

export function verifyContent(
  { body, contentType, sha256 }: RequestContent,
  expected: { contentType: string; maxBytes: number }
): void {
  if (contentType !== expected.contentType) {
    throw new UploadError('unsupported-type', `Content-Type must be ${expected.contentType}.`);
  }
  if (body.length > expected.maxBytes) {
    throw new UploadError(
      'too-large',
      `The body has ${body.length} bytes; the limit is ${expected.maxBytes}.`
    );
  }
  if (createHash('sha256').update(body).digest('hex') !== sha256) {
    throw new UploadError('checksum-mismatch', 'The SHA-256 of the body differs from the header.');
  }
}
