import { createHash } from 'node:crypto';
import { UploadError } from '@domain/uploadError';
import { getChunkCount } from '@domain/uploadLimits';
import type { UploadIdentity } from '@domain/uploadProtocol';
import { chunk, range } from 'es-toolkit';
import { discardUpload } from './discardUpload';
import type { MediaContext } from './MediaContext';
import { getChunkKey } from './objectKeys';
import { getAssetReferences } from './readAssetState';
import { readUploadState } from './readUploadState';

const READ_CONCURRENCY = 16;

/** Verifies the SHA-256 of the whole video and marks the asset `uploaded`. */
export async function completeUpload(
  context: MediaContext,
  identity: UploadIdentity
): Promise<{ remoteUrl: string | null }> {
  const { asset, upload, mediaEpoch } = await readUploadState(context, identity);
  if (upload.expiresAt === null) return { remoteUrl: asset.remoteUrl };

  if ((await computeStoredHash(context, identity, upload.size)) !== identity.sha256) {
    await discardUpload(context, identity.assetId, ({ sha256 }) => sha256 === identity.sha256);
    throw new UploadError('checksum-mismatch', 'The SHA-256 of the chunks differs from the id.');
  }

  const references = getAssetReferences(context, identity.assetId);
  await context.db.runTransaction(async (transaction) => {
    await readUploadState(context, identity, { transaction, mediaEpoch });
    transaction.update(references.upload, { expiresAt: null });
    transaction.update(references.asset, { uploadState: 'uploaded', updatedAt: context.getNow() });
  });
  return { remoteUrl: asset.remoteUrl };
}

async function computeStoredHash(
  { objectStore, userId }: MediaContext,
  identity: UploadIdentity,
  size: number
): Promise<string> {
  const hash = createHash('sha256');
  const keys = range(getChunkCount(size)).map((index) => getChunkKey(userId, identity, index));
  for (const batch of chunk(keys, READ_CONCURRENCY)) {
    for (const body of await Promise.all(batch.map((key) => objectStore.get(key)))) {
      if (!body) throw new UploadError('upload-incomplete', 'At least one chunk is missing.');
      hash.update(body);
    }
  }
  return hash.digest('hex');
}
