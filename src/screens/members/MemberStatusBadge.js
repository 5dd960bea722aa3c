import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';

const STATUS_TONES = { active: 'success', suspended: 'warning', removed: 'neutral' };

export function MemberStatusBadge({ status }) {
  const { t } = useTranslation('members');
  return <Badge tone={STATUS_TONES[status]} label={t(`status.${status}`)} />;
}
