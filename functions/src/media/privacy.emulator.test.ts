import { computeSha256, createJpeg, createVideoBytes } from '@dev/testing/upload/mediaFixtures';
import { setUpMediaRequests } from '@dev/testing/upload/setUpMediaRequests';
import { listObjectKeys, readAsset, registerAsset } from '@dev/testing/upload/startMediaServer';
import type { User } from '@domain/user';
import { deleteAccount } from '../deletion/deleteAccount';
import { deleteMedia } from '../deletion/deleteMedia';
import { getUserReferences } from '../references';
import type { UserContext } from '../ServerContext';

const mockLogError = jest.fn();
jest.mock('firebase-functions/logger', () => ({
  ...jest.requireActual('firebase-functions/logger'),
  error: (...values: unknown[]) => mockLogError(...values),
}));

const { createCaller, getServer } = setUpMediaRequests();
const video = createVideoBytes(1, 100);
const uploadRoute = `/uploads/asset-1.${computeSha256(video)}`;

test.each([
  ['PUT', '/assets/asset-1/image'],
  ['GET', '/assets/asset-1/image'],
  ['DELETE', '/assets/asset-1'],
  ['DELETE', '/assets'],
  ['PUT', uploadRoute],
  ['GET', uploadRoute],
  ['PUT', `${uploadRoute}/chunks/0`],
  ['POST', `${uploadRoute}/complete`],
])('%s %s needs a valid token', async (method, route) => {
  const caller = await createCaller();
  const expiredToken = getServer().createToken(caller.userId, '-1h');
  for (const authorization of ['', 'Bearer malformed', `Bearer ${expiredToken}`]) {
    const response = await caller.send(method, route, { headers: { authorization } });
    expect(response).toMatchObject({ status: 401, reason: 'unauthenticated' });
  }
});

describe("another user's media", () => {
  async function createScenario() {
    const [owner, other] = await Promise.all([createCaller(), createCaller()]);
    await owner.storeKeyframe();
    await owner.describeUpload(video).open();
    await owner.describeUpload(video).putChunk(0);
    const readOwnerState = async () => [await readAsset(owner), await listObjectKeys(owner)];
    return { owner, other, readOwnerState, ownerState: await readOwnerState() };
  }

  test('cannot be read or listed by its ids', async () => {
    const { other } = await createScenario();
    expect((await other.send('GET', '/assets/asset-1/image')).reason).toBe('not-found');
    expect((await other.send('GET', uploadRoute)).reason).toBe('not-found');
    expect((await other.send('GET', '/assets')).reason).toBe('not-found');
  });

  test('is not shared through an equal asset id and hash', async () => {
    const { other } = await createScenario();
    await other.storeKeyframe();
    expect((await other.describeUpload(video).open()).json).toEqual({ missingChunkIndexes: [0] });
  });

  test('is untouched by writes and deletions with its ids', async () => {
    const { other, readOwnerState, ownerState } = await createScenario();
    await other.storeKeyframe();
    await other.putImage(await createJpeg(2), { revision: { version: 2 } });
    await other.describeUpload(video).complete();
    await other.send('DELETE', '/assets/asset-1');
    await other.send('DELETE', '/assets');
    await getServer().context.drainTasks();
    const [asset, keys] = await readOwnerState();
    expect(keys).toEqual(ownerState[1]);
    expect(asset).toMatchObject({ version: 1, uploadState: 'uploading', isAnalyzed: true });
  });

  test('cannot be named by an id that holds a path', async () => {
    const { owner, other, readOwnerState, ownerState } = await createScenario();
    const id = encodeURIComponent(`../${owner.userId}/asset-1`);
    expect((await other.send('GET', `/assets/${id}/image`)).reason).toBe('invalid-request');
    expect((await other.send('DELETE', `/assets/${id}`)).reason).toBe('invalid-request');
    expect(await readOwnerState()).toEqual(ownerState);
  });
});

