import {
  advanceTime,
  buildPhotos,
  buildVideo,
  createQueueScenario,
  getAssetId,
} from '@dev/testing/upload/createQueueScenario';
import { IMAGE_BYTES, VIDEO_BYTES } from '@dev/testing/upload/createSimulatedMedia';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/localDate';
import { CHUNK_BYTES, MEBIBYTE } from '@domain/uploadLimits';
import { countBy, delay, range } from 'es-toolkit';
import { MediaError } from '@/services/MediaProcessor';
import { PHOTO_TIMEOUT_MS } from './prepareMedia';
import { getBackoffMs, MAX_ATTEMPT_COUNT, QUICK_ATTEMPT_COUNT } from './retryPolicy';

describe('an unreadable photo', () => {
  function createScenario(photoCount: number) {
    const scenario = createQueueScenario(buildPhotos(photoCount));
    scenario.media.beforeWrite = ({ localId }) => {
      if (localId === 'photo-1') throw new MediaError('unreadable', 'The file is corrupt.');
    };
    return scenario;
  }

  test('U1: the other 989 finish, and the one is listed with its reason', async () => {
    const scenario = createScenario(990);
    const app = await scenario.launch();
    expect(countBy(scenario.getUploadStates(), String)).toEqual({ uploaded: 989, failed: 1 });
    expect(app.getStatus()).toMatchObject({
      phase: 'idle',
      uploadedCount: 989,
      problems: [{ assetId: getAssetId('photo-1'), reason: 'unreadable' }],
    });
  });

  test('U1: Retry uploads it once it is readable', async () => {
    const scenario = createScenario(2);
    const app = await scenario.launch();
    scenario.media.beforeWrite = () => delay(100);
    app.uploads.retry(getAssetId('photo-1'));
    await advanceTime(1_000);
    expect(scenario.getUploadStates()).toEqual(['uploaded', 'uploaded']);
    expect(app.getStatus().problems).toEqual([]);
  });

  test('U1: a Skip while offline reaches the server after a restart', async () => {
    const scenario = createScenario(2);
    const app = await scenario.launch();
    scenario.connection$.set('offline');
    app.uploads.skip(getAssetId('photo-1'));
    expect(app.getStatus().problems).toEqual([]);
    app.kill();
    scenario.connection$.set('wifi');
    await scenario.launch();
    expect(scenario.getUploadStates()).toEqual(['uploaded', 'skipped']);
  });

  test('the report of its failure is retried until the server takes it', async () => {
    const scenario = createScenario(2);
    const { setUploadState } = scenario.handlers;
    scenario.handlers.setUploadState = undefined;
    await scenario.launch(HOUR_MS);
    scenario.handlers.setUploadState = setUploadState;
    await advanceTime(2 * MINUTE_MS);
    expect(scenario.getUploadStates()).toEqual(['uploaded', 'failed']);
  });

  test('a later job tries it again', async () => {
    const scenario = createScenario(2);
    await scenario.launch();
    scenario.media.beforeWrite = () => {};
    scenario.updateAsset(getAssetId('photo-1'), { jobId: 'job-2', uploadState: 'pending' });
    await advanceTime(1_000);
    expect(scenario.getUploadStates()).toEqual(['uploaded', 'uploaded']);
  });
});

test('U2: a refused video is sent once, even across a restart, and the queue goes on', async () => {
  const scenario = createQueueScenario([buildVideo('large'), buildVideo('small')]);
  scenario.store.behavior = (assetId, part) =>
    assetId === getAssetId('large') && part === 'video' ? 'refuse' : 'normal';
  (await scenario.launch(DAY_MS)).kill();
  const app = await scenario.launch(DAY_MS);

  expect(countBy(scenario.getAttempts(), String)['large video']).toBe(1);
  expect(scenario.getUploadStates()).toEqual(['failed', 'uploaded']);
  expect(app.getStatus().problems).toEqual([{ assetId: getAssetId('large'), reason: 'too-large' }]);
  expect(scenario.media.files.size).toBe(0);
});

