import { act, fireEvent, screen } from '@testing-library/react-native';
import { addDays, subDays, subMinutes } from 'date-fns';
import { buildDayTotal } from '../../../../tests/screens/periodTotals';
import { renderScreen } from '../../../../tests/screens/renderScreen';
import { buildTask } from '../../../../tests/screens/tasks';
import { useQueryStore } from '../../../stores/queryStore';
import { HomeScreen } from '../HomeScreen';

// A Wednesday, 14:00 in the cluster's zone and 08:00 in the device's.
const NOW = new Date('2026-06-10T13:00:00Z');
const COUNTERS = { activeAgentCount: 5, activeRiderCount: 7, liveTaskCount: 6 };
const MAX_READ_COUNT = 60;

const MEMBER = { id: 'member-1', name: 'Ife Ojo', status: 'active', lastActiveAt: NOW };
const REQUEST = { id: 'request-1', legalName: 'Ngozi Okafor', status: 'pending' };
const FAILED_TOP_UP = {
  id: 'txn-1',
  type: 'bond_topup',
  status: 'failed',
  amount: 100_000,
  createdAt: subDays(NOW, 1),
  settledAt: subDays(NOW, 1),
};

beforeEach(() => jest.useFakeTimers({ now: NOW }));

function renderHome(collections, options) {
  return renderScreen(HomeScreen, { counters: COUNTERS, collections, ...options });
}

function buildDayTotals(amountsByDate) {
  return Object.entries(amountsByDate).map(([startDate, earnedAmount]) =>
    buildDayTotal(startDate, { earnedAmount }),
  );
}

function buildStalledTask(id) {
  return buildTask({ id, updatedAt: subMinutes(NOW, 52) });
}

test('counts unread platform events on the bell, which opens Activity', async () => {
  const { onNavigate } = await renderHome({
    activityEvents: [{ id: 'event-1', actor: 'platform', createdAt: NOW }],
  });

  fireEvent.press(screen.getByRole('button', { name: 'Activity, 1 unread' }));

  expect(onNavigate).toHaveBeenCalledWith('Activity', undefined);
});

test('greets by the time in the cluster’s zone', async () => {
  await renderHome();

  expect(screen.getByText('Good afternoon')).toBeOnTheScreen();
});

test.each([
  ['Earnings this week', 'Earnings', undefined],
  ['Active agents', 'Tabs', { screen: 'Members', params: { role: 'agent', status: 'active' } }],
  ['Active riders', 'Tabs', { screen: 'Members', params: { role: 'rider', status: 'active' } }],
  ['Live tasks', 'Tabs', { screen: 'Live', params: { filter: 'all' } }],
  ['Pending requests', 'Tabs', { screen: 'Requests' }],
  ['Bond used', 'Tabs', { screen: 'Wallet' }],
  ['Cluster reliability', 'Reliability', undefined],
])('the tile "%s" opens its screen', async (label, routeName, params) => {
  const { onNavigate } = await renderHome();

  fireEvent.press(screen.getByText(label));

  expect(onNavigate).toHaveBeenCalledWith(routeName, params);
});

test('counts today in the week’s earnings, and compares only complete days', async () => {
  const lastWeek = { '2026-06-01': 10_000, '2026-06-03': 90_000 };
  const thisWeek = { '2026-06-09': 11_200, '2026-06-10': 5000 };
  await renderHome({ periodTotals: buildDayTotals({ ...lastWeek, ...thisWeek }) });

  expect(screen.getByText('₦162')).toBeOnTheScreen();
  expect(screen.getByText('Mon–Tue up 12% on last week')).toBeOnTheScreen();
});

test('shows last week’s total when its matching days earned nothing', async () => {
  await renderHome({ periodTotals: buildDayTotals({ '2026-06-05': 90_000 }) });

  expect(screen.getByText('Last week: ₦900')).toBeOnTheScreen();
});

