import { collections } from '../lib/collections.js';
import { firestore } from '../lib/firebase.js';
import { processRecords } from '../lib/pagination.js';

const ERASED_FIELDS = {
  legalName: null,
  phone: null,
  idType: null,
  idNumberMasked: null,
  dob: null,
  idImageUrl: null,
  selfieUrl: null,
  kycErasureAt: null,
};

async function eraseKycFields({ id }) {
  // The request's activity entries repeat the legal name.
  const activityEvents = await collections.activityEvents.where('target.id', '==', id).get();

  const batch = firestore.batch();
  activityEvents.forEach(({ ref }) => batch.delete(ref));
  batch.update(collections.requests.doc(id), ERASED_FIELDS);
  await batch.commit();
}

export function eraseExpiredKycFields({ now }) {
  const query = collections.requests.where('kycErasureAt', '<=', now).orderBy('kycErasureAt');
  return processRecords(query, eraseKycFields);
}
