import { test } from './test';

test('map: clusters, a shared pin and the small map', async ({ app, page, capture }) => {
  await app.signInWithPosts([], { roll: 'drawn' });
  await page.getByRole('tab', { name: 'Map' }).click();
  await capture('map', { isMainScreen: true });

  await page
    .getByRole('button', { name: /picks around/ })
    .first()
    .click();
  await capture('map-zoomed');

  await page
    .getByRole('button', { name: /Show them$/ })
    .first()
    .click();
  await capture('map-shared-pin');

  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Carousel/ })
    .click();
  await page.getByRole('button', { name: /on the map$/ }).waitFor();
  await capture('map-small-in-post');
});

test('map: no located picks', async ({ app, page, capture }) => {
  await app.signInWithPosts([{ photoCount: 3, location: null }]);
  await page.getByRole('tab', { name: 'Map' }).click();
  await capture('map-no-located-picks', { isMainScreen: true });
});