describe('repeated failures', () => {
  test('U3: attempts are capped, and accepted bytes are never sent again', async () => {
    const scenario = createQueueScenario([buildVideo()]);
    const { store } = scenario;
    store.behavior = () => (store.receivedBytes > 3 * CHUNK_BYTES ? 'fail' : 'normal');
    const app = await scenario.launch(30 * DAY_MS);
    expect(countBy(scenario.getAttempts(), String)['video video']).toBe(MAX_ATTEMPT_COUNT);
    expect(app.getStatus().problems).toMatchObject([{ reason: 'unreachable' }]);

    store.behavior = 'normal';
    app.uploads.retry(getAssetId('video'));
    await advanceTime(1_000);
    expect(scenario.getUploadStates()).toEqual(['uploaded']);
    expect(store.receivedBytes).toBe(IMAGE_BYTES + VIDEO_BYTES);
  });

  test('a video that fails after every chunk is neither given up nor slowed down', async () => {
    const scenario = createQueueScenario([buildVideo()]);
    let callCount = 0;
    scenario.store.behavior = () => (callCount++ % 2 ? 'fail' : 'normal');
    await scenario.launch(15_000);
    expect(scenario.getUploadStates()).toEqual(['uploaded']);
    expect(scenario.statuses.flatMap(({ problems }) => problems)).toEqual([]);
  });

  test('backoff doubles, is jittered and has a cap', () => {
    const sampleDelays = (failureCount: number) => range(50).map(() => getBackoffMs(failureCount));
    expect(Math.max(...sampleDelays(2))).toBeLessThanOrEqual(Math.min(...sampleDelays(3)));
    expect(new Set(sampleDelays(2)).size).toBeGreaterThan(1);
    expect(Math.max(...sampleDelays(100))).toBeLessThanOrEqual(MINUTE_MS);
  });

  test('being offline uses up no attempts', async () => {
    const scenario = createQueueScenario(buildPhotos(1));
    scenario.store.behavior = 'fail';
    const app = await scenario.launch(0);
    for (const _ of range(2 * QUICK_ATTEMPT_COUNT)) {
      // Each request fails a moment before the system reports the lost connection.
      scenario.connection$.set('wifi');
      await advanceTime(300);
      scenario.connection$.set('offline');
      await advanceTime(DAY_MS);
    }
    expect(scenario.getAttempts()).toHaveLength(2 * QUICK_ATTEMPT_COUNT);
    expect(app.getStatus()).toMatchObject({ phase: 'offline', problems: [] });
  });
});

describe('an outage', () => {
  test('is probed with few requests and fails no asset of a large batch', async () => {
    const scenario = createQueueScenario(buildPhotos(100));
    scenario.store.behavior = 'fail';
    const app = await scenario.launch(HOUR_MS);
    expect(scenario.getAttempts().length).toBeLessThan(150);
    expect(app.getStatus().problems).toEqual([]);

    scenario.store.behavior = 'normal';
    await advanceTime(2 * MINUTE_MS);
    expect(countBy(scenario.getUploadStates(), String)).toEqual({ uploaded: 100 });
  });

  test('strands no asset whose attempts it exhausted', async () => {
    const scenario = createQueueScenario(buildPhotos(3));
    scenario.store.behavior = 'fail';
    const firstApp = await scenario.launch(2 * DAY_MS);
    expect(scenario.getUploadStates()).toEqual(['failed', 'failed', 'failed']);
    firstApp.kill();

    scenario.store.behavior = 'normal';
    const app = await scenario.launch(DAY_MS);
    expect(scenario.getUploadStates()).toEqual(['uploaded', 'uploaded', 'uploaded']);
    expect(app.getStatus().problems).toEqual([]);
  });
});

describe('a full phone', () => {
  test('U5: the queue pauses, says so, and goes on when space is freed', async () => {
    const scenario = createQueueScenario(buildPhotos(20));
    scenario.media.capacityBytes = MEBIBYTE;
    const app = await scenario.launch(HOUR_MS);
    expect(app.getStatus()).toMatchObject({ phase: 'storage-full', totalCount: 20, problems: [] });

    scenario.media.capacityBytes = 500 * MEBIBYTE;
    await advanceTime(MINUTE_MS);
    expect(app.getStatus()).toMatchObject({ phase: 'idle', uploadedCount: 20 });
  });

  test('U5: a transcode that runs out of space is not repeated while nothing is freed', async () => {
    const scenario = createQueueScenario([buildVideo()]);
    scenario.media.beforeWrite = ({ outputPath }) => {
      if (outputPath.endsWith('.mp4')) throw new MediaError('storage-full', 'No space is left.');
    };
    const app = await scenario.launch(HOUR_MS);
    expect(app.getStatus().phase).toBe('storage-full');
    expect(scenario.media.transcodeCount).toBe(1);
  });
});

test('U7: a cloud download times out, is listed as such, and is retried later', async () => {
  const scenario = createQueueScenario(buildPhotos(2));
  scenario.media.beforeWrite = async ({ localId, signal }) => {
    if (localId !== 'photo-0') return;
    await delay(DAY_MS, { signal }).catch(() => {});
    throw new MediaError('cloud-unavailable', 'The download was aborted.');
  };
  const app = await scenario.launch(PHOTO_TIMEOUT_MS + 1_000);
  expect(scenario.getUploadStates()).toEqual(['failed', 'uploaded']);
  expect(app.getStatus().problems).toMatchObject([{ reason: 'cloud-unavailable' }]);

  scenario.media.beforeWrite = () => {};
  await advanceTime(HOUR_MS);
  expect(scenario.getUploadStates()).toEqual(['uploaded', 'uploaded']);
});

test('a transcode that fails in the background is tried again', async () => {
  const scenario = createQueueScenario([buildVideo()]);
  scenario.isForeground$.set(false);
  scenario.media.beforeWrite = ({ outputPath }) => {
    if (outputPath.endsWith('.mp4')) throw new MediaError('unreadable', 'The encoder is gone.');
  };
  await scenario.launch();
  scenario.media.beforeWrite = () => {};
  await advanceTime(HOUR_MS);
  expect(scenario.getUploadStates()).toEqual(['uploaded']);
});
