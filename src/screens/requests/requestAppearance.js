import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TimerOff from 'lucide-react-native/icons/timer-off';

export const KYC_APPEARANCES = {
  verified: { tone: 'success', icon: BadgeCheck },
  pending: { tone: 'warning', icon: Hourglass },
  failed: { tone: 'danger', icon: ShieldAlert },
};

export const OUTCOME_APPEARANCES = {
  approved: { tone: 'success', icon: CircleCheck },
  declined: { tone: 'danger', icon: CircleX },
  expired: { tone: 'neutral', icon: TimerOff },
};
