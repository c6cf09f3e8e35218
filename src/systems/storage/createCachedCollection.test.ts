import { buildPost, buildUser } from '@dev/testing/factories';
import { startFakeSession } from '@dev/testing/startFakeSession';

const getPostIds = (session) => session.collections.posts.documents$.get().map((post) => post.id);

async function cachePosts(posts) {
  const { services, stopSession } = await startFakeSession({ documents: { posts } });
  stopSession();
  return { storage: services.storage };
}

test('an offline start serves the cache', async () => {
  const overrides = await cachePosts([buildPost()]);
  const { session } = await startFakeSession({ connection: 'offline', overrides });
  expect(getPostIds(session)).toEqual(['post-1']);
});

test('the first snapshot removes documents that were deleted in the meantime', async () => {
  const overrides = await cachePosts([buildPost(), buildPost({ id: 'post-2' })]);
  const { session } = await startFakeSession({ documents: { posts: [buildPost()] }, overrides });
  expect(getPostIds(session)).toEqual(['post-1']);
});

test('a late snapshot does not replace a later revision', async () => {
  const { session, server } = await startFakeSession({ documents: { posts: [buildPost()] } });
  session.collections.posts.put(buildPost({ revision: 3 }));
  server.update({ posts: [buildPost({ revision: 2 })] });
  expect(session.collections.posts.documents$.get()[0].revision).toBe(3);
});

test('posts disappear as soon as a media deletion starts', async () => {
  const { session, server } = await startFakeSession({ documents: { posts: [buildPost()] } });
  server.update({ user: buildUser({ isDeletingMedia: true }) });
  expect(getPostIds(session)).toEqual([]);
});
