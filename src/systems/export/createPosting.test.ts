import type { FakeServicesOptions } from '@dev/testing/createFakeServices';
import { buildSlide } from '@dev/testing/factories';
import { buildLocalPost, buildPostOptions, getPhotoAssetId } from '@dev/testing/postScenario';
import { startFakeSession } from '@dev/testing/startFakeSession';
import { when } from '@legendapp/state';
import { MediaError, type MediaProcessor } from '@/services/MediaProcessor';

const SHARE = { postId: 'post-1', destination: 'share-sheet' } as const;

const getFileNames = (paths: string[]) => paths.map((path) => path.split('/').at(-1));

/** Every test runs offline, since posting must not need the server. */
async function startPosting(options: FakeServicesOptions = {}) {
  const fakes = await startFakeSession({ ...buildPostOptions(), ...options });
  fakes.connection$.set('offline');
  const { mediaProcessor } = fakes.services;
  const { cropPhoto } = mediaProcessor;
  const exportedLocalIds: string[] = [];
  const faults = new Map<string, MediaProcessor['cropPhoto']>();
  mediaProcessor.cropPhoto = async (request) => {
    await (faults.get(request.localId) ?? cropPhoto)(request);
    exportedLocalIds.push(request.localId);
  };
  return { ...fakes.session, ...fakes, exportedLocalIds, faults };
}

const waitForCloudDownload: MediaProcessor['cropPhoto'] = ({ signal }) =>
  new Promise((_, reject) => {
    const error = new MediaError('cloud-unavailable', 'The download was aborted.');
    signal.addEventListener('abort', () => reject(error));
  });

afterEach(() => jest.useRealTimers());

test('S1: the caption is on the clipboard before the share sheet gets the files alone', async () => {
  const { posting, services, phone } = await startPosting();
  const shares: unknown[] = [];
  services.sharing.shareFiles = async (...args) => {
    shares.push({ args, clipboardText: phone.clipboardText });
    return 'shared';
  };
  await posting.start(SHARE);
  const path = expect.stringMatching(/\.jpg$/);
  expect(shares).toEqual([{ args: [[path, path, path]], clipboardText: buildLocalPost().caption }]);
});

test('S2: after a share, the same files can be saved to Photos in order', async () => {
  const { posting, phone, roll, exportedLocalIds } = await startPosting();
  await posting.start(SHARE);
  await posting.redeliver('photos');
  expect(roll.state.savedPaths).toEqual(phone.sharedPaths);
  expect(exportedLocalIds).toHaveLength(3);
});

test('S3: files are numbered in the current order of the slides', async () => {
  const { posting, posts, phone, exportedLocalIds } = await startPosting();
  posts.change('post-1', { type: 'cover', slideId: 'slide-3' });
  await posting.start(SHARE);
  expect(exportedLocalIds).toEqual(['photo-3', 'photo-1', 'photo-2']);
  expect(getFileNames(phone.sharedPaths)).toEqual(['01.jpg', '02.jpg', '03.jpg']);
});

test('a video is cropped to the size of the post and limited to 60 s', async () => {
  const video = buildSlide({ assetId: getPhotoAssetId(1), kind: 'video', durationSec: 90 });
  const story = buildLocalPost({ type: 'story', aspect: '9:16', slides: [video] });
  const { posting, services, phone } = await startPosting(buildPostOptions([story]));
  const cropVideo = jest.spyOn(services.mediaProcessor, 'cropVideo');
  await posting.start(SHARE);
  expect(cropVideo.mock.calls).toMatchObject([
    [{ crop: video.crop, size: { width: 1080, height: 1920 }, maxDurationSec: 60 }],
  ]);
  expect(getFileNames(phone.sharedPaths)).toEqual(['01.mp4']);
});

test('C6: a photo that was hidden after it was picked is not exported', async () => {
  const { posting, library, roll, exportedLocalIds } = await startPosting();
  roll.state.items = roll.state.items.filter(({ localId }) => localId !== 'photo-2');
  await library.rescan();
  await posting.start(SHARE);
  expect(exportedLocalIds).toEqual(['photo-1', 'photo-3']);
  expect(posting.state$.get()).toMatchObject({ phase: 'confirming', omittedCount: 1 });
});

test('an original that is deleted during the export leaves no gap in the numbers', async () => {
  const { posting, phone, faults } = await startPosting();
  faults.set('photo-1', () => Promise.reject(new MediaError('missing', 'No such asset.')));
  await posting.start(SHARE);
  expect(getFileNames(phone.sharedPaths)).toEqual(['01.jpg', '02.jpg']);
});

