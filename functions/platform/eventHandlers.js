import { bondEventHandlers } from '../bonds/events.js';
import { configUpdatedHandler } from '../config/updateConfig.js';
import { memberEventHandlers } from '../members/events.js';
import { requestEventHandlers } from '../requests/events.js';
import { taskEventHandlers } from '../tasks/events.js';
import { walletEventHandlers } from '../wallet/events.js';

/**
 * Maps an event type to `{ schema, transact, afterCommit? }`. `transact` runs once per event id and
 * returns the reply body. `afterCommit` receives that as `result` and may return another body; it
 * also runs on a repeat, so it must be idempotent.
 */
export const EVENT_HANDLERS = {
  'config.updated': configUpdatedHandler,
  ...requestEventHandlers,
  ...memberEventHandlers,
  ...taskEventHandlers,
  ...bondEventHandlers,
  ...walletEventHandlers,
};
