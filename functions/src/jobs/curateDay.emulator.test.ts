import { createTestContext, type TestContext } from '@dev/testing/createTestContext';
import {
  buildPhotos,
  drawTestImage,
  readCarousel,
  readUserState,
  SUBSCRIPTION,
  startJob,
  type TestPhoto,
  uploadPhotos,
} from '@dev/testing/jobScenario';
import { DAY_MS, getLocalDate } from '@domain/localDate';
import type { Post } from '@domain/post';
import { consumeRateLimit } from '../api/consumeRateLimit';
import { changePost } from '../posts/changePost';
import { getSlideAssetIds } from '../posts/slideAssets';
import { getUserReferences } from '../references';
import type { UserContext } from '../ServerContext';
import { cancelJob } from './cancelJob';
import { curateDay } from './curateDay';
import { MAX_DAILY_MODEL_IMAGE_COUNT } from './loadCurationInput';

let context: TestContext;
let user: UserContext;
let modelPermissions: boolean[];
/** Runs once, after the task has read its day and before it plans. */
let onNextPlan: (() => Promise<unknown>) | null;

beforeEach(async () => {
  context = createTestContext({ isModelConfigured: true });
  modelPermissions = [];
  onNextPlan = null;
  const { loadCurator } = context;
  context.loadCurator = async (request) => {
    modelPermissions.push(request.canUseModel);
    const action = onNextPlan;
    onNextPlan = null;
    await action?.();
    return loadCurator(request);
  };
  user = await context.createUser({ creditBalance: 100 });
});
afterEach(() => context.dispose());

const DATE = getLocalDate(buildPhotos(1)[0]);

async function curate(photos: TestPhoto[], owner = user) {
  await startJob(owner, photos);
  await uploadPhotos(owner, photos);
  expect(await context.drainTasks()).toEqual([]);
}

function editCaption({ id: postId }: Post) {
  const change = { type: 'caption', caption: 'My own words' } as const;
  return changePost(user, { changeId: 'caption', postId, change });
}

test('a day is curated as soon as its own uploads are done', async () => {
  const photos = buildPhotos(3);
  await startJob(user, [...photos, ...buildPhotos(3, { daysAgo: 2 })]);
  await uploadPhotos(user, photos.slice(0, 2));
  expect(context.tasks).toEqual([]);

  await uploadPhotos(user, photos.slice(2));
  await context.drainTasks();
  expect(await readUserState(user)).toMatchObject({
    jobs: [{ state: 'curating', pendingDates: { length: 1 } }],
    posts: [{ date: DATE, source: 'live', state: 'ready', locked: false, revision: 1 }],
  });
});

test('a story is locked only without a subscription', async () => {
  const subscriber = await context.createUser({ entitlement: SUBSCRIPTION });
  await curate(buildPhotos(1));
  await curate(buildPhotos(1), subscriber);
  expect((await readUserState(user)).posts).toMatchObject([{ type: 'story', locked: true }]);
  expect((await readUserState(subscriber)).posts).toMatchObject([{ type: 'story', locked: false }]);
});

test('a repeated task neither plans nor writes', async () => {
  await curate(buildPhotos(4));
  const state = await readUserState(user);
  await curateDay(context, user.userId, DATE);
  expect(await readUserState(user)).toEqual(state);
  expect(modelPermissions).toHaveLength(1);
});

test('a temporary error is retried without failing the job', async () => {
  onNextPlan = () => Promise.reject(new Error('Outage'));
  await startJob(user, buildPhotos(3));
  await uploadPhotos(user, buildPhotos(3));
  expect(await context.drainTasks()).toHaveLength(1);
  expect((await readUserState(user)).jobs).toMatchObject([{ state: 'ready' }]);
});

describe('when a day gains photos', () => {
  const laterPhotos = buildPhotos(4, { firstIndex: 2 });

  test('an untouched post is updated in place', async () => {
    await curate(buildPhotos(2));
    const before = await readCarousel(user);
    await curate(laterPhotos);
    const after = await readCarousel(user);
    expect(after).toMatchObject({ id: before.id, revision: before.revision + 1 });
    expect(after.slides.length).toBeGreaterThan(2);
  });

  test('a touched post stays and the new photos make a further post', async () => {
    await curate(buildPhotos(2));
    const touched = await editCaption(await readCarousel(user));
    await curate(laterPhotos);
    const { posts } = await readUserState(user);
    const assetIds = posts.flatMap(getSlideAssetIds);
    expect(posts).toContainEqual(touched);
    expect(posts).toHaveLength(2);
    expect(new Set(assetIds).size).toBe(assetIds.length);
  });

  test('a change made while the task plans is not overwritten', async () => {
    await curate(buildPhotos(2));
    const post = await readCarousel(user);
    onNextPlan = () => editCaption(post);
    await curate(laterPhotos);
    const { posts, jobs } = await readUserState(user);
    expect(posts).toContainEqual(
      expect.objectContaining({ id: post.id, caption: 'My own words', slides: post.slides })
    );
    expect(jobs).toMatchObject([{ state: 'ready' }, { state: 'ready' }]);
  });

  test('a task that meets the lease makes its holder run again', async () => {
    onNextPlan = async () => {
      await startJob(user, laterPhotos);
      await uploadPhotos(user, laterPhotos);
      await context.drainTasks();
    };
    await curate(buildPhotos(2));
    const { assets, jobs } = await readUserState(user);
    expect(assets.filter(({ isCurated }) => isCurated)).toHaveLength(6);
    expect(jobs).toMatchObject([{ state: 'ready' }, { state: 'ready' }]);
  });
});

