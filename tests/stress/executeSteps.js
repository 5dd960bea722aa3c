import { callAction, sendEvent } from '../../dev/server.js';
import {
  cancelBondReleaseAction,
  requestBondReleaseAction,
} from '../../functions/bonds/releaseBond.js';
import { startBondCheckoutAction } from '../../functions/bonds/startBondCheckout.js';
import { matureEarnings } from '../../functions/earnings/matureEarnings.js';
import { PreconditionError } from '../../functions/lib/errors.js';
import {
  reinstateMemberAction,
  removeMemberAction,
  suspendMemberAction,
} from '../../functions/members/changeMemberStatus.js';
import { reconcilePayments } from '../../functions/payments/reconcilePayments.js';
import { PlatformError } from '../../functions/platform/client.js';
import { approveRequestAction } from '../../functions/requests/approveRequest.js';
import { requestWithdrawalAction } from '../../functions/wallet/requestWithdrawal.js';

const GRPC_ABORTED = 10;
const JOBS = { matureEarnings, reconcilePayments };
const ACTIONS = [
  approveRequestAction,
  cancelBondReleaseAction,
  reinstateMemberAction,
  removeMemberAction,
  requestBondReleaseAction,
  requestWithdrawalAction,
  startBondCheckoutAction,
  suspendMemberAction,
];

const EXECUTORS = {
  async action({ name, key, input }, { managerId, now }) {
    const action = ACTIONS.find((candidate) => candidate.name === name);
    try {
      const result = await callAction(action, managerId, { ...input, idempotencyKey: key }, now);
      return { isAccepted: true, result };
    } catch (error) {
      if (!(error instanceof PreconditionError)) throw error;
      return { isAccepted: false, result: error.details };
    }
  },
  async event({ name, key, input }, { now }) {
    const { status, body } = await sendEvent(name, input, { eventId: key, now });
    if (status === 200 || status === 409) return { isAccepted: status === 200, result: body };
    throw new Error(`event type=${name} status=${status} body=${JSON.stringify(body)}`);
  },
  async job({ name, input }) {
    await JOBS[name]({ now: input.now });
    return { isAccepted: true, result: {} };
  },
};

function isRetryable(error) {
  if (error instanceof AggregateError) return error.errors.every(isRetryable);
  // The emulator closes a transaction on a lock timeout, with an error that the SDK does not retry.
  const isClosedByEmulator = error.message.includes('Transaction is invalid or closed');
  return error instanceof PlatformError || error.code === GRPC_ABORTED || isClosedByEmulator;
}

/**
 * Runs `steps` concurrently and returns `{ step, isAccepted, result }` for each. As the app and the
 * platform do, it repeats a step with the same key after a lost reply or an aborted transaction.
 */
export async function executeSteps(context, steps, isReplyLost) {
  const { simulator, managerId } = context;
  const executeStep = (step) => EXECUTORS[step.kind](step, context);

  // The scenario delivers each webhook itself, so the simulator sends none.
  simulator.payments.setControls(managerId, { isWebhookLost: true, isReplyLost });
  const attempts = await Promise.allSettled(steps.map(executeStep));
  simulator.payments.setControls(managerId, { isWebhookLost: true });

  const outcomes = [];
  for (const [index, { value, reason }] of attempts.entries()) {
    if (reason && !isRetryable(reason)) throw reason;
    outcomes.push({ step: steps[index], ...(value ?? (await executeStep(steps[index]))) });
  }
  return outcomes;
}
