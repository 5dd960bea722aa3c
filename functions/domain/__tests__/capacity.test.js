import {
  getCapacity,
  getRemainingMemberCount,
  getTopUpForLimit,
  getTopUpForNewMember,
} from '../capacity.js';

const CONFIG = { memberLimitRate: 0.2 };

function buildBond(usedCapacity) {
  return { amount: 100_000, capacityPerUnit: 300, usedCapacity };
}

test('capacity is three times the bond at capacityPerUnit 300', () => {
  expect(getCapacity(buildBond(0))).toBe(300_000);
});

test('counts only the members whose whole limit fits', () => {
  expect(getRemainingMemberCount(buildBond(250_000), CONFIG)).toBe(2);
});

test('the remaining member count is 0 when used capacity exceeds capacity', () => {
  expect(getRemainingMemberCount(buildBond(400_000), CONFIG)).toBe(0);
});

test('the top-up for a new member covers the limit that the top-up itself raises', () => {
  // 300,000 used + 21,428 limit <= 321,429 capacity at a bond of 107,143.
  expect(getTopUpForNewMember(buildBond(300_000), CONFIG)).toBe(7143);
});

test('no top-up admits a member when the limit grows as fast as the capacity', () => {
  const bond = { ...buildBond(1), capacityPerUnit: 20 };

  expect(getTopUpForNewMember(bond, CONFIG)).toBeNull();
});

test('the top-up for a fixed limit is rounded up', () => {
  expect(getTopUpForLimit(buildBond(300_000), 100)).toBe(34);
});
