import { paymentCompletedSchema } from '@vouchline/domain/wallet';
import { subMinutes } from 'date-fns';
import { z } from 'zod';
import { collections } from '../lib/collections.js';
import { processRecords } from '../lib/pagination.js';
import { callPlatform } from '../platform/client.js';
import { applyPaymentResult } from './settlePayment.js';
import { submitPayout } from './submitPayment.js';

/** Longer than a callable can run, so that a payment's first submission has ended. */
const MIN_PAYMENT_AGE_MINUTES = 2;
const HTTP_BAD_REQUEST = 400;
const HTTP_NOT_FOUND = 404;

const replySchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('pending') }),
  paymentCompletedSchema.omit({ transactionId: true }),
]);

async function fetchPayment(transactionId) {
  try {
    return await callPlatform('GET', `/payments/${transactionId}`, { replySchema });
  } catch (error) {
    if (error.httpStatus === HTTP_NOT_FOUND) return null;
    throw error;
  }
}

function failPayment({ id: transactionId, amount }, reason, now) {
  const result = { transactionId, status: 'failed', amount: Math.abs(amount), reason };
  return applyPaymentResult(result, now);
}

/** Failing the payout instead would free its amount while a delayed request could still be paid. */
async function resubmitPayout(withdrawal, now) {
  try {
    await submitPayout(withdrawal, now);
  } catch (error) {
    if (error.httpStatus !== HTTP_BAD_REQUEST) throw error;
    // The request is invalid and the platform has no record of it, so no copy can be paid.
    await failPayment(withdrawal, 'payment_declined', now);
  }
}

async function reconcilePayment(payment, now) {
  const reply = await fetchPayment(payment.id);
  if (reply?.status === 'pending') return;
  if (reply) return applyPaymentResult({ ...reply, transactionId: payment.id }, now);

  return payment.type === 'withdrawal'
    ? resubmitPayout(payment, now)
    : failPayment(payment, 'checkout_expired', now);
}

export function reconcilePayments({ now }) {
  const query = collections.walletTxns
    .where('status', '==', 'pending')
    .where('createdAt', '<=', subMinutes(now, MIN_PAYMENT_AGE_MINUTES))
    .orderBy('createdAt');
  return processRecords(query, (payment) => reconcilePayment(payment, now));
}
