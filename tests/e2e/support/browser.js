import { existsSync } from 'node:fs';
import path from 'node:path';
import which from 'which';
import { LOOPBACK_HOST, PORTS } from '../../../dev/environment.js';

export const PREVIEW_URL = `http://${LOOPBACK_HOST}:${PORTS.expo}`;

const PREVIEW_DIRECTORY = path.resolve('dev/app/dist');

const UNSUBSCRIBE_DELAY_MS = 300;

export const LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  // Only loopback resolves: Firestore probes an outside host when it is offline.
  args: [`--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`],
};

export const CONTEXT_OPTIONS = {
  baseURL: PREVIEW_URL,
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-NG',
  // Unlike the cluster's zone, to expose local-time mistakes.
  timezoneId: 'America/Bogota',
  permissions: ['local-network-access', 'clipboard-read', 'clipboard-write'],
};

/** Serves the exported preview from disk, so that it opens offline as an installed app does. */
export function servePreview(context) {
  return context.route(`${PREVIEW_URL}/**`, (route) => {
    const filePath = path.join(PREVIEW_DIRECTORY, new URL(route.request().url()).pathname);
    const isAsset = path.extname(filePath) !== '' && existsSync(filePath);
    return route.fulfill({ path: isAsset ? filePath : path.join(PREVIEW_DIRECTORY, 'index.html') });
  });
}

/** Ends the page's Firestore listeners. Left open, they slow every later write in the emulator. */
export async function stopListeners(page) {
  if (!page.url().startsWith(PREVIEW_URL)) return;
  await page.evaluate(() => window.dispatchEvent(new Event('stoplisteners')));
  await page.waitForTimeout(UNSUBSCRIBE_DELAY_MS);
}
