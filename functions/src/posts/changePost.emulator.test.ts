import { randomUUID } from 'node:crypto';
import { createTestContext } from '@dev/testing/createTestContext';
import { buildCandidate, buildPost, buildSlide } from '@dev/testing/factories';
import { drawTestImage, readUserState, SUBSCRIPTION } from '@dev/testing/jobScenario';
import type { Post } from '@domain/post';
import type { PostChange } from '@domain/postChange';
import { range } from 'es-toolkit';
import { getUserReferences } from '../references';
import type { UserContext } from '../ServerContext';
import { changePost } from './changePost';
import { resetLearning } from './resetLearning';
import { syncStoryLocks } from './syncStoryLocks';

const context = createTestContext();
let user: UserContext;
beforeEach(async () => {
  user = await context.createUser();
});
afterAll(() => context.dispose());

const SWAP = { type: 'swap', slideId: 'slide-2', replacementAssetId: 'asset-4' } as const;
const KEEP = { type: 'keep', slideId: 'slide-1', isKept: true } as const;
const setState = (state: Post['state']) => ({ type: 'state', state, changedAt: 1 }) as const;
const getReferences = () => getUserReferences(context.db, user.userId);
const readProfile = async () => (await getReferences().profile.get()).data();

async function seedPosts(...posts: Post[]) {
  await Promise.all(posts.map((post) => getReferences().posts.doc(post.id).set(post)));
}

function applyChange(change: PostChange, { postId = 'post-1', changeId = randomUUID() } = {}) {
  return changePost(user, { changeId, postId, change });
}

test('acceptance check 8: a swap replaces the slide and stores a swap Decision', async () => {
  await seedPosts(buildPost());
  const changeId = randomUUID();
  const post = await applyChange(SWAP, { changeId });

  const { posts, decisions } = await readUserState(user);
  expect(posts).toEqual([post]);
  expect(post).toMatchObject({ revision: 2, slides: [{}, { assetId: 'asset-4' }, {}] });
  expect(decisions).toEqual([
    {
      id: changeId,
      userId: user.userId,
      postId: 'post-1',
      slideId: 'slide-2',
      action: 'swap',
      note: null,
      replacementAssetId: 'asset-4',
      createdAt: context.getNow(),
    },
  ]);
});

test('acceptance check 11: a repeated change id applies once and returns the current post', async () => {
  await seedPosts(buildPost());
  const changeId = randomUUID();
  await applyChange(KEEP, { changeId });
  const current = await applyChange({ ...KEEP, isKept: false });

  expect(await applyChange(KEEP, { changeId })).toEqual(current);
  expect((await readUserState(user)).decisions).toMatchObject([{ action: 'keep' }]);
});

test.each<[PostChange, string[]]>([
  [{ type: 'remove', slideId: 'slide-1' }, ['remove']],
  [setState('discarded'), ['discard']],
  [setState('posted'), []],
  [{ type: 'caption', caption: 'Hello' }, []],
])('the change %j stores the decisions %j', async (change, expectedActions) => {
  await seedPosts(buildPost());
  await applyChange(change);
  const { decisions } = await readUserState(user);
  expect(decisions.map(({ action }) => action)).toEqual(expectedActions);
});

test("another user's post is not found", async () => {
  await seedPosts(buildPost());
  user = await context.createUser();
  await expect(applyChange(KEEP)).rejects.toMatchObject({ reason: 'not-found' });
});

describe('an asset stays in at most one post', () => {
  test("a swap withdraws its replacement from other posts' alternatives", async () => {
    const alternatives = [buildCandidate({ assetId: 'asset-4' })];
    await seedPosts(buildPost(), buildPost({ id: 'post-2', slides: [], alternatives }));
    await applyChange(SWAP);
    const { posts } = await readUserState(user);
    expect(posts[1]).toMatchObject({ alternatives: [], isTouched: false, revision: 2 });
  });

  test("a swap to another post's slide is refused", async () => {
    const slides = [buildSlide({ assetId: 'asset-4' })];
    await seedPosts(buildPost(), buildPost({ id: 'post-2', slides }));
    await expect(applyChange(SWAP)).rejects.toMatchObject({ reason: 'change-conflict' });
  });
});

describe('learning', () => {
  test('a swap updates taste, and a reset forgets it', async () => {
    await seedPosts(buildPost());
    for (const index of range(1, 5)) {
      const { analysis } = await drawTestImage(index);
      await getReferences().analyses.doc(`asset-${index}`).set(analysis);
    }
    await applyChange(SWAP);
    expect(Object.values((await readProfile())?.tasteWeights ?? {})).not.toEqual([]);

    await resetLearning(user);
    expect(await readProfile()).toBeUndefined();
    expect((await readUserState(user)).decisions).toEqual([]);
  });

  test('the fifth posted caption builds the voice profile', async () => {
    const posts = range(5).map((index) => buildPost({ id: `post-${index}`, caption: 'so good' }));
    await seedPosts(...posts);
    for (const { id } of posts) {
      expect((await readProfile())?.voiceProfile ?? null).toBeNull();
      await applyChange(setState('posted'), { postId: id });
    }
    expect((await readProfile())?.voiceProfile).toMatchObject({ isLowerCase: true });
  });
});

describe('locked stories', () => {
  const buildStory = (overrides: Partial<Post>) => buildPost({ type: 'story', ...overrides });
  const readLocks = async () => (await readUserState(user)).posts.map(({ locked }) => locked);

  test.each([KEEP, setState('stashed')])('refuse the change %j', async (change) => {
    await seedPosts(buildStory({ locked: true }));
    await expect(applyChange(change)).rejects.toMatchObject({ reason: 'post-locked' });
    expect((await readUserState(user)).decisions).toEqual([]);
  });

  test('open with a subscription', async () => {
    user = await context.createUser({ entitlement: SUBSCRIPTION });
    await seedPosts(buildStory({ locked: true }));
    await syncStoryLocks(context, user.userId);
    expect((await readUserState(user)).posts).toMatchObject([{ locked: false, revision: 2 }]);
  });

  test('are only the ready stories once the subscription has expired', async () => {
    await seedPosts(
      buildStory({ id: 'a' }),
      buildStory({ id: 'b', state: 'stashed' }),
      buildPost({ id: 'c' })
    );
    await syncStoryLocks(context, user.userId);
    expect(await readLocks()).toEqual([true, false, false]);
  });
});
