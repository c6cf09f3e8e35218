import { buildCameraRollItem } from '@dev/testing/createFakeCameraRoll';
import { buildJob, buildUser } from '@dev/testing/factories';
import { startFakeSession } from '@dev/testing/startFakeSession';
import { DAY_MS } from '@domain/localDate';
import { delay } from 'es-toolkit';

const entitlement = { live: true, expiresAt: null };

async function startWithUser(user, options = {}) {
  const fakes = await startFakeSession({
    items: [
      buildCameraRollItem(),
      buildCameraRollItem({ localId: 'old', capturedAt: Date.now() - 40 * DAY_MS }),
    ],
    documents: { user: buildUser(user) },
    handlers: { registerAssets: () => null, startCuration: ({ jobId }) => buildJob({ id: jobId }) },
    ...options,
  });
  await delay(0);
  const getInputs = (name) =>
    fakes.calls.filter(({ method }) => method === name).map(({ input }) => input);
  return { ...fakes, getInputs };
}

test("a subscriber's new photos start one free job", async () => {
  const { getInputs } = await startWithUser({ entitlement });
  expect(getInputs('startCuration')).toMatchObject([{ isAutomatic: true, maxCreditCost: 0 }]);
});

test('only assets of the live window are registered', async () => {
  const { getInputs } = await startWithUser({ entitlement });
  expect(getInputs('registerAssets')).toMatchObject([{ assets: [{ localId: 'local-1' }] }]);
});

test('nothing leaves the phone without a subscription', async () => {
  const { getInputs } = await startWithUser({});
  expect(getInputs('registerAssets')).toEqual([]);
});

test('nothing leaves the phone after "Delete all media"', async () => {
  const { getInputs } = await startWithUser({ entitlement, isAutoCurationPaused: true });
  expect(getInputs('registerAssets')).toEqual([]);
});

test('photos taken offline start a job on reconnection', async () => {
  const { getInputs, connection$ } = await startWithUser(
    { entitlement },
    { connection: 'offline' }
  );
  connection$.set('wifi');
  await delay(0);
  expect(getInputs('startCuration')).toHaveLength(1);
});
