import { UploadError } from '@domain/uploadError';
import { getChunkCount } from '@domain/uploadLimits';
import type { UploadIdentity } from '@domain/uploadProtocol';
import { range } from 'es-toolkit';
import type { MediaContext } from './MediaContext';
import { getChunkKey, getChunkPrefix } from './objectKeys';
import { type AssetState, readAssetState, type VideoUpload } from './readAssetState';

/** Like `readAssetState`, and throws `upload-not-found` unless `identity` has been opened. */
export async function readUploadState(
  context: MediaContext,
  identity: UploadIdentity,
  options?: Parameters<typeof readAssetState>[2]
): Promise<AssetState & { upload: VideoUpload }> {
  const { upload, ...state } = await readAssetState(context, identity.assetId, options);
  if (upload?.sha256 !== identity.sha256) {
    throw new UploadError('upload-not-found', `Asset ${identity.assetId} has no such upload.`);
  }
  return { ...state, upload };
}

/** The object store is the record of accepted chunks, so a chunk costs no Firestore write. */
export async function listMissingChunks(
  { objectStore, userId }: MediaContext,
  identity: UploadIdentity,
  size: number
): Promise<number[]> {
  const objects = await objectStore.list(getChunkPrefix(userId, identity));
  const storedKeys = new Set(objects.map(({ key }) => key));
  return range(getChunkCount(size)).filter(
    (chunkIndex) => !storedKeys.has(getChunkKey(userId, identity, chunkIndex))
  );
}

export async function getUploadProgress(context: MediaContext, identity: UploadIdentity) {
  const { upload } = await readUploadState(context, identity);
  return { missingChunkIndexes: await listMissingChunks(context, identity, upload.size) };
}
