import { KYC_RETENTION_DAYS } from '@vouchline/domain/requests';
import Eraser from 'lucide-react-native/icons/eraser';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../components/DetailRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { useFormat } from '../../hooks/useFormat';

export function KycFields({ request }) {
  const { t } = useTranslation('requests');
  const { formatCalendarDate } = useFormat();

  if (!request.legalName) {
    const message = t('erased.notice', { dayCount: KYC_RETENTION_DAYS });
    return <Notice tone="neutral" icon={Eraser} message={message} />;
  }
  return (
    <RowGroup dividerInset="text">
      <DetailRow label={t('fields.legalName')} value={request.legalName} />
      <DetailRow label={t('fields.idType')} value={t(`idTypes.${request.idType}`)} />
      <DetailRow label={t('fields.idNumber')} value={request.idNumberMasked} />
      <DetailRow label={t('fields.dob')} value={formatCalendarDate(request.dob)} />
    </RowGroup>
  );
}
