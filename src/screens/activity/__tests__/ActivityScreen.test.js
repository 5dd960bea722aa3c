import { act, fireEvent, screen } from '@testing-library/react-native';
import { ACTIVITY_TYPES } from '@vouchline/domain/activity';
import { subDays, subMinutes } from 'date-fns';
import { renderScreen } from '../../../../tests/screens/renderScreen';
import { Text } from '../../../components/Text';
import { useUnreadActivityCount } from '../../../hooks/useActivity';
import { i18n } from '../../../i18n';
import { usePreferenceStore } from '../../../stores/preferenceStore';
import { ActivityScreen } from '../ActivityScreen';
import { EVENT_APPEARANCES } from '../eventAppearance';

function buildEvent(type, overrides) {
  return {
    id: type,
    type,
    actor: ACTIVITY_TYPES[type]?.actor,
    params: {},
    target: null,
    createdAt: subMinutes(new Date(), 1),
    ...overrides,
  };
}

function renderEvents(activityEvents, options) {
  return renderScreen(ActivityScreen, { collections: { activityEvents }, ...options });
}

function UnreadCount() {
  return <Text testID="count">{useUnreadActivityCount()}</Text>;
}

test('has an appearance and a title for every activity type', () => {
  const expectedTypes = Object.keys(ACTIVITY_TYPES);
  const { events } = i18n.getResourceBundle('en', 'activity');

  expect(Object.keys(EVENT_APPEARANCES)).toEqual(expectedTypes);
  expect(Object.keys(events)).toEqual([...expectedTypes, 'unknown']);
});

test('renders a type that this version does not know', async () => {
  await renderEvents([buildEvent('future_type', { target: { type: 'future', id: '1' } })]);

  expect(screen.getByText('Cluster update')).toBeOnTheScreen();
});

test('groups entries by the day in the cluster’s time zone', async () => {
  await renderEvents([
    buildEvent('code_created', { createdAt: new Date() }),
    buildEvent('code_revoked', { createdAt: subDays(new Date(), 1) }),
    buildEvent('kyc_failed', { createdAt: new Date('2026-03-31T23:30:00Z') }),
  ]);

  const headings = screen.getAllByRole('heading').map(({ props }) => props.children);
  expect(headings).toEqual(['Activity', 'Today', 'Yesterday', '1 April 2026']);
});

test('shows the member, amount and reason of a penalty', async () => {
  const params = { name: 'Tunde Bakare', amount: 500_000, reason: 'Lost parcel' };
  await renderEvents([buildEvent('bond_penalized', { params })]);

  expect(screen.getByText('Tunde Bakare · ₦5,000 “Lost parcel”')).toBeOnTheScreen();
});

test('omits the reason code of a failed payment', async () => {
  const params = { amount: 500_000, reason: 'card_declined' };
  await renderEvents([buildEvent('bond_topup_failed', { params })]);

  expect(screen.getByText('₦5,000')).toBeOnTheScreen();
});

test('conceals the manager’s amounts when they are hidden', async () => {
  usePreferenceStore.setState({ areAmountsHidden: true });
  await renderEvents([buildEvent('bond_released', { params: { amount: 500_000 } })]);

  expect(screen.queryByText(/5,000/)).toBeNull();
});

test.each([
  ['request', 'RequestDetail', { requestId: 'id-1' }],
  ['member', 'MemberDetail', { memberId: 'id-1' }],
  ['task', 'TaskDetail', { taskId: 'id-1' }],
  ['transaction', 'Transaction', { transactionId: 'id-1' }],
  ['code', 'Codes', undefined],
  ['wallet', 'Tabs', { screen: 'Wallet' }],
  ['account', 'Settings', undefined],
])('opens a %s target on %s', async (type, expectedRoute, expectedParams) => {
  const target = { type, id: 'id-1' };
  const { onNavigate } = await renderEvents([buildEvent('kyc_verified', { target })]);

  fireEvent.press(screen.getByText('Identity verified'));

  expect(onNavigate).toHaveBeenCalledWith(expectedRoute, expectedParams);
});

test('marks the log as read and keeps the new platform entry marked', async () => {
  const { services } = await renderEvents([buildEvent('kyc_failed'), buildEvent('code_created')]);

  expect(services.database.markActivityRead).toHaveBeenCalledTimes(1);
  expect(screen.getAllByLabelText('New')).toHaveLength(1);
});

test('marks an entry that arrives during the visit as read', async () => {
  const { services } = await renderEvents([]);

  await act(async () => services.database.saveRecord('activityEvents', buildEvent('kyc_failed')));

  expect(services.database.markActivityRead).toHaveBeenCalledTimes(1);
});

test('does not mark the log as read while offline', async () => {
  const { services } = await renderEvents([buildEvent('kyc_failed')], { isOnline: false });

  expect(services.database.markActivityRead).not.toHaveBeenCalled();
});

test('counts only the platform events after activityReadAt', async () => {
  const activityEvents = [
    buildEvent('kyc_failed'),
    buildEvent('code_created'),
    buildEvent('task_stalled', { createdAt: subDays(new Date(), 2) }),
  ];
  const manager = { activityReadAt: subDays(new Date(), 1) };

  await renderScreen(UnreadCount, { collections: { activityEvents }, manager });

  expect(screen.getByTestId('count')).toHaveTextContent('1');
});
