import type { Crop, Size } from '@domain/crop';

export type MediaErrorReason = 'missing' | 'cloud-unavailable' | 'unreadable' | 'storage-full';

/** A failure to read an original or to write a file made from it. */
export class MediaError extends Error {
  override readonly name = 'MediaError';

  constructor(
    readonly reason: MediaErrorReason,
    message: string
  ) {
    super(message);
  }
}

interface ProcessingRequest {
  localId: string;
  /** A `FileStore` path. Missing directories are created. */
  outputPath: string;
  signal: AbortSignal;
}

/**
 * Makes files from originals. Every output is upright, sRGB (SDR) and free of EXIF and location
 * data. An original that is only in the cloud is downloaded first; the caller's `signal` bounds the
 * wait. Methods reject with `MediaError`; an abort during the download is `cloud-unavailable`.
 */
export interface MediaProcessor {
  /** Writes a JPEG whose long edge is at most `maxEdgePx`. `quality` is from 0 to 1. */
  resizePhoto(request: ProcessingRequest & { maxEdgePx: number; quality: number }): Promise<Size>;
  /** Writes `crop` as a JPEG of exactly `size`. */
  cropPhoto(request: ProcessingRequest & { crop: Crop; size: Size }): Promise<void>;
  /** Writes the video frame at `timeSec` as a JPEG. */
  extractKeyframe(
    request: ProcessingRequest & { timeSec: number; maxEdgePx: number; quality: number }
  ): Promise<Size>;
  /** Writes an H.264 MP4 of at most 1080p. */
  transcodeVideo(request: ProcessingRequest): Promise<void>;
  /** Writes the first `maxDurationSec` of `crop` as an H.264 MP4 of exactly `size`. */
  cropVideo(
    request: ProcessingRequest & { crop: Crop; size: Size; maxDurationSec: number }
  ): Promise<void>;
}
