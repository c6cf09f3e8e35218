import { startFakeSession } from '@dev/testing/startFakeSession';
import { when } from '@legendapp/state';

test('a saved AI answer applies before the listener reports it', async () => {
  const { session, services } = await startFakeSession();
  services.userData.savePreferences = async () => {};
  await session.account.setAiConsent(true);
  expect(session.account.user$.get().preferences.hasAiConsent).toBe(true);
});

test('an account that could not be opened offline opens on reconnection', async () => {
  const { session, connection$ } = await startFakeSession({ connection: 'offline' });
  expect(session.account.status$.get()).toBe('unreachable');
  connection$.set('wifi');
  await when(() => session.account.status$.get() !== 'opening');
  expect(session.account.status$.get()).toBe('open');
});
