import { MAX_COPY_EDGE_PX } from '@domain/limits';
import { MINUTE_MS } from '@domain/localDate';
import { COPY_JPEG_QUALITY, MEBIBYTE } from '@domain/uploadLimits';
import { MediaError } from '@/services/MediaProcessor';
import type { MediaBytes, MediaPart } from '@/services/MediaStore';
import { runWithTimeout } from '@/services/media/runWithTimeout';
import type { Services } from '@/services/Services';
import type { LibraryAsset } from '../library/buildLibraryAssets';
import { createTemporaryPath, removeTemporaryFile } from './temporaryFiles';

/** The timeouts include the download of an original that is only in the cloud. */
export const PHOTO_TIMEOUT_MS = 2 * MINUTE_MS;
const VIDEO_BASE_TIMEOUT_MS = 5 * MINUTE_MS;
const VIDEO_TIMEOUT_MS_PER_SECOND = 5_000;

/** Free space that the queue leaves to the camera and to other apps. */
const RESERVED_BYTES = 100 * MEBIBYTE;

/** As fractions of the duration; the two ends are often shaky. */
const KEYFRAME_POSITIONS = [0.5, 0.2, 0.8];
const JPEG_OPTIONS = { maxEdgePx: MAX_COPY_EDGE_PX, quality: COPY_JPEG_QUALITY };

interface Preparation {
  original: LibraryAsset;
  part: MediaPart;
  estimatedBytes: number;
  signal: AbortSignal;
}

/** Writes the file to upload, which the caller removes. Rejects with `MediaError`. */
export async function prepareMedia(
  { files, mediaProcessor }: Pick<Services, 'files' | 'mediaProcessor'>,
  { original, part, estimatedBytes, signal: parentSignal }: Preparation
): Promise<MediaBytes> {
  const { localId } = original;
  const durationSec = original.durationSec ?? 0;
  const paths: string[] = [];

  async function writeFile(write: (outputPath: string) => Promise<unknown>) {
    const path = createTemporaryPath(part === 'image' ? 'jpg' : 'mp4');
    paths.push(path);
    await write(path);
    const size = await files.getSize(path);
    if (!size) throw new MediaError('unreadable', 'The processor wrote no bytes.');
    return { path, size };
  }

  /** At one quality, the largest JPEG has the most detail: it is neither blurred nor black. */
  async function writeBestKeyframe(signal: AbortSignal) {
    let best = { path: '', size: 0 };
    for (const position of KEYFRAME_POSITIONS) {
      const request = { localId, signal, timeSec: position * durationSec, ...JPEG_OPTIONS };
      const keyframe = await writeFile((outputPath) =>
        mediaProcessor.extractKeyframe({ ...request, outputPath })
      );
      if (keyframe.size > best.size) best = keyframe;
    }
    return best;
  }

  function writePart(signal: AbortSignal) {
    if (part === 'image' && original.kind === 'video') return writeBestKeyframe(signal);
    return writeFile((outputPath) =>
      part === 'image'
        ? mediaProcessor.resizePhoto({ localId, outputPath, signal, ...JPEG_OPTIONS })
        : mediaProcessor.transcodeVideo({ localId, outputPath, signal })
    );
  }

  const timeoutMs =
    original.kind === 'photo'
      ? PHOTO_TIMEOUT_MS
      : VIDEO_BASE_TIMEOUT_MS + durationSec * VIDEO_TIMEOUT_MS_PER_SECOND;
  let bytes: MediaBytes | undefined;
  try {
    const requiredBytes = estimatedBytes + RESERVED_BYTES;
    if ((await files.getFreeBytes()) < requiredBytes) {
      throw new MediaError('storage-full', `Fewer than ${requiredBytes} bytes are free.`);
    }
    const file = await runWithTimeout(parentSignal, timeoutMs, ({ signal }) => writePart(signal));
    bytes = { ...file, sha256: await files.computeHash(file.path) };
    return bytes;
  } catch (error) {
    throw error instanceof MediaError ? error : new MediaError('unreadable', String(error));
  } finally {
    const unusedPaths = paths.filter((path) => path !== bytes?.path);
    await Promise.all(unusedPaths.map((path) => removeTemporaryFile(files, path)));
  }
}
