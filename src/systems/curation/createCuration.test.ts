import { buildCameraRollItem } from '@dev/testing/createFakeCameraRoll';
import { buildJob } from '@dev/testing/factories';
import { startFakeSession } from '@dev/testing/startFakeSession';
import { DAY_MS } from '@domain/localDate';
import { range } from 'es-toolkit';

const HOME = { lat: 37.87, lng: -122.27 };
const NEAR_HOME = { lat: 37.88, lng: -122.25 };
const AWAY = { lat: 36.27, lng: -121.81 };

const buildVisit = (daysAgo, location) =>
  buildCameraRollItem({
    localId: `day-${daysAgo}`,
    capturedAt: Date.now() - daysAgo * DAY_MS,
    location,
  });

async function curateLiveAssets(items) {
  const { session, calls } = await startFakeSession({
    items,
    handlers: { registerAssets: () => null, startCuration: () => buildJob() },
  });
  const assets = session.curation.getLiveAssets();
  await session.curation.start({ assets, chapter: null, maxCreditCost: assets.length });
  return (name) => calls.filter(({ method }) => method === name).map(({ input }) => input);
}

test('assets are registered in pages', async () => {
  const getInputs = await curateLiveAssets(
    range(900).map((index) => buildCameraRollItem({ localId: `local-${index}` }))
  );
  expect(getInputs('registerAssets').map(({ assets }) => assets.length)).toEqual([400, 400, 100]);
});

test("the home hint is the location of one of the job's own assets", async () => {
  const getInputs = await curateLiveAssets([
    buildVisit(1, AWAY),
    buildVisit(2, NEAR_HOME),
    buildVisit(30, HOME),
    buildVisit(60, HOME),
  ]);
  expect(getInputs('startCuration')[0].homeLocation).toEqual(NEAR_HOME);
});

test('a job away from home says nothing about home', async () => {
  const getInputs = await curateLiveAssets([
    buildVisit(1, AWAY),
    buildVisit(30, HOME),
    buildVisit(60, HOME),
  ]);
  expect(getInputs('startCuration')[0].homeLocation).toBeUndefined();
});
