import { formatCode } from '@vouchline/domain/codes';

// A failed payment's reason is a provider's code, which its receipt explains.
const TYPES_WITH_REASON_CODE = ['bond_topup_failed', 'withdrawal_failed'];

/** Returns what the event concerns and, on a second line, the reason that a person gave. */
export function formatEventDetails({ type, params }, { t, formatBalance, formatMoney }) {
  const { name, role, code, title, amount, maskedNumber, reason } = params;
  // A member's limit is not the manager's money, so it is never hidden.
  const formatAmount = type === 'member_limit_changed' ? formatMoney : formatBalance;
  const subjects = [
    name ?? (code && formatCode(code)),
    title,
    role && t(`roles.${role}`),
    amount !== undefined && formatAmount(amount),
    maskedNumber,
  ];
  const hasReasonText = reason && !TYPES_WITH_REASON_CODE.includes(type);

  const lines = [subjects.filter(Boolean).join(' · '), hasReasonText && t('reason', { reason })];
  return lines.filter(Boolean).join('\n');
}
