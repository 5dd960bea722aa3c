import { EMPTY_FIGURES } from '@vouchline/domain/taskFigures';
import { addDays } from 'date-fns';
import { collections } from '../../functions/lib/collections.js';
import { firestore } from '../../functions/lib/firebase.js';
import { publishReliability } from '../../functions/tasks/publishReliability.js';
import { listOutboxEvents } from './support/database.js';
import { configurePlatform, createFundedManager } from './support/managers.js';
import { createActiveMember } from './support/members.js';
import { createVerifiedTask, updateTask } from './support/tasks.js';

const NOW = new Date('2026-06-01T09:00:00Z');

let managerId, memberId, applicantId;

beforeAll(() => configurePlatform());
beforeEach(async () => {
  managerId = await createFundedManager();
  ({ memberId, applicantId } = await createActiveMember(managerId, { now: NOW }));
  await Promise.all(Array.from({ length: 5 }, () => createVerifiedTask(applicantId, { now: NOW })));
  await publishReliability({ now: NOW });
});

async function listPublishedScores() {
  const events = await listOutboxEvents(managerId);
  return events
    .filter(({ type }) => type === 'cluster.updated')
    .map(({ data }) => data)
    .sort((first, second) => first.version - second.version);
}

test('publishes the scores of the cluster and its members', async () => {
  expect(await listPublishedScores()).toEqual([
    {
      managerId,
      version: 1,
      reliabilityScore: 100,
      members: [{ memberId, applicantId, reliabilityScore: 100 }],
    },
  ]);
});

test('publishes nothing while the scores are unchanged', async () => {
  await createVerifiedTask(applicantId, { now: NOW });
  await publishReliability({ now: NOW });

  expect(await listPublishedScores()).toHaveLength(1);
});

test('publishes a changed score', async () => {
  await updateTask(applicantId, { status: 'rejected', now: NOW });
  await publishReliability({ now: NOW });

  expect((await listPublishedScores()).at(-1)).toMatchObject({ version: 2, reliabilityScore: 87 });
});

test("a day leaves the cluster's score after 30 days", async () => {
  await publishReliability({ now: addDays(NOW, 29) });
  expect(await listPublishedScores()).toHaveLength(1);

  await publishReliability({ now: addDays(NOW, 30) });
  expect((await listPublishedScores()).at(-1)).toMatchObject({ reliabilityScore: null });
});

test('splits the members of a large cluster over events of at most 64 KiB', async () => {
  const batch = firestore.batch();
  for (let index = 0; index < 400; index += 1) {
    const fields = { managerId, status: 'active', applicantId: String(index).padStart(128, '0') };
    batch.create(collections.members.doc(), { ...EMPTY_FIGURES, ...fields });
  }
  await batch.commit();
  await createVerifiedTask(applicantId, { now: NOW });

  await publishReliability({ now: NOW });

  const events = (await listPublishedScores()).filter(({ version }) => version === 2);
  expect(events.flatMap(({ members }) => members)).toHaveLength(401);
  expect(events.filter((data) => JSON.stringify(data).length > 64 * 1024)).toHaveLength(0);
});
