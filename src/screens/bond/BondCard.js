import { useNavigation } from '@react-navigation/native';
import { isBondFunded, listBondReleaseBlockers } from '@vouchline/domain/bonds';
import { getCapacity, hasCapacityFor } from '@vouchline/domain/capacity';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useAccount, useClusterCounters } from '../../hooks/useAccount';
import { useFormat } from '../../hooks/useFormat';
import { PenaltyNotice, RestrictionNotice } from './BondNotices';

const STATUS_TONES = {
  active: 'success',
  forfeited_partial: 'warning',
  release_requested: 'warning',
  released: 'neutral',
  restricted: 'danger',
};

function Caption({ children }) {
  return (
    <Text variant="caption" color="secondary">
      {children}
    </Text>
  );
}

function BondActions({ bond, wallet }) {
  const { t } = useTranslation('bond');
  const navigation = useNavigation();
  const counters = useClusterCounters().data;
  const renderLink = (routeName, label, variant) => (
    <Button
      isCompact
      variant={variant}
      label={label}
      style={styles.action}
      onPress={() => navigation.navigate(routeName)}
    />
  );

  if (!isBondFunded(bond)) {
    return (
      <>
        <Caption>{t('release.releasedBody')}</Caption>
        {renderLink('BondSetup', t('release.fundAgain'), 'primary')}
      </>
    );
  }
  if (bond.status === 'release_requested') {
    return (
      <>
        <Caption>{t('card.releaseRequested')}</Caption>
        {renderLink('BondRelease', t('card.viewRequest'), 'outline')}
      </>
    );
  }

  const [blocker] = counters ? listBondReleaseBlockers({ wallet, counters }) : [];
  return (
    <>
      <Row isWrapping>
        {renderLink('TopUp', t('card.topUp'), 'outline')}
        {renderLink('BondRelease', t('release.title'), 'tinted')}
      </Row>
      {blocker && <Caption>{t(`errors.${blocker}`)}</Caption>}
    </>
  );
}

export function BondCard({ wallet }) {
  const { t } = useTranslation('bond');
  const { manager, bond } = useAccount();
  const { formatBalance } = useFormat();

  const capacity = getCapacity(bond);
  const isRestricted = manager.status === 'restricted' && bond.status !== 'release_requested';
  const status = isRestricted ? 'restricted' : bond.status;

  return (
    <Card>
      <Row isWrapping justify="space-between">
        <Column accessible>
          <Caption>{t('yourBond')}</Caption>
          <Text variant="amountLarge">{formatBalance(bond.amount)}</Text>
        </Column>
        <Badge label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />
      </Row>
      {isBondFunded(bond) && (
        <Column gap="sm">
          <ProgressBar
            value={bond.usedCapacity}
            max={capacity}
            color={hasCapacityFor(bond, 0) ? 'chart' : 'danger'}
          />
          <Caption>
            {t('card.used', {
              used: formatBalance(bond.usedCapacity),
              capacity: formatBalance(capacity),
            })}
          </Caption>
        </Column>
      )}
      {isRestricted && <RestrictionNotice />}
      {bond.status === 'forfeited_partial' && <PenaltyNotice />}
      <BondActions bond={bond} wallet={wallet} />
    </Card>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, minWidth: '45%' } });
