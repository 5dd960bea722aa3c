import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { useServices } from '../../hooks/useServices';
import { STATUS_TONES } from './transactions';

const STATUS_ICONS = { pending: Hourglass, succeeded: CircleCheck, failed: CircleX };

/** The state of a payment that the manager is following. Each change is announced. */
export function PaymentOutcome({ status, title, ...props }) {
  const { haptics } = useServices();

  useEffect(() => {
    if (status === 'succeeded') haptics.signalSuccess();
    if (status === 'failed') haptics.signalError();
  }, [haptics, status]);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <EmptyState icon={STATUS_ICONS[status]} tone={STATUS_TONES[status]} title={title} {...props} />
  );
}
