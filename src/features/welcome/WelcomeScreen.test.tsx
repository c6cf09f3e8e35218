import { createFakeServices, type FakeServicesOptions } from '@dev/testing/createFakeServices';
import { ApiError, type ApiErrorReason } from '@domain/apiError';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ServicesContext } from '@/features/common/ServicesContext';
import { WelcomeScreen } from './WelcomeScreen';

const CODE = '042917';

function renderWelcome(
  options: FakeServicesOptions = {},
  refusal: ApiErrorReason = 'code-incorrect'
) {
  const fakes = createFakeServices({
    handlers: {
      requestCode: () => ({ resendAfterSec: 30 }),
      verifyCode({ code }) {
        if (code !== CODE) throw new ApiError(refusal, 'Refused by the test');
        return { customToken: 'token' };
      },
    },
    ...options,
  });
  fakes.identity$.set(null);
  render(
    <ServicesContext value={fakes.services}>
      <WelcomeScreen />
    </ServicesContext>
  );
  return fakes;
}

const pressButton = (name: string) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));
const enterCode = (text: string) =>
  act(async () => fireEvent.changeText(screen.getByLabelText('Sign-in code'), text));

async function sendCode(email = 'ana@example.com') {
  fireEvent.changeText(screen.getByLabelText('E-mail address'), email);
  await pressButton('Send me a code');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a pasted code signs in without another tap', async () => {
  const { identity$ } = renderWelcome();
  await sendCode(' Ana@Example.com ');
  expect(screen.getByText('ana@example.com')).toBeOnTheScreen();
  await enterCode('042 917');
  expect(identity$.peek()).not.toBeNull();
});

test('a malformed address is refused without a request', async () => {
  const { calls } = renderWelcome();
  await sendCode('ana@');
  expect(screen.getByRole('alert')).toHaveTextContent(/Enter an address/);
  expect(calls).toEqual([]);
});

test('an unreachable server keeps the address for a retry', async () => {
  const { connection$ } = renderWelcome({ connection: 'offline' });
  await sendCode();
  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t reach Dayroll/);
  connection$.set('wifi');
  await pressButton('Try again');
  expect(screen.getByText('ana@example.com')).toBeOnTheScreen();
});

test.each([
  ['code-incorrect', /isn’t right/],
  ['code-expired', /has expired/],
] as const)('refusal %s is explained and clears the code', async (refusal, message) => {
  renderWelcome({}, refusal);
  await sendCode();
  await enterCode('111111');
  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
});

test('a lock returns to the typed address and says how long it lasts', async () => {
  renderWelcome({}, 'address-locked');
  await sendCode();
  await enterCode('111111');
  expect(screen.getByRole('alert')).toHaveTextContent(/15 minutes/);
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('ana@example.com');
});

test('a failed token exchange is retried without spending the code again', async () => {
  const { services, calls, identity$ } = renderWelcome();
  jest.spyOn(services.authentication, 'signInWithCustomToken').mockRejectedValueOnce(new Error());
  await sendCode();
  await enterCode(CODE);
  await pressButton('Try again');
  expect(identity$.peek()).not.toBeNull();
  expect(calls.filter(({ method }) => method === 'verifyCode')).toHaveLength(1);
});

test('a new code can be sent when the timer ends, which restarts it', async () => {
  renderWelcome();
  await sendCode();
  act(() => jest.advanceTimersByTime(29_000));
  expect(screen.getByText('Send a new code in 0:01')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(1000));
  await pressButton('Send a new code');
  expect(screen.getByText(/We sent a new code/)).toBeOnTheScreen();
  expect(screen.getByText('Send a new code in 0:30')).toBeOnTheScreen();
});

test('a platform credential signs in', async () => {
  const requestCredential = async () => ({ provider: 'google', idToken: 'token' }) as const;
  const { identity$ } = renderWelcome({
    overrides: { platformSignIn: { providers: ['google'], requestCredential } },
  });
  await pressButton('Continue with Google');
  expect(identity$.peek()).not.toBeNull();
});

test('a cancelled platform sign-in says so', async () => {
  renderWelcome();
  await pressButton('Continue with Apple');
  expect(screen.getByRole('alert')).toHaveTextContent(/cancelled/);
});
