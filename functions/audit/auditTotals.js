import { getLocalDate, getPeriodStart, PERIODS } from '@vouchline/domain/periods';
import { EMPTY_FIGURES, getTaskFigures, sumFigures } from '@vouchline/domain/taskFigures';
import { isTaskLive } from '@vouchline/domain/tasks';
import { getPeriodTotalReference } from '../tasks/periodTotals.js';
import { compareFields, groupRecords, sumField } from './differences.js';

function listTaskFigures({ tasks, earnings }) {
  const earningsById = new Map(earnings.map((earning) => [earning.id, earning]));
  return tasks.map((task) => ({ task, figures: getTaskFigures(task, earningsById.get(task.id)) }));
}

export function auditCounters({ counters, members, tasks, requests }) {
  const activeMembers = members.filter(({ status }) => status === 'active');
  return compareFields('clusterCounters', counters, {
    activeAgentCount: activeMembers.filter(({ role }) => role === 'agent').length,
    activeRiderCount: activeMembers.filter(({ role }) => role === 'rider').length,
    liveTaskCount: tasks.filter(isTaskLive).length,
    pendingRequestCount: requests.filter(({ status }) => status === 'pending').length,
  });
}

export function auditMembers(ledger) {
  const rowsByMemberId = groupRecords(listTaskFigures(ledger), ({ task }) => task.memberId);
  return ledger.members.flatMap((member) => {
    const rows = rowsByMemberId.get(member.id) ?? [];
    const liveTasks = rows.map(({ task }) => task).filter(isTaskLive);
    return compareFields('members', member, {
      ...sumFigures(rows.map(({ figures }) => figures)),
      liveTaskCount: liveTasks.length,
      liveValue: sumField(liveTasks, 'value'),
    });
  });
}

function listPeriodTotalIds({ managerId, memberId, statusChangedAt }, timeZone) {
  const date = getLocalDate(statusChangedAt, timeZone);
  return PERIODS.flatMap((period) => {
    const key = { managerId, period, startDate: getPeriodStart(date, period) };
    return [null, memberId].map((id) => getPeriodTotalReference({ ...key, memberId: id }).id);
  });
}

function recountPeriodTotals(ledger) {
  const figuresById = new Map();
  for (const { task, figures } of listTaskFigures(ledger)) {
    for (const id of listPeriodTotalIds(task, ledger.manager.timeZone)) {
      figuresById.set(id, sumFigures([figuresById.get(id) ?? EMPTY_FIGURES, figures]));
    }
  }
  return figuresById;
}

/** A missing total is equivalent to one whose figures are all 0. */
export function auditPeriodTotals(ledger) {
  const expectedById = recountPeriodTotals(ledger);
  const actualById = new Map(ledger.periodTotals.map((total) => [total.id, total]));
  return [...new Set([...expectedById.keys(), ...actualById.keys()])].flatMap((id) => {
    const actual = { id, ...EMPTY_FIGURES, ...actualById.get(id) };
    return compareFields('periodTotals', actual, expectedById.get(id) ?? EMPTY_FIGURES);
  });
}
