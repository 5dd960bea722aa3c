import { createManager } from '../../dev/seed/cluster.js';
import { DEMO_LOGIN } from '../../dev/seed/logins.js';
import { getButton, getText, test } from '../e2e/support/fixtures.js';
import { openApp } from '../e2e/support/session.js';
import { enterCode, getField, requestCode, requireRecentSignIn } from '../e2e/support/signIn.js';
import { captureScreen } from './support/captureScreen.js';
import { LONG_NAME } from './support/names.js';

test('settings', async ({ page }) => {
  await openApp(page, DEMO_LOGIN, '/settings');
  await getText(page, 'Payout account').waitFor();
  await captureScreen(page, 'settings');

  await getButton(page, /^Language/).click();
  await captureScreen(page, 'settings-language');
  await getButton(page, 'Close').click();

  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'settings-sign-out');
  await getButton(page, 'Close').click();

  await getButton(page, /^Profile/).click();
  await getField(page, 'Full name').fill('Amaka N. Obi');
  await captureScreen(page, 'settings-profile');
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard change').click();

  await getButton(page, 'Your data and privacy').click();
  await captureScreen(page, 'settings-privacy');

  await getButton(page, /^Delete account/).click();
  await getText(page, 'members are active').waitFor();
  await captureScreen(page, 'deletion-blocked');
});

test('deletion', async ({ page }) => {
  const login = await createManager({ displayName: LONG_NAME });
  await requireRecentSignIn(page, 'requestAccountDeletion');
  await openApp(page, login, '/settings');
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').click();
  await captureScreen(page, 'deletion-confirm');

  await getButton(page, 'Yes, delete my account').click();
  await getText(page, 'Confirm it’s you').waitFor();
  await captureScreen(page, 'confirm-identity');

  const code = await requestCode(page, login.email);
  await captureScreen(page, 'confirm-identity-code');

  await enterCode(page, code);
  await getText(page, 'Deletion scheduled').waitFor();
  await getText(page, 'Deletion scheduled').waitFor({ state: 'hidden' });
  await captureScreen(page, 'deletion-scheduled');

  await getButton(page, 'Back').click();
  await captureScreen(page, 'settings-deletion-notice');
});
