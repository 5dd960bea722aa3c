import '../../dev/loadEnvironment.js';
import { addMember, addRequest, createFundedManager } from '../../dev/seed/cluster.js';
import { applyEvent } from '../../dev/seed/applyEvent.js';
import { callAction, readRecord } from '../../dev/server.js';
import { declineRequestAction } from '../../functions/requests/declineRequest.js';
import { expect, getButton, getText, test } from './support/fixtures.js';
import { openApp } from './support/session.js';

const APPLICANT_NAME = 'Ngozi Okafor';

/** Opens, from the list, a request to a manager with a ₦50,000 bond. */
async function openRequest(page, { kycResult, isOffline = false } = {}) {
  const login = await createFundedManager();
  const { requestId } = await addRequest(login.managerId, { legalName: APPLICANT_NAME, kycResult });
  await openApp(page, login, '/requests');
  await getText(page, APPLICANT_NAME).waitFor();
  await page.context().setOffline(isOffline);
  await getText(page, APPLICANT_NAME).click();
  return { managerId: login.managerId, requestId };
}

test('acceptance 5: Approve is disabled with a reason while KYC is pending', async ({ page }) => {
  await openRequest(page, { kycResult: 'pending' });

  await expect(getButton(page, 'Approve')).toBeDisabled();
  await expect(getText(page, 'You can approve once the ID is verified.')).toBeVisible();
});

test('acceptance 6: an approval creates a member and uses capacity', async ({ page }) => {
  const { managerId } = await openRequest(page);
  await expect(getButton(page, 'Selfie')).toHaveAttribute('aria-busy', 'false');

  await getButton(page, 'Approve').click();
  await getButton(page, 'Approve and vouch').click();
  await expect(getText(page, 'No one is waiting')).toBeVisible();
  await page.getByRole('tab', { name: 'Members' }).click();

  await expect(getButton(page, /Ngozi Okafor.*New/)).toBeVisible();
  expect(await readRecord('bonds', managerId)).toMatchObject({ usedCapacity: 1_000_000 });
});

test('acceptance 7: at full capacity, approval asks for a top-up', async ({ page }) => {
  const { managerId } = await openRequest(page);
  const { applicantId } = await addMember(managerId);

  await applyEvent('member.limit_changed', { applicantId, operatingLimit: 15_000_000 });

  await expect(getText(page, 'Top up your bond by ₦3,571.43 to approve.')).toBeVisible();
  await expect(getButton(page, 'Approve')).toBeDisabled();
});

test('acceptance 8: a 5-character decline reason is rejected and not saved', async ({ page }) => {
  const { requestId } = await openRequest(page);

  await getButton(page, 'Decline').click();
  await page.getByLabel('Reason').fill('Sorry');
  await getButton(page, 'Decline request').click();

  await expect(getText(page, 'Give a reason of at least 10 characters.')).toBeVisible();
  const request = await readRecord('requests', requestId);
  expect(request).toMatchObject({ status: 'pending', declineReason: null });
});

test('acceptance 11: offline, a request shows cached data and cannot be approved', async ({
  page,
}) => {
  await openRequest(page, { isOffline: true });

  await expect(getText(page, '12 June 1994')).toBeVisible();
  await expect(getButton(page, 'Approve')).toBeDisabled();
  await expect(page.getByRole('status')).toContainText('You’re offline. Last update');
});

test('a request decided elsewhere shows "Already decided" and its outcome', async ({ page }) => {
  const { managerId, requestId } = await openRequest(page);
  await getButton(page, 'Approve').click();
  const reason = 'Declined on another phone';
  await callAction(declineRequestAction, managerId, { requestId, reason });

  await getButton(page, 'Approve and vouch').click();

  await expect(getText(page, 'Already decided')).toBeVisible();
  await expect(getText(page, reason)).toBeVisible();
});
