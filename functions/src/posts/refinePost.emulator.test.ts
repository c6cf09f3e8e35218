import { createTestContext } from '@dev/testing/createTestContext';
import {
  buildPhotos,
  readCarousel,
  readUserState,
  startJob,
  uploadPhotos,
} from '@dev/testing/jobScenario';
import type { ApiInput } from '@domain/api';
import type { Post } from '@domain/post';
import { consumeRateLimit } from '../api/consumeRateLimit';
import { getUserReferences } from '../references';
import type { UserContext } from '../ServerContext';
import { changePost } from './changePost';
import { REFINE_LIMIT, refinePost } from './refinePost';

const context = createTestContext();
let user: UserContext;
let post: Post;
let input: ApiInput<'refinePost'>;

beforeEach(async () => {
  user = await context.createUser({ creditBalance: 10 });
  await startJob(user, buildPhotos(5));
  await uploadPhotos(user, buildPhotos(5));
  await context.drainTasks();
  post = await readCarousel(user);
  input = { changeId: 'refine', postId: post.id, slideId: post.slides[1].id, note: 'zzz' };
});
afterAll(() => context.dispose());

test('a refinement replaces the slide, stores its note and costs nothing', async () => {
  const { ledger } = await readUserState(user);
  const refined = await refinePost(user, input);

  const replacementAssetId = refined.post.slides[1].assetId;
  expect(replacementAssetId).not.toBe(post.slides[1].assetId);
  expect(await readCarousel(user)).toEqual(refined.post);
  expect(await readUserState(user)).toMatchObject({
    ledger,
    decisions: [{ action: 'refine', note: 'zzz', slideId: input.slideId, replacementAssetId }],
  });
});

test('a request that is resent while the first runs applies once', async () => {
  let resent: unknown;
  const first = await refinePost(
    {
      ...user,
      loadCurator: async (request) => {
        resent = await refinePost(user, input);
        return context.loadCurator(request);
      },
    },
    input
  );
  expect(first).toEqual(resent);
  expect(first.post.revision).toBe(post.revision + 1);
});

test('a change that lands during a refinement is kept', async () => {
  const change = { type: 'caption', caption: 'From my tablet' } as const;
  const refined = await refinePost(
    {
      ...user,
      loadCurator: async (request) => {
        await changePost(user, { changeId: 'caption', postId: post.id, change });
        return context.loadCurator(request);
      },
    },
    input
  );
  expect(refined.post).toMatchObject({ caption: 'From my tablet', revision: post.revision + 2 });
});

test('refinements are rate-limited, and a repeated one is still answered', async () => {
  const refined = await refinePost(user, input);
  const count = REFINE_LIMIT.maxCount - 1;
  await consumeRateLimit(context, { ...REFINE_LIMIT, userId: user.userId, count });

  await expect(refinePost(user, { ...input, changeId: 'next' })).rejects.toMatchObject({
    reason: 'rate-limited',
  });
  expect(await refinePost(user, input)).toEqual(refined);
});

test('a new caption differs from that of another post of the day', async () => {
  const { posts } = getUserReferences(context.db, user.userId);
  const captionInput = { ...input, note: 'New caption' };
  const { caption } = (await refinePost(user, captionInput)).post;
  await posts.doc(post.id).set(post);
  await posts.doc('other').set({ ...post, id: 'other', caption });

  const refined = await refinePost(user, { ...captionInput, changeId: 'second' });
  expect([post.caption, caption]).not.toContain(refined.post.caption);
});

test('a locked post is refused', async () => {
  await getUserReferences(context.db, user.userId).posts.doc(post.id).update({ locked: true });
  await expect(refinePost(user, input)).rejects.toMatchObject({ reason: 'post-locked' });
});
