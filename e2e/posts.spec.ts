import { expect, type Page } from '@playwright/test';
import { mean } from 'es-toolkit';
import sharp from 'sharp';
import type { PreviewApp } from './support/PreviewApp';
import {
  dragBy,
  getButton,
  getShareSheet,
  openPost,
  selectSlide,
  waitForSheetToClose,
} from './support/postActions';
import { test } from './support/test';

/** In levels of 255. Covers resampling and the labels over the preview; a wrong crop exceeds it. */
const MAX_MEAN_DIFFERENCE = 3;

async function openCarousel(page: Page, app: PreviewApp) {
  await app.signInWithPosts([{ photoCount: 4 }]);
  await openPost(page);
  return readPost(app);
}

async function readPost(app: PreviewApp) {
  const post = (await app.readPosts()).find(({ type }) => type === 'carousel');
  if (!post) throw new Error('The account has no carousel');
  return post;
}

async function readDecisions(app: PreviewApp) {
  const { decisions } = await app.getReferences();
  return (await decisions.get()).docs.map((document) => document.data());
}

/** Compares two images below their top fifth, where the preview has its labels. */
async function getMeanDifference(first: Buffer, second: Buffer): Promise<number> {
  const readPixels = (image: Buffer) =>
    sharp(image)
      .resize(40, 40, { fit: 'fill' })
      .extract({ left: 2, top: 8, width: 36, height: 30 })
      .removeAlpha()
      .raw()
      .toBuffer();
  const [firstPixels, secondPixels] = await Promise.all([readPixels(first), readPixels(second)]);
  return mean(
    [...firstPixels].map((level, index) => Math.abs(level - secondPixels.readUInt8(index)))
  );
}

test('acceptance check 8: Swap replaces slide 2 from its moment and stores a decision', async ({
  page,
  app,
}) => {
  const { slides, momentId } = await openCarousel(page, app);

  await dragBy(page.getByRole('group', { name: /^Slide 1 of/ }), { x: -180, y: 0 });
  await expect(page.getByRole('tab', { name: 'Slide 2', selected: true })).toBeVisible();
  await getButton(page, 'Swap').click();
  await getButton(page, 'Use this photo').click();

  await expect.poll(() => readDecisions(app)).toHaveLength(1);
  const replacement = (await readPost(app)).slides[1];
  const { moments } = await app.getReferences();
  expect((await moments.doc(momentId).get()).data()?.assetIds).toContain(replacement?.assetId);
  expect(slides.map(({ assetId }) => assetId)).not.toContain(replacement?.assetId);
  expect(await readDecisions(app)).toMatchObject([
    { action: 'swap', slideId: slides[1]?.id, replacementAssetId: replacement?.assetId },
  ]);
});

test('a note that needs AI replaces the slide, and the edited caption stays', async ({
  page,
  app,
}) => {
  const { slides } = await openCarousel(page, app);
  const note = 'the one with the heron';

  await page.getByRole('textbox', { name: 'Caption' }).fill('Soaked.');
  await getButton(page, 'Refine').click();
  await page.getByLabel('Your note').pressSequentially(note);
  await getButton(page, 'Refine it').click();

  await expect.poll(() => readDecisions(app)).toMatchObject([{ action: 'refine', note }]);
  const post = await readPost(app);
  expect(post.caption).toBe('Soaked.');
  expect(post.slides[0]?.assetId).not.toBe(slides[0]?.assetId);
  await expect(page.getByText(String(post.slides[0]?.whyLine))).toBeVisible();
});

test('acceptance check 10: two taps reach the share sheet, and Yes archives the post', async ({
  page,
  app,
}) => {
  const { caption, slides } = await openCarousel(page, app);

  await getButton(page, 'Post').click();
  await expect(getShareSheet(page).getByRole('img')).toHaveCount(slides.length);
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(caption);
  await getButton(page, 'Share').click();
  await getButton(page, 'Yes, I posted it').click();

  await expect
    .poll(() => readPost(app))
    .toMatchObject({ state: 'posted', postedAt: expect.any(Number) });
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Stash', exact: true }).click();
  await page.getByRole('tab', { name: 'Archive · 1' }).click();
  await expect(page.getByText(/^Posted \d+ /)).toBeVisible();
});

test('an offline export equals the previewed crop, and the question survives a restart', async ({
  page,
  app,
}) => {
  await openCarousel(page, app);
  await app.setSwitches({ network: 'offline' });
  await getButton(page, 'Adjust crop, 4:5').click();
  await page.getByRole('radio', { name: '1:1' }).click();
  await dragBy(page.getByRole('img', { name: 'Crop frame' }), { x: 0, y: 120 });
  await getButton(page, 'Done').click();
  await waitForSheetToClose(page);
  const preview = await page
    .getByRole('group', { name: /^Slide 1 of/ })
    .screenshot({ style: '[role="status"] { visibility: hidden }' });

  await getButton(page, 'Post').click();
  const url = await getShareSheet(page).getByAltText('01.jpg').getAttribute('src');
  const exported = await (await page.request.get(String(url))).body();
  expect(await sharp(exported).metadata()).toMatchObject({ width: 1080, height: 1080 });
  expect(await getMeanDifference(preview, exported)).toBeLessThan(MAX_MEAN_DIFFERENCE);

  await page.reload();
  await getButton(page, 'No, keep it in Stash').click();
  await app.setSwitches({ network: 'wifi' });
  await expect.poll(async () => (await readPost(app)).state).toBe('stashed');
  expect((await readPost(app)).slides[0]?.crop.y).toBeCloseTo(0.2);
});

test('acceptance check 11: an offline Keep syncs exactly once', async ({ page, app }) => {
  const { slides, revision } = await openCarousel(page, app);
  await app.setSwitches({ network: 'offline' });

  await selectSlide(page, 2);
  await getButton(page, 'Keep').click();
  await expect(page.getByText('Waiting to sync')).toBeVisible();
  expect(await readDecisions(app)).toEqual([]);
  await app.setSwitches({ network: 'wifi' });

  await expect
    .poll(() => readDecisions(app))
    .toMatchObject([{ action: 'keep', slideId: slides[1]?.id }]);
  expect((await readPost(app)).revision).toBe(revision + 1);
});

test.describe('when replies are lost', () => {
  test.use({ expectedConsoleError: /net::ERR_FAILED/ });

  test('acceptance check 11: a Keep syncs exactly once across a restart', async ({ page, app }) => {
    const { revision } = await openCarousel(page, app);
    const isChangeRequest = (body: string | null) => body?.includes('"changePost"') ?? false;
    await page.route('**/userApi', async (route) => {
      if (!isChangeRequest(route.request().postData())) return route.continue();
      await route.fetch();
      await route.abort();
    });

    await getButton(page, 'Keep').click();
    await expect(page.getByText('Waiting to sync')).toBeVisible();
    expect(await readDecisions(app)).toHaveLength(1);
    await app.setSwitches({ network: 'offline' });
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await page.reload();
    await openPost(page);
    await expect(page.getByText('Waiting to sync')).toBeVisible();

    const reply = page.waitForResponse((response) =>
      isChangeRequest(response.request().postData())
    );
    await app.setSwitches({ network: 'wifi' });
    expect((await reply).ok()).toBe(true);
    await expect(getButton(page, 'Kept')).toBeVisible();
    expect(await readDecisions(app)).toHaveLength(1);
    expect((await readPost(app)).revision).toBe(revision + 1);
  });
});
