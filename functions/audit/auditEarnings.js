import {
  getCreditedAmount,
  getUnallocatedPayoutAmount,
  selectCoveredEntries,
} from '@vouchline/domain/earnings';
import { applyRate } from '@vouchline/domain/money';
import { compareFields, groupRecords, sumField, sumWalletTxns } from './differences.js';

function auditEntry(earning, task, walletTxns = []) {
  const derivedFields = {
    isReversed: earning.status === 'reversed',
    creditedAmount: getCreditedAmount(earning),
  };
  const expected = {
    taskValue: task.verifiedValue,
    amount: applyRate(earning.taskValue, earning.shareRate),
    isReversed: task.status !== 'verified',
    creditedAmount: sumField(walletTxns, 'amount'),
  };
  return compareFields('earnings', { ...earning, ...derivedFields }, expected);
}

/** Checks each entry against its task and against its credits and reversals. */
export function auditEntries({ earnings, tasks, walletTxns }) {
  const earningsById = new Map(earnings.map((earning) => [earning.id, earning]));
  const verifiedTasksById = new Map(
    tasks.filter(({ verifiedAt }) => verifiedAt).map((task) => [task.id, task]),
  );
  const earningTxns = walletTxns.filter(({ taskId }) => taskId);
  const walletTxnsByTaskId = groupRecords(earningTxns, ({ taskId }) => taskId);
  const ids = [...earningsById.keys(), ...verifiedTasksById.keys(), ...walletTxnsByTaskId.keys()];

  return [...new Set(ids)].flatMap((id) => {
    const earning = earningsById.get(id);
    const task = verifiedTasksById.get(id);
    if (earning && task) return auditEntry(earning, task, walletTxnsByTaskId.get(id));
    return compareFields('earnings', { id, exists: Boolean(earning) }, { exists: !earning });
  });
}

/** Checks that payouts cover every withdrawn entry, and no entry that is still available. */
export function auditPayoutAllocation({ wallet, earnings, walletTxns }) {
  const { available = [], withdrawn = [] } = Object.fromEntries(
    groupRecords(earnings, ({ status }) => status),
  );
  const payoutTotal = Math.abs(sumWalletTxns(walletTxns, 'withdrawal'));
  const uncoveredWithdrawnAmount = Math.max(0, sumField(withdrawn, 'amount') - payoutTotal);

  // The records arrive in id order and the sort is stable, which matches the allocation's query.
  available.sort((first, second) => first.createdAt - second.createdAt);
  const paidAmount = getUnallocatedPayoutAmount(wallet, sumField(available, 'amount'));
  const unmarkedEntries = wallet.isPayoutAllocationDue
    ? []
    : selectCoveredEntries(available, paidAmount);

  return [
    ...compareFields(
      'wallets',
      { id: wallet.id, uncoveredWithdrawnAmount },
      { uncoveredWithdrawnAmount: 0 },
    ),
    ...unmarkedEntries.flatMap((entry) =>
      compareFields('earnings', entry, { status: 'withdrawn' }),
    ),
  ];
}
