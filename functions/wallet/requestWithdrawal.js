import {
  findWithdrawalViolation,
  getWithdrawalLimits,
  paymentRequestSchema,
} from '@vouchline/domain/wallet';
import { logger } from 'firebase-functions';
import { collections } from '../lib/collections.js';
import { loadDocument } from '../lib/documents.js';
import { PreconditionError } from '../lib/errors.js';
import { firestore } from '../lib/firebase.js';
import { PLATFORM_API_TOKEN } from '../lib/params.js';
import { loadCluster } from '../managers/cluster.js';
import { submitPayout } from '../payments/submitPayment.js';
import { PlatformError } from '../platform/client.js';
import { createWalletTxn, recordTxnActivity, updateWallet } from './ledger.js';

async function reserveWithdrawal({ transaction, managerId, input: { amount }, now }) {
  const { bond, config } = await loadCluster(transaction, managerId);
  const wallet = await loadDocument(transaction, collections.wallets.doc(managerId));

  const violation = findWithdrawalViolation({ wallet, bond, config }, amount);
  if (violation) {
    const limits = getWithdrawalLimits({ wallet, bond, config });
    throw new PreconditionError(violation, { amount, ...limits });
  }

  const { maskedNumber } = wallet.payoutAccount;
  const withdrawal = { managerId, type: 'withdrawal', amount: -amount, maskedNumber };
  const id = createWalletTxn(transaction, { ...withdrawal, status: 'pending' }, now);
  const pendingWithdrawal = { transactionId: id, amount };
  updateWallet(transaction, managerId, { availableBalance: -amount }, { pendingWithdrawal });
  const activity = { type: 'withdrawal_requested', params: { maskedNumber } };
  recordTxnActivity(transaction, { ...withdrawal, id }, activity, now);
  return { transactionId: id };
}

async function startPayout({ result, now }) {
  const { transactionId } = result;
  const withdrawal = await loadDocument(firestore, collections.walletTxns.doc(transactionId));
  try {
    await submitPayout(withdrawal, now);
  } catch (error) {
    if (!(error instanceof PlatformError)) throw error;
    // The amount is reserved, and `reconcilePayments` completes the payout.
    logger.warn(`payout transactionId=${transactionId} is unconfirmed: ${error.message}`);
  }
  return result;
}

export const requestWithdrawalAction = {
  name: 'requestWithdrawal',
  schema: paymentRequestSchema,
  secrets: [PLATFORM_API_TOKEN],
  transact: reserveWithdrawal,
  afterCommit: startPayout,
};
