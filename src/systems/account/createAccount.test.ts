import { createFakeServices } from '@dev/testing/createFakeServices';
import { buildUser } from '@dev/testing/factories';
import { startFakeSession } from '@dev/testing/startFakeSession';
import { when } from '@legendapp/state';
import { delay } from 'es-toolkit';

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

test('a new account opens although no listener reports its creation', async () => {
  const fakes = createFakeServices({ documents: { user: null } });
  fakes.handlers.openAccount = async () => {
    await delay(0);
    fakes.server.documents.user = buildUser();
    return { isModelConfigured: false };
  };
  const { session } = await startFakeSession({ overrides: fakes.services });
  await when(() => session.account.status$.get() === 'open');
  expect(session.account.user$.get()).toEqual(buildUser());
});
