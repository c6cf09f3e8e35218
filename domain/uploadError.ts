import { z } from 'zod';

export const uploadErrorReasonSchema = z.enum([
  // Transient: a later attempt can succeed.
  'unreachable',
  'unauthenticated',
  'upload-not-found',
  'upload-incomplete',
  // Refusals: the same request always fails.
  'invalid-request',
  'not-found',
  'asset-not-accepted',
  'account-deleted',
  'deletion-in-progress',
  'checksum-mismatch',
  'unsupported-type',
  'invalid-image',
  'too-large',
  'chunk-out-of-range',
  'quota-exceeded',
]);
export type UploadErrorReason = z.infer<typeof uploadErrorReasonSchema>;

/** A typed failure of the media function. The server throws it and `MediaStore` rethrows it. */
export class UploadError extends Error {
  override readonly name = 'UploadError';

  constructor(
    readonly reason: UploadErrorReason,
    message: string
  ) {
    super(message);
  }
}

export function getUploadErrorReason(error: unknown): UploadErrorReason | null {
  return error instanceof UploadError ? error.reason : null;
}
