import { createHash, randomUUID } from 'node:crypto';
import { rename, stat } from 'node:fs/promises';
import path from 'node:path';
import PQueue from 'p-queue';
import { MediaError } from '@/services/MediaProcessor';
import type { DirectoryCameraRoll } from './createDirectoryCameraRoll';
import { createNodeMediaProcessor } from './createNodeMediaProcessor';
import { ignoreMissing } from './fileSystem';
import { getMediaKind } from './findMediaFiles';

const THUMBNAIL_OPTIONS = { maxEdgePx: 1280, quality: 0.85 };
const RENDER_CONCURRENCY = 3;

interface Options {
  cameraRoll: Pick<DirectoryCameraRoll, 'getFilePath'>;
  cacheDirectory: string;
}

type RenderFile = (request: {
  localId: string;
  outputPath: string;
  signal: AbortSignal;
}) => Promise<unknown>;

/** Makes files that a browser can show. Methods return absolute paths or throw `MediaError`. */
export function createDisplayCache({ cameraRoll, cacheDirectory }: Options) {
  const processor = createNodeMediaProcessor({ cameraRoll, rootDirectory: cacheDirectory });
  const queue = new PQueue({ concurrency: RENDER_CONCURRENCY });

  async function getCachedFile(localId: string, extension: string, render: RenderFile) {
    const file = cameraRoll.getFilePath(localId);
    const stats = await ignoreMissing(stat(file));
    if (!stats) throw new MediaError('missing', `No asset has localId "${localId}"`);
    const key = createHash('sha256').update(`${file}:${stats.mtimeMs}`).digest('hex');
    const cacheFile = path.resolve(cacheDirectory, `${key}.${extension}`);
    const isCached = async () => Boolean(await ignoreMissing(stat(cacheFile)));

    if (!(await isCached())) {
      await queue.add(async () => {
        if (await isCached()) return;
        // A concurrent request must never see a partial file.
        const outputPath = `${randomUUID()}.partial`;
        await render({ localId, outputPath, signal: new AbortController().signal });
        await rename(path.resolve(cacheDirectory, outputPath), cacheFile);
      });
    }
    return cacheFile;
  }

  return {
    /** A JPEG of the photo, or of the video's first frame. */
    getThumbnailFile: (localId: string) =>
      getCachedFile(localId, 'jpg', (request) =>
        getMediaKind(localId) === 'video'
          ? processor.extractKeyframe({ ...request, ...THUMBNAIL_OPTIONS, timeSec: 0 })
          : processor.resizePhoto({ ...request, ...THUMBNAIL_OPTIONS })
      ),

    /** An H.264 MP4 of the video. */
    getPlaybackFile: (localId: string) => getCachedFile(localId, 'mp4', processor.transcodeVideo),
  };
}
