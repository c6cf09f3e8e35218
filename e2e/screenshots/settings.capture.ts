import { pressButton } from '../support/actions';
import { test } from './test';

test('settings', async ({ app, page, capture }) => {
  await app.signInWithPosts();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await capture('settings', { isMainScreen: true });

  await pressButton(page, 'Reset taste and voice');
  await capture('settings-reset');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Privacy and licences');
  await capture('settings-privacy', { isMainScreen: true });
  await pressButton(page, 'Back');

  await pressButton(page, 'Sign out');
  await capture('settings-sign-out');
  await pressButton(page, 'Cancel');

  const { user } = await app.getReferences();
  await user.update({ isDeletingMedia: true });
  await page.getByText('You don’t have to wait here').scrollIntoViewIfNeeded();
  await capture('settings-deleting-media');
  await user.update({ isDeletingMedia: false });

  await pressButton(page, 'Delete all media');
  await capture('settings-delete-media');
  await pressButton(page, 'Delete everything');
  await page.getByText('Deleted. Nothing uploads').waitFor();
  await capture('settings-media-deleted');

  await pressButton(page, 'Delete account');
  await capture('settings-delete-account', { isMainScreen: true });
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await pressButton(page, 'Delete my account');
  await page.getByText('Your account is deleted').waitFor();
  await capture('settings-account-deleted');
});
