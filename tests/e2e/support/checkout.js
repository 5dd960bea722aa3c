import { getButton } from './fixtures.js';

async function completeCheckout(page, buttonName) {
  const popupPromise = page.waitForEvent('popup');
  await getButton(page, /^Pay\s/).click();
  await getButton(await popupPromise, buttonName).click();
}

/** Presses Pay on Bond setup or Top-up, and pays on the simulator's checkout page. */
export function payCheckout(page) {
  return completeCheckout(page, 'Pay');
}

export function declineCheckout(page) {
  return completeCheckout(page, 'Decline');
}
