import type { FakeServicesOptions } from '@dev/testing/createFakeServices';
import { buildUser } from '@dev/testing/factories';
import {
  buildLocalPost,
  buildPostOptions,
  getPhotoAssetId,
  servePostChanges,
} from '@dev/testing/postScenario';
import { startFakeSession } from '@dev/testing/startFakeSession';
import { ApiError } from '@domain/apiError';
import type { PostChange } from '@domain/postChange';
import { range } from 'es-toolkit';
import { createSession } from '../session/createSession';

const KEEP: PostChange = { type: 'keep', slideId: 'slide-1', isKept: true };
const SWAP: PostChange = {
  type: 'swap',
  slideId: 'slide-2',
  replacementAssetId: getPhotoAssetId(4),
};
const TWO_POSTS = [buildLocalPost(), buildLocalPost({ id: 'post-2' })];
const UNREACHABLE = new ApiError('unreachable', 'The request timed out.');

async function startStore(options: FakeServicesOptions = {}) {
  const fakes = await startFakeSession({ ...buildPostOptions(), ...options });
  return { ...fakes, ...servePostChanges(fakes), store: fakes.session.posts };
}

/** Stops the session and starts another offline, on the same storage and server documents. */
function restartOffline({ stopSession, services, server }: Awaited<ReturnType<typeof startStore>>) {
  stopSession();
  const overrides = { storage: services.storage };
  return startStore({ connection: 'offline', documents: server.documents, overrides });
}

const runTimers = (durationMs = 5000) => jest.advanceTimersByTimeAsync(durationMs);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('offline changes apply at once and sync in order after a restart', async () => {
  const first = await startStore();
  first.connection$.set('offline');
  first.store.change('post-1', SWAP);
  first.store.change('post-1', KEEP);
  const optimisticSlides = first.store.getPost('post-1')?.slides;
  expect(optimisticSlides).toMatchObject([{ isKept: true }, { assetId: getPhotoAssetId(4) }, {}]);

  const { store, connection$, appliedInputs } = await restartOffline(first);
  expect(store.getPost('post-1')?.slides).toEqual(optimisticSlides);
  expect(store.isWaitingToSync('post-1')).toBe(true);

  connection$.set('wifi');
  await runTimers();
  expect(appliedInputs.map(({ change }) => change)).toEqual([SWAP, KEEP]);
  expect(store.pendingChangeCount$.get()).toBe(0);
});

test('a change whose reply is lost is resent with the same id', async () => {
  const { store, handlers, changePost, calls, appliedInputs } = await startStore();
  handlers.changePost = (input) => {
    handlers.changePost = changePost;
    changePost(input);
    throw UNREACHABLE;
  };
  store.change('post-1', SWAP);
  await runTimers();
  const sentInputs = calls
    .filter(({ method }) => method === 'changePost')
    .map(({ input }) => input);
  expect(sentInputs).toEqual([appliedInputs[0], appliedInputs[0]]);
  expect(appliedInputs).toHaveLength(1);
});

test.each(['listener', 'reply'])(
  'a post does not flicker when the %s arrives first',
  async (first) => {
    const { store, server } = await startStore();
    if (first === 'reply') server.setOnline(false);
    store.change('post-1', SWAP);
    store.change('post-1', { type: 'cover', slideId: 'slide-3' });
    store.change('post-1', { type: 'remove', slideId: 'slide-1' });
    const shownAssetIds = new Set<string>();
    store.posts$.onChange(
      ({ value }) => shownAssetIds.add(String(value[0]?.slides.map(({ assetId }) => assetId))),
      { initial: true }
    );
    await runTimers();
    server.setOnline(true);
    expect([...shownAssetIds]).toEqual([String([3, 4].map(getPhotoAssetId))]);
    expect(store.getPost('post-1')?.revision).toBe(4);
  }
);

test('typing is sent as one request, after it pauses', async () => {
  const { store, appliedInputs } = await startStore();
  for (const caption of ['S', 'So', 'Soaked']) {
    store.change('post-1', { type: 'caption', caption });
    await runTimers(300);
  }
  expect(store.pendingChangeCount$.get()).toBe(1);
  await runTimers();
  expect(appliedInputs.map(({ change }) => change)).toEqual([
    { type: 'caption', caption: 'Soaked' },
  ]);
});

test('text typed while a caption is being sent is not lost', async () => {
  const { store, handlers, changePost, server } = await startStore();
  handlers.changePost = (input) => {
    handlers.changePost = changePost;
    store.change('post-1', { type: 'caption', caption: 'Soaked' });
    return changePost(input);
  };
  store.change('post-1', { type: 'caption', caption: 'So' });
  await runTimers();
  expect(server.documents.posts[0]?.caption).toBe('Soaked');
});

