import { expect, type Page } from '@playwright/test';
import type { PreviewApp } from './support/PreviewApp';
import { test } from './support/test';

const CASCAIS = { lat: 38.6979, lng: -9.4215 };
/** 10 km from `CASCAIS`. */
const SINTRA = { lat: 38.7876, lng: -9.3906 };
const CURATION_TIMEOUT_MS = 120_000;

const getCarouselCards = (page: Page) => page.getByRole('button', { name: /^Carousel/ });

/** Accepts the feed's offer, and waits until the server has finished the job. */
async function curateFeed(page: Page, app: PreviewApp, photoCount: number) {
  await page.getByRole('button', { name: `Curate them · up to ${photoCount} credits` }).click();
  const { jobs } = await app.getReferences();
  const readJobStates = async () => (await jobs.get()).docs.map((job) => job.data().state);
  await expect.poll(readJobStates, { timeout: CURATION_TIMEOUT_MS }).toEqual(['ready']);
}

test('a new user signs in by e-mail, grants access, curates and opens a carousel', async ({
  page,
  app,
}) => {
  await app.addMoments([{ photoCount: 5 }]);
  await app.open();

  await app.signInByEmail();
  await page.getByRole('button', { name: 'Continue', exact: true }).click();
  await page.getByRole('button', { name: 'Allow Full Access' }).click();
  await curateFeed(page, app, 5);
  await page.getByRole('button', { name: 'Allow', exact: true }).click();
  await getCarouselCards(page).click();

  const [post] = await app.readPosts();
  await expect(page.getByRole('tab', { name: /^Slide/ })).toHaveCount(post?.slides.length ?? NaN);
  await expect(page.getByText(String(post?.slides[0]?.whyLine))).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Caption' })).toHaveValue(String(post?.caption));
});

test('the session survives a restart, even offline', async ({ page, app }) => {
  await app.signInWithPosts([{ photoCount: 3 }]);
  await expect(getCarouselCards(page)).toBeVisible();

  await app.setSwitches({ network: 'offline' });
  await page.reload();

  await expect(getCarouselCards(page)).toBeVisible();
});

test('acceptance check 4: one of 3 identical photos appears across posts', async ({
  page,
  app,
}) => {
  const [copyLocalIds = []] = await app.addMoments([
    { photoCount: 3, isIdentical: true },
    { photoCount: 1, startHour: 11 },
  ]);
  await app.signIn();

  await curateFeed(page, app, 4);

  const { assets } = await app.getReferences();
  const copies = await assets.where('localId', 'in', copyLocalIds).get();
  const slides = (await app.readPosts()).flatMap((post) => post.slides);
  const shownCopies = slides.filter(({ assetId }) => copies.docs.some(({ id }) => id === assetId));
  expect(copies.size).toBe(3);
  expect(shownCopies).toHaveLength(1);
});

test('acceptance check 5: 30 photos from two places give 2 carousels labeled by place', async ({
  page,
  app,
}) => {
  // The moments are half an hour apart, so only the distance separates them.
  await app.addMoments([
    { photoCount: 15, startHour: 10, location: CASCAIS },
    { photoCount: 15, startHour: 11, location: SINTRA },
  ]);
  await app.signIn();

  await curateFeed(page, app, 30);

  const carousels = (await app.readPosts()).filter(({ type }) => type === 'carousel');
  expect(carousels.map(({ placeLabel }) => placeLabel).sort()).toEqual(['Cascais', 'Sintra']);
  await expect(getCarouselCards(page).filter({ hasText: 'Sintra' })).toBeVisible();
  await expect(getCarouselCards(page).filter({ hasText: 'Cascais' })).toBeVisible();
});
