import { recordActivity } from '../lib/activity.js';

export function recordTaskActivity(transaction, { type, task }, now) {
  const { id, managerId, memberId, memberName, title, reason } = task;
  const params = { name: memberName, title, ...(reason && { reason }) };
  const target = { type: 'task', id };
  recordActivity(transaction, { managerId, type, params, target, memberId }, now);
}
