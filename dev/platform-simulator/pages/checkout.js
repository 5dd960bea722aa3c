import { sendCommand } from './api.js';

const RETURN_DELAY_MS = 700;

const MESSAGES = {
  open: 'No real money moves. Choose how this payment ends.',
  held: 'Your payment is being processed. You can return to the app.',
  succeeded: 'Payment received. You can return to the app.',
  payment_declined: 'Payment declined. You can return to the app.',
  checkout_expired: 'This checkout has expired. Start again in the app.',
  missing: 'This checkout does not exist. Start again in the app.',
};

const transactionId = location.pathname.split('/').at(-1);
const isPhone = /Android|iPhone|iPad/.test(navigator.userAgent);
const form = document.querySelector('#actions');
const message = document.querySelector('#message');

function getCheckoutState(payment) {
  if (!payment) return 'missing';
  if (payment.status === 'pending') return payment.heldResult ? 'held' : 'open';
  return payment.reason ?? payment.status;
}

async function showCheckout() {
  const payment = await sendCommand('findPayment', { transactionId });
  const state = getCheckoutState(payment);
  message.textContent = MESSAGES[state];
  form.hidden = state !== 'open';
  if (!payment) return null;

  document.querySelector('#amount').textContent = payment.amountText;
  const returnLink = document.querySelector('#return-link');
  Object.assign(returnLink, { href: payment.returnUrl, hidden: !isPhone || state === 'open' });
  return payment;
}

function returnToApp({ returnUrl }) {
  if (window.opener) window.close();
  else if (isPhone) location.assign(returnUrl);
}

form.addEventListener('submit', async (event) => {
  event.preventDefault();
  form.hidden = true;
  message.textContent = 'Processing…';
  try {
    const result = event.submitter.value || undefined;
    await sendCommand('completePayment', { transactionId, result });
    setTimeout(returnToApp, RETURN_DELAY_MS, await showCheckout());
  } catch (error) {
    message.textContent = `The payment result was not delivered: ${error.message}`;
  }
});

await showCheckout();
