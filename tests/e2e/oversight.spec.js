import { subHours, subMinutes } from 'date-fns';
import { sendCommand } from '../../dev/platform-simulator/controlClient.js';
import { addMember, createFundedManager } from '../../dev/seed/cluster.js';
import { runTask } from '../../dev/seed/tasks.js';
import { expect, getText, test } from './support/fixtures.js';
import { openApp } from './support/session.js';

const TASK_TITLE = 'Parcel to Lekki';
const LIVE_UPDATE_TIMEOUT_MS = 3000;

async function createCluster() {
  const now = subHours(new Date(), 2);
  const login = await createFundedManager({ now });
  const member = await addMember(login.managerId, { legalName: 'Tunde Bakare', now });
  return { login, member };
}

async function openLiveTask(page) {
  const { login, member } = await createCluster();
  const { taskId } = await sendCommand('assignTask', { ...member, title: TASK_TITLE });
  await openApp(page, login, '/live');
  const row = page.getByRole('button', { name: TASK_TITLE });
  await expect(row).toContainText('Assigned');
  return { taskId, row };
}

test('acceptance 9: a live task row updates within 3 seconds', async ({ page }) => {
  const { taskId, row } = await openLiveTask(page);

  await sendCommand('moveTask', { taskId, status: 'in_progress' });

  await expect(row).toContainText('In progress', { timeout: LIVE_UPDATE_TIMEOUT_MS });
});

test('Live keeps its snapshot offline and applies missed updates', async ({ page, context }) => {
  const { taskId, row } = await openLiveTask(page);

  await context.setOffline(true);
  await expect(getText(page, 'Reconnecting', { exact: true })).toBeVisible();
  await expect(getText(page, /You’re offline\. Last update/)).toBeVisible();
  await expect(row).toContainText('Assigned');

  await sendCommand('moveTask', { taskId, status: 'in_progress' });
  await context.setOffline(false);

  await expect(row).toContainText('In progress');
  await expect(getText(page, 'Reconnecting')).toBeHidden();
});

test('a stalled task raises an alert that its next update clears', async ({ page }) => {
  const { login, member } = await createCluster();
  await openApp(page, login);
  await expect(getText(page, 'All clear')).toBeVisible();

  const now = subMinutes(new Date(), 52);
  const { taskId } = await runTask(member, { status: 'assigned', now });
  await expect(getText(page, 'Tunde’s task has stalled')).toBeVisible();

  await sendCommand('moveTask', { taskId, status: 'in_progress' });
  await expect(getText(page, 'All clear')).toBeVisible();
});

test('an offline cold start opens Home, Live and a task from cache', async ({ page, context }) => {
  const { row } = await openLiveTask(page);
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(getText(page, 'All clear')).toBeVisible();
  await expect(getText(page, '₦0', { exact: true })).toBeVisible();

  await context.setOffline(true);
  await page.reload();

  await expect(getText(page, /You’re offline\. Last update/)).toBeVisible();
  await expect(page.getByRole('button', { name: '1 Live tasks' })).toBeVisible();
  await expect(getText(page, 'Nothing needed you at the last update.')).toBeVisible();

  await page.getByRole('tab', { name: 'Live' }).click();
  await expect(getText(page, 'Reconnecting', { exact: true })).toBeVisible();

  await row.click();
  await expect(getText(page, 'Yours once verified')).toBeVisible();
});
