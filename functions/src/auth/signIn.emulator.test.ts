import { createTestContext, type TestContext } from '@dev/testing/createTestContext';
import { publicInputSchemas } from '@domain/api';
import { getApiErrorReason } from '@domain/apiError';
import { HOUR_MS, MINUTE_MS } from '@domain/localDate';
import { countBy, range } from 'es-toolkit';
import { decodeJwt } from 'jose';
import { removeExpiredCodes } from './removeExpiredCodes';
import { requestCode } from './requestCode';
import { getSignInRecords } from './signInRecord';
import { verifyCode } from './verifyCode';

const email = 'ana@example.com';
const RESEND_INTERVAL_MS = 30_000;

let context: TestContext;
beforeEach(() => {
  context = createTestContext();
});
afterEach(() => context.dispose());

async function receiveCode(address = email): Promise<string> {
  await requestCode(context, publicInputSchemas.requestCode.parse({ email: address }));
  return context.sentMessages.at(-1)?.subject.slice(0, 6) ?? '';
}

function getWrongCode(code: string): string {
  return code === '000000' ? '111111' : '000000';
}

/** Each try comes from its own caller, so that only the address's record is contended. */
function tryCode(code: string, callerIndex = 0): Promise<string> {
  return verifyCode({ ...context, callerAddress: `caller-${callerIndex}` }, { email, code }).then(
    () => 'accepted',
    (error) => getApiErrorReason(error) ?? String(error)
  );
}

async function tryRepeatedly(code: string, tryCount: number): Promise<string[]> {
  const outcomes = [];
  for (const _ of range(tryCount)) outcomes.push(await tryCode(code));
  return outcomes;
}

async function signIn(address = email): Promise<unknown> {
  const { customToken } = await verifyCode(context, { email, code: await receiveCode(address) });
  return decodeJwt(customToken).uid;
}

describe('a correct code', () => {
  test('creates a verified account and returns its token', async () => {
    const userId = await signIn();
    expect(await context.auth.getUserByEmail(email)).toMatchObject({
      uid: userId,
      emailVerified: true,
    });
  });

  test('opens the same account for an address with spaces and capitals', async () => {
    expect(await signIn()).toBe(await signIn('  Ana@Example.COM '));
  });

  test('removes the password of an account that never proved the address', async () => {
    const { uid } = await context.auth.createUser({ email, password: 'unproven-password' });
    await signIn();
    expect(await context.auth.getUser(uid)).toMatchObject({
      email,
      emailVerified: true,
      providerData: [],
    });
  });

  test('works once, also for concurrent tries', async () => {
    const code = await receiveCode();
    const outcomes = await Promise.all([tryCode(code, 0), tryCode(code, 1)]);
    expect(outcomes.sort()).toEqual(['accepted', 'code-expired']);
  });

  test.each([
    [10 * MINUTE_MS - 1, 'accepted'],
    [10 * MINUTE_MS, 'code-expired'],
  ])('after %i ms is %s', async (ageMs, expected) => {
    const code = await receiveCode();
    context.advanceClock(ageMs);
    expect(await tryCode(code)).toBe(expected);
  });
});

describe('wrong tries', () => {
  test('the fifth locks the address against the right code and new codes', async () => {
    const code = await receiveCode();
    expect(await tryRepeatedly(getWrongCode(code), 5)).toEqual([
      ...Array(4).fill('code-incorrect'),
      'address-locked',
    ]);
    expect(await tryCode(code)).toBe('address-locked');
    await expect(receiveCode()).rejects.toMatchObject({ reason: 'address-locked' });
  });

  test('concurrent ones are all counted', async () => {
    const wrongCode = getWrongCode(await receiveCode());
    const outcomes = await Promise.all(range(7).map((index) => tryCode(wrongCode, index)));
    expect(countBy(outcomes, String)).toEqual({ 'code-incorrect': 4, 'address-locked': 3 });
  });

  test('a resend does not reset the count', async () => {
    await tryRepeatedly(getWrongCode(await receiveCode()), 4);
    context.advanceClock(RESEND_INTERVAL_MS);
    expect(await tryCode(getWrongCode(await receiveCode()))).toBe('address-locked');
  });

  test('the lock ends after 15 minutes', async () => {
    await tryRepeatedly(getWrongCode(await receiveCode()), 5);
    context.advanceClock(15 * MINUTE_MS);
    expect(await tryCode(await receiveCode())).toBe('accepted');
  });
});

describe('requestCode', () => {
  test('stores neither the address nor the code', async () => {
    const code = await receiveCode();
    const { docs } = await getSignInRecords(context).get();
    const stored = JSON.stringify(docs.map((document) => [document.id, document.data()]));
    expect(docs).toHaveLength(1);
    expect(stored).not.toMatch(new RegExp(`\\b${code}\\b|example`));
  });

  test('replies alike with and without an account', async () => {
    await context.auth.createUser({ email });
    expect(await requestCode(context, { email })).toEqual(
      await requestCode(context, { email: 'new@example.com' })
    );
  });

  test('sends no second e-mail within the resend interval', async () => {
    const code = await receiveCode();
    context.advanceClock(10_000);
    expect(await requestCode(context, { email })).toEqual({ resendAfterSec: 20 });
    expect(context.sentMessages).toHaveLength(1);
    expect(await tryCode(code)).toBe('accepted');
  });

  test('sends an address five codes an hour', async () => {
    for (const _ of range(5)) {
      await receiveCode();
      context.advanceClock(RESEND_INTERVAL_MS);
    }
    await expect(receiveCode()).rejects.toMatchObject({ reason: 'rate-limited' });
    context.advanceClock(HOUR_MS);
    expect(await tryCode(await receiveCode())).toBe('accepted');
  });

  test('serves a caller 30 requests an hour, across addresses', async () => {
    for (const index of range(30)) await receiveCode(`user-${index}@example.com`);
    await expect(receiveCode()).rejects.toMatchObject({ reason: 'rate-limited' });
    await requestCode({ ...context, callerAddress: 'another-caller' }, { email });
    expect(context.sentMessages).toHaveLength(31);
  });

  test('sends at once after a failed delivery', async () => {
    const mailer = { send: () => Promise.reject(new Error('SMTP delivery failed')) };
    await expect(requestCode({ ...context, mailer }, { email })).rejects.toThrow('SMTP');
    expect(await tryCode(await receiveCode())).toBe('accepted');
  });
});

test('removeExpiredCodes keeps only the records changed within the hour', async () => {
  await receiveCode('old@example.com');
  context.advanceClock(HOUR_MS);
  const code = await receiveCode();
  await removeExpiredCodes(context);
  expect((await getSignInRecords(context).get()).size).toBe(1);
  expect(await tryCode(code)).toBe('accepted');
});
