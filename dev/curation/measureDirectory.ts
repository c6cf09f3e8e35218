import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';
import {
  createDirectoryCameraRoll,
  type DirectoryCameraRoll,
} from '@dev/device/createDirectoryCameraRoll';
import { createNodeFileStore } from '@dev/device/createNodeFileStore';
import { createNodeMediaProcessor } from '@dev/device/createNodeMediaProcessor';
import { buildAsset } from '@dev/testing/factories';
import { analyzeImage } from '@functions/curation/analysis/analyzeImage';
import type { MeasuredAsset } from '@functions/curation/MeasuredAsset';
import PQueue from 'p-queue';
import { buildLibraryAssets, type LibraryAsset } from '@/systems/library/buildLibraryAssets';
import type { IndexEntry } from '@/systems/library/IndexEntry';
import { prepareMedia } from '@/systems/upload/prepareMedia';

export interface MeasuredDirectory {
  /** Oldest first. `localId` is the file's path relative to the directory. */
  assets: MeasuredAsset[];
  /** The JPEG that the phone would upload for each asset id. */
  images: Map<string, Buffer>;
  unreadableFiles: { file: string; reason: string }[];
}

/** Does to every photo and video what the phone and the upload function do. Omits screenshots. */
export async function measureDirectory(directory: string): Promise<MeasuredDirectory> {
  const stats = await stat(directory).catch(() => null);
  if (!stats?.isDirectory()) throw new Error(`"${directory}" is not a directory.`);

  const cameraRoll = createDirectoryCameraRoll({ directory });
  const libraryAssets = await listAssets(cameraRoll);
  const rootDirectory = await mkdtemp(path.join(tmpdir(), 'dayroll-curate-'));
  const services = {
    files: createNodeFileStore(rootDirectory),
    mediaProcessor: createNodeMediaProcessor({ cameraRoll, rootDirectory }),
  };
  const images: MeasuredDirectory['images'] = new Map();
  const unreadableFiles: MeasuredDirectory['unreadableFiles'] = [];

  async function measureAsset(asset: LibraryAsset): Promise<MeasuredAsset[]> {
    try {
      const { signal } = new AbortController();
      const copy = await prepareMedia(services, {
        original: asset,
        part: 'image',
        estimatedBytes: 0,
        signal,
      });
      const image = await readFile(path.join(rootDirectory, copy.path));
      const analysis = await analyzeImage(image);
      images.set(asset.id, image);
      const upload = { uploadState: 'uploaded', isAnalyzed: true, hash: copy.sha256 } as const;
      return [
        { ...buildAsset({ ...asset, ...upload, qualityScore: analysis.qualityScore }), analysis },
      ];
    } catch (error) {
      const reason = error instanceof Error ? error.message : String(error);
      unreadableFiles.push({ file: asset.localId, reason });
      return [];
    }
  }

  const queue = new PQueue({ concurrency: availableParallelism() });
  const tasks = libraryAssets.map((asset) => () => measureAsset(asset));
  const assets = (await queue.addAll(tasks, { throwOnTimeout: true })).flat();
  await rm(rootDirectory, { recursive: true });
  return { assets, images, unreadableFiles };
}

async function listAssets(cameraRoll: DirectoryCameraRoll): Promise<LibraryAsset[]> {
  const items = await cameraRoll.listItems({ offset: 0, limit: Number.POSITIVE_INFINITY });
  const entries = items
    .filter(({ origin }) => origin !== 'screenshot')
    .reverse()
    .map(async (item, index): Promise<[string, IndexEntry]> => {
      const details = await cameraRoll.readDetails(item.localId);
      return [`asset-${String(index).padStart(6, '0')}`, { ...item, details }];
    });
  return buildLibraryAssets(await Promise.all(entries)).reverse();
}
