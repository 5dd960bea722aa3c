import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import LockOpen from 'lucide-react-native/icons/lock-open';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import Undo2 from 'lucide-react-native/icons/undo-2';

export const STATUS_TONES = { pending: 'warning', succeeded: 'success', failed: 'danger' };

export const TYPES_BY_FILTER = {
  all: null,
  earnings: ['earning_credit', 'reversal'],
  withdrawals: ['withdrawal'],
  bond: ['bond_topup', 'bond_release', 'penalty'],
  penalties: ['penalty'],
};

const APPEARANCES = {
  earning_credit: { icon: ArrowDownLeft, tone: 'success', amountColor: 'success' },
  reversal: { icon: Undo2, tone: 'danger', amountColor: 'danger' },
  withdrawal: { icon: ArrowUpRight, tone: 'primary', amountColor: 'text' },
  bond_topup: { icon: ShieldPlus, tone: 'primary', amountColor: 'text' },
  bond_release: { icon: LockOpen, tone: 'primary', amountColor: 'text' },
  penalty: { icon: ShieldAlert, tone: 'danger', amountColor: 'danger' },
};

export function getTransactionAppearance({ type, status }) {
  const appearance = APPEARANCES[type];
  if (status === 'succeeded') return appearance;
  return {
    ...appearance,
    tone: status === 'failed' ? 'neutral' : 'warning',
    amountColor: 'secondary',
  };
}

/** The `reason` of a failed payment is a code, or else the provider's own text. */
export function describeFailure(t, { reason }) {
  const key = /^[a-z_]+$/.test(reason) && `wallet:failures.${reason}`;
  return key ? t([key, 'wallet:failures.unknown']) : reason;
}
