import { createManager } from '../../dev/seed/cluster.js';
import { expect, getButton, getText, test } from './support/fixtures.js';
import { openApp } from './support/session.js';
import { enterCode, requestCode, requireRecentSignIn } from './support/signIn.js';

test('a manager confirms their identity, requests deletion and cancels it', async ({ page }) => {
  const login = await createManager();
  await requireRecentSignIn(page, 'requestAccountDeletion');
  await openApp(page, login, '/settings');

  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Yes, delete my account').click();
  await enterCode(page, await requestCode(page, login.email));
  await expect(getText(page, 'Your account will be deleted on')).toBeVisible();

  await getButton(page, 'Keep my account').click();
  await expect(getButton(page, 'Delete my account')).toBeEnabled();

  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Set up your bond' })).toBeVisible();
});
