import { addDays } from 'date-fns';
import { callAction, listRecords, readRecord } from '../../dev/server.js';
import { declineRequestAction } from '../../functions/requests/declineRequest.js';
import { eraseExpiredKycFields } from '../../functions/requests/eraseExpiredKycFields.js';
import { expireRequests } from '../../functions/requests/expireRequests.js';
import { dumpDatabase } from './support/database.js';
import { configurePlatform, createFundedManager } from './support/managers.js';
import { createActiveMember, createPendingRequest } from './support/members.js';

const NOW = new Date();

let managerId;

beforeAll(() => configurePlatform());
beforeEach(async () => {
  managerId = await createFundedManager();
});

test('the expiry job expires each request of 14 days once', async () => {
  const oldRequest = await createPendingRequest(managerId, { now: NOW });
  const newRequest = await createPendingRequest(managerId, { now: addDays(NOW, 2) });

  await expireRequests({ now: addDays(NOW, 15) });
  await expireRequests({ now: addDays(NOW, 15) });

  expect(await readRecord('requests', oldRequest.requestId)).toMatchObject({ status: 'expired' });
  expect(await readRecord('requests', newRequest.requestId)).toMatchObject({ status: 'pending' });
  expect(await readRecord('clusterCounters', managerId)).toMatchObject({ pendingRequestCount: 1 });
  expect(await listRecords('outbox', managerId)).toHaveLength(1);
});

test('the KYC data of a declined request is erased after 90 days', async () => {
  const kycFields = { legalName: 'Bisi Kolawole', dob: '1984-07-19', phone: '+2348030000191' };
  const { requestId } = await createPendingRequest(managerId, kycFields);
  await callAction(declineRequestAction, managerId, { requestId, reason: 'Not known to me.' });

  await eraseExpiredKycFields({ now: addDays(NOW, 89) });
  expect(await readRecord('requests', requestId)).toMatchObject(kycFields);

  await eraseExpiredKycFields({ now: addDays(NOW, 91) });
  const dump = await dumpDatabase();
  expect(Object.values(kycFields).filter((value) => dump.includes(value))).toEqual([]);
  expect(await readRecord('requests', requestId)).toMatchObject({ status: 'declined' });
});

test('the retention job erases an expired request and keeps an approved one', async () => {
  await createPendingRequest(managerId);
  await createActiveMember(managerId);
  const now = addDays(NOW, 105);

  await expireRequests({ now });
  await eraseExpiredKycFields({ now });

  const requests = await listRecords('requests', managerId);
  expect(Object.fromEntries(requests.map(({ status, legalName }) => [status, legalName]))).toEqual({
    expired: null,
    approved: 'Tunde Bakare',
  });
});
