import { getTopUpForLimit } from '@vouchline/domain/capacity';
import { listRecords, readRecord, sendEvent } from '../../dev/server.js';
import { configurePlatform, createFundedManager, topUpBond } from './support/managers.js';
import { createActiveMember } from './support/members.js';
import { listWalletTxns, penalizeBond } from './support/money.js';

// The bond is 5,000,000 and its one member has a limit of 1,000,000.
let managerId;
let member;

beforeAll(() => configurePlatform());
beforeEach(async () => {
  managerId = await createFundedManager();
  member = await createActiveMember(managerId);
});

const readBond = () => readRecord('bonds', managerId);
const readManagerStatus = async () => (await readRecord('managers', managerId)).status;

test('a penalty lowers the bond and records its reason and member', async () => {
  await penalizeBond(managerId, 1_000_000, { applicantId: member.applicantId });

  expect(await readBond()).toMatchObject({ amount: 4_000_000, status: 'forfeited_partial' });
  expect(await readManagerStatus()).toBe('active');
  expect(await listWalletTxns(managerId, 'penalty')).toMatchObject([
    { amount: -1_000_000, reason: 'Lost parcel', memberName: 'Tunde Bakare' },
  ]);
});

test('a penalty is capped at the bond', async () => {
  const { body } = await penalizeBond(managerId, 9_000_000);

  expect(body.amount).toBe(5_000_000);
  expect(await readBond()).toMatchObject({ amount: 0 });
});

test('a penalty that names an applicant outside the cluster is not found', async () => {
  const { status } = await penalizeBond(managerId, 1000, { applicantId: 'other-applicant' });

  expect(status).toBe(404);
  expect(await readBond()).toMatchObject({ amount: 5_000_000 });
});

test('only a top-up that covers the used capacity lifts a restriction', async () => {
  await penalizeBond(managerId, 4_900_000);
  const requiredAmount = getTopUpForLimit(await readBond(), 0);

  await topUpBond(managerId, requiredAmount - 1);
  expect(await readManagerStatus()).toBe('restricted');
  await topUpBond(managerId, 1);

  expect(await readManagerStatus()).toBe('active');
  expect(await readBond()).toMatchObject({ amount: 333_334, status: 'active' });
});

describe('a change of capacityPerUnit', () => {
  afterEach(() => configurePlatform());

  test('reaches an existing bond', async () => {
    await sendEvent('config.updated', { capacityPerUnit: 200 });

    expect(await readBond()).toMatchObject({ capacityPerUnit: 200 });
    expect(await readManagerStatus()).toBe('active');
  });

  test('restricts a manager once when used capacity exceeds capacity', async () => {
    await sendEvent('config.updated', { capacityPerUnit: 10 });
    await sendEvent('config.updated', { capacityPerUnit: 5 });

    const events = await listRecords('activityEvents', managerId);
    expect(await readManagerStatus()).toBe('restricted');
    expect(events.filter(({ type }) => type === 'manager_restricted')).toHaveLength(1);
  });
});
