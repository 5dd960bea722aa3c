import { GrpcStatus } from 'firebase-admin/firestore';

/** Writes `changes` unless the document changed after `snapshot`. Returns whether it wrote. */
export async function updateIfUnchanged(snapshot, changes) {
  try {
    await snapshot.ref.update(changes, { lastUpdateTime: snapshot.updateTime });
    return true;
  } catch (error) {
    if (error.code === GrpcStatus.FAILED_PRECONDITION) return false;
    throw error;
  }
}
