import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns';
import { listRecords } from '../../dev/server.js';
import { firestore } from '../../functions/lib/firebase.js';
import { enqueuePlatformEvent, outbox, retryOutbox } from '../../functions/platform/outbox.js';
import { expectLog } from './support/logs.js';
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
  expectLog(/WARNING.*status=503/);
  simulator.events.setOutage(true);
  await retryOutbox({ now: addHours(NOW, 1) });
  expect(await listRecords('outbox', managerId)).toMatchObject([{ attemptCount: 1 }]);

  simulator.events.setOutage(false);
  await retryOutbox({ now: addHours(NOW, 2) });

  expect(simulator.events.listEvents({ managerId })).toHaveLength(1);
});

test('logs an error with the event type once an entry has failed ten times', async () => {
  expectLog(/ERROR.*type=manager.deleted attemptCount=10/);
  const [{ id }] = await listRecords('outbox', managerId);
  await outbox.doc(id).update({ attemptCount: 9 });
  simulator.events.setOutage(true);

  await retryOutbox({ now: addHours(NOW, 1) });

  expect(await listRecords('outbox', managerId)).toMatchObject([{ attemptCount: 10 }]);
});
