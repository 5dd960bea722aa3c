import { addMember, addRequest, createFundedManager } from '../../dev/seed/cluster.js';
import { runTask } from '../../dev/seed/tasks.js';
import { expect, getButton, getText, test } from './support/fixtures.js';
import { openApp } from './support/session.js';

function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

/** Opens each list, and calls `checkList` once the row with `rowText` is visible in it. */
async function visitLists(page, checkList) {
  async function expectRow(rowText) {
    await expect(getText(page, rowText).first()).toBeVisible();
    await checkList?.();
  }

  await getButton(page, /^Activity/).click();
  await expectRow('New vouch request');
  await getButton(page, 'Back').click();
  await getButton(page, /Earnings this week/).click();
  await expectRow('Parcel to Yaba');
  await getButton(page, 'Back').click();
  await openTab(page, 'Members');
  await expectRow('Tunde Bakare');
  await openTab(page, 'Wallet');
  await expectRow('Bond payment');
  await openTab(page, 'Requests');
  await expectRow('Ngozi Okafor');
  await getButton(page, 'Codes').click();
  await expectRow('Exhausted');
  await getButton(page, 'Back').click();
  await openTab(page, 'Home');
}

test('an offline cold start opens each visited list with its age', async ({ page, context }) => {
  const login = await createFundedManager();
  const member = await addMember(login.managerId, { legalName: 'Tunde Bakare' });
  await addRequest(login.managerId, { legalName: 'Ngozi Okafor' });
  await runTask(member, { title: 'Parcel to Yaba' });
  await openApp(page, login);
  await visitLists(page);

  await context.setOffline(true);
  await page.reload();

  await visitLists(page, () =>
    expect(getText(page, /You’re offline\. Last update/).last()).toBeVisible(),
  );
});
