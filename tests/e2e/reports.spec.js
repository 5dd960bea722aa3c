import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { subDays } from 'date-fns';
import { addMember, createFundedManager } from '../../dev/seed/cluster.js';
import { runTask } from '../../dev/seed/tasks.js';
import { expect, getButton, test } from './support/fixtures.js';
import { openApp } from './support/session.js';

// The export starts four functions in the emulator, one after another.
const EXPORT_TIMEOUT_MS = 60_000;

test('acceptance 12: an activity report is saved as CSV and the share sheet opens', async ({
  page,
}) => {
  const login = await createFundedManager();
  const legalName = 'Ọláolú "Ola" Adé, Jr';
  const member = await addMember(login.managerId, { legalName, now: subDays(new Date(), 3) });
  await runTask(member, { title: 'Parcel to Lekki', value: 450_025, now: subDays(new Date(), 2) });
  await openApp(page, login, '/reports');

  await page.getByRole('radio', { name: /^Activity/ }).click();
  await getButton(page, 'Create report').click();

  const shareSheet = page.getByRole('dialog', { name: 'Share sheet' });
  await expect(shareSheet).toBeVisible({ timeout: EXPORT_TIMEOUT_MS });
  const downloadEvent = page.waitForEvent('download');
  await shareSheet.getByRole('link').click();
  const download = await downloadEvent;
  const content = await readFile(await download.path(), 'utf8');
  expect(download.suggestedFilename()).toMatch(/^vouchline-activity(-\d{4}-\d\d-\d\d){2}\.csv$/);
  expect(content[0]).toBe('\uFEFF');
  expect(parse(content, { bom: true, columns: true })).toMatchObject([
    {
      Task: 'Parcel to Lekki',
      Member: legalName,
      Status: 'Verified',
      'Task value': '4500.25',
      Currency: 'NGN',
    },
  ]);
});
