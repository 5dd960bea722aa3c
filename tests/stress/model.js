// An in-memory statement of the money rules. It imports no server code, so the two can disagree.
import { PLATFORM_CONFIG } from '../../dev/environment.js';

const HOLD_MS = 72 * 60 * 60 * 1000;
const LIVE_STATUSES = ['assigned', 'in_progress', 'proof_submitted'];

const sumNumbers = (numbers) => numbers.reduce((total, number) => total + number, 0);

export function createModel() {
  return {
    managerStatus: 'pending_bond',
    bondAmount: 0,
    isReleaseRequested: false,
    releasedAmount: 0,
    members: {},
    tasks: {},
    payments: {},
    outcomesByKey: {},
  };
}

function getEarning({ versions }) {
  const runStartIndex = versions.findLastIndex(({ status }) => status !== 'verified') + 1;
  if (runStartIndex === versions.length) return { amount: 0, verifiedTime: Infinity };

  const verifiedTime = versions[runStartIndex].updatedAt.getTime();
  return { amount: Math.floor(versions.at(-1).value / 20), verifiedTime };
}

function listWithdrawals(model) {
  return Object.values(model.payments).filter(({ isWithdrawal }) => isWithdrawal);
}

export function listLiveTaskIds({ tasks }) {
  return Object.keys(tasks).filter((id) =>
    LIVE_STATUSES.includes(tasks[id].versions.at(-1).status),
  );
}

export function listActiveMembers(model) {
  return Object.values(model.members).filter(({ status }) => status === 'active');
}

/** Returns the figures that are compared with the server's. */
export function getModelFigures(model) {
  const tasks = Object.values(model.tasks);
  const sumEarnings = (isCredited) =>
    sumNumbers(tasks.map((task) => (task.isCredited === isCredited ? getEarning(task).amount : 0)));
  const withdrawals = listWithdrawals(model).filter(({ status }) => status !== 'failed');
  return {
    managerStatus: model.managerStatus,
    bondAmount: model.bondAmount,
    isReleaseRequested: model.isReleaseRequested,
    usedCapacity: sumNumbers(listActiveMembers(model).map(({ limit }) => limit)),
    pendingBalance: sumEarnings(false),
    availableBalance:
      sumEarnings(true) +
      model.releasedAmount -
      sumNumbers(withdrawals.map(({ amount }) => amount)),
  };
}

function getFreeCapacity(model) {
  return model.bondAmount * 3 - getModelFigures(model).usedCapacity;
}

function canActivateMember(model, limit) {
  const isOpen = model.managerStatus === 'active' && !model.isReleaseRequested;
  return isOpen && limit > 0 && limit <= getFreeCapacity(model);
}

function canRelease(model) {
  const isIdle = listActiveMembers(model).length === 0 && listLiveTaskIds(model).length === 0;
  return isIdle && getModelFigures(model).pendingBalance === 0;
}

function creditTopUp(model, { amount, isOpening }) {
  if (model.managerStatus === 'pending_bond' && !isOpening) {
    model.releasedAmount += amount;
    return;
  }
  model.bondAmount += amount;
  if (getFreeCapacity(model) >= 0) model.managerStatus = 'active';
}

function completePayment(model, { transactionId, status }) {
  const payment = model.payments[transactionId];
  if (payment.status === 'succeeded') return true;

  payment.status = status;
  if (status === 'succeeded' && !payment.isWithdrawal) creditTopUp(model, payment);
  return true;
}

function changeMemberStatus(model, { memberId }, status) {
  const member = model.members[memberId];
  if (member.status === 'removed' || member.status === status) return false;
  if (status === 'active' && !canActivateMember(model, member.limit)) return false;
  member.status = status;
  return true;
}

/** Each transition changes the model and returns whether the step is accepted. */
const TRANSITIONS = {
  startBondCheckout(model, { amount }, { transactionId }) {
    const isOpening = model.managerStatus === 'pending_bond';
    if (model.isReleaseRequested) return false;
    if (isOpening && amount < PLATFORM_CONFIG.minimumBond) return false;
    model.payments[transactionId] = { amount, isOpening, status: 'pending' };
    return true;
  },
  requestWithdrawal(model, { amount }, { transactionId }) {
    const { availableBalance } = getModelFigures(model);
    const isFinalBalance = model.bondAmount === 0 && amount === availableBalance;
    if (listWithdrawals(model).some(({ status }) => status === 'pending')) return false;
    if (amount > availableBalance) return false;
    if (amount < PLATFORM_CONFIG.minimumPayout && !isFinalBalance) return false;
    model.payments[transactionId] = { amount, isWithdrawal: true, status: 'pending' };
    return true;
  },
  approveRequest(model, { applicantId }, { memberId }) {
    const limit = Math.floor(model.bondAmount / 5);
    if (!canActivateMember(model, limit)) return false;
    model.members[memberId] = { memberId, applicantId, limit, status: 'active' };
    return true;
  },
  suspendMember: (model, input) => changeMemberStatus(model, input, 'suspended'),
  reinstateMember: (model, input) => changeMemberStatus(model, input, 'active'),
  removeMember: (model, input) => changeMemberStatus(model, input, 'removed'),
  requestBondRelease(model) {
    if (model.isReleaseRequested || model.bondAmount === 0 || !canRelease(model)) return false;
    model.isReleaseRequested = true;
    return true;
  },
  cancelBondRelease(model) {
    if (!model.isReleaseRequested) return false;
    model.isReleaseRequested = false;
    return true;
  },
  'bond.release_approved'(model) {
    if (!model.isReleaseRequested || !canRelease(model)) return false;
    model.releasedAmount += model.bondAmount;
    Object.assign(model, { bondAmount: 0, isReleaseRequested: false });
    model.managerStatus = 'pending_bond';
    return true;
  },
  'bond.penalized'(model, { amount }) {
    if (model.bondAmount === 0) return false;
    model.bondAmount = Math.max(0, model.bondAmount - amount);
    if (getFreeCapacity(model) < 0) model.managerStatus = 'restricted';
    return true;
  },
  'payment.completed': completePayment,
  'task.updated'(model, update) {
    model.tasks[update.taskId] ??= { versions: [], isCredited: false };
    const task = model.tasks[update.taskId];
    const previousTime = getEarning(task).verifiedTime;
    const otherVersions = task.versions.filter(({ version }) => version !== update.version);
    task.versions = [...otherVersions, update].sort(
      (first, second) => first.version - second.version,
    );
    if (getEarning(task).verifiedTime > previousTime) task.isCredited = false;
    return true;
  },
  matureEarnings(model, { now }) {
    for (const task of Object.values(model.tasks)) {
      if (getEarning(task).verifiedTime + HOLD_MS <= now) task.isCredited = true;
    }
    return true;
  },
  reconcilePayments(model, { results }) {
    const pendingResults = results.filter(
      ({ transactionId }) => model.payments[transactionId].status === 'pending',
    );
    return pendingResults.every((result) => completePayment(model, result));
  },
};

/** Returns whether `step` is accepted. `result` supplies the ids that the server generated. */
export function applyStep(model, { kind, name, key, input }, result) {
  if (key in model.outcomesByKey) return model.outcomesByKey[key];

  const isAccepted = TRANSITIONS[name](model, input, result);
  // A refused event is remembered; a refused action can be tried again with its key.
  if (isAccepted || kind === 'event') model.outcomesByKey[key] = isAccepted;
  return isAccepted;
}
