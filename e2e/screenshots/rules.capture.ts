import { addRule, buySubscription, openRules, pressButton } from '../support/actions';
import { test } from './test';

test('rules', async ({ app, page, capture }) => {
  await app.signIn();
  await openRules(page);
  await capture('rules-not-subscribed', { isMainScreen: true });

  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Feed' }).click();
  await buySubscription(page);
  await pressButton(page, 'Back');
  await openRules(page);
  await page.getByText('Welcome to Dayroll Live').waitFor({ state: 'hidden' });
  await capture('rules-empty', { isMainScreen: true });

  await addRule(page, 'Never include photos with receipts');
  await addRule(page, 'No invoices or bills');
  await page.getByRole('switch', { name: 'No invoices or bills' }).click();
  await page.getByRole('switch', { checked: false, disabled: false }).waitFor();
  await capture('rules-list');

  await addRule(page, 'If the dog is in the picture, make that photo the cover of the post');
  await capture('rules-needs-ai', { isMainScreen: true });

  await pressButton(page, /^Edit rule: If the dog/);
  await page.getByLabel('Your rule').waitFor();
  await capture('rules-editor', { isMainScreen: true });
  await pressButton(page, 'Close');

  const { user } = await app.getReferences();
  await user.update({ entitlement: { live: false, expiresAt: null } });
  await page.getByText('Paused until you subscribe').waitFor();
  await capture('rules-paused');
});
