import { findTopUpViolation, getTopUpLimits, isBondFunded } from '@vouchline/domain/bonds';
import { paymentRequestSchema } from '@vouchline/domain/wallet';
import { collections } from '../lib/collections.js';
import { loadDocument } from '../lib/documents.js';
import { PreconditionError } from '../lib/errors.js';
import { auth, firestore } from '../lib/firebase.js';
import { PLATFORM_API_TOKEN } from '../lib/params.js';
import { loadCluster } from '../managers/cluster.js';
import { submitCheckout } from '../payments/submitPayment.js';
import { createWalletTxn } from '../wallet/ledger.js';

async function assertEmailConfirmed({ managerId }) {
  const user = await auth.getUser(managerId);
  const hasPassword = user.providerData.some(({ providerId }) => providerId === 'password');
  if (hasPassword && !user.emailVerified) throw new PreconditionError('email_not_confirmed');
}

async function createTopUp({ transaction, managerId, input: { amount }, now }) {
  const cluster = await loadCluster(transaction, managerId);

  const violation = findTopUpViolation(cluster, amount);
  if (violation) throw new PreconditionError(violation, { amount, ...getTopUpLimits(cluster) });

  const canOpenBond = !isBondFunded(cluster.bond);
  const topUp = { managerId, type: 'bond_topup', amount, status: 'pending', canOpenBond };
  return { transactionId: createWalletTxn(transaction, topUp, now) };
}

async function openCheckout({ result: { transactionId }, now }) {
  const topUp = await loadDocument(firestore, collections.walletTxns.doc(transactionId));
  const checkoutUrl = topUp.checkoutUrl ?? (await submitCheckout(topUp, now));
  if (!checkoutUrl) throw new PreconditionError('checkout_failed', { transactionId });
  return { transactionId, checkoutUrl };
}

export const startBondCheckoutAction = {
  name: 'startBondCheckout',
  schema: paymentRequestSchema,
  secrets: [PLATFORM_API_TOKEN],
  prepare: assertEmailConfirmed,
  transact: createTopUp,
  afterCommit: openCheckout,
};
