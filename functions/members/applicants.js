import { startOfSecond } from 'date-fns';
import { findDocument } from '../lib/documents.js';
import { firestore } from '../lib/firebase.js';

/**
 * One document per applicant, across clusters. `requestId` and `memberId` are the latest request and
 * membership. Every redemption and status change writes it, which serializes them per applicant.
 */
export const applicants = firestore.collection('applicants');

export function findApplicant(reader, applicantId) {
  return findDocument(reader, applicants.doc(applicantId));
}

export function startActivePeriod(transaction, { applicant, manager, member }, now) {
  const period = {
    memberId: member.id,
    managerId: manager.id,
    memberName: member.name,
    timeZone: manager.timeZone,
    // The platform may send `assignedAt` in whole seconds, for a task that it assigns at once.
    startedAt: startOfSecond(now),
    endedAt: null,
  };
  transaction.update(applicants.doc(applicant.id), {
    memberId: member.id,
    activePeriods: [...applicant.activePeriods, period],
  });
}

export function endActivePeriod(transaction, applicant, endedAt) {
  transaction.update(applicants.doc(applicant.id), {
    activePeriods: applicant.activePeriods.map((period) => ({
      ...period,
      endedAt: period.endedAt ?? endedAt,
    })),
  });
}
