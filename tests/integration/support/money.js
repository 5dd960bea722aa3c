import { randomUUID } from 'node:crypto';
import { addHours, addMinutes } from 'date-fns';
import { callAction, listRecords, readRecord, sendEvent } from '../../../dev/server.js';
import { requestBondReleaseAction } from '../../../functions/bonds/releaseBond.js';
import { matureEarnings } from '../../../functions/earnings/matureEarnings.js';
import { reconcilePayments } from '../../../functions/payments/reconcilePayments.js';
import { linkPayoutAccountAction } from '../../../functions/wallet/linkPayoutAccount.js';
import { requestWithdrawalAction } from '../../../functions/wallet/requestWithdrawal.js';
import { updateTask } from './tasks.js';

export function linkBankAccount(managerId, overrides) {
  const account = { providerCode: 'harbour-bank', accountNumber: '0123456789', ...overrides };
  return callAction(linkPayoutAccountAction, managerId, account);
}

export async function requestWithdrawal(managerId, amount, overrides) {
  const input = { amount, ...overrides };
  const { transactionId } = await callAction(requestWithdrawalAction, managerId, input);
  return transactionId;
}

/** Sends `payment.completed` with the payment's own amount and returns the reply. */
export async function sendPaymentResult(transactionId, status, options) {
  const { amount } = await readRecord('walletTxns', transactionId);
  const data = { transactionId, status, amount: Math.abs(amount), providerRef: 'pay_1' };
  return sendEvent('payment.completed', data, options);
}

export function penalizeBond(managerId, amount, overrides) {
  return sendEvent('bond.penalized', { managerId, amount, reason: 'Lost parcel', ...overrides });
}

export async function releaseBond(managerId) {
  await callAction(requestBondReleaseAction, managerId);
  return sendEvent('bond.release_approved', { managerId });
}

/** Returns `{ taskId, sendVersion(version, status, overrides) }` for a task that is assigned now. */
export function createTaskSender(applicantId, value) {
  const task = { taskId: randomUUID(), value, assignedAt: new Date() };
  function sendVersion(version, status, overrides) {
    const updatedAt = addHours(task.assignedAt, version - 1);
    return updateTask(applicantId, { ...task, version, status, updatedAt, ...overrides });
  }
  return { taskId: task.taskId, sendVersion };
}

export function reconcileAllPayments() {
  return reconcilePayments({ now: addMinutes(new Date(), 10) });
}

export function matureAllEarnings() {
  return matureEarnings({ now: addHours(new Date(), 24 * 30) });
}

/** Credits the share of one verified task of `value`, and returns the task's sender. */
export async function creditEarning(applicantId, value) {
  const sender = createTaskSender(applicantId, value);
  await sender.sendVersion(1, 'verified');
  await matureAllEarnings();
  return sender;
}

export async function listWalletTxns(managerId, type) {
  return (await listRecords('walletTxns', managerId)).filter((record) => record.type === type);
}
