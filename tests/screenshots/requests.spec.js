import '../../dev/loadEnvironment.js';
import { applyEvent } from '../../dev/seed/applyEvent.js';
import { addMember, addRequest, createFundedManager } from '../../dev/seed/cluster.js';
import { DEMO_LOGIN } from '../../dev/seed/logins.js';
import { expect, getButton, getText, test } from '../e2e/support/fixtures.js';
import { openApp } from '../e2e/support/session.js';
import { captureScreen } from './support/captureScreen.js';
import { LONG_NAME } from './support/names.js';

test('requests of the demo cluster', async ({ page }) => {
  await openApp(page, DEMO_LOGIN, '/requests');
  await getText(page, 'Zainab Bello').waitFor();
  await captureScreen(page, 'requests-list');

  await getText(page, 'Zainab Bello').click();
  await expect(getButton(page, 'Selfie')).toHaveAttribute('aria-busy', 'false');
  await captureScreen(page, 'requests-detail');

  await getButton(page, 'ID photo').click();
  await expect(page.getByRole('img', { name: 'ID photo' })).toHaveAttribute('aria-busy', 'false');
  await captureScreen(page, 'requests-viewer');
  await getButton(page, 'Close').click();

  await getButton(page, 'Approve').click();
  await captureScreen(page, 'requests-approve');
});

test('a blocked and then declined request', async ({ page, context }) => {
  const login = await createFundedManager();
  await openApp(page, login, '/requests');
  await getText(page, 'No one is waiting').waitFor();
  await captureScreen(page, 'requests-empty');

  const { applicantId } = await addMember(login.managerId);
  await applyEvent('member.limit_changed', { applicantId, operatingLimit: 15_000_000 });
  await addRequest(login.managerId, { legalName: LONG_NAME });
  await getText(page, LONG_NAME).waitFor();
  await context.setOffline(true);
  await getText(page, LONG_NAME).click();
  await captureScreen(page, 'requests-offline');

  await context.setOffline(false);
  await expect(getButton(page, 'Selfie')).toHaveAttribute('aria-busy', 'false');
  await captureScreen(page, 'requests-blocked');

  await getButton(page, 'Decline').click();
  await page.getByLabel('Reason').fill('I have not worked with this person before.');
  await captureScreen(page, 'requests-decline');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'requests-discard');
  await getButton(page, 'Keep writing').click();
  await getButton(page, 'Decline request').click();

  await page.getByRole('tab', { name: 'Decided' }).click();
  await getText(page, LONG_NAME).waitFor();
  await captureScreen(page, 'requests-decided');

  await getText(page, LONG_NAME).click();
  await captureScreen(page, 'requests-outcome');
});
