import { createTestContext, type TestContext } from '@dev/testing/createTestContext';
import {
  buildPhotos,
  CHAPTER,
  readUserState,
  SUBSCRIPTION,
  startJob,
  uploadPhotos,
} from '@dev/testing/jobScenario';
import type { Coordinates } from '@domain/coordinates';
import { MAX_JOB_ASSET_COUNT, REGISTRATION_PAGE_SIZE } from '@domain/limits';
import { deleteMedia } from '../deletion/deleteMedia';
import { setUploadState } from '../media/setUploadState';
import type { UserContext } from '../ServerContext';
import { cancelJob } from './cancelJob';
import { registerAssets } from './registerAssets';
import { startCuration } from './startCuration';

let context: TestContext;
beforeEach(() => {
  context = createTestContext();
});
afterEach(() => context.dispose());

const AUTOMATIC = { isAutomatic: true, maxCreditCost: 0 };

test('a live job costs a credit an asset and creates pending assets', async () => {
  const user = await context.createUser({ creditBalance: 10 });
  const job = await startJob(user, buildPhotos(3));

  const { balance, ledger, assets } = await readUserState(user);
  expect(job).toMatchObject({ state: 'queued', creditCost: 3, assetCount: 3 });
  expect({ balance, ledger }).toEqual({ balance: 7, ledger: ['grant 10', 'live -3'] });
  expect(assets).toEqual(
    Array(3).fill(expect.objectContaining({ jobId: job.id, uploadState: 'pending' }))
  );
  expect(context.tasks).toEqual([]);
});

test('acceptance check 6: a chapter above the balance deducts nothing', async () => {
  const user = await context.createUser({ creditBalance: 100 });
  await expect(startJob(user, buildPhotos(150), { chapter: CHAPTER })).rejects.toMatchObject({
    reason: 'insufficient-credits',
  });
  expect(await readUserState(user)).toMatchObject({ balance: 100, jobs: [], assets: [] });
});

test('a price above the one that the user saw is refused', async () => {
  const user = await context.createUser({ creditBalance: 10 });
  await expect(startJob(user, buildPhotos(3), { maxCreditCost: 2 })).rejects.toMatchObject({
    reason: 'price-changed',
  });
  expect(await readUserState(user)).toMatchObject({ balance: 10, jobs: [] });
});

test('a repeated job id keeps its first asset list and price', async () => {
  const user = await context.createUser({ creditBalance: 10 });
  const first = await startJob(user, buildPhotos(2), { jobId: 'job' });
  expect(await startJob(user, buildPhotos(5), { jobId: 'job' })).toEqual(first);
  expect(await readUserState(user)).toMatchObject({ balance: 8, assets: { length: 2 } });
});

test('curated, held and repeated assets are not charged', async () => {
  const user = await context.createUser({ creditBalance: 10 });
  const curated = buildPhotos(2);
  const held = buildPhotos(2, { daysAgo: 2 });
  const fresh = buildPhotos(1, { daysAgo: 3 });
  await startJob(user, curated);
  await uploadPhotos(user, curated);
  await context.drainTasks();
  await startJob(user, held);

  const job = await startJob(user, [...curated, ...held, ...fresh, ...fresh], { chapter: CHAPTER });
  expect(job).toMatchObject({ creditCost: 1, assetCount: 1 });
});

test('a job with nothing to curate is ready at once', async () => {
  const user = await context.createUser({ creditBalance: 2 });
  await startJob(user, buildPhotos(2));
  expect(await startJob(user, buildPhotos(2))).toMatchObject({ state: 'ready', creditCost: 0 });
});

test('a job of several pages holds every asset', async () => {
  const user = await context.createUser({ creditBalance: 500 });
  const job = await startJob(user, buildPhotos(REGISTRATION_PAGE_SIZE + 1), { chapter: CHAPTER });
  const { assets } = await readUserState(user);
  expect(assets.filter(({ jobId }) => jobId === job.id)).toHaveLength(job.creditCost);
  expect(job.creditCost).toBe(REGISTRATION_PAGE_SIZE + 1);
});

test('a page past the asset limit is refused', async () => {
  const user = await context.createUser();
  const pageIndex = MAX_JOB_ASSET_COUNT / REGISTRATION_PAGE_SIZE;
  await expect(
    registerAssets(user, { jobId: 'job', pageIndex, assets: buildPhotos(1) })
  ).rejects.toMatchObject({ reason: 'invalid-input' });
});

