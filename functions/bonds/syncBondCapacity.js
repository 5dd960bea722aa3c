import { loadConfig } from '../config/loadConfig.js';
import { collections } from '../lib/collections.js';
import { findDocuments } from '../lib/documents.js';
import { firestore } from '../lib/firebase.js';
import { iteratePages } from '../lib/pagination.js';
import { restrictIfOverCapacity } from './restriction.js';
import { updateBond } from './updateBond.js';

const PAGE_SIZE = 50;

async function syncBonds(transaction, managerIds, now) {
  const findRecords = (collection) =>
    findDocuments(
      transaction,
      managerIds.map((id) => collection.doc(id)),
    );
  // Read in the transaction, so that a run for an older config cannot overwrite a newer value.
  const { capacityPerUnit } = await loadConfig(transaction);
  const managers = await findRecords(collections.managers);
  const bonds = await findRecords(collections.bonds);

  for (const [index, manager] of managers.entries()) {
    const bond = updateBond(transaction, bonds[index], { capacityPerUnit }, now);
    // The bond record outlasts an erased manager.
    if (manager) restrictIfOverCapacity(transaction, { manager, bond }, now);
  }
}

/** Copies `capacityPerUnit` to each bond that differs, so an interrupted run can be repeated. */
export async function syncBondCapacity({ now }) {
  const { capacityPerUnit } = await loadConfig(firestore);
  const query = collections.bonds
    .where('capacityPerUnit', '!=', capacityPerUnit)
    .orderBy('capacityPerUnit');

  for await (const bonds of iteratePages(query, PAGE_SIZE)) {
    const managerIds = bonds.map(({ id }) => id);
    await firestore.runTransaction((transaction) => syncBonds(transaction, managerIds, now));
  }
}
