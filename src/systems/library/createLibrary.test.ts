import { buildCameraRollItem } from '@dev/testing/createFakeCameraRoll';
import { FAKE_DEVICE_HASH } from '@dev/testing/createFakeServices';
import { buildAsset } from '@dev/testing/factories';
import { startFakeSession } from '@dev/testing/startFakeSession';
import { createAssetId } from '@domain/asset';
import { DAY_MS, HOUR_MS } from '@domain/localDate';
import { when } from '@legendapp/state';
import { range } from 'es-toolkit';

const getLocalIds = (library) => library.getAssets().map((asset) => asset.localId);
const buildItems = (count, intervalMs) =>
  range(count).map((index) =>
    buildCameraRollItem({ localId: `local-${index}`, capturedAt: Date.now() - index * intervalMs })
  );

describe('eligibility', () => {
  const items = ['camera', 'screenshot', 'messaging', 'export'].map((origin, index) =>
    buildCameraRollItem({ localId: origin, origin, capturedAt: Date.now() - index * HOUR_MS })
  );

  test("screenshots, received images and Dayroll's exports are left out", async () => {
    const { session } = await startFakeSession({ items });
    expect(getLocalIds(session.library)).toEqual(['camera']);
  });

  test('received images are included once the user asks for them', async () => {
    const { session } = await startFakeSession({ items });
    session.account.settings$.includesMessagingAlbums.set(true);
    await when(() => session.library.getAssets().length > 1);
    expect(getLocalIds(session.library)).toEqual(['camera', 'messaging']);
  });
});

test.each([null, 0])("C3: with capturedAt=%s the file's date is used", async (capturedAt) => {
  const modifiedAt = Date.now() - DAY_MS;
  const { session } = await startFakeSession({
    items: [buildCameraRollItem({ capturedAt, modifiedAt })],
  });
  expect(session.library.getAssets()[0].takenAt).toBe(modifiedAt);
});

test('C6: a photo that is hidden later has no local id', async () => {
  const { session, roll } = await startFakeSession({ items: [buildCameraRollItem()] });
  roll.state.items = [];
  await session.library.rescan();
  expect(session.library.getLocalId(createAssetId(FAKE_DEVICE_HASH, 'local-1'))).toBeNull();
});

test('a library change triggers a rescan', async () => {
  const { session, roll } = await startFakeSession();
  roll.state.items = [buildCameraRollItem()];
  roll.notifyChange();
  await when(() => session.library.getAssets().length > 0);
  expect(getLocalIds(session.library)).toEqual(['local-1']);
});

test('revoked access is noticed on return to the foreground', async () => {
  const { session, roll, isForeground$ } = await startFakeSession();
  isForeground$.set(false);
  roll.state.access = 'denied';
  isForeground$.set(true);
  await when(() => session.library.access$.get() !== 'granted');
  expect(session.library.access$.get()).toBe('denied');
});

test('an edited photo keeps its id and changes its version', async () => {
  const { session, roll } = await startFakeSession({ items: [buildCameraRollItem()] });
  const [{ id }] = session.library.getAssets();
  roll.state.items = [{ ...roll.state.items[0], modifiedAt: 1_800_000_000_000 }];
  await session.library.rescan();
  expect(session.library.getAssets()).toMatchObject([{ id, version: 1_800_000_000_000 }]);
});

describe('U12: a library of 50,000 assets', () => {
  const items = buildItems(50_000, HOUR_MS);

  test('offers the last 14 days before the rest is listed', async () => {
    const { session, roll } = await startFakeSession({ access: 'undetermined', items });
    roll.state.access = 'granted';
    const countsAtFirstResult = when(
      () => session.curation.getLiveAssets().length > 0,
      () => [session.curation.getLiveAssets().length, session.library.getItemCount()]
    );
    await session.library.rescan();
    const [liveCount, listedCount] = await countsAtFirstResult;
    expect(liveCount).toBeGreaterThanOrEqual(14 * 24);
    expect(listedCount).toBe(1000);
  });

  test('reads no details of old assets', async () => {
    const { session } = await startFakeSession({ items });
    expect(session.library.getItemCount()).toBe(50_000);
    expect(session.library.getAssets().length).toBeLessThanOrEqual(16 * 24);
  });
});

test('scanHistory makes old assets available', async () => {
  const { session } = await startFakeSession({ items: buildItems(600, DAY_MS) });
  await session.library.scanHistory();
  expect(session.library.getAssets()).toHaveLength(600);
});

test('a rescan of an unchanged library writes nothing', async () => {
  const { session, storedValues } = await startFakeSession({ items: buildItems(50, DAY_MS) });
  storedValues.clear();
  await session.library.rescan();
  expect([...storedValues.keys()]).toEqual([]);
});

describe('on a new phone', () => {
  const capturedAt = Date.now() - DAY_MS;
  const items = [buildCameraRollItem({ localId: 'restored', capturedAt })];
  const uploadedAsset = buildAsset({
    id: 'old-phone-1',
    takenAt: capturedAt,
    jobId: null,
    isCurated: true,
    uploadState: 'uploaded',
  });

  test('a restored photo is relinked to its asset', async () => {
    const { session } = await startFakeSession({ items, documents: { assets: [uploadedAsset] } });
    expect(session.library.getLocalId('old-phone-1')).toBe('restored');
  });

  test('a restored photo is not charged again', async () => {
    const { session } = await startFakeSession({ items, documents: { assets: [uploadedAsset] } });
    expect(session.curation.getChargeableAssets(session.library.getAssets())).toEqual([]);
  });

  test('a photo of another size is not relinked', async () => {
    const assets = [{ ...uploadedAsset, width: 1000 }];
    const { session } = await startFakeSession({ items, documents: { assets } });
    expect(session.library.getLocalId('old-phone-1')).toBeNull();
  });
});
