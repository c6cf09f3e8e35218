import { readFile, writeFile } from 'node:fs/promises';
import { createNodeFileStore } from '@dev/device/createNodeFileStore';
import { createNodeFileUploader } from '@dev/device/createNodeFileUploader';
import { setUpTemporaryDirectory } from '@dev/device/setUpTemporaryDirectory';
import { FakeMediaStore, type FakeMediaStoreBehavior } from '@dev/FakeMediaStore';
import { computeSha256, createJpeg, createVideoBytes } from '@dev/testing/upload/mediaFixtures';
import {
  type MediaServer,
  readAsset,
  readVideoBody,
  registerAsset,
  startMediaServer,
} from '@dev/testing/upload/startMediaServer';
import { CHUNK_BYTES } from '@domain/uploadLimits';
import { createUploadId } from '@domain/uploadProtocol';
import { loadAssetImage } from '@functions/media/loadAssetImage';
import type { MediaMeta, MediaPart, MediaStore, TransferProgress } from '../MediaStore';
import { createHttpMediaStore } from './createHttpMediaStore';

interface Subject {
  store: MediaStore;
  readContent(assetId: string, part: MediaPart): Promise<Uint8Array | null>;
  setBehavior(behavior: FakeMediaStoreBehavior): void;
}

const IMAGE: MediaMeta = { part: 'image', version: 1, width: 64, height: 48, durationSec: null };
const VIDEO: MediaMeta = { ...IMAGE, part: 'video' };

const getPath = setUpTemporaryDirectory();
let server: MediaServer;
let serverBehavior: FakeMediaStoreBehavior;
beforeAll(async () => {
  server = await startMediaServer([
    (_request, response, next) => {
      if (serverBehavior === 'fail') response.sendStatus(502);
      else if (serverBehavior === 'refuse') response.sendStatus(413);
      else next();
    },
  ]);
});
afterAll(() => server.stop());

async function createHttpSubject(): Promise<Subject> {
  serverBehavior = 'normal';
  const user = await server.context.createUser();
  await registerAsset(user, { id: 'photo' });
  await registerAsset(user, { id: 'video', kind: 'video' });
  return {
    store: createHttpMediaStore({
      mediaUrl: server.mediaUrl,
      authentication: { getIdToken: async () => server.createToken(user.userId) },
      files: createNodeFileStore(getPath()),
      fileUploader: createNodeFileUploader(getPath()),
    }),
    async readContent(assetId, part) {
      const isDeletion = ({ type }: { type: string }) => type === 'runDeletion';
      server.context.tasks.splice(0, Infinity, ...server.context.tasks.filter(isDeletion));
      await server.context.drainTasks();
      if (part === 'video') return readVideoBody(user, assetId);
      const asset = await readAsset(user, assetId);
      return asset ? loadAssetImage(user, user.userId, asset) : null;
    },
    setBehavior(behavior) {
      serverBehavior = behavior;
    },
  };
}

async function createFakeSubject(): Promise<Subject> {
  const store = new FakeMediaStore({ readFile: (path) => readFile(getPath(path)) });
  return {
    store,
    readContent: async (assetId, part) => store.getContent(assetId, part),
    setBehavior(behavior) {
      store.behavior = behavior;
    },
  };
}

async function writeBytes(content: Buffer) {
  const sha256 = computeSha256(content);
  await writeFile(getPath(sha256), content);
  return { path: sha256, size: content.length, sha256 };
}

describe.each([
  ['HTTP', createHttpSubject],
  ['fake', createFakeSubject],
])('%s MediaStore', (_name, createSubject) => {
  async function createScenario() {
    const subject = await createSubject();
    const image = await writeBytes(await createJpeg(1));
    const video = await writeBytes(createVideoBytes(1, 4.5 * CHUNK_BYTES));
    await subject.store.put('video', image, IMAGE);
    async function readHash(assetId: string, part: MediaPart) {
      const content = await subject.readContent(assetId, part);
      return content && computeSha256(content);
    }
    return { ...subject, image, video, readHash, uploadId: createUploadId('video', video.sha256) };
  }

  test('put stores an image, and a repeated put returns the same remoteUrl', async () => {
    const { store, image, readHash } = await createScenario();
    const remoteUrl = await store.put('photo', image, IMAGE);
    expect(remoteUrl).toContain('photo');
    expect(await store.put('photo', image, IMAGE)).toBe(remoteUrl);
    expect(await readHash('photo', 'image')).toBe(image.sha256);
  });

  test('put replaces an image with a later version, at a new remoteUrl', async () => {
    const { store, image, readHash } = await createScenario();
    const edited = await writeBytes(await createJpeg(2));
    const remoteUrl = await store.put('photo', image, IMAGE);
    expect(await store.put('photo', edited, { ...IMAGE, version: 2 })).not.toBe(remoteUrl);
    expect(await readHash('photo', 'image')).toBe(edited.sha256);
  });

  test('put stores a video and reports its progress', async () => {
    const { store, video, readHash } = await createScenario();
    const reports: TransferProgress[] = [];
    await store.put('video', video, VIDEO, { onProgress: (progress) => reports.push(progress) });
    expect(await readHash('video', 'video')).toBe(video.sha256);
    expect(reports.at(-1)).toEqual({ sentBytes: video.size, acceptedBytes: video.size });
  });

  test('resume continues an aborted put from the accepted bytes', async () => {
    const { store, video, uploadId, readHash } = await createScenario();
    const controller = new AbortController();
    const put = store.put('video', video, VIDEO, {
      signal: controller.signal,
      onProgress: ({ acceptedBytes }) => acceptedBytes >= 2 * CHUNK_BYTES && controller.abort(),
    });
    await expect(put).rejects.toMatchObject({ reason: 'unreachable' });
    expect(await readHash('video', 'video')).toBeNull();

    const reports: TransferProgress[] = [];
    await store.resume(uploadId, video, { onProgress: (progress) => reports.push(progress) });
    expect(reports[0]?.acceptedBytes).toBeGreaterThanOrEqual(2 * CHUNK_BYTES);
    expect(await readHash('video', 'video')).toBe(video.sha256);
  });

  test('resume rejects an upload that never began', async () => {
    const { store, video, uploadId } = await createScenario();
    await expect(store.resume(uploadId, video)).rejects.toMatchObject({
      reason: 'upload-not-found',
    });
  });

  test.each([
    ['fail', 'unreachable'],
    ['refuse', 'too-large'],
  ] as const)('a store set to %s rejects with %s and stores nothing', async (behavior, reason) => {
    const { store, image, setBehavior, readHash } = await createScenario();
    setBehavior(behavior);
    await expect(store.put('photo', image, IMAGE)).rejects.toMatchObject({ reason });
    expect(await readHash('photo', 'image')).toBeNull();
  });

  test('remove deletes both parts of one asset, and can be repeated', async () => {
    const { store, image, video, readHash } = await createScenario();
    await store.put('photo', image, IMAGE);
    await store.put('video', video, VIDEO);
    await store.remove('video');
    await store.remove('video');
    expect([await readHash('video', 'image'), await readHash('video', 'video')]).toEqual([
      null,
      null,
    ]);
    expect(await readHash('photo', 'image')).toBe(image.sha256);
  });

  test('removeAll deletes every asset', async () => {
    const { store, image, readHash } = await createScenario();
    await store.put('photo', image, IMAGE);
    await store.removeAll();
    expect([await readHash('photo', 'image'), await readHash('video', 'image')]).toEqual([
      null,
      null,
    ]);
  });
});
