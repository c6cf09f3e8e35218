import { pressButton } from '../support/actions';
import { test } from './test';

test('chapters: from the list to a finished chapter', async ({ app, page, capture }) => {
  await app.signIn({ roll: 'drawn', network: 'cellular', isJobFailing: true });
  await page.getByRole('tab', { name: 'Chapters' }).click();
  await page.getByRole('heading', { name: 'Trips' }).waitFor();
  await capture('chapters', { isMainScreen: true });

  await pressButton(page, /^Zermatt and Interlaken/);
  await capture('chapters-confirm', { isMainScreen: true });

  await pressButton(page, /^Curate ·/);
  await page
    .getByRole('button', { name: /^Use mobile data/ })
    .last()
    .waitFor();
  await capture('chapter-queued', { isMainScreen: true });

  await app.setSwitches({ network: 'wifi' });
  await page.getByText('We couldn’t finish this chapter').waitFor({ timeout: 180_000 });
  await capture('chapter-failed');

  await app.setSwitches({ isJobFailing: false });
  await pressButton(page, /^Retry/);
  await page.getByText(/^It cost/).waitFor({ timeout: 180_000 });
  await capture('chapter-ready', { isMainScreen: true });

  await pressButton(page, 'Back');
  await app.setSwitches({ uploadFault: 'slow' });
  await pressButton(page, /^Moab and Page/);
  await pressButton(page, /^Curate ·/);
  await page
    .getByRole('button', { name: /^Carousel/ })
    .first()
    .waitFor({ timeout: 180_000 });
  await capture('chapter-curating');

  await pressButton(page, 'Back');
  await capture('chapters-started');
});

test('chapters: none', async ({ app, page, capture }) => {
  await app.addMoments([{ photoCount: 2 }]);
  await app.signIn();
  await page.getByRole('tab', { name: 'Chapters' }).click();
  await page.getByText('No chapters yet').waitFor();
  await capture('chapters-none');
});

test('chapters: scanning the history', async ({ app, page, capture }) => {
  await app.signIn({ roll: 'drawn' });
  await page.getByRole('button', { name: /^Curate them/ }).waitFor();
  await app.setSwitches({ isPhoneSlow: true });
  await page.getByRole('tab', { name: 'Chapters' }).click();
  await capture('chapters-scanning');
});
