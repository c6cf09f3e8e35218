import { buildLocalPost, buildPostOptions } from '@dev/testing/postScenario';
import { renderScreen } from '@dev/testing/renderScreen';
import type { Post } from '@domain/post';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { ScrollView } from 'react-native';
import { StashScreen } from './StashScreen';

const POSTED_AT = new Date(2024, 5, 28, 12).getTime();

/** The list mounts rows once it has a size, and accepts presses once the rows have one. */
async function layOutGrid() {
  const grid = screen.UNSAFE_getByType(ScrollView);
  const fireLayout = (element: typeof grid, width: number, height: number) =>
    fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width, height } } });
  await act(async () => fireLayout(grid, 390, 600));
  for (const tile of within(grid).queryAllByRole('button')) fireLayout(tile, 185, 280);
  await act(() => jest.advanceTimersByTimeAsync(500));
}

async function renderStash(posts: Post[], listName: 'Stash' | 'Archive' = 'Stash') {
  const fakes = await renderScreen(StashScreen, buildPostOptions(posts));
  fireEvent.press(screen.getByRole('tab', { name: new RegExp(listName) }));
  await layOutGrid();
  return fakes;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('Stash holds stashed posts and ready live posts that left the feed', async () => {
  await renderStash([
    buildLocalPost({ id: 'a', placeLabel: 'Stashed', state: 'stashed' }),
    buildLocalPost({ id: 'b', placeLabel: 'Aged out', date: '2024-06-27' }),
    buildLocalPost({ id: 'c', placeLabel: 'In the feed' }),
    buildLocalPost({ id: 'd', placeLabel: 'In a chapter', date: '2024-06-27', source: 'chapter' }),
  ]);
  expect(screen.getByText('Stash · 2')).toBeOnTheScreen();
  expect(screen.getAllByText(/Stashed|Aged out/)).toHaveLength(2);
});

test('an archived post shows its posted date and can be restored', async () => {
  await renderStash([buildLocalPost({ state: 'posted', postedAt: POSTED_AT })], 'Archive');
  expect(screen.getByText('Posted 28 June 2024')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Restore Yosemite Valley to Stash' }));
  expect(screen.getByText('Stash · 1')).toBeOnTheScreen();
  expect(screen.getByText('Nothing posted yet')).toBeOnTheScreen();
});

test('a locked story opens the subscription offer instead of the post', async () => {
  await renderStash([buildLocalPost({ type: 'story', locked: true, date: '2024-06-27' })]);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: /^Story/ })));
  expect(screen.getByText('Ready — subscribe to unlock')).toBeOnTheScreen();
});

test('with 2,000 archived posts, only the rows near the viewport are mounted', async () => {
  const posts = range(2000).map((n) =>
    buildLocalPost({ id: `post-${n}`, state: 'posted', postedAt: POSTED_AT + n })
  );
  await renderStash(posts, 'Archive');
  expect(screen.getByText('Archive · 2,000')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Posted /).length).toBeLessThanOrEqual(16);
});
