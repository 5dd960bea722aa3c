import { addDays, addMinutes } from 'date-fns';
import { callAction, listRecords, readRecord, sendEvent } from '../../dev/server.js';
import {
  removeMemberAction,
  suspendMemberAction,
} from '../../functions/members/changeMemberStatus.js';
import { declineRequestAction } from '../../functions/requests/declineRequest.js';
import { dumpDatabase } from './support/database.js';
import { configurePlatform, createFundedManager } from './support/managers.js';
import {
  createActiveMember,
  createCode,
  createPendingRequest,
  redeemCode,
} from './support/members.js';

const REASON = 'No longer works in this area.';

let managerId;
let code;

beforeAll(() => configurePlatform());
beforeEach(async () => {
  managerId = await createFundedManager();
  code = await createCode(managerId, { maxUses: 1 });
});

test('a code as typed creates a pending request with normalized fields', async () => {
  const typedCode = ` ${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase();

  const { body } = await redeemCode(typedCode, {
    phone: '0803 000 0142',
    idImageUrl: `${process.env.PLATFORM_BASE_URL}/files/id/a.png`,
  });

  expect(await readRecord('requests', body.requestId)).toMatchObject({
    managerId,
    codeId: code,
    status: 'pending',
    kycResult: 'pending',
    phone: '+2348030000142',
    idImageUrl: '/files/id/a.png',
  });
  expect(await readRecord('clusterCounters', managerId)).toMatchObject({ pendingRequestCount: 1 });
});

test('the full ID number is stored nowhere', async () => {
  const { body } = await redeemCode(code, { idNumber: 'QX9175530264' });

  expect(await readRecord('requests', body.requestId)).toMatchObject({
    idNumberMasked: '•••• 0264',
  });
  expect(await dumpDatabase()).not.toContain('QX917553');
});

test("redemptions that race for a code's last use admit one", async () => {
  const replies = await Promise.all([redeemCode(code), redeemCode(code)]);

  expect(replies.filter(({ status }) => status !== 200)).toEqual([
    { status: 409, body: { reason: 'code_exhausted' } },
  ]);
  expect(await readRecord('codes', code)).toMatchObject({ uses: 1, status: 'exhausted' });
  expect(await listRecords('requests', managerId)).toHaveLength(1);
});

test('refuses an expired code before the expiry job has run', async () => {
  const reply = await redeemCode(code, { now: addDays(new Date(), 31) });

  expect(reply).toEqual({ status: 409, body: { reason: 'code_expired' } });
});

test('replies 404 to an unknown code', async () => {
  expect(await redeemCode('ZZZZ0000')).toMatchObject({ status: 404 });
});

test.each([
  ['selfieUrl', '/files/../payments/1'],
  ['dob', '2999-01-01'],
  ['dob', '0001-01-01'],
  ['phone', '0803'],
])('refuses %s=%s, names the field and keeps uses=0', async (field, value) => {
  const reply = await redeemCode(code, { [field]: value });

  expect(reply).toMatchObject({ status: 400, body: { field: `data.${field}` } });
  expect(await readRecord('codes', code)).toMatchObject({ uses: 0 });
});

describe('the single-cluster rule', () => {
  let otherManagerId;

  beforeAll(async () => {
    otherManagerId = await createFundedManager();
  });

  test('refuses an applicant with a pending request, and keeps uses=0', async () => {
    const { applicantId } = await createPendingRequest(otherManagerId);

    const reply = await redeemCode(code, { applicantId });

    expect(reply).toEqual({ status: 409, body: { reason: 'applicant_request_pending' } });
    expect(await readRecord('codes', code)).toMatchObject({ uses: 0, status: 'active' });
  });

  test('refuses a suspended member', async () => {
    const { applicantId, memberId } = await createActiveMember(otherManagerId);
    await callAction(suspendMemberAction, otherManagerId, { memberId, reason: REASON });

    const { body } = await redeemCode(code, { applicantId });

    expect(body).toEqual({ reason: 'applicant_already_member' });
  });

  test('accepts a declined applicant', async () => {
    const { applicantId, requestId } = await createPendingRequest(managerId);
    await callAction(declineRequestAction, managerId, { requestId, reason: REASON });

    expect(await redeemCode(code, { applicantId })).toMatchObject({ status: 200 });
  });

  test('accepts a removed member only in another cluster', async () => {
    const { applicantId, memberId } = await createActiveMember(managerId);
    await callAction(removeMemberAction, managerId, { memberId, reason: REASON });

    const sameClusterReply = await redeemCode(code, { applicantId });
    const otherClusterReply = await redeemCode(await createCode(otherManagerId), { applicantId });

    expect(sameClusterReply.body).toEqual({ reason: 'applicant_removed_from_cluster' });
    expect(otherClusterReply.status).toBe(200);
  });
});

describe('kyc.completed', () => {
  test.each([
    { first: ['verified', 1], second: ['failed', 0], expected: 'verified' },
    { first: ['failed', 0], second: ['verified', 1], expected: 'verified' },
    { first: ['failed', 0], second: ['verified', 0], expected: 'failed' },
    { first: ['verified', 0], second: ['failed', 0], expected: 'failed' },
  ])('[result, minute] $first then $second ends $expected', async ({ first, second, expected }) => {
    const { requestId } = (await redeemCode(code)).body;
    const startTime = new Date();

    for (const [result, minute] of [first, second]) {
      await sendEvent(
        'kyc.completed',
        { requestId, result },
        { now: addMinutes(startTime, minute) },
      );
    }

    expect(await readRecord('requests', requestId)).toMatchObject({ kycResult: expected });
  });

  test('is a conflict after a decision', async () => {
    const { requestId } = (await redeemCode(code)).body;
    await callAction(declineRequestAction, managerId, { requestId, reason: REASON });

    const reply = await sendEvent('kyc.completed', { requestId, result: 'verified' });

    expect(reply).toEqual({ status: 409, body: { reason: 'request_already_decided' } });
  });
});
