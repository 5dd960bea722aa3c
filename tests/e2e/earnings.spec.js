import { addMember, createFundedManager } from '../../dev/seed/cluster.js';
import { runTask } from '../../dev/seed/tasks.js';
import { expect, getButton, test } from './support/fixtures.js';
import { openApp } from './support/session.js';

test('acceptance 10: a verified task of 10,000 shows a pending entry of 500', async ({ page }) => {
  const login = await createFundedManager();
  const member = await addMember(login.managerId);
  await runTask(member, { title: 'Shop check, Ilupeju', value: 1_000_000 });

  await openApp(page, login, '/earnings');

  const entry = getButton(page, /Shop check, Ilupeju/);
  await expect(entry).toContainText('+₦500');
  await expect(entry).toContainText('₦10,000 × 5%');
  await expect(entry).toContainText('Pending');
});
