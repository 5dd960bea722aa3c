import { act, fireEvent, screen } from '@testing-library/react-native';
import { addPeriods, getLocalDate, getPeriodStart } from '@vouchline/domain/periods';
import sumBy from 'lodash/sumBy';
import { pressControl } from '../../../../tests/screens/controls';
import { buildMember } from '../../../../tests/screens/members';
import { renderScreen } from '../../../../tests/screens/renderScreen';
import { refuseWith } from '../../../../tests/screens/services';
import { usePreferenceStore } from '../../../stores/preferenceStore';
import { useQueryStore } from '../../../stores/queryStore';
import { MemberDetailScreen } from '../MemberDetailScreen';
import { MembersScreen } from '../MembersScreen';

async function renderMember(overrides, options) {
  const result = await renderScreen(MemberDetailScreen, {
    ...options,
    params: { memberId: 'member-1' },
    collections: { members: [buildMember(overrides)], ...options?.collections },
  });
  // The history queries start once the member has loaded.
  await act(async () => {});
  return result;
}

describe('list', () => {
  const members = [
    buildMember({ jobsCompleted: 9, rejectedCount: 1, ratingSum: 43, ratingCount: 9 }),
    buildMember({ id: 'member-2', name: 'Halima Musa', role: 'agent' }),
  ];

  test('shows the jobs, rating and completion rate of a member', async () => {
    await renderScreen(MembersScreen, { collections: { members } });

    expect(screen.getByRole('button', { name: /Chidi/ })).toHaveTextContent(/9 jobs4.890% done/);
  });

  test('applies the role of the route', async () => {
    await renderScreen(MembersScreen, { collections: { members }, params: { role: 'agent' } });

    expect(screen.getByText('Halima Musa')).toBeOnTheScreen();
    expect(screen.queryByText('Chidi Eze')).toBeNull();
  });

  test('"Needs attention" lists only the active members at risk, each with the cause', async () => {
    const lastActiveAt = new Date('2026-03-12T09:00:00Z');
    const membersAtRisk = [
      buildMember({ id: 'member-3', name: 'Ada Obi', isOverLimit: true }),
      buildMember({ id: 'member-4', name: 'Bola Ige', isCompletionDropping: true }),
      buildMember({ id: 'member-5', name: 'Musa Bello', lastActiveAt }),
    ];
    const suspendedMember = buildMember({ id: 'member-6', status: 'suspended', lastActiveAt });

    await renderScreen(MembersScreen, {
      collections: { members: [...members, ...membersAtRisk, suspendedMember] },
      params: { status: 'attention' },
    });

    expect(screen.getByText('3 members')).toBeOnTheScreen();
    expect(screen.getByText('Rider · over their limit')).toBeOnTheScreen();
    expect(screen.getByText('Rider · completion dropping')).toBeOnTheScreen();
    expect(screen.getByText('Rider · idle since 12 Mar')).toBeOnTheScreen();
  });

  test('clears the search and filters from the no-match state', async () => {
    await renderScreen(MembersScreen, { collections: { members }, params: { role: 'agent' } });
    fireEvent.changeText(screen.getByLabelText('Search by name or phone'), 'chidi');

    await pressControl('Clear filters');

    expect(screen.getByText('2 members')).toBeOnTheScreen();
  });

  test('shows the empty state, not the no-match state, without members', async () => {
    await renderScreen(MembersScreen);

    expect(screen.getByText('No members yet')).toBeOnTheScreen();
  });
});

