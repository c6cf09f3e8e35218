import type * as MediaLibrary from 'expo-media-library';
import type * as LegacyMediaLibrary from 'expo-media-library/legacy';
import { Platform } from 'react-native';

interface FakeAsset extends LegacyMediaLibrary.AssetInfo {
  albumTitle?: string;
  /** Present while the file is only in iCloud. */
  download?(): Promise<void>;
}

function createPhotoLibrary() {
  return {
    /** Newest first. */
    assets: [] as FakeAsset[],
    permission: { status: 'granted', granted: true, accessPrivileges: 'all' },
    listeners: new Set<() => void>(),
  };
}

export const photoLibrary = createPhotoLibrary();

export function resetPhotoLibrary(): void {
  Object.assign(photoLibrary, createPhotoLibrary());
}

function getLocalId({ id, mediaType }: FakeAsset): string {
  if (Platform.OS === 'ios') return `ph://${id}`;
  return `content://media/external/${mediaType === 'video' ? 'video' : 'images'}/media/${id}`;
}

/** Appends an asset, older than the others by default, and returns its `localId`. */
export function addAsset(overrides: Partial<FakeAsset> = {}): string {
  const id = String(photoLibrary.assets.length + 1);
  const { filename = `IMG_${id}.jpg`, albumTitle = 'Camera' } = overrides;
  const asset: FakeAsset = {
    id,
    filename,
    uri: Platform.OS === 'ios' ? `ph://${id}` : `file:///sdcard/${albumTitle}/${filename}`,
    mediaType: 'photo',
    width: 4032,
    height: 3024,
    creationTime: Date.UTC(2026, 5, 27) - photoLibrary.assets.length * 60_000,
    modificationTime: 1,
    duration: 0,
    ...overrides,
  };
  photoLibrary.assets.push(asset);
  return getLocalId(asset);
}

export function getFakeAsset(localId: string): FakeAsset {
  const asset = photoLibrary.assets.find((candidate) => getLocalId(candidate) === localId);
  if (!asset) throw new Error(`No asset has localId=${localId}`);
  return asset;
}

function requireAlbumAccess(): void {
  if (Platform.OS === 'ios' && photoLibrary.permission.accessPrivileges !== 'all') {
    throw new Error('Albums require full access');
  }
}

const getFileName = (uri: string) => uri.slice(uri.lastIndexOf('/') + 1);

class Asset implements Partial<MediaLibrary.Asset> {
  constructor(readonly id: string) {}
  static create = async (uri: string) => new Asset(addAsset({ filename: getFileName(uri) }));

  getCreationTime = async () => getFakeAsset(this.id).creationTime;
  getFilename = async () => getFakeAsset(this.id).filename;
  getIsInCloud = async () => getFakeAsset(this.id).download !== undefined;
  getLocation = async () => getFakeAsset(this.id).location ?? null;
  getShape = async () => getFakeAsset(this.id);
  getMediaSubtypes = async () =>
    (getFakeAsset(this.id).mediaSubtypes ?? []) as MediaLibrary.MediaSubtype[];
  getMediaType = async () =>
    (getFakeAsset(this.id).mediaType === 'video' ? 'video' : 'image') as MediaLibrary.MediaType;

  async getUri() {
    await getFakeAsset(this.id).download?.();
    return `file:///originals/${getFakeAsset(this.id).filename}`;
  }

  async getExif() {
    await this.getUri();
    return { '{Exif}': getFakeAsset(this.id).exif };
  }
}

class Album {
  constructor(private readonly title: string) {}

  static async get(title: string) {
    requireAlbumAccess();
    const isPresent = photoLibrary.assets.some(({ albumTitle }) => albumTitle === title);
    return isPresent ? new Album(title) : null;
  }

  static async create(albumTitle: string, references: (string | Asset)[]) {
    requireAlbumAccess();
    for (const reference of references) {
      if (typeof reference === 'string') addAsset({ albumTitle, filename: getFileName(reference) });
      else getFakeAsset(reference.id).albumTitle = albumTitle;
    }
  }

  add = (assets: Asset[]) => Album.create(this.title, assets);
}

export const mediaLibraryMock = {
  Album,
  Asset,
  MediaSubtype: { HIGH_FRAME_RATE: 'highFrameRate' },
  MediaType: { IMAGE: 'image' },
  getPermissionsAsync: async () => photoLibrary.permission,
  requestPermissionsAsync: async () => photoLibrary.permission,
  addListener(listener: () => void) {
    photoLibrary.listeners.add(listener);
    return { remove: () => photoLibrary.listeners.delete(listener) };
  },
};

export const legacyMediaLibraryMock = {
  async getAlbumsAsync() {
    requireAlbumAccess();
    const titles = photoLibrary.assets.flatMap(({ albumTitle }) => albumTitle ?? []);
    return [...new Set(titles)].map((title) => {
      const assetCount = titles.filter((other) => other === title).length;
      return { id: title, title, assetCount, startTime: 0, endTime: 0 };
    });
  },

  async getAssetsAsync({ first = 20, after, album, createdAfter, createdBefore } = {}) {
    const matches = photoLibrary.assets.filter(
      ({ albumTitle, creationTime }) =>
        (!album || albumTitle === album) &&
        creationTime > Number(createdAfter ?? -1) &&
        creationTime < Number(createdBefore ?? Number.POSITIVE_INFINITY)
    );
    const startIndex = matches.findIndex(({ id }) => id === after) + 1;
    const assets = matches.slice(startIndex, startIndex + first);
    const hasNextPage = startIndex + first < matches.length;
    return { assets, endCursor: assets.at(-1)?.id ?? '', hasNextPage, totalCount: matches.length };
  },

  getAssetInfoAsync: async (id) => getFakeAsset(`content://media/external/images/media/${id}`),
} satisfies Partial<typeof LegacyMediaLibrary>;
