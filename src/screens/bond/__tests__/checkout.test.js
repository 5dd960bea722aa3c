import { act, screen } from '@testing-library/react-native';
import { enterText, pressControl } from '../../../../tests/screens/controls';
import { renderScreen } from '../../../../tests/screens/renderScreen';
import { refuseWith } from '../../../../tests/screens/services';
import { i18n } from '../../../i18n';
import { BondSetupScreen } from '../BondSetupScreen';
import { TopUpScreen } from '../TopUpScreen';
import { RESULT_GRACE_PERIOD_MS } from '../useCheckoutPage';

jest.mock('../../signIn/ConfirmEmailSheet', () => {
  const { Button } = require('react-native');
  return {
    ConfirmEmailSheet: (props) => <Button title="Confirm email" onPress={props.onConfirmed} />,
  };
});

const CHECKOUT = { transactionId: 'top-up-1', checkoutUrl: 'https://pay.example/1' };

const PENDING_TOP_UP = {
  id: CHECKOUT.transactionId,
  type: 'bond_topup',
  status: 'pending',
  amount: 5_000_000,
  checkoutUrl: CHECKOUT.checkoutUrl,
  createdAt: new Date(),
};

function renderCheckout(component, options) {
  return renderScreen(component, {
    callables: { startBondCheckout: () => CHECKOUT },
    services: { checkout: { openPage: jest.fn(async () => {}) } },
    ...options,
  });
}

function renderBondSetup(options) {
  return renderCheckout(BondSetupScreen, { bond: { status: 'unfunded', amount: 0 }, ...options });
}

function enterAmount(text) {
  return enterText(/^(Bond amount|Top-up amount|Montant de la .*)$/, text);
}

function saveTopUp(services, fields) {
  return act(async () =>
    services.database.saveRecord('walletTxns', { ...PENDING_TOP_UP, ...fields }),
  );
}

test.each([
  ['₦ 50,000.00', 'NGN', 'en', 5_000_000],
  ['50 000', 'NGN', 'en', 5_000_000],
  [' 50000 ', 'NGN', 'en', 5_000_000],
  ['19.99', 'NGN', 'en', 1999],
  ['7,500', 'NGN', 'en', 750_000],
  ['7,500', 'XOF', 'en', 7500],
  ['1.005', 'KWD', 'en', 1005],
  ['12,50', 'NGN', 'fr', 1250],
])('submits "%s" in %s and %s as %d minor units', async (text, currency, language, amount) => {
  const { services } = await renderCheckout(TopUpScreen, { manager: { currency }, language });

  await enterAmount(text);
  await pressControl(/^Pay/);

  expect(services.callFunction).toHaveBeenCalledWith(
    'startBondCheckout',
    expect.objectContaining({ amount }),
  );
});

test.each([
  ['', 'Enter an amount.'],
  ['0', 'Enter an amount above zero.'],
  ['-5', 'An amount can’t be negative.'],
  ['1e6', 'Use digits only, like 12,500.50.'],
  ['12,50', 'Check the commas and points. Write it like 12,500.50.'],
  ['1.005', 'Too many decimals. Write it like 12,500.50.'],
  ['49,999.99', 'The minimum is ₦50,000.'],
  ['1,000,000,001', 'The maximum is ₦1,000,000,000.'],
])('refuses "%s" with a message that names the cause', async (text, expectedMessage) => {
  const { services } = await renderBondSetup();

  await enterAmount(text);
  await pressControl('Pay');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(services.callFunction).not.toHaveBeenCalled();
});

test('refuses decimals in a currency that has none', async () => {
  await renderCheckout(TopUpScreen, { manager: { currency: 'XOF' } });

  await enterAmount('7.5');
  await pressControl('Pay');

  expect(screen.getByText(/This currency has no decimals/)).toBeOnTheScreen();
});

test('keeps the amount when the language changes its separators', async () => {
  await renderCheckout(TopUpScreen, {
    params: { amount: 7_500_000 },
    manager: { currency: 'KWD' },
  });

  await act(() => i18n.changeLanguage('fr'));

  expect(screen.getByDisplayValue('7 500')).toBeOnTheScreen();
});

test.each([
  ['50,0000', '500000'],
  ['50,00', '5000'],
])(
  'removes its own separator when a keystroke turns "50,000" into "%s"',
  async (text, expectedText) => {
    await renderBondSetup();

    await enterAmount(text);

    expect(screen.getByLabelText('Bond amount')).toHaveDisplayValue(expectedText);
  },
);

test('previews the capacity of the typed amount', async () => {
  await renderBondSetup();

  await enterAmount('150000');

  expect(screen.getByText('₦450,000')).toBeOnTheScreen();
  expect(screen.getByText('Each with a ₦30,000 limit')).toBeOnTheScreen();
});

