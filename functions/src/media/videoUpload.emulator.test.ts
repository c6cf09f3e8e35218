import { createJpeg, createVideoBytes } from '@dev/testing/upload/mediaFixtures';
import { setUpMediaRequests } from '@dev/testing/upload/setUpMediaRequests';
import {
  listObjectKeys,
  readAsset,
  readVideoBody,
  registerAsset,
} from '@dev/testing/upload/startMediaServer';
import { DAY_MS } from '@domain/localDate';
import { ACCOUNT_QUOTA_BYTES, CHUNK_BYTES, MAX_VIDEO_BYTES } from '@domain/uploadLimits';
import { CHECKSUM_HEADER } from '@domain/uploadProtocol';
import { getAssetReferences } from './readAssetState';
import { removeAbandonedChunks } from './removeAbandonedChunks';
import { setUploadState } from './setUploadState';

const { createCaller, getServer } = setUpMediaRequests();
const video = createVideoBytes(1, CHUNK_BYTES + 100);

/** Returns a user whose video has its keyframe stored. */
async function createScenario(bytes = video, sha256?: string) {
  const caller = await createCaller();
  await caller.storeKeyframe();
  const readUsage = async () => ({
    keys: await listObjectKeys(caller),
    storedBytes: (await readAsset(caller))?.storedBytes,
  });
  const upload = caller.describeUpload(bytes, { sha256 });
  async function sendAll() {
    await upload.open();
    await Promise.all([upload.putChunk(1), upload.putChunk(0)]);
    return upload.complete();
  }
  return { caller, upload, sendAll, readUsage, keyframeUsage: await readUsage() };
}

test('a keyframe lets the day be curated before the body arrives', async () => {
  const { caller } = await createScenario();
  expect(await readAsset(caller)).toMatchObject({ uploadState: 'uploading', isAnalyzed: true });
  expect(getServer().context.tasks).toMatchObject([{ type: 'curateDay' }]);
});

test('the body is accepted after the job has ended', async () => {
  const { caller, sendAll, keyframeUsage } = await createScenario();
  await getAssetReferences(caller, 'asset-1').asset.update({ jobId: null, isCurated: true });
  await sendAll();
  expect((await readVideoBody(caller, 'asset-1'))?.equals(video)).toBe(true);
  expect(await readAsset(caller)).toMatchObject({
    uploadState: 'uploaded',
    storedBytes: (keyframeUsage.storedBytes ?? 0) + video.length,
  });
});

test('repeating every request changes nothing', async () => {
  const { sendAll, readUsage } = await createScenario();
  await sendAll();
  const usage = await readUsage();
  expect((await sendAll()).status).toBe(200);
  expect(await readUsage()).toEqual(usage);
});

test('a stored chunk cannot be overwritten', async () => {
  const { caller, upload, sendAll } = await createScenario();
  await sendAll();
  await upload.putChunk(1, Buffer.alloc(100));
  expect((await readVideoBody(caller, 'asset-1'))?.equals(video)).toBe(true);
});

test('an upload with a missing chunk does not complete, and names the chunk', async () => {
  const { upload } = await createScenario();
  await upload.open();
  await upload.putChunk(1);
  expect((await upload.complete()).reason).toBe('upload-incomplete');
  expect((await upload.getProgress()).json).toEqual({ missingChunkIndexes: [0] });
});

test('a different transcode replaces an unfinished upload', async () => {
  const { caller, upload, readUsage, keyframeUsage } = await createScenario();
  await upload.open();
  await upload.putChunk(1);
  await caller.describeUpload(createVideoBytes(2, 50)).open();
  expect(await readUsage()).toEqual({
    keys: keyframeUsage.keys,
    storedBytes: (keyframeUsage.storedBytes ?? 0) + 50,
  });
});

test('U10: an edit removes the old body and awaits a new one', async () => {
  const { caller, upload, sendAll } = await createScenario();
  await sendAll();
  await caller.putImage(await createJpeg(2), { revision: { version: 2 } });
  expect(await listObjectKeys(caller)).toHaveLength(1);
  expect((await readAsset(caller))?.uploadState).toBe('uploading');
  expect((await upload.open({ version: 1 })).reason).toBe('asset-not-accepted');
});

