// A planner turns random `choices` into concrete steps, using the state that the model has reached.
import { randomUUID } from 'node:crypto';
import { addHours, subSeconds } from 'date-fns';
import { PLATFORM_CONFIG } from '../../dev/environment.js';
import { createPendingRequest } from '../integration/support/members.js';
import { getModelFigures, listActiveMembers, listLiveTaskIds } from './model.js';

const REASON = 'Decided by the model test';

function createStep(kind, name, input = {}) {
  return { kind, name, key: randomUUID(), input };
}

/** Returns the steps of `plan(item)` for the chosen item, or none if `items` is empty. */
function planForItem(items, { index }, plan) {
  return items.length > 0 ? plan(items[index % items.length]) : [];
}

function getPercentage(amount, { percent }) {
  return Math.max(1, Math.floor((amount * percent) / 100));
}

/** An event that is not delivered now is delivered out of order later, or is lost. */
function emitEvent(context, name, input, { isDelivered }) {
  const step = createStep('event', name, input);
  (isDelivered ? context.sentSteps : context.delayedSteps).push(step);
  return isDelivered ? [step] : [];
}

function emitTaskVersion(context, task, choices) {
  task.version += 1;
  const update = { ...task, status: choices.taskStatus, updatedAt: context.now };
  return emitEvent(context, 'task.updated', update, choices);
}

function planStatusChange(name) {
  return ({ model }, choices) =>
    planForItem(Object.keys(model.members), choices, (memberId) => [
      createStep('action', name, { memberId, reason: REASON }),
    ]);
}

function listPlatformPayments({ simulator, managerId }) {
  return simulator.payments.listPayments({ managerId });
}

function toPaymentResult({ transactionId, status, amount, providerRef }) {
  return { transactionId, status, amount, providerRef };
}

function planMaturation(context, hourCount) {
  context.now = addHours(context.now, hourCount);
  return [createStep('job', 'matureEarnings', { now: context.now })];
}

export const PLANNERS = {
  startTopUp(context, choices) {
    const amount = getPercentage(2 * PLATFORM_CONFIG.minimumBond, choices);
    return [createStep('action', 'startBondCheckout', { amount })];
  },
  requestWithdrawal({ model }, choices) {
    const { availableBalance } = getModelFigures(model);
    if (availableBalance === 0) return [];
    const amount = getPercentage(availableBalance, choices);
    return [createStep('action', 'requestWithdrawal', { amount })];
  },
  completePayment(context, choices) {
    const payments = listPlatformPayments(context).filter(({ status }) => status === 'pending');
    return planForItem(payments, choices, async (payment) => {
      const result = choices.percent > 25 ? 'succeeded' : 'declined';
      await context.simulator.payments.completePayment(payment.transactionId, result);
      return emitEvent(context, 'payment.completed', toPaymentResult(payment), choices);
    });
  },
  reportFailedAttempt(context, choices) {
    return planForItem(listPlatformPayments(context).slice(-3), choices, (payment) => {
      const result = { ...toPaymentResult(payment), status: 'failed' };
      return emitEvent(context, 'payment.completed', result, choices);
    });
  },
  async approveRequest({ model, managerId, now }, { index }) {
    if (model.managerStatus === 'pending_bond') return [];
    const role = index % 2 === 0 ? 'agent' : 'rider';
    const request = await createPendingRequest(managerId, { role, now });
    return [createStep('action', 'approveRequest', request)];
  },
  suspendMember: planStatusChange('suspendMember'),
  reinstateMember: planStatusChange('reinstateMember'),
  removeMember: planStatusChange('removeMember'),
  createTask(context, choices) {
    return planForItem(listActiveMembers(context.model), choices, ({ applicantId }) => {
      const assignedAt = subSeconds(context.now, 1);
      const task = { taskId: randomUUID(), version: 0, title: 'Delivery', value: choices.value };
      context.tasks.push(Object.assign(task, { applicantId, assignedAt }));
      return emitTaskVersion(context, task, choices);
    });
  },
  updateTask(context, choices) {
    return planForItem(context.tasks.slice(-6), choices, (task) => {
      if (choices.percent < 30) task.value = choices.value;
      return emitTaskVersion(context, task, choices);
    });
  },
  penalizeBond(context, choices) {
    const amount = getPercentage(context.model.bondAmount, choices);
    const penalty = { managerId: context.managerId, amount, reason: REASON };
    return emitEvent(context, 'bond.penalized', penalty, choices);
  },
  /** Resolves each blocker first; random operations alone would almost never allow a release. */
  requestRelease(context, choices) {
    const suspensions = listActiveMembers(context.model).map(({ memberId }) =>
      createStep('action', 'suspendMember', { memberId, reason: REASON }),
    );
    const liveTaskIds = listLiveTaskIds(context.model);
    const cancellations = context.tasks
      .filter(({ taskId }) => liveTaskIds.includes(taskId))
      .flatMap((task) => emitTaskVersion(context, task, { ...choices, taskStatus: 'cancelled' }));
    const request = createStep('action', 'requestBondRelease');
    const approvals = choices.percent > 70 ? PLANNERS.approveRelease(context, choices) : [];
    const maturations = planMaturation(context, 72);
    return [...suspensions, ...cancellations, ...maturations, request, ...approvals];
  },
  cancelRelease: () => [createStep('action', 'cancelBondRelease')],
  approveRelease(context, choices) {
    return emitEvent(context, 'bond.release_approved', { managerId: context.managerId }, choices);
  },
  deliverDelayedEvent({ delayedSteps, sentSteps }, choices) {
    return planForItem(delayedSteps, choices, (step) => {
      sentSteps.push(...delayedSteps.splice(delayedSteps.indexOf(step), 1));
      return [step];
    });
  },
  repeatStep({ sentSteps }, choices) {
    return planForItem(sentSteps, choices, (step) => {
      // These events carry their own identity, so the platform may resend them under a new id.
      const hasIdentity = ['payment.completed', 'task.updated'].includes(step.name);
      return [hasIdentity && choices.percent > 50 ? { ...step, key: randomUUID() } : step];
    });
  },
  matureEarnings: (context, { percent }) => planMaturation(context, percent),
  reconcilePayments(context) {
    const settledPayments = listPlatformPayments(context).filter(
      ({ status }) => status !== 'pending',
    );
    const results = settledPayments.map(toPaymentResult);
    return [createStep('job', 'reconcilePayments', { results, now: context.now })];
  },
};
