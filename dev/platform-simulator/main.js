import '../loadEnvironment.js';
import { setTimeout as sleep } from 'node:timers/promises';
import { PLATFORM_CONFIG, PORTS } from '../environment.js';
import { createControlRouter } from './controlApi.js';
import { sendSignedEvent } from './eventSender.js';
import { startSimulator } from './startSimulator.js';

// Long enough to see a withdrawal's pending state in the app.
const PAYOUT_DELAY_MS = 2000;

async function settlePayout({ transactionId }) {
  await sleep(PAYOUT_DELAY_MS);
  await simulator.payments.completePayment(transactionId);
}

const { status, body } = await sendSignedEvent('config.updated', PLATFORM_CONFIG);
if (status !== 200) throw new Error(`config.updated got status=${status} reason=${body.reason}`);

const simulator = await startSimulator({
  publicHost: new URL(process.env.FUNCTIONS_BASE_URL).hostname,
  port: PORTS.simulator,
  smtpPort: PORTS.smtp,
  apiToken: process.env.PLATFORM_API_TOKEN,
  webhookSecret: process.env.PLATFORM_WEBHOOK_SECRET,
  sendEvent: sendSignedEvent,
  createRouter: createControlRouter,
  onPayoutCreated: (payout) => settlePayout(payout).catch(console.error),
});

console.log(`Platform simulator listening on ${simulator.publicUrl}`);
