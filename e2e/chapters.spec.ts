import { copyFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import { range } from 'es-toolkit';
import { pressButton } from './support/actions';
import type { PreviewApp } from './support/PreviewApp';
import { test } from './support/test';

const PORTO = { lat: 41.1456, lng: -8.6109 };

function openChapters(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'Chapters' }).click();
}

async function readLedger(app: PreviewApp) {
  const { user, creditEntries } = await app.getReferences();
  const entries = (await creditEntries.orderBy('createdAt').get()).docs.map((entry) =>
    entry.data()
  );
  return {
    balance: (await user.get()).data()?.creditBalance,
    reasons: entries.map(({ reason }) => reason),
  };
}

test('acceptance check 6: a chapter that costs more than the balance opens the Store', async ({
  page,
  app,
}) => {
  // The price is set before any pixel is read, so copies of one photo serve, and are quick to make.
  const [localId = ''] = (await app.addMoments([{ photoCount: 1, daysAgo: 60 }])).flat();
  const getPath = (name: string) => path.join(app.rollDirectory, name);
  await Promise.all(range(149).map((n) => copyFile(getPath(localId), getPath(`COPY_${n}.jpg`))));
  await app.signIn();
  const { user, jobs } = await app.getReferences();
  await user.update({ creditBalance: 100 });

  await openChapters(page);
  await pressButton(page, /150 photos, Up to 150 credits$/);
  await page.getByText('You have 100 credits, so you’ll need 50 more').waitFor();
  await pressButton(page, 'Curate · up to 150 credits');

  await expect(page.getByText('You need 50 more credits to curate this')).toBeVisible();
  expect(await readLedger(app)).toEqual({ balance: 100, reasons: ['grant'] });
  expect((await jobs.get()).size).toBe(0);

  await test.step('buying a pack returns to the sheet', async () => {
    await pressButton(page, /^Buy 500 credits/);
    await expect(page.getByRole('dialog').getByText('You have 600 credits')).toBeVisible();
  });
});

test('a failed chapter is refunded, and its retry survives a restart', async ({ page, app }) => {
  await app.addMoments([
    { photoCount: 3, daysAgo: 41, location: PORTO },
    { photoCount: 3, daysAgo: 40, location: PORTO },
  ]);
  await app.signIn({ isJobFailing: true });
  await openChapters(page);
  await pressButton(page, /^Porto, /);
  const { assets } = await app.getReferences();
  expect((await assets.get()).size).toBe(0);
  await pressButton(page, 'Curate · up to 6 credits');

  await expect(page.getByText('We’ve refunded 6 credits')).toBeVisible({ timeout: 90_000 });
  expect(await readLedger(app)).toEqual({ balance: 300, reasons: ['grant', 'chapter', 'refund'] });

  await app.setSwitches({ isJobFailing: false });
  await pressButton(page, 'Retry · up to 6 credits');
  await expect.poll(async () => (await readLedger(app)).balance).toBe(294);
  await page.reload();
  await openChapters(page);
  await pressButton(page, /^Porto, .*Ready · 2 posts$/);
  await expect(page.getByText('It cost 6 credits.')).toBeVisible();

  await page
    .getByRole('button', { name: /^Carousel/ })
    .first()
    .click();
  await expect(page.getByText('Why this one')).toBeVisible();
});
