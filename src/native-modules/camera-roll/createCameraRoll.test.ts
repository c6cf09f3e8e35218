import { createMemoryStorage } from '@dev/testing/createMemoryStorage';
import { addAsset, photoLibrary, resetPhotoLibrary } from '@dev/testing/phone/fakeMediaLibrary';
import { testOnAndroid, testOnIos } from '@dev/testing/phone/platformTests';
import type { CameraRoll } from '@/services/CameraRoll';
import { createCameraRoll } from './createCameraRoll';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('@dev/testing/phone/fakeFileSystem').reactNativeFsMock
);
jest.mock(
  'expo-media-library',
  () => require('@dev/testing/phone/fakeMediaLibrary').mediaLibraryMock
);
jest.mock(
  'expo-media-library/legacy',
  () => require('@dev/testing/phone/fakeMediaLibrary').legacyMediaLibraryMock
);

const LIMITED = { status: 'granted', granted: true, accessPrivileges: 'limited' };
const UNDETERMINED = { status: 'undetermined', granted: false, accessPrivileges: 'none' };
const CAPTURE_TIME = Date.UTC(2026, 5, 27, 6, 30);

async function openCameraRoll() {
  const cameraRoll = createCameraRoll(createMemoryStorage());
  await cameraRoll.getAccess();
  return cameraRoll;
}

const listItems = (cameraRoll: CameraRoll) => cameraRoll.listItems({ offset: 0, limit: 100 });
const listOrigins = async (cameraRoll: CameraRoll) =>
  (await listItems(cameraRoll)).map(({ origin }) => origin);

beforeEach(resetPhotoLibrary);
afterEach(() => jest.useRealTimers());

test.each([
  ['limited', LIMITED],
  ['undetermined', UNDETERMINED],
  ['denied', { ...UNDETERMINED, status: 'denied' }],
])('access can be %s', async (expectedAccess, permission) => {
  photoLibrary.permission = permission;
  expect(await (await openCameraRoll()).getAccess()).toBe(expectedAccess);
});

describe('listing', () => {
  test('U12: consecutive pages list each asset once', async () => {
    const localIds = Array.from({ length: 5 }, () => addAsset());
    const cameraRoll = await openCameraRoll();
    const items = [];
    for (const offset of [0, 2, 4])
      items.push(...(await cameraRoll.listItems({ offset, limit: 2 })));
    expect(items.map(({ localId }) => localId)).toEqual(localIds);
  });

  test('an offset that ends no page is refused', async () => {
    const listing = (await openCameraRoll()).listItems({ offset: 7, limit: 2 });
    await expect(listing).rejects.toThrow('offset=7');
  });

  test('a video has its duration, and times in whole milliseconds', async () => {
    const times = { creationTime: 1000.4, modificationTime: 2000.6 };
    const localId = addAsset({ mediaType: 'video', duration: 12.5, ...times });
    expect(await listItems(await openCameraRoll())).toMatchObject([
      { localId, kind: 'video', durationSec: 12.5, capturedAt: 1000, modifiedAt: 2001 },
    ]);
  });

  test('an undated, undecodable file has no capture time and no size', async () => {
    addAsset({ creationTime: 0, width: -1, height: -1 });
    expect(await listItems(await openCameraRoll())).toMatchObject([
      { capturedAt: null, width: 0, height: 0, durationSec: null },
    ]);
  });

  test.each([
    ['screenshot', { mediaSubtypes: ['screenshot' as const], filename: 'Screenshot_2026.png' }],
    ['messaging', { albumTitle: 'WhatsApp Images' }],
    ['messaging', { albumTitle: 'Download' }],
    ['export', { albumTitle: 'Dayroll' }],
    ['camera', { albumTitle: 'Line dancing' }],
  ])('the origin is %s for %j', async (expectedOrigin, overrides) => {
    addAsset(overrides);
    expect(await listOrigins(await openCameraRoll())).toEqual([expectedOrigin]);
  });
});

