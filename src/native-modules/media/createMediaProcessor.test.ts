import { randomUUID as mockRandomUuid } from 'node:crypto';
import { disk, readFakeFile, resetDisk, writeFakeFile } from '@dev/testing/phone/fakeFileSystem';
import { imageMemory } from '@dev/testing/phone/fakeImageManipulator';
import { addAsset, photoLibrary, resetPhotoLibrary } from '@dev/testing/phone/fakeMediaLibrary';
import { testOnIos } from '@dev/testing/phone/platformTests';
import { setAppState } from '@dev/testing/phone/setAppState';
import { EXPORT_SIZES } from '@domain/crop';
import { delay } from 'es-toolkit';
import { AppState } from 'react-native';
import { createFileStore } from '../files/createFileStore';
import { getFileUri } from '../files/paths';
import { createMediaProcessor } from './createMediaProcessor';
import type { MediaEncoder } from './MediaEncoder';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('@dev/testing/phone/fakeFileSystem').reactNativeFsMock
);
jest.mock(
  'expo-file-system',
  () => require('@dev/testing/phone/fakeFileSystem').expoFileSystemMock
);
jest.mock(
  'expo-media-library',
  () => require('@dev/testing/phone/fakeMediaLibrary').mediaLibraryMock
);
jest.mock(
  'expo-image-manipulator',
  () => require('@dev/testing/phone/fakeImageManipulator').imageManipulatorMock
);
jest.mock('expo-crypto', () => ({ randomUUID: () => mockRandomUuid() }));

const OUTPUT_PATH = 'uploads/output';
const JPEG_OPTIONS = { maxEdgePx: 1568, quality: 0.8 };

const writeJson = (uri: string, value: object) =>
  writeFakeFile(uri, Buffer.from(JSON.stringify(value)));
const readOutput = () => JSON.parse(Buffer.from(readFakeFile(getFileUri(OUTPUT_PATH))).toString());

/** The encoder writes its arguments, as JSON, in place of the media. */
function createProcessor(overrides: Partial<MediaEncoder> = {}) {
  const encoder: MediaEncoder = {
    writeImage: async ({ width, height }, uri, quality) =>
      writeJson(uri, { width, height, quality }),
    async writeVideoFrame(request) {
      writeJson(request.outputUri, request);
      return request.size;
    },
    exportVideo: async (request) => writeJson(request.outputUri, request),
    cancelExport: async () => {},
    ...overrides,
  };
  return createMediaProcessor(encoder, createFileStore());
}

function createRequest(localId: string, signal = new AbortController().signal) {
  return { localId, outputPath: OUTPUT_PATH, signal };
}

const resizePhoto = (localId: string, signal?: AbortSignal) =>
  createProcessor().resizePhoto({ ...createRequest(localId, signal), ...JPEG_OPTIONS });

beforeEach(() => {
  resetDisk();
  resetPhotoLibrary();
  setAppState('active');
});

describe('photos', () => {
  test.each([
    [
      { width: 3024, height: 4032 },
      { width: 1176, height: 1568 },
    ],
    [
      { width: 800, height: 600 },
      { width: 800, height: 600 },
    ],
  ])('%j is written as %j', async (size, expectedSize) => {
    expect(await resizePhoto(addAsset(size))).toEqual(expectedSize);
    expect(readOutput()).toEqual({ ...expectedSize, quality: 0.8 });
  });

  test('a crop at the edge has exactly the export size', async () => {
    const request = createRequest(addAsset({ width: 4001, height: 3001 }));
    const size = EXPORT_SIZES['4:5'];
    await createProcessor().cropPhoto({ ...request, size, crop: { x: 0.5, y: 0, w: 0.5, h: 1 } });
    expect(readOutput()).toMatchObject(size);
  });

  test('two originals are in memory at a time, and every image is released', async () => {
    const processor = createProcessor();
    await Promise.all(
      Array.from({ length: 6 }, () =>
        processor.resizePhoto({ ...createRequest(addAsset()), ...JPEG_OPTIONS })
      )
    );
    expect(imageMemory).toMatchObject({ peakOriginalCount: 2, liveCount: 0 });
  });
});

