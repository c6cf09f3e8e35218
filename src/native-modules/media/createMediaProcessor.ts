import type { Crop, Size } from '@domain/crop';
import { ImageManipulator, type ImageRef } from 'expo-image-manipulator';
import type { Asset } from 'expo-media-library';
import PQueue from 'p-queue';
import type { FileStore } from '@/services/FileStore';
import { MediaError, type MediaProcessor } from '@/services/MediaProcessor';
import { logFailure } from '@/utils/logFailure';
import { loadOriginal, waitForDownload } from '../camera-roll/loadOriginal';
import { createParentDirectory, getFileUri, toMediaError } from '../files/paths';
import { exportVideo } from './exportVideo';
import { limitLongEdge, limitToFullHd, listResizeSteps, toPixelRectangle } from './geometry';
import type { MediaEncoder } from './MediaEncoder';

/** A decoded 12-megapixel photo takes about 48 MB. */
const PHOTO_CONCURRENCY = 2;
const EXPORT_JPEG_QUALITY = 0.95;
const FULL_CROP: Crop = { x: 0, y: 0, w: 1, h: 1 };

type ProcessingRequest = Parameters<MediaProcessor['transcodeVideo']>[0];

interface PhotoOptions {
  crop: Crop;
  getOutputSize(uprightSize: Size): Size;
  quality: number;
}

async function getUprightSize(original: Asset): Promise<Size> {
  const size = await original.getShape();
  if (!size) throw new MediaError('unreadable', `localId=${original.id} has no dimensions`);
  return size;
}

/** The caller releases the image. The garbage collector would free its memory too late. */
async function renderImage(
  source: string | ImageRef,
  addSteps?: (context: ReturnType<typeof ImageManipulator.manipulate>) => void
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    addSteps?.(context);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function renderPhoto(localId: string, { crop, getOutputSize }: PhotoOptions) {
  const original = await renderImage(localId);
  try {
    const rectangle = toPixelRectangle(crop, original);
    return await renderImage(original, (context) => {
      context.crop(rectangle);
      for (const size of listResizeSteps(rectangle, getOutputSize(rectangle))) context.resize(size);
    });
  } finally {
    original.release();
  }
}

export function createMediaProcessor(encoder: MediaEncoder, files: FileStore): MediaProcessor {
  const photoQueue = new PQueue({ concurrency: PHOTO_CONCURRENCY });

  async function writeOutput<Result>(
    { localId, outputPath, signal }: ProcessingRequest,
    write: (original: Asset, outputUri: string) => Promise<Result>
  ): Promise<Result> {
    try {
      const original = await loadOriginal(localId, signal);
      await createParentDirectory(outputPath);
      return await write(original, getFileUri(outputPath));
    } catch (error) {
      const mediaError = await toMediaError(error);
      await files.remove(outputPath).catch(logFailure('Removing a partial output'));
      throw mediaError;
    }
  }

  function writePhoto(request: ProcessingRequest, options: PhotoOptions): Promise<Size> {
    async function encodePhoto(outputUri: string) {
      if (request.signal.aborted) throw new Error(`localId=${request.localId} was aborted`);
      const image = await renderPhoto(request.localId, options);
      try {
        await encoder.writeImage(image, outputUri, options.quality);
        return { width: image.width, height: image.height };
      } finally {
        image.release();
      }
    }
    // A download from iCloud happens outside the queue, so it delays no other photo.
    return writeOutput(request, (_, outputUri) =>
      photoQueue.add(() => encodePhoto(outputUri), { throwOnTimeout: true })
    );
  }

  const writeFromVideo: typeof writeOutput = (request, write) =>
    writeOutput(request, async (original, outputUri) => {
      const download = encoder.downloadVideo?.(request.localId);
      if (download) await waitForDownload(request.localId, download, request.signal);
      return write(original, outputUri);
    });

  return {
    resizePhoto: ({ maxEdgePx, quality, ...request }) =>
      writePhoto(request, {
        crop: FULL_CROP,
        getOutputSize: (uprightSize) => limitLongEdge(uprightSize, maxEdgePx),
        quality,
      }),

    async cropPhoto({ crop, size, ...request }) {
      await writePhoto(request, { crop, getOutputSize: () => size, quality: EXPORT_JPEG_QUALITY });
    },

    extractKeyframe: ({ timeSec, maxEdgePx, quality, ...request }) =>
      writeFromVideo(request, async (original, outputUri) => {
        const size = limitLongEdge(await getUprightSize(original), maxEdgePx);
        const sourceUri = request.localId;
        return encoder.writeVideoFrame({ sourceUri, outputUri, size, timeSec, quality });
      }),

    transcodeVideo: (request) =>
      writeFromVideo(request, async (original) => {
        const size = limitToFullHd(await getUprightSize(original));
        await exportVideo({ encoder, files }, { ...request, crop: FULL_CROP, size });
      }),

    cropVideo: (request) => writeFromVideo(request, () => exportVideo({ encoder, files }, request)),
  };
}
