import { addDays, startOfSecond } from 'date-fns';
import { callAction, listRecords, readRecord } from '../../dev/server.js';
import { approveRequestAction } from '../../functions/requests/approveRequest.js';
import { declineRequestAction } from '../../functions/requests/declineRequest.js';
import { listOutboxEvents } from './support/database.js';
import { configurePlatform, createFundedManager } from './support/managers.js';
import { createActiveMember, createPendingRequest } from './support/members.js';

const REASON = 'I do not know this person.';

let managerId;

// Each member's limit is the whole bond, and the capacity fits two members.
beforeAll(() => configurePlatform({ memberLimitRate: 1, capacityPerUnit: 200 }));
beforeEach(async () => {
  managerId = await createFundedManager(5_000_000);
});

function approveRequest(requestId, now) {
  return callAction(approveRequestAction, managerId, { requestId }, now);
}

function declineRequest(requestId, reason = REASON) {
  return callAction(declineRequestAction, managerId, { requestId, reason });
}

test('an approval creates an active member and uses their limit of the capacity', async () => {
  const { requestId } = await createPendingRequest(managerId, { role: 'agent' });

  const { memberId } = await approveRequest(requestId);

  expect(await readRecord('members', memberId)).toMatchObject({
    name: 'Tunde Bakare',
    status: 'active',
    operatingLimit: 5_000_000,
    jobsCompleted: 0,
    completionRate: null,
  });
  expect(await readRecord('requests', requestId)).toMatchObject({ status: 'approved', memberId });
  expect(await readRecord('bonds', managerId)).toMatchObject({ usedCapacity: 5_000_000 });
  expect(await readRecord('clusterCounters', managerId)).toMatchObject({
    activeAgentCount: 1,
    activeRiderCount: 0,
    pendingRequestCount: 0,
  });
});

test('an approval starts an active period at the whole second', async () => {
  const now = new Date();

  const { memberId, applicantId } = await createActiveMember(managerId, { now });

  expect((await readRecord('applicants', applicantId)).activePeriods).toMatchObject([
    { memberId, managerId, timeZone: 'Africa/Lagos', startedAt: startOfSecond(now), endedAt: null },
  ]);
});

test('an approval enqueues request.decided and member.updated', async () => {
  const { memberId, applicantId } = await createActiveMember(managerId);

  const events = await listOutboxEvents(managerId);

  expect(Object.fromEntries(events.map(({ type, data }) => [type, data]))).toMatchObject({
    'request.decided': { applicantId, status: 'approved', reason: null },
    'member.updated': { memberId, isVouched: true, canReceiveTasks: true, version: 1 },
  });
});

test('rejects approval until the KYC result is verified', async () => {
  const { requestId } = await createPendingRequest(managerId, { kycResult: 'pending' });

  await expect(approveRequest(requestId)).rejects.toMatchObject({
    details: { reason: 'kyc_pending' },
  });
});

test('rejects approval after 14 days, before the expiry job has run', async () => {
  const { requestId } = await createPendingRequest(managerId);

  await expect(approveRequest(requestId, addDays(new Date(), 15))).rejects.toMatchObject({
    details: { reason: 'request_expired' },
  });
});

test('rejects a delayed approval once the applicant has made a newer request', async () => {
  const { requestId, applicantId } = await createPendingRequest(managerId);
  const now = addDays(new Date(), 15);
  await createPendingRequest(await createFundedManager(), { applicantId, now });

  await expect(approveRequest(requestId)).rejects.toMatchObject({
    details: { reason: 'request_expired' },
  });
});

test('two approvals that race for the last capacity admit one member', async () => {
  await createActiveMember(managerId);
  const requests = [await createPendingRequest(managerId), await createPendingRequest(managerId)];

  const results = await Promise.allSettled(
    requests.map(({ requestId }) => approveRequest(requestId)),
  );

  const errors = results.filter(({ status }) => status === 'rejected').map(({ reason }) => reason);
  expect(errors).toMatchObject([{ details: { reason: 'capacity_exceeded' } }]);
  expect(await listRecords('members', managerId)).toHaveLength(2);
  expect(await readRecord('bonds', managerId)).toMatchObject({ usedCapacity: 10_000_000 });
});

test('a decline stores the reason and enqueues it for the platform', async () => {
  const { requestId } = await createPendingRequest(managerId);

  await declineRequest(requestId);

  expect(await readRecord('requests', requestId)).toMatchObject({
    status: 'declined',
    declineReason: REASON,
  });
  expect(await listOutboxEvents(managerId)).toMatchObject([
    { type: 'request.decided', data: { requestId, status: 'declined', reason: REASON } },
  ]);
});

test.each(['short', ' '.repeat(12)])('a decline with reason "%s" saves nothing', async (reason) => {
  const { requestId } = await createPendingRequest(managerId);

  await expect(declineRequest(requestId, reason)).rejects.toMatchObject({
    details: { field: 'reason', reason: 'reason_too_short' },
  });
  expect(await readRecord('requests', requestId)).toMatchObject({ status: 'pending' });
});

describe.each([
  ['approveRequest', approveRequest],
  ['declineRequest', declineRequest],
])('%s', (_name, decideRequest) => {
  test('rejects a request that is already decided', async () => {
    const { requestId } = await createPendingRequest(managerId);
    await declineRequest(requestId);

    await expect(decideRequest(requestId)).rejects.toMatchObject({
      code: 'failed-precondition',
      details: { reason: 'request_already_decided' },
    });
  });

  test("reports another manager's request as not found", async () => {
    const { requestId } = await createPendingRequest(await createFundedManager());

    await expect(decideRequest(requestId)).rejects.toMatchObject({ code: 'not-found' });
  });
});
