import { getUploadErrorReason } from '@domain/uploadError';
import { createUploadId } from '@domain/uploadProtocol';
import PQueue from 'p-queue';
import { MediaError } from '@/services/MediaProcessor';
import type { MediaBytes, TransferOptions } from '@/services/MediaStore';
import type { LibraryAsset } from '../library/buildLibraryAssets';
import type { Library } from '../library/createLibrary';
import type { SessionScope } from '../session/SessionScope';
import type { UploadRecords } from './createUploadRecords';
import { prepareMedia } from './prepareMedia';
import { removeTemporaryFile } from './temporaryFiles';
import type { ActiveUpload } from './UploadQueue';
import { estimateBytes, isEdit, type UploadWork } from './UploadWork';

/**
 * Decoding a 12 MP photo takes about 48 MB, hence two at a time. Several requests keep the link
 * busy while the server measures the others.
 */
export const CONCURRENCY = {
  image: { preparing: 2, sending: 6 },
  video: { preparing: 1, sending: 1 },
};

interface UploadAttempt {
  work: UploadWork;
  signal: AbortSignal;
  onProgress(progress: Omit<ActiveUpload, 'assetId'>): void;
  /** Called when the server has accepted a further chunk of a video. */
  onChunkAccepted(acceptedBytes: number): void;
}

/** `unchanged`: an edit left the pixels as stored. `deleted`: the original is gone for good. */
export type UploadOutcome = 'stored' | 'unchanged' | 'deleted' | 'postponed';

/** Returns the function that runs one attempt. Preparation overlaps the transfers of others. */
export function createUploadRunner(
  { services, isForeground$ }: SessionScope,
  { library, records }: { library: Library; records: UploadRecords }
): (attempt: UploadAttempt) => Promise<UploadOutcome> {
  const { files, mediaStore } = services;
  const createQueues = (concurrency: { preparing: number; sending: number }) => ({
    preparing: new PQueue({ concurrency: concurrency.preparing }),
    sending: new PQueue({ concurrency: concurrency.sending }),
  });
  const queues = { image: createQueues(CONCURRENCY.image), video: createQueues(CONCURRENCY.video) };
  let verifiedAssets: LibraryAsset[] | undefined;

  // p-queue's own `signal` option needs `throwIfAborted`, which React Native lacks.
  function runStage<Result>(
    stage: ActiveUpload['stage'],
    { work, signal }: UploadAttempt,
    operation: () => Promise<Result>
  ): Promise<Result> {
    const run = () =>
      signal.aborted ? Promise.reject(new Error('The attempt was aborted.')) : operation();
    return queues[work.part][stage].add(run, { throwOnTimeout: true });
  }

  function prepare(attempt: UploadAttempt, original: LibraryAsset) {
    const { work, signal } = attempt;
    const estimatedBytes = estimateBytes(work.asset, work.part);
    return runStage('preparing', attempt, () =>
      prepareMedia(services, { original, part: work.part, estimatedBytes, signal })
    );
  }

  function send(
    attempt: UploadAttempt,
    bytes: MediaBytes,
    transfer: (options: TransferOptions) => Promise<unknown>
  ) {
    const { work, signal } = attempt;
    const report = (sentBytes: number) =>
      attempt.onProgress({ stage: 'sending', sentBytes, totalBytes: bytes.size });
    return runStage('sending', attempt, () => {
      report(records.get(work).acceptedBytes);
      return transfer({
        signal,
        isInBackground: () => !isForeground$.peek(),
        onProgress({ sentBytes, acceptedBytes }) {
          const record = records.get(work);
          if (record.video && acceptedBytes > record.acceptedBytes)
            attempt.onChunkAccepted(acceptedBytes);
          report(sentBytes);
        },
      });
    });
  }

  async function uploadImage(attempt: UploadAttempt, original: LibraryAsset) {
    const { asset } = attempt.work;
    const bytes = await prepare(attempt, original);
    try {
      const isSameImage = bytes.sha256 === asset.hash && original.durationSec === asset.durationSec;
      if (isEdit(attempt.work) && isSameImage) return 'unchanged';
      const { version, width, height, durationSec } = original;
      await send(attempt, bytes, (options) =>
        mediaStore.put(
          asset.id,
          bytes,
          { part: 'image', version, width, height, durationSec },
          options
        )
      );
      return 'stored';
    } finally {
      await removeTemporaryFile(files, bytes.path);
    }
  }

  async function uploadVideo(attempt: UploadAttempt, original: LibraryAsset) {
    const { work } = attempt;
    const { id, version, width, height, durationSec } = work.asset;
    const { video: keptFile } = records.get(work);
    // The system may have purged the file.
    const isKept = keptFile !== null && (await files.getSize(keptFile.path)) === keptFile.size;
    const bytes = isKept ? keptFile : await prepare(attempt, original);
    if (!isKept) await records.update(work, { video: bytes, acceptedBytes: 0 });

    await send(attempt, bytes, (options) => {
      const put = () =>
        mediaStore.put(id, bytes, { part: 'video', version, width, height, durationSec }, options);
      if (!isKept) return put();
      return mediaStore.resume(createUploadId(id, bytes.sha256), bytes, options).catch((error) => {
        if (getUploadErrorReason(error) === 'upload-not-found') return put();
        throw error;
      });
    });
    return 'stored' as const;
  }

  async function findOriginal(assetId: string) {
    // The index can be stale, and a paged scan can miss an asset while the roll changes.
    if (library.getAssets() !== verifiedAssets) await library.rescan();
    verifiedAssets = library.getAssets();
    const isListedWithoutDetails = library.getLocalId(assetId) && !library.getAsset(assetId);
    if (isListedWithoutDetails) await library.scanHistory();
    if (library.getAsset(assetId)) return 'postponed';
    // Under limited access the user can still add the asset.
    const isEverythingListed =
      library.scanState$.peek() === 'complete' && library.access$.peek() === 'granted';
    if (isEverythingListed) return 'deleted';
    throw new MediaError('missing', 'The library does not list the asset.');
  }

  return (attempt) => {
    const { asset, original, part } = attempt.work;
    if (!original) return findOriginal(asset.id);
    return part === 'image' ? uploadImage(attempt, original) : uploadVideo(attempt, original);
  };
}
