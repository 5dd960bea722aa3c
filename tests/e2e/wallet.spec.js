import { createManagerWithBalance } from './support/balances.js';
import { expect, getButton, getText, test } from './support/fixtures.js';
import { openApp } from './support/session.js';

test('a manager links a payout account and withdraws to it', async ({ page }) => {
  await openApp(page, await createManagerWithBalance(), '/wallet');

  await getButton(page, 'Withdraw').click();
  await getButton(page, 'Link a payout account').click();
  await getButton(page, /^Bank or provider/).click();
  await page.getByRole('radio', { name: /Harbour Bank/ }).click();
  await page.getByLabel('Account number').fill('0123 45 4417');
  await getButton(page, 'Link account').click();
  await expect(getText(page, 'AMAKA N. OBI')).toBeVisible();
  await getButton(page, 'Done').click();

  await page.getByRole('textbox', { name: 'Amount' }).fill('3,500.50');
  await getButton(page, 'Review withdrawal').click();
  await getButton(page, 'Withdraw ₦3,500.50').click();
  await expect(getText(page, '₦3,500.50 was paid to •••• 4417.')).toBeVisible();
  await getButton(page, 'Done').click();

  await expect(getText(page, '₦1,499.50')).toBeVisible();
});
