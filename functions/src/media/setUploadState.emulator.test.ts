import { createTestContext } from '@dev/testing/createTestContext';
import { readAsset, registerAsset } from '@dev/testing/upload/startMediaServer';
import { setUploadState } from './setUploadState';

const context = createTestContext();
afterAll(() => context.dispose());

test.each(['failed', 'skipped'] as const)(
  'a day does not wait for a %s asset',
  async (uploadState) => {
    const user = await context.createUser();
    const { id: assetId, date } = await registerAsset(user);
    await setUploadState(user, { assetId, uploadState });
    expect((await readAsset(user))?.uploadState).toBe(uploadState);
    expect(context.tasks).toContainEqual({ type: 'curateDay', userId: user.userId, date });
  }
);

test('a late report does not change an uploaded asset', async () => {
  const user = await context.createUser();
  const asset = await registerAsset(user, { uploadState: 'uploaded', isAnalyzed: true });
  await setUploadState(user, { assetId: asset.id, uploadState: 'failed' });
  expect(await readAsset(user)).toEqual(asset);
});

test('a retried video with a stored keyframe is uploading again', async () => {
  const user = await context.createUser();
  await registerAsset(user, { kind: 'video', uploadState: 'failed', isAnalyzed: true });
  await setUploadState(user, { assetId: 'asset-1', uploadState: 'pending' });
  expect((await readAsset(user))?.uploadState).toBe('uploading');
});

test('a report about an unknown asset creates no document', async () => {
  const user = await context.createUser();
  await setUploadState(user, { assetId: 'asset-1', uploadState: 'skipped' });
  expect(await readAsset(user)).toBeUndefined();
});
