import { setMaxListeners } from 'node:events';
import { buildCameraRollItem } from '@dev/testing/createFakeCameraRoll';
import { createFakeServices, FAKE_DEVICE_HASH } from '@dev/testing/createFakeServices';
import { buildAsset, buildPost, buildUser } from '@dev/testing/factories';
import { createAssetId } from '@domain/asset';
import { when } from '@legendapp/state';
import { getSessionManager } from './getSessionManager';
import { runBackgroundSync } from './runBackgroundSync';

setMaxListeners(0);

async function signIn(options = {}) {
  const fakes = createFakeServices({ documents: { posts: [buildPost()] }, ...options });
  const manager = getSessionManager(fakes.services);
  await when(() => manager.getState().status === 'signed-in');
  return { ...fakes, manager };
}

test("sign-out removes the user's cache", async () => {
  const { manager, storedValues } = await signIn();
  expect(storedValues.size).toBeGreaterThan(0);
  await manager.signOut();
  expect([...storedValues.keys()]).toEqual([]);
});

test('sign-out removes temporary files', async () => {
  const { manager, services } = await signIn();
  await services.files.copyRange({ sourcePath: 'a', outputPath: 'other/b', offset: 0, length: 1 });
  await manager.signOut();
  expect(await services.files.list('')).toEqual([]);
});

test('a deletion on another phone signs this one out and says so', async () => {
  const { manager, server, identity$ } = await signIn();
  server.update({ user: buildUser({ deletedAt: Date.now() }) });
  await when(() => identity$.get() === null);
  expect(manager.getState().status).toBe('account-deleted');
});

test('the background task uploads what a job is waiting for', async () => {
  const assetId = createAssetId(FAKE_DEVICE_HASH, 'local-1');
  const { services, mediaStore, identity$ } = createFakeServices({
    items: [buildCameraRollItem()],
    documents: { assets: [buildAsset({ id: assetId, localId: 'local-1' })] },
  });
  await runBackgroundSync(services);
  identity$.set(null);
  expect(mediaStore.attempts).toEqual([{ assetId, part: 'image' }]);
});
