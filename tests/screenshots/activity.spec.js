import { subDays } from 'date-fns';
import { sendCommand } from '../../dev/platform-simulator/controlClient.js';
import { addMember, addRequest, createFundedManager } from '../../dev/seed/cluster.js';
import { disputeTask, runTask } from '../../dev/seed/tasks.js';
import { getButton, getText, test } from '../e2e/support/fixtures.js';
import { openApp } from '../e2e/support/session.js';
import { captureScreen } from './support/captureScreen.js';

async function createClusterWithTask() {
  const login = await createFundedManager({ now: subDays(new Date(), 4) });
  const now = subDays(new Date(), 1);
  const member = await addMember(login.managerId, { legalName: 'Tunde Bakare', now });
  const task = await runTask(member, { title: 'Laptop to Victoria Island' });
  return { login, member, task };
}

test('activity', async ({ page }) => {
  const { login, member, task } = await createClusterWithTask();
  const { managerId } = login;
  await disputeTask(task, { reason: 'The customer never received it' });
  const penalty = { amount: 500_000, reason: 'Lost parcel', memberId: member.memberId };
  await sendCommand('penalizeBond', { managerId, ...penalty });
  await addRequest(managerId, { legalName: 'Ngozi Adaeze Oluwafunmilayo Okafor-Adeyemi' });

  await openApp(page, login, '/activity');
  await getText(page, 'Penalty on your bond').waitFor();
  await captureScreen(page, 'activity-list');
});

test('notifications and devices', async ({ page }) => {
  const { login } = await createClusterWithTask();
  await openApp(page, login);
  await getButton(page, 'Not now').scrollIntoViewIfNeeded();
  await captureScreen(page, 'notifications-prompt');

  await page.goto('/settings/notifications');
  await getText(page, 'Notifications aren’t on yet').waitFor();
  await captureScreen(page, 'notifications-off');

  await getButton(page, 'Turn on notifications').click();
  await page.getByRole('switch', { name: 'Identity checks' }).uncheck();
  await captureScreen(page, 'notifications-on');

  await page.goto('/settings/devices');
  await getText(page, 'This device').waitFor();
  await captureScreen(page, 'devices-list');

  await getButton(page, 'Sign out everywhere').click();
  await captureScreen(page, 'devices-revoke');
});

test('reports', async ({ page, context }) => {
  const { login } = await createClusterWithTask();
  await openApp(page, login, '/reports');
  await getButton(page, 'Create report').waitFor();
  await captureScreen(page, 'reports-form');

  await page.getByRole('tab', { name: 'Your reports' }).click();
  await getText(page, 'No reports yet').waitFor();
  await captureScreen(page, 'reports-empty');

  await getButton(page, 'Create a report').click();
  await getButton(page, /^First day/).click();
  await page.locator('input[type=date]').fill('2020-01-01');
  await captureScreen(page, 'reports-date');
  await getButton(page, 'Done').click();
  await captureScreen(page, 'reports-range-error');

  await page.getByRole('radio', { name: 'Last month' }).click();
  await getButton(page, 'Create report').click();
  await getText(page, 'nothing to report').waitFor();
  await page.getByRole('tab', { name: 'New report' }).click();
  await page.getByRole('radio', { name: /^Earnings/ }).click();
  await page.getByRole('radio', { name: 'Last 30 days' }).click();
  await getButton(page, 'Create report').click();
  await getButton(page, 'Close share sheet').click();
  await captureScreen(page, 'reports-list');

  await context.setOffline(true);
  await captureScreen(page, 'reports-list-offline');
});
