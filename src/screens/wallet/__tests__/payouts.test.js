import { act, screen } from '@testing-library/react-native';
import { MANAGER_ID } from '../../../../tests/screens/account';
import { enterText, pressControl } from '../../../../tests/screens/controls';
import { renderScreen } from '../../../../tests/screens/renderScreen';
import { refuseWith } from '../../../../tests/screens/services';
import { PayoutAccountScreen } from '../PayoutAccountScreen';
import { WithdrawScreen } from '../WithdrawScreen';

jest.mock('../../signIn/ConfirmIdentitySheet', () => {
  const { Button } = require('react-native');
  return {
    ConfirmIdentitySheet: (props) => (
      <Button title="Confirm identity" onPress={props.onConfirmed} />
    ),
  };
});

const PAYOUT_ACCOUNT = {
  providerCode: 'harbour-bank',
  providerName: 'Harbour Bank',
  type: 'bank',
  maskedNumber: '•••• 4417',
  holderName: 'AMAKA N. OBI',
  linkedAt: new Date(),
};

const PENDING_WITHDRAWAL = { transactionId: 'withdrawal-1', amount: 200_000 };

describe('Withdraw', () => {
  function renderWithdraw(wallet, options) {
    return renderScreen(WithdrawScreen, {
      wallet: { availableBalance: 300_050, payoutAccount: PAYOUT_ACCOUNT, ...wallet },
      callables: { requestWithdrawal: () => ({ transactionId: 'withdrawal-1' }) },
      ...options,
    });
  }

  async function reviewWholeBalance() {
    await pressControl('Withdraw all');
    await pressControl('Review withdrawal');
  }

  test.each([
    ['999.99', 'The minimum is ₦1,000.'],
    ['3,000.51', 'You can withdraw up to ₦3,000.50.'],
  ])('refuses "%s" with a message that names the limit', async (text, expectedMessage) => {
    await renderWithdraw();

    await enterText('Amount', text);
    await pressControl('Review withdrawal');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.queryByText('Check and confirm')).toBeNull();
  });

  test('requests the whole balance only after the review is confirmed', async () => {
    const { services } = await renderWithdraw();
    await reviewWholeBalance();
    expect(services.callFunction).not.toHaveBeenCalled();

    await pressControl('Withdraw ₦3,000.50');

    expect(services.callFunction).toHaveBeenCalledWith(
      'requestWithdrawal',
      expect.objectContaining({ amount: 300_050 }),
    );
  });

  test('disables a balance under the minimum', async () => {
    await renderWithdraw({ availableBalance: 30_000 });

    expect(screen.getByText('You can withdraw once ₦1,000 is available.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Review withdrawal' })).toBeDisabled();
  });

  test('accepts a last balance under the minimum after a release', async () => {
    await renderWithdraw({ availableBalance: 30_000 }, { bond: { status: 'released', amount: 0 } });

    await reviewWholeBalance();

    expect(screen.getByRole('button', { name: 'Withdraw ₦300' })).toBeEnabled();
  });

  test('disables the review while offline', async () => {
    await renderWithdraw({}, { isOnline: false });

    expect(screen.getByRole('button', { name: 'Review withdrawal' })).toBeDisabled();
  });

  test('names the limit that the server applied', async () => {
    const requestWithdrawal = refuseWith('amount_above_balance', { maximum: 30_000 });
    await renderWithdraw({}, { callables: { requestWithdrawal } });
    await reviewWholeBalance();

    await pressControl('Withdraw ₦3,000.50');

    expect(screen.getByText('You can withdraw up to ₦300.')).toBeOnTheScreen();
  });

  test('follows a pending withdrawal to its failure instead of offering a second one', async () => {
    const withdrawal = {
      id: 'withdrawal-1',
      type: 'withdrawal',
      status: 'pending',
      amount: -200_000,
    };
    const { services } = await renderWithdraw(
      { pendingWithdrawal: PENDING_WITHDRAWAL },
      { collections: { walletTxns: [withdrawal] } },
    );
    expect(await screen.findByText('Your money is on its way')).toBeOnTheScreen();

    await act(async () => {
      services.database.saveRecord('wallets', { id: MANAGER_ID, pendingWithdrawal: null });
      services.database.saveRecord('walletTxns', {
        ...withdrawal,
        status: 'failed',
        reason: 'payment_declined',
      });
    });

    expect(
      screen.getByText('₦2,000 is back in your balance. The payment was declined.'),
    ).toBeOnTheScreen();
  });
});

describe('Payout account', () => {
  async function submitAccount(linkPayoutAccount, accountNumber) {
    await renderScreen(PayoutAccountScreen, { callables: { linkPayoutAccount } });
    await pressControl(/^Bank or provider/);
    await pressControl(/Harbour Bank/, 'radio');
    await enterText('Account number', accountNumber);
    await pressControl('Link account');
  }

  test('names each missing field', async () => {
    await renderScreen(PayoutAccountScreen);

    await pressControl('Link account');

    expect(screen.getByText('Choose your bank or provider.')).toBeOnTheScreen();
    expect(screen.getByText('Enter the number.')).toBeOnTheScreen();
  });

  test('keeps a number that the provider does not know, with the error', async () => {
    await submitAccount(refuseWith('account_not_found'), '0123450000');

    expect(screen.getByText(/We found no account with this number/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('0123450000')).toBeOnTheScreen();
  });

  test('retries after the identity is confirmed', async () => {
    const linkPayoutAccount = jest
      .fn()
      .mockImplementationOnce(refuseWith('recent_sign_in_required'));
    await submitAccount(linkPayoutAccount, '0123-45 4417');

    await pressControl(/Confirm identity/i);

    expect(linkPayoutAccount).toHaveBeenLastCalledWith(
      expect.objectContaining({ providerCode: 'harbour-bank', accountNumber: '0123454417' }),
    );
    expect(screen.getByText('Payout account linked')).toBeOnTheScreen();
  });

  test('disables a change while a withdrawal is pending', async () => {
    await renderScreen(PayoutAccountScreen, {
      wallet: { payoutAccount: PAYOUT_ACCOUNT, pendingWithdrawal: PENDING_WITHDRAWAL },
    });

    expect(screen.getByRole('button', { name: 'Change account' })).toBeDisabled();
    expect(screen.getByText('Wait until your pending withdrawal is paid.')).toBeOnTheScreen();
  });
});
