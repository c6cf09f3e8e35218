import { UploadError } from '@domain/uploadError';
import { CHUNK_BYTES, getChunkCount, getChunkLength } from '@domain/uploadLimits';
import { CHUNK_CONTENT_TYPE, type UploadIdentity } from '@domain/uploadProtocol';
import { discardUpload } from './discardUpload';
import type { MediaContext, RequestContent } from './MediaContext';
import { getChunkKey } from './objectKeys';
import { readUploadState } from './readUploadState';
import { verifyContent } from './verifyContent';

/** Stores one chunk of a video's body. A chunk is immutable: a repeated request changes nothing. */
export async function storeChunk(
  context: MediaContext,
  identity: UploadIdentity,
  chunkIndex: number,
  content: RequestContent
): Promise<void> {
  verifyContent(content, { contentType: CHUNK_CONTENT_TYPE, maxBytes: CHUNK_BYTES });
  const { objectStore, userId } = context;
  const key = getChunkKey(userId, identity, chunkIndex);
  const [{ upload, mediaEpoch }, storedChunks] = await Promise.all([
    readUploadState(context, identity),
    objectStore.list(key),
  ]);

  const { length } = content.body;
  if (
    chunkIndex >= getChunkCount(upload.size) ||
    length !== getChunkLength(upload.size, chunkIndex)
  ) {
    throw new UploadError(
      'chunk-out-of-range',
      `A file of ${upload.size} bytes has no chunk ${chunkIndex} of ${length} bytes.`
    );
  }
  if (storedChunks.length > 0) return;
  if (chunkIndex === 0 && !hasMp4Signature(content.body)) {
    await discardUpload(context, identity.assetId);
    throw new UploadError('unsupported-type', 'The file is not an MP4.');
  }

  await objectStore.put(key, content.body);
  // A deletion changes Firestore and then sweeps the objects. Either that sweep finds this chunk,
  // or this read finds the change.
  await readUploadState(context, identity, { mediaEpoch }).catch(async (error) => {
    if (error instanceof UploadError) await objectStore.remove([key]);
    throw error;
  });
}

function hasMp4Signature(bytes: Buffer): boolean {
  return bytes.toString('latin1', 4, 8) === 'ftyp';
}
