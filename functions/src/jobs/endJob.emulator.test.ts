import { createTestContext, type TestContext } from '@dev/testing/createTestContext';
import {
  buildPhotos,
  CHAPTER,
  readCarousel,
  readUserState,
  startJob,
  uploadPhotos,
} from '@dev/testing/jobScenario';
import { isChargeable } from '@domain/asset';
import { range } from 'es-toolkit';
import { runMaintenance } from '../maintenance/runMaintenance';
import { setUploadState } from '../media/setUploadState';
import { changePost } from '../posts/changePost';
import { getSlideAssetIds } from '../posts/slideAssets';
import type { UserContext } from '../ServerContext';
import { cancelJob } from './cancelJob';

jest.mock('firebase-functions/logger');

let context: TestContext;
let user: UserContext;
beforeEach(async () => {
  context = createTestContext();
  user = await context.createUser({ creditBalance: 500 });
});
afterEach(() => context.dispose());

/** Runs the queued tasks while the curator is unavailable. */
async function drainTasksDuringOutage() {
  const { loadCurator } = context;
  context.loadCurator = () => Promise.reject(new Error('Outage'));
  await context.drainTasks();
  context.loadCurator = loadCurator;
}

test('a finished job refunds duplicates and skipped assets', async () => {
  const copies = buildPhotos(2, { firstIndex: 4 }).map((photo) => ({ ...photo, seed: 0 }));
  const uploaded = [...buildPhotos(4), ...copies];
  await startJob(user, [...uploaded, ...buildPhotos(1, { firstIndex: 6 })]);
  await uploadPhotos(user, uploaded);
  await setUploadState(user, { assetId: 'day1-photo6', uploadState: 'skipped' });
  await context.drainTasks();

  const { balance, jobs, assets } = await readUserState(user);
  expect(jobs).toMatchObject([{ state: 'ready', creditCost: 7, refundedCredits: 3 }]);
  expect(balance).toBe(496);
  expect(assets.filter(isChargeable).map(({ id }) => id)).toEqual(['day1-photo6']);
});

test('a failed upload keeps its job open, so its retry is paid for', async () => {
  const photos = buildPhotos(4);
  await startJob(user, photos);
  await uploadPhotos(user, photos.slice(0, 3));
  await setUploadState(user, { assetId: 'day1-photo3', uploadState: 'failed' });
  await context.drainTasks();
  expect(await readUserState(user)).toMatchObject({
    jobs: [{ state: 'curating', pendingDates: [] }],
    posts: [{ type: 'carousel' }],
  });

  await uploadPhotos(user, photos.slice(3));
  await context.drainTasks();
  expect(await readUserState(user)).toMatchObject({ balance: 496, jobs: [{ state: 'ready' }] });
});

test('acceptance check 7: a failed chapter of 150 assets is refunded in full', async () => {
  const days = range(30).map((index) => buildPhotos(5, { daysAgo: 40 + index }));
  await startJob(user, days.flat(), { chapter: CHAPTER });
  expect((await readUserState(user)).balance).toBe(350);
  await uploadPhotos(user, days.slice(0, 2).flat());
  await context.drainTasks();
  expect((await readUserState(user)).posts).not.toEqual([]);

  await uploadPhotos(user, days.slice(2, 4).flat());
  await drainTasksDuringOutage();

  const state = await readUserState(user);
  expect(state).toMatchObject({
    balance: 500,
    ledger: ['chapter -150', 'grant 500', 'refund 150'],
    jobs: [{ state: 'failed', refundedCredits: 150 }],
    posts: [],
    moments: [],
  });
  expect(state.assets.filter(isChargeable)).toHaveLength(150);
});

test('the retry of a failed job runs without an upload and is charged once', async () => {
  const photos = buildPhotos(3);
  await startJob(user, photos);
  await uploadPhotos(user, photos);
  await drainTasksDuringOutage();

  await startJob(user, photos);
  await context.drainTasks();
  expect(await readUserState(user)).toMatchObject({ balance: 497, posts: [{ type: 'carousel' }] });
});

test('a failure keeps the post that the user touched', async () => {
  const [firstDay, secondDay] = [buildPhotos(3), buildPhotos(3, { daysAgo: 2 })];
  await startJob(user, [...firstDay, ...secondDay]);
  await uploadPhotos(user, firstDay);
  await context.drainTasks();
  const postId = (await readCarousel(user)).id;
  const change = { type: 'caption', caption: 'Mine' } as const;
  const touched = await changePost(user, { changeId: 'change', postId, change });

  await uploadPhotos(user, secondDay);
  await drainTasksDuringOutage();
  expect(await readUserState(user)).toMatchObject({ balance: 500, posts: [touched] });
});

test('a failure takes its assets out of an earlier post and refunds only its own', async () => {
  const earlier = buildPhotos(2);
  const [sameDay, otherDay] = [buildPhotos(3, { firstIndex: 2 }), buildPhotos(2, { daysAgo: 2 })];
  await startJob(user, earlier);
  await uploadPhotos(user, earlier);
  await context.drainTasks();
  await startJob(user, [...earlier, ...sameDay, ...otherDay]);
  await uploadPhotos(user, sameDay);
  await context.drainTasks();

  await uploadPhotos(user, otherDay);
  await drainTasksDuringOutage();
  await runMaintenance(context);
  await context.drainTasks();

  const assetIds = getSlideAssetIds(await readCarousel(user));
  expect(assetIds.sort()).toEqual(earlier.map(({ id }) => id));
  expect((await readUserState(user)).balance).toBe(498);
});

test('cancelling keeps the finished days and refunds the rest once', async () => {
  const finished = buildPhotos(3);
  const { id: jobId } = await startJob(user, [...finished, ...buildPhotos(4, { daysAgo: 2 })]);
  await uploadPhotos(user, finished);
  await context.drainTasks();

  await cancelJob(user, { jobId });
  await cancelJob(user, { jobId });
  expect(await readUserState(user)).toMatchObject({
    ledger: ['grant 500', 'live -7', 'refund 4'],
    jobs: [{ state: 'cancelled' }],
    posts: [{ type: 'carousel' }],
  });
});

test('cancelling unblocks a day that another job shares', async () => {
  const photos = buildPhotos(3);
  const waiting = await startJob(user, buildPhotos(1, { firstIndex: 3 }));
  await startJob(user, photos);
  await uploadPhotos(user, photos);
  expect(context.tasks).toEqual([]);

  await cancelJob(user, { jobId: waiting.id });
  await context.drainTasks();
  expect((await readCarousel(user)).slides).toHaveLength(3);
});

test("another user's job cannot be cancelled", async () => {
  const { id: jobId } = await startJob(user, buildPhotos(1));
  await expect(cancelJob(await context.createUser(), { jobId })).rejects.toMatchObject({
    reason: 'not-found',
  });
});
