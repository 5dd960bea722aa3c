import { screen } from '@testing-library/react-native';
import { addHours } from 'date-fns';
import { pressControl } from '../../../../tests/screens/controls';
import { buildDayTotal } from '../../../../tests/screens/periodTotals';
import { renderScreen } from '../../../../tests/screens/renderScreen';
import { EarningsScreen } from '../EarningsScreen';

// A Wednesday in Africa/Lagos.
const NOW = new Date('2026-04-08T11:00:00Z');

function buildMemberTotal(memberName, earnedAmount) {
  const week = { scope: 'member', period: 'week', startDate: '2026-04-06' };
  return { ...week, id: memberName, memberId: memberName, memberName, earnedAmount };
}

function buildEarning(taskTitle, verificationTime, status = 'pending') {
  const createdAt = new Date(verificationTime);
  return {
    id: taskTitle,
    taskId: taskTitle,
    taskTitle,
    memberName: 'Halima Musa',
    taskValue: 150_000,
    shareRate: 0.018,
    amount: 2700,
    status,
    createdAt,
    availableAt: addHours(createdAt, 72),
  };
}

const DAY_TOTALS = [
  buildDayTotal('2026-03-31', { earnedAmount: 40_000, jobsCompleted: 1 }),
  buildDayTotal('2026-04-05', { earnedAmount: 20_000, jobsCompleted: 1 }),
  buildDayTotal('2026-04-06', { earnedAmount: 100_000, jobsCompleted: 1 }),
  buildDayTotal('2026-04-08', { earnedAmount: 55_000, jobsCompleted: 1 }),
];

function renderEarnings(collections, options) {
  jest.useFakeTimers({ now: NOW });
  return renderScreen(EarningsScreen, {
    collections: { periodTotals: DAY_TOTALS, ...collections },
    ...options,
  });
}

test.each([
  ['Day', '8 April 2026', '₦550'],
  ['Week', '6 Apr – 12 Apr 2026', '₦1,550'],
  ['Month', 'April 2026', '₦1,750'],
])('totals the current period of the %s view', async (periodName, expectedTitle, expectedTotal) => {
  await renderEarnings();

  await pressControl(periodName, 'tab');

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getAllByText(/^₦/)[0]).toHaveTextContent(expectedTotal);
});

test('totals an earlier week that spans two months', async () => {
  await renderEarnings();

  await pressControl('Previous week');

  expect(screen.getByText('₦600')).toBeOnTheScreen();
});

test('offers no period after today or before the account existed', async () => {
  await renderEarnings({}, { manager: { createdAt: NOW } });

  expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
});

test('shows the amount of a tapped bar', async () => {
  await renderEarnings();

  await pressControl('8 April: ₦550', 'radio');

  expect(screen.getByText('₦550')).toBeOnTheScreen();
});

test('changes the day when a bar is tapped in the day view', async () => {
  await renderEarnings();
  await pressControl('Day', 'tab');

  await pressControl('6 April: ₦1,000', 'radio');

  expect(screen.getByText('6 April 2026')).toBeOnTheScreen();
});

test('splits the entries at midnight in the time zone of the cluster', async () => {
  await renderEarnings({
    earnings: [
      buildEarning('Monday task', '2026-04-05T23:00:00Z'),
      buildEarning('Sunday task', '2026-04-05T22:59:59Z'),
    ],
  });
  expect(screen.getByText(/day task/)).toHaveTextContent('Monday task');

  await pressControl('Previous week');

  expect(screen.getByText(/day task/)).toHaveTextContent('Sunday task');
});

test('shows the value, rate and availability time of an entry, and opens its task', async () => {
  const { onNavigate } = await renderEarnings({
    earnings: [buildEarning('task-1', '2026-04-08T10:40:00Z')],
  });

  await pressControl(/task-1/);

  expect(screen.getByText('Halima Musa · ₦1,500 × 1.8%')).toBeOnTheScreen();
  expect(screen.getByText(/Pending · available Sat,? 11:40/)).toBeOnTheScreen();
  expect(onNavigate).toHaveBeenCalledWith('TaskDetail', { taskId: 'task-1' });
});

test('lists the top five members, and the others on request', async () => {
  const periodTotals = [1, 2, 3, 4, 5, 6].map((rank) =>
    buildMemberTotal(`Member ${rank}`, 700 - rank),
  );
  await renderEarnings({ periodTotals });
  expect(screen.queryByText('Member 6')).toBeNull();

  await pressControl('Show more members');

  expect(screen.getByText('Member 6')).toBeOnTheScreen();
});

test('shows an error, not a zero total, when the listeners fail', async () => {
  await renderEarnings({ periodTotals: 'error', earnings: 'error' });

  expect(screen.getByText('We couldn’t load this')).toBeOnTheScreen();
  expect(screen.queryByText('₦0')).toBeNull();
});

test('replaces the chart with a notice, not a skeleton, if its totals cannot load', async () => {
  await renderEarnings({ periodTotals: 'error', earnings: [] });

  // One notice is the chart's, and the other is the member contributions'.
  expect(screen.getAllByText('This will load when the connection is back.')).toHaveLength(2);
});
