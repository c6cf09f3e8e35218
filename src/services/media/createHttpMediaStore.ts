import { MINUTE_MS } from '@domain/localDate';
import {
  assetRevisionSchema,
  CHECKSUM_HEADER,
  createUploadId,
  emptyResponseSchema,
  IMAGE_CONTENT_TYPE,
  REVISION_HEADER,
  storedAssetSchema,
  uploadProgressSchema,
} from '@domain/uploadProtocol';
import type { FileStore } from '../FileStore';
import type { MediaBytes, MediaMeta, MediaStore, TransferOptions } from '../MediaStore';
import { createMediaClient, type MediaClientOptions, STALL_TIMEOUT_MS } from './createMediaClient';
import { runWithTimeout } from './runWithTimeout';
import { sendChunks } from './sendChunks';

/** The server reads the whole video to verify it. */
const COMPLETION_TIMEOUT_MS = 5 * MINUTE_MS;

/** The production `MediaStore`: a client of the `media` function. */
export function createHttpMediaStore({
  files,
  ...clientOptions
}: MediaClientOptions & { files: FileStore }): MediaStore {
  const client = createMediaClient(clientOptions);

  async function putImage(
    assetId: string,
    bytes: MediaBytes,
    meta: MediaMeta,
    { signal, onProgress, isInBackground }: TransferOptions
  ) {
    const { remoteUrl } = await runWithTimeout(signal, STALL_TIMEOUT_MS, (timeout) =>
      client.sendFile(`/assets/${assetId}/image`, storedAssetSchema, {
        path: bytes.path,
        headers: {
          'content-type': IMAGE_CONTENT_TYPE,
          [CHECKSUM_HEADER]: bytes.sha256,
          [REVISION_HEADER]: JSON.stringify(assetRevisionSchema.parse(meta)),
        },
        isBackgroundTransfer: isInBackground?.() ?? false,
        signal: timeout.signal,
        onProgress(sentBytes) {
          timeout.restart();
          onProgress?.({ sentBytes, acceptedBytes: 0 });
        },
      })
    );
    onProgress?.({ sentBytes: bytes.size, acceptedBytes: bytes.size });
    return remoteUrl;
  }

  /** With `manifest`, opens the upload if it is new. */
  async function sendVideo(
    uploadId: string,
    bytes: MediaBytes,
    options: TransferOptions,
    manifest?: { version: number; size: number }
  ) {
    const { signal } = options;
    const route = `/uploads/${uploadId}`;
    const { missingChunkIndexes: chunkIndexes } = await client.sendJson(
      route,
      uploadProgressSchema,
      { method: manifest ? 'PUT' : 'GET', body: manifest, signal }
    );
    await sendChunks({ client, files }, { ...options, uploadId, bytes, chunkIndexes });
    const { remoteUrl } = await client.sendJson(`${route}/complete`, storedAssetSchema, {
      method: 'POST',
      // Google's front end refuses a POST request without Content-Length.
      body: {},
      signal,
      timeoutMs: COMPLETION_TIMEOUT_MS,
    });
    return remoteUrl;
  }

  return {
    put(assetId, bytes, meta, options = {}) {
      if (meta.part === 'image') return putImage(assetId, bytes, meta, options);
      const manifest = { version: meta.version, size: bytes.size };
      return sendVideo(createUploadId(assetId, bytes.sha256), bytes, options, manifest);
    },
    resume: (uploadId, bytes, options = {}) => sendVideo(uploadId, bytes, options),
    async remove(assetId) {
      await client.sendJson(`/assets/${assetId}`, emptyResponseSchema, { method: 'DELETE' });
    },
    async removeAll() {
      await client.sendJson('/assets', emptyResponseSchema, { method: 'DELETE' });
    },
  };
}
