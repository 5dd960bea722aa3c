import { ACTIVITY_TYPES } from '@vouchline/domain/activity';
import { collections } from './collections.js';

/**
 * Appends to the manager's activity log. `params` fills the translated text, `target` is the
 * `{ type, id }` that the entry opens, and `memberId` adds it to that member's history.
 */
export function recordActivity(transaction, event, now) {
  const { managerId, type, params = {}, target = null, memberId = null } = event;
  transaction.create(collections.activityEvents.doc(), {
    managerId,
    type,
    actor: ACTIVITY_TYPES[type].actor,
    params,
    target,
    memberId,
    createdAt: now,
  });
}
