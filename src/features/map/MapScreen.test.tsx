import { buildLocalPost, buildPostOptions } from '@dev/testing/postScenario';
import { renderScreen } from '@dev/testing/renderScreen';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { MapScreen } from './MapScreen';

const LISBON = { placeLabel: 'Lisbon', location: { lat: 38.71, lng: -9.14 } };
const SINTRA = { placeLabel: 'Sintra', location: { lat: 38.8, lng: -9.39 } };
const TOKYO = { placeLabel: 'Tokyo', location: { lat: 35.68, lng: 139.69 } };
const LAYOUT = { x: 0, y: 0, width: 390, height: 780 };

const finishAnimations = () => act(() => jest.advanceTimersByTimeAsync(1000));

async function renderMap(postOverrides, params?) {
  const posts = postOverrides.map((overrides, n) =>
    buildLocalPost({ id: `post-${n}`, ...overrides })
  );
  const fakes = await renderScreen(MapScreen, { ...buildPostOptions(posts), params });
  fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: LAYOUT } });
  await finishAnimations();
  return fakes;
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await finishAnimations();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a pin opens its post', async () => {
  const { getCurrentRoute } = await renderMap([LISBON]);
  await pressButton(/^Carousel .*Lisbon/);
  expect(getCurrentRoute()).toMatchObject({ name: 'PostDetail', params: { postId: 'post-0' } });
});

test('the pin of a locked story offers the subscription', async () => {
  await renderMap([{ ...LISBON, type: 'story', locked: true }]);
  await pressButton(/^Story, Lisbon/);
  expect(screen.getByText('Ready — subscribe to unlock')).toBeOnTheScreen();
});

test('a cluster zooms in until its pins part', async () => {
  await renderMap([LISBON, SINTRA]);
  await pressButton(/^2 picks around/);
  expect(screen.getAllByRole('button', { name: /^Carousel/ })).toHaveLength(2);
});

test('posts that share a point are listed a page at a time', async () => {
  await renderMap(range(13).map(() => LISBON));
  await pressButton('13 picks at Lisbon. Show them');
  expect(screen.getAllByRole('button', { name: /^Carousel/ })).toHaveLength(12);
  await pressButton('Show more');
  expect(screen.getAllByRole('button', { name: /^Carousel/ })).toHaveLength(13);
});

test('postId centers the map on that post, and the fit button shows the others', async () => {
  await renderMap([LISBON, TOKYO], { postId: 'post-1' });
  expect(screen.getByRole('button', { name: /Tokyo/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Lisbon/ })).toBeNull();
  await pressButton('Show all picks');
  expect(screen.getByRole('button', { name: /Lisbon/ })).toBeOnTheScreen();
});

test('picks without a location are explained', async () => {
  await renderMap([{ location: null, placeLabel: null }]);
  expect(screen.getByText(/None of your picks has a location/)).toBeOnTheScreen();
});
