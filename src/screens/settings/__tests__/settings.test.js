import { screen } from '@testing-library/react-native';
import { USER } from '../../../../tests/screens/account';
import { enterText, pressControl } from '../../../../tests/screens/controls';
import { renderScreen } from '../../../../tests/screens/renderScreen';
import { refuseWith } from '../../../../tests/screens/services';
import { usePreferenceStore } from '../../../stores/preferenceStore';
import { NameScreen } from '../../signIn/NameScreen';
import { DeleteAccountScreen } from '../DeleteAccountScreen';
import { ProfileScreen } from '../ProfileScreen';
import { SettingsScreen } from '../SettingsScreen';

const UNFUNDED_BOND = { amount: 0, status: 'unfunded' };
const SCHEDULED_MANAGER = {
  status: 'deletion_requested',
  erasureAt: new Date('2026-03-31T23:30:00Z'),
};

describe('SettingsScreen', () => {
  test('hides the payout account and reports while the bond is unfunded', async () => {
    await renderScreen(SettingsScreen, { bond: UNFUNDED_BOND });

    expect(screen.queryByText('Payout account')).toBeNull();
    expect(screen.queryByText('Reports')).toBeNull();
  });

  test('shows the linked payout account', async () => {
    const payoutAccount = { providerName: 'Unity Bank', maskedNumber: '•••• 0142' };
    await renderScreen(SettingsScreen, { wallet: { payoutAccount } });

    expect(screen.getByText('Unity Bank · •••• 0142')).toBeOnTheScreen();
  });

  test.each([
    [/Language/, 'Kiswahili', { language: 'sw' }],
    [/Appearance/, 'Dark', { appearance: 'dark' }],
  ])('stores the option selected under %p', async (rowName, optionName, expectedPreference) => {
    await renderScreen(SettingsScreen);

    await pressControl(rowName);
    await pressControl(optionName, 'radio');

    expect(usePreferenceStore.getState()).toMatchObject(expectedPreference);
  });

  test('signs out only after confirmation, also offline', async () => {
    const { services } = await renderScreen(SettingsScreen, { isOnline: false });

    await pressControl('Sign out');
    expect(services.auth.signOut).not.toHaveBeenCalled();
    await pressControl('Yes, sign out');

    expect(services.auth.signOut).toHaveBeenCalledTimes(1);
  });

  test('shows the erasure date in the cluster time zone', async () => {
    await renderScreen(SettingsScreen, { manager: SCHEDULED_MANAGER });

    expect(screen.getByText('Your account will be deleted on 1 April 2026.')).toBeOnTheScreen();
  });
});

describe('name form', () => {
  test('saves the name with normalized spaces', async () => {
    const { services } = await renderScreen(ProfileScreen);

    await enterText('Full name', '  Ọláolú   Adé ');
    await pressControl('Save');

    const profile = { displayName: 'Ọláolú Adé' };
    expect(services.database.updateManager).toHaveBeenCalledWith(USER.uid, profile);
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  test.each([
    ['   ', 'Enter your name.'],
    ['a'.repeat(61), 'Keep your name to 60 characters.'],
  ])('refuses the name %p', async (name, expectedMessage) => {
    const { services } = await renderScreen(NameScreen, { manager: { displayName: '' } });

    await enterText('Full name', name);
    await pressControl('Continue');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(services.database.updateManager).not.toHaveBeenCalled();
  });
});

describe('DeleteAccountScreen', () => {
  test.each([
    [/3 members are active/, { counters: { activeRiderCount: 3 } }, 'Tabs'],
    [/₦500 in earnings is pending/, { wallet: { pendingBalance: 50_000 } }, 'Earnings'],
    [/Your bond holds ₦50,000/, { bond: { amount: 5_000_000 } }, 'BondRelease'],
    [/₦20 is in your wallet/, { wallet: { availableBalance: 2000 } }, 'Withdraw'],
    [
      /A payment is in progress/,
      { bond: UNFUNDED_BOND, collections: { walletTxns: [{ id: 't1', status: 'pending' }] } },
      'BondSetup',
    ],
  ])('the blocker %p disables deletion and links to its screen', async (name, options, route) => {
    const bond = { amount: 0, status: 'released' };
    const { onNavigate } = await renderScreen(DeleteAccountScreen, { bond, ...options });

    await pressControl(name);

    expect(onNavigate.mock.lastCall[0]).toBe(route);
    expect(screen.getByText('Finish 1 more step first.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  test('offers no deletion until the blockers are loaded', async () => {
    await renderScreen(DeleteAccountScreen, { collections: { wallets: 'loading' } });

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete my account' })).toBeNull();
  });

  test('disables deletion while offline', async () => {
    await renderScreen(DeleteAccountScreen, { bond: UNFUNDED_BOND, isOnline: false });

    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  test('disables cancellation once erasure has started', async () => {
    const manager = { ...SCHEDULED_MANAGER, erasureStartedAt: new Date() };
    await renderScreen(DeleteAccountScreen, { manager, bond: UNFUNDED_BOND });

    expect(screen.getByRole('button', { name: 'Keep my account' })).toBeDisabled();
  });

  test('lists money that arrived after the request', async () => {
    const wallet = { availableBalance: 2000 };
    await renderScreen(DeleteAccountScreen, { manager: SCHEDULED_MANAGER, wallet });

    expect(screen.getByText('₦20 is in your wallet')).toBeOnTheScreen();
  });
});

describe('deletion without a recent sign-in', () => {
  async function requestDeletion({ auth, user }) {
    const requestAccountDeletion = jest
      .fn()
      .mockImplementationOnce(refuseWith('recent_sign_in_required'));
    const callables = {
      requestAccountDeletion,
      requestCode: jest.fn(),
      verifyCode: () => ({ token: 'token-1' }),
    };
    const options = { bond: UNFUNDED_BOND, callables, services: { auth }, user };
    await renderScreen(DeleteAccountScreen, options);
    await pressControl('Delete my account');
    await pressControl('Yes, delete my account');
    return callables;
  }

  async function submitPassword(password) {
    await pressControl('Use a password instead');
    await enterText('Password', password);
    await pressControl('Continue');
  }

  test('repeats the request after a code sent to the phone of the account', async () => {
    const auth = { reauthenticateWithToken: jest.fn() };
    const user = { ...USER, email: null, phoneNumber: '+2348030000142', hasPassword: false };
    const { requestCode } = await requestDeletion({ auth, user });
    expect(screen.queryByText('Use a password instead')).toBeNull();

    await pressControl('Send code');
    await enterText('6-digit code', '123456');

    expect(requestCode.mock.lastCall[0]).toMatchObject({ address: '+2348030000142' });
    expect(auth.reauthenticateWithToken).toHaveBeenCalledWith('token-1');
    expect(screen.getByText('Deletion scheduled')).toBeOnTheScreen();
  });

  test('repeats the request after the password', async () => {
    const auth = { reauthenticateWithPassword: jest.fn() };
    await requestDeletion({ auth });

    await submitPassword('correct password');

    expect(auth.reauthenticateWithPassword).toHaveBeenCalledWith('correct password');
    expect(screen.getByText('Deletion scheduled')).toBeOnTheScreen();
  });

  test('does not repeat the request after an incorrect password', async () => {
    const reauthenticateWithPassword = () => Promise.reject({ code: 'auth/invalid-credential' });
    const callables = await requestDeletion({ auth: { reauthenticateWithPassword } });

    await submitPassword('incorrect');

    expect(screen.getByText('That password isn’t right.')).toBeOnTheScreen();
    expect(callables.requestAccountDeletion).toHaveBeenCalledTimes(1);
  });
});
