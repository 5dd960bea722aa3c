import { timingSafeEqual } from 'node:crypto';
import { addMinutes } from 'date-fns';
import { computeHmac } from './hashing.js';
import { FUNCTIONS_BASE_URL, URL_SIGNING_SECRET } from './params.js';

const VALIDITY_MINUTES = 5;

function computeSignature(functionName, payload) {
  return computeHmac(URL_SIGNING_SECRET.value(), `url:${functionName}:${payload}`);
}

/** Returns a link to the HTTP function `functionName` that carries `claims` for five minutes. */
export function createSignedUrl(functionName, claims, now) {
  const expiryTime = addMinutes(now, VALIDITY_MINUTES).getTime();
  const payload = Buffer.from(JSON.stringify({ claims, expiryTime })).toString('base64url');
  const query = new URLSearchParams({
    payload,
    signature: computeSignature(functionName, payload),
  });
  return `${FUNCTIONS_BASE_URL.value()}/${functionName}?${query}`;
}

/** Returns the claims of a link's query parameters, or null if it is forged or expired. */
export function verifySignedUrl(functionName, { payload, signature }, now) {
  if (typeof payload !== 'string' || typeof signature !== 'string') return null;

  const expected = Buffer.from(computeSignature(functionName, payload));
  const actual = Buffer.from(signature);
  if (actual.length !== expected.length || !timingSafeEqual(actual, expected)) return null;

  const { claims, expiryTime } = JSON.parse(Buffer.from(payload, 'base64url'));
  return now < expiryTime ? claims : null;
}
