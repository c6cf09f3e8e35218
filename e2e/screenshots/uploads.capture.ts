import { pressButton } from '../support/actions';
import { test } from './test';

test('uploads: every phase', async ({ app, page, capture }) => {
  await app.signIn({ roll: 'drawn', network: 'cellular', uploadFault: 'slow' });
  await pressButton(page, /^Curate them/);
  await page.getByText('Waiting for Wi-Fi').waitFor();
  await capture('feed-waiting-for-wifi');
  await pressButton(page, /Open Uploads$/);
  await capture('uploads-waiting-for-wifi');

  await app.setSwitches({ network: 'wifi' });
  await page.getByRole('heading', { name: 'In progress' }).waitFor();
  await capture('uploads-active', { isMainScreen: true });

  await pressButton(page, 'Pause');
  await capture('uploads-paused');

  await app.setSwitches({ network: 'offline' });
  await pressButton(page, 'Resume');
  await capture('uploads-offline');

  await app.setSwitches({ network: 'wifi', isStorageFull: true, uploadFault: 'icloud' });
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await capture('uploads-phone-full');

  await pressButton(page, 'Stop');
  await capture('uploads-stop');
  await pressButton(page, 'Keep going');

  await app.setSwitches({ isStorageFull: false });
  await page.getByText('Needs you · 1').waitFor({ timeout: 120_000 });
  await capture('uploads-needs-you', { isMainScreen: true });

  await pressButton(page, 'Skip');
  await page.getByText('All done').waitFor({ timeout: 120_000 });
  await page.getByRole('heading', { name: 'Curating' }).waitFor({ state: 'hidden' });
  await capture('uploads-done');
});
