import { onRequest } from 'firebase-functions/https';
import { createCallable } from '../lib/callable.js';
import { PLATFORM_API_TOKEN, URL_SIGNING_SECRET } from '../lib/params.js';
import { getProofImageUrlsAction } from './getProofImageUrls.js';
import { streamImage } from './streamImage.js';

export const getProofImageUrls = createCallable(getProofImageUrlsAction);

// The signature authorizes the request, not a cookie, so every origin may read the reply.
export const getImage = onRequest(
  { cors: true, secrets: [PLATFORM_API_TOKEN, URL_SIGNING_SECRET] },
  streamImage,
);
