import { act, screen } from '@testing-library/react-native';
import { enterText, pressControl } from '../../../../tests/screens/controls';
import { renderScreen } from '../../../../tests/screens/renderScreen';
import { refuseWith } from '../../../../tests/screens/services';
import { SignInNavigator } from '../../../navigation/SignInNavigator';

async function renderSignIn({ callables, auth, ...options } = {}) {
  const { services } = await renderScreen(SignInNavigator, {
    user: null,
    callables: { requestCode: () => ({}), verifyCode: () => ({ token: 'token-1' }), ...callables },
    services: {
      auth: {
        signInWithToken: jest.fn(),
        signInWithPassword: jest.fn(),
        signUpWithPassword: jest.fn(),
        sendPasswordReset: jest.fn(),
        ...auth,
      },
    },
    ...options,
  });
  return services;
}

function rejectWithCode(code) {
  return jest.fn().mockRejectedValue(Object.assign(new Error(code), { code }));
}

async function submitPhone(text = '0803 000 0142') {
  await enterText('Phone number', text);
  await pressControl('Send code');
}

describe('keyboard and autofill', () => {
  function getFieldProps(label) {
    return screen.getByLabelText(label).props;
  }

  test('of the phone number and its code', async () => {
    await renderSignIn();
    expect(getFieldProps('Phone number')).toMatchObject({ inputMode: 'tel', autoComplete: 'tel' });

    await submitPhone();

    expect(getFieldProps('6-digit code')).toMatchObject({
      inputMode: 'numeric',
      autoComplete: 'one-time-code',
    });
  });

  test.each([
    ['I have an account', 'current-password'],
    ['I’m new', 'new-password'],
  ])('of the email and password under "%s"', async (mode, autoComplete) => {
    await renderSignIn();
    await pressControl('Use a password instead');

    await pressControl(mode, 'tab');

    expect(getFieldProps('Email address')).toMatchObject({
      inputMode: 'email',
      autoComplete: 'email',
    });
    expect(getFieldProps('Password')).toMatchObject({ secureTextEntry: true, autoComplete });
  });
});

describe('address', () => {
  test.each(['0803 000 0142', '+234 (0) 803-000-0142', '2348030000142'])(
    'sends the phone number %p in E.164',
    async (text) => {
      const { callFunction } = await renderSignIn();

      await submitPhone(text);

      const input = { channel: 'phone', address: '+2348030000142', language: 'en' };
      expect(callFunction).toHaveBeenCalledWith('requestCode', input);
    },
  );

  test('refuses an incomplete phone number without a call', async () => {
    const { callFunction } = await renderSignIn();

    await submitPhone('0803');

    expect(screen.getByText(/That number doesn’t look right/)).toBeOnTheScreen();
    expect(callFunction).not.toHaveBeenCalled();
  });

  test('parses a national number in the selected country', async () => {
    await renderSignIn();
    await pressControl('Country: Nigeria, +234');
    await enterText('Search by name or code', 'keny');
    await pressControl('Kenya, +254', 'radio');

    await submitPhone('0712 345678');

    expect(screen.getByText(/We texted a code to \+254 712 345678/)).toBeOnTheScreen();
  });

  test('verifies an email in lower case, without surrounding spaces', async () => {
    const { callFunction } = await renderSignIn();
    await pressControl('Email', 'tab');
    await enterText('Email address', ' Lead@Example.com');
    await pressControl('Send code');

    await enterText('6-digit code', '123456');

    const input = { channel: 'email', address: 'lead@example.com', code: '123456' };
    expect(callFunction).toHaveBeenLastCalledWith('verifyCode', input);
  });

  test('disables sending while offline', async () => {
    await renderSignIn({ isOnline: false });

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send code' })).toBeDisabled();
  });

  test('keeps the typed number after returning from the code screen', async () => {
    await renderSignIn();
    await submitPhone('0803 000 0142');

    await pressControl('Change phone number');

    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('0803 000 0142');
  });
});

describe('code', () => {
  test.each(['123 456', '123-456', '98123 456', '123456 is your code. It lasts 10 minutes.'])(
    'submits the pasted text %p as 123456',
    async (text) => {
      const { callFunction, auth } = await renderSignIn();
      await submitPhone();

      await enterText('6-digit code', text);

      expect(callFunction.mock.lastCall).toMatchObject(['verifyCode', { code: '123456' }]);
      expect(auth.signInWithToken).toHaveBeenCalledWith('token-1');
    },
  );

  test('shows an error and clears the input after an incorrect code', async () => {
    await renderSignIn({ callables: { verifyCode: refuseWith('sign_in_code_incorrect') } });
    await submitPhone();

    await enterText('6-digit code', '000000');

    expect(screen.getByText(/That code isn’t right/)).toBeOnTheScreen();
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  test('retries a failed sign-in without verifying the used code again', async () => {
    const verifyCode = jest.fn(() => ({ token: 'token-1' }));
    const signInWithToken = rejectWithCode('auth/network-request-failed');
    await renderSignIn({ callables: { verifyCode }, auth: { signInWithToken } });
    await submitPhone();
    await enterText('6-digit code', '123456');

    await pressControl('Retry');

    expect(verifyCode).toHaveBeenCalledTimes(1);
    expect(signInWithToken).toHaveBeenCalledTimes(2);
  });

  test('allows a new code only after the countdown, and restarts it', async () => {
    // Callbacks left in a faked queue are lost, and the next test would wait for them forever.
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    await renderSignIn();
    await submitPhone();
    expect(screen.getByRole('button', { name: 'New code in 30 s' })).toBeDisabled();

    await act(() => jest.advanceTimersByTimeAsync(30_000));
    await pressControl('Send a new code');

    expect(screen.getByText(/We sent a new code/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'New code in 30 s' })).toBeDisabled();
  });
});

describe('password', () => {
  async function enterCredentials(password) {
    await pressControl('Use a password instead');
    await enterText('Email address', 'Lead@Example.com ');
    await enterText('Password', password);
  }

  test.each(['auth/invalid-credential', 'auth/user-not-found', 'auth/wrong-password'])(
    'shows the same message for %s',
    async (code) => {
      await renderSignIn({ auth: { signInWithPassword: rejectWithCode(code) } });
      await enterCredentials('incorrect');

      await pressControl('Sign in');

      expect(screen.getByText('That email and password don’t match.')).toBeOnTheScreen();
    },
  );

  test('refuses a new password below the minimum length', async () => {
    const { auth } = await renderSignIn();
    await enterCredentials('short');
    await pressControl('I’m new', 'tab');

    await pressControl('Create account');

    expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
    expect(auth.signUpWithPassword).not.toHaveBeenCalled();
  });

  test('explains a sign-up with a registered email', async () => {
    const signUpWithPassword = rejectWithCode('auth/email-already-in-use');
    await renderSignIn({ auth: { signUpWithPassword } });
    await enterCredentials('long enough');
    await pressControl('I’m new', 'tab');

    await pressControl('Create account');

    expect(screen.getByText(/This email already has an account/)).toBeOnTheScreen();
  });

  test('reveals the password on request', async () => {
    await renderSignIn();
    await enterCredentials('secret');
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

    await pressControl('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  test('sends a reset link to the email that was typed', async () => {
    const { auth } = await renderSignIn();
    await enterCredentials('');
    await pressControl('Forgot your password?');

    await pressControl('Send link');

    const input = { email: 'lead@example.com', language: 'en' };
    expect(auth.sendPasswordReset).toHaveBeenCalledWith(input);
    expect(screen.getByText('Check your email')).toBeOnTheScreen();
  });
});
