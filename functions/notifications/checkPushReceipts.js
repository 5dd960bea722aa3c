import { FieldValue } from 'firebase-admin/firestore';
import { firestore } from '../lib/firebase.js';
import { iteratePages } from '../lib/pagination.js';
import { expo, handlePushResult, pushDeliveries } from './expo.js';

async function fetchReceipts(tickets) {
  const chunks = expo.chunkPushNotificationReceiptIds(tickets.map(({ id }) => id));
  const receipts = await Promise.all(
    chunks.map((ids) => expo.getPushNotificationReceiptsAsync(ids)),
  );
  return Object.assign({}, ...receipts);
}

async function checkDeliveries(deliveries) {
  const tickets = deliveries.flatMap(({ tickets, sentAt }) =>
    tickets.map((ticket) => ({ ...ticket, sentAt })),
  );
  const receipts = await fetchReceipts(tickets);
  for (const ticket of tickets) await handlePushResult(receipts[ticket.id], ticket);

  // A delivery that lacks a receipt stays due until its TTL; Expo keeps receipts for a day.
  const completeDeliveries = deliveries.filter((delivery) =>
    delivery.tickets.every(({ id }) => receipts[id]),
  );
  const batch = firestore.batch();
  for (const { id } of completeDeliveries) {
    batch.update(pushDeliveries.doc(id), { tickets: [], receiptsDueAt: FieldValue.delete() });
  }
  await batch.commit();
}

/** Drops the tokens that Apple or Google report as no longer registered. */
export async function checkPushReceipts({ now }) {
  const query = pushDeliveries.where('receiptsDueAt', '<=', now).orderBy('receiptsDueAt');
  for await (const deliveries of iteratePages(query)) await checkDeliveries(deliveries);
}
