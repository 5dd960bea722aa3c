import { CHECKOUT_RETURN_URL } from '@vouchline/domain/bonds';
import { z } from 'zod';
import { collections } from '../lib/collections.js';
import { loadDocument } from '../lib/documents.js';
import { firestore } from '../lib/firebase.js';
import { callPlatform } from '../platform/client.js';
import { payoutTokens } from '../wallet/payoutTokens.js';
import { isPlatformRefusal } from './refusal.js';
import { applyPaymentResult } from './settlePayment.js';

const payoutReplySchema = z.object({ providerRef: z.string() });
const checkoutReplySchema = payoutReplySchema.extend({
  checkoutUrl: z.url({ protocol: /^https?$/ }),
});

/**
 * Returns the platform's reply, or null if the payment is already settled or the platform refuses
 * it. Any other failure is thrown and leaves the payment pending.
 */
async function submitPayment(payment, { path, fields, replySchema }, now) {
  if (payment.status !== 'pending') return null;

  const { id: transactionId, managerId } = payment;
  const amount = Math.abs(payment.amount);
  const { currency } = await loadDocument(firestore, collections.managers.doc(managerId));
  const payload = { transactionId, managerId, amount, currency, ...fields };
  try {
    return await callPlatform('POST', path, { payload, replySchema });
  } catch (error) {
    if (!isPlatformRefusal(error)) throw error;

    const reason = error.platformReason;
    await applyPaymentResult({ transactionId, status: 'failed', amount, reason }, now);
    return null;
  }
}

/** Returns the checkout URL, or null if the top-up can no longer be paid. */
export async function submitCheckout(topUp, now) {
  const fields = { returnUrl: CHECKOUT_RETURN_URL };
  const request = { path: '/checkouts', fields, replySchema: checkoutReplySchema };
  const reply = await submitPayment(topUp, request, now);
  if (!reply) return null;

  const { checkoutUrl, providerRef } = reply;
  await collections.walletTxns.doc(topUp.id).update({ checkoutUrl, providerRef });
  return checkoutUrl;
}

/** Safe to repeat: the platform pays once per transaction id. */
export async function submitPayout(withdrawal, now) {
  const { payoutToken } = await loadDocument(firestore, payoutTokens.doc(withdrawal.managerId));
  const request = { path: '/payouts', fields: { payoutToken }, replySchema: payoutReplySchema };
  const reply = await submitPayment(withdrawal, request, now);
  if (!reply) return;

  await collections.walletTxns.doc(withdrawal.id).update({ providerRef: reply.providerRef });
}
