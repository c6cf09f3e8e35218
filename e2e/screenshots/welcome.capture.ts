import { range } from 'es-toolkit';
import { pressButton } from '../support/actions';
import { test } from './test';

test('welcome', async ({ app, page, capture }) => {
  const addressField = page.getByLabel('E-mail address');
  const codeField = page.getByLabel('Sign-in code');
  await app.open();
  await addressField.waitFor();
  await capture('welcome-address', { isMainScreen: true });

  await pressButton(page, 'Continue with Apple');
  await pressButton(page, 'Cancel');
  await capture('welcome-platform-cancelled');

  await addressField.fill(app.email);
  await app.setSwitches({ network: 'offline' });
  await pressButton(page, 'Send me a code');
  await capture('welcome-unreachable');
  await app.setSwitches({ network: 'wifi' });

  await page.route(
    '**/publicApi',
    (route) => capture('welcome-sending').then(() => route.continue()),
    { times: 1 }
  );
  await pressButton(page, 'Try again');
  const wrongCode = (await app.readCode()) === '135790' ? '246801' : '135790';
  await codeField.fill(wrongCode.slice(0, 4));
  await capture('welcome-code', { isMainScreen: true });

  for (const tryIndex of range(4)) {
    await codeField.fill(wrongCode);
    await page.getByText(/isn’t right/).waitFor();
    if (tryIndex === 0) await capture('welcome-code-wrong');
  }

  // The server's clock cannot be moved, so this one refusal is supplied.
  const error = { status: 'FAILED_PRECONDITION', details: { reason: 'code-expired' } };
  await page.getByRole('button', { name: 'Send a new code' }).waitFor();
  await page.route('**/publicApi', (route) => route.fulfill({ status: 400, json: { error } }), {
    times: 1,
  });
  await codeField.fill(wrongCode);
  await page.getByText(/has expired/).waitFor();
  await capture('welcome-code-expired');

  await codeField.fill(wrongCode);
  await page.getByText(/address is locked/).waitFor();
  await capture('welcome-locked');
});
