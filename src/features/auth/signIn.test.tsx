import { act, screen } from '@testing-library/react-native';

import { pressButton, pressText, typeText } from '@test/interactions';
import { advanceTime, renderApp } from '@test/renderApp';
import { createErrorResponse } from '@test/services/fakeApi';

async function sendCode(phone = '09791234567') {
  await typeText('Phone number', phone);
  await pressButton('Send code');
}

async function renderWelcome() {
  const app = await renderApp({ isSignedIn: false });
  return { ...app, fakeApi: app.services.fakeApi };
}

async function renderCodeScreen() {
  const app = await renderWelcome();
  await sendCode();
  return app;
}

describe('welcome', () => {
  test('the toggle switches the language', async () => {
    await renderWelcome();

    await pressText('မြန်မာ');

    expect(screen.getByRole('button', { name: 'ကုဒ် ပို့ရန်' })).toBeOnTheScreen();
  });

  test('a number in Myanmar digits is sent in E.164 form', async () => {
    const { fakeApi } = await renderWelcome();

    await sendCode('၀၉ ၇၉၁ ၂၃၄ ၅၆၇');

    expect(fakeApi.getRequests('POST /auth/code')[0].body.phone).toBe('+959791234567');
  });

  test('a landline gets a message and stays in the field', async () => {
    await renderWelcome();

    await sendCode('012123456');

    expect(screen.getByText(/Enter a Myanmar mobile number/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('012123456')).toBeOnTheScreen();
  });

  test('sending offline says so', async () => {
    const { services } = await renderWelcome();
    services.setOnline(false);

    await sendCode();

    expect(screen.getByText('Offline — try again')).toBeOnTheScreen();
  });

  test('a code that was just sent can still be entered', async () => {
    const { fakeApi } = await renderWelcome();
    fakeApi.on('POST /auth/code', () =>
      createErrorResponse(429, 'resend_too_soon', { headers: { 'retry-after': '42' } }),
    );

    await sendCode();

    expect(screen.getByText('New code in 42 s')).toBeOnTheScreen();
  });

  test('a forced sign-out says that the recipes are kept', async () => {
    const { runtime } = await renderApp({ url: '/settings' });

    await act(() => runtime.endSession('expired'));

    expect(screen.getByText(/Your recipes are still safe/)).toBeOnTheScreen();
  });
});

describe('code', () => {
  test('the sixth digit signs in and opens the disclaimer', async () => {
    const { getPathname } = await renderCodeScreen();

    await typeText('Verification code', '၁၂၃၄၅၆');

    expect(getPathname()).toBe('/accept-disclaimer');
  });

  test('the field accepts SMS autofill', async () => {
    await renderCodeScreen();

    expect(screen.getByLabelText('Verification code').props).toMatchObject({
      autoComplete: 'sms-otp',
      textContentType: 'oneTimeCode',
    });
  });

  test("the request names the number's account on this phone", async () => {
    const { fakeApi, runtime } = await renderCodeScreen();
    runtime.localAccounts.setUserId('+959791234567', 'previous-id');

    await typeText('Verification code', '123456');

    expect(fakeApi.getRequests('POST /auth/verify')[0].body.previousUserId).toBe('previous-id');
  });

  test('a wrong code shows the tries left', async () => {
    const { fakeApi } = await renderCodeScreen();
    fakeApi.on('POST /auth/verify', () =>
      createErrorResponse(400, 'code_incorrect', { details: { attemptsLeft: 4 } }),
    );

    await typeText('Verification code', '000000');

    expect(screen.getByText('That code is not right. Tries left: 4')).toBeOnTheScreen();
  });

  test('a short code uses no attempt', async () => {
    const { fakeApi } = await renderCodeScreen();
    await typeText('Verification code', '123');

    await pressButton('Sign in');

    expect(screen.getByText('Enter the 6 digits from the SMS.')).toBeOnTheScreen();
    expect(fakeApi.getRequests('POST /auth/verify')).toEqual([]);
  });

  test('the countdown replaces the resend button', async () => {
    await renderCodeScreen();

    await advanceTime(59_000);

    expect(screen.getByText('New code in 1 s')).toBeOnTheScreen();
    expect(screen.queryByText('Send a new code')).toBeNull();
  });

  test('a new code ends the locked state', async () => {
    const { fakeApi } = await renderCodeScreen();
    fakeApi.on('POST /auth/verify', () => createErrorResponse(429, 'code_locked'));
    await typeText('Verification code', '000000');
    expect(screen.getByText('Code locked')).toBeOnTheScreen();
    await advanceTime(60_000);

    await pressButton('Send a new code');

    expect(screen.getByLabelText('Verification code')).toHaveDisplayValue('');
  });
});

describe('disclaimer', () => {
  test.each(['/', '/recipes/new', '/prices', '/settings'])(
    'a deep link to %s opens the disclaimer until it is accepted',
    async (url) => {
      await renderApp({ url, isDisclaimerAccepted: false });

      expect(screen.getByText('Before you bake')).toBeOnTheScreen();
    },
  );

  test('acceptance opens the recipes', async () => {
    const { getPathname } = await renderApp({ isDisclaimerAccepted: false });

    await pressButton('I understand and accept');

    expect(getPathname()).toBe('/');
  });

  test('acceptance while offline reaches the profile on reconnect', async () => {
    const { services } = await renderApp({ isDisclaimerAccepted: false });
    act(() => services.setOnline(false));
    await pressButton('I understand and accept');

    act(() => services.setOnline(true));
    await advanceTime();

    expect(services.fakeApi.auth.profile.disclaimerAcceptedAt).toMatch(/^2027-01-10/);
  });
});
