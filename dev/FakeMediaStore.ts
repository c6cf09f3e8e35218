import { UploadError, type UploadErrorReason } from '@domain/uploadError';
import { CHUNK_BYTES } from '@domain/uploadLimits';
import { createUploadId } from '@domain/uploadProtocol';
import { delay } from 'es-toolkit';
import type {
  MediaBytes,
  MediaMeta,
  MediaPart,
  MediaStore,
  TransferOptions,
} from '@/services/MediaStore';

export type FakeMediaStoreBehavior = 'normal' | 'slow' | 'fail' | 'refuse';

interface FakeMediaStoreOptions {
  /** Returns the content of a `FileStore` file. Without it, the store keeps no content. */
  readFile?(path: string): Promise<Uint8Array>;
  /** Called when a part is stored, as the server's documents would change. */
  onStored?(assetId: string, bytes: MediaBytes, meta: MediaMeta): void;
}

interface Upload {
  assetId: string;
  meta: MediaMeta;
  acceptedBytes: number;
  content: Uint8Array | null;
}

const SLOW_CHUNK_DELAY_MS = 1_000;

/** Keeps files in memory. A transfer advances one chunk at a time and checks `behavior` at each. */
export class FakeMediaStore implements MediaStore {
  /** A function chooses the behavior for each part of each asset. */
  behavior:
    | FakeMediaStoreBehavior
    | ((assetId: string, part: MediaPart) => FakeMediaStoreBehavior) = 'normal';
  refusalReason: UploadErrorReason = 'too-large';
  /** One entry for each call of `put` or `resume`. */
  readonly attempts: { assetId: string; part: MediaPart }[] = [];
  receivedBytes = 0;
  private readonly uploads = new Map<string, Upload>();

  constructor(private readonly options: FakeMediaStoreOptions = {}) {}

  async put(assetId: string, bytes: MediaBytes, meta: MediaMeta, options?: TransferOptions) {
    const uploadId = createUploadId(assetId, bytes.sha256);
    const upload = this.uploads.get(uploadId) ?? { assetId, acceptedBytes: 0, content: null };
    this.uploads.set(uploadId, { ...upload, meta });
    return this.resume(uploadId, bytes, options);
  }

  async resume(uploadId: string, bytes: MediaBytes, options: TransferOptions = {}) {
    const upload = this.uploads.get(uploadId);
    if (!upload) throw new UploadError('upload-not-found', `Upload ${uploadId} is unknown.`);
    const { assetId, meta } = upload;
    this.attempts.push({ assetId, part: meta.part });

    do {
      await this.applyBehavior(upload, options.signal);
      const length = Math.min(CHUNK_BYTES, bytes.size - upload.acceptedBytes);
      upload.acceptedBytes += length;
      this.receivedBytes += length;
      options.onProgress?.({
        sentBytes: upload.acceptedBytes,
        acceptedBytes: upload.acceptedBytes,
      });
    } while (upload.acceptedBytes < bytes.size);

    upload.content = (await this.options.readFile?.(bytes.path)) ?? new Uint8Array();
    // An edited image replaces everything that the asset had.
    if (meta.part === 'image') this.removeUploads(assetId, upload);
    this.options.onStored?.(assetId, bytes, meta);
    return `memory://assets/${assetId}/image?version=${meta.version}`;
  }

  async remove(assetId: string) {
    this.removeUploads(assetId);
  }

  async removeAll() {
    this.uploads.clear();
  }

  /** Returns null unless the part is completely stored. */
  getContent(assetId: string, part: MediaPart): Uint8Array | null {
    const isStored = (upload: Upload) =>
      upload.assetId === assetId && upload.meta.part === part && upload.content !== null;
    return [...this.uploads.values()].find(isStored)?.content ?? null;
  }

  private removeUploads(assetId: string, exception?: Upload) {
    for (const [uploadId, upload] of this.uploads) {
      if (upload.assetId === assetId && upload !== exception) this.uploads.delete(uploadId);
    }
  }

  private async applyBehavior({ assetId, meta }: Upload, signal: AbortSignal | undefined) {
    const behavior =
      typeof this.behavior === 'function' ? this.behavior(assetId, meta.part) : this.behavior;
    if (behavior === 'slow') await delay(SLOW_CHUNK_DELAY_MS, { signal }).catch(() => {});
    if (behavior === 'refuse') throw new UploadError(this.refusalReason, 'behavior is "refuse".');
    if (behavior === 'fail' || signal?.aborted) {
      throw new UploadError('unreachable', 'behavior is "fail" or the transfer was aborted.');
    }
  }
}
