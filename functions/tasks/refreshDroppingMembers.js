import { collections } from '../lib/collections.js';
import { loadDocument } from '../lib/documents.js';
import { firestore } from '../lib/firebase.js';
import { processRecords } from '../lib/pagination.js';
import { refreshMemberFigures } from './refreshMemberFigures.js';

/** Clears `isCompletionDropping` of members whose recent weeks have passed without a task event. */
export function refreshDroppingMembers({ now }) {
  const query = collections.members.where('isCompletionDropping', '==', true);
  return processRecords(query, async ({ id, managerId }) => {
    const { timeZone } = await loadDocument(firestore, collections.managers.doc(managerId));
    await refreshMemberFigures({ memberId: id, timeZone }, now);
  });
}
