import type { Asset } from '@domain/asset';
import { MAX_VIDEO_BYTES, MEBIBYTE } from '@domain/uploadLimits';
import type { MediaPart } from '@/services/MediaStore';
import type { LibraryAsset } from '../library/buildLibraryAssets';

const TYPICAL_IMAGE_BYTES = 300_000;
const TYPICAL_VIDEO_BYTES_PER_SECOND = MEBIBYTE;

/** The next part of one asset that the server lacks. */
export interface UploadWork {
  asset: Asset;
  /** Undefined when the library does not list the asset. */
  original: LibraryAsset | undefined;
  part: MediaPart;
  /** Changes when earlier attempts stop counting: a new part, a new version or a new job. */
  key: string;
}

/**
 * Returns null if the server needs nothing of `asset`. `storedVersion` is the latest version on
 * this phone whose pixels the server has.
 */
export function getUploadWork(
  asset: Asset,
  original: LibraryAsset | undefined,
  storedVersion: number
): UploadWork | null {
  const createWork = (part: MediaPart, cause: string | null): UploadWork => ({
    asset,
    original,
    part,
    key: `${part}/${original?.version}/${cause}`,
  });

  if (!asset.isAnalyzed) {
    const isAwaited = asset.jobId !== null && asset.uploadState !== 'skipped';
    return isAwaited ? createWork('image', asset.jobId) : null;
  }
  // The job was cancelled or failed, and with it the user's request to upload.
  if (asset.jobId === null && !asset.isCurated) return null;
  if (original && original.version > storedVersion) return createWork('image', 'edit');
  const isBodyAwaited = asset.uploadState !== 'uploaded' && asset.uploadState !== 'skipped';
  return asset.kind === 'video' && isBodyAwaited ? createWork('video', 'body') : null;
}

export function isEdit({ asset, part }: UploadWork): boolean {
  return part === 'image' && asset.isAnalyzed;
}

/** Returns the expected size of one part before it is prepared. */
export function estimateBytes(asset: Asset, part: MediaPart): number {
  if (part === 'image') return TYPICAL_IMAGE_BYTES;
  if (asset.kind === 'photo') return 0;
  const durationSec = Math.max(1, asset.durationSec ?? 0);
  return Math.min(MAX_VIDEO_BYTES, Math.round(durationSec * TYPICAL_VIDEO_BYTES_PER_SECOND));
}
