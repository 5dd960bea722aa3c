import { ACTIVITY_TYPES } from '@vouchline/domain/activity';
import { addDays, addMinutes, subHours } from 'date-fns';
import { GrpcStatus } from 'firebase-admin/firestore';
import { collections } from '../lib/collections.js';
import { findDocument } from '../lib/documents.js';
import { firestore } from '../lib/firebase.js';
import { translate } from '../lib/translate.js';
import { expo, handlePushResult, pushDeliveries } from './expo.js';
import { listPushTokens } from './pushTokens.js';

const MAX_EVENT_AGE_HOURS = 1;
const RECEIPT_DELAY_MINUTES = 15;
const RETENTION_DAYS = 1;

/** The text shows on the lock screen, so it receives no name, ID detail or amount. */
function buildMessage({ managerId, type, params, target }, language) {
  return {
    title: translate(language, `push:${type}.title`),
    body: translate(language, `push:${type}.body`, { title: params.title }),
    data: { target, managerId },
    channelId: 'default',
    priority: 'high',
    sound: 'default',
  };
}

async function claimDelivery(reference, managerId, now) {
  try {
    await reference.create({ managerId, deleteAt: addDays(now, RETENTION_DAYS) });
    return true;
  } catch (error) {
    if (error.code === GrpcStatus.ALREADY_EXISTS) return false;
    throw error;
  }
}

async function sendMessage(message, pushTokens) {
  const chunks = expo.chunkPushNotifications(pushTokens.map((to) => ({ ...message, to })));
  const tickets = await Promise.all(chunks.map((chunk) => expo.sendPushNotificationsAsync(chunk)));
  return tickets.flat().map((ticket, index) => ({ ...ticket, pushToken: pushTokens[index] }));
}

async function recordTickets(reference, tickets, now) {
  await reference.update({
    tickets: tickets.filter(({ id }) => id).map(({ id, pushToken }) => ({ id, pushToken })),
    sentAt: now,
    receiptsDueAt: addMinutes(now, RECEIPT_DELAY_MINUTES),
  });
  for (const ticket of tickets) {
    await handlePushResult(ticket, { pushToken: ticket.pushToken, sentAt: now });
  }
}

/** Pushes an activity event to the manager's devices once, however often it is called. */
export async function sendPush(event, now) {
  const { category } = ACTIVITY_TYPES[event.type];
  if (!category || event.createdAt < subHours(now, MAX_EVENT_AGE_HOURS)) return;

  const pushTokens = await listPushTokens(event.managerId);
  if (pushTokens.length === 0) return;

  const manager = await findDocument(firestore, collections.managers.doc(event.managerId));
  if (!manager?.notificationPreferences[category]) return;

  const reference = pushDeliveries.doc(event.id);
  if (!(await claimDelivery(reference, event.managerId, now))) return;

  const message = buildMessage(event, manager.language);
  const tickets = await sendMessage(message, pushTokens).catch(async (error) => {
    // Releasing the claim lets the trigger's retry send the message.
    await reference.delete();
    throw error;
  });
  await recordTickets(reference, tickets, now);
}
