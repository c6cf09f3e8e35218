import { createTestContext, type TestContext } from '@dev/testing/createTestContext';
import { buildPhotos, readUserState, startJob, uploadPhotos } from '@dev/testing/jobScenario';
import { DAY_MS, getLocalDate, HOUR_MS } from '@domain/localDate';
import { MAX_DAY_ATTEMPT_COUNT } from '../jobs/curateDay';
import { acquireLease, LEASE_DURATION_MS } from '../jobs/dayLease';
import { registerAssets } from '../jobs/registerAssets';
import { settleJob } from '../jobs/settleJob';
import { getUserReferences } from '../references';
import type { UserContext } from '../ServerContext';
import { JOB_IDLE_TIMEOUT_MS } from './resumeJob';
import { runMaintenance } from './runMaintenance';

jest.mock('firebase-functions/logger');

const PHOTOS = buildPhotos(3);

let context: TestContext;
let user: UserContext;
beforeEach(async () => {
  context = createTestContext();
  user = await context.createUser({ creditBalance: 10 });
});
afterEach(() => context.dispose());

async function runMaintenanceAfter(durationMs: number) {
  context.advanceClock(durationMs);
  await runMaintenance(context);
  await context.drainTasks();
  return readUserState(user);
}

/** Takes the day's lease and never releases it. */
function crashWorker() {
  return acquireLease(context, user.userId, getLocalDate(PHOTOS[0]));
}

test('a day whose worker crashed runs again once its lease expires', async () => {
  await startJob(user, PHOTOS);
  await uploadPhotos(user, PHOTOS);
  await crashWorker();
  expect((await runMaintenanceAfter(LEASE_DURATION_MS - 1)).posts).toEqual([]);
  expect((await runMaintenanceAfter(1)).jobs).toMatchObject([{ state: 'ready' }]);
});

test('a day that crashes every worker fails its job', async () => {
  await startJob(user, PHOTOS);
  await uploadPhotos(user, PHOTOS);
  for (let count = 0; count < MAX_DAY_ATTEMPT_COUNT; count++) {
    await crashWorker();
    context.advanceClock(LEASE_DURATION_MS);
  }
  expect(await runMaintenanceAfter(0)).toMatchObject({ balance: 10, jobs: [{ state: 'failed' }] });
});

test('a day whose task was lost is enqueued', async () => {
  await startJob(user, PHOTOS);
  await uploadPhotos(user, PHOTOS);
  context.tasks.length = 0;
  expect((await runMaintenanceAfter(HOUR_MS)).jobs).toMatchObject([{ state: 'ready' }]);
});

test('a start that was interrupted after its charge is completed, and charged once', async () => {
  const { jobs, registrations } = getUserReferences(context.db, user.userId);
  const page = registrations.doc('job.0');
  const runTransaction = context.db.runTransaction.bind(context.db);
  const spy = jest.spyOn(context.db, 'runTransaction').mockImplementation(async (body) => {
    if ((await jobs.doc('job').get()).exists) throw new Error('Crash');
    return runTransaction(body);
  });
  await expect(startJob(user, PHOTOS, { jobId: 'job' })).rejects.toThrow('Crash');
  spy.mockRestore();

  expect(await startJob(user, PHOTOS)).toMatchObject({ creditCost: 0 });
  const { assets, balance } = await runMaintenanceAfter(HOUR_MS);
  expect(assets.map(({ jobId }) => jobId)).toEqual(['job', 'job', 'job']);
  expect(balance).toBe(7);
  expect((await page.get()).exists).toBe(false);
});

test('an end that was interrupted after its refund is completed, and refunded once', async () => {
  const { id } = await startJob(user, PHOTOS);
  await settleJob(context, user.userId, id, 'cancelled');
  expect(await runMaintenanceAfter(HOUR_MS)).toMatchObject({
    balance: 10,
    jobs: [{ state: 'cancelled' }],
    assets: Array(3).fill({ jobId: null }),
  });
});

test('a job is settled seven days after its last upload', async () => {
  await startJob(user, PHOTOS);
  context.advanceClock(DAY_MS);
  await uploadPhotos(user, PHOTOS.slice(0, 1));
  expect((await runMaintenanceAfter(JOB_IDLE_TIMEOUT_MS - 1)).balance).toBe(7);
  expect(await runMaintenanceAfter(1)).toMatchObject({
    balance: 10,
    jobs: [{ state: 'cancelled' }],
  });
});

test('pages of a job that never started, and expired counters, are removed', async () => {
  await registerAssets(user, { jobId: 'job', pageIndex: 0, assets: PHOTOS });
  await runMaintenanceAfter(DAY_MS);
  const collections = await getUserReferences(context.db, user.userId).user.listCollections();
  expect(collections.map(({ id }) => id)).toEqual(['creditEntries']);
});
