/** Returns a difference, named `<collection>.<field>`, for each `expected` field that differs. */
export function compareFields(collectionName, record, expected) {
  return Object.keys(expected)
    .filter((field) => record[field] !== expected[field])
    .map((field) => ({
      name: `${collectionName}.${field}`,
      id: record.id,
      expected: expected[field],
      actual: record[field],
    }));
}

export function sumField(records, field) {
  return records.reduce((sum, record) => sum + record[field], 0);
}

/** Returns a Map from `getKey(record)` to the records with that key. */
export function groupRecords(records, getKey) {
  const groups = new Map();
  for (const record of records) {
    const key = getKey(record);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(record);
  }
  return groups;
}

/** Returns the signed total of the `walletTxns` that have `type` and `status`. */
export function sumWalletTxns(walletTxns, type, status = 'succeeded') {
  const matches = walletTxns.filter((record) => record.type === type && record.status === status);
  return sumField(matches, 'amount');
}
