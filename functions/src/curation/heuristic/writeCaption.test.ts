import { buildMeasuredAssets, curatePost } from '@dev/testing/curationFactories';
import { buildAsset } from '@dev/testing/factories';
import { DAY_MS, HOUR_MS } from '@domain/localDate';
import { mapValues, range } from 'es-toolkit';

const BERKELEY = { lat: 37.87, lng: -122.27 };
const PARIS = { lat: 48.86, lng: 2.35 };

async function writeCaptions(count: number, location: typeof PARIS, homeLocation: typeof PARIS) {
  const usedCaptions: string[] = [];
  for (const index of range(count)) {
    const takenAt = buildAsset().takenAt + index * 7 * DAY_MS;
    const assets = await buildMeasuredAssets(0, 3, () => ({ location, takenAt }));
    usedCaptions.push((await curatePost(assets, { homeLocation, usedCaptions })).caption);
  }
  return usedCaptions;
}

test('captions name the town on a trip', async () => {
  for (const caption of await writeCaptions(8, PARIS, BERKELEY)) expect(caption).toContain('Paris');
});

test.each([
  ['Zion', { lat: 37.25, lng: -112.95 }],
  ['the Cairngorms', { lat: 57.07, lng: -3.67 }],
])('a caption away from any town names the landmark: %s', async (name, location) => {
  const [caption] = await writeCaptions(1, location, BERKELEY);
  expect(caption?.toLowerCase()).toContain(name.toLowerCase());
});

test('captions never name the home town', async () => {
  expect((await writeCaptions(20, BERKELEY, BERKELEY)).join()).not.toMatch(/berkeley/i);
});

test('fifty similar Saturdays get fifty different captions', async () => {
  expect(new Set(await writeCaptions(50, BERKELEY, BERKELEY)).size).toBe(50);
});

test.each([
  [0.1, 23, true],
  [0.1, 11, false],
  [0.5, 23, false],
])('with brightness %d at %d:00, "after dark" is said: %s', async (brightness, hour, isSaid) => {
  const takenAt = Date.UTC(2026, 5, 27) + hour * HOUR_MS;
  const assets = await buildMeasuredAssets(0, 3, () => ({
    takenAt,
    utcOffsetMinutes: 0,
    analysis: { brightness },
  }));
  expect(/after dark/i.test((await curatePost(assets)).caption)).toBe(isSaid);
});

test('a color that only one of two slides has is never named', async () => {
  const assets = await buildMeasuredAssets(0, 2);
  for (const [index, { analysis }] of assets.entries()) {
    const mainColor = index === 0 ? 'orange' : 'grey';
    analysis.colorFractions = mapValues(analysis.colorFractions, (_, color) =>
      Number(color === mainColor)
    );
  }
  const usedCaptions = [];
  for (const _ of range(12))
    usedCaptions.push((await curatePost(assets, { usedCaptions })).caption);
  expect(usedCaptions.join()).not.toMatch(/orange/i);
});
