import { STALLED_TASK_MINUTES } from '@vouchline/domain/managers';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../components/OptionSheet';
import { useAccount, useUpdateManager } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useFormat } from '../../hooks/useFormat';
import { useToast } from '../../hooks/useToast';
import { getErrorMessage } from '../../utils/errorMessage';

const THRESHOLD_MINUTES = [10, 15, STALLED_TASK_MINUTES.default, 60, 120, STALLED_TASK_MINUTES.max];

/** Changes `manager.stalledTaskMinutes`. The sheet closes on selection; a toast gives the result. */
export function StalledThresholdSheet({ onClose }) {
  const { t } = useTranslation('live');
  const { formatDuration } = useFormat();
  const { manager } = useAccount();
  const isOnline = useIsOnline();
  const updateManager = useUpdateManager();
  const showToast = useToast();

  async function saveThreshold(stalledTaskMinutes) {
    if (!isOnline) {
      showToast(t('states.offline'), 'danger');
      return;
    }
    const { isSuccess, error } = await updateManager.run({ stalledTaskMinutes });
    const duration = formatDuration(stalledTaskMinutes);
    if (isSuccess) showToast(t('threshold.saved', { duration }));
    else if (error) showToast(getErrorMessage(t, error.reason), 'danger');
  }

  const options = THRESHOLD_MINUTES.map((value) => ({
    value,
    label: t('threshold.option', { duration: formatDuration(value) }),
    description: value === STALLED_TASK_MINUTES.default ? t('threshold.default') : undefined,
  }));

  return (
    <OptionSheet
      title={t('threshold.title')}
      options={options}
      value={manager.stalledTaskMinutes}
      onChange={saveThreshold}
      onClose={onClose}
    />
  );
}
