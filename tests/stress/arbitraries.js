import * as fc from 'fast-check';

const SINGLE_STEP_WEIGHTS = {
  startTopUp: 5,
  requestWithdrawal: 10,
  completePayment: 20,
  reportFailedAttempt: 2,
  approveRequest: 7,
  suspendMember: 2,
  reinstateMember: 2,
  removeMember: 1,
  createTask: 16,
  updateTask: 14,
  penalizeBond: 3,
  cancelRelease: 1,
  approveRelease: 4,
  deliverDelayedEvent: 9,
  repeatStep: 9,
  matureEarnings: 7,
};

/** These are not atomic, so no order of whole steps describes a concurrent run of them. */
const SEQUENTIAL_WEIGHTS = { ...SINGLE_STEP_WEIGHTS, requestRelease: 2, reconcilePayments: 3 };

function createWeightedArbitrary(entries) {
  return fc.oneof(...entries.map(([value, weight]) => ({ arbitrary: fc.constant(value), weight })));
}

function createFlagArbitrary(truePercent) {
  return createWeightedArbitrary([
    [false, 100 - truePercent],
    [true, truePercent],
  ]);
}

const TASK_STATUS_WEIGHTS = {
  verified: 10,
  rejected: 3,
  assigned: 1,
  in_progress: 1,
  proof_submitted: 1,
  cancelled: 1,
};

function createOperationArbitrary(weights) {
  return fc.record({
    name: createWeightedArbitrary(Object.entries(weights)),
    index: fc.nat(1000),
    percent: fc.oneof({ arbitrary: fc.integer({ min: 1, max: 120 }), weight: 6 }, fc.constant(100)),
    value: fc.integer({ min: 1, max: 20_000_000 }),
    taskStatus: createWeightedArbitrary(Object.entries(TASK_STATUS_WEIGHTS)),
    isDelivered: createFlagArbitrary(75),
  });
}

function createBatchArbitrary(weights, operationCount, copyCount) {
  const length = { minLength: operationCount, maxLength: operationCount };
  return fc.record({
    operations: fc.array(createOperationArbitrary(weights), length),
    copyCount: fc.constant(copyCount),
    isConcurrent: fc.constant(operationCount * copyCount > 1),
    isReplyLost: createFlagArbitrary(15),
  });
}

/** A scenario is a list of batches. A concurrent batch is three operations, or one sent twice. */
export function createScenarioArbitrary({ batchCount, concurrentPercent }) {
  const batchArbitrary = fc.oneof(
    {
      arbitrary: createBatchArbitrary(SEQUENTIAL_WEIGHTS, 1, 1),
      weight: 2 * (100 - concurrentPercent),
    },
    { arbitrary: createBatchArbitrary(SINGLE_STEP_WEIGHTS, 3, 1), weight: concurrentPercent },
    { arbitrary: createBatchArbitrary(SINGLE_STEP_WEIGHTS, 1, 2), weight: concurrentPercent },
  );
  return fc.noBias(fc.array(batchArbitrary, { minLength: batchCount, maxLength: batchCount }));
}
