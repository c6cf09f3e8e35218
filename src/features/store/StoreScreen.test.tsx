import { FakeBilling, type PurchaseOutcome } from '@dev/FakeBilling';
import { buildCameraRollItem } from '@dev/testing/createFakeCameraRoll';
import { buildUser } from '@dev/testing/factories';
import { renderScreen } from '@dev/testing/renderScreen';
import { DAY_MS } from '@domain/localDate';
import { PACK_CREDITS, SUBSCRIPTION_PRODUCT_ID } from '@domain/products';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { StoreScreen } from './StoreScreen';

const SMALL_PACK = 'Buy 500 credits for $2.99';
const SUBSCRIBE = 'Subscribe · $6.99 a month';

async function renderStore(options: Parameters<typeof renderScreen>[1] = {}) {
  const user = buildUser({ creditBalance: 100 });
  const fakes = await renderScreen(StoreScreen, { documents: { user }, ...options });
  fakes.handlers.redeemReceipt = ({ productId }) => {
    const change =
      productId === SUBSCRIPTION_PRODUCT_ID
        ? { entitlement: { live: true, expiresAt: Date.now() + 30 * DAY_MS } }
        : { creditBalance: user.creditBalance + PACK_CREDITS[productId] };
    fakes.server.update({ user: { ...user, ...change } });
    return null;
  };
  await act(fakes.session.purchases.loadCatalog);
  return fakes;
}

const pressButton = (name: string) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

test('buying a pack raises the balance', async () => {
  await renderStore();
  await pressButton(SMALL_PACK);
  expect(screen.getByLabelText('Balance: 600 credits')).toBeOnTheScreen();
  expect(screen.getByText('500 credits added')).toBeOnTheScreen();
});

test('subscribing replaces the offer with a link to the store', async () => {
  const { phone, services } = await renderStore();
  await pressButton(SUBSCRIBE);
  await pressButton('Manage subscription');
  expect(screen.queryByText(SUBSCRIBE)).toBeNull();
  expect(phone.openedUrls).toEqual([services.links.subscriptionsUrl]);
});

test('the offer counts the recent photos that it covers', async () => {
  const items = [1, 2, 40].map((dayCount) =>
    buildCameraRollItem({
      localId: `local-${dayCount}`,
      capturedAt: Date.now() - dayCount * DAY_MS,
    })
  );
  await renderStore({ items });
  expect(screen.getByText('Covers your 2 photos from the last two weeks')).toBeOnTheScreen();
});

test.each<[PurchaseOutcome, RegExp]>([
  ['cancel', /Purchase cancelled/],
  ['fail', /didn’t go through/],
  ['pending', /Waiting for approval/],
])('store outcome %s is explained', async (outcome, message) => {
  await renderStore({ overrides: { billing: new FakeBilling({ getOutcome: () => outcome }) } });
  await pressButton(SMALL_PACK);
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('restoring an approved purchase removes the pending notice', async () => {
  const billing = new FakeBilling({ getOutcome: () => 'pending' });
  await renderStore({ overrides: { billing } });
  await pressButton(SMALL_PACK);
  await billing.approvePendingPurchases();
  await pressButton('Restore purchases');
  expect(screen.getByText('Your purchases are restored')).toBeOnTheScreen();
  expect(screen.queryByText('Waiting for approval')).toBeNull();
});

test('offline, it shows the last balance and disables buying', async () => {
  const { connection$ } = await renderStore();
  act(() => connection$.set('offline'));
  expect(screen.getByLabelText('Balance: 100 credits')).toBeOnTheScreen();
  for (const name of [SMALL_PACK, SUBSCRIBE, 'Restore purchases']) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});

test('prices that failed to load can be requested again', async () => {
  let isAvailable = false;
  await renderStore({
    overrides: { billing: new FakeBilling({ isAvailable: () => isAvailable }) },
  });
  isAvailable = true;
  await pressButton('Try again');
  expect(screen.getByRole('button', { name: SMALL_PACK })).toBeEnabled();
});

test.each([SMALL_PACK, SUBSCRIBE])(
  'opened for a shortfall, it goes back after "%s"',
  async (name) => {
    const { getCurrentRoute } = await renderStore({ params: { requiredCredits: 150 } });
    expect(screen.getByText(/You need 50 more credits/)).toBeOnTheScreen();
    await pressButton(name);
    expect(getCurrentRoute()?.name).toBe('Tabs');
  }
);
