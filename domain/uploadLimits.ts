export const MEBIBYTE = 1024 ** 2;
const GIBIBYTE = 1024 ** 3;

export const COPY_JPEG_QUALITY = 0.8;
/** Above the size of pure noise at `MAX_COPY_EDGE_PX` and `COPY_JPEG_QUALITY`. */
export const MAX_IMAGE_BYTES = 4 * MEBIBYTE;
export const MAX_VIDEO_BYTES = 2 * GIBIBYTE;
export const ACCOUNT_QUOTA_BYTES = 50 * GIBIBYTE;

/** An interruption loses at most the chunks in flight, so chunks are small. */
export const CHUNK_BYTES = 1 * MEBIBYTE;

export function getChunkCount(size: number): number {
  return Math.ceil(size / CHUNK_BYTES);
}

export function getChunkLength(size: number, chunkIndex: number): number {
  return Math.min(CHUNK_BYTES, size - chunkIndex * CHUNK_BYTES);
}
