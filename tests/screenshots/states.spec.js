import { PORTS } from '../../dev/environment.js';
import { createFundedManager } from '../../dev/seed/cluster.js';
import { getButton, getText, test } from '../e2e/support/fixtures.js';
import { openApp } from '../e2e/support/session.js';
import { captureScreen } from './support/captureScreen.js';

const TAB_NAMES = ['Live', 'Members', 'Requests', 'Wallet'];

async function openHome(page) {
  await openApp(page, await createFundedManager());
  await getText(page, 'First steps').waitFor();
}

function isFirestoreUrl(url) {
  return url.port === String(PORTS.firestore);
}

function holdRequest() {}

test('loading', async ({ page }) => {
  await openHome(page);
  await page.route(isFirestoreUrl, holdRequest);

  for (const name of TAB_NAMES) {
    await page.getByRole('tab', { name }).click();
    await captureScreen(page, `state-loading-${name.toLowerCase()}`);
  }
});

test('unreachable server and offline without cached data', async ({ page, context }) => {
  await openHome(page);
  await page.route(isFirestoreUrl, (route) => route.abort());
  await page.getByRole('tab', { name: 'Members' }).click();
  await getText(page, 'We couldn’t load this').waitFor();
  await captureScreen(page, 'state-error');

  await context.setOffline(true);
  await captureScreen(page, 'state-offline-uncached');

  await page.getByRole('tab', { name: 'Home' }).click();
  await captureScreen(page, 'state-offline-home');
});

test('not found', async ({ page }) => {
  await openApp(page, await createFundedManager(), '/tasks/missing');
  await getText(page, 'We can’t find that').waitFor();
  await captureScreen(page, 'state-not-found');
});

test('working and timed out', async ({ page }) => {
  await openApp(page, await createFundedManager(), '/codes');
  await page.route('**/createClusterCode', holdRequest);
  await getButton(page, 'New code').click();
  await getButton(page, 'Create code').click();
  await captureScreen(page, 'state-working');

  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'state-timeout');
});
