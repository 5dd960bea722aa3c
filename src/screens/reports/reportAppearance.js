import Activity from 'lucide-react-native/icons/activity';
import Coins from 'lucide-react-native/icons/coins';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Target from 'lucide-react-native/icons/target';

export const REPORT_ICONS = {
  activity: Activity,
  performance: Target,
  earnings: Coins,
  statement: ReceiptText,
};

export const STATUS_TONES = {
  queued: 'warning',
  ready: 'success',
  empty: 'neutral',
  expired: 'neutral',
  failed: 'danger',
};
