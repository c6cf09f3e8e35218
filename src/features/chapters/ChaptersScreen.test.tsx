import { buildCameraRollItem } from '@dev/testing/createFakeCameraRoll';
import { buildJob, buildUser } from '@dev/testing/factories';
import { layOutLists } from '@dev/testing/layOutLists';
import { buildLocalPost } from '@dev/testing/postScenario';
import { renderScreen } from '@dev/testing/renderScreen';
import { observable } from '@legendapp/state';
import { useValue } from '@legendapp/state/react';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { ChapterScreen } from './ChapterScreen';
import { ChaptersScreen } from './ChaptersScreen';

jest.mock('@domain/limits', () => ({
  ...jest.requireActual('@domain/limits'),
  MAX_JOB_ASSET_COUNT: 20,
}));

const PORTO = { lat: 41.15, lng: -8.61 };
const TRIP = { title: 'Porto', rangeStart: '2024-05-04', rangeEnd: '2024-05-05' };

function buildDay(date, count) {
  const capturedAt = Date.parse(`${date}T12:00Z`);
  return range(count).map((index) =>
    buildCameraRollItem({ localId: `${date}-${index}`, capturedAt, location: PORTO })
  );
}

const TRIP_ITEMS = [...buildDay('2024-05-05', 2), ...buildDay('2024-05-04', 3)];
const buildTripJob = (overrides) =>
  buildJob({
    chapter: TRIP,
    assetCount: 5,
    creditCost: 5,
    dates: ['2024-05-04', '2024-05-05'],
    pendingDates: ['2024-05-05'],
    ...overrides,
  });

async function renderChapters(Screen, { creditBalance = 300, documents = {}, ...options } = {}) {
  // The screen scans on mount, so it mounts inside `act`.
  const isMounted$ = observable(false);
  const fakes = await renderScreen(() => useValue(isMounted$) && <Screen />, {
    items: TRIP_ITEMS,
    params: TRIP,
    documents: { user: buildUser({ creditBalance }), ...documents },
    handlers: {
      registerAssets: () => null,
      startCuration: () => buildTripJob(),
      cancelJob: () => null,
    },
    ...options,
  });
  await act(async () => {
    await fakes.session.library.scanHistory();
    isMounted$.set(true);
  });
  await layOutLists();
  return fakes;
}

const pressButton = (name) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));
const findInput = (calls, name) => calls.find(({ method }) => method === name)?.input;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the list', () => {
  test('a trip and its month show their count and price, and nothing is sent', async () => {
    const { calls } = await renderChapters(ChaptersScreen);
    for (const name of ['Porto, 4–5 May 2024', 'May 2024, 1–31 May 2024']) {
      expect(screen.getByLabelText(`${name} · 5 photos, Up to 5 credits`)).toBeOnTheScreen();
    }
    expect(findInput(calls, 'registerAssets')).toBeUndefined();
  });

  test('confirming starts the job at the shown price and opens the chapter', async () => {
    const { calls, getCurrentRoute } = await renderChapters(ChaptersScreen);
    await pressButton(/^Porto/);
    await pressButton('Curate · up to 5 credits');
    expect(findInput(calls, 'startCuration')).toMatchObject({ chapter: TRIP, maxCreditCost: 5 });
    expect(getCurrentRoute()).toMatchObject({ name: 'Chapter', params: TRIP });
  });

  test('a short balance opens the Store and starts nothing', async () => {
    const { calls, getCurrentRoute } = await renderChapters(ChaptersScreen, { creditBalance: 4 });
    await pressButton(/^Porto/);
    await pressButton('Curate · up to 5 credits');
    expect(getCurrentRoute()).toMatchObject({ name: 'Store', params: { requiredCredits: 5 } });
    expect(findInput(calls, 'startCuration')).toBeUndefined();
  });

  test('a roll with only recent photos has no chapters', async () => {
    await renderChapters(ChaptersScreen, { items: [buildCameraRollItem()] });
    expect(screen.getByText('No chapters yet')).toBeOnTheScreen();
  });

  test('a month stays listed for its posts after its photos are gone', async () => {
    const posts = [buildLocalPost({ date: '2023-03-02' })];
    await renderChapters(ChaptersScreen, { items: [], documents: { posts } });
    expect(screen.getByLabelText(/^March 2023.*Ready · 1 post$/)).toBeOnTheScreen();
  });
});

describe('the chapter page', () => {
  test('a post appears while the job is still curating', async () => {
    const jobs = [buildTripJob({ state: 'curating' })];
    const { server } = await renderChapters(ChapterScreen, { documents: { jobs } });
    await act(async () => server.update({ posts: [buildLocalPost({ date: '2024-05-04' })] }));
    await layOutLists();
    expect(screen.getByText('1 of 2 days')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Carousel/ })).toBeOnTheScreen();
  });

  test('an open job can be stopped', async () => {
    const { calls } = await renderChapters(ChapterScreen, {
      documents: { jobs: [buildTripJob()] },
    });
    await pressButton('Stop');
    await pressButton('Stop curating');
    expect(findInput(calls, 'cancelJob')).toEqual({ jobId: 'job-1' });
  });

  test('a failed job names its refund, and Retry starts a new one', async () => {
    const jobs = [buildTripJob({ id: 'failed', state: 'failed', refundedCredits: 5 })];
    await renderChapters(ChapterScreen, { documents: { jobs } });
    expect(screen.getByText(/We’ve refunded 5 credits/)).toBeOnTheScreen();
    await pressButton('Retry · up to 5 credits');
    expect(screen.getByText('Queued')).toBeOnTheScreen();
  });

  test('a chapter past the size limit says so, and starts with as many assets as fit', async () => {
    const { calls } = await renderChapters(ChapterScreen, { items: buildDay('2024-05-04', 23) });
    expect(screen.getByText(/up to 20 photos and videos at a time.*the other 3/)).toBeOnTheScreen();
    await pressButton('Curate · up to 20 credits');
    expect(findInput(calls, 'registerAssets').assets).toHaveLength(20);
  });
});
