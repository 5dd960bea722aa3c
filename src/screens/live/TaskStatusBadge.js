import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { getDisplayStatus, TASK_APPEARANCES } from './taskAppearance';

export function TaskStatusBadge({ task, isStalled }) {
  const { t } = useTranslation('live');
  const status = getDisplayStatus(task);
  const label = t(`status.${status}`);

  if (isStalled) return <Badge tone="warning" label={t('stalledStatus', { status: label })} />;
  return <Badge tone={TASK_APPEARANCES[status].tone} label={label} />;
}
