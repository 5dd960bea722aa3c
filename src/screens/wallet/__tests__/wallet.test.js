import { screen } from '@testing-library/react-native';
import { pressControl } from '../../../../tests/screens/controls';
import { renderScreen } from '../../../../tests/screens/renderScreen';
import { BondReleaseScreen } from '../../bond/BondReleaseScreen';
import { TransactionScreen } from '../TransactionScreen';
import { WalletScreen } from '../WalletScreen';

const SETTLED = { status: 'succeeded', createdAt: new Date('2026-03-31T23:30:00Z') };

const CREDIT = {
  ...SETTLED,
  id: 'credit-1',
  type: 'earning_credit',
  amount: 19_000,
  taskTitle: 'Parcel to Apapa',
};

const PENALTY = {
  ...SETTLED,
  id: 'penalty-1',
  type: 'penalty',
  amount: -500_000,
  reason: 'Parcel lost',
  memberId: 'member-1',
  memberName: 'Tunde Bakare',
};

describe('Wallet', () => {
  test.each([
    ['loading', () => screen.getByLabelText('Loading')],
    ['error', () => screen.getByText('We couldn’t load this')],
  ])('shows its %s state instead of a zero balance', async (state, getElement) => {
    await renderScreen(WalletScreen, { collections: { wallets: state } });

    expect(getElement()).toBeOnTheScreen();
    expect(screen.queryByText('₦0')).toBeNull();
  });

  test('hides every amount when the switch is on', async () => {
    await renderScreen(WalletScreen, {
      wallet: { availableBalance: 8_640_000 },
      collections: { walletTxns: [CREDIT] },
    });
    expect(screen.getByText('₦86,400')).toBeOnTheScreen();

    await pressControl('Hide amounts', 'switch');

    expect(screen.queryByText(/₦/)).toBeNull();
  });

  test('explains a negative balance', async () => {
    await renderScreen(WalletScreen, { wallet: { availableBalance: -45_000 } });

    expect(screen.getByText(/Your next ₦450 of earnings will cover it/)).toBeOnTheScreen();
  });

  test('dates a transaction in the time zone of the cluster', async () => {
    await renderScreen(WalletScreen, { collections: { walletTxns: [CREDIT] } });

    expect(screen.getByText('1 Apr')).toBeOnTheScreen();
  });

  test('filters the transactions by type', async () => {
    await renderScreen(WalletScreen, { collections: { walletTxns: [CREDIT, PENALTY] } });

    await pressControl('Penalties', 'radio');

    expect(screen.getByText('−₦5,000')).toBeOnTheScreen();
    expect(screen.queryByText('+₦190')).toBeNull();
  });

  test('offers to clear a filter that matches nothing', async () => {
    await renderScreen(WalletScreen, { collections: { walletTxns: [CREDIT] } });
    await pressControl('Withdrawals', 'radio');

    await pressControl('Show all');

    expect(screen.getByText('+₦190')).toBeOnTheScreen();
  });

  test('offers the exact top-up that lifts a restriction', async () => {
    const { onNavigate } = await renderScreen(WalletScreen, {
      manager: { status: 'restricted' },
      bond: { status: 'forfeited_partial', amount: 200_000, usedCapacity: 1_000_000 },
    });

    await pressControl('Top up ₦1,333.34');

    expect(onNavigate).toHaveBeenCalledWith('TopUp', { amount: 133_334 });
  });

  test('says that any top-up lifts a restriction once the used capacity fits', async () => {
    await renderScreen(WalletScreen, { manager: { status: 'restricted' } });

    expect(screen.getByText(/A top-up of any amount/)).toBeOnTheScreen();
  });

  test.each([
    ['release_requested', 'View request', 'BondRelease'],
    ['released', 'Fund a new bond', 'BondSetup'],
  ])('links a %s bond to its next step', async (status, buttonName, expectedRoute) => {
    const { onNavigate } = await renderScreen(WalletScreen, { bond: { status } });

    await pressControl(buttonName);

    expect(onNavigate).toHaveBeenCalledWith(expectedRoute, undefined);
  });
});

describe('Receipt', () => {
  function renderReceipt(transaction) {
    return renderScreen(TransactionScreen, {
      params: { transactionId: transaction.id },
      collections: { walletTxns: [transaction] },
    });
  }

  test('shows the reason of a penalty and opens its member', async () => {
    const { onNavigate } = await renderReceipt(PENALTY);

    await pressControl(/Tunde Bakare/);

    expect(screen.getByText('Parcel lost')).toBeOnTheScreen();
    expect(onNavigate).toHaveBeenCalledWith('MemberDetail', { memberId: 'member-1' });
  });

  test.each([
    ['payment_declined', 'The payment was declined.'],
    ['issuer_timeout', 'The provider couldn’t complete the payment.'],
    ['Account closed: call your bank.', 'Account closed: call your bank.'],
  ])('describes the failure reason "%s"', async (reason, expectedText) => {
    await renderReceipt({ ...CREDIT, type: 'withdrawal', status: 'failed', reason });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('shows the not-found state for a missing transaction', async () => {
    await renderScreen(TransactionScreen, { params: { transactionId: 'missing' } });

    expect(screen.getByText('We can’t find that')).toBeOnTheScreen();
  });
});

describe('Bond release', () => {
  test('lists each blocker and disables the request', async () => {
    await renderScreen(BondReleaseScreen, {
      counters: { activeAgentCount: 1, activeRiderCount: 2 },
      wallet: { pendingBalance: 50_000 },
    });

    expect(screen.getByText('3 members are active')).toBeOnTheScreen();
    expect(screen.getByText('No live tasks')).toBeOnTheScreen();
    expect(screen.getByText('₦500 of earnings is pending')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Request release' })).toBeDisabled();
  });

  test('cancels a request', async () => {
    await renderScreen(BondReleaseScreen, {
      bond: { status: 'release_requested' },
      callables: { cancelBondRelease: () => ({}) },
    });

    await pressControl('Cancel request');

    expect(screen.getByText('Request cancelled. Your bond stays in place.')).toBeOnTheScreen();
  });
});
