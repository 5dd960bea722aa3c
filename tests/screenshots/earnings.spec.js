import { createFundedManager } from '../../dev/seed/cluster.js';
import { DEMO_LOGIN } from '../../dev/seed/logins.js';
import { getButton, getText, test } from '../e2e/support/fixtures.js';
import { openApp } from '../e2e/support/session.js';
import { captureScreen } from './support/captureScreen.js';

test('earnings', async ({ page }) => {
  await openApp(page, DEMO_LOGIN, '/earnings');
  await getText(page, /verified job/).waitFor();
  await captureScreen(page, 'earnings-week');

  await page.getByRole('tab', { name: 'Month' }).click();
  await getButton(page, 'Previous month').click();
  await getButton(page, 'Show more members').waitFor();
  await captureScreen(page, 'earnings-month');

  await getButton(page, 'Next month').click();
  await getButton(page, 'Show more members').waitFor();
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 620);
  await captureScreen(page, 'earnings-entries');
});

test('earnings without entries', async ({ page }) => {
  await openApp(page, await createFundedManager(), '/earnings');
  await page.getByRole('tab', { name: 'Day' }).click();
  await getText(page, 'No earnings on this day').waitFor();
  await captureScreen(page, 'earnings-empty');
});
