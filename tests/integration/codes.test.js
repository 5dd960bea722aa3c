import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns';
import { callAction, listRecords, readRecord } from '../../dev/server.js';
import { createClusterCodeAction } from '../../functions/codes/createClusterCode.js';
import { expireCodes } from '../../functions/codes/expireCodes.js';
import { revokeClusterCodeAction } from '../../functions/codes/revokeClusterCode.js';
import {
  configurePlatform,
  createFundedManager,
  createUnfundedManager,
} from './support/managers.js';

const CODE_INPUT = { role: 'rider', maxUses: 2, expiryDays: 14 };

let managerId;

beforeAll(() => configurePlatform());
beforeEach(async () => {
  managerId = await createFundedManager();
});

function createCode(overrides) {
  return callAction(createClusterCodeAction, managerId, { ...CODE_INPUT, ...overrides });
}

test('creates an active, unused code of 8 unambiguous characters', async () => {
  const { codeId } = await createCode();

  expect(await readRecord('codes', codeId)).toMatchObject({
    code: expect.stringMatching(/^[2-9A-HJKMNP-Z]{8}$/),
    uses: 0,
    status: 'active',
  });
});

test.each([
  ['maxUses', 0],
  ['maxUses', 51],
  ['expiryDays', 91],
  ['expiryDays', 1.5],
])('rejects %s=%d and names the field', async (field, value) => {
  await expect(createCode({ [field]: value })).rejects.toMatchObject({
    code: 'invalid-argument',
    details: { field },
  });
});

test('rejects a code before the bond is funded', async () => {
  managerId = await createUnfundedManager();

  await expect(createCode()).rejects.toMatchObject({ details: { reason: 'bond_not_funded' } });
});

test('a replayed idempotency key returns the first code and creates no other', async () => {
  const idempotencyKey = randomUUID();
  const firstResult = await createCode({ idempotencyKey });

  expect(await createCode({ idempotencyKey })).toEqual(firstResult);
  expect(await listRecords('codes', managerId)).toHaveLength(1);
});

test('rejects an idempotency key that is reused with other input', async () => {
  const idempotencyKey = randomUUID();
  await createCode({ idempotencyKey });

  await expect(createCode({ idempotencyKey, maxUses: 3 })).rejects.toMatchObject({
    code: 'invalid-argument',
  });
});

test('revokes an active code', async () => {
  const { codeId } = await createCode();

  await callAction(revokeClusterCodeAction, managerId, { codeId });

  expect(await readRecord('codes', codeId)).toMatchObject({ status: 'revoked' });
});

test("reports another manager's code as not found", async () => {
  const { codeId } = await createCode();
  const otherManagerId = await createFundedManager();

  await expect(
    callAction(revokeClusterCodeAction, otherManagerId, { codeId }),
  ).rejects.toMatchObject({ code: 'not-found' });
});

test('the expiry job expires only the codes past their expiry time', async () => {
  const shortCode = await createCode({ expiryDays: 1 });
  const longCode = await createCode({ expiryDays: 3 });

  await expireCodes({ now: addDays(new Date(), 2) });

  expect(await readRecord('codes', shortCode.codeId)).toMatchObject({ status: 'expired' });
  expect(await readRecord('codes', longCode.codeId)).toMatchObject({ status: 'active' });
});
