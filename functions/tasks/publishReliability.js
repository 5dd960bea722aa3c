import { addPeriods, getDayStartTime, getLocalDate } from '@vouchline/domain/periods';
import {
  getReliability,
  getReliabilityStartDate,
  RELIABILITY_WINDOW_DAYS,
} from '@vouchline/domain/reliability';
import { sumFigures } from '@vouchline/domain/taskFigures';
import { toRecord } from '@vouchline/domain/timestamps';
import { FieldValue } from 'firebase-admin/firestore';
import { collections } from '../lib/collections.js';
import { findDocument } from '../lib/documents.js';
import { firestore } from '../lib/firebase.js';
import { computeHash } from '../lib/hashing.js';
import { iteratePages } from '../lib/pagination.js';
import { updateIfUnchanged } from '../lib/updateIfUnchanged.js';
import { enqueuePlatformEvent } from '../platform/outbox.js';
import { buildPeriodTotalsQuery } from './periodTotals.js';

const PAGE_SIZE = 50;
/** Keeps an event within the contract's 64 KiB, also with ids of the maximum length. */
const MAX_EVENT_MEMBER_COUNT = 250;

export const publishedScores = firestore.collection('publishedScores');

function getScore(figures) {
  return getReliability(figures)?.score ?? null;
}

async function loadScores({ managerId, timeZone }, now) {
  const to = getLocalDate(now, timeZone);
  const from = getReliabilityStartDate(to);
  const [totals, members] = await Promise.all([
    buildPeriodTotalsQuery({ managerId, scope: 'cluster', period: 'day', from, to }).get(),
    collections.members
      .where('managerId', '==', managerId)
      .where('status', 'in', ['active', 'suspended'])
      .get(),
  ]);
  return {
    reliabilityScore: getScore(sumFigures(totals.docs.map(toRecord))),
    members: members.docs.map(toRecord).map((member) => ({
      memberId: member.id,
      applicantId: member.applicantId,
      reliabilityScore: getScore(member),
    })),
  };
}

/** Returns at least one page, so that a cluster without members still publishes its score. */
function splitMembers(members) {
  const pageCount = Math.max(1, Math.ceil(members.length / MAX_EVENT_MEMBER_COUNT));
  return Array.from({ length: pageCount }, (_, index) =>
    members.slice(index * MAX_EVENT_MEMBER_COUNT, (index + 1) * MAX_EVENT_MEMBER_COUNT),
  );
}

function enqueueIfChanged(managerId, scores, now) {
  const scoresHash = computeHash(JSON.stringify(scores));
  return firestore.runTransaction(async (transaction) => {
    const reference = publishedScores.doc(managerId);
    const published = await findDocument(transaction, reference);
    if (published?.scoresHash === scoresHash) return;

    const version = (published?.version ?? 0) + 1;
    transaction.set(reference, { managerId, scoresHash, version });
    for (const members of splitMembers(scores.members)) {
      const data = { ...scores, members, version };
      enqueuePlatformEvent(transaction, { managerId, type: 'cluster.updated', data }, now);
    }
  });
}

/** A day total changes the score once more, when it leaves the window. */
function rescheduleTotal(snapshot, timeZone, now) {
  const exitDate = addPeriods(snapshot.get('startDate'), 'day', RELIABILITY_WINDOW_DAYS);
  const exitTime = getDayStartTime(exitDate, timeZone);
  const reliabilityDueAt = exitTime > now ? exitTime : FieldValue.delete();
  // A total that a task event changed in the meantime stays due.
  return updateIfUnchanged(snapshot, { reliabilityDueAt });
}

async function publishCluster(managerId, dueTotals, now) {
  const [managerSnapshot, ...totalSnapshots] = await firestore.getAll(
    collections.managers.doc(managerId),
    ...dueTotals.map(({ id }) => collections.periodTotals.doc(id)),
  );
  const manager = toRecord(managerSnapshot);
  if (!manager) return;

  await enqueueIfChanged(managerId, await loadScores(manager, now), now);
  await Promise.all(totalSnapshots.map((total) => rescheduleTotal(total, manager.timeZone, now)));
}

/**
 * Sends `cluster.updated` when a score has changed. Only clusters with a day total whose
 * `reliabilityDueAt` has passed are read, and a run that times out resumes with the oldest.
 */
export async function publishReliability({ now }) {
  const query = collections.periodTotals
    .where('reliabilityDueAt', '<=', now)
    .orderBy('reliabilityDueAt');

  for await (const totals of iteratePages(query, PAGE_SIZE)) {
    const managerIds = [...new Set(totals.map((total) => total.managerId))];
    await Promise.all(
      managerIds.map((managerId) => {
        const dueTotals = totals.filter((total) => total.managerId === managerId);
        return publishCluster(managerId, dueTotals, now);
      }),
    );
  }
}
