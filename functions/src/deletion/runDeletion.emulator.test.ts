import { createFakeReceipt } from '@dev/fakeReceipt';
import { createTestContext, type TestContext } from '@dev/testing/createTestContext';
import {
  buildPhotos,
  CHAPTER,
  drawTestImage,
  readCarousel,
  readUserState,
  startJob,
  uploadPhotos,
} from '@dev/testing/jobScenario';
import { SUBSCRIPTION_PRODUCT_ID } from '@domain/products';
import { pickBy } from 'es-toolkit';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { dispatchUserMethod } from '../api/dispatchMethod';
import { openAccount } from '../auth/openAccount';
import { redeemReceipt } from '../billing/redeemReceipt';
import { runMaintenance } from '../maintenance/runMaintenance';
import { setUploadState } from '../media/setUploadState';
import { storeImage } from '../media/storeImage';
import { changePost } from '../posts/changePost';
import { saveRule } from '../rules/saveRule';
import type { UserContext } from '../ServerContext';
import { deleteAccount } from './deleteAccount';
import { deleteMedia } from './deleteMedia';
import { runDeletion } from './runDeletion';

const DEVICE_HASH = 'a'.repeat(64);
const [FINISHED_DAY, QUEUED_DAY, UPLOADING_DAY] = [40, 41, 42].map((daysAgo) =>
  buildPhotos(3, { daysAgo })
);

let context: TestContext;
beforeEach(() => {
  context = createTestContext();
});
afterEach(() => context.dispose());

/** Returns a user with purchases, a rule, a decision and a chapter that is one third curated. */
async function createActiveUser(deviceHash: string) {
  const user = await context.createUser();
  await openAccount(user, { deviceHash });
  for (const productId of ['dayroll_credits_500', SUBSCRIPTION_PRODUCT_ID] as const) {
    const purchaseId = `${productId}-${deviceHash}`;
    await redeemReceipt(user, createFakeReceipt({ productId, purchaseId }));
  }
  await saveRule(user, { id: 'rule', text: 'No receipts', active: true });
  await startJob(user, [...FINISHED_DAY, ...QUEUED_DAY, ...UPLOADING_DAY], { chapter: CHAPTER });
  await uploadPhotos(user, FINISHED_DAY);
  await context.drainTasks();
  const { id: postId, slides } = await readCarousel(user);
  const change = { type: 'keep', slideId: slides[0].id, isKept: true } as const;
  await changePost(user, { changeId: 'keep', postId, change });
  return user;
}

/** Returns every Firestore document and stored object by path. Orphaned documents are included. */
async function readEverything(): Promise<Record<string, unknown>> {
  const contents: Record<string, unknown> = {};
  async function visit(parent: Firestore | DocumentReference) {
    for (const collection of await parent.listCollections()) {
      const references = await collection.listDocuments();
      await Promise.all(
        references.map(async (reference) => {
          contents[reference.path] = (await reference.get()).data();
          await visit(reference);
        })
      );
    }
  }
  await visit(context.db);
  for (const { key, size } of await context.objectStore.list('')) contents[key] = size;
  return contents;
}

function selectOwnedBy({ userId }: UserContext, contents: Record<string, unknown>) {
  return pickBy(contents, (value, path) => JSON.stringify([path, value]).includes(userId));
}

/** Runs `action` while one task plans a day and one upload is about to store its bytes. */
async function runDuringWork(user: UserContext, action: () => Promise<unknown>) {
  const [photo] = UPLOADING_DAY;
  const { jpeg, hash } = await drawTestImage(photo.seed);
  const { objectStore, loadCurator } = context;
  const put = (key: string, body: Buffer) => action().then(() => objectStore.put(key, body));
  const content = { body: jpeg, contentType: 'image/jpeg', sha256: hash };

  let uploadError: unknown;
  context.loadCurator = async (request) => {
    context.loadCurator = loadCurator;
    const uploader = { ...user, objectStore: { ...objectStore, put } };
    uploadError = await storeImage(uploader, photo.id, photo, content).catch((error) => error);
    return loadCurator(request);
  };
  await uploadPhotos(user, QUEUED_DAY);
  await context.drainTasks();
  expect(uploadError).toMatchObject({ name: 'UploadError' });
}

