import { execFile } from 'node:child_process';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { isFfmpegInstalled } from '@dev/device/ffmpeg';
import { subDays } from 'date-fns';
import { buySubscription } from '../support/actions';
import {
  getButton,
  getShareSheet,
  openPost,
  selectSlide,
  waitForSheetToClose,
} from '../support/postActions';
import { test } from './test';

const MAIN_SCREEN = { isMainScreen: true };

test('post detail and its sheets', async ({ app, page, capture }) => {
  await app.signInWithPosts([{ photoCount: 12 }]);
  await openPost(page);
  await getButton(page, 'Keep').click();
  await capture('post-detail-kept');
  await selectSlide(page, 2);
  await capture('post-detail-photo', MAIN_SCREEN);

  for (const [buttonName, stateName] of [
    ['Swap', 'swap'],
    ['Adjust crop, 4:5', 'crop'],
    ['Options', 'options'],
  ] as const) {
    await getButton(page, buttonName).click();
    await capture(`post-detail-${stateName}`, MAIN_SCREEN);
    await getButton(page, 'Close').click();
    await waitForSheetToClose(page);
  }

  await getButton(page, 'Refine').click();
  await page.getByRole('checkbox', { name: 'Brighter' }).click();
  await capture('post-detail-refine', MAIN_SCREEN);
  await page.route(
    '**/userApi',
    async (route) => {
      await capture('post-detail-refining');
      await route.continue();
    },
    { times: 1 }
  );
  await getButton(page, 'Refine it').click();
  await page.getByText('Refining…').waitFor();
  await page.getByText('Refining…').waitFor({ state: 'hidden' });
  await capture('post-detail-refined');

  await app.setSwitches({ network: 'offline' });
  await page.getByRole('textbox', { name: 'Caption' }).fill('Got soaked on the way up. Worth it.');
  await capture('post-detail-waiting-to-sync');
});

test('posting', async ({ app, page, capture }) => {
  await app.signInWithPosts([{ photoCount: 6 }]);
  await openPost(page);
  await app.setSwitches({ uploadFault: 'icloud' });
  await getButton(page, 'Post').click();
  await getButton(page, 'Continue without it').waitFor();
  await capture('posting-failed');

  // The preview's processor has no switch that holds an export, so its messages are held here.
  await app.setSwitches({ uploadFault: 'none' });
  const releaseHandle = await page.evaluateHandle(() => {
    const { send } = WebSocket.prototype;
    const heldMessages: (() => void)[] = [];
    WebSocket.prototype.send = function holdMessage(data: string) {
      heldMessages.push(() => send.call(this, data));
    };
    return () => {
      WebSocket.prototype.send = send;
      for (const sendMessage of heldMessages) sendMessage();
    };
  });
  await getButton(page, 'Try again').click();
  await capture('posting-exporting');
  await releaseHandle.evaluate((releaseMessages) => releaseMessages());

  await getShareSheet(page).getByRole('button', { name: 'Cancel' }).click();
  await capture('posting-share-cancelled');
  await getButton(page, 'Share again').click();
  await getButton(page, 'Share').click();
  await capture('posting-question');
  await getButton(page, 'Save to Photos, in order').click();
  await page.getByRole('heading', { name: 'Saved to Photos' }).waitFor();
  await capture('posting-saved-to-photos', MAIN_SCREEN);
  await getButton(page, 'Yes, I posted it').click();
  await capture('post-detail-posted');
});

test('a post without location, alternatives or originals', async ({ app, page, capture }) => {
  const [localIds = []] = await app.addMoments([{ photoCount: 2, location: null }]);
  await app.signInWithPosts([]);
  await openPost(page);
  await capture('post-detail-no-location-no-alternatives', MAIN_SCREEN);
  await app.setSwitches({ removedLocalIds: localIds });
  await page.getByRole('group').getByText('Photo no longer on device').waitFor();
  await capture('post-detail-missing');
  await getButton(page, 'Post').click();
  await capture('posting-nothing-left');
});

test('a story with a video', async ({ app, page, capture }) => {
  test.skip(!isFfmpegInstalled(), 'ffmpeg makes the video');
  await app.addMoments([{ photoCount: 1 }]);
  const photoFile = path.join(app.rollDirectory, 'IMG_1.jpg');
  await promisify(execFile)('ffmpeg', [
    ...['-i', photoFile, '-vf', "zoompan=z='1+on/400':d=100:s=720x900", '-pix_fmt', 'yuv420p'],
    ...['-metadata', `creation_time=${subDays(Date.now(), 1).toISOString()}`],
    ...['-metadata', 'location=+38.7139-009.1394/', path.join(app.rollDirectory, 'VID_1.mp4')],
  ]);
  await rm(photoFile);
  await app.signInWithPosts([]);
  await buySubscription(page);
  await getButton(page, 'Back').click();
  await page.getByRole('button', { name: /^Story.*Ready$/ }).waitFor();
  await openPost(page, 'Story');
  await capture('post-detail-story', MAIN_SCREEN);
  await getButton(page, 'Play video').click();
  await page.waitForFunction(() => document.querySelector('video')?.currentTime);
  await capture('post-detail-video');
  await getButton(page, 'Adjust crop, 9:16').click();
  await capture('post-detail-story-crop');
});

test('stash and archive', async ({ app, page, capture }) => {
  const posts = await app.signInWithPosts(
    [1, 2, 3, 4, 5].map((daysAgo) => ({ photoCount: 3, daysAgo }))
  );
  await page.getByRole('tab', { name: 'Stash', exact: true }).click();
  await capture('stash-empty', MAIN_SCREEN);

  const references = await app.getReferences();
  for (const [index, { id }] of posts.entries()) {
    await references.posts
      .doc(id)
      .update(index < 3 ? { state: 'stashed' } : { state: 'posted', postedAt: Date.now() });
  }
  await page.getByRole('tab', { name: 'Archive · 2' }).waitFor();
  await capture('stash-posts', MAIN_SCREEN);
  await page.getByRole('tab', { name: 'Archive · 2' }).click();
  await capture('archive-posts', MAIN_SCREEN);
  await page
    .getByRole('button', { name: /^Restore/ })
    .first()
    .click();
  await capture('archive-restored');
});
