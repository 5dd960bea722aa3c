import { randomUUID } from 'node:crypto';
import { SIMULATOR_URL } from '../../dev/environment.js';
import { payCheckout } from './support/checkout.js';
import { expect, getButton, getText, test } from './support/fixtures.js';
import { createPhoneNumber, enterName, signInByPhone } from './support/signIn.js';

async function createCodeInApp(page) {
  await getButton(page, /Create a code/).click();
  await getButton(page, 'Create code').click();
  const code = await getText(page, /^[A-Z\d]{4} [A-Z\d]{4}$/).textContent();
  await getButton(page, 'Back').click();
  return code;
}

async function openConsole(context, managerName) {
  const consolePage = await context.newPage();
  await consolePage.goto(SIMULATOR_URL);
  const option = consolePage.getByRole('option', { name: managerName });
  await consolePage.getByLabel('Cluster manager').selectOption(await option.getAttribute('value'));
  return consolePage;
}

async function approveRequest(page, applicantName) {
  await page.getByRole('tab', { name: 'Requests' }).click();
  await getButton(page, new RegExp(applicantName)).click();
  await getButton(page, 'Approve').click();
  await getButton(page, 'Approve and vouch').click();
  await getText(page, 'No one is waiting').waitFor();
}

test('a newcomer goes from no account to a pending earning', async ({ page, context }) => {
  const managerName = `Kelechi ${randomUUID().slice(0, 8)}`;
  await signInByPhone(page, createPhoneNumber());
  await enterName(page, managerName);
  await payCheckout(page);
  await getButton(page, 'Go to Home').click();
  const code = await createCodeInApp(page);

  const consolePage = await openConsole(context, managerName);
  await consolePage.getByLabel('Cluster code').fill(code);
  await getButton(consolePage, 'Redeem code').click();
  await getButton(consolePage, 'Pass KYC').click();
  await approveRequest(page, 'Tunde Bakare');
  await consolePage
    .getByRole('option', { name: 'Tunde Bakare' })
    .first()
    .waitFor({ state: 'attached' });
  for (const step of ['Assign task', 'Start', 'Submit proof', 'Verify']) {
    await getButton(consolePage, step).click();
  }

  await page.getByRole('tab', { name: 'Home' }).click();
  await getButton(page, /Earnings this week/).click();
  await expect(getButton(page, /Parcel to Yaba/)).toContainText(/\+₦500.*Pending/);
});
