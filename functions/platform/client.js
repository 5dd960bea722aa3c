import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';
import { PLATFORM_API_TOKEN, PLATFORM_BASE_URL } from '../lib/params.js';

// Below the app's 15 s timeout, so that the manager receives the server's error.
const TIMEOUT_MS = 10_000;

const errorReplySchema = z.object({ reason: z.string() }).catch({});

/** The platform's reply is not 2xx or is malformed. Without `httpStatus`, there was no reply. */
export class PlatformError extends HttpsError {
  constructor({ method, path, httpStatus, platformReason, cause }) {
    super('unavailable', `platform request method=${method} failed with status=${httpStatus}`, {
      reason: 'platform_unavailable',
    });
    Object.assign(this, { path, httpStatus, platformReason, cause });
  }
}

/** Sends an authenticated request to `PLATFORM_BASE_URL`; redirects are not followed. */
export async function fetchFromPlatform(method, path, { body, headers, timeoutMs = TIMEOUT_MS }) {
  const response = await fetch(`${PLATFORM_BASE_URL.value()}${path}`, {
    method,
    body,
    headers: { authorization: `Bearer ${PLATFORM_API_TOKEN.value()}`, ...headers },
    redirect: 'error',
    signal: AbortSignal.timeout(timeoutMs),
  }).catch((cause) => {
    throw new PlatformError({ method, path, cause });
  });
  if (response.ok) return response;

  const { reason } = errorReplySchema.parse(await response.json().catch(() => null));
  throw new PlatformError({ method, path, httpStatus: response.status, platformReason: reason });
}

/** Sends `payload` as JSON and returns the JSON reply, which must pass `replySchema`. */
export async function callPlatform(method, path, { payload, replySchema }) {
  const response = await fetchFromPlatform(method, path, {
    body: payload && JSON.stringify(payload),
    headers: { 'content-type': 'application/json' },
  });
  try {
    return replySchema.parse(await response.json());
  } catch (cause) {
    throw new PlatformError({ method, path, httpStatus: response.status, cause });
  }
}
