import { resolveConfig } from '@vouchline/domain/config';
import { mergeTaskUpdate } from '@vouchline/domain/tasks';
import { configReference } from '../config/loadConfig.js';
import { syncEarning } from '../earnings/syncEarning.js';
import { collections } from '../lib/collections.js';
import { findDocuments } from '../lib/documents.js';
import { NotFoundError, PreconditionError } from '../lib/errors.js';
import { applicants } from '../members/applicants.js';
import { assertTimeNotInFuture } from '../platform/eventTime.js';
import { incrementTotals } from './incrementTotals.js';
import { recordTaskActivity } from './recordTaskActivity.js';

function isAssignedIn({ startedAt, endedAt }, assignedAt) {
  return startedAt <= assignedAt && (endedAt === null || assignedAt < endedAt);
}

/** A stored task keeps its member and cluster, so it finishes after a suspension or removal. */
function getMembership({ activePeriods }, storedTask, { taskId, assignedAt }) {
  const membership = storedTask
    ? activePeriods.findLast((period) => period.memberId === storedTask.memberId)
    : activePeriods.findLast((period) => isAssignedIn(period, assignedAt));
  if (membership) return membership;

  const reason = storedTask ? 'task_applicant_changed' : 'member_not_active';
  throw new PreconditionError(reason, { taskId });
}

/** Reads no document that other tasks write, so concurrent events of one cluster do not contend. */
export async function updateTask({ transaction, data, now }) {
  for (const field of ['assignedAt', 'updatedAt']) {
    assertTimeNotInFuture(`data.${field}`, data[field], now);
  }

  const taskReference = collections.tasks.doc(data.taskId);
  const applicantReference = applicants.doc(data.applicantId);
  const [storedTask, storedEarning, applicant, storedConfig] = await findDocuments(transaction, [
    taskReference,
    collections.earnings.doc(data.taskId),
    applicantReference,
    configReference,
  ]);
  if (!applicant) throw new NotFoundError(applicantReference.path);
  // Erasure deletes a task and keeps its earning, which belongs to the erased manager.
  if (storedEarning && !storedTask) {
    throw new PreconditionError('task_applicant_changed', { taskId: data.taskId });
  }

  const { managerId, memberId, memberName, timeZone } = getMembership(applicant, storedTask, data);
  const { id, ...fields } = {
    ...mergeTaskUpdate(storedTask, data),
    managerId,
    memberId,
    memberName,
  };
  transaction.set(taskReference, fields);

  const task = { ...fields, id: data.taskId };
  const config = resolveConfig(storedConfig);
  const earning = syncEarning(transaction, { earning: storedEarning, task, config }, now);
  if (task.isDisputed && !storedTask?.isDisputed) {
    recordTaskActivity(transaction, { type: 'task_disputed', task }, now);
  }

  const before = { task: storedTask, earning: storedEarning };
  const after = { task, earning };
  const hasChangedTotals = incrementTotals(transaction, { before, after, timeZone }, now);
  return { changedMember: hasChangedTotals || !storedTask ? { memberId, timeZone } : null };
}
