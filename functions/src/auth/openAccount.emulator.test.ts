import { createTestContext, type TestContext } from '@dev/testing/createTestContext';
import { DAY_MS } from '@domain/localDate';
import { range } from 'es-toolkit';
import { getUserReferences } from '../references';
import type { UserContext } from '../ServerContext';
import { unlinkDeviceGrant } from './deviceGrant';
import { openAccount } from './openAccount';

let context: TestContext;
beforeEach(() => {
  context = createTestContext();
});
afterEach(() => context.dispose());

async function signUp(): Promise<UserContext> {
  return context.getUserContext((await context.auth.createUser({})).uid);
}

/** Opens the account on a device and returns the balance. */
async function openOnDevice(user: UserContext, deviceIndex: number): Promise<number | undefined> {
  await openAccount(user, { deviceHash: String(deviceIndex).padStart(64, '0') });
  return (await getUserReferences(context.db, user.userId).user.get()).data()?.creditBalance;
}

test('acceptance check 1: the first sign-in has the free grant and one grant entry', async () => {
  const user = await signUp();
  await openOnDevice(user, 1);
  expect(await openOnDevice(user, 1)).toBe(300);
  const { docs } = await getUserReferences(context.db, user.userId).creditEntries.get();
  expect(docs.map((entry) => entry.data())).toMatchObject([{ reason: 'grant', delta: 300 }]);
});

test('two accounts that open on one device at once share one grant', async () => {
  const users = [await signUp(), await signUp()];
  const balances = await Promise.all(users.map((user) => openOnDevice(user, 1)));
  expect(balances.sort()).toEqual([0, 300]);
});

test('an account gets no second grant on another device, whose grant stays unused', async () => {
  const user = await signUp();
  await openOnDevice(user, 1);
  expect(await openOnDevice(user, 2)).toBe(300);
  expect(await openOnDevice(await signUp(), 2)).toBe(300);
});

test('a grant that is unlinked from its user still blocks the device', async () => {
  const user = await signUp();
  await openOnDevice(user, 1);
  await unlinkDeviceGrant(context, user.userId);
  const { docs } = await context.db.collection('deviceGrants').get();
  expect(docs.map((grant) => grant.get('userId'))).toEqual([null]);
  expect(await openOnDevice(await signUp(), 1)).toBe(0);
});

test("a caller's sixth account of the day opens, and gets its grant a day later", async () => {
  for (const index of range(5)) await openOnDevice(await signUp(), index);
  const user = await signUp();
  expect(await openOnDevice(user, 5)).toBe(0);
  context.advanceClock(DAY_MS);
  expect(await openOnDevice(user, 5)).toBe(300);
});

test("a deleted account's token cannot create the user again", async () => {
  const user = await signUp();
  await context.auth.deleteUser(user.userId);
  await expect(openOnDevice(user, 1)).rejects.toMatchObject({ reason: 'account-deleted' });
  expect((await context.db.collection('users').get()).size).toBe(0);
});

test('an account that is being deleted does not open', async () => {
  const user = await context.createUser({ deletedAt: context.getNow() });
  await expect(openOnDevice(user, 1)).rejects.toMatchObject({ reason: 'account-deleted' });
});
