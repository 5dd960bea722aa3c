import '../../dev/loadEnvironment.js';
import { sendCommand } from '../../dev/platform-simulator/controlClient.js';
import { addMember, createFundedManager, createManager } from '../../dev/seed/cluster.js';
import { fundBond } from '../../dev/seed/payments.js';
import { readRecord } from '../../dev/server.js';
import { collections } from '../../functions/lib/collections.js';
import { firestore } from '../../functions/lib/firebase.js';
import { declineCheckout, payCheckout } from './support/checkout.js';
import { expect, getButton, getText, test } from './support/fixtures.js';
import { openApp } from './support/session.js';

test('acceptance 2: the minimum payment activates the bond at 3 × capacity', async ({ page }) => {
  await openApp(page, await createManager());

  await payCheckout(page);
  await getButton(page, 'Go to Home').click();
  await page.getByRole('tab', { name: 'Wallet' }).click();

  await expect(getText(page, 'Active', { exact: true })).toBeVisible();
  await expect(getText(page, '₦0 of ₦150,000 capacity used')).toBeVisible();
});

test('a declined payment leaves the bond unfunded and keeps the amount', async ({ page }) => {
  const login = await createManager();
  await openApp(page, login);
  await page.getByLabel('Bond amount').fill('75,000');

  await declineCheckout(page);
  await expect(getText(page, 'The payment was declined.')).toBeVisible();
  await getButton(page, 'Try again').click();

  await expect(getButton(page, 'Pay ₦75,000')).toBeEnabled();
  expect(await readRecord('bonds', login.managerId)).toMatchObject({ status: 'unfunded' });
});

test('the suggested top-up lifts the restriction that a penalty caused', async ({ page }) => {
  const { managerId, ...login } = await createFundedManager();
  const { memberId } = await addMember(managerId, { legalName: 'Tunde Bakare' });
  await openApp(page, login, '/wallet');
  await getText(page, 'Active', { exact: true }).waitFor();

  await sendCommand('penalizeBond', {
    managerId,
    memberId,
    amount: 4_800_000,
    reason: 'Lost parcel',
  });
  await expect(getText(page, 'Tunde Bakare · Lost parcel')).toBeVisible();
  await expect(getText(page, 'Restricted', { exact: true })).toBeVisible();
  await getButton(page, 'Top up ₦1,333.34').click();
  await payCheckout(page);
  await getButton(page, 'Done').click();

  await expect(getText(page, 'Active', { exact: true })).toBeVisible();
});

test('a released bond becomes available, and a new bond can be funded', async ({ page }) => {
  const login = await createFundedManager();
  await openApp(page, login, '/bond/release');

  await getButton(page, 'Request release').click();
  await getButton(page, 'Send request').click();
  await expect(getButton(page, 'Cancel request')).toBeVisible();
  await sendCommand('approveRelease', { managerId: login.managerId });
  await getButton(page, 'Fund a new bond').click();
  await payCheckout(page);
  await getButton(page, 'Go to Home').click();
  await page.getByRole('tab', { name: 'Wallet' }).click();

  await expect(getText(page, /Available to withdraw\s*₦50,000/)).toBeVisible();
  await expect(getText(page, 'Active', { exact: true })).toBeVisible();
});

const CURRENCY_CASES = [
  { currency: 'XOF', typedText: '7,500', expectedAmount: 7500, expectedBondText: /57,500$/ },
  { currency: 'KWD', typedText: '7.125', expectedAmount: 7125, expectedBondText: /57\.125$/ },
];

for (const { currency, typedText, expectedAmount, expectedBondText } of CURRENCY_CASES) {
  test(`a top-up of ${typedText} ${currency} adds ${expectedAmount} minor units`, async ({
    page,
  }) => {
    const minimums = { minimumBond: 50_000, minimumPayout: 1000 };
    const { managerId, ...login } = await createManager();
    await firestore.doc('config/platform').update({ [`minimumsByCurrency.${currency}`]: minimums });
    await collections.managers.doc(managerId).update({ currency });
    await fundBond(managerId, { amount: minimums.minimumBond });
    await openApp(page, login, '/bond/top-up');

    await page.getByLabel('Top-up amount').fill(typedText);
    await payCheckout(page);

    await expect(getText(page, expectedBondText)).toBeVisible();
    expect((await readRecord('bonds', managerId)).amount).toBe(
      minimums.minimumBond + expectedAmount,
    );
  });
}
