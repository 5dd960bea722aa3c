import { findPayoutAccountViolation } from '@vouchline/domain/wallet';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useWallet } from '../../hooks/useWallet';
import { getErrorMessage } from '../../utils/errorMessage';
import { PayoutAccountForm } from './PayoutAccountForm';
import { PayoutAccountRow } from './PayoutAccountRow';

function LinkedAccount({ wallet, onChange }) {
  const { t } = useTranslation('wallet');
  const { formatDate } = useFormat();
  const { payoutAccount } = wallet;
  const violation = findPayoutAccountViolation(wallet);

  return (
    <>
      <RowGroup>
        <PayoutAccountRow account={payoutAccount} />
      </RowGroup>
      <Notice
        icon={ShieldCheck}
        message={t('payout.linkedOn', { date: formatDate(payoutAccount.linkedAt, 'longDate') })}
        detail={t('payout.checkName')}
      />
      <Button
        variant="outline"
        label={t('payout.change')}
        isDisabled={Boolean(violation)}
        onPress={onChange}
      />
      {violation && (
        <Text variant="caption" color="secondary" align="center">
          {getErrorMessage(t, violation)}
        </Text>
      )}
    </>
  );
}

export function PayoutAccountScreen({ navigation }) {
  const { t } = useTranslation('wallet');
  const query = useWallet();
  const [isChanging, setIsChanging] = useState(false);
  const screenProps = { title: t('links.PayoutAccount'), query };

  if (query.data && (isChanging || !query.data.payoutAccount)) {
    return (
      <PayoutAccountForm
        screenProps={screenProps}
        wallet={query.data}
        onClose={() => setIsChanging(false)}
      />
    );
  }
  return (
    <Screen
      {...screenProps}
      footer={
        query.data && <Button label={t('actions.done')} onPress={() => navigation.goBack()} />
      }
    >
      <QueryState query={query} skeleton={<SkeletonRows rowCount={1} />}>
        {(wallet) => <LinkedAccount wallet={wallet} onChange={() => setIsChanging(true)} />}
      </QueryState>
    </Screen>
  );
}
