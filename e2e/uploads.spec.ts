import { expect } from '@playwright/test';
import { pressButton } from './support/actions';
import { test } from './support/test';

test('skipping an unreadable photo ends the job and refunds its credit', async ({ app, page }) => {
  await app.addMoments([{ photoCount: 4 }]);
  await app.signIn({ uploadFault: 'unreadable' });
  await pressButton(page, 'Curate them · up to 4 credits');
  await pressButton(page, '1 item needs you. Open Uploads');

  await pressButton(page, 'Skip');
  await pressButton(page, 'Back');

  await expect(page.getByText('Your last curation cost 3 credits.')).toBeVisible();
});
