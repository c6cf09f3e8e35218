import { type Asset, getAssetsAsync } from 'expo-media-library/legacy';
import { Platform } from 'react-native';
import type { CameraRoll, CameraRollItem, ItemOrigin } from '@/services/CameraRoll';
import { getAndroidOrigin, getIosOrigin, loadAlbumOrigins } from './origins';

interface ListerDependencies {
  canUseAlbums(): boolean;
  loadSavedIds(): Promise<Set<string>>;
}

/** A `localId` is the URI that `Asset`, expo-image, expo-video and the media encoder all accept. */
function getLocalId({ id, uri, mediaType }: Asset): string {
  if (Platform.OS === 'ios') return uri;
  return `content://media/external/${mediaType === 'video' ? 'video' : 'images'}/media/${id}`;
}

function toItem(asset: Asset, origin: ItemOrigin): CameraRollItem {
  const isVideo = asset.mediaType === 'video';
  return {
    localId: getLocalId(asset),
    kind: isVideo ? 'video' : 'photo',
    origin,
    // A missing date is null on iOS and 0 on Android.
    capturedAt: asset.creationTime ? Math.round(asset.creationTime) : null,
    modifiedAt: Math.round(asset.modificationTime ?? 0),
    // Android reports -1 for an image that it cannot decode.
    width: Math.max(0, asset.width),
    height: Math.max(0, asset.height),
    durationSec: isVideo ? asset.duration : null,
  };
}

/**
 * Lists with the legacy API, because `Query` returns neither iOS's subtypes nor Android's paths. It
 * omits hidden assets and pages by cursor, so an `offset` must be 0 or the end of an earlier page.
 */
export function createItemLister({
  canUseAlbums,
  loadSavedIds,
}: ListerDependencies): CameraRoll['listItems'] {
  const cursorsByOffset = new Map<number, string>();

  async function toIosItems(assets: Asset[]): Promise<CameraRollItem[]> {
    const savedIds = await loadSavedIds();
    const albumOrigins = await loadAlbumOrigins(canUseAlbums() ? assets : []);
    return assets.map((asset) =>
      toItem(asset, savedIds.has(asset.uri) ? 'export' : getIosOrigin(asset, albumOrigins))
    );
  }

  return async ({ offset, limit }) => {
    const after = cursorsByOffset.get(offset);
    if (offset > 0 && !after) throw new Error(`No listed page ends at offset=${offset}`);

    const { assets, endCursor } = await getAssetsAsync({
      first: limit,
      after,
      mediaType: ['photo', 'video'],
      sortBy: [['creationTime', false]],
    });
    cursorsByOffset.set(offset + limit, endCursor);

    if (Platform.OS === 'ios') return toIosItems(assets);
    return assets.map((asset) => toItem(asset, getAndroidOrigin(asset)));
  };
}
