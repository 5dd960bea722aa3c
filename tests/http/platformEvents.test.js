import '../../dev/loadEnvironment.js';
import { randomBytes, randomUUID } from 'node:crypto';
import { subMinutes } from 'date-fns';
import { buildRedemption } from '../../dev/platform-simulator/applicants.js';
import { EVENT_ENDPOINT_URL, signEvent } from '../../dev/platform-simulator/eventSender.js';
import { createCode, createFundedManager } from '../../dev/seed/cluster.js';
import { listRecords, readRecord } from '../../dev/server.js';
import { firestore } from '../../functions/lib/firebase.js';

const BOND_AMOUNT = 5_000_000;
const PENALTY_AMOUNT = 100_000;

let managerId;

beforeEach(async () => {
  ({ managerId } = await createFundedManager({ bondAmount: BOND_AMOUNT }));
});

afterAll(() => firestore.terminate());

function buildBody(type, data, envelope) {
  return JSON.stringify({ type, timestamp: new Date(), data, ...envelope });
}

function buildPenaltyBody(overrides, envelope) {
  const data = { managerId, amount: PENALTY_AMOUNT, reason: 'Parcel lost', ...overrides };
  return buildBody('bond.penalized', data, envelope);
}

function signBody(body, overrides) {
  const secret = process.env.PLATFORM_WEBHOOK_SECRET;
  return signEvent({ secret, eventId: randomUUID(), body, ...overrides });
}

async function postEvent(body, headers = signBody(body)) {
  const response = await fetch(EVENT_ENDPOINT_URL, { method: 'POST', headers, body });
  return { status: response.status, body: await response.json() };
}

async function readBondAmount() {
  return (await readRecord('bonds', managerId)).amount;
}

describe('authentication', () => {
  const otherSecret = `whsec_${randomBytes(24).toString('base64')}`;

  test.each([
    ['no signature', () => ({ 'content-type': 'application/json' })],
    ['a signature from another secret', (body) => signBody(body, { secret: otherSecret })],
    ['the signature of another body', () => signBody(buildPenaltyBody({ amount: 1 }))],
    ['an expired signature', (body) => signBody(body, { signedAt: subMinutes(new Date(), 6) })],
  ])('replies 401 to an event with %s and changes nothing', async (_, buildHeaders) => {
    const body = buildPenaltyBody();

    const reply = await postEvent(body, buildHeaders(body));

    expect(reply).toEqual({ status: 401, body: { reason: 'signature_invalid' } });
    expect(await readBondAmount()).toBe(BOND_AMOUNT);
  });

  test('applies a replayed event once and repeats the first reply', async () => {
    const body = buildPenaltyBody();
    const headers = signBody(body);

    const firstReply = await postEvent(body, headers);
    const secondReply = await postEvent(body, headers);

    expect(firstReply.status).toBe(200);
    expect(secondReply).toEqual(firstReply);
    expect(await readBondAmount()).toBe(BOND_AMOUNT - PENALTY_AMOUNT);
  });
});

describe('replies', () => {
  test('400 names the invalid field', async () => {
    expect(await postEvent(buildPenaltyBody({ amount: 10.5 }))).toEqual({
      status: 400,
      body: { field: 'data.amount', reason: 'amount_not_integer' },
    });
  });

  test('400 names the type when it is unknown', async () => {
    const reply = await postEvent(buildBody('bond.doubled', { managerId }));

    expect(reply).toMatchObject({ status: 400, body: { field: 'type' } });
  });

  test('404 reports an unknown manager', async () => {
    const reply = await postEvent(buildPenaltyBody({ managerId: randomUUID() }));

    expect(reply).toEqual({ status: 404, body: { reason: 'not_found' } });
  });

  test('409 gives the reason for refusing an exhausted code', async () => {
    const code = await createCode(managerId, { maxUses: 1 });
    await postEvent(buildBody('code.redeemed', buildRedemption({ code })));

    const reply = await postEvent(buildBody('code.redeemed', buildRedemption({ code })));

    expect(reply).toEqual({ status: 409, body: { reason: 'code_exhausted' } });
    expect(await listRecords('requests', managerId)).toHaveLength(1);
  });

  test('413 refuses a body over 64 KiB and changes nothing', async () => {
    const reply = await postEvent(buildPenaltyBody({ padding: 'x'.repeat(65_536) }));

    expect(reply).toEqual({ status: 413, body: { reason: 'body_too_large', maxBytes: 65_536 } });
    expect(await readBondAmount()).toBe(BOND_AMOUNT);
  });

  test('200 ignores unknown fields in the envelope and the data', async () => {
    const reply = await postEvent(buildPenaltyBody({ caseNumber: 17 }, { apiVersion: 2 }));

    expect(reply).toMatchObject({ status: 200, body: { amount: PENALTY_AMOUNT } });
  });
});
