import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { Webhook } from 'standardwebhooks';
import { getFunctionsUrl } from '../environment.js';

const MAX_ATTEMPT_COUNT = 5;
const RETRY_DELAY_MS = 1000;

export const EVENT_ENDPOINT_URL = `${getFunctionsUrl()}/receivePlatformEvent`;

export function signEvent({ secret, eventId, body, signedAt = new Date() }) {
  return {
    'content-type': 'application/json',
    'webhook-id': eventId,
    'webhook-timestamp': String(Math.floor(signedAt / 1000)),
    'webhook-signature': new Webhook(secret).sign(eventId, signedAt, body),
  };
}

async function postEvent(eventId, body) {
  const headers = signEvent({ secret: process.env.PLATFORM_WEBHOOK_SECRET, eventId, body });
  const response = await fetch(EVENT_ENDPOINT_URL, { method: 'POST', headers, body });
  if (response.status >= 500) throw new Error(`event endpoint replied status=${response.status}`);
  return { status: response.status, body: await response.json() };
}

/** Sends a signed event over HTTP and, like the platform, retries it under the same `eventId`. */
export async function sendSignedEvent(type, data, { eventId = randomUUID() } = {}) {
  const body = JSON.stringify({ type, timestamp: new Date(), data });
  for (let attemptCount = 1; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
    try {
      return await postEvent(eventId, body);
    } catch (error) {
      console.warn(`event type=${type} failed at attemptCount=${attemptCount}: ${error.message}`);
      await sleep(RETRY_DELAY_MS);
    }
  }
  return postEvent(eventId, body);
}
