import { startSimulator } from '../../../dev/platform-simulator/startSimulator.js';
import { sendEvent } from '../../../dev/server.js';

/**
 * Runs the platform simulator for one test file. Call it once at the top level; the returned object
 * is filled in `beforeAll`. The simulator's events reach the server in this process.
 *
 * `url`: the value of PLATFORM_BASE_URL. Images are at `${url}/files/id/<name>.svg`,
 * `/files/selfie/<name>.svg` and `/files/proof/<name>.svg`; any other file is 404.
 *
 * `inbox.listMessages({ channel, to })`, oldest first: `sms` has `text`; `email` has `subject`,
 * `text` and `html`; `push` has the fields of the Expo message.
 *
 * `push.unregisterToken(token, 'ticket' | 'receipt')`: reports `DeviceNotRegistered` at that stage.
 *
 * `events.listEvents({ managerId, type })`: outbox events received, `{ id, type, timestamp, data }`.
 * No trigger fires in a test project, so deliver them with `retryOutbox({ now })` at a later `now`.
 * `events.setOutage(isEnabled)`: `POST /events` replies 503.
 *
 * A checkout or payout stays pending until the test completes it:
 * - `payments.completePayment(transactionId, result?)` settles it as `succeeded`, `declined` or
 *   `expired` (default: the manager's control) and returns the reply to `payment.completed`.
 * - `payments.setControls(managerId, { result, isDelayed, isWebhookLost, isReplyLost })`; `result`
 *   is `succeeded`, `declined` or `refused` (422 at creation). An omitted control is reset.
 * - `payments.releasePayments(managerId)` settles the payments that `isDelayed` has held.
 * - `payments.expireCheckouts({ now })` fails each checkout that is unpaid after 15 minutes.
 * - `payments.listPayments({ managerId, kind })`, `payments.findPayment(transactionId)`.
 *
 * A payout account number that ends in 0000 is `account_not_found`.
 */
export function useSimulator() {
  const simulator = {};

  beforeAll(async () => {
    const options = {
      port: Number(new URL(process.env.PLATFORM_BASE_URL).port),
      apiToken: process.env.PLATFORM_API_TOKEN,
      webhookSecret: process.env.PLATFORM_WEBHOOK_SECRET,
      sendEvent,
    };
    Object.assign(simulator, await startSimulator(options));
    process.env.SMTP_URL = simulator.smtpUrl;
  });

  afterAll(() => simulator.stop());

  return simulator;
}
