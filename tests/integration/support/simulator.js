import { startSimulator } from '../../../dev/platform-simulator/startSimulator.js';
import { sendEvent } from '../../../dev/server.js';

/** Starts a simulator at PLATFORM_BASE_URL whose events reach the server in this process. */
export function startTestSimulator() {
  return startSimulator({
    port: Number(new URL(process.env.PLATFORM_BASE_URL).port),
    apiToken: process.env.PLATFORM_API_TOKEN,
    webhookSecret: process.env.PLATFORM_WEBHOOK_SECRET,
    sendEvent,
  });
}

/**
 * Runs the platform simulator for one test file. Call it once at the top level; `beforeAll` fills
 * the returned object with the result of `startSimulator`.
 *
 * No trigger fires in a test project, so deliver outbox events with `retryOutbox` at a later `now`.
 * A checkout or payout stays pending until the test calls `payments.completePayment`.
 */
export function useSimulator() {
  const simulator = {};

  beforeAll(async () => {
    Object.assign(simulator, await startTestSimulator());
    process.env.SMTP_URL = simulator.smtpUrl;
  });

  afterAll(() => simulator.stop());

  return simulator;
}
