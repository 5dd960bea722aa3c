import { getReliability, getReliabilityStartDate } from '../reliability.js';
import { sumFigures } from '../taskFigures.js';

const FIGURES = {
  jobsCompleted: 18,
  rejectedCount: 2,
  disputes: 1,
  ratingSum: 40,
  ratingCount: 10,
};

test('weighs completion 60, rating 25 and disputes 15', () => {
  expect(getReliability(sumFigures([FIGURES]))).toEqual({
    score: 80,
    parts: {
      completion: { value: 0.9, points: 54, maxPoints: 60 },
      rating: { value: 4, points: 18.75, maxPoints: 25 },
      disputes: { value: 0.05, points: 7.5, maxPoints: 15 },
    },
  });
});

test('does not depend on size', () => {
  expect(getReliability(sumFigures(Array(100).fill(FIGURES))).score).toBe(80);
});

test('scales completion and disputes to 100 without a rating', () => {
  expect(getReliability(sumFigures([{ jobsCompleted: 5 }]))).toMatchObject({
    score: 100,
    parts: { completion: { maxPoints: 80 }, rating: null, disputes: { maxPoints: 20 } },
  });
});

test('dispute points are never negative', () => {
  expect(getReliability(sumFigures([{ rejectedCount: 5, disputes: 5 }])).score).toBe(0);
});

test('there is no score under 5 closed tasks', () => {
  expect(getReliability(sumFigures([{ jobsCompleted: 4 }]))).toBeNull();
});

test('the window is 30 days including today', () => {
  expect(getReliabilityStartDate('2026-06-30')).toBe('2026-06-01');
});
