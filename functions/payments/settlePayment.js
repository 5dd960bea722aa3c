import { paymentCompletedSchema } from '@vouchline/domain/wallet';
import { settleTopUp } from '../bonds/settleTopUp.js';
import { allocatePayouts } from '../earnings/allocatePayouts.js';
import { collections } from '../lib/collections.js';
import { loadDocument } from '../lib/documents.js';
import { NotFoundError, PreconditionError } from '../lib/errors.js';
import { firestore } from '../lib/firebase.js';
import { settleWithdrawal } from '../wallet/settleWithdrawal.js';

const SETTLEMENT_FUNCTIONS = { bond_topup: settleTopUp, withdrawal: settleWithdrawal };

/** A status only moves up, so repeated and reordered results converge. */
const STATUS_RANKS = { pending: 0, failed: 1, succeeded: 2 };

async function settlePayment({ transaction, data, now }) {
  const reference = collections.walletTxns.doc(data.transactionId);
  const payment = await loadDocument(transaction, reference);
  const settle = SETTLEMENT_FUNCTIONS[payment.type];
  if (!settle) throw new NotFoundError(reference.path);

  const expectedAmount = Math.abs(payment.amount);
  if (data.amount !== expectedAmount) {
    throw new PreconditionError('amount_mismatch', { amount: data.amount, expectedAmount });
  }
  if (STATUS_RANKS[data.status] <= STATUS_RANKS[payment.status]) return { status: payment.status };

  const result = {
    status: data.status,
    reason: data.status === 'failed' ? data.reason || 'payment_declined' : null,
    providerRef: data.providerRef ?? payment.providerRef,
  };
  await settle(transaction, payment, result, now);
  transaction.update(reference, { ...result, settledAt: now });
  return { status: result.status };
}

async function allocateSettledPayout({ data }) {
  const payment = await loadDocument(firestore, collections.walletTxns.doc(data.transactionId));
  if (payment.type === 'withdrawal') await allocatePayouts(payment.managerId);
}

/** Applies a result that the server has fetched; `data` is as in `payment.completed`. */
export async function applyPaymentResult(data, now) {
  await firestore.runTransaction((transaction) => settlePayment({ transaction, data, now }));
  await allocateSettledPayout({ data });
}

export const paymentCompletedHandler = {
  schema: paymentCompletedSchema,
  transact: settlePayment,
  afterCommit: allocateSettledPayout,
};
