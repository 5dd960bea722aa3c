import { randomUUID } from 'node:crypto';
import express from 'express';

function buildNotRegisteredError(token) {
  return {
    status: 'error',
    message: `token=${token} is not a registered push recipient`,
    details: { error: 'DeviceNotRegistered', expoPushToken: token },
  };
}

/** The two endpoints of Expo's push service that expo-server-sdk calls. */
export function createPushService(inbox) {
  const receipts = new Map();
  const failureStagesByToken = new Map();

  function acceptMessage(message) {
    const failureStage = failureStagesByToken.get(message.to);
    if (failureStage === 'ticket') return buildNotRegisteredError(message.to);

    const id = randomUUID();
    receipts.set(id, failureStage ? buildNotRegisteredError(message.to) : { status: 'ok' });
    if (!failureStage) inbox.addMessage({ ...message, channel: 'push' });
    return { status: 'ok', id };
  }

  /** Expo reports `DeviceNotRegistered` at once (`ticket`) or later (`receipt`). */
  function unregisterToken(token, failureStage = 'receipt') {
    failureStagesByToken.set(token, failureStage);
  }

  const router = express.Router().use(express.json({ limit: '1mb' }));

  router.post('/--/api/v2/push/send', (request, response) => {
    const messages = [request.body]
      .flat()
      .flatMap((message) => [message.to].flat().map((to) => ({ ...message, to })));
    response.json({ data: messages.map(acceptMessage) });
  });

  router.post('/--/api/v2/push/getReceipts', (request, response) => {
    const knownIds = request.body.ids.filter((id) => receipts.has(id));
    response.json({ data: Object.fromEntries(knownIds.map((id) => [id, receipts.get(id)])) });
  });

  return { router, unregisterToken };
}
