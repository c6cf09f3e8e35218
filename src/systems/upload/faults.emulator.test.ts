import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createNodeFileStore } from '@dev/device/createNodeFileStore';
import { setUpTemporaryDirectory } from '@dev/device/setUpTemporaryDirectory';
import { buildCameraRollItem, createFakeCameraRoll } from '@dev/testing/createFakeCameraRoll';
import { createMemoryMedia } from '@dev/testing/createMemoryMedia';
import { createConnectedPhone, curateWholeRoll } from '@dev/testing/upload/createConnectedPhone';
import { computeSha256, createJpeg, createVideoBytes } from '@dev/testing/upload/mediaFixtures';
import {
  listObjectKeys,
  readAsset,
  readVideoBody,
  startMediaServer,
} from '@dev/testing/upload/startMediaServer';
import { HOUR_MS } from '@domain/localDate';
import { CHUNK_BYTES, getChunkCount } from '@domain/uploadLimits';
import { loadAssetImage } from '@functions/media/loadAssetImage';
import { delay, range } from 'es-toolkit';
import type { RequestHandler } from 'express';

const SEED = 7;
const PHOTO_COUNT = 200;
const VIDEO_COUNT = 3;
const VIDEO_BYTES = 3.5 * CHUNK_BYTES;
const FAULT_PERCENT = 28;
/** Fewer than the quick attempts, after which the queue would wait for minutes. */
const MAX_FAULTS_PER_ROUTE = 2;
const REQUESTS_PER_LAUNCH = 35;
const FAULTS = ['dropped-connection', 'lost-reply', 'server-error', 'duplicate'] as const;
const DUPLICATE_HEADER = 'x-test-duplicate';

const getPath = setUpTemporaryDirectory();

/** The seed, the route and the number of the try decide each fault, whatever the timing. */
function createFaultInjector() {
  const tryCounts = new Map<string, number>();
  const state = {
    requestCount: 0,
    faults: new Set<string>(),
    duplicates: [] as Promise<unknown>[],
  };

  const middleware: RequestHandler = (request, response, next) => {
    if (request.get(DUPLICATE_HEADER)) return next();
    state.requestCount++;
    const route = `${request.method} ${request.path}`;
    const tryCount = tryCounts.get(route) ?? 0;
    tryCounts.set(route, tryCount + 1);
    const digest = computeSha256(Buffer.from(`${SEED} ${route} ${tryCount}`));
    const draw = Number.parseInt(digest.slice(0, 8), 16) % 100;
    const isFaulty = draw < FAULT_PERCENT && tryCount < MAX_FAULTS_PER_ROUTE;
    const fault = isFaulty ? FAULTS[draw % FAULTS.length] : undefined;
    if (fault) state.faults.add(fault);

    if (fault === 'dropped-connection') return void request.socket.destroy();
    if (fault === 'server-error') return void response.sendStatus(502);
    if (fault === 'lost-reply') response.json = () => response.destroy();
    if (fault === 'duplicate') {
      const { host, connection: _, ...headers } = request.headers as Record<string, string>;
      const duplicate = fetch(`http://${host}${request.url}`, {
        method: request.method,
        headers: { ...headers, [DUPLICATE_HEADER]: 'true' },
        body: Reflect.get(request, 'rawBody'),
      });
      state.duplicates.push(duplicate);
    }
    next();
  };
  return { middleware, state };
}

/** Writes are synchronous, so that a killed app, like a dead process, writes nothing afterwards. */
async function createHardware() {
  const items = range(PHOTO_COUNT + VIDEO_COUNT).map((index) =>
    buildCameraRollItem({
      localId: String(index),
      capturedAt: Date.now() - (index + 1) * HOUR_MS,
      ...(index < VIDEO_COUNT && { kind: 'video', durationSec: 3 }),
    })
  );
  const images = await Promise.all(items.map((_, index) => createJpeg(index)));
  const videos = range(VIDEO_COUNT).map((index) => createVideoBytes(index, VIDEO_BYTES));
  mkdirSync(getPath('uploads'));

  const createWriter =
    (contents: Buffer[]) =>
    async (request: { localId: string; outputPath: string; signal: AbortSignal }) => {
      request.signal.throwIfAborted();
      writeFileSync(getPath(request.outputPath), contents[Number(request.localId)] ?? '');
      return { width: 64, height: 48 };
    };
  const hardware: Parameters<typeof createConnectedPhone>[2] = {
    cameraRoll: createFakeCameraRoll(items, 'granted').cameraRoll,
    mediaProcessor: {
      ...createMemoryMedia().mediaProcessor,
      resizePhoto: createWriter(images),
      extractKeyframe: createWriter(images),
      transcodeVideo: async (request) => void (await createWriter(videos)(request)),
    },
    files: {
      ...createNodeFileStore(getPath()),
      async copyRange({ sourcePath, outputPath, offset, length }) {
        const source = readFileSync(getPath(sourcePath));
        writeFileSync(getPath(outputPath), source.subarray(offset, offset + length));
      },
    },
  };
  return { hardware, images, videos };
}

test('every asset is stored exactly once through faults and restarts', async () => {
  const { middleware, state } = createFaultInjector();
  const server = await startMediaServer([middleware]);
  const { hardware, images, videos } = await createHardware();
  const { user, files, launch } = await createConnectedPhone(server, getPath(), hardware);
  let app = await launch();

  try {
    const assets = await curateWholeRoll(app);
    let launchCount = 1;
    let isKilledDuringVideo = false;
    const isDone = () =>
      app.collections.assets.documents$.peek().filter((asset) => asset.uploadState === 'uploaded')
        .length === assets.length;
    while (!isDone()) {
      await delay(10);
      const { active, problems } = app.uploads.status$.peek();
      expect(problems).toEqual([]);
      const isInVideo = active.some(({ sentBytes }) => sentBytes >= CHUNK_BYTES);
      if (
        state.requestCount > launchCount * REQUESTS_PER_LAUNCH ||
        (isInVideo && !isKilledDuringVideo)
      ) {
        isKilledDuringVideo ||= isInVideo;
        app.kill();
        app = await launch();
        launchCount++;
      }
    }
    await Promise.all([app.uploads.waitUntilIdle(), ...state.duplicates]);

    expect([...state.faults].sort()).toEqual([...FAULTS].sort());
    expect(launchCount).toBeGreaterThan(5);
    const checks = assets.map(async ({ id, localId }) => {
      const [image, video] = [images[Number(localId)], videos[Number(localId)]];
      const asset = await readAsset(user, id);
      if (!asset || !image) throw new Error(`Asset ${id} is missing.`);
      expect(asset).toMatchObject({
        hash: computeSha256(image),
        storedBytes: image.length + (video?.length ?? 0),
      });
      expect((await loadAssetImage(user, user.userId, asset))?.equals(image)).toBe(true);
      if (video) expect((await readVideoBody(user, id))?.equals(video)).toBe(true);
    });
    await Promise.all(checks);
    expect(await listObjectKeys(user)).toHaveLength(
      assets.length + VIDEO_COUNT * getChunkCount(VIDEO_BYTES)
    );
    expect(assets).toHaveLength(PHOTO_COUNT + VIDEO_COUNT);
    expect(await files.list('uploads')).toEqual([]);
  } finally {
    app.signOut();
    await server.stop();
  }
}, 240_000);
