import { openStore, pressButton } from '../support/actions';
import { test } from './test';

test('store', async ({ app, page, capture }) => {
  await app.signInWithPosts();
  await pressButton(page, /^Story.*Locked$/);
  await page.getByRole('button', { name: /^Subscribe/ }).waitFor();
  await capture('store-locked-story', { isMainScreen: true });
  await pressButton(page, 'Close');

  await openStore(page);
  await capture('store-offer', { isMainScreen: true });

  for (const [storeOutcome, state, message] of [
    ['fail', 'failed', /didn’t go through/],
    ['pending', 'pending', /Waiting for approval/],
    ['cancel', 'cancelled', /Purchase cancelled/],
  ] as const) {
    await app.setSwitches({ storeOutcome });
    await pressButton(page, /^Buy 500 credits/);
    await page.getByText(message).waitFor();
    await capture(`store-${state}`);
  }

  await app.setSwitches({ network: 'offline' });
  await capture('store-offline');

  await app.setSwitches({ network: 'wifi' });
  await app.setSwitches({ storeOutcome: 'succeed' });
  await page.route(
    '**/userApi',
    (route) => capture('store-purchasing').then(() => route.continue()),
    { times: 1 }
  );
  await pressButton(page, /^Subscribe/);
  await page.getByText('Welcome to Dayroll Live').waitFor();
  await capture('store-subscribed');

  await pressButton(page, 'Restore purchases');
  await page.getByText('Your purchases are restored').waitFor();
  await capture('store-restored');

  await pressButton(page, 'Credit history');
  await page.getByText('Free credits', { exact: true }).waitFor();
  await capture('store-credit-history', { isMainScreen: true });
});

test('store without prices', async ({ app, page, capture }) => {
  await app.signIn();
  await page.getByRole('tab', { name: 'Feed' }).waitFor();
  await app.setSwitches({ network: 'offline' });
  await openStore(page);
  await capture('store-without-prices');
});

test('store: products loading, then unavailable', async ({ app, page, capture }) => {
  await app.signIn({ isPhoneSlow: true, isStoreUnavailable: true });
  await pressButton(page, /Open the Store$/);
  await capture('store-loading');
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await capture('store-unavailable');
});
