import { subDays, subMinutes } from 'date-fns';
import { sendCommand } from '../../dev/platform-simulator/controlClient.js';
import { addMember, createFundedManager } from '../../dev/seed/cluster.js';
import { DEMO_LOGIN } from '../../dev/seed/logins.js';
import { disputeTask, runTask } from '../../dev/seed/tasks.js';
import { getButton, getText, test } from '../e2e/support/fixtures.js';
import { openApp } from '../e2e/support/session.js';
import { captureScreen } from './support/captureScreen.js';
import { LONG_NAME } from './support/names.js';

async function scrollToText(page, text) {
  await getText(page, text)
    .first()
    .evaluate((element) => element.scrollIntoView());
}

test('home and reliability', async ({ page }) => {
  await openApp(page, DEMO_LOGIN);
  await getText(page, /· last 30 days/).waitFor();
  await captureScreen(page, 'home');
  await scrollToText(page, 'Needs you');
  await captureScreen(page, 'home-alerts');

  await getText(page, 'Cluster reliability').click();
  await getText(page, 'Who lifts it').waitFor();
  await captureScreen(page, 'reliability');
  await scrollToText(page, 'Who lowers it');
  await captureScreen(page, 'reliability-members');
});

test('live tasks', async ({ page, context }) => {
  await openApp(page, DEMO_LOGIN, '/live');
  await getText(page, /^Updated /)
    .first()
    .waitFor();
  await captureScreen(page, 'live');

  await getButton(page, 'When is a task stalled?').click();
  await captureScreen(page, 'live-threshold');
  await getButton(page, 'Close').click();

  await context.setOffline(true);
  await captureScreen(page, 'live-offline');
});

test('a new cluster', async ({ page }) => {
  await openApp(page, await createFundedManager());
  await getText(page, 'First steps').waitFor();
  await captureScreen(page, 'home-first-steps');

  await page.goto('/live');
  await getText(page, 'No tasks right now').waitFor();
  await captureScreen(page, 'live-empty');

  await page.goto('/reliability');
  await getText(page, 'No score yet').waitFor();
  await captureScreen(page, 'reliability-empty');
});

test('task detail and large values', async ({ page }) => {
  const joinedAt = subDays(new Date(), 1);
  const login = await createFundedManager({ displayName: LONG_NAME, now: joinedAt });
  const { managerId } = login;
  const member = await addMember(managerId, { legalName: LONG_NAME, now: joinedAt });
  const timing = { now: subMinutes(new Date(), 52), stepMinutes: 11 };
  const stalledTask = await runTask(member, {
    ...timing,
    status: 'in_progress',
    value: 99_999_999_900,
  });
  const disputedTask = await runTask(member, { ...timing, rating: 2 });
  await disputeTask(disputedTask, { reason: 'The customer says the parcel never arrived.' });
  await runTask(member, { ...timing, value: 99_999_999_900 });
  await sendCommand('penalizeBond', { managerId, amount: 4_800_000, reason: 'Lost parcel' });

  await openApp(page, login);
  await getText(page, 'is over their limit').waitFor();
  await getText(page, 'No score yet').waitFor();
  await captureScreen(page, 'home-restricted');

  await page.goto(`/tasks/${stalledTask.taskId}`);
  await getButton(page, 'Call').waitFor();
  await captureScreen(page, 'task-stalled');

  await page.goto(`/tasks/${disputedTask.taskId}`);
  await page.locator('img').first().waitFor();
  await captureScreen(page, 'task-disputed');
  await scrollToText(page, 'Timeline');
  await captureScreen(page, 'task-timeline');
});
