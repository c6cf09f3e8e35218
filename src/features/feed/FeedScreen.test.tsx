import { buildCameraRollItem } from '@dev/testing/createFakeCameraRoll';
import { buildJob, buildUser } from '@dev/testing/factories';
import { layOutLists } from '@dev/testing/layOutLists';
import { renderScreen } from '@dev/testing/renderScreen';
import { ApiError } from '@domain/apiError';
import { DAY_MS } from '@domain/localDate';
import { screen, userEvent } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { FeedScreen } from './FeedScreen';

jest.useFakeTimers({ advanceTimers: true });

function buildDay(daysAgo, count) {
  return range(count).map((index) =>
    buildCameraRollItem({
      localId: `${daysAgo}-${index}`,
      capturedAt: Date.now() - daysAgo * DAY_MS,
    })
  );
}

async function renderFeed({ creditBalance = 300, documents = {}, handlers = {}, ...options }) {
  const fakes = await renderScreen(FeedScreen, {
    items: [...buildDay(1, 8), ...buildDay(3, 4)],
    documents: { user: buildUser({ creditBalance }), ...documents },
    handlers: { registerAssets: () => null, startCuration: () => buildJob(), ...handlers },
    ...options,
  });
  await layOutLists();
  return fakes;
}

const findStartInput = (calls) => calls.find(({ method }) => method === 'startCuration')?.input;

test('the first run starts a job at the price on its button', async () => {
  const { calls } = await renderFeed({});
  await userEvent.press(screen.getByRole('button', { name: 'Curate them · up to 12 credits' }));
  expect(findStartInput(calls)).toMatchObject({ maxCreditCost: 12, chapter: null });
});

test('the first curation asks for the notification permission', async () => {
  const { phone } = await renderFeed({});
  await userEvent.press(screen.getByRole('button', { name: /^Curate them/ }));
  expect(phone.notificationPermission).toBe('granted');
});

test('a refused price is explained', async () => {
  const startCuration = () => Promise.reject(new ApiError('price-changed', 'creditCost=13'));
  await renderFeed({ handlers: { startCuration } });
  await userEvent.press(screen.getByRole('button', { name: /^Curate them/ }));
  expect(screen.getByText(/The price has changed, so nothing was charged/)).toBeOnTheScreen();
});

test('a short balance preselects the days that it covers', async () => {
  const { calls } = await renderFeed({ creditBalance: 5 });
  await userEvent.press(screen.getByRole('button', { name: 'Choose days' }));
  await userEvent.press(screen.getByRole('button', { name: 'Curate · up to 4 credits' }));
  expect(findStartInput(calls)).toMatchObject({ maxCreditCost: 4 });
});

test('an empty balance leads to the Store', async () => {
  const { getCurrentRoute } = await renderFeed({ creditBalance: 0 });
  await userEvent.press(screen.getByRole('button', { name: 'Get more credits' }));
  expect(getCurrentRoute()).toMatchObject({ name: 'Store', params: { requiredCredits: 12 } });
});

test('fewer than ten usable assets show the low-content notice', async () => {
  await renderFeed({ items: buildDay(1, 9) });
  expect(screen.getByText('Not much to work with yet')).toBeOnTheScreen();
});

test('ten usable assets show no low-content notice', async () => {
  await renderFeed({ items: buildDay(1, 10) });
  expect(screen.queryByText('Not much to work with yet')).toBeNull();
});

test('a roll of screenshots offers nothing to curate', async () => {
  await renderFeed({ items: [buildCameraRollItem({ origin: 'screenshot' })] });
  expect(screen.getByText(/screenshots don’t count/)).toBeOnTheScreen();
});

test('a failed curation names its refund', async () => {
  await renderFeed({ documents: { jobs: [buildJob({ state: 'failed', refundedCredits: 12 })] } });
  expect(screen.getByText(/We’ve refunded 12 credits/)).toBeOnTheScreen();
});

test('U8: photos added under limited access appear when the picker closes', async () => {
  const { roll } = await renderFeed({ access: 'limited' });
  roll.state.pickedItems = buildDay(2, 3);
  await userEvent.press(screen.getByRole('button', { name: 'Add more' }));
  expect(await screen.findByText(/We found 15 photos from 3 days/)).toBeOnTheScreen();
});
