import '../loadEnvironment.js';
import { startBondCheckoutAction } from '../../functions/bonds/startBondCheckout.js';
import { linkPayoutAccountAction } from '../../functions/wallet/linkPayoutAccount.js';
import { requestWithdrawalAction } from '../../functions/wallet/requestWithdrawal.js';
import { PLATFORM_CONFIG } from '../environment.js';
import { sendCommand } from '../platform-simulator/controlClient.js';
import { callAction } from '../server.js';
import { applyEvent } from './applyEvent.js';

/** The simulator's webhook would carry the current time, so it is replaced with one at `now`. */
async function makePayment(action, managerId, { amount, now }) {
  await sendCommand('setPaymentControls', { managerId, isWebhookLost: true });
  const { transactionId } = await callAction(action, managerId, { amount }, now);
  await sendCommand('completePayment', { transactionId });
  await sendCommand('setPaymentControls', { managerId });

  await applyEvent('payment.completed', { transactionId, status: 'succeeded', amount }, now);
  return { transactionId };
}

export function fundBond(managerId, { amount, now }) {
  return makePayment(startBondCheckoutAction, managerId, { amount, now });
}

export function withdrawBalance(managerId, { amount, now }) {
  return makePayment(requestWithdrawalAction, managerId, { amount, now });
}

export function linkPayoutAccount(managerId, { now } = {}) {
  const [{ code: providerCode }] = PLATFORM_CONFIG.payoutProviders;
  const input = { providerCode, accountNumber: '0123454417' };
  return callAction(linkPayoutAccountAction, managerId, input, now);
}
