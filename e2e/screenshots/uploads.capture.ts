import { test } from './test';

test('uploads: every phase', async ({ app, page, capture }) => {
  const pressButton = (name: string | RegExp) => page.getByRole('button', { name }).click();
  await app.signIn({ roll: 'drawn', network: 'cellular', uploadFault: 'slow' });
  await pressButton(/^Curate them/);
  await page.getByText('Waiting for Wi-Fi').waitFor();
  await capture('feed-waiting-for-wifi');
  await pressButton(/Open Uploads$/);
  await capture('uploads-waiting-for-wifi');

  await app.setSwitches({ network: 'wifi' });
  await page.getByRole('heading', { name: 'In progress' }).waitFor();
  await capture('uploads-active', { isMainScreen: true });

  await pressButton('Pause');
  await capture('uploads-paused');

  await app.setSwitches({ network: 'offline' });
  await pressButton('Resume');
  await capture('uploads-offline');

  await app.setSwitches({ network: 'wifi', isStorageFull: true, uploadFault: 'icloud' });
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await capture('uploads-phone-full');

  await pressButton('Stop');
  await capture('uploads-stop');
  await pressButton('Keep going');

  await app.setSwitches({ isStorageFull: false });
  await page.getByText('Needs you · 1').waitFor({ timeout: 120_000 });
  await capture('uploads-needs-you', { isMainScreen: true });

  await pressButton('Skip');
  await page.getByText('All done').waitFor({ timeout: 120_000 });
  await capture('uploads-done');
});
