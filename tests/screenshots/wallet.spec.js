import { sendCommand } from '../../dev/platform-simulator/controlClient.js';
import { DEMO_LOGIN } from '../../dev/seed/logins.js';
import { createManagerWithBalance } from '../e2e/support/balances.js';
import { getButton, getText, test } from '../e2e/support/fixtures.js';
import { openApp } from '../e2e/support/session.js';
import { captureScreen } from './support/captureScreen.js';

test('wallet', async ({ page }) => {
  await openApp(page, DEMO_LOGIN, '/wallet');
  await getText(page, 'Earning', { exact: true }).first().waitFor();
  await captureScreen(page, 'wallet');

  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 500);
  await captureScreen(page, 'wallet-transactions');

  await page.getByRole('radio', { name: 'Withdrawals' }).click();
  await getButton(page, /^Withdrawal/)
    .first()
    .waitFor();
  await captureScreen(page, 'wallet-filtered');

  await getButton(page, /^Withdrawal/)
    .first()
    .click();
  await captureScreen(page, 'wallet-receipt');
});

test('withdrawal', async ({ page }) => {
  const { managerId, ...login } = await createManagerWithBalance();
  await openApp(page, login, '/wallet/withdraw');
  await getButton(page, 'Link a payout account').waitFor();
  await captureScreen(page, 'withdraw-no-account');

  await getButton(page, 'Link a payout account').click();
  await getButton(page, /^Bank or provider/).click();
  await page.getByRole('radio', { name: /Harbour Bank/ }).click();
  await page.getByLabel('Account number').fill('0123450000');
  await getButton(page, 'Link account').click();
  await getText(page, 'We found no account').waitFor();
  await captureScreen(page, 'payout-form');

  await getButton(page, 'Back').click();
  await captureScreen(page, 'payout-discard');
  await getButton(page, 'Keep editing').click();

  await page.getByLabel('Account number').fill('0123454417');
  await getButton(page, 'Link account').click();
  await getButton(page, 'Change account').waitFor();
  await captureScreen(page, 'payout-linked');

  await getButton(page, 'Done').click();
  await getButton(page, 'Withdraw all').click();
  await captureScreen(page, 'withdraw-form');

  await getButton(page, 'Review withdrawal').click();
  await captureScreen(page, 'withdraw-review');

  await sendCommand('setPaymentControls', { managerId, result: 'declined', isDelayed: true });
  await getButton(page, 'Withdraw ₦5,000').click();
  await getText(page, 'Your money is on its way').waitFor();
  await captureScreen(page, 'withdraw-pending');

  await sendCommand('releasePayments', { managerId });
  await getText(page, 'Withdrawal failed').waitFor();
  await captureScreen(page, 'withdraw-failed');
});
