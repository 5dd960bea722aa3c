import { addPeriods, getPeriodStart } from '@vouchline/domain/periods';
import { getReliability } from '@vouchline/domain/reliability';
import {
  getAverageRating,
  getCompletionRate,
  hasFigures,
  sumFigures,
} from '@vouchline/domain/taskFigures';
import { collections } from '../../lib/collections.js';
import { loadDocuments } from '../../lib/documents.js';
import { firestore } from '../../lib/firebase.js';
import { buildPeriodTotalsQuery } from '../../tasks/periodTotals.js';

/** Covers the range with month totals where a whole month fits, and with day totals elsewhere. */
function splitRange({ from, to }) {
  const firstMonth = addPeriods(getPeriodStart(addPeriods(from, 'day', -1), 'month'), 'month', 1);
  const endMonth = getPeriodStart(addPeriods(to, 'day', 1), 'month');
  if (firstMonth >= endMonth) return [{ period: 'day', from, to }];

  return [
    { period: 'day', from, to: addPeriods(firstMonth, 'day', -1) },
    { period: 'month', from: firstMonth, to: addPeriods(endMonth, 'month', -1) },
    { period: 'day', from: endMonth, to },
  ].filter((range) => range.from <= range.to);
}

async function sumFiguresByMember({ managerId, from, to }) {
  const figuresByMember = new Map();
  for (const range of splitRange({ from, to })) {
    const query = buildPeriodTotalsQuery({ managerId, scope: 'member', ...range });
    for await (const snapshot of query.stream()) {
      const total = snapshot.data();
      if (!hasFigures(total)) continue;
      const figures = figuresByMember.get(total.memberId) ?? {};
      figuresByMember.set(total.memberId, sumFigures([figures, total]));
    }
  }
  return figuresByMember;
}

function buildRow(member, figures, { currency, formatAmount, formatLabel, formatPercent }) {
  const rating = getAverageRating(figures);
  return [
    member.name,
    formatLabel(`roles.${member.role}`),
    formatLabel(`memberStatuses.${member.status}`),
    figures.jobsCompleted,
    figures.rejectedCount,
    figures.memberCancelledCount,
    figures.disputes,
    formatPercent(getCompletionRate(figures)),
    rating && Number(rating.toFixed(2)),
    getReliability(figures)?.score,
    formatAmount(figures.verifiedValue),
    formatAmount(figures.earnedAmount),
    currency,
  ];
}

async function openRows(context) {
  const figuresByMember = await sumFiguresByMember(context);
  if (figuresByMember.size === 0) return { countRows: () => 0, rows: [] };

  const references = [...figuresByMember.keys()].map((id) => collections.members.doc(id));
  const members = await loadDocuments(firestore, references);
  const collator = new Intl.Collator(context.language);
  members.sort((first, second) => collator.compare(first.name, second.name));
  const rows = members.map((member) => buildRow(member, figuresByMember.get(member.id), context));
  return { countRows: () => rows.length, rows };
}

/** One row per member who closed a task in the range. */
export const performanceReport = {
  columns: [
    'member',
    'role',
    'status',
    'jobsCompleted',
    'rejectedCount',
    'memberCancelledCount',
    'disputes',
    'completionRate',
    'averageRating',
    'reliabilityScore',
    'verifiedValue',
    'earnedAmount',
    'currency',
  ],
  openRows,
};
