import type { FakeServicesOptions } from '@dev/testing/createFakeServices';
import { buildCandidate, buildSlide } from '@dev/testing/factories';
import { buildLocalPost, buildPostOptions, getPhotoAssetId } from '@dev/testing/postScenario';
import { renderScreen } from '@dev/testing/renderScreen';
import { ApiError } from '@domain/apiError';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { PostingSheets } from '../posting/PostingSheets';
import { PostDetailScreen } from './PostDetailScreen';

jest.mock('expo-video', () => ({}));

function Subject() {
  return (
    <>
      <PostDetailScreen />
      <PostingSheets />
    </>
  );
}

async function renderPost(options: FakeServicesOptions = {}) {
  const params = { postId: 'post-1' };
  const fakes = await renderScreen(Subject, { ...buildPostOptions(), params, ...options });
  return { ...fakes, getPost: () => fakes.session.posts.getPost('post-1') };
}

async function press(name: string | RegExp, role = 'button') {
  const element = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(element));
}

test('Keep applies offline and says that it waits to sync', async () => {
  const { connection$, getPost } = await renderPost();
  act(() => connection$.set('offline'));
  await press('Slide 2', 'tab');
  await press('Keep');
  expect(getPost()?.slides.map((slide) => slide.isKept)).toEqual([false, true, false]);
  expect(screen.getByRole('tab', { name: 'Slide 2, kept' })).toBeSelected();
  expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
});

test('Swap offers the similar take first, and Undo reverts it', async () => {
  const retake = buildCandidate({ assetId: getPhotoAssetId(5), whyLine: 'The retake' });
  const other = buildCandidate({ assetId: getPhotoAssetId(4), takeGroupId: 'other' });
  const slides = buildLocalPost().slides.map((slide) => ({
    ...slide,
    takeGroupId: retake.takeGroupId,
  }));
  await renderPost(buildPostOptions([buildLocalPost({ slides, alternatives: [other, retake] })]));
  await press('Swap');
  expect(screen.getAllByRole('radio')[0]).toHaveTextContent('Similar take');
  await press('Use this photo');
  expect(screen.getByText('The retake')).toBeOnTheScreen();
  await press('Undo');
  expect(screen.getByText('Why 1')).toBeOnTheScreen();
});

test('Swap is disabled when no alternative is on the phone', async () => {
  await renderPost(buildPostOptions(undefined, [1, 2, 3]));
  expect(screen.getByRole('button', { name: 'No alternatives' })).toBeDisabled();
});

test('Refine sends the chosen chips as the note and says what changed', async () => {
  const { handlers } = await renderPost();
  handlers.refinePost = ({ note }) => ({ post: buildLocalPost(), summary: `Done: ${note}` });
  await press('Refine');
  await press('Brighter', 'checkbox');
  await press('Closer', 'checkbox');
  await press('Refine it');
  expect(await screen.findByText('Done: Brighter, Closer')).toBeOnTheScreen();
});

test('a refused note is explained and can be sent again', async () => {
  const { handlers } = await renderPost();
  handlers.refinePost = () => {
    handlers.refinePost = ({ note }) => ({ post: buildLocalPost(), summary: `Done: ${note}` });
    throw new ApiError('rate-limited', 'The refine limit is reached.');
  };
  await press('Refine');
  fireEvent.changeText(screen.getByLabelText('Your note'), 'more sky');
  await press('Refine it');
  expect(await screen.findByText(/^Couldn’t refine that slide/)).toBeOnTheScreen();
  await press('Retry');
  expect(await screen.findByText('Done: more sky')).toBeOnTheScreen();
});

test('the crop can be moved and made square without a drag', async () => {
  const { getPost } = await renderPost();
  await press('Adjust crop, 4:5');
  await press('1:1', 'radio');
  await press('Move frame right');
  await press('Done');
  expect(getPost()?.aspect).toBe('1:1');
  expect(getPost()?.slides.map(({ crop }) => crop.x.toFixed(3))).toEqual([
    '0.175',
    '0.125',
    '0.125',
  ]);
});

test('the selection follows a slide that becomes the cover', async () => {
  await renderPost();
  await press('Slide 3', 'tab');
  await press('Options');
  await press(/Make slide 3 the cover/);
  expect(screen.getByRole('tab', { name: 'Slide 1' })).toBeSelected();
  expect(screen.getByText('Why 3')).toBeOnTheScreen();
});

test('slides can be removed until two are left', async () => {
  await renderPost();
  await press('Slide 3', 'tab');
  await press('Options');
  await press(/Remove slide 3/);
  await press('Options');
  expect(screen.getByRole('button', { name: /Remove slide 2/ })).toBeDisabled();
});

test('Discard leaves the screen, and Undo brings the post back', async () => {
  const { getPost, getCurrentRoute } = await renderPost();
  await press('Options');
  await press(/Discard post/);
  expect([getPost(), getCurrentRoute()?.name]).toEqual([undefined, 'Tabs']);
  await press('Undo');
  expect(getPost()?.state).toBe('ready');
});

test('the caption is saved as typed, with a warning above five hashtags', async () => {
  const { getPost } = await renderPost();
  fireEvent.changeText(screen.getByLabelText('Caption'), '#a #b #c #d #e #f');
  expect(getPost()?.caption).toBe('#a #b #c #d #e #f');
  expect(screen.getByText('17 / 2,200')).toBeOnTheScreen();
  expect(screen.getByText(/Instagram allows 5 hashtags/)).toBeOnTheScreen();
});

test('with no original left, the slide and Post both say why', async () => {
  await renderPost(buildPostOptions(undefined, []));
  expect(screen.getByText('Photo no longer on device')).toBeOnTheScreen();
  await press('Post');
  expect(await screen.findByText('Nothing left to post')).toBeOnTheScreen();
});

test('a cancelled share offers Save to Photos, which ends with the question', async () => {
  const { services, roll, getPost } = await renderPost();
  services.sharing.shareFiles = async () => 'cancelled';
  await press('Post');
  await press('Save to Photos, in order');
  expect(roll.state.savedPaths).toHaveLength(3);
  await press('No, keep it in Stash');
  expect(getPost()?.state).toBe('stashed');
});

test('a long video says that only its first minute is used', async () => {
  const video = buildSlide({ assetId: getPhotoAssetId(1), kind: 'video', durationSec: 95 });
  await renderPost(buildPostOptions([buildLocalPost({ type: 'story', slides: [video] })]));
  expect(screen.getByText('First minute of 1:35')).toBeOnTheScreen();
});

test('a story that locks while it is open loses its controls', async () => {
  const { server } = await renderPost();
  act(() => server.update({ posts: [buildLocalPost({ locked: true, revision: 2 })] }));
  expect(screen.getByText('Ready — subscribe to unlock')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Post' })).toBeNull();
});
