import { buildPost } from '@dev/testing/factories';
import { startFakeSession } from '@dev/testing/startFakeSession';

async function startInBackground() {
  const fakes = await startFakeSession();
  fakes.isForeground$.set(false);
  return fakes;
}

test('a post that arrives in the background is announced with its place', async () => {
  const { server, phone } = await startInBackground();
  server.update({ posts: [buildPost()] });
  expect(phone.notifications).toEqual([
    { title: 'New picks are ready', body: 'Yosemite Valley: a carousel is waiting for you.' },
  ]);
});

test('there is at most one notification a day', async () => {
  const { server, phone } = await startInBackground();
  server.update({ posts: [buildPost()] });
  server.update({ posts: [buildPost(), buildPost({ id: 'post-2' })] });
  expect(phone.notifications).toHaveLength(1);
});

test('a post that arrives in the foreground is not announced', async () => {
  const { server, phone } = await startFakeSession();
  server.update({ posts: [buildPost()] });
  expect(phone.notifications).toEqual([]);
});

test('nothing is announced when the setting is off', async () => {
  const { session, server, phone } = await startInBackground();
  session.account.settings$.notifiesNewPicks.set(false);
  server.update({ posts: [buildPost()] });
  expect(phone.notifications).toEqual([]);
});