test('DELETE with an empty asset id does not delete everything', async () => {
  const caller = await createCaller();
  await caller.storeKeyframe();
  expect((await caller.send('DELETE', '/assets/')).reason).toBe('not-found');
  expect((await caller.send('GET', '/assets/asset-1/image')).status).toBe(200);
});

test('a browser may fetch an image with its token, and no shared cache may keep it', async () => {
  const caller = await createCaller();
  await caller.storeKeyframe();
  const preflight = await fetch(`${getServer().mediaUrl}/assets/asset-1/image`, {
    method: 'OPTIONS',
  });
  expect(preflight.headers.get('access-control-allow-headers')).toContain('authorization');
  const { headers } = await caller.send('GET', '/assets/asset-1/image');
  expect(headers.get('access-control-allow-origin')).toBe('*');
  expect(headers.get('cache-control')).toContain('private');
});

test('a failure of the object store is logged without the request that the error holds', async () => {
  const caller = await createCaller();
  await registerAsset(caller);
  const error = Object.assign(new Error('timeout'), { request: { authorization: 'secret' } });
  jest.spyOn(caller.objectStore, 'put').mockRejectedValue(error);

  expect(await caller.putImage(await createJpeg(1))).toMatchObject({ status: 503 });
  expect(mockLogError.mock.calls).toEqual([['Media request failed: Error: timeout']]);
});

describe('deletion', () => {
  test.each<[Partial<User>, string]>([
    [{ isDeletingMedia: true }, 'deletion-in-progress'],
    [{ deletedAt: 1 }, 'account-deleted'],
  ])('a user with %j cannot upload', async (overrides, reason) => {
    const caller = await createCaller(overrides);
    await registerAsset(caller);
    expect((await caller.putImage(await createJpeg(1))).reason).toBe(reason);
    expect(await listObjectKeys(caller)).toEqual([]);
  });

  /** Runs `operation` to its end after the request's checks and before its object is written. */
  function runBeforePut({ objectStore }: UserContext, operation: () => Promise<unknown>) {
    const { put } = objectStore;
    jest.spyOn(objectStore, 'put').mockImplementationOnce(async (key, body) => {
      await operation();
      await getServer().context.drainTasks();
      await put(key, body);
    });
  }

  async function listMediaDocuments({ db, userId }: UserContext) {
    const { user } = getUserReferences(db, userId);
    const names = ['assets', 'analyses', 'uploads'];
    return (await Promise.all(names.map((name) => user.collection(name).listDocuments()))).flat();
  }

  describe.each([deleteMedia, deleteAccount])('%p', (deleteData) => {
    test('an image in flight leaves nothing behind', async () => {
      const caller = await createCaller();
      await registerAsset(caller);
      runBeforePut(caller, () => deleteData(caller));
      expect((await caller.putImage(await createJpeg(1))).status).not.toBe(200);
      expect(await listObjectKeys(caller)).toEqual([]);
      expect(await listMediaDocuments(caller)).toEqual([]);
    });

    test('a chunk in flight leaves nothing behind', async () => {
      const caller = await createCaller();
      await caller.storeKeyframe();
      await caller.describeUpload(video).open();
      runBeforePut(caller, () => deleteData(caller));
      expect((await caller.describeUpload(video).putChunk(0)).status).not.toBe(200);
      expect(await listObjectKeys(caller)).toEqual([]);
      expect(await listMediaDocuments(caller)).toEqual([]);
    });
  });

  test('an image from before a deletion is refused although its asset is registered again', async () => {
    const caller = await createCaller();
    await registerAsset(caller);
    runBeforePut(caller, async () => {
      await getUserReferences(caller.db, caller.userId).user.update({ mediaEpoch: 1 });
    });
    expect((await caller.putImage(await createJpeg(1))).reason).toBe('deletion-in-progress');
    expect(await listObjectKeys(caller)).toEqual([]);
  });
});
