import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { useFormat } from '../../hooks/useFormat';
import { OUTCOME_APPEARANCES } from './requestAppearance';

export function RequestOutcome({ request, status }) {
  const { t } = useTranslation('requests');
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const { memberId, decidedAt, expiresAt, declineReason } = request;
  const date = formatDate(decidedAt ?? expiresAt, 'longDate');

  return (
    <>
      <Notice
        {...OUTCOME_APPEARANCES[status]}
        message={t(`outcome.${status}.notice`, { date })}
        detail={status === 'expired' ? t('outcome.expired.detail') : declineReason}
      />
      <RowGroup>
        {memberId && (
          <ListRow
            icon={User}
            title={t('outcome.openMember')}
            onPress={() => navigation.navigate('MemberDetail', { memberId })}
          />
        )}
        <ListRow
          icon={EyeOff}
          tone="neutral"
          title={t('outcome.imagesHidden')}
          subtitle={t('outcome.imagesHiddenDetail')}
        />
      </RowGroup>
    </>
  );
}