test('a rejected change is rolled back with a notice and blocks nothing', async () => {
  const { store, handlers, changePost } = await startStore();
  handlers.changePost = (input) => {
    if (input.change.type === 'swap') throw new ApiError('change-conflict', 'The asset is taken.');
    return changePost(input);
  };
  store.change('post-1', SWAP);
  store.change('post-1', KEEP);
  await runTimers();
  expect(store.getPost('post-1')).toMatchObject({
    revision: 2,
    slides: [{ isKept: true }, { assetId: getPhotoAssetId(2) }, {}],
  });
  expect(store.notices$.get()).toMatchObject([
    { type: 'rejected', reason: 'change-conflict', entry: { request: SWAP } },
  ]);
});

test('a request that keeps failing holds back only its own post', async () => {
  const { store, handlers, changePost, appliedInputs } = await startStore(
    buildPostOptions(TWO_POSTS)
  );
  handlers.changePost = (input) => {
    if (input.change.type === 'swap') throw UNREACHABLE;
    return changePost(input);
  };
  store.change('post-1', SWAP);
  store.change('post-1', KEEP);
  store.change('post-2', KEEP);
  await runTimers();
  expect(appliedInputs.map(({ postId }) => postId)).toEqual(['post-2']);
  expect(TWO_POSTS.map(({ id }) => store.isWaitingToSync(id))).toEqual([true, false]);
});

test('a refine note queues offline, and its summary becomes a notice', async () => {
  const { store, handlers, connection$ } = await startStore();
  const post = buildLocalPost({ caption: 'Refined', revision: 2 });
  handlers.refinePost = ({ note }) => ({ post, summary: `Applied ${note}` });
  connection$.set('offline');
  store.refine('post-1', { slideId: 'slide-1', note: 'Brighter' });
  await runTimers();
  expect(store.getPendingRefinement('post-1')?.note).toBe('Brighter');

  connection$.set('cellular');
  await runTimers();
  expect(store.getPost('post-1')).toEqual(post);
  expect(store.notices$.get()).toMatchObject([{ type: 'refined', summary: 'Applied Brighter' }]);
});

test('deleting media clears the outbox, and a late reply restores no post', async () => {
  const { store, handlers, changePost, server, appliedInputs } = await startStore();
  handlers.changePost = (input) => {
    const post = changePost(input);
    server.update({ user: buildUser({ mediaEpoch: 1 }), posts: [] });
    return post;
  };
  store.change('post-1', KEEP);
  store.change('post-1', SWAP);
  await runTimers();
  expect(appliedInputs).toHaveLength(1);
  expect([store.posts$.get(), store.notices$.get()]).toEqual([[], []]);
});

test('a discarded post is hidden until its state changes again', async () => {
  const { store } = await startStore();
  store.changeState('post-1', 'discarded');
  await runTimers();
  expect(store.posts$.get()).toEqual([]);
  store.changeState('post-1', 'ready');
  expect(store.getPost('post-1')?.state).toBe('ready');
});

test('posts are listed newest first', async () => {
  const dates = ['2026-06-01', '2026-06-27', '2025-12-31'];
  const { store } = await startStore(
    buildPostOptions(dates.map((date) => buildLocalPost({ id: date, date })))
  );
  expect(store.posts$.get().map(({ id }) => id)).toEqual([dates[1], dates[0], dates[2]]);
});

test('with 2,000 archived posts, one Keep rewrites only that post and the outbox', async () => {
  const archive = range(2000).map((n) => buildLocalPost({ id: `old-${n}`, state: 'posted' }));
  const { store, services } = await startStore(buildPostOptions([buildLocalPost(), ...archive]));
  await runTimers();
  const postsBefore = new Set(store.posts$.get());
  const multiSet = jest.spyOn(services.storage, 'multiSet');
  store.change('post-1', KEEP);
  await runTimers();
  const writtenKeys = multiSet.mock.calls.flatMap(([entries]) => entries.map(([key]) => key));
  expect(writtenKeys.map((key) => key.split('user-1/')[1]).sort()).toEqual([
    'outbox',
    'outbox',
    'posts/post-1',
  ]);
  const replacedPosts = store.posts$.get().filter((post) => !postsBefore.has(post));
  expect(replacedPosts.map(({ id }) => id)).toEqual(['post-1']);
});

test('an offline cold start shows the cached posts', async () => {
  const { store } = await restartOffline(await startStore(buildPostOptions(TWO_POSTS)));
  expect(store.posts$.get()).toEqual(TWO_POSTS);
});

test('the cache and outbox of one account never appear under another', async () => {
  const { store, services, connection$, stopSession, session } = await startStore();
  connection$.set('offline');
  store.change('post-1', KEEP);
  stopSession();

  const controller = new AbortController();
  const identity = { ...session.identity, userId: 'user-10' };
  const { posts } = await createSession(services, identity, controller.signal);
  expect([posts.posts$.get(), posts.pendingChangeCount$.get()]).toEqual([[], 0]);
  controller.abort();
});
