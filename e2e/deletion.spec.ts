import { expect } from '@playwright/test';
import { test } from './support/test';

test('acceptance check 2: a new account on the same device gets no credits', async ({
  app,
  page,
}) => {
  await app.signIn();
  await expect(page.getByRole('button', { name: /^300 credits/ })).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByLabel('Type DELETE to confirm').pressSequentially('DELETE');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await app.signInByEmail();

  await expect(page.getByRole('button', { name: /^0 credits/ })).toBeVisible();
});

test('acceptance check 12: Delete all media empties Feed, Stash and Archive', async ({
  app,
  page,
}) => {
  const moments = [1, 2, 3].map((daysAgo) => ({ photoCount: 2, daysAgo }));
  const [stashedPost, postedPost] = await app.signInWithPosts(moments);
  const { posts } = await app.getReferences();
  await posts.doc(stashedPost.id).update({ state: 'stashed', revision: 9 });
  await posts.doc(postedPost.id).update({ state: 'posted', postedAt: Date.now(), revision: 9 });
  const cards = page.getByRole('button', { name: /^Carousel of/ });
  await expect(cards.first()).toBeVisible();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Delete all media' }).click();
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await expect(page.getByText('Deleted. Nothing uploads until you ask.')).toBeVisible();
  await page.reload();

  await expect(page.getByText('We found 6 photos')).toBeVisible();
  await expect(cards).toHaveCount(0);
  await page.getByRole('tab', { name: 'Stash' }).click();
  await expect(page.getByRole('tab', { name: 'Stash · 0' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Archive · 0' })).toBeVisible();
  expect(await app.readPosts()).toEqual([]);
});
