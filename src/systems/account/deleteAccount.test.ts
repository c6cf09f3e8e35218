import { FAKE_IDENTITY } from '@dev/testing/createFakeServices';
import { startFakeSession } from '@dev/testing/startFakeSession';
import { deleteAccount } from './deleteAccount';

async function deleteAppleAccount(credential) {
  const fakes = await startFakeSession({
    handlers: { deleteAccount: () => null },
    overrides: {
      platformSignIn: { providers: ['apple'], requestCredential: async () => credential },
    },
  });
  await deleteAccount(
    fakes.services,
    { ...FAKE_IDENTITY, isLinkedToApple: true },
    fakes.session.account
  );
  return fakes;
}

test('deleting an Apple account revokes its authorization', async () => {
  const { phone } = await deleteAppleAccount({ provider: 'apple', authorizationCode: 'code-1' });
  expect(phone.revokedAppleCodes).toEqual(['code-1']);
});

test("cancelling Apple's confirmation keeps the account", async () => {
  const { session } = await deleteAppleAccount(null);
  expect(session.account.status$.get()).toBe('open');
});
