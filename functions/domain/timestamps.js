/** Returns a copy of Firestore document data in which every Timestamp is a Date. */
function convertTimestamps(value) {
  if (value === null || typeof value !== 'object') return value;
  if (typeof value.toDate === 'function') return value.toDate();
  if (Array.isArray(value)) return value.map(convertTimestamps);
  return Object.fromEntries(
    Object.entries(value).map(([key, child]) => [key, convertTimestamps(child)]),
  );
}

/** Converts a document snapshot of the Admin or client SDK to a plain record with its id. */
export function toRecord(snapshot) {
  const data = snapshot.data();
  return data ? { ...convertTimestamps(data), id: snapshot.id } : null;
}
