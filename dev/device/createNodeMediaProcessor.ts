import { existsSync } from 'node:fs';
import type { Crop, Size } from '@domain/crop';
import { clamp } from 'es-toolkit';
import sharp, { type Region, type Sharp } from 'sharp';
import { MediaError, type MediaProcessor } from '@/services/MediaProcessor';
import type { DirectoryCameraRoll } from './createDirectoryCameraRoll';
import { writeOutputFile } from './fileSystem';
import { openPhoto } from './openPhoto';
import { encodeVideo, readFrame } from './processVideo';
import { resolveInside } from './resolveInside';

const EXPORT_QUALITY = 0.92;

interface Options {
  cameraRoll: Pick<DirectoryCameraRoll, 'getFilePath'>;
  /** The root of the `FileStore` that `outputPath` refers to. */
  rootDirectory: string;
}

function getRegion(crop: Crop, { width, height }: Size): Region {
  const left = clamp(Math.round(crop.x * width), 0, width - 1);
  const top = clamp(Math.round(crop.y * height), 0, height - 1);
  return {
    left,
    top,
    width: clamp(Math.round(crop.w * width), 1, width - left),
    height: clamp(Math.round(crop.h * height), 1, height - top),
  };
}

async function writeJpeg(image: Sharp, quality: number, outputFile: string): Promise<Size> {
  const info = await image.jpeg({ quality: Math.round(quality * 100) }).toFile(outputFile);
  return { width: info.width, height: info.height };
}

/** An aborted request rejects with its signal's reason and leaves no file. */
export function createNodeMediaProcessor({ cameraRoll, rootDirectory }: Options): MediaProcessor {
  async function processAsset<T>(
    { localId, outputPath, signal }: { localId: string; outputPath: string; signal: AbortSignal },
    write: (file: string, outputFile: string) => Promise<T>
  ): Promise<T> {
    signal.throwIfAborted();
    const file = cameraRoll.getFilePath(localId);
    const outputFile = resolveInside(rootDirectory, outputPath);
    try {
      return await writeOutputFile(outputFile, async () => {
        const result = await write(file, outputFile);
        signal.throwIfAborted();
        return result;
      });
    } catch (error) {
      signal.throwIfAborted();
      if (error instanceof MediaError) throw error;
      const reason = existsSync(file) ? 'unreadable' : 'missing';
      throw new MediaError(reason, `Cannot read "${localId}": ${String(error)}`);
    }
  }

  return {
    resizePhoto: ({ maxEdgePx, quality, ...request }) =>
      processAsset(request, async (file, outputFile) => {
        const image = await openPhoto(file);
        image.resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true });
        return writeJpeg(image, quality, outputFile);
      }),

    cropPhoto: ({ crop, size, ...request }) =>
      processAsset(request, async (file, outputFile) => {
        const image = await openPhoto(file);
        const { autoOrient: uprightSize } = await image.metadata();
        image.extract(getRegion(crop, uprightSize)).resize(size);
        await writeJpeg(image, EXPORT_QUALITY, outputFile);
      }),

    extractKeyframe: (request) =>
      processAsset(request, async (file, outputFile) =>
        writeJpeg(sharp(await readFrame({ ...request, file })), request.quality, outputFile)
      ),

    transcodeVideo: (request) =>
      processAsset(request, (file, outputFile) => encodeVideo({ ...request, file, outputFile })),

    cropVideo: (request) =>
      processAsset(request, (file, outputFile) =>
        encodeVideo({ ...request, file, outputFile }, request)
      ),
  };
}
