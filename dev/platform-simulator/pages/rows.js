const CHANNEL_LABELS = { sms: 'SMS', email: 'Email', push: 'Push' };
const KYC_ACTION_LABELS = { verified: 'Pass KYC', failed: 'Fail KYC' };
const TASK_ACTION_LABELS = {
  in_progress: 'Start',
  proof_submitted: 'Submit proof',
  verified: 'Verify',
  rejected: 'Reject',
  cancelled: 'Customer cancels',
};
const MEMBER_CANCELLATION = {
  status: 'cancelled',
  cancelledBy: 'member',
  reason: 'Could not get there in time.',
};

function formatTime(isoTime) {
  return new Date(isoTime).toLocaleTimeString();
}

function formatStatus(status) {
  return status.replaceAll('_', ' ');
}

export function buildMessageRow({ channel, to, subject, title, text, body, receivedAt }) {
  const lines = [`${CHANNEL_LABELS[channel]} to ${to} · ${formatTime(receivedAt)}`];
  if (channel !== 'sms') lines.push((text ?? body ?? '').trim());
  return { title: subject ?? title ?? text, detail: lines.join('\n') };
}

export function buildEventRow({ type, timestamp, data: { managerId, ...data } }) {
  const fields = Object.entries(data)
    .filter(([name]) => !name.endsWith('Id'))
    .map(([name, value]) => `${name}: ${JSON.stringify(value)}`);
  return { title: type, detail: [formatTime(timestamp), ...fields].join(' · ') };
}

export function buildRequestRow({ id: requestId, legalName, role, kycResult }) {
  const actions = Object.entries(KYC_ACTION_LABELS)
    .filter(([result]) => result !== kycResult)
    .map(([result, label]) => ({ label, command: 'completeKyc', input: { requestId, result } }));
  return { title: legalName, detail: `${role} · KYC ${kycResult}`, actions };
}

export function buildTaskRow({ id: taskId, title, memberName, valueText, status, nextStatuses }) {
  const actions = nextStatuses.map((nextStatus) => ({
    label: status === 'verified' ? 'Dispute' : TASK_ACTION_LABELS[nextStatus],
    command: 'moveTask',
    input: { taskId, status: nextStatus, ...(nextStatus === 'verified' && { rating: 5 }) },
  }));
  if (nextStatuses.includes('cancelled')) {
    const input = { taskId, ...MEMBER_CANCELLATION };
    actions.push({ label: 'Member cancels', command: 'moveTask', input });
  }
  return { title, detail: `${memberName} · ${valueText} · ${formatStatus(status)}`, actions };
}

function buildPaymentActions({ transactionId, managerId, kind, status, heldResult }) {
  if (heldResult) return [{ label: 'Release', command: 'releasePayments', input: { managerId } }];
  if (kind !== 'checkout' || status !== 'pending') return [];
  return [
    { label: 'Pay', command: 'completePayment', input: { transactionId } },
    { label: 'Abandon', command: 'completePayment', input: { transactionId, result: 'expired' } },
  ];
}

export function buildPaymentRow(payment) {
  const state = payment.heldResult ? 'held' : (payment.reason ?? payment.status);
  return {
    title: `${payment.kind === 'checkout' ? 'Top-up' : 'Withdrawal'} of ${payment.amountText}`,
    detail: `${formatTime(payment.createdAt)} · ${formatStatus(state)}`,
    actions: buildPaymentActions(payment),
  };
}

export function buildBondRow({ managerId, amountText, status }) {
  const approval = { label: 'Approve release', command: 'approveRelease', input: { managerId } };
  return {
    title: `Bond of ${amountText}`,
    detail: formatStatus(status),
    actions: status === 'release_requested' ? [approval] : [],
  };
}
