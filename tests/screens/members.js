import { EMPTY_FIGURES, getAverageRating, getCompletionRate } from '@vouchline/domain/taskFigures';

export function buildMember(overrides) {
  const member = {
    id: 'member-1',
    name: 'Chidi Eze',
    role: 'rider',
    phone: '+2348030000142',
    status: 'active',
    statusReason: null,
    operatingLimit: 3_000_000,
    liveTaskCount: 0,
    liveValue: 0,
    isOverLimit: false,
    isCompletionDropping: false,
    joinedAt: new Date('2026-03-10T09:00:00Z'),
    lastActiveAt: new Date(),
    ...EMPTY_FIGURES,
    ...overrides,
  };
  return {
    ...member,
    completionRate: getCompletionRate(member),
    avgRating: getAverageRating(member),
  };
}
