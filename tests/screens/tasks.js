import { subMinutes } from 'date-fns';

/** A task in progress for 20 minutes, last updated 2 minutes ago, with fields overridden. */
export function buildTask(overrides) {
  const now = new Date();
  return {
    id: 'task-1',
    memberId: 'member-1',
    memberName: 'Tunde Bakare',
    title: 'Pharmacy run to Yaba',
    value: 450_000,
    status: 'in_progress',
    proofUrls: [],
    rating: null,
    reason: null,
    cancelledBy: null,
    isDisputed: false,
    timeline: [],
    assignedAt: subMinutes(now, 20),
    updatedAt: subMinutes(now, 2),
    verifiedAt: null,
    ...overrides,
  };
}
