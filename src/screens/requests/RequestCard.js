import { useNavigation } from '@react-navigation/native';
import { getRequestStatus, isRequestExpiringSoon } from '@vouchline/domain/requests';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { KYC_APPEARANCES, OUTCOME_APPEARANCES } from './requestAppearance';
import { useApplicant } from './useApplicant';

function PendingStatus({ request, now }) {
  const { t } = useTranslation('requests');
  const { formatTimeLeft } = useFormat();
  const isExpiring = isRequestExpiringSoon(request, now);

  return (
    <>
      <Badge
        tone={KYC_APPEARANCES[request.kycResult].tone}
        label={t(`kyc.${request.kycResult}.badge`)}
      />
      <Text
        variant={isExpiring ? 'captionStrong' : 'caption'}
        color={isExpiring ? 'accent' : 'secondary'}
      >
        {t('expiresIn', { duration: formatTimeLeft(request.expiresAt, now) })}
      </Text>
    </>
  );
}

function DecidedStatus({ request, status }) {
  const { t } = useTranslation('requests');
  const { formatDate } = useFormat();

  return (
    <>
      <Badge tone={OUTCOME_APPEARANCES[status].tone} label={t(`outcome.${status}.badge`)} />
      <Text variant="caption" color="secondary">
        {formatDate(request.decidedAt ?? request.expiresAt, 'mediumDate')}
      </Text>
    </>
  );
}

export const RequestCard = memo(function RequestCard({ request }) {
  const navigation = useNavigation();
  const now = useNow();
  const { name, subtitle, tone } = useApplicant(request, now);
  const status = getRequestStatus(request, now);

  return (
    <Card onPress={() => navigation.navigate('RequestDetail', { requestId: request.id })}>
      <Row gap="md">
        <Avatar name={name} tone={tone} />
        <Column isFlexible>
          <Text variant="bodyStrong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        </Column>
      </Row>
      <Row isWrapping justify="space-between">
        {status === 'pending' ? (
          <PendingStatus request={request} now={now} />
        ) : (
          <DecidedStatus request={request} status={status} />
        )}
      </Row>
    </Card>
  );
});