describe('details', () => {
  test('a location is read, and 0,0 is none', async () => {
    const cameraRoll = await openCameraRoll();
    const readLocation = async (latitude: number, longitude: number) =>
      (await cameraRoll.readDetails(addAsset({ location: { latitude, longitude } }))).location;
    expect(await readLocation(38.7, -9.1)).toEqual({ lat: 38.7, lng: -9.1 });
    expect(await readLocation(0, 0)).toBeNull();
  });

  test.each([
    ['2026:06:27 12:15:00', 345],
    ['2026:06:26 23:30:00', -420],
    ['2026:06:27 06:30:00', 0],
    ['2026:06:27 06:37:00', null],
    ['2019:01:01 06:30:00', null],
    ['0000:00:00 00:00:00', null],
  ])('the wall clock %s at 06:30 UTC gives the offset %s', async (wallClock, expectedOffset) => {
    const exif = { DateTimeOriginal: wallClock };
    const localId = addAsset({ creationTime: CAPTURE_TIME + 400, exif });
    const details = await (await openCameraRoll()).readDetails(localId);
    expect(details.utcOffsetMinutes).toBe(expectedOffset);
  });

  testOnIos('an original in iCloud is not downloaded', async () => {
    const localId = addAsset({ download: () => Promise.reject(new Error('Unexpected download')) });
    const details = await (await openCameraRoll()).readDetails(localId);
    expect(details).toEqual({ location: null, utcOffsetMinutes: null });
  });
});

describe('saving', () => {
  test('files are added to the album in order', async () => {
    const cameraRoll = await openCameraRoll();
    await cameraRoll.saveFiles(['exports/a/01.jpg', 'exports/a/02.mp4']);
    await cameraRoll.saveFiles(['exports/b/01.jpg']);
    expect(
      photoLibrary.assets.map(({ albumTitle, filename }) => `${albumTitle}/${filename}`)
    ).toEqual(['Dayroll/01.jpg', 'Dayroll/02.mp4', 'Dayroll/01.jpg']);
  });

  test('a scan during a save under limited access lists the file as an export', async () => {
    photoLibrary.permission = LIMITED;
    const cameraRoll = await openCameraRoll();
    const saving = cameraRoll.saveFiles(['exports/a/01.jpg']);
    while (photoLibrary.assets.length === 0) await Promise.resolve();
    expect(await listOrigins(cameraRoll)).toEqual(['export']);
    await saving;
  });
});

describe('changes', () => {
  test('no listener is registered until access is granted', async () => {
    photoLibrary.permission = UNDETERMINED;
    const cameraRoll = await openCameraRoll();
    cameraRoll.subscribe(() => {});
    expect(photoLibrary.listeners.size).toBe(0);
    photoLibrary.permission = LIMITED;
    await cameraRoll.requestAccess();
    expect(photoLibrary.listeners.size).toBe(1);
  });

  test('U8: a burst of events is reported once', async () => {
    jest.useFakeTimers();
    let changeCount = 0;
    (await openCameraRoll()).subscribe(() => changeCount++);
    for (const listener of [...photoLibrary.listeners, ...photoLibrary.listeners]) listener();
    jest.runAllTimers();
    expect(changeCount).toBe(1);
  });

  test('unsubscribing removes the listener', async () => {
    (await openCameraRoll()).subscribe(() => {})();
    expect(photoLibrary.listeners.size).toBe(0);
  });
});

describe('playback', () => {
  testOnIos('a slow-motion video plays from its file', async () => {
    const localId = addAsset({ mediaType: 'video', mediaSubtypes: ['highFrameRate'] });
    expect(await (await openCameraRoll()).getPlaybackUri(localId)).toMatch(/^file:/);
  });

  testOnAndroid('a video plays from its content URI', async () => {
    const localId = addAsset({ mediaType: 'video' });
    expect(await (await openCameraRoll()).getPlaybackUri(localId)).toBe(
      'content://media/external/video/media/1'
    );
  });
});
