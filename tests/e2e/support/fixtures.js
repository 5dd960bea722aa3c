import { test as baseTest, expect } from '@playwright/test';
import { servePreview, stopListeners } from './browser.js';

export { expect };

/** Every test serves the preview, and fails on an uncaught error in the page. */
export const test = baseTest.extend({
  async context({ context }, provide) {
    const pageErrors = [];
    context.on('weberror', (webError) => pageErrors.push(webError.error()));
    await servePreview(context);
    await provide(context);
    await Promise.all(context.pages().map(stopListeners));
    expect(pageErrors).toEqual([]);
  },
});

/** Screens lower in the stack stay in the DOM, hidden; this ignores their text. */
export function getText(page, text, options) {
  return page.getByText(text, options).filter({ visible: true });
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: typeof name === 'string' });
}
