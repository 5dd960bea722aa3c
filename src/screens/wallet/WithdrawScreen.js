import Landmark from 'lucide-react-native/icons/landmark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SkeletonBlock } from '../../components/Skeleton';
import { useWallet } from '../../hooks/useWallet';
import { WithdrawalForm } from './WithdrawalForm';
import { WithdrawalStatus } from './WithdrawalStatus';

export function WithdrawScreen({ navigation }) {
  const { t } = useTranslation('wallet');
  const query = useWallet();
  const wallet = query.data;
  const screenProps = { title: t('withdraw.title'), query };

  // The wallet drops a withdrawal when it settles; the id is kept to show its result.
  const [followedId, setFollowedId] = useState(null);
  const pendingId = wallet?.pendingWithdrawal?.transactionId;
  if (query.isLive && pendingId && pendingId !== followedId) setFollowedId(pendingId);

  const transactionId = pendingId ?? followedId;
  if (transactionId) {
    return (
      <WithdrawalStatus
        screenProps={screenProps}
        transactionId={transactionId}
        onRetry={() => setFollowedId(null)}
      />
    );
  }
  if (wallet?.payoutAccount) {
    return <WithdrawalForm screenProps={screenProps} wallet={wallet} onRequested={setFollowedId} />;
  }
  return (
    <Screen {...screenProps}>
      <QueryState
        query={query}
        skeleton={[110, 60].map((height) => (
          <SkeletonBlock key={height} height={height} />
        ))}
      >
        {() => (
          <EmptyState
            icon={Landmark}
            title={t('withdraw.noAccount')}
            body={t('withdraw.noAccountBody')}
            action={{
              label: t('withdraw.link'),
              onPress: () => navigation.navigate('PayoutAccount'),
            }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
