import { addRequest, createCode, createFundedManager } from '../../dev/seed/cluster.js';
import { getButton, getText, test } from '../e2e/support/fixtures.js';
import { openApp } from '../e2e/support/session.js';
import { captureScreen } from './support/captureScreen.js';

test('codes', async ({ page, context }) => {
  const login = await createFundedManager();
  await openApp(page, login, '/codes');
  await getText(page, 'Invite your first member').waitFor();
  await captureScreen(page, 'codes-empty');

  await addRequest(login.managerId, { role: 'agent' });
  const code = await createCode(login.managerId, { maxUses: 10, expiryDays: 12 });
  await addRequest(login.managerId, { code });
  await getText(page, '1/10 uses').waitFor();
  await captureScreen(page, 'codes-list');

  await getButton(page, 'Show QR code').click();
  await captureScreen(page, 'codes-qr');
  await getButton(page, 'Close').click();

  await getButton(page, 'Revoke').click();
  await captureScreen(page, 'codes-revoke');
  await getButton(page, 'Close').click();

  await getButton(page, 'New code').click();
  await captureScreen(page, 'codes-new');

  await context.setOffline(true);
  await captureScreen(page, 'codes-new-offline');
});