test('skipping a video releases its chunks and quota', async () => {
  const { caller, upload, readUsage, keyframeUsage } = await createScenario();
  await upload.open();
  await upload.putChunk(1);
  await setUploadState(caller, { assetId: 'asset-1', uploadState: 'skipped' });
  expect(await readUsage()).toEqual(keyframeUsage);
});

describe('a refusal is typed and stores nothing', () => {
  test.each<[string, string, number, Buffer, Record<string, string>?]>([
    ['an index past the end', 'chunk-out-of-range', 2, Buffer.alloc(100)],
    ['a chunk of the wrong length', 'chunk-out-of-range', 1, Buffer.alloc(99)],
    ['a negative index', 'invalid-request', -1, Buffer.alloc(100)],
    ['an oversized chunk', 'too-large', 0, Buffer.alloc(CHUNK_BYTES + 1)],
    ['a file that is no MP4', 'unsupported-type', 0, Buffer.alloc(CHUNK_BYTES)],
    [
      'a corrupted chunk',
      'checksum-mismatch',
      1,
      Buffer.alloc(100),
      { [CHECKSUM_HEADER]: '0'.repeat(64) },
    ],
  ])('%s: %s', async (_name, reason, chunkIndex, body, headers = {}) => {
    const { caller, upload, keyframeUsage } = await createScenario();
    await upload.open();
    expect((await upload.putChunk(chunkIndex, body, headers)).reason).toBe(reason);
    expect(await listObjectKeys(caller)).toEqual(keyframeUsage.keys);
  });

  test('chunks that do not match the SHA-256 of the file', async () => {
    const { sendAll, readUsage, keyframeUsage } = await createScenario(video, '0'.repeat(64));
    expect((await sendAll()).reason).toBe('checksum-mismatch');
    expect(await readUsage()).toEqual(keyframeUsage);
  });

  test('an oversized video, before its first chunk', async () => {
    const { upload, readUsage, keyframeUsage } = await createScenario();
    expect((await upload.open({ size: MAX_VIDEO_BYTES + 1 })).reason).toBe('too-large');
    expect((await upload.putChunk(0)).reason).toBe('upload-not-found');
    expect(await readUsage()).toEqual(keyframeUsage);
  });

  test('a video that exceeds the quota', async () => {
    const { caller, upload, readUsage, keyframeUsage } = await createScenario();
    await registerAsset(caller, { id: 'large', storedBytes: ACCOUNT_QUOTA_BYTES - video.length });
    expect((await upload.open()).reason).toBe('quota-exceeded');
    expect(await readUsage()).toEqual(keyframeUsage);
  });

  test.each([
    ['a video without a keyframe', { kind: 'video' as const }],
    ['a photo', { isAnalyzed: true }],
  ])('a body for %s', async (_name, overrides) => {
    const caller = await createCaller();
    await registerAsset(caller, overrides);
    expect((await caller.describeUpload(video).open()).reason).toBe('asset-not-accepted');
  });
});

describe('removeAbandonedChunks', () => {
  async function runAfterDays(dayCount: number) {
    getServer().context.advanceClock(dayCount * DAY_MS);
    await removeAbandonedChunks(getServer().context);
  }

  test('removes an upload seven days after its last chunk', async () => {
    const { caller, upload, readUsage, keyframeUsage } = await createScenario();
    await upload.open();
    await runAfterDays(5);
    await upload.putChunk(1);
    await runAfterDays(5);
    expect(await listObjectKeys(caller)).toHaveLength(2);
    await runAfterDays(3);
    expect(await readUsage()).toEqual(keyframeUsage);
  });

  test('keeps a finished video', async () => {
    const { caller, sendAll } = await createScenario();
    await sendAll();
    await runAfterDays(30);
    expect((await readVideoBody(caller, 'asset-1'))?.equals(video)).toBe(true);
  });
});
