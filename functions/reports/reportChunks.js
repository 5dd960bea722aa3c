import { firestore } from '../lib/firebase.js';

// A Firestore document holds at most 1 MiB, and a Functions response at most 32 MB.
const CHUNK_BYTES = 900_000;
const MAX_CHUNK_COUNT = 34;

export const reportChunks = firestore.collection('reportChunks');

function getChunkReference(reportId, index) {
  return reportChunks.doc(`${reportId}_${index}`);
}

async function* splitIntoChunks(buffers) {
  let remainder = Buffer.alloc(0);
  for await (const buffer of buffers) {
    remainder = Buffer.concat([remainder, buffer]);
    while (remainder.length >= CHUNK_BYTES) {
      yield remainder.subarray(0, CHUNK_BYTES);
      remainder = remainder.subarray(CHUNK_BYTES);
    }
  }
  if (remainder.length > 0) yield remainder;
}

/** Stores a stream of buffers as the content of `report`, and returns the chunk count. */
export async function writeReportContent({ id: reportId, managerId, expiresAt }, buffers) {
  let chunkCount = 0;
  for await (const content of splitIntoChunks(buffers)) {
    if (chunkCount === MAX_CHUNK_COUNT) {
      throw new Error(`reportId=${reportId} exceeds maxBytes=${MAX_CHUNK_COUNT * CHUNK_BYTES}`);
    }
    const chunk = { managerId, reportId, content, deleteAt: expiresAt };
    await getChunkReference(reportId, chunkCount).set(chunk);
    chunkCount += 1;
  }
  return chunkCount;
}

export async function readReportContent({ id, chunkCount }) {
  const references = Array.from({ length: chunkCount }, (_, index) => getChunkReference(id, index));
  const snapshots = await firestore.getAll(...references);
  return Buffer.concat(snapshots.map((snapshot) => snapshot.get('content')));
}
