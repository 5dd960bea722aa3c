import { isMemberIdle } from '@vouchline/domain/members';
import { isRequestExpiringSoon } from '@vouchline/domain/requests';
import { isTaskStalled } from '@vouchline/domain/tasks';
import { addDays } from 'date-fns/addDays';
import { ALERT_QUERY_LIMIT } from '../../hooks/useAlerts';

const PAYMENT_FAILURE_VISIBLE_DAYS = 3;

function isRecentFailure({ status, settledAt }, { now }) {
  return status === 'failed' && now < addDays(settledAt, PAYMENT_FAILURE_VISIBLE_DAYS);
}

/** Tells, by alert type and in order of urgency, whether a candidate record raises the alert. */
const PREDICATES = {
  withdrawalFailed: isRecentFailure,
  topUpFailed: isRecentFailure,
  taskStalled: (task, { manager, confirmedTime }) =>
    isTaskStalled(task, manager.stalledTaskMinutes, confirmedTime),
  requestExpiring: (request, { now }) => isRequestExpiringSoon(request, now),
  memberOverLimit: (member) => member.isOverLimit,
  memberDropping: (member) => member.isCompletionDropping,
  memberIdle: (member, { now }) => isMemberIdle(member, now),
};

function listAccountAlerts({ manager, bond }) {
  const isDeletionScheduled = manager.status === 'deletion_requested';
  const types = [
    isDeletionScheduled && 'deletionScheduled',
    manager.status === 'restricted' && 'bondRestricted',
    bond.status === 'released' && !isDeletionScheduled && 'bondReleased',
  ];
  return types.filter(Boolean).map((type) => ({ key: type, type }));
}

/** A query at its limit may omit matches, so its last alert is replaced by a link to the list. */
function listRecordAlerts(type, records) {
  const alerts = records.map((record) => ({ key: `${type}:${record.id}`, type, record }));
  if (alerts.length < ALERT_QUERY_LIMIT) return alerts;
  return [...alerts.slice(0, -1), { key: type, type, isOverflow: true }];
}

/**
 * Returns `{ key, type, record, isOverflow }` for each alert, most urgent first. `candidates` holds
 * the data of `useAlertQueries` by type; a query without data is skipped. `context` is
 * `{ manager, bond, now, confirmedTime }`.
 */
export function listAlerts(candidates, context) {
  const recordAlerts = Object.entries(PREDICATES).flatMap(([type, isRaised]) => {
    const records = (candidates[type] ?? []).filter((record) => isRaised(record, context));
    return listRecordAlerts(type, records);
  });
  return [...listAccountAlerts(context), ...recordAlerts];
}
