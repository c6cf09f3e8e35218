import { readdir } from 'node:fs/promises';
import path from 'node:path';
import type { AssetKind } from '@domain/asset';

const PHOTO_EXTENSION_PATTERN = /\.(jpe?g|png|webp|gif|hei[cf]|avif)$/i;
const VIDEO_EXTENSION_PATTERN = /\.(mov|mp4|m4v)$/i;
const LIVE_PHOTO_VIDEO_PATTERN = /\.mov$/i;

export function getMediaKind(fileName: string): AssetKind | null {
  if (PHOTO_EXTENSION_PATTERN.test(fileName)) return 'photo';
  return VIDEO_EXTENSION_PATTERN.test(fileName) ? 'video' : null;
}

export interface MediaFile {
  /** The path relative to the root directory, with `/` separators. */
  localId: string;
  kind: AssetKind;
}

/** Omits hidden entries, and the video half of a Live Photo (a .mov named like a photo). */
export async function findMediaFiles(rootDirectory: string, prefix = ''): Promise<MediaFile[]> {
  const allEntries = await readdir(path.join(rootDirectory, prefix), { withFileTypes: true });
  const entries = allEntries.filter(({ name }) => !name.startsWith('.'));
  const photoStems = new Set(
    entries
      .filter(({ name }) => getMediaKind(name) === 'photo')
      .map(({ name }) => path.parse(name).name)
  );

  const files = await Promise.all(
    entries.map((entry) => {
      const localId = `${prefix}${entry.name}`;
      if (entry.isDirectory()) return findMediaFiles(rootDirectory, `${localId}/`);
      const kind = getMediaKind(entry.name);
      const isLivePhotoVideo =
        LIVE_PHOTO_VIDEO_PATTERN.test(entry.name) && photoStems.has(path.parse(entry.name).name);
      return kind && !isLivePhotoVideo ? [{ localId, kind }] : [];
    })
  );
  return files.flat();
}
