import { Album, Asset } from 'expo-media-library';
import PQueue from 'p-queue';
import { Platform } from 'react-native';
import type { KeyValueStorage } from '@/services/KeyValueStorage';
import { getFileUri } from '../files/paths';
import { EXPORT_ALBUM_TITLE } from './origins';

const SAVED_IDS_KEY = 'device/savedLocalIds';

/**
 * Saves exports so that they are never curated. Under limited access iOS has no albums, so the ids
 * of saved assets are recorded too.
 */
export function createExportAlbum(storage: KeyValueStorage) {
  const queue = new PQueue({ concurrency: 1 });

  async function readSavedIds(): Promise<string[]> {
    return JSON.parse((await storage.getItem(SAVED_IDS_KEY)) ?? '[]');
  }

  async function saveOnIos(uris: string[], canUseAlbums: boolean) {
    const savedIds = await readSavedIds();
    const assets: Asset[] = [];
    // One at a time, because Photos sorts by creation time.
    for (const uri of uris) {
      const asset = await Asset.create(uri);
      assets.push(asset);
      savedIds.push(asset.id);
      await storage.setItem(SAVED_IDS_KEY, JSON.stringify(savedIds));
    }
    if (!canUseAlbums) return;
    const album = await Album.get(EXPORT_ALBUM_TITLE);
    await (album ? album.add(assets) : Album.create(EXPORT_ALBUM_TITLE, assets));
  }

  return {
    async saveFiles(paths: string[], canUseAlbums: boolean): Promise<void> {
      const uris = paths.map(getFileUri);
      await queue.add(async () => {
        if (Platform.OS === 'ios') await saveOnIos(uris, canUseAlbums);
        // This copies the files in order into the album's directory, whether or not it exists.
        else await Album.create(EXPORT_ALBUM_TITLE, uris);
      });
    },

    /** Waits for a save in progress, whose first assets a scan may have listed already. */
    async loadSavedIds(): Promise<Set<string>> {
      await queue.onIdle();
      return new Set(await readSavedIds());
    },
  };
}
