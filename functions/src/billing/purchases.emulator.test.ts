import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createFakeReceipt } from '@dev/fakeReceipt';
import { createTestContext, type TestContext } from '@dev/testing/createTestContext';
import { buildPost } from '@dev/testing/factories';
import { DAY_MS } from '@domain/localDate';
import { SUBSCRIPTION_PRODUCT_ID } from '@domain/products';
import { sumBy } from 'es-toolkit';
import express from 'express';
import { logger } from 'firebase-functions';
import { readActiveUser } from '../api/readActiveUser';
import { writeCreditEntry } from '../credits/writeCreditEntry';
import { getUserReferences } from '../references';
import type { UserContext } from '../ServerContext';
import { expireSubscriptions } from './expireSubscriptions';
import { handleStoreNotification } from './handleStoreNotification';
import { getPurchaseRecords } from './purchaseRecord';
import type { PurchaseStatus } from './ReceiptVerifier';
import { redeemReceipt } from './redeemReceipt';
import { unlinkPurchases } from './unlinkPurchases';

const START = Date.UTC(2026, 5, 1);
const RENEWAL = { periodStartedAt: START + 30 * DAY_MS };
const REFUND = { reportedAt: START + DAY_MS, isRevoked: true };
const OTHER_ACCOUNT = { reason: 'receipt-owned-by-another-account' };

const buildPack = (status: Partial<PurchaseStatus> = {}) =>
  createFakeReceipt({
    productId: 'dayroll_credits_500',
    purchaseId: 'pack',
    periodStartedAt: START,
    ...status,
  });
const buildSubscription = (status: Partial<PurchaseStatus> = {}, purchaseId = 'subscription') =>
  createFakeReceipt({
    productId: SUBSCRIPTION_PRODUCT_ID,
    purchaseId,
    periodStartedAt: START,
    ...status,
  });

let context: TestContext;
let user: UserContext;
let server: Server;

beforeAll(async () => {
  server = express()
    .use(express.json(), (request, response) => handleStoreNotification(context, request, response))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
});
afterAll(() => once(server.close(), 'close'));
beforeEach(async () => {
  context = createTestContext();
  context.setNow(START);
  user = await context.createUser();
  await getStoryReference().set(buildPost({ id: 'story', type: 'story', locked: true }));
});
afterEach(() => context.dispose());

function getStoryReference() {
  return getUserReferences(context.db, user.userId).posts.doc('story');
}