test('a job with a missing page does not start', async () => {
  const user = await context.createUser({ creditBalance: 10 });
  const input = { jobId: 'job', chapter: null, maxCreditCost: 10, isAutomatic: false };
  await expect(startCuration(user, input)).rejects.toMatchObject({ reason: 'not-found' });
  await registerAssets(user, { jobId: 'job', pageIndex: 1, assets: buildPhotos(1) });
  await expect(startCuration(user, input)).rejects.toMatchObject({ reason: 'invalid-input' });
});

test('the id of a job that "Delete all media" removed cannot be reused', async () => {
  const user = await context.createUser({ creditBalance: 10 });
  await startJob(user, buildPhotos(2), { jobId: 'job' });
  await deleteMedia(user);
  await context.drainTasks();
  await expect(startJob(user, buildPhotos(2), { jobId: 'job' })).rejects.toMatchObject({
    reason: 'invalid-input',
  });
});

test('captions omit the town that the phone reported as home, in later jobs too', async () => {
  const location = { lat: 38.7251, lng: -9.1498 };
  const [resident, visitor] = [
    await context.createUser({ creditBalance: 4 }),
    await context.createUser({ creditBalance: 2 }),
  ];
  const curate = async (user: UserContext, daysAgo: number, homeLocation?: Coordinates) => {
    const photos = buildPhotos(2, { daysAgo }).map((photo) => ({ ...photo, location }));
    await startJob(user, photos, { homeLocation });
    await uploadPhotos(user, photos);
    await context.drainTasks();
    return (await readUserState(user)).posts.map(({ caption }) => caption.includes('Lisbon'));
  };
  expect(await curate(visitor, 1)).toEqual([true]);
  expect(await curate(resident, 1, location)).toEqual([false]);
  expect(await curate(resident, 2)).toEqual([false, false]);
});

describe('with a subscription', () => {
  test('a live job is free', async () => {
    const user = await context.createUser({ entitlement: SUBSCRIPTION });
    const job = await startJob(user, buildPhotos(3, { daysAgo: 14 }), AUTOMATIC);
    expect(job).toMatchObject({ creditCost: 0, assetCount: 3 });
    expect((await readUserState(user)).ledger).toEqual([]);
  });

  test('a chapter still costs credits', async () => {
    const user = await context.createUser({ entitlement: SUBSCRIPTION, creditBalance: 5 });
    expect(await startJob(user, buildPhotos(3), { chapter: CHAPTER })).toMatchObject({
      creditCost: 3,
    });
  });

  test('only assets before the live window are billed and refunded', async () => {
    const user = await context.createUser({ entitlement: SUBSCRIPTION, creditBalance: 5 });
    const [live, old] = [buildPhotos(3), buildPhotos(2, { daysAgo: 30 })];
    const job = await startJob(user, [...live, ...old]);
    await uploadPhotos(user, live);
    await context.drainTasks();
    await cancelJob(user, { jobId: job.id });
    expect((await readUserState(user)).ledger).toEqual(['grant 5', 'live -2', 'refund 2']);
  });

  test('an automatic job never spends credits', async () => {
    const user = await context.createUser({ entitlement: SUBSCRIPTION, creditBalance: 5 });
    await expect(
      startJob(user, buildPhotos(2, { daysAgo: 30 }), { isAutomatic: true })
    ).rejects.toMatchObject({ reason: 'price-changed' });
  });

  test('an automatic job leaves out skipped assets', async () => {
    const user = await context.createUser({ entitlement: SUBSCRIPTION });
    await startJob(user, buildPhotos(1), AUTOMATIC);
    await setUploadState(user, { assetId: 'day1-photo0', uploadState: 'skipped' });
    await context.drainTasks();
    expect(await startJob(user, buildPhotos(2), AUTOMATIC)).toMatchObject({ assetCount: 1 });
  });

  test('automatic jobs are refused while paused, until the user starts one', async () => {
    const user = await context.createUser({
      entitlement: SUBSCRIPTION,
      isAutoCurationPaused: true,
    });
    await expect(startJob(user, buildPhotos(1), AUTOMATIC)).rejects.toMatchObject({
      reason: 'deletion-in-progress',
    });
    await startJob(user, buildPhotos(1));
    expect(await startJob(user, buildPhotos(2), AUTOMATIC)).toMatchObject({ assetCount: 1 });
  });
});

test('an automatic job is refused once the subscription has expired', async () => {
  const entitlement = { live: true, expiresAt: context.getNow() - 1 };
  const user = await context.createUser({ entitlement, creditBalance: 5 });
  await expect(startJob(user, buildPhotos(1), AUTOMATIC)).rejects.toMatchObject({
    reason: 'subscription-required',
  });
});
