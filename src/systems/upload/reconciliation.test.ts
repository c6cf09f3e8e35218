import { buildUser } from '@dev/testing/factories';
import {
  advanceTime,
  buildAssetOfItem,
  buildPhotos,
  buildVideo,
  createQueueScenario,
  getAssetId,
} from '@dev/testing/upload/createQueueScenario';
import { IMAGE_BYTES, VIDEO_BYTES } from '@dev/testing/upload/createSimulatedMedia';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/localDate';

type Scenario = ReturnType<typeof createQueueScenario>;

/** Returns a scenario that is about half way through the body of one video. */
async function launchDuringVideo() {
  const scenario = createQueueScenario([buildVideo()]);
  scenario.store.behavior = 'slow';
  const app = await scenario.launch(5_500);
  expect(scenario.media.files.size).toBe(1);
  return { scenario, app };
}

async function modifyFirstItem({ roll, media }: Scenario, pixels?: string) {
  roll.state.items = roll.state.items.map((item, index) => {
    if (index === 0 && pixels) media.edits.set(item.localId, pixels);
    return index === 0 ? { ...item, modifiedAt: item.modifiedAt + 1 } : item;
  });
  roll.notifyChange();
  await advanceTime(MINUTE_MS);
}

describe('a restart', () => {
  test('resumes a video from its kept file', async () => {
    const { scenario, app } = await launchDuringVideo();
    app.kill();
    await scenario.launch(MINUTE_MS);
    expect(scenario.getUploadStates()).toEqual(['uploaded']);
    expect(scenario.store.receivedBytes).toBe(IMAGE_BYTES + VIDEO_BYTES);
  });

  test('transcodes again if the system purged the file', async () => {
    const { scenario, app } = await launchDuringVideo();
    app.kill();
    scenario.media.files.clear();
    await scenario.launch(MINUTE_MS);
    expect(scenario.getUploadStates()).toEqual(['uploaded']);
  });

  test('starts the upload again if the server dropped its chunks', async () => {
    const { scenario, app } = await launchDuringVideo();
    app.kill();
    await scenario.store.removeAll();
    await scenario.launch(MINUTE_MS);
    expect(scenario.getUploadStates()).toEqual(['uploaded']);
    expect(scenario.media.transcodeCount).toBe(1);
  });

  test('waits for the server, so a transfer that ended after the kill is not repeated', async () => {
    const scenario = createQueueScenario(buildPhotos(1), { connection: 'cellular' });
    (await scenario.launch()).kill();
    scenario.connection$.set('wifi');
    scenario.server.setOnline(false);
    scenario.updateAsset(getAssetId('photo-0'), { uploadState: 'uploaded', isAnalyzed: true });
    await scenario.launch();
    scenario.server.setOnline(true);
    await advanceTime(MINUTE_MS);
    expect(scenario.getAttempts()).toEqual([]);
  });
});

test('a listener that lags behind the replies causes no second transfer', async () => {
  const scenario = createQueueScenario([buildVideo(), ...buildPhotos(1)]);
  const app = await scenario.launch(0);
  scenario.server.setOnline(false);
  await advanceTime(MINUTE_MS);
  app.uploads.resume();
  await advanceTime(MINUTE_MS);
  expect(scenario.getAttempts().sort()).toEqual(['photo-0 image', 'video image', 'video video']);
});

test('a reinstall sends only what is missing, old chapter photos included', async () => {
  const scenario = createQueueScenario(buildPhotos(20, 30 * DAY_MS));
  scenario.store.behavior = 'slow';
  (await scenario.launch(1_500)).kill();
  scenario.storedValues.clear();
  // The first scan ends before the server has said which old photos it needs.
  scenario.server.setOnline(false);
  await scenario.launch();
  scenario.server.setOnline(true);
  await advanceTime(MINUTE_MS);

  expect(new Set(scenario.getUploadStates())).toEqual(new Set(['uploaded']));
  expect(scenario.store.receivedBytes).toBe(20 * IMAGE_BYTES);
});

describe('a new phone', () => {
  function createScenario() {
    const items = buildPhotos(3, 30 * DAY_MS);
    const assets = items.map((item, index) =>
      buildAssetOfItem(item, {
        id: `oldphone-${index}`,
        localId: `old-${index}`,
        version: item.modifiedAt - 1,
        ...(index === 0 && { uploadState: 'uploaded', isAnalyzed: true, isCurated: true }),
      })
    );
    return createQueueScenario(items.slice(0, 2), { documents: { assets } });
  }

  test('sends a restored photo only if it is missing, and leaves other photos alone', async () => {
    const scenario = createScenario();
    const app = await scenario.launch(MINUTE_MS);
    expect(scenario.getAttempts()).toEqual(['oldphone-1 image']);
    expect(scenario.getUploadStates()).toEqual(['uploaded', 'uploaded', 'pending']);
    expect(app.getStatus()).toMatchObject({ phase: 'idle', problems: [] });
  });

  test('U10: sends a restored photo when it is edited afterwards', async () => {
    const scenario = createScenario();
    await scenario.launch(MINUTE_MS);
    await modifyFirstItem(scenario, 'cropped');
    expect(scenario.getAttempts()).toContain('oldphone-0 image');
  });
});

