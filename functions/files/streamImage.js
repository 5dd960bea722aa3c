import { pipeline } from 'node:stream/promises';
import { toRecord } from '@vouchline/domain/timestamps';
import { findDecisionViolation } from '@vouchline/domain/requests';
import { logger } from 'firebase-functions';
import { collections } from '../lib/collections.js';
import { createSignedUrl, verifySignedUrl } from '../lib/signedUrl.js';
import { fetchFromPlatform, PlatformError } from '../platform/client.js';

const FUNCTION_NAME = 'getImage';

// The timeout includes the body, which is read at the speed of the phone's connection.
const IMAGE_TIMEOUT_MS = 55_000;

const RESPONSE_HEADERS = {
  'cache-control': 'private, no-store',
  'x-content-type-options': 'nosniff',
  // An SVG that is opened as a document must not run scripts.
  'content-security-policy': "default-src 'none'; style-src 'unsafe-inline'; sandbox",
};

/** A link with a `requestId` works only while that request is pending. */
export function createImageUrl({ path, requestId }, now) {
  return createSignedUrl(FUNCTION_NAME, { path, requestId }, now);
}

async function isRequestPending(requestId, now) {
  const request = toRecord(await collections.requests.doc(requestId).get());
  return request !== null && !findDecisionViolation(request, now);
}

async function fetchImage(path) {
  try {
    const { headers, body } = await fetchFromPlatform('GET', path, { timeoutMs: IMAGE_TIMEOUT_MS });
    const contentType = headers.get('content-type') ?? '';
    if (/^image\/[\w.+-]+(;[^,]*)?$/i.test(contentType)) return { contentType, body };

    await body?.cancel();
    return { status: 502, reason: 'file_not_image' };
  } catch (error) {
    if (!(error instanceof PlatformError)) throw error;
    if (error.httpStatus === 404) return { status: 404, reason: 'not_found' };
    return { status: 502, reason: 'platform_unavailable' };
  }
}

async function getReply({ method, query }, now) {
  if (method !== 'GET') return { status: 405, reason: 'method_not_allowed' };

  const claims = verifySignedUrl(FUNCTION_NAME, query, now);
  if (!claims) return { status: 403, reason: 'link_invalid' };
  if (claims.requestId && !(await isRequestPending(claims.requestId, now))) {
    return { status: 410, reason: 'request_closed' };
  }
  return fetchImage(claims.path);
}

export async function streamImage(request, response) {
  const { status, reason, contentType, body } = await getReply(request, new Date());
  response.set(RESPONSE_HEADERS);
  if (reason) {
    response.status(status).json({ reason });
    return;
  }

  response.set('content-type', contentType);
  // The headers are sent, so a disconnect on either side can only be logged.
  await pipeline(body, response).catch((error) => {
    logger.warn(`image stream ended early: ${error.message}`);
  });
}
