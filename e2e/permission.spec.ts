import { expect } from '@playwright/test';
import { test } from './support/test';

const BLOCK_TITLE = 'Dayroll can’t see your photos';

test('acceptance check 3: denied access shows the Permission block and the Settings button', async ({
  app,
  page,
}) => {
  await app.signIn({ permission: 'undetermined' });
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Don’t Allow' }).click();

  await page.getByRole('tab', { name: 'Feed' }).click();

  await expect(page.getByText(BLOCK_TITLE)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
});

test('access granted in Settings lifts the block', async ({ app, page }) => {
  await app.addMoments([{ photoCount: 2 }]);
  await app.signIn({ permission: 'denied' });

  await page.getByRole('button', { name: 'Open Settings' }).click();
  await page.getByRole('button', { name: 'Full Access' }).click();

  await expect(page.getByText('We found 2 photos')).toBeVisible();
});
