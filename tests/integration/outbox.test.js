import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns';
import { listRecords } from '../../dev/server.js';
import { firestore } from '../../functions/lib/firebase.js';
import { enqueuePlatformEvent, retryOutbox } from '../../functions/platform/outbox.js';
import { useSimulator } from './support/simulator.js';

const NOW = new Date();

const simulator = useSimulator();

let managerId;

beforeEach(async () => {
  managerId = randomUUID();
  await firestore.runTransaction(async (transaction) =>
    enqueuePlatformEvent(transaction, { managerId, type: 'manager.deleted', data: {} }, NOW),
  );
});

afterEach(() => simulator.events.setOutage(false));

test('delivers a signed event and deletes its outbox entry', async () => {
  await retryOutbox({ now: addHours(NOW, 1) });

  expect(simulator.events.listEvents({ managerId })).toMatchObject([{ type: 'manager.deleted' }]);
  expect(await listRecords('outbox', managerId)).toEqual([]);
});

test('keeps an event during an outage and delivers it afterwards', async () => {
  simulator.events.setOutage(true);
  await retryOutbox({ now: addHours(NOW, 1) });
  expect(await listRecords('outbox', managerId)).toMatchObject([{ attemptCount: 1 }]);

  simulator.events.setOutage(false);
  await retryOutbox({ now: addHours(NOW, 2) });

  expect(simulator.events.listEvents({ managerId })).toHaveLength(1);
});
