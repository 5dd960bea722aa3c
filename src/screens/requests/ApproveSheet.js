import { getMemberLimit } from '@vouchline/domain/capacity';
import Coins from 'lucide-react-native/icons/coins';
import Gauge from 'lucide-react-native/icons/gauge';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useAccount } from '../../hooks/useAccount';
import { useFormat } from '../../hooks/useFormat';
import { getFirstName } from '../../utils/names';
import { useDecision } from './useDecision';

export function ApproveSheet({ request, onClose }) {
  const { t } = useTranslation('requests');
  const { bond, config } = useAccount();
  const { formatMoney, formatPercent } = useFormat();
  const name = getFirstName(request.legalName);
  const { mutation, submitDecision } = useDecision({
    callableName: 'approveRequest',
    successMessage: t('approve.done', { name }),
    onClose,
  });

  return (
    <ConfirmSheet
      title={t('approve.title', { name })}
      body={t('approve.body')}
      variant="primary"
      mutation={mutation}
      namespace="requests"
      label={t('approve.submit')}
      onPress={() => submitDecision({ requestId: request.id })}
      onClose={onClose}
    >
      <RowGroup>
        <ListRow
          icon={Gauge}
          title={t('approve.limit', { amount: formatMoney(getMemberLimit(bond, config)) })}
          subtitle={t('approve.limitDetail')}
        />
        <ListRow
          icon={Coins}
          title={t('approve.share', { rate: formatPercent(config.shareRate, 4) })}
          subtitle={t('approve.shareDetail')}
        />
        <ListRow
          icon={ShieldAlert}
          tone="warning"
          title={t('approve.risk')}
          subtitle={t('approve.riskDetail')}
        />
      </RowGroup>
    </ConfirmSheet>
  );
}
