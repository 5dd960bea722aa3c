import { randomUUID } from 'node:crypto';
import { SIMULATOR_URL } from '../environment.js';

const PROOF_SUBJECTS = ['parcel', 'receipt'];

/** The statuses that can follow each status, the usual one first. A rejection after `verified` is a dispute. */
export const NEXT_TASK_STATUSES = {
  assigned: ['in_progress', 'cancelled'],
  in_progress: ['proof_submitted', 'cancelled'],
  proof_submitted: ['verified', 'rejected'],
  verified: ['rejected'],
  rejected: [],
  cancelled: [],
};

const DEFAULT_FIELDS_BY_STATUS = {
  rejected: { reason: 'The proof does not show the delivery address.' },
  cancelled: { reason: 'The customer no longer needs it.', cancelledBy: 'customer' },
};

/** Returns the data of a task's first `task.updated` event. */
export function buildTask({ now = new Date(), ...fields }) {
  return {
    taskId: `task-${randomUUID()}`,
    version: 1,
    title: 'Parcel to Yaba',
    value: 1_000_000,
    status: 'assigned',
    assignedAt: now,
    updatedAt: now,
    ...fields,
  };
}

/** Returns the data of the next `task.updated` event. */
export function buildTaskUpdate(task, { now = new Date(), ...changes }) {
  const filesUrl = `${SIMULATOR_URL}/files/proof`;
  const proofUrls = PROOF_SUBJECTS.map((subject) => `${filesUrl}/${subject}/${task.taskId}.svg`);
  const hasProof = ['proof_submitted', 'verified', 'rejected'].includes(changes.status);
  return {
    ...task,
    ...(hasProof && { proofUrls }),
    ...DEFAULT_FIELDS_BY_STATUS[changes.status],
    version: task.version + 1,
    updatedAt: now,
    ...changes,
  };
}

/** Rebuilds the event data from the server's record, so the simulator stores no tasks. */
export function toTaskEvent(record, applicantId) {
  const { id, version, title, value, status, assignedAt, updatedAt, proofUrls, rating } = record;
  const task = { taskId: id, version, applicantId, title, value, status, assignedAt, updatedAt };
  return { ...task, proofUrls, rating };
}
