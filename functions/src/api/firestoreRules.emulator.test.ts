import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { buildUser } from '@dev/testing/factories';
import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

const READABLE_COLLECTIONS = [
  'assets',
  'creditEntries',
  'decisions',
  'jobs',
  'moments',
  'posts',
  'rules',
].map((id) => `users/owner/${id}`);
const SERVER_COLLECTIONS = [
  ...[
    'analyses',
    'appliedChanges',
    'captionClaims',
    'days',
    'learning',
    'rateLimits',
    'registrations',
    'uploads',
  ].map((id) => `users/owner/${id}`),
  ...['deviceGrants', 'purchases', 'rateLimits', 'signInCodes'],
];
const CONSENT = { preferences: { hasAiConsent: true } };

type Client = ReturnType<ReturnType<RulesTestEnvironment['unauthenticatedContext']>['firestore']>;
let environment: RulesTestEnvironment;
let clients: Record<'owner' | 'stranger' | 'signedOut', Client>;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: `demo-${randomBytes(8).toString('hex')}`,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  await environment.withSecurityRulesDisabled(async (admin) => {
    const db = admin.firestore();
    const batch = db.batch();
    batch.set(db.doc('users/owner'), buildUser({ id: 'owner' }));
    batch.set(db.doc('users/deleted'), buildUser({ id: 'deleted', deletedAt: 1 }));
    for (const path of [...READABLE_COLLECTIONS, ...SERVER_COLLECTIONS]) {
      batch.set(db.doc(`${path}/stored`), { userId: 'owner', locked: true });
    }
    await batch.commit();
  });
  clients = {
    owner: environment.authenticatedContext('owner').firestore(),
    stranger: environment.authenticatedContext('stranger').firestore(),
    signedOut: environment.unauthenticatedContext().firestore(),
  };
});
afterAll(() => environment.cleanup());

async function isAllowed(request: Promise<unknown>): Promise<boolean> {
  try {
    await request;
    return true;
  } catch (error) {
    if ((error as { code?: string }).code === 'permission-denied') return false;
    throw error;
  }
}

/** Returns each permitted `caller operation` pair on the collection and one of its documents. */
async function listPermissions(collectionPath: string, documentId: string, update: object) {
  const permissions = await Promise.all(
    Object.entries(clients).flatMap(([caller, client]) => {
      const collection = client.collection(collectionPath);
      const requests = {
        get: collection.doc(documentId).get(),
        list: collection.get(),
        create: collection.doc(`new-${caller}`).set(update),
        update: collection.doc(documentId).update(update),
        delete: collection.doc(documentId).delete(),
      };
      return Object.entries(requests).map(async ([operation, request]) =>
        (await isAllowed(request)) ? [`${caller} ${operation}`] : []
      );
    })
  );
  return permissions.flat();
}

test.each(READABLE_COLLECTIONS)(
  '%s is read by its owner and written by no client',
  async (path) => {
    expect(await listPermissions(path, 'stored', { locked: false })).toEqual([
      'owner get',
      'owner list',
    ]);
  }
);

test.each(SERVER_COLLECTIONS)('%s is closed to every client', async (path) => {
  expect(await listPermissions(path, 'stored', { locked: false })).toEqual([]);
});

test('only the owner reads the user and updates its preferences', async () => {
  expect(await listPermissions('users', 'owner', CONSENT)).toEqual(['owner get', 'owner update']);
});

test.each([
  { creditBalance: 5000 },
  { entitlement: { live: true, expiresAt: null } },
  { mediaEpoch: 9 },
  { isDeletingMedia: true },
  { isAutoCurationPaused: true },
  { deletedAt: 1 },
  { role: 'admin' },
  { preferences: { hasAiConsent: 'yes' } },
  { preferences: { hasAiConsent: true, live: true } },
  { preferences: {} },
])('the owner cannot write %j', async (fields) => {
  const update = clients.owner.doc('users/owner').update({ ...CONSENT, ...fields });
  expect(await isAllowed(update)).toBe(false);
});

test('a user without a document cannot create one', async () => {
  const user = buildUser({ id: 'stranger' });
  expect(await isAllowed(clients.stranger.doc('users/stranger').set(user))).toBe(false);
});

test('a deleted user cannot update preferences', async () => {
  const client = environment.authenticatedContext('deleted').firestore();
  expect(await isAllowed(client.doc('users/deleted').update(CONSENT))).toBe(false);
});

test("no client queries across users' posts", async () => {
  expect(await isAllowed(clients.owner.collectionGroup('posts').get())).toBe(false);
});
