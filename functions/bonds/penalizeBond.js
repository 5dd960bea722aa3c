import { bondPenalizedSchema } from '@vouchline/domain/bonds';
import { toRecord } from '@vouchline/domain/timestamps';
import { collections } from '../lib/collections.js';
import { NotFoundError, PreconditionError } from '../lib/errors.js';
import { loadCluster } from '../managers/cluster.js';
import { createWalletTxn, recordTxnActivity } from '../wallet/ledger.js';
import { restrictIfOverCapacity } from './restriction.js';
import { buildStatusChange, updateBond } from './updateBond.js';

async function loadMember(transaction, { managerId, applicantId }) {
  const query = collections.members
    .where('managerId', '==', managerId)
    .where('applicantId', '==', applicantId);
  const [snapshot] = (await transaction.get(query.limit(1))).docs;
  if (!snapshot) throw new NotFoundError(`members?applicantId=${applicantId}`);
  return toRecord(snapshot);
}

async function penalizeBond({ transaction, data, now }) {
  const { managerId, reason } = data;
  const { manager, bond } = await loadCluster(transaction, managerId);
  const member = data.applicantId ? await loadMember(transaction, data) : null;
  if (bond.amount === 0) throw new PreconditionError('bond_not_funded', { status: bond.status });

  const amount = Math.min(data.amount, bond.amount);
  const penalty = {
    managerId,
    type: 'penalty',
    amount: -amount,
    reason,
    memberId: member?.id ?? null,
    memberName: member?.name ?? null,
  };
  const id = createWalletTxn(transaction, penalty, now);
  const activity = { type: 'bond_penalized', params: { reason, name: penalty.memberName } };
  recordTxnActivity(transaction, { ...penalty, id }, activity, now);

  const changes = { amount: bond.amount - amount, ...buildStatusChange(bond, 'forfeited_partial') };
  const updatedBond = updateBond(transaction, bond, changes, now);
  restrictIfOverCapacity(transaction, { manager, bond: updatedBond }, now);
  return { transactionId: id, amount };
}

export const bondPenalizedHandler = { schema: bondPenalizedSchema, transact: penalizeBond };
