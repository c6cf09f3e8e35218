import { existsSync } from 'node:fs';
import path from 'node:path';
import { createDirectoryCameraRoll } from '@dev/device/createDirectoryCameraRoll';
import { ITINERARY } from '@dev/sample-roll/itinerary';
import { getLiveWindowStart, shiftDate } from '@domain/localDate';
import { buildLibraryAssets } from '../library/buildLibraryAssets';
import { buildTripChapter, listMonths, listTrips } from './listChapters';
import { groupRollDays } from './RollDay';

const SAMPLE_ROLL_DIRECTORY = path.resolve(__dirname, '../../../../shared/sample-roll');
const testSampleRoll = existsSync(SAMPLE_ROLL_DIRECTORY) ? test : test.skip;

testSampleRoll('the sample roll lists its three past trips and no day at home', async () => {
  const cameraRoll = createDirectoryCameraRoll({ directory: SAMPLE_ROLL_DIRECTORY });
  const items = await cameraRoll.listItems({ offset: 0, limit: 1000 });
  const entries = await Promise.all(
    items.map(async (item) => [
      item.localId,
      { ...item, details: await cameraRoll.readDetails(item.localId) },
    ])
  );
  const days = groupRollDays(buildLibraryAssets(entries));
  expect(listTrips(days, getLiveWindowStart('2026-07-01')).map(buildTripChapter)).toEqual([
    { title: 'Yellowstone', rangeStart: '2026-05-22', rangeEnd: '2026-05-24' },
    { title: 'Paris and Galicia', rangeStart: '2026-04-03', rangeEnd: '2026-04-06' },
    { title: 'United Kingdom', rangeStart: '2025-09-20', rangeEnd: '2025-09-24' },
  ]);
});

test('the drawn roll lists its two past trips', () => {
  const today = '2026-07-01';
  const assets = ITINERARY.flatMap(({ daysAgo, place, shots }) =>
    shots.map(() => ({ date: shiftDate(today, -daysAgo), location: place.location }))
  ).reverse();
  const trips = listTrips(groupRollDays(assets), getLiveWindowStart(today));
  expect(trips.map((trip) => buildTripChapter(trip).title)).toEqual([
    'Zermatt and Interlaken',
    'Moab and Page',
  ]);
});

test('months are whole, except the one in which the live window starts', () => {
  const items = ['2024-02-10', '2024-02-11', '2024-06-03', '2024-07-01'].map((date) => ({ date }));
  expect(listMonths(items, '2024-06-20')).toEqual([
    { title: 'June 2024', rangeStart: '2024-06-01', rangeEnd: '2024-06-19' },
    { title: 'February 2024', rangeStart: '2024-02-01', rangeEnd: '2024-02-29' },
  ]);
});
