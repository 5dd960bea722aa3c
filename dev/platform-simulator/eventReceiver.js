import express from 'express';
import { Webhook, WebhookVerificationError } from 'standardwebhooks';

/** The platform's `POST /events`: verifies, deduplicates and records the server's events. */
export function createEventReceiver(webhookSecret) {
  const webhook = new Webhook(webhookSecret);
  const eventsById = new Map();
  const membersById = new Map();
  let hasOutage = false;

  function recordEvent(id, event) {
    if (eventsById.has(id)) return;
    eventsById.set(id, { id, ...event });
    if (event.type !== 'member.updated') return;

    const storedVersion = membersById.get(event.data.memberId)?.version ?? -1;
    if (event.data.version > storedVersion) membersById.set(event.data.memberId, event.data);
  }

  function receiveEvent({ body, headers }, response) {
    if (hasOutage) return response.status(503).json({ reason: 'unavailable' });
    try {
      recordEvent(headers['webhook-id'], webhook.verify(body, headers));
    } catch (error) {
      if (!(error instanceof WebhookVerificationError)) throw error;
      return response.status(401).json({ reason: 'signature_invalid' });
    }
    response.json({});
  }

  /** Returns the matching events, `{ id, type, timestamp, data }`, oldest first. */
  function listEvents({ managerId, type } = {}) {
    return [...eventsById.values()]
      .filter((event) => !managerId || event.data.managerId === managerId)
      .filter((event) => !type || event.type === type);
  }

  return {
    router: express.Router().post('/events', express.raw({ type: '*/*' }), receiveEvent),
    listEvents,
    /** Returns the data of the member's highest `member.updated` version, if one has arrived. */
    findMember: (memberId) => membersById.get(memberId),
    getOutage: () => hasOutage,
    setOutage(isEnabled) {
      hasOutage = isEnabled;
    },
  };
}
