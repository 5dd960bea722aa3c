import { act, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns';
import { pressControl } from '../../../../tests/screens/controls';
import { renderScreen } from '../../../../tests/screens/renderScreen';
import { refuseWith } from '../../../../tests/screens/services';
import { getPresetRange } from '../reportRange';
import { ReportsScreen } from '../ReportsScreen';

const FILE_NAME = 'vouchline-activity-2026-06-01-2026-06-30.csv';
const RANGE = { from: '2026-06-01', to: '2026-06-30' };

function buildReport(overrides) {
  return {
    id: 'report-1',
    type: 'activity',
    ...RANGE,
    status: 'ready',
    rowCount: 1200,
    expectedRowCount: 1200,
    createdAt: new Date(),
    expiresAt: addDays(new Date(), 7),
    ...overrides,
  };
}

function renderReports({ reports = [], callables, services, ...options } = {}) {
  return renderScreen(ReportsScreen, {
    collections: { reports },
    callables: {
      createReport: () => ({ reportId: 'report-1' }),
      getReportUrl: () => ({ url: 'https://example.com/report', fileName: FILE_NAME }),
      ...callables,
    },
    services: { datePicker: { openDialog: jest.fn() }, ...services },
    ...options,
  });
}

async function renderList(report, options) {
  const result = await renderReports({ reports: [buildReport(report)], ...options });
  await pressControl('Your reports', 'tab');
  return result;
}

async function pickRange({ datePicker }, { from, to }) {
  await pressControl(/^First day/);
  act(() => datePicker.openDialog.mock.lastCall[0].onChange(from));
  await pressControl(/^Last day/);
  act(() => datePicker.openDialog.mock.lastCall[0].onChange(to));
}

function saveReport({ database }, fields) {
  return act(async () => database.saveRecord('reports', buildReport(fields)));
}

test.each([
  ['last30Days', { from: '2028-02-02', to: '2028-03-02' }],
  ['thisWeek', { from: '2028-02-28', to: '2028-03-02' }],
  ['thisMonth', { from: '2028-03-01', to: '2028-03-02' }],
  ['lastMonth', { from: '2028-02-01', to: '2028-02-29' }],
  ['thisYear', { from: '2028-01-01', to: '2028-03-02' }],
])('computes the %s range in a leap year', (preset, expectedRange) => {
  expect(getPresetRange(preset, '2028-03-02')).toEqual(expectedRange);
});

test('requests the selected type for a range of 366 days', async () => {
  const { services } = await renderReports();
  const range = { from: '2025-01-01', to: '2026-01-01' };

  await pressControl(/Wallet statement/, 'radio');
  await pickRange(services, range);
  await pressControl('Create report');

  const expectedInput = expect.objectContaining({ type: 'statement', ...range });
  expect(services.callFunction).toHaveBeenCalledWith('createReport', expectedInput);
});

test.each([
  ['2025-01-01', '2026-01-02', 'A report can cover up to 366 days.'],
  ['2026-01-02', '2026-01-01', 'The first day can’t be after the last day.'],
  ['1999-12-30', '1999-12-31', 'Choose a date from the year 2000 on.'],
])('refuses the range from %s to %s', async (from, to, expectedMessage) => {
  const { services } = await renderReports();

  await pickRange(services, { from, to });

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create report' })).toBeDisabled();
});

test('shows the progress of a queued report', async () => {
  await renderList({ status: 'queued', rowCount: 5000, expectedRowCount: 12_000 });

  expect(screen.getByText(/^5,000 of 12,000 rows/)).toBeOnTheScreen();
});

test('shares the requested report once, when it becomes ready', async () => {
  const { services } = await renderReports();
  await pressControl('Create report');
  await saveReport(services, { status: 'queued' });
  expect(services.files.shareReport).not.toHaveBeenCalled();

  await saveReport(services, { status: 'ready' });
  await saveReport(services, { status: 'ready' });

  expect(services.files.shareReport.mock.calls).toEqual([
    [{ uri: `file:///cache/reports/${FILE_NAME}`, fileName: FILE_NAME }],
  ]);
});

test('says that a range is empty and shares nothing', async () => {
  const { services } = await renderReports();
  await pressControl('Create report');

  await saveReport(services, { rowCount: 0 });

  expect(screen.getByText(/nothing to report in this period/)).toBeOnTheScreen();
  expect(services.files.downloadReport).not.toHaveBeenCalled();
});

test('offers a statement without transactions for its balances', async () => {
  await renderList({ type: 'statement', rowCount: 0 });

  expect(screen.getByText(/^No transactions in this period/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share file' })).toBeEnabled();
});

test('shares an earlier report only on request', async () => {
  const { services } = await renderList();
  expect(services.files.shareReport).not.toHaveBeenCalled();

  await pressControl('Share file');

  expect(services.files.shareReport).toHaveBeenCalledTimes(1);
});

test.each([
  ['a failed', { status: 'failed' }, 'Retry'],
  ['an expired', { expiresAt: addDays(new Date(), -1) }, 'Create again'],
])('requests %s report again with the same input', async (description, report, buttonName) => {
  const { services } = await renderList(report);

  await pressControl(buttonName);

  const expectedInput = expect.objectContaining({ type: 'activity', ...RANGE });
  expect(services.callFunction).toHaveBeenCalledWith('createReport', expectedInput);
});

test('explains a refused download', async () => {
  await renderList({}, { callables: { getReportUrl: refuseWith('report_expired') } });

  await pressControl('Share file');

  expect(screen.getByText('This report has expired. Create it again.')).toBeOnTheScreen();
});

test('reports a failed download and allows another attempt', async () => {
  const files = { downloadReport: () => Promise.reject(new Error('disk full')) };
  await renderList({}, { services: { files } });

  await pressControl('Share file');

  expect(screen.getByText(/^We couldn’t save the file/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share file' })).toBeEnabled();
});

test('disables sharing while offline', async () => {
  await renderList({}, { isOnline: false });

  expect(screen.getByRole('button', { name: 'Share file' })).toBeDisabled();
});
