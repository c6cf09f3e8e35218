import { createFakeReceipt } from '@dev/fakeReceipt';
import { createTestContext } from '@dev/testing/createTestContext';
import {
  buildPhotos,
  drawTestImage,
  readCarousel,
  readUserState,
  SUBSCRIPTION,
  startJob,
  uploadPhotos,
} from '@dev/testing/jobScenario';
import { MAX_RULE_COUNT } from '@domain/limits';
import { SUBSCRIPTION_PRODUCT_ID } from '@domain/products';
import { range } from 'es-toolkit';
import { redeemReceipt } from '../billing/redeemReceipt';
import { changePost } from '../posts/changePost';
import { readAll } from '../queries';
import { getUserReferences } from '../references';
import type { UserContext } from '../ServerContext';
import { deleteRule } from './deleteRule';
import { saveRule } from './saveRule';

const RULE = { id: 'rule', text: 'Never include photos with receipts', active: true };
const RECEIPT_ID = 'day1-photo0';

const context = createTestContext();
let user: UserContext;
beforeEach(async () => {
  user = await context.createUser({ entitlement: SUBSCRIPTION, creditBalance: 10 });
});
afterAll(() => context.dispose());

const getReferences = () => getUserReferences(context.db, user.userId);
const endSubscription = () => getReferences().user.update({ 'entitlement.live': false });

async function curateDayWithReceipt() {
  await startJob(user, buildPhotos(3));
  await uploadPhotos(user, buildPhotos(3));
  const { analysis } = await drawTestImage(0);
  await getReferences()
    .analyses.doc(RECEIPT_ID)
    .set({ ...analysis, isDocument: true });
  await context.drainTasks();
}

async function isReceiptOffered() {
  await context.drainTasks();
  const { posts } = await readUserState(user);
  const candidates = posts.flatMap(({ slides, alternatives }) => [...slides, ...alternatives]);
  return candidates.some(({ assetId }) => assetId === RECEIPT_ID);
}

test('adding and deleting a rule re-curates untouched live posts at no cost', async () => {
  await curateDayWithReceipt();
  expect(await isReceiptOffered()).toBe(true);
  await saveRule(user, RULE);
  expect(await isReceiptOffered()).toBe(false);
  await deleteRule(user, RULE);
  expect(await isReceiptOffered()).toBe(true);
  expect((await readUserState(user)).ledger).toEqual(['grant 10']);
});

test('a rule leaves a touched post alone', async () => {
  await curateDayWithReceipt();
  const { id: postId } = await readCarousel(user);
  const change = { type: 'caption', caption: 'Mine' } as const;
  const touched = await changePost(user, { changeId: 'change', postId, change });
  await saveRule(user, RULE);
  await context.drainTasks();
  expect((await readUserState(user)).posts).toContainEqual(touched);
});

test('an inactive rule re-curates nothing', async () => {
  await curateDayWithReceipt();
  await saveRule(user, { ...RULE, active: false });
  expect(context.tasks).toEqual([]);
});

test('after expiry a rule is kept, not applied and not editable', async () => {
  await saveRule(user, RULE);
  await endSubscription();
  await curateDayWithReceipt();
  expect(await isReceiptOffered()).toBe(true);
  await expect(saveRule(user, { ...RULE, active: false })).rejects.toMatchObject({
    reason: 'subscription-required',
  });
  expect(await readAll(getReferences().rules)).toMatchObject([RULE]);
});

test('subscribing again applies a kept rule to the live posts made meanwhile', async () => {
  await saveRule(user, RULE);
  await endSubscription();
  await curateDayWithReceipt();
  await redeemReceipt(
    user,
    createFakeReceipt({ productId: SUBSCRIPTION_PRODUCT_ID, purchaseId: user.userId })
  );
  expect(await isReceiptOffered()).toBe(false);
});

test('an edit keeps the creation time and reassesses whether AI is needed', async () => {
  const createdAt = context.getNow();
  await saveRule(user, RULE);
  context.advanceClock(1000);
  await saveRule(user, { ...RULE, text: 'More photos of my dog' });
  expect(await readAll(getReferences().rules)).toMatchObject([{ createdAt, requiresAi: true }]);
});

test('at the rule limit an addition is refused and an edit is not', async () => {
  const batch = context.db.batch();
  for (const id of range(MAX_RULE_COUNT).map(String)) {
    batch.set(getReferences().rules.doc(id), { ...RULE, id, requiresAi: false, createdAt: 0 });
  }
  await batch.commit();
  await expect(saveRule(user, RULE)).rejects.toMatchObject({ reason: 'rule-limit-reached' });
  await expect(saveRule(user, { ...RULE, id: '0' })).resolves.toBeNull();
});
