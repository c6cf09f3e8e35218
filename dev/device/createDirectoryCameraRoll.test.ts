import { rm, writeFile } from 'node:fs/promises';
import { writePhoto } from '@dev/sample-roll/writePhoto';
import sharp from 'sharp';
import { createDirectoryCameraRoll } from './createDirectoryCameraRoll';
import { setUpTemporaryDirectory } from './setUpTemporaryDirectory';

const ALL_ITEMS = { offset: 0, limit: 100 };
const getPath = setUpTemporaryDirectory();

async function addPhoto(localId: string, instant = '2024-05-01T12:00Z', size = [40, 30]) {
  const [width = 0, height = 0] = size;
  const image = sharp({ create: { width, height, channels: 3, background: 'teal' } });
  await writePhoto(getPath(localId), await image.png().toBuffer(), {
    takenAt: Date.parse(instant),
    utcOffsetMinutes: -210,
    location: { lat: -33.5, lng: -70.25 },
  });
}

const listItems = () => createDirectoryCameraRoll({ directory: getPath() }).listItems(ALL_ITEMS);

test('pages through nested media newest first, without hidden or other files', async () => {
  await addPhoto('old.jpg', '2024-05-01T12:00Z');
  await addPhoto('DCIM/100/new.JPG', '2024-05-03T12:00Z');
  await addPhoto('.hidden.jpg');
  await addPhoto('.trash/deleted.jpg');
  await writeFile(getPath('notes.txt'), 'text');
  const cameraRoll = createDirectoryCameraRoll({ directory: getPath() });

  const firstPage = await cameraRoll.listItems({ offset: 0, limit: 1 });
  const secondPage = await cameraRoll.listItems({ offset: 1, limit: 10 });

  expect(firstPage).toMatchObject([{ localId: 'DCIM/100/new.JPG', width: 40, height: 30 }]);
  expect(secondPage).toMatchObject([{ capturedAt: Date.parse('2024-05-01T12:00Z') }]);
});

test('reads the location and the UTC offset', async () => {
  await addPhoto('a.jpg');
  expect(await createDirectoryCameraRoll({ directory: getPath() }).readDetails('a.jpg')).toEqual({
    location: { lat: -33.5, lng: -70.25 },
    utcOffsetMinutes: -210,
  });
});

test.each([
  ['Screenshot_2024.jpg', [40, 30], 'screenshot'],
  ['IMG_1.png', [750, 1624], 'screenshot'],
  ['IMG_2.png', [750, 1000], 'camera'],
  ['IMG_3.jpg', [750, 1624], 'camera'],
  ['WhatsApp Images/a.jpg', [40, 30], 'messaging'],
  ['Download/a.jpg', [40, 30], 'messaging'],
  ['Dayroll/a.jpg', [40, 30], 'export'],
])('%s of size %j has origin %s', async (localId, size, origin) => {
  await addPhoto(localId, undefined, size);
  expect(await listItems()).toMatchObject([{ origin }]);
});

test('U9: a Live Photo pair is one still', async () => {
  await addPhoto('IMG_1.JPG');
  await writeFile(getPath('IMG_1.MOV'), 'video');
  expect(await listItems()).toMatchObject([{ localId: 'IMG_1.JPG', kind: 'photo' }]);
});

test('lists an undecodable file without a size or date', async () => {
  await writeFile(getPath('broken.jpg'), 'not an image');
  expect(await listItems()).toMatchObject([{ width: 0, height: 0, capturedAt: null }]);
});

test('leaves out videos with one message when ffmpeg is missing', async () => {
  await addPhoto('a.jpg');
  await Promise.all(['b.mp4', 'c.mov'].map((name) => writeFile(getPath(name), 'video')));
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  jest.replaceProperty(process, 'env', { PATH: getPath() });
  try {
    expect(await listItems()).toMatchObject([{ localId: 'a.jpg' }]);
    expect(warn.mock.calls).toEqual([[expect.stringContaining('ffmpeg is not installed')]]);
  } finally {
    jest.restoreAllMocks();
  }
});

test('shifts dates by whole days so that the newest local day is yesterday', async () => {
  await addPhoto('late-evening.jpg', '2020-05-04T02:00Z');
  await addPhoto('earlier.jpg', '2020-05-01T12:00Z');
  const now = new Date(2026, 0, 11, 9).getTime();
  const cameraRoll = createDirectoryCameraRoll({ directory: getPath(), shiftDates: true, now });

  expect(await cameraRoll.listItems(ALL_ITEMS)).toMatchObject([
    { capturedAt: Date.parse('2026-01-10T22:30-03:30') },
    { capturedAt: Date.parse('2026-01-08T12:00Z') },
  ]);
});

test('a rescan finds changes and keeps the shifted dates', async () => {
  await addPhoto('kept.jpg', '2020-05-02T12:00Z');
  await addPhoto('removed.jpg', '2020-05-01T12:00Z');
  const cameraRoll = createDirectoryCameraRoll({ directory: getPath(), shiftDates: true });
  const [keptItem] = await cameraRoll.listItems(ALL_ITEMS);

  await rm(getPath('removed.jpg'));
  await addPhoto('added.jpg', '2020-05-03T12:00Z');

  expect(await cameraRoll.listItems(ALL_ITEMS)).toMatchObject([{ localId: 'added.jpg' }, keptItem]);
  await expect(cameraRoll.readDetails('removed.jpg')).rejects.toMatchObject({ reason: 'missing' });
});