describe('failures', () => {
  test('a deleted original is missing', async () => {
    const localId = addAsset();
    photoLibrary.assets = [];
    await expect(resizePhoto(localId)).rejects.toMatchObject({ reason: 'missing' });
  });

  test('U1: an undecodable original is unreadable', async () => {
    const resizing = resizePhoto(addAsset({ width: 0 }));
    await expect(resizing).rejects.toMatchObject({ reason: 'unreadable' });
  });

  test('U5: a full disk is storage-full', async () => {
    disk.freeBytes = 0;
    await expect(resizePhoto(addAsset())).rejects.toMatchObject({ reason: 'storage-full' });
  });

  testOnIos('U7: a failed download is cloud-unavailable', async () => {
    const localId = addAsset({ download: () => Promise.reject(new Error('Offline')) });
    await expect(resizePhoto(localId)).rejects.toMatchObject({ reason: 'cloud-unavailable' });
  });

  testOnIos('U7: an abort during a download is cloud-unavailable', async () => {
    const controller = new AbortController();
    const localId = addAsset({ download: () => new Promise(() => controller.abort()) });
    const resizing = resizePhoto(localId, controller.signal);
    await expect(resizing).rejects.toMatchObject({ reason: 'cloud-unavailable' });
  });
});

describe('videos', () => {
  const addVideo = (width = 3840, height = 2160) => addAsset({ mediaType: 'video', width, height });

  test.each([
    [2160, 3840, { width: 1080, height: 1920 }],
    [1920, 1440, { width: 1440, height: 1080 }],
    [639, 361, { width: 640, height: 362 }],
  ])('%d by %d is transcoded to %j', async (width, height, size) => {
    await createProcessor().transcodeVideo(createRequest(addVideo(width, height)));
    expect(readOutput()).toMatchObject({ size, crop: { x: 0, y: 0, w: 1, h: 1 } });
  });

  test('a crop passes its rectangle, size and duration', async () => {
    const sourceUri = addVideo();
    const crop = { x: 0.2, y: 0, w: 0.45, h: 1 };
    const options = { crop, size: EXPORT_SIZES['4:5'], maxDurationSec: 60 };
    await createProcessor().cropVideo({ ...createRequest(sourceUri), ...options });
    expect(readOutput()).toMatchObject({ sourceUri, ...options });
  });

  test('a keyframe is limited to the long edge', async () => {
    const request = { ...createRequest(addVideo()), ...JPEG_OPTIONS, timeSec: 4 };
    await createProcessor().extractKeyframe(request);
    expect(readOutput()).toMatchObject({ timeSec: 4, size: { width: 1568, height: 882 } });
  });

  testOnIos('U7: a failed download of the edited version is cloud-unavailable', async () => {
    const processor = createProcessor({
      downloadVideo: () => Promise.reject(new Error('Offline')),
    });
    const transcoding = processor.transcodeVideo(createRequest(addVideo()));
    await expect(transcoding).rejects.toMatchObject({ reason: 'cloud-unavailable' });
  });

  testOnIos('U7: an abort ends the wait for the edited version', async () => {
    const controller = new AbortController();
    const processor = createProcessor({
      downloadVideo: () => new Promise(() => controller.abort()),
    });
    const request = { ...createRequest(addVideo(), controller.signal), ...JPEG_OPTIONS };
    const extraction = processor.extractKeyframe({ ...request, timeSec: 4 });
    await expect(extraction).rejects.toMatchObject({ reason: 'cloud-unavailable' });
  });

  test('an abort cancels the export and removes its partial file', async () => {
    const controller = new AbortController();
    const runningIds = new Set<string>();
    const processor = createProcessor({
      exportVideo(request) {
        runningIds.add(request.exportId);
        writeJson(request.outputUri, request);
        return new Promise(() => controller.abort());
      },
      cancelExport: async (exportId) => void runningIds.delete(exportId),
    });
    const transcoding = processor.transcodeVideo(createRequest(addVideo(), controller.signal));
    await expect(transcoding).rejects.toThrow('aborted');
    expect([runningIds.size, disk.files.size]).toEqual([0, 0]);
  });

  testOnIos('an export that fails in the background is not final', async () => {
    setAppState('background');
    const processor = createProcessor({
      async exportVideo({ outputUri }) {
        if (AppState.currentState === 'background') throw new Error('Cannot decode');
        writeJson(outputUri, { isComplete: true });
      },
    });
    const transcoding = processor.transcodeVideo(createRequest(addVideo()));
    await delay(0);
    setAppState('active');
    await transcoding;
    expect(readOutput()).toEqual({ isComplete: true });
  });

  testOnIos('an interrupted export starts again when the app is active', async () => {
    let attemptCount = 0;
    const processor = createProcessor({
      async exportVideo({ outputUri }) {
        if (++attemptCount > 1) return writeJson(outputUri, { attemptCount });
        setAppState('inactive');
        throw Object.assign(new Error('Interrupted'), { code: 'ERR_EXPORT_INTERRUPTED' });
      },
    });
    const transcoding = processor.transcodeVideo(createRequest(addVideo()));
    await delay(0);
    expect(attemptCount).toBe(1);
    setAppState('active');
    await transcoding;
    expect(readOutput()).toEqual({ attemptCount: 2 });
  });
});