async function sendNotification(body: object, path = '/app-store'): Promise<number> {
  const { port } = server.address() as AddressInfo;
  const response = await fetch(`http://127.0.0.1:${port}${path}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  return response.status;
}

/** Also checks that the balance is the sum of the ledger. */
async function readBalance({ userId } = user): Promise<number> {
  const { creditBalance } = await readActiveUser(context, userId);
  const { docs } = await getUserReferences(context.db, userId).creditEntries.get();
  expect(sumBy(docs, (entry) => entry.data().delta)).toBe(creditBalance);
  return creditBalance;
}

async function readAccess() {
  const { entitlement } = await readActiveUser(context, user.userId);
  return { ...entitlement, isStoryLocked: (await getStoryReference().get()).data()?.locked };
}

function changeBalance(delta: number): Promise<void> {
  return context.db.runTransaction(async (transaction) => {
    const owner = await readActiveUser(context, user.userId, transaction);
    writeCreditEntry(context, transaction, owner, {
      id: `entry${delta}`,
      delta,
      reason: 'chapter',
      refId: 'job',
    });
  });
}

describe('a pack', () => {
  test('is credited once for concurrent and repeated reports', async () => {
    await Promise.all([redeemReceipt(user, buildPack()), redeemReceipt(user, buildPack())]);
    await sendNotification(buildPack({ reportedAt: START + 1 }));
    expect(await readBalance()).toBe(500);
  });

  test('is credited when its notification arrives before its receipt', async () => {
    await sendNotification(buildPack());
    await redeemReceipt(user, buildPack());
    expect(await readBalance()).toBe(500);
  });

  test('belongs to the first account that redeems it', async () => {
    await redeemReceipt(user, buildPack());
    await expect(redeemReceipt(await context.createUser(), buildPack())).rejects.toMatchObject(
      OTHER_ACCOUNT
    );
  });

  test('stays spent, and unlinked, after its account is deleted', async () => {
    await redeemReceipt(user, buildPack());
    await unlinkPurchases(context, user.userId);
    await expect(redeemReceipt(await context.createUser(), buildPack())).rejects.toMatchObject(
      OTHER_ACCOUNT
    );
    const { docs } = await getPurchaseRecords(context.db).get();
    expect(docs.map((record) => record.data().userId)).toEqual([null]);
  });

  test('refunded before its receipt arrives gives nothing', async () => {
    await sendNotification(buildPack(REFUND));
    await redeemReceipt(user, buildPack());
    expect(await readBalance()).toBe(0);
  });

  describe('refunded after 400 credits were spent', () => {
    beforeEach(async () => {
      await redeemReceipt(user, buildPack());
      await changeBalance(-400);
      await sendNotification(buildPack(REFUND));
    });

    test('deducts only the balance', async () => {
      expect(await readBalance()).toBe(0);
    });

    test('deducts nothing from later credits when the notification repeats', async () => {
      await changeBalance(70);
      await sendNotification(buildPack({ ...REFUND, reportedAt: REFUND.reportedAt + 1 }));
      expect(await readBalance()).toBe(70);
    });

    test('returns what it deducted when the refund is reversed', async () => {
      await sendNotification(buildPack({ reportedAt: REFUND.reportedAt + 1 }));
      expect(await readBalance()).toBe(100);
    });
  });
});

describe('a subscription', () => {
  const NO_ACCESS = { live: false, expiresAt: null, isStoryLocked: true };
  const getAccess = (dayCount: number) => ({
    live: true,
    expiresAt: START + dayCount * DAY_MS,
    isStoryLocked: false,
  });

  beforeEach(() => redeemReceipt(user, buildSubscription()));

  test('sets the entitlement and unlocks stories', async () => {
    expect(await readAccess()).toEqual(getAccess(30));
  });

  test('renews by notification, whatever arrives late', async () => {
    await sendNotification(buildSubscription(RENEWAL));
    await sendNotification(buildSubscription({ reportedAt: START + 31 * DAY_MS }));
    context.advanceClock(45 * DAY_MS);
    await expireSubscriptions(context);
    expect(await readAccess()).toEqual(getAccess(60));
  });

  test('expires without a notification, which locks stories again', async () => {
    context.advanceClock(30 * DAY_MS);
    await expireSubscriptions(context);
    expect(await readAccess()).toEqual(NO_ACCESS);
  });

  test('ends with a refund, and the earlier receipt does not bring it back', async () => {
    await sendNotification(buildSubscription(REFUND));
    await redeemReceipt(user, buildSubscription());
    expect(await readAccess()).toEqual(NO_ACCESS);
  });

  test("that is refunded leaves the user's other subscription", async () => {
    await redeemReceipt(user, buildSubscription({ expiresAt: START + 20 * DAY_MS }, 'second'));
    await sendNotification(buildSubscription(REFUND));
    expect(await readAccess()).toEqual(getAccess(20));
  });

  test('moves to another account only after the first is deleted', async () => {
    const newUser = await context.createUser();
    await expect(redeemReceipt(newUser, buildSubscription())).rejects.toMatchObject(OTHER_ACCOUNT);
    await getUserReferences(context.db, user.userId).user.update({ deletedAt: START });
    await redeemReceipt(newUser, buildSubscription());
    expect((await readActiveUser(context, newUser.userId)).entitlement.live).toBe(true);
  });

  test('leaves no record after unlinkPurchases', async () => {
    await unlinkPurchases(context, user.userId);
    expect((await getPurchaseRecords(context.db).get()).size).toBe(0);
  });
});

describe('handleStoreNotification', () => {
  beforeAll(() => jest.spyOn(logger, 'error').mockImplementation());

  test('refuses an unverified body and an unknown store', async () => {
    expect(await sendNotification({ ...buildPack(), token: 'unsigned' })).toBe(400);
    expect(await sendNotification(buildPack(), '/other-store')).toBe(404);
    expect((await getPurchaseRecords(context.db).get()).size).toBe(0);
  });

  test('asks for redelivery while the store cannot be asked', async () => {
    context.receiptVerifier.verifyNotification = () => Promise.reject(new Error('status=503'));
    expect(await sendNotification(buildPack())).toBe(503);
  });
});
