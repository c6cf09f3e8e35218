import { buildAsset, buildPost, buildUser } from '@dev/testing/factories';
import { renderScreen } from '@dev/testing/renderScreen';
import { act, screen, userEvent } from '@testing-library/react-native';
import { SettingsScreen } from './SettingsScreen';

const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));

test('storage used is the sum of the stored copies', async () => {
  const assets = ['a', 'b'].map((id) => buildAsset({ id, jobId: null, storedBytes: 6e6 }));
  await renderScreen(SettingsScreen, { documents: { assets } });
  expect(screen.getByText('12 MB of small copies stored')).toBeOnTheScreen();
});

test('AI consent can be withdrawn', async () => {
  const { server } = await renderScreen(SettingsScreen, {
    documents: { user: buildUser({ preferences: { hasAiConsent: true } }) },
    handlers: { openAccount: () => ({ isModelConfigured: true }) },
  });
  await userEvent.press(screen.getByRole('switch', { name: 'AI picks' }));
  expect(server.documents.user.preferences.hasAiConsent).toBe(false);
});

test('deleting the account stays disabled until DELETE is typed', async () => {
  await renderScreen(SettingsScreen);
  await pressButton('Delete account');
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  await userEvent.type(screen.getByLabelText('Type DELETE to confirm'), 'delete');
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeEnabled();
});

test('a deletion that cannot reach the server says so', async () => {
  await renderScreen(SettingsScreen, { connection: 'offline' });
  await pressButton('Delete all media');
  await pressButton('Delete everything');
  expect(screen.getByText(/Couldn’t reach Dayroll/)).toBeOnTheScreen();
});

test('sign-out warns about changes that have not synced', async () => {
  const { session, connection$ } = await renderScreen(SettingsScreen, {
    documents: { posts: [buildPost()] },
  });
  act(() => {
    connection$.set('offline');
    session.posts.changeState('post-1', 'stashed');
  });
  await pressButton('Sign out');
  expect(screen.getByText(/1 change hasn’t synced yet/)).toBeOnTheScreen();
});
