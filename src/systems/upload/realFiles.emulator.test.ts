import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createDirectoryCameraRoll } from '@dev/device/createDirectoryCameraRoll';
import { createNodeMediaProcessor } from '@dev/device/createNodeMediaProcessor';
import { isFfmpegInstalled } from '@dev/device/ffmpeg';
import { readVideoMetadata } from '@dev/device/readVideoMetadata';
import { setUpTemporaryDirectory } from '@dev/device/setUpTemporaryDirectory';
import { drawScene } from '@dev/sample-roll/drawScene';
import { writePhoto } from '@dev/sample-roll/writePhoto';
import { createFakeCameraRoll } from '@dev/testing/createFakeCameraRoll';
import { readUserState } from '@dev/testing/jobScenario';
import { createConnectedPhone, curateWholeRoll } from '@dev/testing/upload/createConnectedPhone';
import type { LaunchedApp } from '@dev/testing/upload/launchApp';
import {
  type MediaServer,
  readVideoBody,
  startMediaServer,
} from '@dev/testing/upload/startMediaServer';
import { MAX_COPY_EDGE_PX } from '@domain/limits';
import { DAY_MS } from '@domain/localDate';
import { loadAssetImage } from '@functions/media/loadAssetImage';
import { keyBy } from 'es-toolkit';
import sharp from 'sharp';

const FORMATS_DIRECTORY = path.resolve(__dirname, '../../../../shared/formats');
const canReadFormats = existsSync(FORMATS_DIRECTORY) && isFfmpegInstalled();

const getPath = setUpTemporaryDirectory();
let server: MediaServer;
let app: LaunchedApp;
beforeEach(async () => {
  server = await startMediaServer();
});
afterEach(async () => {
  app.signOut();
  await server.stop();
});

async function uploadDirectory(directory: string) {
  const roll = createDirectoryCameraRoll({ directory });
  const rootDirectory = getPath('files');
  const phone = await createConnectedPhone(server, rootDirectory, {
    cameraRoll: { ...createFakeCameraRoll([], 'granted').cameraRoll, ...roll },
    mediaProcessor: createNodeMediaProcessor({ cameraRoll: roll, rootDirectory }),
  });
  app = await phone.launch();
  await curateWholeRoll(app);
  await app.uploads.waitUntilIdle();
  return { ...phone, roll };
}

async function writeScene(name: string, size: { width: number; height: number }, takenAt: number) {
  const jpeg = await drawScene({ seed: 1, ...size });
  await writePhoto(getPath('roll', name), jpeg, { takenAt, utcOffsetMinutes: 0 });
}

test('U1: a corrupt file is listed as unreadable, and its day is curated without it', async () => {
  await writeScene('good.jpg', { width: 800, height: 600 }, Date.now());
  await writeFile(getPath('roll', 'corrupt.jpg'), 'not an image');
  const { user } = await uploadDirectory(getPath('roll'));
  await server.context.drainTasks();

  const { assets, posts } = await readUserState(user);
  const corruptAsset = assets.find(({ localId }) => localId === 'corrupt.jpg');
  expect(corruptAsset?.uploadState).toBe('failed');
  expect(app.uploads.status$.problems.peek()).toEqual([
    { assetId: corruptAsset?.id, reason: 'unreadable' },
  ]);
  expect(posts).toHaveLength(1);
});

test('U10: an edited photo is replaced and cropped again, and nothing is charged', async () => {
  const takenAt = Date.now() - DAY_MS;
  await writeScene('photo.jpg', { width: 800, height: 600 }, takenAt);
  const { user } = await uploadDirectory(getPath('roll'));
  await server.context.drainTasks();
  const before = await readUserState(user);

  await writeScene('photo.jpg', { width: 600, height: 600 }, takenAt);
  await app.library.rescan();
  await app.uploads.waitUntilIdle();
  await server.context.drainTasks();

  const after = await readUserState(user);
  expect(after.assets).toMatchObject([{ id: before.assets[0]?.id, width: 600 }]);
  expect(before.posts[0]?.slides[0]?.crop.w).toBeCloseTo(9 / 16 / (4 / 3));
  expect(after.posts[0]?.slides[0]?.crop.w).toBeCloseTo(9 / 16);
  expect(after.ledger).toEqual(before.ledger);
});

(canReadFormats ? test : test.skip)(
  'every format but the screenshot is uploaded upright, with its date and place',
  async () => {
    const { user, roll, files } = await uploadDirectory(FORMATS_DIRECTORY);
    const assets = keyBy((await readUserState(user)).assets, ({ localId }) => localId);
    const items = await roll.listItems({ offset: 0, limit: 100 });
    expect(items.filter(({ localId }) => !assets[localId])).toMatchObject([
      { origin: 'screenshot' },
    ]);

    for (const item of items) {
      const asset = assets[item.localId];
      if (!asset) continue;
      expect(asset).toMatchObject({
        uploadState: 'uploaded',
        takenAt: item.capturedAt ?? item.modifiedAt,
        location: (await roll.readDetails(item.localId)).location,
      });
      const copy = await sharp((await loadAssetImage(user, user.userId, asset)) ?? '').metadata();
      expect([copy.space, copy.exif, copy.xmp]).toEqual(['srgb', undefined, undefined]);
      expect(Math.max(copy.width, copy.height)).toBeLessThanOrEqual(MAX_COPY_EDGE_PX);
      expect(copy.height / copy.width).toBeCloseTo(item.height / item.width, 1);
      if (item.kind === 'photo') continue;

      await writeFile(getPath('body.mp4'), (await readVideoBody(user, asset.id)) ?? '');
      const body = await readVideoMetadata(getPath('body.mp4'));
      expect(body).toMatchObject({ location: null, isHdr: false });
      expect(Math.min(body.width, body.height)).toBeLessThanOrEqual(1080);
      expect(body.height / body.width).toBeCloseTo(item.height / item.width, 1);
    }
    expect(await files.list('uploads')).toEqual([]);
  },
  240_000
);
