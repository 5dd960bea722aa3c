import {
  getAverageRating,
  getCompletionRate,
  getTaskFigures,
  isCompletionDropping,
  sumFigures,
} from '../taskFigures.js';

function buildTask(overrides) {
  return { value: 10_000, rating: null, cancelledBy: null, isDisputed: false, ...overrides };
}

test("only the member's own cancellation lowers the completion rate", () => {
  const tasks = [
    buildTask({ status: 'verified' }),
    buildTask({ status: 'cancelled', cancelledBy: 'member' }),
    buildTask({ status: 'cancelled', cancelledBy: 'customer' }),
    buildTask({ status: 'in_progress' }),
  ];

  expect(getCompletionRate(sumFigures(tasks.map((task) => getTaskFigures(task, null))))).toBe(0.5);
});

test('a disputed task counts as rejected and earns nothing', () => {
  const task = buildTask({ status: 'rejected', isDisputed: true });

  expect(getTaskFigures(task, { status: 'reversed', amount: 500 })).toEqual(
    sumFigures([{ rejectedCount: 1, disputes: 1 }]),
  );
});

test('rates are null without tasks', () => {
  expect(getCompletionRate(sumFigures([]))).toBeNull();
  expect(getAverageRating(sumFigures([]))).toBeNull();
});

test.each([
  ['15 points lower', { jobsCompleted: 15, rejectedCount: 5 }, true],
  ['10 points lower', { jobsCompleted: 16, rejectedCount: 4 }, false],
  ['lower over 4 tasks', { rejectedCount: 4 }, false],
])('a recent completion rate that is %s', (_, recent, expected) => {
  const lifetime = sumFigures([{ jobsCompleted: 9, rejectedCount: 1 }, recent]);

  expect(isCompletionDropping(lifetime, sumFigures([recent]))).toBe(expected);
});
