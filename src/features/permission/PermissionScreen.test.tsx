import { buildCameraRollItem } from '@dev/testing/createFakeCameraRoll';
import { renderScreen } from '@dev/testing/renderScreen';
import { screen, userEvent } from '@testing-library/react-native';
import { PermissionScreen } from './PermissionScreen';

function renderPermission(isModelConfigured) {
  return renderScreen(() => <PermissionScreen onDone={() => {}} />, {
    access: 'undetermined',
    items: [buildCameraRollItem(), buildCameraRollItem({ localId: 'local-2' })],
    handlers: { openAccount: () => ({ isModelConfigured }) },
  });
}

test('with no model configured, the app does not ask about AI', async () => {
  await renderPermission(false);
  expect(screen.queryByText(/AI/)).toBeNull();
});

test.each([
  ['Continue with AI picks', true],
  ['Continue without AI', false],
])('"%s" stores hasAiConsent=%s', async (name, hasAiConsent) => {
  const { server } = await renderPermission(true);
  await userEvent.press(screen.getByRole('button', { name }));
  expect(server.documents.user.preferences).toEqual({ hasAiConsent });
});

test('limited access shows the number of selected items', async () => {
  const { roll } = await renderPermission(false);
  roll.state.requestedAccess = 'limited';
  await userEvent.press(screen.getByRole('button', { name: 'Continue' }));
  expect(await screen.findByText('You’ve shared 2 items')).toBeOnTheScreen();
});
