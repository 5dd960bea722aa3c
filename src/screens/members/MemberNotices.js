import CirclePause from 'lucide-react-native/icons/circle-pause';
import Gauge from 'lucide-react-native/icons/gauge';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useFormat } from '../../hooks/useFormat';

const STATUS_APPEARANCES = {
  suspended: { icon: CirclePause, tone: 'warning' },
  removed: { icon: UserX, tone: 'neutral' },
};

export function MemberNotices({ member }) {
  const { t } = useTranslation('members');
  const { formatMoney } = useFormat();
  const { status, statusReason, liveValue, operatingLimit } = member;
  const isActive = status === 'active';

  return (
    <>
      {!isActive && (
        <Notice
          {...STATUS_APPEARANCES[status]}
          message={t(`notices.${status}`)}
          detail={statusReason}
        />
      )}
      {member.isOverLimit && (
        <Notice
          tone="danger"
          icon={Gauge}
          message={t('notices.overLimit', { amount: formatMoney(liveValue - operatingLimit) })}
          detail={t('notices.overLimitDetail')}
        />
      )}
      {isActive && member.isCompletionDropping && (
        <Notice
          tone="warning"
          icon={TrendingDown}
          message={t('notices.dropping')}
          detail={t('notices.droppingDetail')}
        />
      )}
    </>
  );
}
