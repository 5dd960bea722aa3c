import { isDeepStrictEqual } from 'node:util';
import { addPeriods, getLocalDate, getPeriodStart } from '@vouchline/domain/periods';
import {
  getAverageRating,
  getCompletionRate,
  isCompletionDropping,
  sumFigures,
} from '@vouchline/domain/taskFigures';
import { toRecord } from '@vouchline/domain/timestamps';
import { collections } from '../lib/collections.js';
import { firestore } from '../lib/firebase.js';
import { updateIfUnchanged } from '../lib/updateIfUnchanged.js';
import { getPeriodTotalReference } from './periodTotals.js';

const MAX_ATTEMPT_COUNT = 30;

function getRecentWeekReferences({ memberId, timeZone }, now) {
  const weekStart = getPeriodStart(getLocalDate(now, timeZone), 'week');
  return [addPeriods(weekStart, 'week', -1), weekStart].map((startDate) =>
    getPeriodTotalReference({ memberId, period: 'week', startDate }),
  );
}

function deriveFields(member, recentTotals, assignedAt) {
  return {
    completionRate: getCompletionRate(member),
    avgRating: getAverageRating(member),
    isOverLimit: member.liveValue > member.operatingLimit,
    isCompletionDropping: isCompletionDropping(member, sumFigures(recentTotals)),
    lastActiveAt: assignedAt > member.lastActiveAt ? assignedAt : member.lastActiveAt,
  };
}

/**
 * Stores the fields that derive from a member's figures; `assignedAt` is optional. A transaction
 * would lock the member against concurrent task events, so this retries a conditional write.
 */
export async function refreshMemberFigures({ memberId, timeZone, assignedAt }, now) {
  const references = [
    collections.members.doc(memberId),
    ...getRecentWeekReferences({ memberId, timeZone }, now),
  ];
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    const snapshots = await firestore.getAll(...references);
    const [member, ...recentTotals] = snapshots.map(toRecord);
    // An event can be replayed after the member is erased.
    if (!member) return;

    const fields = deriveFields(member, recentTotals.filter(Boolean), assignedAt);
    if (isDeepStrictEqual({ ...member, ...fields }, member)) return;
    if (await updateIfUnchanged(snapshots[0], fields)) return;
  }
  throw new Error(
    `memberId=${memberId} changed during attemptCount=${MAX_ATTEMPT_COUNT} refreshes`,
  );
}
