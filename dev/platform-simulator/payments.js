import { randomBytes } from 'node:crypto';
import { formatMoney } from '@vouchline/domain/money';
import { addMinutes } from 'date-fns';

const CHECKOUT_VALIDITY_MINUTES = 15;

const DEFAULT_CONTROLS = {
  result: 'succeeded',
  isDelayed: false,
  isWebhookLost: false,
  isReplyLost: false,
};

const OUTCOMES = {
  succeeded: { status: 'succeeded', reason: null },
  declined: { status: 'failed', reason: 'payment_declined' },
  expired: { status: 'failed', reason: 'checkout_expired' },
};

/** The platform's wallet. A payment's `kind` is `checkout` or `payout`. */
export function createPayments(sendEvent) {
  const paymentsById = new Map();
  const controlsByManagerId = new Map();

  function getControls(managerId) {
    return controlsByManagerId.get(managerId) ?? DEFAULT_CONTROLS;
  }

  /** Replaces the manager's controls; an omitted control returns to its default. */
  function setControls(managerId, controls = {}) {
    controlsByManagerId.set(managerId, { ...DEFAULT_CONTROLS, ...controls });
  }

  function findPayment(transactionId) {
    return paymentsById.get(transactionId);
  }

  function listPayments({ managerId, kind } = {}) {
    return [...paymentsById.values()]
      .filter((payment) => !managerId || payment.managerId === managerId)
      .filter((payment) => !kind || payment.kind === kind);
  }

  function createPayment(kind, request) {
    const payment = {
      ...request,
      kind,
      amountText: formatMoney(request.amount, { currency: request.currency, language: 'en' }),
      providerRef: `pay_${randomBytes(8).toString('hex')}`,
      status: 'pending',
      reason: null,
      heldResult: null,
      createdAt: new Date(),
    };
    paymentsById.set(payment.transactionId, payment);
    return payment;
  }

  async function settlePayment(payment, result) {
    Object.assign(payment, OUTCOMES[result], { heldResult: null });
    if (getControls(payment.managerId).isWebhookLost) return null;

    const { transactionId, status, amount, providerRef, reason } = payment;
    const data = { transactionId, status, amount, providerRef, ...(reason && { reason }) };
    return sendEvent('payment.completed', data);
  }

  /** Returns the server's reply to `payment.completed`, or null if no event was sent. */
  async function completePayment(transactionId, result) {
    const payment = findPayment(transactionId);
    if (!payment) throw new Error(`payment transactionId=${transactionId} does not exist`);
    if (payment.status !== 'pending' || payment.heldResult) return null;

    const controls = getControls(payment.managerId);
    const controlledResult = controls.result === 'succeeded' ? 'succeeded' : 'declined';
    if (!controls.isDelayed) return settlePayment(payment, result ?? controlledResult);

    payment.heldResult = result ?? controlledResult;
    return null;
  }

  async function releasePayments(managerId) {
    for (const payment of listPayments({ managerId })) {
      if (payment.heldResult) await settlePayment(payment, payment.heldResult);
    }
  }

  async function expireCheckouts({ now }) {
    for (const payment of listPayments({ kind: 'checkout' })) {
      const isUnpaid = payment.status === 'pending' && !payment.heldResult;
      const expiresAt = addMinutes(payment.createdAt, CHECKOUT_VALIDITY_MINUTES);
      if (isUnpaid && now >= expiresAt) await settlePayment(payment, 'expired');
    }
  }

  return {
    getControls,
    setControls,
    findPayment,
    listPayments,
    createPayment,
    completePayment,
    releasePayments,
    expireCheckouts,
  };
}