/** The first run dies after the documents and before the objects; maintenance resumes it. */
async function runInterruptedDeletion({ userId }: UserContext) {
  context.tasks.length = 0;
  const objectStore = { ...context.objectStore, remove: () => Promise.reject(new Error('Crash')) };
  await expect(runDeletion({ ...context, objectStore }, userId)).rejects.toThrow('Crash');
  await runMaintenance(context);
  expect(await context.drainTasks()).toEqual([]);
}

test('deleting an account during an upload and a chapter leaves nothing of it, and all of another', async () => {
  const other = await createActiveUser('b'.repeat(64));
  const user = await createActiveUser(DEVICE_HASH);
  const otherContents = selectOwnedBy(other, await readEverything());

  await runDuringWork(user, () => deleteAccount(user).then(() => runInterruptedDeletion(user)));

  const contents = await readEverything();
  expect(selectOwnedBy(user, contents)).toEqual({});
  expect(selectOwnedBy(other, contents)).toEqual(otherContents);
  const unowned = Object.keys(contents).filter((path) => !(path in otherContents));
  // The counter holds only a keyed hash of the callers' address, and expires.
  expect(unowned.map((path) => path.split('/')[0]).sort()).toEqual([
    'deviceGrants',
    'purchases',
    'rateLimits',
  ]);
  const { users } = await context.auth.listUsers();
  expect(users.map(({ uid }) => uid)).toEqual([other.userId]);
}, 90_000);

test('acceptance check 12: deleting media empties the lists and refunds the running job', async () => {
  const user = await createActiveUser(DEVICE_HASH);
  await runDuringWork(user, () => deleteMedia(user).then(() => runInterruptedDeletion(user)));

  const paths = Object.keys(selectOwnedBy(user, await readEverything()));
  expect(paths.filter((path) => !/creditEntries|rateLimits|^purchases/.test(path)).sort()).toEqual([
    `deviceGrants/${DEVICE_HASH}`,
    `users/${user.userId}`,
    `users/${user.userId}/rules/rule`,
  ]);
  expect(await readUserState(user)).toMatchObject({
    ledger: ['chapter -9', 'grant 300', 'pack 500', 'refund 9'],
    user: { creditBalance: 800, isDeletingMedia: false, isAutoCurationPaused: true },
  });
}, 90_000);

test('a job that is open only for a failed upload refunds only that upload', async () => {
  const user = await context.createUser({ creditBalance: 4 });
  const [failedPhoto, ...uploadedPhotos] = buildPhotos(4);
  await startJob(user, [failedPhoto, ...uploadedPhotos]);
  await uploadPhotos(user, uploadedPhotos);
  await setUploadState(user, { assetId: failedPhoto.id, uploadState: 'failed' });
  await context.drainTasks();

  await deleteMedia(user);
  await context.drainTasks();
  expect((await readUserState(user)).ledger).toEqual(['grant 4', 'live -4', 'refund 1']);
});

test('a token issued earlier can neither write nor recreate the account', async () => {
  const user = await context.createUser({ creditBalance: 5 });
  const requests = [
    { method: 'openAccount', input: { deviceHash: DEVICE_HASH } },
    { method: 'registerAssets', input: { jobId: 'job', pageIndex: 0, assets: buildPhotos(1) } },
    { method: 'saveRule', input: { id: 'rule', text: 'No receipts', active: true } },
    { method: 'deleteMedia', input: {} },
  ];
  await deleteAccount(user);
  for (const _phase of ['before the task', 'after the task']) {
    for (const request of requests) {
      await expect(dispatchUserMethod(user, request)).rejects.toMatchObject({
        reason: 'account-deleted',
      });
    }
    await context.drainTasks();
  }
  await deleteAccount(user);
  expect(await readEverything()).toEqual({});
});

test('no job starts while media is being deleted', async () => {
  const user = await context.createUser({ creditBalance: 5 });
  await deleteMedia(user);
  await expect(startJob(user, buildPhotos(1))).rejects.toMatchObject({
    reason: 'deletion-in-progress',
  });
});

test('a slow duplicate of the task spares what was uploaded after the deletion', async () => {
  const user = await context.createUser({ creditBalance: 5 });
  await deleteMedia(user);
  const list = async (prefix: string) => {
    await context.drainTasks();
    await startJob(user, buildPhotos(2));
    await uploadPhotos(user, buildPhotos(2));
    return context.objectStore.list(prefix);
  };
  await runDeletion({ ...context, objectStore: { ...context.objectStore, list } }, user.userId);
  expect(await context.objectStore.list(user.userId)).toHaveLength(2);
});
