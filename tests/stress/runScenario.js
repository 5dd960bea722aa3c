import { addMinutes } from 'date-fns';
import * as fc from 'fast-check';
import { auth } from '../../functions/lib/firebase.js';
import { createUnfundedManager } from '../integration/support/managers.js';
import { linkBankAccount } from '../integration/support/money.js';
import { createScenarioArbitrary } from './arbitraries.js';
import { executeSteps } from './executeSteps.js';
import { createModel } from './model.js';
import { PLANNERS } from './operations.js';
import { verifyOutcomes } from './verifyOutcomes.js';

/** Shortly before a week and a month end, so that period totals cross both. */
const START_TIME = new Date('2026-03-27T09:00:00Z');
const BATCH_INTERVAL_MINUTES = 5;

function createFixedBatch(name) {
  const operation = { name, index: 0, percent: 100, isDelivered: true };
  return { operations: [operation], copyCount: 1, isConcurrent: false, isReplyLost: false };
}

const OPENING_BATCHES = ['startTopUp', 'completePayment', 'approveRequest'].map(createFixedBatch);
const CLOSING_BATCHES = ['reconcilePayments', 'matureEarnings'].map(createFixedBatch);

async function runSteps(context, steps, isReplyLost) {
  const outcomes = await executeSteps(context, steps, isReplyLost);
  context.candidateModels = await verifyOutcomes(context, outcomes);
  [context.model] = context.candidateModels;

  for (const { step, isAccepted } of outcomes) {
    if (isAccepted && step.kind === 'action') context.sentSteps.push(step);
    context.log.push({ name: step.name, isAccepted, isConcurrent: steps.length > 1 });
  }
}

async function runBatch(context, { operations, copyCount, isConcurrent, isReplyLost }) {
  context.now = addMinutes(context.now, BATCH_INTERVAL_MINUTES);
  const steps = [];
  for (const choices of operations) steps.push(...(await PLANNERS[choices.name](context, choices)));
  if (steps.length === 0) return;

  if (isConcurrent) return runSteps(context, Array(copyCount).fill(steps).flat(), isReplyLost);
  for (const step of steps) await runSteps(context, [step], isReplyLost);
}

/** Throws unless the platform holds exactly the payments that the server accepted. */
function verifyPlatformPayments({ simulator, managerId, model }) {
  const actualCount = simulator.payments.listPayments({ managerId }).length;
  const expectedCount = Object.keys(model.payments).length;
  if (actualCount !== expectedCount) {
    throw new Error(`platform paymentCount=${actualCount} differs from expected=${expectedCount}`);
  }
}

async function runBatches(simulator, batches, log) {
  const managerId = await createUnfundedManager();
  await linkBankAccount(managerId);
  const model = createModel();
  const queues = { tasks: [], sentSteps: [], delayedSteps: [], candidateModels: [model] };
  const context = { simulator, managerId, model, now: START_TIME, log, ...queues };
  try {
    for (const batch of [...OPENING_BATCHES, ...batches, ...CLOSING_BATCHES]) {
      await runBatch(context, batch);
    }
    verifyPlatformPayments(context);
  } finally {
    await auth.deleteUser(managerId);
  }
}

/**
 * Runs the scenario of `seed` for a new manager and verifies the server after every step. Returns
 * `{ name, isAccepted, isConcurrent }` for each step. The platform must be configured.
 */
export async function runScenario({ simulator, seed, ...size }) {
  const log = [];
  const property = fc.asyncProperty(createScenarioArbitrary(size), (batches) =>
    runBatches(simulator, batches, log),
  );
  // Shrinking would replay the scenario hundreds of times; the error shows the failing step.
  const { failed, errorInstance } = await fc.check(property, {
    seed,
    numRuns: 1,
    endOnFailure: true,
  });
  if (failed) throw new Error(`scenario seed=${seed} step=${log.length}: ${errorInstance.stack}`);
  return log;
}
