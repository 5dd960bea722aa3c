import { act, fireEvent, screen } from '@testing-library/react-native';
import { subMinutes } from 'date-fns';
import { renderScreen } from '../../../../tests/screens/renderScreen';
import { buildTask } from '../../../../tests/screens/tasks';
import { useQueryStore } from '../../../stores/queryStore';
import { TaskDetailScreen } from '../TaskDetailScreen';
import { listTimelineSteps } from '../timelineSteps';

const VERIFIED_AT = new Date('2026-06-10T10:40:00Z');

const EARNING = {
  id: 'task-1',
  taskId: 'task-1',
  taskTitle: 'Pharmacy run to Yaba',
  taskValue: 450_000,
  memberId: 'member-1',
  memberName: 'Tunde Bakare',
  shareRate: 0.04,
  amount: 18_000,
  status: 'pending',
  availableAt: new Date('2026-06-13T10:40:00Z'),
};

function renderDetail(collections, options) {
  return renderScreen(TaskDetailScreen, { params: { taskId: 'task-1' }, collections, ...options });
}

function buildTimeline(...statuses) {
  return statuses.map((status, index) => ({ status, updatedAt: new Date(index + 1) }));
}

test('forecasts the share of a live task at the current rate', async () => {
  await renderDetail({ tasks: [buildTask()] });

  expect(screen.getByText('₦225')).toBeOnTheScreen();
  expect(screen.getByText('Yours once verified')).toBeOnTheScreen();
});

test('shows the stored share, its availability and the rating of a verified task', async () => {
  const task = buildTask({ status: 'verified', verifiedAt: VERIFIED_AT, rating: 4 });
  await renderDetail({ tasks: [task], earnings: [EARNING] });

  expect(screen.getByText('Your share (4%)')).toBeOnTheScreen();
  expect(screen.getByText('₦180')).toBeOnTheScreen();
  expect(screen.getByText(/^Pending until 13 Jun.*11:40$/)).toBeOnTheScreen();
  expect(screen.getByText('4 out of 5')).toBeOnTheScreen();
});

test('shows an unknown share until the earning of a verified task loads', async () => {
  const task = buildTask({ status: 'verified', verifiedAt: VERIFIED_AT });
  await renderDetail({ tasks: [task], earnings: 'loading' });

  expect(screen.getByText('—')).toBeOnTheScreen();
});

test.each([
  [{ status: 'rejected' }, 'Rejected by operations'],
  [{ status: 'rejected', isDisputed: true }, 'Verified, then rejected on dispute'],
  [{ status: 'cancelled', cancelledBy: 'customer' }, 'Cancelled by the customer'],
  [{ status: 'cancelled' }, 'This task was cancelled'],
])('gives the outcome and reason of %j', async (fields, expectedText) => {
  await renderDetail({ tasks: [buildTask({ ...fields, reason: 'Wrong address' })] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByText('Wrong address')).toBeOnTheScreen();
});

test('calls the member of a stalled task', async () => {
  const { services } = await renderDetail(
    {
      tasks: [buildTask({ updatedAt: subMinutes(new Date(), 52) })],
      members: [{ id: 'member-1', name: 'Tunde Bakare', phone: '+2348030000142' }],
    },
    { services: { contact: { openDialer: jest.fn(async () => {}) } } },
  );

  fireEvent.press(await screen.findByRole('button', { name: 'Call' }));

  expect(screen.getByText('No update for 52 min')).toBeOnTheScreen();
  expect(services.contact.openDialer).toHaveBeenCalledWith('+2348030000142');
});

test('opens the member', async () => {
  const { onNavigate } = await renderDetail({ tasks: [buildTask()] });

  fireEvent.press(screen.getByText('Tunde Bakare'));

  expect(onNavigate).toHaveBeenCalledWith('MemberDetail', { memberId: 'member-1' });
});

test('opens a proof full screen', async () => {
  const urls = ['https://example.com/1', 'https://example.com/2'];
  await renderDetail(
    { tasks: [buildTask({ status: 'proof_submitted', proofUrls: urls })] },
    { callables: { getProofImageUrls: () => ({ urls }) } },
  );

  fireEvent.press(screen.getByRole('button', { name: 'Proof 2 of 2' }));

  expect(screen.getByRole('heading', { name: 'Proof 2 of 2' })).toBeOnTheScreen();
});

test('shows the fields of a listed earning while offline without the task', async () => {
  await renderDetail({ tasks: 'loading', earnings: 'loading' }, { isOnline: false });

  const data = [{ ...EARNING, receivedAt: new Date() }];
  act(() => useQueryStore.setState({ earningList: { collection: 'earnings', data } }));

  expect(screen.getByText('Pharmacy run to Yaba')).toBeOnTheScreen();
  expect(screen.getByText('₦180')).toBeOnTheScreen();
});

test('shows not found for a missing task', async () => {
  await renderDetail({ tasks: [] });

  expect(screen.getByText('We can’t find that')).toBeOnTheScreen();
});

describe('listTimelineSteps', () => {
  test('merges repeated statuses and appends the remaining steps of a live task', () => {
    const timeline = buildTimeline('in_progress', 'in_progress');

    expect(listTimelineSteps(buildTask({ timeline, assignedAt: new Date(0) }))).toEqual([
      { status: 'assigned', time: new Date(0) },
      { status: 'in_progress', time: new Date(1) },
      { status: 'proof_submitted', time: null },
      { status: 'verified', time: null },
    ]);
  });

  test('labels only a rejection after verification as a dispute', () => {
    const timeline = buildTimeline('assigned', 'rejected', 'verified', 'rejected');

    const steps = listTimelineSteps(buildTask({ status: 'rejected', timeline }));

    expect(steps.map(({ status }) => status)).toEqual([
      'assigned',
      'rejected',
      'verified',
      'disputed',
    ]);
  });
});
