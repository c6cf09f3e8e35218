import { createTestContext } from '@dev/testing/createTestContext';
import { readUserState, SUBSCRIPTION } from '@dev/testing/jobScenario';
import { MAX_RULE_LENGTH } from '@domain/limits';
import { readAll } from '../queries';
import { getUserReferences } from '../references';
import { consumeRateLimit } from './consumeRateLimit';
import { dispatchPublicMethod, dispatchUserMethod } from './dispatchMethod';

const RULE = { id: 'rule', text: 'No receipts', active: true };

const context = createTestContext();
afterAll(() => context.dispose());

test('a method receives parsed input without unknown fields', async () => {
  const user = await context.createUser({ entitlement: SUBSCRIPTION });
  const input = { ...RULE, text: ` ${RULE.text} `, isAdmin: true };
  await dispatchUserMethod(user, { method: 'saveRule', input });
  expect(await readAll(getUserReferences(context.db, user.userId).rules)).toEqual([
    { ...RULE, requiresAi: false, createdAt: context.getNow() },
  ]);
});

test.each([
  null,
  { method: 'constructor', input: {} },
  { method: 'saveRule' },
  { method: 'saveRule', input: { ...RULE, id: 'a/b' } },
  { method: 'saveRule', input: { ...RULE, text: 'x'.repeat(MAX_RULE_LENGTH + 1) } },
])('malformed request %# is invalid-input', async (data) => {
  await expect(dispatchUserMethod(context.getUserContext('user'), data)).rejects.toMatchObject({
    reason: 'invalid-input',
  });
});

test('the public function has no user methods', async () => {
  const user = await context.createUser();
  await expect(
    dispatchPublicMethod(user, { method: 'deleteAccount', input: {} })
  ).rejects.toMatchObject({ reason: 'invalid-input' });
  expect((await readUserState(user)).user?.deletedAt).toBeNull();
});

test('a rate limit counts each key until its window ends', async () => {
  const limit = { key: 'first', maxCount: 2, windowMs: 1000 };
  await consumeRateLimit(context, { ...limit, count: 2 });
  await expect(consumeRateLimit(context, limit)).rejects.toMatchObject({ reason: 'rate-limited' });
  await expect(consumeRateLimit(context, { ...limit, key: 'second' })).resolves.toBeUndefined();
  context.advanceClock(limit.windowMs);
  await expect(consumeRateLimit(context, limit)).resolves.toBeUndefined();
});
