import { getCapacity, getMemberLimit, getRemainingMemberCount } from '@vouchline/domain/capacity';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useFormat } from '../../hooks/useFormat';

export function CapacityImpact() {
  const { t } = useTranslation('requests');
  const { bond, config } = useAccount();
  const { formatBalance, formatMoney } = useFormat();
  const capacity = getCapacity(bond);
  const memberLimit = getMemberLimit(bond, config);
  const remainingCount = getRemainingMemberCount(bond, config);

  function getRoomText() {
    if (remainingCount === 0) return t('impact.exceeded');
    if (remainingCount === 1) return t('impact.full');
    return t('impact.room', { count: remainingCount - 1 });
  }

  const usageText = t('impact.usage', {
    used: formatBalance(bond.usedCapacity + memberLimit),
    capacity: formatBalance(capacity),
  });

  return (
    <Card accessible gap="sm">
      <Row isWrapping justify="space-between">
        <Text variant="bodyStrong">{t('impact.title')}</Text>
        <Text variant="amount" color="accent">
          {formatMoney(memberLimit, { hasPlusSign: true })}
        </Text>
      </Row>
      <ProgressBar
        value={bond.usedCapacity}
        addedValue={memberLimit}
        max={Math.max(capacity, bond.usedCapacity + memberLimit)}
      />
      <Text variant="caption" color={remainingCount === 0 ? 'danger' : 'secondary'}>
        {`${usageText} ${getRoomText()}`}
      </Text>
    </Card>
  );
}
