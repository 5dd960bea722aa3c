import { useNavigation } from '@react-navigation/native';
import { getCapacity, getMemberLimit, getRemainingMemberCount } from '@vouchline/domain/capacity';
import { findVouchingViolation } from '@vouchline/domain/members';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useFormat } from '../../hooks/useFormat';

export function BondUsageCard() {
  const { t } = useTranslation('home');
  const { formatBalance } = useFormat();
  const { manager, bond, config } = useAccount();
  const navigation = useNavigation();
  const capacity = getCapacity(bond);
  const violation = findVouchingViolation({ manager, bond }, getMemberLimit(bond, config));

  return (
    <Card gap="sm" onPress={() => navigation.navigate('Tabs', { screen: 'Wallet' })}>
      <Row isWrapping gap="xs" justify="space-between">
        <Text variant="bodyStrong">{t('bond.title')}</Text>
        <Text variant="caption" color="secondary">
          {t('bond.usage', {
            used: formatBalance(bond.usedCapacity),
            capacity: formatBalance(capacity),
          })}
        </Text>
      </Row>
      <ProgressBar
        value={bond.usedCapacity}
        max={capacity}
        color={bond.usedCapacity > capacity ? 'danger' : 'chart'}
      />
      <Text variant="caption" color="secondary">
        {violation
          ? t(`bond.${violation}`)
          : t('bond.room', { count: getRemainingMemberCount(bond, config) })}
      </Text>
    </Card>
  );
}
