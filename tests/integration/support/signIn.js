import { randomUUID } from 'node:crypto';
import { requestCodeAction } from '../../../functions/auth/requestCode.js';
import { verifyCodeAction } from '../../../functions/auth/verifyCode.js';

export function generateEmailRecipient() {
  return { channel: 'email', address: `${randomUUID()}@example.com` };
}

/** Requests a code and returns it, read from the newest message of the simulator's inbox. */
export async function requestCode(simulator, data, now = new Date()) {
  await requestCodeAction.handle({ input: requestCodeAction.schema.parse(data), now });
  const channel = data.channel === 'phone' ? 'sms' : 'email';
  return simulator.inbox.listMessages({ channel }).at(-1).text.match(/\d{6}/)[0];
}

/** Returns the uid that the custom token signs in. */
export async function verifyCode(data, { session, now = new Date() } = {}) {
  const input = verifyCodeAction.schema.parse(data);
  const { token } = await verifyCodeAction.handle({ input, session, now });
  return JSON.parse(Buffer.from(token.split('.')[1], 'base64url')).uid;
}