test.each([
  {
    title: 'Tunde’s task has stalled',
    collections: { tasks: [buildStalledTask('task-1')] },
    route: ['TaskDetail', { taskId: 'task-1' }],
  },
  {
    title: 'More tasks have stalled',
    collections: { tasks: ['a', 'b', 'c', 'd'].map(buildStalledTask) },
    route: ['Tabs', { screen: 'Live', params: { filter: 'stalled' } }],
  },
  {
    title: 'ID verified · 1 day left',
    collections: { requests: [{ ...REQUEST, kycResult: 'verified', expiresAt: addDays(NOW, 1) }] },
    route: ['RequestDetail', { requestId: 'request-1' }],
  },
  {
    title: 'Ife is over their limit',
    collections: { members: [{ ...MEMBER, isOverLimit: true }] },
    route: ['MemberDetail', { memberId: 'member-1' }],
  },
  {
    title: 'Ife’s completion is dropping',
    collections: { members: [{ ...MEMBER, isCompletionDropping: true }] },
    route: ['MemberDetail', { memberId: 'member-1' }],
  },
  {
    title: 'Ife has been idle',
    collections: { members: [{ ...MEMBER, lastActiveAt: subDays(NOW, 7) }] },
    route: ['MemberDetail', { memberId: 'member-1' }],
  },
  {
    title: 'Your top-up didn’t go through',
    collections: { walletTxns: [FAILED_TOP_UP] },
    route: ['Transaction', { transactionId: 'txn-1' }],
  },
  {
    title: 'Top up ₦10,000 to lift it',
    manager: { status: 'restricted' },
    bond: { usedCapacity: 48_000_000 },
    route: ['TopUp', { amount: 1_000_000 }],
  },
  {
    title: 'Top up any amount to lift it',
    manager: { status: 'restricted' },
    route: ['TopUp', {}],
  },
  {
    title: 'Your bond was released',
    manager: { status: 'pending_bond' },
    bond: { status: 'released', amount: 0 },
    route: ['Tabs', { screen: 'Wallet' }],
  },
  {
    title: 'You can cancel until 10 July 2026',
    manager: { status: 'deletion_requested', erasureAt: addDays(NOW, 30) },
    route: ['DeleteAccount', undefined],
  },
])('the alert "$title" opens its screen', async ({ title, collections, route, ...account }) => {
  const { onNavigate } = await renderHome(collections, account);

  fireEvent.press(screen.getByText(title));

  expect(onNavigate).toHaveBeenCalledWith(...route);
});

test.each([
  ['a task within the threshold', { tasks: [buildTask({ updatedAt: subMinutes(NOW, 29) })] }],
  ['a request with 4 days left', { requests: [{ ...REQUEST, expiresAt: addDays(NOW, 4) }] }],
  ['an expired request', { requests: [{ ...REQUEST, expiresAt: NOW }] }],
  ['a member idle for 6 days', { members: [{ ...MEMBER, lastActiveAt: subDays(NOW, 6) }] }],
  ['a suspended member', { members: [{ ...MEMBER, status: 'suspended', isOverLimit: true }] }],
  ['a 3-day-old failure', { walletTxns: [{ ...FAILED_TOP_UP, settledAt: subDays(NOW, 3) }] }],
])('raises no alert for %s', async (_, collections) => {
  await renderHome(collections);

  expect(screen.getByText('All clear')).toBeOnTheScreen();
});

test('clears a failed payment after a later success', async () => {
  const { services } = await renderHome({ walletTxns: [FAILED_TOP_UP] });
  const topUp = { ...FAILED_TOP_UP, id: 'txn-2', status: 'succeeded', createdAt: NOW };

  act(() => services.database.saveRecord('walletTxns', topUp));

  expect(screen.getByText('All clear')).toBeOnTheScreen();
});

test('renders tiles and alerts while other queries are pending', async () => {
  await renderHome({ periodTotals: 'loading', members: 'loading', tasks: [buildStalledTask('a')] });

  expect(screen.getByText('Room for 15 more members')).toBeOnTheScreen();
  expect(screen.getByText('No update for 52 min')).toBeOnTheScreen();
});

test('does not report all clear when a query has failed', async () => {
  await renderHome({ tasks: 'error' });

  expect(screen.getByText('We couldn’t check everything')).toBeOnTheScreen();
  expect(screen.queryByText('All clear')).toBeNull();
});

test('shows first steps to a manager who has never had a member', async () => {
  const { onNavigate } = await renderHome({}, { counters: {} });

  fireEvent.press(await screen.findByText('Create a code'));

  expect(onNavigate).toHaveBeenCalledWith('Codes', { isCreating: true });
  expect(screen.queryByText('Needs you')).toBeNull();
});

test('limits its queries to 60 documents in total, whatever the cluster’s size', async () => {
  await renderHome({}, { counters: {} });
  await screen.findByText('First steps');

  const descriptors = Object.keys(useQueryStore.getState()).map((key) =>
    JSON.parse(key.slice(key.indexOf(':') + 1)),
  );
  const readCounts = descriptors.map(({ id, limit = Infinity }) => (id ? 1 : limit));

  expect(readCounts.reduce((sum, count) => sum + count)).toBeLessThanOrEqual(MAX_READ_COUNT);
});
