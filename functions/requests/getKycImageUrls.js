import { requestIdSchema } from '@vouchline/domain/requests';
import { firestore } from '../lib/firebase.js';
import { URL_SIGNING_SECRET } from '../lib/params.js';
import { loadPendingRequest } from './pendingRequest.js';
import { createImageUrl } from '../files/streamImage.js';

async function getKycImageUrls({ managerId, input: { requestId }, now }) {
  const request = await loadPendingRequest(firestore, { managerId, requestId }, now);
  return {
    idImageUrl: createImageUrl({ path: request.idImageUrl, requestId }, now),
    selfieUrl: createImageUrl({ path: request.selfieUrl, requestId }, now),
  };
}

export const getKycImageUrlsAction = {
  name: 'getKycImageUrls',
  schema: requestIdSchema,
  secrets: [URL_SIGNING_SECRET],
  handle: getKycImageUrls,
};
