import { test } from './test';

test('settings', async ({ app, page, capture }) => {
  const pressButton = (name: string | RegExp) => page.getByRole('button', { name }).click();
  await app.signInWithPosts();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await capture('settings', { isMainScreen: true });

  await pressButton('Reset taste and voice');
  await capture('settings-reset');
  await pressButton('Cancel');

  await pressButton('Privacy and licences');
  await capture('settings-privacy', { isMainScreen: true });
  await pressButton('Back');

  await pressButton('Sign out');
  await capture('settings-sign-out');
  await pressButton('Cancel');

  const { user } = await app.getReferences();
  await user.update({ isDeletingMedia: true });
  await page.getByText('You don’t have to wait here').scrollIntoViewIfNeeded();
  await capture('settings-deleting-media');
  await user.update({ isDeletingMedia: false });

  await pressButton('Delete all media');
  await capture('settings-delete-media');
  await pressButton('Delete everything');
  await page.getByText('Deleted. Nothing uploads').waitFor();
  await capture('settings-media-deleted');

  await pressButton('Delete account');
  await capture('settings-delete-account', { isMainScreen: true });
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await pressButton('Delete my account');
  await page.getByText('Your account is deleted').waitFor();
  await capture('settings-account-deleted');
});
