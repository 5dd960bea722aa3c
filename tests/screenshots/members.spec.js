import { addMember, createFundedManager } from '../../dev/seed/cluster.js';
import { SUSPENDED_MEMBER_NAME, UNRELIABLE_MEMBER_NAME } from '../../dev/seed/demoPeople.js';
import { DEMO_LOGIN } from '../../dev/seed/logins.js';
import { runTask } from '../../dev/seed/tasks.js';
import { getButton, getText, test } from '../e2e/support/fixtures.js';
import { openApp } from '../e2e/support/session.js';
import { captureScreen } from './support/captureScreen.js';
import { LONG_NAME } from './support/names.js';

async function openMember(page, name) {
  await page.getByRole('searchbox').fill(name);
  await getButton(page, new RegExp(name)).click();
  await getText(page, 'You vouched for them').waitFor();
}

function scrollToHeading(page, name) {
  return page.getByRole('heading', { name }).evaluate((element) => element.scrollIntoView());
}

test('members of the demo cluster', async ({ page }) => {
  await openApp(page, DEMO_LOGIN, '/members');
  await getText(page, '13 members').waitFor();
  await captureScreen(page, 'members-list');

  await getButton(page, 'Most reliable first').click();
  await captureScreen(page, 'members-sort');
  await getButton(page, 'Close').click();

  await page.getByRole('searchbox').fill('Zainab');
  await captureScreen(page, 'members-no-match');

  await openMember(page, UNRELIABLE_MEMBER_NAME);
  await captureScreen(page, 'members-detail');
  await getButton(page, /Out of 100/).click();
  await captureScreen(page, 'members-score');
  await getButton(page, 'Close').click();
  await scrollToHeading(page, 'Recent weeks');
  await captureScreen(page, 'members-history');

  await getButton(page, 'Suspend or remove').click();
  await captureScreen(page, 'members-suspend');

  await page.goto('/members');
  await openMember(page, SUSPENDED_MEMBER_NAME);
  await captureScreen(page, 'members-suspended');
});

test('a new member over their limit', async ({ page }) => {
  const login = await createFundedManager();
  await openApp(page, login, '/members');
  await getText(page, 'No members yet').waitFor();
  await captureScreen(page, 'members-empty');

  const member = await addMember(login.managerId, { legalName: LONG_NAME });
  await runTask(member, { status: 'assigned', value: 99_999_999_900 });
  await openMember(page, LONG_NAME);
  await captureScreen(page, 'members-over-limit');
  await scrollToHeading(page, 'Recent weeks');
  await captureScreen(page, 'members-new-history');
});
