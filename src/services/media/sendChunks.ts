import { UploadError } from '@domain/uploadError';
import { CHUNK_BYTES, getChunkLength } from '@domain/uploadLimits';
import { CHECKSUM_HEADER, CHUNK_CONTENT_TYPE, emptyResponseSchema } from '@domain/uploadProtocol';
import { sum, sumBy } from 'es-toolkit';
import PQueue from 'p-queue';
import type { FileStore } from '../FileStore';
import type { MediaBytes, TransferOptions } from '../MediaStore';
import { type MediaClient, STALL_TIMEOUT_MS } from './createMediaClient';
import { runWithTimeout, type Timeout } from './runWithTimeout';

/** The second request fills the link while the server stores the first. */
const FOREGROUND_CHUNK_COUNT = 2;
/** The batch that iOS's background session sends before it wakes the app for the next. */
const BACKGROUND_CHUNK_COUNT = 16;

interface ChunkTransfer extends TransferOptions {
  uploadId: string;
  bytes: MediaBytes;
  chunkIndexes: number[];
}

/** Sends chunks of a file, each from a temporary file that exists only while it is in flight. */
export async function sendChunks(
  { client, files }: { client: MediaClient; files: FileStore },
  { uploadId, bytes, chunkIndexes, signal, onProgress, isInBackground }: ChunkTransfer
): Promise<void> {
  const getLength = (chunkIndex: number) => getChunkLength(bytes.size, chunkIndex);
  const getConcurrency = () =>
    isInBackground?.() ? BACKGROUND_CHUNK_COUNT : FOREGROUND_CHUNK_COUNT;
  const queue = new PQueue({ concurrency: getConcurrency() });
  const bytesInFlight = new Map<number, number>();
  const errors: unknown[] = [];
  let acceptedBytes = bytes.size - sumBy(chunkIndexes, getLength);

  function reportProgress() {
    onProgress?.({ acceptedBytes, sentBytes: acceptedBytes + sum([...bytesInFlight.values()]) });
  }

  async function sendChunk(chunkIndex: number, timeout: Timeout) {
    if (timeout.signal.aborted) throw new UploadError('unreachable', 'The transfer was aborted.');
    const path = `${bytes.path}.${chunkIndex}.chunk`;
    const length = getLength(chunkIndex);
    try {
      const offset = chunkIndex * CHUNK_BYTES;
      await files.copyRange({ sourcePath: bytes.path, outputPath: path, offset, length });
      const sha256 = await files.computeHash(path);
      await client.sendFile(`/uploads/${uploadId}/chunks/${chunkIndex}`, emptyResponseSchema, {
        path,
        headers: { 'content-type': CHUNK_CONTENT_TYPE, [CHECKSUM_HEADER]: sha256 },
        isBackgroundTransfer: true,
        signal: timeout.signal,
        onProgress(sentBytes) {
          timeout.restart();
          bytesInFlight.set(chunkIndex, sentBytes);
          reportProgress();
        },
      });
      acceptedBytes += length;
      timeout.restart();
    } finally {
      bytesInFlight.delete(chunkIndex);
      await files.remove(path);
    }
    reportProgress();
    queue.concurrency = getConcurrency();
  }

  reportProgress();
  // One timeout for all chunks: those of a background batch wait for each other without progress.
  await runWithTimeout(signal, STALL_TIMEOUT_MS, (timeout) => {
    for (const chunkIndex of chunkIndexes) {
      void queue.add(() =>
        sendChunk(chunkIndex, timeout).catch((error) => {
          // The chunks in flight finish, so that their bytes need not be sent again.
          errors.push(error);
          queue.clear();
        })
      );
    }
    return queue.onIdle();
  });
  if (errors.length > 0) throw errors[0];
}
