import type { AssetRevision } from '@domain/uploadProtocol';

/** A `FileStore` file. A store reads it in ranges and never holds a whole video in memory. */
export interface MediaBytes {
  path: string;
  size: number;
  sha256: string;
}

/** A photo is one `image`. A video is an `image` (its keyframe) and then a `video` (its body). */
export type MediaPart = 'image' | 'video';

export interface MediaMeta extends AssetRevision {
  part: MediaPart;
}

export interface TransferProgress {
  /** Includes `acceptedBytes` and the bytes in flight. */
  sentBytes: number;
  /** The bytes that the store has confirmed. They are never sent again. */
  acceptedBytes: number;
}

export interface TransferOptions {
  signal?: AbortSignal;
  onProgress?(progress: TransferProgress): void;
  /** While this returns true, the system may suspend the app during the transfer. */
  isInBackground?(): boolean;
}

/**
 * The user's private remote copies. Every method is idempotent, and rejects with `UploadError`, or
 * with `MediaError` when the phone cannot write a chunk file.
 */
export interface MediaStore {
  /** Stores one part of a registered asset. Resolves with the asset's `remoteUrl`. */
  put(
    assetId: string,
    bytes: MediaBytes,
    meta: MediaMeta,
    options?: TransferOptions
  ): Promise<string>;
  /**
   * Sends the missing chunks of an interrupted video `put`. `uploadId` is from `createUploadId`.
   * Rejects with `upload-not-found` if the upload never began or has expired.
   */
  resume(uploadId: string, bytes: MediaBytes, options?: TransferOptions): Promise<string>;
  remove(assetId: string): Promise<void>;
  removeAll(): Promise<void>;
}
