import { buildUser } from '@mobility/domain/test';
import { act, screen, userEvent } from '@testing-library/react-native';
import { createErrorResponse, type Responses } from '../../../test/fake-api.ts';
import { pressButton } from '../../../test/press-button.ts';
import { advanceTime, renderApp } from '../../../test/render-app.tsx';
import { serverTimeReceived } from '../../state/clock-slice.ts';

const NEW_USER = { name: '', isProfileComplete: false, signupBonusGranted: false, bonusBalance: 0 };

function renderSignIn(responses: Responses = {}) {
  return renderApp({
    user: null,
    responses: {
      'POST /auth/code': { resendAfterSeconds: 60 },
      'POST /auth/verify': { token: 'session-token', user: buildUser() },
      ...responses,
    },
  });
}

async function submitPhone(phone = '99112233') {
  await userEvent.paste(screen.getByLabelText('Phone number'), phone);
  await pressButton('Send code');
}

async function submitPhoneAndCode() {
  await submitPhone();
  await userEvent.paste(await screen.findByLabelText('Verification code'), '123456');
}

async function submitName(name: string) {
  await userEvent.paste(screen.getByLabelText('Name'), name);
  await pressButton('Continue');
}

describe('SignInScreen', () => {
  it.each([
    ['9911-2233', '99112233'],
    ['+976 9911 2233', '99112233'],
    ['97612345', '97612345'],
  ])('requests a code for the pasted number %s', async (input, expectedPhone) => {
    const { api } = await renderSignIn();

    await submitPhone(input);

    await screen.findByText('Enter the code');
    expect(api.listRequests('POST /auth/code')).toMatchObject([{ body: { phone: expectedPhone } }]);
  });

  it('displays an error for a number that is too short', async () => {
    await renderSignIn();

    await submitPhone('9911');

    expect(await screen.findByText('Enter your 8-digit mobile number.')).toBeOnTheScreen();
  });

  it('switches the language before the sign-in', async () => {
    await renderSignIn();

    await pressButton('Монгол');

    expect(await screen.findByRole('button', { name: 'Код авах' })).toBeOnTheScreen();
  });

  it('explains that the session has expired', async () => {
    await renderApp({ responses: { 'GET /profile': createErrorResponse('unauthenticated') } });

    expect(
      await screen.findByText('Your session has ended. Please sign in again.'),
    ).toBeOnTheScreen();
  });
});

describe('VerifyCodeScreen', () => {
  it('opens Home for a returning user after the sixth digit', async () => {
    await renderSignIn();

    await submitPhoneAndCode();

    expect(await screen.findByRole('button', { name: 'Where to?' })).toBeOnTheScreen();
  });

  it('opens the profile setup for a new user', async () => {
    await renderSignIn({ 'POST /auth/verify': { token: 'token', user: buildUser(NEW_USER) } });

    await submitPhoneAndCode();

    expect(await screen.findByText('What’s your name?')).toBeOnTheScreen();
  });

  it.each([
    ['code_incorrect', 'That code is not right. Check it and try again.'],
    ['code_expired', 'That code has expired. Request a new one.'],
  ] as const)('explains %s and empties the field', async (errorCode, expectedMessage) => {
    await renderSignIn({ 'POST /auth/verify': createErrorResponse(errorCode) });

    await submitPhoneAndCode();

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Verification code')).toHaveDisplayValue('');
  });

  it('displays "Try again later" with a 60 s timer when the SMS provider fails', async () => {
    await renderSignIn({ 'POST /auth/code': createErrorResponse('provider_unavailable') });

    await submitPhone();

    expect(await screen.findByText('Try again later')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Resend code in 1:00' })).toBeDisabled();
  });

  it('accepts the earlier code when the server refuses to send another', async () => {
    await renderSignIn({
      'POST /auth/code': createErrorResponse('rate_limited', { retryAfterSeconds: 40 }),
    });

    await submitPhoneAndCode();

    expect(await screen.findByRole('button', { name: 'Where to?' })).toBeOnTheScreen();
  });

  it('limits the timer to 1:00 when the server time moves backwards', async () => {
    const { store } = await renderSignIn();
    await submitPhone();
    await screen.findByText('Enter the code');

    await act(() => store.dispatch(serverTimeReceived('2027-01-11T03:59:55.000Z')));

    expect(screen.getByRole('button', { name: 'Resend code in 1:00' })).toBeOnTheScreen();
  });

  it('restarts the timer after a resend', async () => {
    await renderSignIn();
    await submitPhone();
    await screen.findByText('Enter the code');
    await advanceTime(60_000);

    await pressButton('Resend code');

    expect(await screen.findByRole('button', { name: 'Resend code in 1:00' })).toBeDisabled();
  });
});

describe('ProfileSetupScreen', () => {
  it('displays an error for a blank name', async () => {
    await renderApp({ user: NEW_USER });

    await submitName('  ');

    expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
  });

  it('links to the privacy notice', async () => {
    await renderApp({ user: NEW_USER });

    await pressButton('Privacy notice');

    expect(screen.getByRole('heading', { name: 'What we keep' })).toBeOnTheScreen();
  });

  it('announces the signup bonus on Home', async () => {
    await renderApp({
      user: NEW_USER,
      responses: { 'POST /profile/complete': buildUser(), 'GET /profile': buildUser() },
    });

    await submitName('Saraa');

    expect(await screen.findByText('Bonus received')).toBeOnTheScreen();
  });

  it('announces no bonus to a number that had it before', async () => {
    const user = buildUser({ signupBonusGranted: false, bonusBalance: 0 });
    await renderApp({
      user: NEW_USER,
      responses: { 'POST /profile/complete': user, 'GET /profile': user },
    });

    await submitName('Saraa');

    await screen.findByRole('button', { name: 'Where to?' });
    expect(screen.queryByText('Bonus received')).not.toBeOnTheScreen();
  });
});
