import { firestore } from './firebase.js';

/** Collections that a manager can read. Server-only collections are declared by their feature. */
export const collections = {
  activityEvents: firestore.collection('activityEvents'),
  bonds: firestore.collection('bonds'),
  clusterCounters: firestore.collection('clusterCounters'),
  codes: firestore.collection('codes'),
  config: firestore.collection('config'),
  devices: firestore.collection('devices'),
  earnings: firestore.collection('earnings'),
  managers: firestore.collection('managers'),
  members: firestore.collection('members'),
  periodTotals: firestore.collection('periodTotals'),
  reports: firestore.collection('reports'),
  requests: firestore.collection('requests'),
  tasks: firestore.collection('tasks'),
  wallets: firestore.collection('wallets'),
  walletTxns: firestore.collection('walletTxns'),
};
