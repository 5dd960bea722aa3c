import { toRecord } from '@vouchline/domain/timestamps';
import {
  collection,
  deleteDoc,
  disableNetwork,
  doc,
  enableNetwork,
  limit,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';

// An offline listener does not fail; it reports `fromCache` as a metadata change.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function buildQuery(firestore, managerId, descriptor) {
  return query(
    collection(firestore, descriptor.collection),
    where('managerId', '==', managerId),
    ...(descriptor.where ?? []).map((filter) => where(...filter)),
    ...(descriptor.orderBy ?? []).map((order) => orderBy(...order)),
    ...(descriptor.limit ? [limit(descriptor.limit)] : []),
  );
}

function readDocument(snapshot) {
  return snapshot.exists() ? { ...toRecord(snapshot), receivedAt: new Date() } : null;
}

/**
 * Converts only changed documents, so an unchanged row keeps its identity and is not rendered.
 * `isLiveUpdate` marks a record that arrived after the first confirmed snapshot.
 */
function createListReader() {
  let records = [];
  let hasSynced = false;
  return (snapshot) => {
    const changes = snapshot.docChanges();
    if (changes.length > 0) records = [...records];
    // The indexes of a change assume that the changes before it have been applied.
    for (const { doc: document, oldIndex, newIndex } of changes) {
      if (oldIndex >= 0) records.splice(oldIndex, 1);
      if (newIndex >= 0) {
        records.splice(newIndex, 0, { ...readDocument(document), isLiveUpdate: hasSynced });
      }
    }
    hasSynced ||= !snapshot.metadata.fromCache;
    return records;
  };
}

export function createDatabaseService(firestore) {
  const getDeviceReference = (managerId, deviceId) =>
    doc(firestore, 'devices', `${managerId}_${deviceId}`);

  // `updateDoc` would leave a pending write, which holds back the server's changes to the manager
  // until it is acknowledged, and which is still sent after its timeout has been reported.
  function updateManager(managerId, fields) {
    return runTransaction(firestore, async (transaction) => {
      transaction.update(doc(firestore, 'managers', managerId), fields);
    });
  }

  return {
    /** `descriptor` is `{ collection, id }` or `{ collection, where, orderBy, limit }`. */
    subscribe({ managerId, descriptor, onData, onDisconnect, onError }) {
      const [target, readSnapshot] = descriptor.id
        ? [doc(firestore, descriptor.collection, descriptor.id), readDocument]
        : [buildQuery(firestore, managerId, descriptor), createListReader()];

      function handleSnapshot(snapshot) {
        const data = readSnapshot(snapshot);
        // An offline cold start emits an empty snapshot; only a confirmed one may replace data.
        if (snapshot.metadata.fromCache) onDisconnect();
        else if (!snapshot.metadata.hasPendingWrites) onData(data);
      }
      return onSnapshot(target, LISTEN_OPTIONS, handleSnapshot, onError);
    },

    /** On React Native the SDK gets no online event, and its own backoff reaches 60 s. */
    async reconnect() {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },

    updateManager,

    markActivityRead: (managerId) =>
      updateManager(managerId, { activityReadAt: serverTimestamp() }),

    saveDevice: (managerId, device) =>
      setDoc(getDeviceReference(managerId, device.deviceId), {
        ...device,
        managerId,
        lastSeen: serverTimestamp(),
      }),

    deleteDevice: (managerId, deviceId) => deleteDoc(getDeviceReference(managerId, deviceId)),
  };
}
