import { buildJob, buildUser } from '@dev/testing/factories';
import {
  advanceTime,
  buildPhotos,
  buildVideo,
  createQueueScenario,
  getAssetId,
} from '@dev/testing/upload/createQueueScenario';
import { IMAGE_BYTES, VIDEO_BYTES } from '@dev/testing/upload/createSimulatedMedia';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/localDate';
import { CHUNK_BYTES } from '@domain/uploadLimits';
import { delay } from 'es-toolkit';
import { CONCURRENCY } from './createUploadRunner';

test('the newest day goes first, and every image precedes every video body', async () => {
  const scenario = createQueueScenario([buildVideo(), ...buildPhotos(20, DAY_MS / 2)]);
  scenario.server.documents.assets.reverse();
  await scenario.launch();

  const attempts = scenario.getAttempts();
  expect(attempts.filter((attempt) => attempt.startsWith('photo'))).toEqual(
    buildPhotos(20).map(({ localId }) => `${localId} image`)
  );
  expect(attempts.at(-1)).toBe('video video');
  expect(new Set(scenario.getUploadStates())).toEqual(new Set(['uploaded']));
});

test('nothing is sent for a photo that no open job holds', async () => {
  const scenario = createQueueScenario(buildPhotos(2));
  scenario.server.documents.assets.pop();
  scenario.updateAsset(getAssetId('photo-0'), { jobId: null });
  await scenario.launch(HOUR_MS);
  expect(scenario.getAttempts()).toEqual([]);
});

test('preparation overlaps the transfers, and both are bounded', async () => {
  const scenario = createQueueScenario(buildPhotos(40));
  scenario.store.behavior = 'slow';
  scenario.media.beforeWrite = () => delay(100);
  await scenario.launch(MINUTE_MS);

  const sendingCounts = scenario.statuses.map(
    ({ active }) => active.filter(({ stage }) => stage === 'sending').length
  );
  expect(Math.max(...sendingCounts)).toBe(CONCURRENCY.image.sending);
  expect(scenario.media.maxFileCount).toBe(CONCURRENCY.image.sending + CONCURRENCY.image.preparing);
});

test('the most detailed keyframe is the one that is sent', async () => {
  const scenario = createQueueScenario([buildVideo()]);
  scenario.media.getImageBytes = ({ timeSec }) => (timeSec === 8 ? 2_000 : 1_000);
  await scenario.launch();
  expect(scenario.store.receivedBytes).toBe(2_000 + VIDEO_BYTES);
});

describe('mobile data', () => {
  const createScenario = () =>
    createQueueScenario([buildVideo(), ...buildPhotos(2)], { connection: 'cellular' });

  test('nothing is sent until it is allowed, and the status states the size', async () => {
    const scenario = createScenario();
    const app = await scenario.launch(HOUR_MS);
    expect(scenario.getAttempts()).toEqual([]);
    expect(app.getStatus()).toMatchObject({
      phase: 'waiting-for-wifi',
      mobileDataBytes: 3 * IMAGE_BYTES,
    });
  });

  test('once allowed, it carries photos and keyframes but no video body', async () => {
    const scenario = createScenario();
    const app = await scenario.launch();
    app.account.settings$.allowsMobileData.set(true);
    await advanceTime(HOUR_MS);
    expect(scenario.getUploadStates()).toEqual(['uploading', 'uploaded', 'uploaded']);
    expect(app.getStatus()).toMatchObject({ phase: 'waiting-for-wifi', mobileDataBytes: 0 });
  });

  test('U4: a video stops within one chunk of leaving Wi-Fi, and resumes on Wi-Fi', async () => {
    const scenario = createQueueScenario([buildVideo()]);
    scenario.store.behavior = 'slow';
    const app = await scenario.launch(5_500);
    app.account.settings$.allowsMobileData.set(true);
    const bytesOnWifi = scenario.store.receivedBytes;
    expect(bytesOnWifi).toBeGreaterThan(CHUNK_BYTES);

    scenario.connection$.set('cellular');
    await advanceTime(HOUR_MS);
    expect(scenario.store.receivedBytes).toBe(bytesOnWifi);

    scenario.connection$.set('wifi');
    await advanceTime(MINUTE_MS);
    expect(scenario.getUploadStates()).toEqual(['uploaded']);
    expect(scenario.store.receivedBytes).toBe(IMAGE_BYTES + VIDEO_BYTES);
  });
});

