import { Webhook, WebhookVerificationError } from 'standardwebhooks';
import { PLATFORM_WEBHOOK_SECRET } from '../lib/params.js';
import { processPlatformEvent } from './processEvent.js';

const MAX_BODY_BYTES = 64 * 1024;

async function getReply({ method, headers, rawBody = Buffer.alloc(0) }) {
  if (method !== 'POST') return { status: 405, body: { reason: 'method_not_allowed' } };
  if (rawBody.length > MAX_BODY_BYTES) {
    return { status: 413, body: { reason: 'body_too_large', maxBytes: MAX_BODY_BYTES } };
  }

  let payload;
  try {
    payload = new Webhook(PLATFORM_WEBHOOK_SECRET.value()).verify(rawBody, headers);
  } catch (error) {
    if (error instanceof WebhookVerificationError) {
      return { status: 401, body: { reason: 'signature_invalid' } };
    }
    if (error instanceof SyntaxError) {
      return { status: 400, body: { field: 'body', reason: 'json_invalid' } };
    }
    throw error;
  }
  return processPlatformEvent({ eventId: headers['webhook-id'], payload, now: new Date() });
}

export async function receiveEvent(request, response) {
  const { status, body } = await getReply(request);
  response.status(status).json(body);
}
