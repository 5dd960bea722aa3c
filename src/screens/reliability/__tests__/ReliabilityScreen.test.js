import { fireEvent, screen } from '@testing-library/react-native';
import { subDays } from 'date-fns';
import { buildMember } from '../../../../tests/screens/members';
import { buildDayTotal } from '../../../../tests/screens/periodTotals';
import { renderScreen } from '../../../../tests/screens/renderScreen';
import { rankMembers } from '../memberRanking';
import { ReliabilityScreen } from '../ReliabilityScreen';

const NOW = new Date('2026-06-30T12:00:00Z');

beforeEach(() => jest.useFakeTimers({ now: NOW }));

function buildNamedMember(name, fields) {
  return buildMember({ id: name, name, lastActiveAt: NOW, ...fields });
}

function renderReliability(periodTotals, members) {
  return renderScreen(ReliabilityScreen, { collections: { periodTotals, members } });
}

test('explains the score with the figures of the last 30 days only', async () => {
  await renderReliability([
    buildDayTotal('2026-06-30', { jobsCompleted: 18, ratingSum: 46, ratingCount: 10 }),
    buildDayTotal('2026-06-01', { rejectedCount: 2, disputes: 1 }),
    buildDayTotal('2026-05-31', { rejectedCount: 50 }),
  ]);

  expect(screen.getByText('84')).toBeOnTheScreen();
  expect(screen.getByText('18 of 20 closed tasks verified (90%)')).toBeOnTheScreen();
  expect(screen.getByText('22.5 of 25 points')).toBeOnTheScreen();
  expect(screen.getByText('1 dispute in 20 closed tasks')).toBeOnTheScreen();
});

test('explains the scaled parts of a cluster without ratings', async () => {
  await renderReliability([buildDayTotal('2026-06-30', { jobsCompleted: 5 })]);

  expect(screen.getByText('80 of 80 points')).toBeOnTheScreen();
  expect(screen.getByText(/^No ratings yet/)).toBeOnTheScreen();
});

test('shows no score under five closed tasks', async () => {
  await renderReliability([buildDayTotal('2026-06-30', { jobsCompleted: 4 })]);

  expect(screen.getByText('No score yet')).toBeOnTheScreen();
  expect(screen.getByText(/You have 4 so far/)).toBeOnTheScreen();
});

test('opens a member who lowers the score', async () => {
  const { onNavigate } = await renderReliability(
    [buildDayTotal('2026-06-30', { jobsCompleted: 20 })],
    [buildNamedMember('Tunde', { jobsCompleted: 3, rejectedCount: 2 })],
  );

  fireEvent.press(await screen.findByText('Tunde'));

  expect(onNavigate).toHaveBeenCalledWith('MemberDetail', { memberId: 'Tunde' });
});

test('ranks scored members who were active in the window by distance from the cluster', () => {
  const members = [
    buildNamedMember('below', { jobsCompleted: 7, rejectedCount: 3 }),
    buildNamedMember('lowest', { jobsCompleted: 5, rejectedCount: 5 }),
    buildNamedMember('above', { jobsCompleted: 10 }),
    buildNamedMember('unscored', { rejectedCount: 4 }),
    buildNamedMember('inactive', { rejectedCount: 9, lastActiveAt: subDays(NOW, 31) }),
  ];

  const ranking = rankMembers(members, { clusterScore: 90, startTime: subDays(NOW, 30) });

  expect(ranking.lowering.map(({ member }) => member.name)).toEqual(['lowest', 'below']);
  expect(ranking.lifting.map(({ member }) => member.name)).toEqual(['above']);
});