test('a pause stops the transfers and outlasts a restart', async () => {
  const scenario = createQueueScenario(buildPhotos(20));
  scenario.store.behavior = 'slow';
  const firstApp = await scenario.launch(1_500);
  firstApp.uploads.pause();
  const { receivedBytes } = scenario.store;
  await advanceTime(MINUTE_MS);
  firstApp.kill();

  const app = await scenario.launch(MINUTE_MS);
  expect(app.getStatus()).toMatchObject({ phase: 'paused', active: [], totalCount: 20 });
  expect(scenario.store.receivedBytes).toBe(receivedBytes);
  app.uploads.resume();
  await advanceTime(MINUTE_MS);
  expect(app.getStatus()).toMatchObject({ phase: 'idle', uploadedCount: 20, fraction: 1 });
});

describe('progress', () => {
  test('never goes back through new work, failures and a restart', async () => {
    const scenario = createQueueScenario([buildVideo(), ...buildPhotos(60)]);
    const allAssets = scenario.server.documents.assets;
    scenario.server.documents.assets = allAssets.slice(0, 30);
    scenario.store.behavior = 'slow';
    const firstApp = await scenario.launch(3_500);
    scenario.server.update({
      assets: [...scenario.server.documents.assets, ...allAssets.slice(30)],
    });
    scenario.store.behavior = 'fail';
    await advanceTime(2_000);
    scenario.store.behavior = 'slow';
    await advanceTime(4_000);
    firstApp.kill();
    await scenario.launch(MINUTE_MS);

    for (const key of ['fraction', 'uploadedCount'] as const) {
      const values = scenario.statuses.map((status) => status[key]);
      expect(values).toEqual([...values].sort((a, b) => a - b));
    }
    expect(scenario.statuses.at(-1)).toMatchObject({
      fraction: 1,
      uploadedCount: 61,
      totalCount: 61,
    });
  });

  test('the time left follows the measured rate', async () => {
    const scenario = createQueueScenario(buildPhotos(60 * CONCURRENCY.image.sending));
    scenario.store.behavior = 'slow';
    const app = await scenario.launch(1_000);
    expect(app.getStatus().secondsLeft).toBeNull();
    await advanceTime(19_000);
    expect(app.getStatus().secondsLeft).toBeCloseTo(40, -1);
  });

  test('a later batch starts from zero', async () => {
    const scenario = createQueueScenario(buildPhotos(3));
    scenario.updateAsset(getAssetId('photo-0'), { jobId: null });
    const app = await scenario.launch();
    scenario.store.behavior = 'slow';
    scenario.updateAsset(getAssetId('photo-0'), { jobId: 'job-2' });
    await advanceTime(500);
    expect(app.getStatus()).toMatchObject({ uploadedCount: 0, totalCount: 1, fraction: 0 });
  });
});

describe('background work', () => {
  test('the task and the notification last as long as the uploads', async () => {
    const scenario = createQueueScenario(buildPhotos(10));
    scenario.store.behavior = 'slow';
    await scenario.launch(500);
    expect(scenario.background).toEqual({
      isScheduled: true,
      progress: { uploadedCount: 0, totalCount: 10 },
    });
    await advanceTime(MINUTE_MS);
    expect(scenario.background).toEqual({ isScheduled: false, progress: null });
  });

  test("a subscriber's task stays scheduled, to find new photos", async () => {
    const user = buildUser({ entitlement: { live: true, expiresAt: null } });
    const scenario = createQueueScenario([], { documents: { user } });
    await scenario.launch();
    expect(scenario.background.isScheduled).toBe(true);
  });

  test("waitUntilIdle waits for a new job's assets to reach the listener", async () => {
    const scenario = createQueueScenario(buildPhotos(1));
    const assets = scenario.server.documents.assets.splice(0);
    const app = await scenario.launch();
    app.collections.jobs.put(buildJob());
    const states = app.uploads.waitUntilIdle().then(scenario.getUploadStates);
    await advanceTime(5_000);
    scenario.server.update({ assets });
    await advanceTime(1_000);
    expect(await states).toEqual(['uploaded']);
  });

  test.each([
    ['wifi', ['uploaded', 'uploaded']],
    ['cellular', ['pending', 'pending']],
    ['offline', ['pending', 'pending']],
  ] as const)('waitUntilIdle on %s resolves with the states %j', async (connection, expected) => {
    const scenario = createQueueScenario([buildVideo(), ...buildPhotos(1)], { connection });
    scenario.store.behavior = 'slow';
    const app = await scenario.launch(0);
    const states = app.uploads.waitUntilIdle().then(scenario.getUploadStates);
    await advanceTime(MINUTE_MS);
    expect(await states).toEqual(expected);
  });
});
