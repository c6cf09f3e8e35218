import path from 'node:path';
import { drawReceipt } from '@dev/sample-roll/drawDocuments';
import { writePhoto } from '@dev/sample-roll/writePhoto';
import { createAssetId } from '@domain/asset';
import { expect } from '@playwright/test';
import { setHours, startOfYesterday } from 'date-fns';
import { addRule, buySubscription, openRules, openStore, pressButton } from './support/actions';
import { test } from './support/test';
import { LISBON } from './support/writeMoments';

const CURATION_TIMEOUT_MS = 120_000;

test('acceptance check 1: the first sign-in shows the free grant in the Store', async ({
  page,
  app,
}) => {
  await app.open({ permission: 'granted' });

  await app.signInByEmail();
  await openStore(page);

  await expect(page.getByLabel('Balance: 300 credits')).toBeVisible();
  const { docs } = await (await app.getReferences()).creditEntries.get();
  expect(docs.map((entry) => entry.data())).toMatchObject([{ reason: 'grant', delta: 300 }]);
  await pressButton(page, 'Credit history');
  await expect(page.getByText('Free credits', { exact: true })).toBeVisible();
});

test('a Google account buys a pack that is credited when the store approves it', async ({
  page,
  app,
}) => {
  await app.open({ permission: 'granted', storeOutcome: 'pending' });
  await pressButton(page, 'Continue with Google');
  await pressButton(page, /^Continue$/);
  await openStore(page);

  await pressButton(page, /^Buy 500 credits/);
  await expect(page.getByText('Waiting for approval')).toBeVisible();
  await app.setSwitches({ storeOutcome: 'succeed' });

  await expect(page.getByLabel('Balance: 800 credits')).toBeVisible();
  await expect(page.getByText('Waiting for approval')).toBeHidden();
});

test('acceptance check 9: a locked story says to subscribe, and opens after that', async ({
  page,
  app,
}) => {
  await app.signInWithPosts([{ photoCount: 1 }]);

  await pressButton(page, /^Story.*Locked$/);

  await expect(page.getByText('Ready — subscribe to unlock')).toBeVisible();
  await pressButton(page, /^Subscribe/);
  await expect(page.getByRole('textbox', { name: 'Caption' })).toBeVisible();
  expect(await app.readPosts()).toMatchObject([{ type: 'story', locked: false }]);
});

test("a subscriber's rule keeps the receipt out of posts and Swap", async ({ page, app }) => {
  await app.addMoments([{ photoCount: 4, startHour: 10 }]);
  const takenAt = setHours(startOfYesterday(), 11);
  await writePhoto(path.join(app.rollDirectory, 'receipt.jpg'), await drawReceipt(), {
    takenAt: takenAt.getTime(),
    utcOffsetMinutes: -takenAt.getTimezoneOffset(),
    location: LISBON,
  });
  const receiptId = createAssetId(app.deviceHash, 'receipt.jpg');
  const readOfferedIds = async () =>
    (await app.readPosts())
      .flatMap(({ slides, alternatives }) => [...slides, ...alternatives])
      .map(({ assetId }) => assetId);
  await app.signIn();
  await buySubscription(page);
  await expect.poll(readOfferedIds, { timeout: CURATION_TIMEOUT_MS }).toContain(receiptId);

  await pressButton(page, 'Back');
  await openRules(page);
  await addRule(page, 'never include photos with receipts');

  await expect.poll(readOfferedIds, { timeout: CURATION_TIMEOUT_MS }).not.toContain(receiptId);
  expect(await readOfferedIds()).toHaveLength(4);
  const { user } = await app.getReferences();
  expect((await user.get()).data()?.creditBalance).toBe(300);
});