test('with no original left, nothing is copied or shared', async () => {
  const { posting, phone } = await startPosting(buildPostOptions(undefined, []));
  await posting.start(SHARE);
  expect(posting.state$.get()).toMatchObject({ phase: 'failed', reason: 'no-slides' });
  expect(phone).toMatchObject({ clipboardText: '', sharedPaths: [] });
});

test('U7: an iCloud timeout fails the export instead of omitting the slide', async () => {
  jest.useFakeTimers();
  const { posting, phone, faults, services } = await startPosting();
  faults.set('photo-2', waitForCloudDownload);
  await Promise.all([posting.start(SHARE), jest.advanceTimersByTimeAsync(61_000)]);
  expect(posting.state$.get()).toMatchObject({ reason: 'cloud-unavailable', slideId: 'slide-2' });
  expect(await services.files.list('exports')).toEqual([]);

  await posting.start({ ...SHARE, skippedSlideIds: ['slide-2'] });
  expect(phone.sharedPaths).toHaveLength(2);
});

test('cancelling an export shares nothing and removes its files', async () => {
  const { posting, phone, faults, services } = await startPosting();
  faults.set('photo-2', waitForCloudDownload);
  const exporting = posting.start(SHARE);
  await when(() => {
    const state = posting.state$.get();
    return state.phase === 'exporting' && state.completedCount === 1;
  });
  await Promise.all([posting.dismiss(), exporting]);
  expect([posting.state$.get(), phone.sharedPaths]).toEqual([{ phase: 'idle' }, []]);
  expect(await services.files.list('exports')).toEqual([]);
});

test('a second tap during an export starts no second export', async () => {
  const { posting, exportedLocalIds } = await startPosting();
  await Promise.all([posting.start(SHARE), posting.start(SHARE)]);
  expect(exportedLocalIds).toHaveLength(3);
});

test.each([
  [true, { state: 'posted', postedAt: expect.any(Number) }],
  [false, { state: 'stashed', postedAt: null }],
])('confirm(%s) moves the post, and only then removes the files', async (isPosted, expected) => {
  const { posting, posts, services } = await startPosting();
  await posting.start(SHARE);
  expect(await services.files.list('exports')).toHaveLength(1);
  await posting.confirm(isPosted);
  expect(posts.getPost('post-1')).toMatchObject(expected);
  expect(await services.files.list('exports')).toEqual([]);
});

describe('after a restart', () => {
  async function restart({ stopSession, services }: Awaited<ReturnType<typeof startPosting>>) {
    stopSession();
    const overrides = { storage: services.storage, files: services.files };
    return startPosting({ connection: 'offline', overrides });
  }

  test('the question returns if the app was killed behind the share sheet', async () => {
    const first = await startPosting();
    await new Promise<void>((resolve) => {
      first.services.sharing.shareFiles = () => new Promise(() => resolve());
      void first.posting.start(SHARE);
    });
    const { posting, posts } = await restart(first);
    expect(posting.state$.get().phase).toBe('confirming');
    await posting.confirm(true);
    expect(posts.getPost('post-1')?.state).toBe('posted');
  });

  test('a cancelled share leaves no question, no file and no change', async () => {
    const first = await startPosting();
    first.services.sharing.shareFiles = async () => 'cancelled';
    await first.posting.start(SHARE);
    expect(first.posting.state$.get().phase).toBe('share-cancelled');
    const { posting, posts, services } = await restart(first);
    expect([posting.state$.get().phase, posts.getPost('post-1')?.state]).toEqual(['idle', 'ready']);
    expect(await services.files.list('exports')).toEqual([]);
  });
});

test('the question and its files go when the post is deleted', async () => {
  const { posting, server, services, connection$ } = await startPosting();
  await posting.start(SHARE);
  server.update({ posts: [] });
  connection$.set('wifi');
  expect(posting.state$.get().phase).toBe('idle');
  expect(await services.files.list('exports')).toEqual([]);
});

test('a failure to save to Photos is reported', async () => {
  const { posting, services } = await startPosting();
  services.cameraRoll.saveFiles = () => Promise.reject(new Error('Access denied.'));
  await posting.start({ ...SHARE, destination: 'photos' });
  expect(posting.state$.get()).toMatchObject({ phase: 'failed', reason: 'delivery-failed' });
});

test('a locked story is not exported', async () => {
  const { posting, exportedLocalIds } = await startPosting(
    buildPostOptions([buildLocalPost({ locked: true })])
  );
  await posting.start(SHARE);
  expect(exportedLocalIds).toEqual([]);
});
