import '../../dev/loadEnvironment.js';
import { addMember, createFundedManager } from '../../dev/seed/cluster.js';
import { callAction } from '../../dev/server.js';
import { suspendMemberAction } from '../../functions/members/changeMemberStatus.js';
import { expect, getButton, getText, test } from './support/fixtures.js';
import { openApp } from './support/session.js';

async function submitReason(page, reason, buttonName) {
  await page.getByLabel('Reason').fill(reason);
  await getButton(page, buttonName).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('search and filters narrow the member list while offline', async ({ page, context }) => {
  const login = await createFundedManager();
  const { managerId } = login;
  await addMember(managerId, { legalName: 'Ọláolú Adéyẹmí' });
  await addMember(managerId, { legalName: 'Halima Yusuf', role: 'agent' });
  const { memberId } = await addMember(managerId, { legalName: 'Segun Afolabi' });
  await callAction(suspendMemberAction, managerId, { memberId, reason: 'Missed two pickups' });
  await openApp(page, login, '/members');
  const rows = getButton(page, /(Rider|Agent) · /);
  await expect(rows).toHaveCount(3);
  await context.setOffline(true);

  await page.getByRole('searchbox').fill('olaolu');
  await expect(rows).toHaveText([/Ọláolú/]);

  await getButton(page, 'Clear search').click();
  await page.getByRole('radio', { name: 'Agents' }).click();
  await expect(rows).toHaveText([/Halima/]);

  await page.getByRole('radio', { name: 'Riders' }).click();
  await getButton(page, 'Any status').click();
  await page.getByRole('radio', { name: 'Suspended' }).click();
  await expect(rows).toHaveText([/Segun/]);
});

test('a member is suspended, reinstated and removed, each with a reason', async ({ page }) => {
  const login = await createFundedManager();
  const { memberId } = await addMember(login.managerId);
  await openApp(page, login, `/members/${memberId}`);

  await getButton(page, 'Suspend or remove').click();
  await submitReason(page, 'Missed two pickups', 'Suspend member');
  await expect(getText(page, 'Suspended', { exact: true })).toBeVisible();

  await getButton(page, 'Reinstate').click();
  await submitReason(page, 'His bike is repaired', 'Reinstate member');
  await expect(getText(page, 'Active', { exact: true })).toBeVisible();

  await getButton(page, 'Suspend or remove').click();
  await page.getByRole('tab', { name: 'Remove' }).click();
  await submitReason(page, 'Moved to another city', 'Remove for good');
  await expect(getText(page, 'Removed', { exact: true })).toBeVisible();
  await expect(getText(page, 'Missed two pickups')).toBeVisible();
  await expect(getText(page, 'His bike is repaired')).toBeVisible();
});

test('a link to another manager’s member shows the not-found state', async ({ page }) => {
  const otherLogin = await createFundedManager();
  const { memberId } = await addMember(otherLogin.managerId);

  await openApp(page, await createFundedManager(), `/members/${memberId}`);

  await expect(getText(page, 'We can’t find that')).toBeVisible();
});