describe('detail', () => {
  test('shows unknown figures, not zeros, for a new member', async () => {
    await renderMember();

    expect(screen.getAllByText('—')).toHaveLength(3);
    expect(screen.getByText('No tasks yet')).toBeOnTheScreen();
  });

  test('conceals the amount of a penalty while amounts are hidden', async () => {
    usePreferenceStore.setState({ areAmountsHidden: true });
    const penalty = {
      id: 'event-1',
      memberId: 'member-1',
      type: 'bond_penalized',
      params: { amount: 500_000 },
      createdAt: new Date(),
    };

    await renderMember({}, { collections: { activityEvents: [penalty] } });

    expect(screen.getByText('•••• penalty on your bond')).toBeOnTheScreen();
  });

  test('opens with queries that read at most 100 documents', async () => {
    await renderMember();

    const descriptors = Object.keys(useQueryStore.getState()).map((key) =>
      JSON.parse(key.slice(key.indexOf('{'))),
    );
    const readCount = sumBy(descriptors, ({ id, limit = Infinity }) => (id ? 1 : limit));
    expect(readCount).toBeLessThanOrEqual(100);
  });

  test('charts a week without a record as zero', async () => {
    const thisWeek = getPeriodStart(getLocalDate(new Date(), 'Africa/Lagos'), 'week');
    const startDate = addPeriods(thisWeek, 'week', -2);
    const total = { id: 'w1', memberId: 'member-1', period: 'week', startDate, jobsCompleted: 7 };

    await renderMember({}, { collections: { periodTotals: [total] } });

    const jobCounts = screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel);
    expect(jobCounts.map((label) => label.match(/(\d+) jobs/)[1]).join()).toBe('0,0,7,0,0');
  });

  test('shows by how much a member is over their limit', async () => {
    await renderMember({ liveValue: 3_500_000, liveTaskCount: 2, isOverLimit: true });

    expect(screen.getByText('₦5,000 over their limit')).toBeOnTheScreen();
    expect(screen.getByText('₦35,000 in use by 2 live tasks')).toBeOnTheScreen();
  });

  test('warns when completion is dropping', async () => {
    await renderMember({ isCompletionDropping: true });

    expect(screen.getByText('Completion is dropping')).toBeOnTheScreen();
  });

  test.each([
    ['Call', 'openDialer'],
    ['Message', 'openMessages'],
  ])('%s passes the phone number to %s', async (label, methodName) => {
    const contact = { [methodName]: jest.fn(async () => {}) };
    await renderMember({}, { services: { contact } });

    await pressControl(label);

    expect(contact[methodName]).toHaveBeenCalledWith('+2348030000142');
  });

  test('shows the phone number when the device has no dialer', async () => {
    const openDialer = jest.fn().mockRejectedValue(new Error('no handler for scheme=tel'));
    await renderMember({}, { services: { contact: { openDialer } } });

    await pressControl('Call');

    expect(screen.getByText(/Their number is \+2348030000142/)).toBeOnTheScreen();
  });

  test('disables Call without a phone number', async () => {
    await renderMember({ phone: null });

    expect(screen.getByRole('button', { name: 'Call' })).toBeDisabled();
  });
});

describe('status change', () => {
  test('states the consequences of a suspension', async () => {
    await renderMember({ liveTaskCount: 1 });

    await pressControl('Suspend or remove');

    expect(
      screen.getByText(/₦30,000 of your capacity is freed. Their live task/),
    ).toBeOnTheScreen();
  });

  test('states that a removal is final', async () => {
    await renderMember();
    await pressControl('Suspend or remove');

    fireEvent.press(screen.getByRole('tab', { name: 'Remove' }));

    expect(screen.getByText(/This is final/)).toBeOnTheScreen();
  });

  test('opens the exact top-up when a reinstatement exceeds the capacity', async () => {
    const bond = { usedCapacity: 45_000_000 };
    const { onNavigate } = await renderMember({ status: 'suspended' }, { bond });

    await pressControl('Top up');

    expect(screen.getByRole('button', { name: 'Reinstate' })).toBeDisabled();
    expect(onNavigate).toHaveBeenCalledWith('TopUp', { amount: 1_000_000 });
  });

  test('asks a restricted manager for a positive top-up even if the member fits', async () => {
    const manager = { status: 'restricted' };
    const { onNavigate } = await renderMember({ status: 'suspended' }, { manager });

    await pressControl('Top up');

    expect(onNavigate).toHaveBeenCalledWith('TopUp', { amount: 1 });
  });

  test('explains a refusal', async () => {
    const callables = { reinstateMember: refuseWith('member_removed') };
    await renderMember({ status: 'suspended' }, { callables });

    await pressControl('Reinstate');
    fireEvent.changeText(screen.getByLabelText('Reason'), 'Returned the parcel');
    await pressControl('Reinstate member');

    expect(screen.getByText('This member has already been removed.')).toBeOnTheScreen();
  });

  test('is not offered for a removed member', async () => {
    await renderMember({ status: 'removed' });

    expect(screen.queryByRole('button', { name: /Suspend|Reinstate|Remove/ })).toBeNull();
  });
});
