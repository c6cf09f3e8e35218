import { expect, type Locator } from '@playwright/test';
import { pressButton } from './support/actions';
import { test } from './support/test';

const PORTO = { lat: 41.1456, lng: -8.6109 };

async function getCenter(locator: Locator) {
  const { x = 0, y = 0, width = 0, height = 0 } = (await locator.boundingBox()) ?? {};
  return { x: Math.round(x + width / 2), y: Math.round(y + height / 2) };
}

test('a pin opens its post, and the small map leads back to the pin', async ({ page, app }) => {
  await app.signInWithPosts([
    { photoCount: 3, daysAgo: 2, location: PORTO },
    { photoCount: 3 },
    { photoCount: 1, startHour: 18 },
  ]);
  await page.getByRole('tab', { name: 'Map' }).click();
  const map = page.getByTestId('map');
  const portoPin = map.getByRole('button', { name: /^Carousel .*Porto/ });
  await expect(map.getByText('3 picks in 2 places')).toBeVisible();

  await app.setSwitches({ network: 'offline' });

  await test.step('a drag that starts on a pin moves the map and opens nothing', async () => {
    const start = await getCenter(portoPin);
    await page.mouse.move(start.x, start.y);
    await page.mouse.down();
    await page.mouse.move(start.x, start.y + 120, { steps: 6 });
    await expect.poll(async () => (await getCenter(portoPin)).y).toBeGreaterThan(start.y + 60);
    await page.mouse.up();
    await pressButton(page, 'Show all picks');
    await expect.poll(() => getCenter(portoPin)).toEqual(start);
  });

  await test.step('posts that share a point are listed', async () => {
    await pressButton(page, '2 picks at Lisbon. Show them');
    await expect(page.getByRole('dialog').getByRole('button', { name: /Lisbon/ })).toHaveCount(2);
    await pressButton(page, 'Close');
    await page.getByRole('dialog').waitFor({ state: 'detached' });
  });

  await portoPin.click();
  await expect(page.getByRole('heading', { name: 'Porto' })).toBeVisible();

  await pressButton(page, 'Show Porto on the map');
  await expect.poll(() => getCenter(portoPin)).toEqual(await getCenter(map));
});
