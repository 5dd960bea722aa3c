import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { getMaxFontScale, TEXT_STYLES } from '../../../src/constants/theme.js';

const REGULAR = { width: 390, height: 844 };
const LARGE = { width: 430, height: 932 };
const SMALL = { width: 320, height: 568 };

// The last variant is the default, which restores the page for the test's next step.
const VARIANTS = [
  { suffix: '430-sw-200', viewport: LARGE, appearance: 'light', language: 'sw', textScale: 2 },
  { suffix: '320-fr', viewport: SMALL, appearance: 'light', language: 'fr' },
  { suffix: '320-dark', viewport: SMALL, appearance: 'dark', language: 'en' },
  { suffix: '390-dark', viewport: REGULAR, appearance: 'dark', language: 'en' },
  { suffix: '390-light', viewport: REGULAR, appearance: 'light', language: 'en' },
];

const LAYOUT_DELAY_MS = 200;
const SERIOUS_IMPACTS = ['serious', 'critical'];

function setPreferences(page, preferences) {
  return page.evaluate((changes) => {
    const { state } = JSON.parse(localStorage.getItem('preferences')) ?? {};
    localStorage.setItem(
      'preferences',
      JSON.stringify({ state: { ...state, ...changes }, version: 1 }),
    );
    window.dispatchEvent(new StorageEvent('storage', { key: 'preferences' }));
  }, preferences);
}

/** Approximates the phone's text size setting. Avatars and tab labels do not scale there either. */
function setTextScale(page, textScale) {
  const scalesByFontSize = Object.fromEntries(
    Object.values(TEXT_STYLES).map(({ fontSize }) => [
      fontSize,
      Math.min(textScale, getMaxFontScale(fontSize)),
    ]),
  );
  return page.evaluate((scales) => {
    const fixedText = '[dir="auto"] *, [aria-hidden="true"] *, a[role="tab"] *';
    for (const element of document.querySelectorAll(`[dir="auto"]:not(${fixedText})`)) {
      element.style.zoom = scales[parseFloat(getComputedStyle(element).fontSize)] ?? 1;
    }
  }, scalesByFontSize);
}

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/** Saves `screenshots/<name>.<variant>.png` for each variant, and checks the screen with axe. */
export async function captureScreen(page, name) {
  for (const { suffix, viewport, textScale = 1, ...preferences } of VARIANTS) {
    await page.setViewportSize(viewport);
    await setPreferences(page, preferences);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await setTextScale(page, textScale);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({ path: `screenshots/${name}.${suffix}.png` });
  }
  expect.soft(await listSeriousViolations(page), `axe violations on ${name}`).toEqual([]);
}
