import { sendCommand } from '../../dev/platform-simulator/controlClient.js';
import { addMember, createFundedManager, createManager } from '../../dev/seed/cluster.js';
import { runTask } from '../../dev/seed/tasks.js';
import { declineCheckout, payCheckout } from '../e2e/support/checkout.js';
import { getButton, getText, test } from '../e2e/support/fixtures.js';
import { openApp } from '../e2e/support/session.js';
import { captureScreen } from './support/captureScreen.js';

test('bond setup', async ({ page }) => {
  await openApp(page, await createManager());
  await page.getByRole('radio', { name: '₦150,000' }).click();
  await captureScreen(page, 'bond-setup');

  const popupPromise = page.waitForEvent('popup');
  await getButton(page, /^Pay\s/).click();
  const popup = await popupPromise;
  await captureScreen(page, 'bond-waiting');

  await popup.close();
  await page.reload();
  await getButton(page, 'Change amount').waitFor();
  await captureScreen(page, 'bond-abandoned');

  await getButton(page, 'Change amount').click();
  await page.getByLabel('Bond amount').fill('12,50');
  await page.getByLabel('Bond amount').blur();
  await captureScreen(page, 'bond-invalid');

  await page.getByLabel('Bond amount').fill('999,999,999');
  await declineCheckout(page);
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'bond-declined');

  await getButton(page, 'Try again').click();
  await payCheckout(page);
  await getButton(page, 'Go to Home').waitFor();
  await captureScreen(page, 'bond-active');
});

test('bond penalty', async ({ page }) => {
  const { managerId, ...login } = await createFundedManager();
  const member = await addMember(managerId, { legalName: 'Tunde Bakare' });
  await runTask(member);
  const penalty = { amount: 4_800_000, reason: 'Parcel lost and not reported' };
  await sendCommand('penalizeBond', { managerId, memberId: member.memberId, ...penalty });
  await openApp(page, login, '/wallet');
  await getButton(page, /^Penalty of/).waitFor();
  await captureScreen(page, 'bond-restricted');

  await getButton(page, /^Penalty of/).click();
  await captureScreen(page, 'bond-penalty-receipt');
  await getButton(page, 'Back').click();

  await getButton(page, /^Top up ₦/).click();
  await captureScreen(page, 'bond-top-up');
  await getButton(page, 'Back').click();

  await getButton(page, 'Release bond').click();
  await captureScreen(page, 'bond-release-blocked');
});

test('bond release', async ({ page }) => {
  const login = await createFundedManager();
  await openApp(page, login, '/bond/release');
  await getButton(page, 'Request release').click();
  await captureScreen(page, 'bond-release-confirm');

  await getButton(page, 'Send request').click();
  await getButton(page, 'Cancel request').waitFor();
  await captureScreen(page, 'bond-release-requested');

  await sendCommand('approveRelease', { managerId: login.managerId });
  await getText(page, 'Your bond is released').waitFor();
  await captureScreen(page, 'bond-released');
});
