import { idSchema } from '@vouchline/domain/fields';
import { z } from 'zod';
import { collections } from '../lib/collections.js';
import { loadOwnedDocument } from '../lib/documents.js';
import { firestore } from '../lib/firebase.js';
import { URL_SIGNING_SECRET } from '../lib/params.js';
import { parsePlatformFilePath } from './platformFilePath.js';
import { createImageUrl } from './streamImage.js';

async function getProofImageUrls({ managerId, input, now }) {
  const task = await loadOwnedDocument(firestore, collections.tasks.doc(input.taskId), managerId);
  const paths = task.proofUrls.map(parsePlatformFilePath).filter(Boolean);
  return { urls: paths.map((path) => createImageUrl({ path }, now)) };
}

export const getProofImageUrlsAction = {
  name: 'getProofImageUrls',
  schema: z.object({ taskId: idSchema }),
  secrets: [URL_SIGNING_SECRET],
  handle: getProofImageUrls,
};
