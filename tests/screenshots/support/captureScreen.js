import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const REGULAR = { width: 390, height: 844 };
const SMALL = { width: 320, height: 568 };

// The last variant is the default, which restores the page for the test's next step.
const VARIANTS = [
  { suffix: '320-fr', viewport: SMALL, colorScheme: 'light', language: 'fr' },
  { suffix: '320-dark', viewport: SMALL, colorScheme: 'dark', language: 'en' },
  { suffix: '390-dark', viewport: REGULAR, colorScheme: 'dark', language: 'en' },
  { suffix: '390-light', viewport: REGULAR, colorScheme: 'light', language: 'en' },
];

const LAYOUT_DELAY_MS = 300;
const SERIOUS_IMPACTS = ['serious', 'critical'];

function setLanguage(page, language) {
  return page.evaluate((nextLanguage) => {
    const { state } = JSON.parse(localStorage.getItem('preferences')) ?? {};
    const preferences = { state: { ...state, language: nextLanguage }, version: 1 };
    localStorage.setItem('preferences', JSON.stringify(preferences));
    window.dispatchEvent(new StorageEvent('storage', { key: 'preferences' }));
  }, language);
}

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/** Saves `screenshots/<name>.<variant>.png` for each variant, and checks the screen with axe. */
export async function captureScreen(page, name) {
  for (const { suffix, viewport, colorScheme, language } of VARIANTS) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await setLanguage(page, language);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({ path: `screenshots/${name}.${suffix}.png` });
  }
  expect.soft(await listSeriousViolations(page), `axe violations on ${name}`).toEqual([]);
}