describe('a modified original', () => {
  async function launchCurated(items = buildPhotos(1)) {
    const scenario = createQueueScenario(items);
    await scenario.launch();
    for (const { id } of scenario.server.documents.assets) {
      scenario.updateAsset(id, { isCurated: true, jobId: null });
    }
    scenario.store.attempts.length = 0;
    return scenario;
  }

  test('U10: an edited photo is sent once more, without a job', async () => {
    const scenario = await launchCurated();
    await modifyFirstItem(scenario, 'cropped');
    expect(scenario.getAttempts()).toEqual(['photo-0 image']);
    expect(scenario.server.documents.assets[0]?.version).toBe(
      scenario.roll.state.items[0]?.modifiedAt
    );
    expect(scenario.calls.map(({ method }) => method)).toEqual(['openAccount']);
  });

  test('U10: an edited video sends both parts again', async () => {
    const scenario = await launchCurated([buildVideo()]);
    await modifyFirstItem(scenario, 'trimmed');
    expect(scenario.getAttempts()).toEqual(['video image', 'video video']);
  });

  test('a new modification time with the same pixels sends nothing', async () => {
    const scenario = await launchCurated([buildVideo()]);
    await modifyFirstItem(scenario);
    expect(scenario.getAttempts()).toEqual([]);
    expect(scenario.statuses.at(-1)?.phase).toBe('idle');
  });
});

describe('an original that the library does not list', () => {
  test('is skipped, and never read, once it is deleted or hidden', async () => {
    const scenario = createQueueScenario(buildPhotos(2));
    scenario.roll.state.items.pop();
    const app = await scenario.launch();
    expect(scenario.getAttempts()).toEqual(['photo-0 image']);
    expect(scenario.getUploadStates()).toEqual(['uploaded', 'skipped']);
    expect(app.getStatus().problems).toEqual([]);
  });

  test('is a problem under limited access, until the user adds it', async () => {
    const scenario = createQueueScenario(buildPhotos(1), { access: 'limited' });
    const items = scenario.roll.state.items.splice(0);
    const app = await scenario.launch();
    expect(app.getStatus().problems).toMatchObject([{ reason: 'missing' }]);

    scenario.roll.state.items = items;
    scenario.roll.notifyChange();
    await advanceTime(1_000);
    expect(scenario.getUploadStates()).toEqual(['uploaded']);
  });

  test('stays pending while photo access is denied', async () => {
    const scenario = createQueueScenario(buildPhotos(1), { access: 'denied' });
    await scenario.launch(HOUR_MS);
    expect(scenario.getUploadStates()).toEqual(['pending']);
  });
});

describe('temporary files', () => {
  test('U6: each is removed when its upload ends', async () => {
    const scenario = createQueueScenario([buildVideo(), ...buildPhotos(300)]);
    await scenario.launch();
    expect(scenario.media.maxFileCount).toBeLessThanOrEqual(10);
    expect(scenario.media.files.size).toBe(0);
  });

  test('U6: a launch removes all but the video that it will resume', async () => {
    const { scenario, app } = await launchDuringVideo();
    app.kill();
    const expectedPaths = [...scenario.media.files.keys()];
    scenario.media.files.set('uploads/leftover.jpg', { size: 1, content: '' });
    scenario.connection$.set('offline');
    await scenario.launch();
    expect([...scenario.media.files.keys()]).toEqual(expectedPaths);
  });

  test.each<[string, (context: Awaited<ReturnType<typeof launchDuringVideo>>) => void]>([
    ['sign-out', ({ app }) => app.signOut()],
    ['Skip', ({ app }) => app.uploads.skip(getAssetId('video'))],
    [
      'a cancelled job',
      ({ scenario }) => scenario.updateAsset(getAssetId('video'), { jobId: null }),
    ],
    [
      'the deletion of all media',
      ({ scenario }) => scenario.server.update({ user: buildUser({ isDeletingMedia: true }) }),
    ],
  ])('%s stops the transfer and removes its file', async (_name, interrupt) => {
    const context = await launchDuringVideo();
    const { store, media, background } = context.scenario;
    const { receivedBytes } = store;
    interrupt(context);
    await advanceTime(HOUR_MS);
    expect(store.receivedBytes).toBe(receivedBytes);
    expect(media.files.size).toBe(0);
    expect(background).toEqual({ isScheduled: false, progress: null });
  });
});
