import { expect } from '@playwright/test';
import { test } from './test';

const CURATION_TIMEOUT_MS = 180_000;

test('feed: from the first run to posts', async ({ app, page, capture }) => {
  await app.signIn({ roll: 'drawn', uploadFault: 'slow' });
  const curateButton = page.getByRole('button', { name: /^Curate them/ });
  await curateButton.waitFor();
  await capture('feed-first-run', { isMainScreen: true });

  await curateButton.click();
  await page.getByText(/^Uploading \d+ of/).waitFor();
  await capture('feed-uploading');

  await app.setSwitches({ uploadFault: 'none' });
  await expect(page.getByRole('button', { name: /Open Uploads$/ })).toBeHidden({
    timeout: CURATION_TIMEOUT_MS,
  });
  await capture('feed-posts', { isMainScreen: true });

  await app.setSwitches({ network: 'offline' });
  await page.getByText('You’re offline').waitFor();
  await capture('feed-offline');
});

test('feed: stories', async ({ app, page, capture }) => {
  await app.signInWithPosts([7, 12, 17].map((startHour) => ({ photoCount: 1, startHour })));
  await page
    .getByRole('button', { name: /^Story/ })
    .first()
    .waitFor();
  await capture('feed-stories', { isMainScreen: true });
});

test('feed: scanning', async ({ app, page, capture }) => {
  await app.signIn({ roll: 'drawn', isPhoneSlow: true });
  await page.getByText('Looking through your photos').waitFor();
  await capture('feed-scanning');
});

test('feed: short balance', async ({ app, page, capture }) => {
  await app.signIn({ roll: 'drawn' });
  await (await app.getReferences()).user.update({ creditBalance: 20 });
  await page.getByRole('button', { name: 'Choose days' }).waitFor();
  await capture('feed-short-balance');
  await page.getByRole('button', { name: 'Choose days' }).click();
  await capture('feed-choose-days', { isMainScreen: true });
});

test('feed: new photos and little content', async ({ app, page, capture }) => {
  await app.signInWithPosts([{ photoCount: 4, daysAgo: 2 }]);
  await page.getByText('Not much to work with yet').waitFor();
  await capture('feed-low-content');

  await app.addMoments([{ photoCount: 8 }]);
  await page.reload();
  await page.getByText('New photos to curate').waitFor();
  await capture('feed-new-photos');
});

test('feed: curating, then failed', async ({ app, page, capture }) => {
  await app.addMoments([{ photoCount: 10 }]);
  await app.signIn({ isJobFailing: true });
  await page.getByRole('button', { name: /^Curate them/ }).click();
  await page.getByText('Choosing your picks').waitFor();
  await capture('feed-curating');
  await page.getByText('We couldn’t finish your picks').waitFor({ timeout: CURATION_TIMEOUT_MS });
  await capture('feed-failed');
});

test('feed: empty roll', async ({ app, page, capture }) => {
  await app.signIn({ roll: 'empty' });
  await page.getByText('Not much to work with yet').waitFor();
  await capture('feed-empty-roll');
});

test('feed: a roll of screenshots', async ({ app, page, capture }) => {
  await app.signIn({ roll: 'screenshots' });
  await page.getByText(/screenshots don’t count/).waitFor();
  await capture('feed-screenshots-only');
});

test('feed: a roll without locations', async ({ app, page, capture }) => {
  await app.signInWithPosts([], { roll: 'no-location' });
  await page
    .getByRole('button', { name: /^Carousel/ })
    .first()
    .waitFor();
  await capture('feed-no-locations');
});
