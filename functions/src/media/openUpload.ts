import { DAY_MS } from '@domain/localDate';
import { UploadError } from '@domain/uploadError';
import { MAX_VIDEO_BYTES } from '@domain/uploadLimits';
import type { UploadIdentity } from '@domain/uploadProtocol';
import { discardUpload } from './discardUpload';
import type { MediaContext } from './MediaContext';
import { assertWithinQuota, readStoredBytes } from './quota';
import { getAssetReferences, readAssetState } from './readAssetState';
import { listMissingChunks } from './readUploadState';

export const UPLOAD_IDLE_TIMEOUT_MS = 7 * DAY_MS;

/** Begins or rejoins the upload of a video's body. A refusal comes before any chunk is sent. */
export async function openUpload(
  context: MediaContext,
  identity: UploadIdentity,
  { version, size }: { version: number; size: number }
): Promise<{ missingChunkIndexes: number[] }> {
  const { assetId, sha256 } = identity;
  if (size > MAX_VIDEO_BYTES) {
    throw new UploadError('too-large', `size is ${size}; the limit is ${MAX_VIDEO_BYTES}.`);
  }
  // A second transcode of one video can differ from the first; the newer file takes over.
  await discardUpload(context, assetId, (upload) => upload.sha256 !== sha256);

  const references = getAssetReferences(context, assetId);
  await context.db.runTransaction(async (transaction) => {
    const { asset, upload } = await readAssetState(context, assetId, { transaction });
    if (upload?.sha256 === sha256 && upload.size === size) return;
    if (upload || asset.kind !== 'video' || !asset.isAnalyzed || asset.version !== version) {
      throw new UploadError(
        'asset-not-accepted',
        `Asset ${assetId} is not a video that awaits the body of version ${version}.`
      );
    }
    const now = context.getNow();
    transaction.set(references.upload, { sha256, size, expiresAt: now + UPLOAD_IDLE_TIMEOUT_MS });
    transaction.update(references.asset, { storedBytes: asset.storedBytes + size, updatedAt: now });
  });

  // The bytes are reserved before the sum is read, so concurrent uploads cannot all fit one gap.
  const storedBytes = await readStoredBytes(context);
  try {
    assertWithinQuota(storedBytes);
  } catch (error) {
    await discardUpload(context, assetId);
    throw error;
  }
  return { missingChunkIndexes: await listMissingChunks(context, identity, size) };
}
