import { sendCommand } from '../../dev/platform-simulator/controlClient.js';
import { addRequest, createCode, createFundedManager } from '../../dev/seed/cluster.js';
import { expect, getButton, getText, test } from './support/fixtures.js';
import { openApp } from './support/session.js';

test('acceptance 3: a new rider code is listed as active with 0/2 uses', async ({ page }) => {
  await openApp(page, await createFundedManager(), '/codes');

  await getButton(page, 'New code').click();
  await page.getByRole('tab', { name: 'Rider' }).click();
  await getButton(page, 'Increase: How many people').click();
  await getButton(page, 'Create code').click();

  await expect(getText(page, 'Rider · 0/2 uses')).toBeVisible();
  await expect(getText(page, 'Active', { exact: true })).toBeVisible();
});

test('acceptance 4: a code at 2/2 uses is refused and shown as exhausted', async ({ page }) => {
  const login = await createFundedManager();
  const code = await createCode(login.managerId, { maxUses: 2 });
  await addRequest(login.managerId, { code });
  await addRequest(login.managerId, { code });
  await openApp(page, login, '/codes');

  const reply = await sendCommand('redeemCode', { code });

  expect(reply).toMatchObject({ status: 409, body: { reason: 'code_exhausted' } });
  await expect(getText(page, 'Exhausted')).toBeVisible();
});

test('a revoked code is shown as revoked', async ({ page }) => {
  const login = await createFundedManager();
  await createCode(login.managerId);
  await openApp(page, login, '/codes');

  await getButton(page, 'Revoke').click();
  await getButton(page, 'Revoke code').click();

  await expect(getText(page, 'Revoked', { exact: true })).toBeVisible();
});
