import { z } from 'zod';
import { assetMetadataSchema } from './asset';
import { identifierSchema, sha256Schema } from './identifier';
import { uploadErrorReasonSchema } from './uploadError';

/** Holds the SHA-256 digest of the request body. */
export const CHECKSUM_HEADER = 'x-dayroll-sha256';
/** Holds an `AssetRevision` as JSON. */
export const REVISION_HEADER = 'x-dayroll-revision';
export const IMAGE_CONTENT_TYPE = 'image/jpeg';
export const CHUNK_CONTENT_TYPE = 'application/octet-stream';

/** The metadata that an edit changes. Capture time and location stay as they were registered. */
export const assetRevisionSchema = assetMetadataSchema.pick({
  version: true,
  width: true,
  height: true,
  durationSec: true,
});
export type AssetRevision = z.infer<typeof assetRevisionSchema>;

export const openUploadSchema = z.object({
  version: assetMetadataSchema.shape.version,
  size: z.int().positive(),
});

export const storedAssetSchema = z.object({ remoteUrl: z.string() });
export const uploadProgressSchema = z.object({ missingChunkIndexes: z.array(z.int()) });
export const emptyResponseSchema = z.object({});
export const errorResponseSchema = z.object({
  reason: uploadErrorReasonSchema,
  message: z.string(),
});

/** The same transcoded file always has the same id, so its upload survives a restart. */
export function createUploadId(assetId: string, sha256: string): string {
  return `${assetId}.${sha256}`;
}

export const uploadIdSchema = z
  .string()
  .transform((uploadId) => uploadId.split('.'))
  .pipe(z.tuple([identifierSchema, sha256Schema]))
  .transform(([assetId, sha256]) => ({ assetId, sha256 }));
export type UploadIdentity = z.infer<typeof uploadIdSchema>;
