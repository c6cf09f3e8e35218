import { test } from './test';

test('permission: explanation and limited access', async ({ app, page, capture }) => {
  await app.signIn({ permission: 'undetermined', roll: 'drawn' });
  await page.getByText('Let Dayroll see your photos').waitFor();
  await capture('permission-explanation', { isMainScreen: true });

  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Limit Access…' }).click();
  for (const index of [0, 3, 6, 9, 12]) await page.getByRole('checkbox').nth(index).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByText(/You’ve shared [1-9]/).waitFor();
  await capture('permission-limited');

  await page.getByRole('button', { name: 'Continue' }).click();
  await capture('feed-limited');

  await app.setSwitches({ permission: 'denied' });
  await page.getByRole('button', { name: 'Open Settings' }).waitFor();
  await capture('permission-denied', { isMainScreen: true });
});

test('permission: AI choice', async ({ app, page, capture }) => {
  await page.route('**/userApi', async (route) => {
    const isOpening = route.request().postDataJSON()?.data.method === 'openAccount';
    if (!isOpening) return route.continue();
    await route.fulfill({
      response: await route.fetch(),
      json: { result: { isModelConfigured: true } },
    });
  });
  await app.signIn({ permission: 'undetermined' });
  await page.getByRole('button', { name: 'Continue with AI picks' }).waitFor();
  await capture('permission-ai-choice', { isMainScreen: true });
});
