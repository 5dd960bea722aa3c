import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { getFirstName } from '../../utils/names';
import { formatElapsedTime, getElapsedMinutes } from './elapsedTime';
import { getDisplayStatus, TASK_APPEARANCES } from './taskAppearance';

export function StallNotice({ task, time }) {
  const { t } = useTranslation('live');
  const duration = formatElapsedTime(t, getElapsedMinutes(task.updatedAt, time));
  const detail =
    task.status === 'proof_submitted'
      ? t('detail.awaitingVerification')
      : t('detail.stalledHint', { name: getFirstName(task.memberName) });

  return (
    <Notice
      tone="warning"
      icon={ClockAlert}
      message={t('detail.stalled', { duration })}
      detail={detail}
    />
  );
}

/** Gives the reason for a rejection or cancellation, and renders nothing for any other status. */
export function OutcomeNotice({ task }) {
  const { t } = useTranslation('live');
  if (task.status !== 'rejected' && task.status !== 'cancelled') return null;

  const status = getDisplayStatus(task);
  return (
    <Notice
      {...TASK_APPEARANCES[status]}
      message={t(`outcome.${status}`, { context: task.cancelledBy })}
      detail={task.reason ?? t('outcome.noReason')}
    />
  );
}
