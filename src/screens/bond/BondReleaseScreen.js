import { findBondReleaseViolation, isBondFunded } from '@vouchline/domain/bonds';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { HeroAmount } from '../../components/HeroAmount';
import { MutationButton } from '../../components/MutationButton';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { SkeletonRows } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useAccount, useClusterCounters } from '../../hooks/useAccount';
import { useFormat } from '../../hooks/useFormat';
import { useCallable } from '../../hooks/useMutation';
import { combineQueries } from '../../hooks/useQuery';
import { useToast } from '../../hooks/useToast';
import { useWallet } from '../../hooks/useWallet';
import { getErrorMessage } from '../../utils/errorMessage';
import { ReleaseChecklist } from './ReleaseChecklist';

function ReleaseForm() {
  const { t } = useTranslation('bond');
  const { bond } = useAccount();
  const { formatBalance } = useFormat();
  const query = combineQueries({ wallet: useWallet(), counters: useClusterCounters() });
  const requestRelease = useCallable('requestBondRelease');
  const [isConfirming, setIsConfirming] = useState(false);

  const violation = query.data && findBondReleaseViolation({ bond, ...query.data });
  const buttonProps = {
    mutation: requestRelease,
    namespace: 'bond',
    disabledReason: violation && getErrorMessage(t, violation),
  };
  const footer = query.data && (
    <MutationButton
      {...buttonProps}
      label={t('release.request')}
      onPress={() => setIsConfirming(true)}
    />
  );

  return (
    <Screen title={t('release.title')} query={query} footer={footer}>
      <Card gap="xs">
        <Text variant="caption" color="secondary">
          {t('yourBond')}
        </Text>
        <HeroAmount>{formatBalance(bond.amount)}</HeroAmount>
        <Text color="secondary">{t('release.introduction')}</Text>
      </Card>
      <SectionLabel>{t('release.checklist')}</SectionLabel>
      <QueryState query={query} skeleton={<SkeletonRows rowCount={3} />}>
        {(data) => <ReleaseChecklist {...data} />}
      </QueryState>
      {isConfirming && (
        <ConfirmSheet
          {...buttonProps}
          variant="primary"
          title={t('release.confirmTitle')}
          body={t('release.confirmBody')}
          label={t('release.confirm')}
          onPress={() => requestRelease.run()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

function RequestedRelease() {
  const { t } = useTranslation('bond');
  const { bond } = useAccount();
  const { formatBalance } = useFormat();
  const showToast = useToast();
  const cancelRelease = useCallable('cancelBondRelease');

  async function cancelRequest() {
    const { isSuccess } = await cancelRelease.run();
    if (isSuccess) showToast(t('release.cancelled'));
  }

  const footer = (
    <MutationButton
      mutation={cancelRelease}
      namespace="bond"
      variant="outline"
      label={t('release.cancel')}
      onPress={cancelRequest}
    />
  );
  return (
    <Screen title={t('release.title')} footer={footer}>
      <EmptyState
        icon={Hourglass}
        tone="warning"
        title={t('statuses.release_requested')}
        body={t('release.requestedBody', { amount: formatBalance(bond.amount) })}
      />
    </Screen>
  );
}

export function BondReleaseScreen({ navigation }) {
  const { t } = useTranslation('bond');
  const { bond } = useAccount();

  if (bond.status === 'release_requested') return <RequestedRelease />;
  if (isBondFunded(bond)) return <ReleaseForm />;

  const footer = (
    <>
      <Button label={t('wallet:withdraw.title')} onPress={() => navigation.navigate('Withdraw')} />
      <Button
        isCompact
        variant="plain"
        label={t('release.fundAgain')}
        onPress={() => navigation.navigate('BondSetup')}
      />
    </>
  );
  return (
    <Screen title={t('release.title')} footer={footer}>
      <EmptyState
        icon={LockOpen}
        tone="success"
        title={t('release.released')}
        body={t('release.releasedBody')}
      />
    </Screen>
  );
}