test('disables payment while offline', async () => {
  await renderBondSetup({ isOnline: false });

  expect(screen.getByRole('button', { name: 'Pay ₦50,000' })).toBeDisabled();
});

test('disables a top-up while a release is requested', async () => {
  await renderCheckout(TopUpScreen, { bond: { status: 'release_requested' } });

  expect(screen.getByRole('button', { name: 'Pay' })).toBeDisabled();
  expect(screen.getByText(/Cancel that request to top up/)).toBeOnTheScreen();
});

test('treats a closed payment page as unconfirmed after the grace period', async () => {
  jest.useFakeTimers();
  const { services } = await renderBondSetup();
  await pressControl('Pay ₦50,000');
  await saveTopUp(services);
  expect(screen.getByText('Waiting for your payment')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(RESULT_GRACE_PERIOD_MS));

  expect(screen.getByText('Payment not confirmed yet')).toBeOnTheScreen();
});

test('reopens a payment that is still pending after a restart', async () => {
  const { services } = await renderBondSetup({ collections: { walletTxns: [PENDING_TOP_UP] } });

  await pressControl('Open payment page');

  expect(services.checkout.openPage).toHaveBeenCalledWith(CHECKOUT.checkoutUrl);
  expect(services.callFunction).not.toHaveBeenCalled();
});

test('warns of the open payment while its amount is being changed', async () => {
  await renderBondSetup({ collections: { walletTxns: [PENDING_TOP_UP] } });

  await pressControl('Change amount');

  expect(screen.getByText('Your payment of ₦50,000 is still open')).toBeOnTheScreen();
});

test('shows a success that arrives after a failure', async () => {
  const { services } = await renderCheckout(TopUpScreen, {
    collections: { walletTxns: [PENDING_TOP_UP] },
  });
  await saveTopUp(services, { status: 'failed', reason: 'checkout_expired' });
  expect(screen.getByText(/The payment page expired/)).toBeOnTheScreen();

  await saveTopUp(services, { status: 'succeeded' });

  expect(screen.getByText('Payment received')).toBeOnTheScreen();
});

test('uses a new idempotency key after the platform refuses a checkout', async () => {
  const startBondCheckout = jest.fn(
    refuseWith('checkout_failed', { transactionId: CHECKOUT.transactionId }),
  );
  const { services } = await renderBondSetup({ callables: { startBondCheckout } });
  await pressControl('Pay ₦50,000');
  await saveTopUp(services, { status: 'failed', reason: 'card_blocked' });

  await pressControl('Try again');
  await pressControl('Pay ₦50,000');

  const [[firstInput], [secondInput]] = startBondCheckout.mock.calls;
  expect(secondInput.idempotencyKey).not.toBe(firstInput.idempotencyKey);
});

test('opens the checkout only after an unconfirmed email is confirmed', async () => {
  const startBondCheckout = jest
    .fn(() => CHECKOUT)
    .mockImplementationOnce(refuseWith('email_not_confirmed'));
  const { services } = await renderBondSetup({ callables: { startBondCheckout } });
  await pressControl('Pay ₦50,000');
  expect(services.checkout.openPage).not.toHaveBeenCalled();

  await pressControl(/Confirm email/i);

  expect(services.checkout.openPage).toHaveBeenCalledWith(CHECKOUT.checkoutUrl);
});

test('says when a top-up is too small to lift the restriction', async () => {
  await renderCheckout(TopUpScreen, {
    params: { amount: 100_000 },
    manager: { status: 'restricted' },
    bond: { status: 'forfeited_partial', amount: 1_000_000, usedCapacity: 6_000_000 },
  });

  expect(screen.getByText('Not enough to lift your restriction')).toBeOnTheScreen();
  expect(screen.getByText(/A top-up of ₦10,000/)).toBeOnTheScreen();
});

test('ignores an invalid amount in a link', async () => {
  await renderCheckout(TopUpScreen, { params: { amount: -12.5 } });

  expect(screen.getByLabelText('Top-up amount')).toHaveDisplayValue('');
});

test.each([
  ['NGN', 'en', 'decimal'],
  ['XOF', 'fr', 'numeric'],
  ['NGN', 'fr', 'text'],
])(
  'on an English device, a %s amount in %s uses the %s keyboard',
  async (currency, language, mode) => {
    await renderCheckout(TopUpScreen, { manager: { currency }, language });

    expect(screen.getByLabelText(/^(Top-up amount|Montant de la .*)$/)).toHaveProp(
      'inputMode',
      mode,
    );
  },
);
