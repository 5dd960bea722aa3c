import { act, fireEvent, screen } from '@testing-library/react-native';
import { subMinutes } from 'date-fns';
import { renderScreen } from '../../../../tests/screens/renderScreen';
import { buildTask } from '../../../../tests/screens/tasks';
import { useConnectivityStore } from '../../../stores/connectivityStore';
import { LiveTasksScreen } from '../LiveTasksScreen';
import { TaskStatusBadge } from '../TaskStatusBadge';

// Each card renders one badge, so the badge's calls count the card renders.
jest.mock('../TaskStatusBadge', () => ({
  TaskStatusBadge: jest.fn(jest.requireActual('../TaskStatusBadge').TaskStatusBadge),
}));

const NOW = new Date('2026-06-10T13:32:08Z');

beforeEach(() => jest.useFakeTimers({ now: NOW }));

function renderTasks(tasks, options) {
  return renderScreen(LiveTasksScreen, { collections: { tasks }, ...options });
}

function advanceSeconds(secondCount) {
  return act(() => jest.advanceTimersByTimeAsync(secondCount * 1000));
}

function listRenderedTaskIds() {
  return TaskStatusBadge.mock.calls.map(([{ task }]) => task.id);
}

async function renderManyTasks() {
  const tasks = Array.from({ length: 500 }, (_, index) =>
    buildTask({ id: `task-${index}`, assignedAt: subMinutes(NOW, 500 - index) }),
  );
  const result = await renderTasks(tasks);
  await advanceSeconds(1);
  TaskStatusBadge.mockClear();
  return result;
}

test('shows the member, value, elapsed time and arrival time in the cluster’s zone', async () => {
  await renderTasks([buildTask({ assignedAt: subMinutes(NOW, 65), isLiveUpdate: true })]);

  expect(screen.getByText('Tunde Bakare · ₦4,500')).toBeOnTheScreen();
  expect(screen.getByText('1 h 05')).toBeOnTheScreen();
  expect(screen.getByText('Update arrived 14:32:08')).toBeOnTheScreen();
  expect(screen.getByText('Live')).toBeOnTheScreen();
});

test('shows the task’s own update time until a change arrives while listening', async () => {
  await renderTasks([buildTask({ updatedAt: subMinutes(NOW, 10) })]);

  expect(screen.getByText('Updated 14:22')).toBeOnTheScreen();
});

test('advances the elapsed time and flags a task when it reaches the threshold', async () => {
  await renderTasks([buildTask({ updatedAt: subMinutes(NOW, 29) })]);

  await advanceSeconds(60);

  expect(screen.getByText('21 min')).toBeOnTheScreen();
  expect(screen.getByText('In progress · stalled')).toBeOnTheScreen();
});

test('renders one row for one update among 500 tasks', async () => {
  const { services } = await renderManyTasks();

  await act(async () =>
    services.database.saveRecord('tasks', { id: 'task-1', status: 'proof_submitted' }),
  );

  expect(listRenderedTaskIds()).toEqual(['task-1']);
});

test('renders no row for a clock tick that changes no text', async () => {
  await renderManyTasks();

  await advanceSeconds(30);

  expect(listRenderedTaskIds()).toEqual([]);
});

test('filters by status, with a count on each chip', async () => {
  await renderTasks([
    buildTask(),
    buildTask({ id: 'task-2', title: 'Meter reading', status: 'assigned' }),
    buildTask({ id: 'task-3', status: 'verified' }),
  ]);

  fireEvent.press(screen.getByRole('radio', { name: 'Assigned 1' }));

  expect(screen.getByRole('radio', { name: 'All 2' })).not.toBeChecked();
  expect(screen.getByText('Meter reading')).toBeOnTheScreen();
  expect(screen.queryByText('Pharmacy run to Yaba')).toBeNull();
});

test('clears a filter that matches no task', async () => {
  await renderTasks([buildTask()], { params: { filter: 'stalled' } });

  fireEvent.press(screen.getByRole('button', { name: 'Show all tasks' }));

  expect(screen.getByText('Pharmacy run to Yaba')).toBeOnTheScreen();
});

test('keeps the last snapshot while offline, and flags only the stalls known until then', async () => {
  await renderTasks([
    buildTask({ updatedAt: subMinutes(NOW, 29) }),
    buildTask({ id: 'task-2', updatedAt: subMinutes(NOW, 28) }),
  ]);
  await advanceSeconds(60);

  act(() => useConnectivityStore.setState({ isOnline: false }));
  await advanceSeconds(120);

  expect(screen.getByText('Reconnecting')).toBeOnTheScreen();
  expect(screen.getByText('You’re offline. Last update 14:32.')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Stalled 1' })).toBeOnTheScreen();
});

test('applies a new stalled threshold', async () => {
  await renderTasks([buildTask({ updatedAt: subMinutes(NOW, 16) })]);

  fireEvent.press(screen.getByRole('button', { name: 'When is a task stalled?' }));
  fireEvent.press(screen.getByText('After 15 min with no update'));

  expect(await screen.findByText('Tasks are now flagged after 15 min')).toBeOnTheScreen();
  expect(screen.getByText('In progress · stalled')).toBeOnTheScreen();
});

test('does not save a threshold while offline', async () => {
  const { services } = await renderTasks([], { isOnline: false });

  fireEvent.press(screen.getByRole('button', { name: 'When is a task stalled?' }));
  fireEvent.press(screen.getByText('After 15 min with no update'));

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(services.database.updateManager).not.toHaveBeenCalled();
});

test.each([
  ['no task', [], 'No tasks right now'],
  ['a pending listener', 'loading', 'Connecting'],
  ['a failed listener', 'error', 'We couldn’t load this'],
])('shows the state for %s', async (_, tasks, expectedText) => {
  await renderTasks(tasks);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
