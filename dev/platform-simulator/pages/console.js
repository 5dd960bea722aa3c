import { sendCommand } from './api.js';
import { fillForm, renderOptions, renderRows, showToast } from './elements.js';
import {
  buildBondRow,
  buildEventRow,
  buildMessageRow,
  buildPaymentRow,
  buildRequestRow,
  buildTaskRow,
} from './rows.js';

const POLL_INTERVAL_MS = 2000;
const MAX_LOG_ROW_COUNT = 20;
const MS_PER_HOUR = 3_600_000;

const managerSelect = document.querySelector('#manager');
let cluster = null;
let newestManagerId = null;
let isManagerChosen = false;

function renderList(id, rows) {
  renderRows(document.getElementById(id), rows, runAction);
}

function renderLog(id, entries, buildRow) {
  renderList(id, entries.slice(-MAX_LOG_ROW_COUNT).toReversed().map(buildRow));
}

function renderCluster({ bond, codes, members, requests, tasks }) {
  renderList('bond', [buildBondRow(bond)]);
  renderList('requests', requests.map(buildRequestRow));
  renderList('tasks', tasks.map(buildTaskRow));
  renderOptions(
    document.querySelector('#codes'),
    codes.map(({ code, role, status }) => ({ value: code, label: `${role}, ${status}` })),
  );
  const memberOptions = members.map(({ id, name }) => ({ value: id, label: name }));
  for (const select of document.querySelectorAll('select[name=memberId]')) {
    const blankOptions = select.required ? [] : [{ value: '', label: 'No one' }];
    renderOptions(select, [...blankOptions, ...memberOptions]);
  }
}

function fillSettings({ paymentControls, hasEventOutage, config }) {
  fillForm(document.querySelector('#controls'), paymentControls);
  fillForm(document.querySelector('#outage'), { isEnabled: hasEventOutage });
  fillForm(document.querySelector('#config'), config);
}

function buildManagerOption({ id, displayName, email, phone }) {
  return { value: id, label: [displayName, phone ?? email].filter(Boolean).join(' · ') };
}

/** Selects each new account until one is chosen. `managers` is ordered newest first. */
function renderManagers(managers) {
  renderOptions(managerSelect, managers.map(buildManagerOption));
  if (!isManagerChosen && managers[0]?.id !== newestManagerId) managerSelect.selectedIndex = 0;
  newestManagerId = managers[0]?.id;
}

async function refreshPage() {
  renderLog('messages', await sendCommand('listMessages'), buildMessageRow);
  renderManagers(await sendCommand('listManagers'));
  const managerId = managerSelect.value;
  if (!managerId) return;

  const [latestCluster, payments, events] = await Promise.all(
    ['describeCluster', 'listPayments', 'listEvents'].map((name) =>
      sendCommand(name, { managerId }),
    ),
  );
  if (managerId !== managerSelect.value) return;

  if (cluster?.manager.id !== managerId) fillSettings(latestCluster);
  cluster = latestCluster;
  renderCluster(cluster);
  renderLog('payments', payments, buildPaymentRow);
  renderLog('events', events, buildEventRow);
}

function showError(error) {
  showToast(error.message, { isError: true });
}

async function runAction({ command, input }) {
  try {
    const reply = await sendCommand(command, input);
    if (reply?.status >= 400) {
      const { field, reason } = reply.body;
      throw new Error(`Vouchline refused it (${reply.status}): ${field ?? ''} ${reason}`);
    }
    showToast('Done');
    await refreshPage();
  } catch (error) {
    showError(error);
  }
}

function readField({ type, value, checked, dataset }) {
  if (type === 'checkbox') return checked;
  if (value === '') return undefined;
  if (dataset.unit === 'money') return Math.round(value * cluster.minorUnitCount);
  if (dataset.unit === 'hoursFromNow') return new Date(Date.now() + value * MS_PER_HOUR);
  return type === 'number' ? Number(value) : value;
}

function submitForm(form) {
  const isPerManager = 'perManager' in form.dataset;
  if (isPerManager && !cluster) return showError(new Error('Sign in to the app first.'));

  const fields = [...form.querySelectorAll('[name]')];
  const input = Object.fromEntries(fields.map((field) => [field.name, readField(field)]));
  if (isPerManager) input.managerId = cluster.manager.id;
  return runAction({ command: form.dataset.command, input });
}

async function pollSimulator() {
  await refreshPage().catch(showError);
  setTimeout(pollSimulator, POLL_INTERVAL_MS);
}

for (const form of document.forms) {
  form.addEventListener('autosubmit' in form.dataset ? 'change' : 'submit', (event) => {
    event.preventDefault();
    submitForm(form);
  });
}
managerSelect.addEventListener('change', () => {
  isManagerChosen = true;
  refreshPage().catch(showError);
});
pollSimulator();
