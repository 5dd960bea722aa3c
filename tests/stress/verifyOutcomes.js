import { isDeepStrictEqual } from 'node:util';
import { auditLedger } from '../../functions/audit/auditLedger.js';
import { collections } from '../../functions/lib/collections.js';
import { loadDocuments } from '../../functions/lib/documents.js';
import { firestore } from '../../functions/lib/firebase.js';
import { applyStep, getModelFigures } from './model.js';

async function readServerFigures(managerId) {
  const references = ['managers', 'bonds', 'wallets'].map((name) =>
    collections[name].doc(managerId),
  );
  const [manager, bond, wallet] = await loadDocuments(firestore, references);
  return {
    managerStatus: manager.status,
    bondAmount: bond.amount,
    isReleaseRequested: bond.status === 'release_requested',
    usedCapacity: bond.usedCapacity,
    pendingBalance: wallet.pendingBalance,
    availableBalance: wallet.availableBalance,
  };
}

function listPermutations(items) {
  if (items.length <= 1) return [items];
  return items.flatMap((item, index) =>
    listPermutations(items.toSpliced(index, 1)).map((rest) => [item, ...rest]),
  );
}

function predictOutcomes(initialModel, outcomes) {
  const model = structuredClone(initialModel);
  const isConsistent = outcomes.every(
    ({ step, result, isAccepted }) => applyStep(model, step, result) === isAccepted,
  );
  return { model, isConsistent, figures: getModelFigures(model) };
}

/**
 * Throws unless the audit is clean and some serial order of `outcomes` gives the server's replies
 * and figures. Returns each model state that does, since a later step may tell them apart.
 */
export async function verifyOutcomes({ managerId, candidateModels }, outcomes) {
  const [actual, differences] = await Promise.all([
    readServerFigures(managerId),
    auditLedger(managerId),
  ]);
  const predictions = candidateModels.flatMap((model) =>
    listPermutations(outcomes).map((order) => predictOutcomes(model, order)),
  );
  const models = predictions
    .filter(({ isConsistent, figures }) => isConsistent && isDeepStrictEqual(figures, actual))
    .map(({ model }) => model);

  if (models.length === 0 || differences.length > 0) {
    const expected = predictions.map(({ isConsistent, figures }) => ({ isConsistent, ...figures }));
    const report = { outcomes, expected, actual, differences };
    throw new Error(`server and model differ: ${JSON.stringify(report, null, 2)}`);
  }
  return models.filter(
    (model, index) => !models.slice(0, index).some((other) => isDeepStrictEqual(other, model)),
  );
}
