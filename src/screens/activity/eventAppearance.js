import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BadgeX from 'lucide-react-native/icons/badge-x';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Flag from 'lucide-react-native/icons/flag';
import Gauge from 'lucide-react-native/icons/gauge';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Landmark from 'lucide-react-native/icons/landmark';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Ticket from 'lucide-react-native/icons/ticket';
import TicketX from 'lucide-react-native/icons/ticket-x';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import Wallet from 'lucide-react-native/icons/wallet';

export const EVENT_APPEARANCES = {
  code_created: { icon: Ticket, tone: 'primary' },
  code_revoked: { icon: TicketX, tone: 'neutral' },
  request_received: { icon: UserPlus, tone: 'accent' },
  kyc_verified: { icon: BadgeCheck, tone: 'success' },
  kyc_failed: { icon: BadgeX, tone: 'danger' },
  request_approved: { icon: UserCheck, tone: 'success' },
  request_declined: { icon: UserX, tone: 'neutral' },
  request_expired: { icon: Hourglass, tone: 'neutral' },
  member_suspended: { icon: CirclePause, tone: 'warning' },
  member_reinstated: { icon: CirclePlay, tone: 'success' },
  member_removed: { icon: UserMinus, tone: 'neutral' },
  member_limit_changed: { icon: Gauge, tone: 'primary' },
  task_stalled: { icon: ClockAlert, tone: 'warning' },
  task_disputed: { icon: Flag, tone: 'danger' },
  bond_topup_succeeded: { icon: ShieldCheck, tone: 'success' },
  bond_topup_failed: { icon: CircleAlert, tone: 'danger' },
  bond_penalized: { icon: ShieldAlert, tone: 'danger' },
  manager_restricted: { icon: Lock, tone: 'danger' },
  restriction_lifted: { icon: LockOpen, tone: 'success' },
  bond_release_requested: { icon: Hourglass, tone: 'primary' },
  bond_release_cancelled: { icon: Undo2, tone: 'neutral' },
  bond_released: { icon: Wallet, tone: 'success' },
  payout_account_linked: { icon: Landmark, tone: 'primary' },
  withdrawal_requested: { icon: ArrowUpRight, tone: 'primary' },
  withdrawal_succeeded: { icon: ArrowUpRight, tone: 'success' },
  withdrawal_failed: { icon: CircleAlert, tone: 'danger' },
  sessions_revoked: { icon: LogOut, tone: 'neutral' },
  deletion_requested: { icon: Trash, tone: 'danger' },
  deletion_cancelled: { icon: Undo2, tone: 'success' },
};

/** For a type that the server gained after this version of the app was released. */
export const UNKNOWN_EVENT_APPEARANCE = { icon: CircleAlert, tone: 'neutral' };
