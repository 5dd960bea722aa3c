import { paymentCompletedSchema } from '@vouchline/domain/wallet';
import { subMinutes } from 'date-fns';
import { collections } from '../lib/collections.js';
import { parseInput } from '../lib/errors.js';
import { processRecords } from '../lib/pagination.js';
import { callPlatform } from '../platform/client.js';
import { applyPaymentResult } from './settlePayment.js';
import { submitPayout } from './submitPayment.js';

/** Longer than a callable can run, so that a payment's first submission has ended. */
const MIN_PAYMENT_AGE_MINUTES = 2;
const HTTP_NOT_FOUND = 404;

async function fetchPayment(transactionId) {
  try {
    return await callPlatform('GET', `/payments/${transactionId}`);
  } catch (error) {
    if (error.httpStatus === HTTP_NOT_FOUND) return null;
    throw error;
  }
}

function resolveUnreceivedPayment(payment, now) {
  // Failing a payout would free its amount while a delayed request could still be paid.
  if (payment.type === 'withdrawal') return submitPayout(payment, now);

  const { id: transactionId, amount } = payment;
  const result = { transactionId, status: 'failed', amount, reason: 'checkout_expired' };
  return applyPaymentResult(result, now);
}

async function reconcilePayment(payment, now) {
  const reply = await fetchPayment(payment.id);
  if (!reply) return resolveUnreceivedPayment(payment, now);
  if (reply.status === 'pending') return;

  const result = parseInput(paymentCompletedSchema, { ...reply, transactionId: payment.id });
  return applyPaymentResult(result, now);
}

export function reconcilePayments({ now }) {
  const query = collections.walletTxns
    .where('status', '==', 'pending')
    .where('createdAt', '<=', subMinutes(now, MIN_PAYMENT_AGE_MINUTES))
    .orderBy('createdAt');
  return processRecords(query, (payment) => reconcilePayment(payment, now));
}
