import { onCall } from 'firebase-functions/https';
import { parseInput } from '../lib/errors.js';
import { enforceRateLimit } from '../lib/rateLimit.js';

/** The caller controls every X-Forwarded-For entry but the rightmost, which Google appends. */
function getIpAddress({ headers, socket }) {
  return headers['x-forwarded-for']?.split(',').at(-1).trim() ?? socket.remoteAddress;
}

/** Exposes `handle({ input, session, now })` to callers who need not be signed in. */
export function createPublicCallable({ name, schema, secrets, ipRateLimit, handle }) {
  return onCall({ secrets }, async ({ auth: session, data, rawRequest }) => {
    const now = new Date();
    const input = parseInput(schema, data);
    await enforceRateLimit({ ...ipRateLimit, key: `${name}:${getIpAddress(rawRequest)}` }, now);
    return handle({ input, session, now });
  });
}
