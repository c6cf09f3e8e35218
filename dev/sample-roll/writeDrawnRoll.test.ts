import { createDirectoryCameraRoll } from '@dev/device/createDirectoryCameraRoll';
import { setUpTemporaryDirectory } from '@dev/device/setUpTemporaryDirectory';
import { writeDrawnRoll } from './writeDrawnRoll';

const getPath = setUpTemporaryDirectory();

test('the drawn roll reads as a camera roll with a full live window that ends yesterday', async () => {
  await writeDrawnRoll(getPath(), new Date(2026, 6, 20, 9).getTime());

  const cameraRoll = createDirectoryCameraRoll({ directory: getPath() });
  const items = await cameraRoll.listItems({ offset: 0, limit: 1000 });
  const liveItems = items.filter(({ capturedAt }) => Number(capturedAt) > Date.UTC(2026, 6, 6));

  expect(new Date(Number(items[0].capturedAt)).toISOString()).toMatch(/^2026-07-19/);
  expect(liveItems.length).toBeGreaterThan(40);
  expect(liveItems.filter(({ origin }) => origin === 'screenshot')).toHaveLength(1);
  expect(await cameraRoll.readDetails(items[0].localId)).toEqual({
    location: { lat: expect.closeTo(38.7), lng: expect.closeTo(-9.42) },
    utcOffsetMinutes: 60,
  });
}, 60_000);
