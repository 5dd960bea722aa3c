import { randomUUID } from 'node:crypto';
import { sendEvent } from '../../../dev/server.js';

/**
 * Sends `task.updated` and returns the reply, `{ status, body }`. `overrides` holds `now` and event
 * fields; the default is version 1 of a new task that is assigned and updated at `now`.
 */
export function sendTaskUpdate(applicantId, { now = new Date(), ...overrides } = {}) {
  const data = {
    taskId: randomUUID(),
    version: 1,
    applicantId,
    title: 'Deliver parcel',
    value: 10_000,
    status: 'assigned',
    assignedAt: now,
    updatedAt: now,
    ...overrides,
  };
  return sendEvent('task.updated', data, { now });
}

/** Like `sendTaskUpdate`, but returns the task's id and throws if the event is refused. */
export async function updateTask(applicantId, { taskId = randomUUID(), ...overrides } = {}) {
  const { status, body } = await sendTaskUpdate(applicantId, { taskId, ...overrides });
  if (status !== 200) throw new Error(`task.updated status=${status} reason=${body.reason}`);
  return taskId;
}

/** Returns the id of a task, which is also the id of its earning. */
export function createVerifiedTask(applicantId, overrides) {
  return updateTask(applicantId, { status: 'verified', ...overrides });
}
