import { getTopUpForLimit } from '@vouchline/domain/capacity';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Gauge from 'lucide-react-native/icons/gauge';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Landmark from 'lucide-react-native/icons/landmark';
import Moon from 'lucide-react-native/icons/moon';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import UserX from 'lucide-react-native/icons/user-x';
import { getFirstName } from '../../utils/names';

const MEMBER_ALERT = {
  getRoute: ({ record }) => ['MemberDetail', { memberId: record.id }],
  listRoute: ['Tabs', { screen: 'Members', params: { status: 'attention' } }],
};

const PAYMENT_ALERT = {
  tone: 'danger',
  getValues: ({ record, format }) => ({ amount: format.formatBalance(Math.abs(record.amount)) }),
  getRoute: ({ record }) => ['Transaction', { transactionId: record.id }],
};

/**
 * By alert type: the icon and tone, the values for its text, the arguments of `navigate` for one
 * alert, and those for the overflow row. Each function takes
 * `{ record, manager, bond, format, now, confirmedTime }`.
 */
export const ALERT_DEFINITIONS = {
  deletionScheduled: {
    icon: UserX,
    tone: 'danger',
    getValues: ({ manager, format }) => ({
      date: format.formatDate(manager.erasureAt, 'longDate'),
    }),
    getRoute: () => ['DeleteAccount'],
  },
  bondRestricted: {
    icon: ShieldAlert,
    tone: 'danger',
    getValues({ bond, format }) {
      // A suspension can bring the cluster within capacity, but only a top-up lifts the restriction.
      const amount = getTopUpForLimit(bond, 0);
      return amount === 0 ? { context: 'anyAmount' } : { amount: format.formatMoney(amount) };
    },
    getRoute: ({ bond }) => ['TopUp', { amount: getTopUpForLimit(bond, 0) || undefined }],
  },
  bondReleased: {
    icon: ShieldOff,
    tone: 'primary',
    getValues: () => ({}),
    getRoute: () => ['Tabs', { screen: 'Wallet' }],
  },
  withdrawalFailed: { ...PAYMENT_ALERT, icon: Landmark },
  topUpFailed: { ...PAYMENT_ALERT, icon: CreditCard },
  taskStalled: {
    icon: ClockAlert,
    tone: 'warning',
    getValues: ({ record, format, confirmedTime }) => ({
      name: getFirstName(record.memberName),
      duration: format.formatDuration(differenceInMinutes(confirmedTime, record.updatedAt)),
    }),
    getRoute: ({ record }) => ['TaskDetail', { taskId: record.id }],
    listRoute: ['Tabs', { screen: 'Live', params: { filter: 'stalled' } }],
  },
  requestExpiring: {
    icon: Hourglass,
    tone: 'accent',
    getValues: ({ record, format, now }) => ({
      name: getFirstName(record.legalName),
      context: record.kycResult,
      duration: format.formatTimeLeft(record.expiresAt, now),
    }),
    getRoute: ({ record }) => ['RequestDetail', { requestId: record.id }],
    listRoute: ['Tabs', { screen: 'Requests' }],
  },
  memberOverLimit: {
    ...MEMBER_ALERT,
    icon: Gauge,
    tone: 'danger',
    getValues: ({ record, format }) => ({
      name: getFirstName(record.name),
      value: format.formatMoney(record.liveValue),
      limit: format.formatMoney(record.operatingLimit),
    }),
  },
  memberDropping: {
    ...MEMBER_ALERT,
    icon: TrendingDown,
    tone: 'warning',
    getValues: ({ record }) => ({ name: getFirstName(record.name) }),
  },
  memberIdle: {
    ...MEMBER_ALERT,
    icon: Moon,
    tone: 'neutral',
    getValues: ({ record, format }) => ({
      name: getFirstName(record.name),
      date: format.formatDate(record.lastActiveAt),
    }),
  },
};
