import { type Asset, getAlbumsAsync, getAssetsAsync } from 'expo-media-library/legacy';
import type { ItemOrigin } from '@/services/CameraRoll';

export const EXPORT_ALBUM_TITLE = 'Dayroll';

const MESSAGING_NAME_PATTERN =
  /^(whatsapp|telegram|signal|messenger|messages|viber|wechat|weixin|kakaotalk|discord|downloads?|bluetooth)\b|^line$/i;
const SCREENSHOT_NAME_PATTERN = /^screen[ _-]?(shot|record|capture)/i;
const IOS_SCREEN_RECORDING_PREFIX = 'RPReplay';

/** Classifies the name of an album or a directory. */
function classifyName(name: string): ItemOrigin | undefined {
  if (name === EXPORT_ALBUM_TITLE) return 'export';
  return MESSAGING_NAME_PATTERN.test(name) ? 'messaging' : undefined;
}

/** On Android an album is a directory, and `uri` is the file's path. */
export function getAndroidOrigin({ uri }: Asset): ItemOrigin {
  const names = uri.split('/');
  if (names.some((name) => SCREENSHOT_NAME_PATTERN.test(name))) return 'screenshot';
  return names.slice(0, -1).map(classifyName).find(Boolean) ?? 'camera';
}

export function getIosOrigin(asset: Asset, albumOrigins: Map<string, ItemOrigin>): ItemOrigin {
  const isScreenshot =
    asset.mediaSubtypes?.includes('screenshot') ||
    asset.filename?.startsWith(IOS_SCREEN_RECORDING_PREFIX);
  return isScreenshot ? 'screenshot' : (albumOrigins.get(asset.id) ?? 'camera');
}

/**
 * Returns the origin, by asset id, that iOS albums give the assets of one page, which is sorted
 * newest first. It requires full access.
 */
export async function loadAlbumOrigins(page: Asset[]): Promise<Map<string, ItemOrigin>> {
  const origins = new Map<string, ItemOrigin>();
  const newestTime = page[0]?.creationTime;
  const oldestTime = page[page.length - 1]?.creationTime;
  if (page.length === 0) return origins;

  for (const album of await getAlbumsAsync()) {
    const origin = classifyName(album.title);
    if (!origin) continue;
    const { assets } = await getAssetsAsync({
      album: album.id,
      // `assetCount` is an estimate.
      first: album.assetCount + page.length,
      mediaType: ['photo', 'video'],
      // Both bounds are exclusive. An asset without a date has a null time.
      createdAfter: oldestTime ? oldestTime - 1000 : undefined,
      createdBefore: newestTime && oldestTime ? newestTime + 1000 : undefined,
    });
    for (const { id } of assets) origins.set(id, origin);
  }
  return origins;
}
