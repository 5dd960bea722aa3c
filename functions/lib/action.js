import { z } from 'zod';
import { parseInput } from './errors.js';
import { runIdempotentTransaction } from './idempotency.js';

const idempotencySchema = z.object({ idempotencyKey: z.uuid() });

/**
 * Validates `data` and runs an action for a manager. An action has a `name`, a `schema`, and either
 *
 * - `handle(context)`, if it only reads or is safe to repeat; or
 * - `transact(context)`, which runs once per `idempotencyKey`. A transaction can be rerun, so network
 *   calls go in `prepare` (its result is `context.prepared`) or in `afterCommit` (it receives
 *   `context.result` and returns the reply). Both also run on a replay and must be idempotent.
 */
export async function executeAction(action, { managerId, data, now }) {
  const input = parseInput(action.schema, data);
  const context = { managerId, input, now };
  if (action.handle) return action.handle(context);

  const { idempotencyKey } = parseInput(idempotencySchema, data);
  const prepared = await action.prepare?.(context);
  const result = await runIdempotentTransaction(
    { managerId, idempotencyKey, call: { name: action.name, input }, now },
    (transaction) => action.transact({ ...context, transaction, prepared }),
  );
  return action.afterCommit ? action.afterCommit({ ...context, result }) : result;
}