test('days that run in parallel do not repeat a caption', async () => {
  const { loadCurator } = context;
  const otherDay = buildPhotos(2, { daysAgo: 2 });
  let hasRunOtherDay = false;
  context.loadCurator = async (request) => ({
    ...(await loadCurator(request)),
    writeCaption: async ({ usedCaptions }) => {
      if (!hasRunOtherDay) {
        hasRunOtherDay = true;
        await curate(otherDay);
      }
      return usedCaptions.has('First') ? 'Second' : 'First';
    },
  });
  await curate(buildPhotos(2));
  const { posts } = await readUserState(user);
  expect(posts.map(({ caption }) => caption).sort()).toEqual(['First', 'Second']);
});

test('a plan is dropped when its job is cancelled meanwhile', async () => {
  const { id: jobId } = await startJob(user, buildPhotos(3));
  onNextPlan = () => cancelJob(user, { jobId });
  await uploadPhotos(user, buildPhotos(3));
  await context.drainTasks();
  expect(await readUserState(user)).toMatchObject({ balance: 100, posts: [] });
});

test('uploaded assets that nothing paid for never reach a curator', async () => {
  const { id: jobId } = await startJob(user, buildPhotos(3));
  await uploadPhotos(user, buildPhotos(3));
  await cancelJob(user, { jobId });
  await context.drainTasks();
  expect(modelPermissions).toEqual([]);
  expect((await readUserState(user)).posts).toEqual([]);
});

test.each(['untouched', 'touched'])(
  'U10: an edited photo gets a new crop in the %s post, at no cost',
  async (kind) => {
    await curate(buildPhotos(2));
    if (kind === 'touched') await editCaption(await readCarousel(user));
    const references = getUserReferences(context.db, user.userId);
    const portraitSize = { width: 200, height: 400 };
    const { analysis } = await drawTestImage(0);
    await references.analyses.doc('day1-photo0').set({ ...analysis, ...portraitSize });
    await references.assets
      .doc('day1-photo0')
      .update({ version: 2, hash: 'edited', ...portraitSize });

    await curateDay(context, user.userId, DATE);
    const { slides } = await readCarousel(user);
    expect(slides.find(({ assetId }) => assetId === 'day1-photo0')).toMatchObject({
      ...portraitSize,
      crop: { x: 0, w: 1 },
    });
    expect((await readUserState(user)).balance).toBe(98);
  }
);

test("a new version with the same pixels keeps the user's crop", async () => {
  const photos = buildPhotos(2);
  await curate(photos);
  const { id: postId, slides } = await readCarousel(user);
  const change = { type: 'crop', slideId: slides[0].id, center: { x: 1, y: 0.5 } } as const;
  const croppedPost = await changePost(user, { changeId: 'crop', postId, change });

  await uploadPhotos(
    user,
    photos.map((photo) => ({ ...photo, version: photo.version + 1 }))
  );
  await context.drainTasks();
  expect(await readCarousel(user)).toEqual(croppedPost);
});

describe('the model', () => {
  test.each([
    [true, true],
    [false, false],
    [null, false],
  ])('with hasAiConsent %s is allowed: %s', async (hasAiConsent, expected) => {
    const owner = await context.createUser({ creditBalance: 2, preferences: { hasAiConsent } });
    await curate(buildPhotos(2), owner);
    expect(modelPermissions).toEqual([expected]);
  });

  test('is withheld above the daily cap, until the next day', async () => {
    const owner = await context.createUser({
      creditBalance: 4,
      preferences: { hasAiConsent: true },
    });
    await consumeRateLimit(context, {
      key: 'modelImages',
      userId: owner.userId,
      count: MAX_DAILY_MODEL_IMAGE_COUNT - 1,
      maxCount: MAX_DAILY_MODEL_IMAGE_COUNT,
      windowMs: DAY_MS,
    });
    await curate(buildPhotos(2), owner);
    context.advanceClock(DAY_MS);
    await curate(buildPhotos(2, { daysAgo: 2 }), owner);
    expect(modelPermissions).toEqual([false, true]);
  });
});
