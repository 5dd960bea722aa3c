import { useNavigation } from '@react-navigation/native';
import { getTopUpForLimit } from '@vouchline/domain/capacity';
import Ban from 'lucide-react-native/icons/ban';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Touchable } from '../../components/Touchable';
import { useAccount } from '../../hooks/useAccount';
import { useFormat } from '../../hooks/useFormat';
import { useLatestTransaction } from '../../hooks/useWallet';

export function PenaltyNotice() {
  const { t } = useTranslation('bond');
  const { formatBalance, formatDate } = useFormat();
  const navigation = useNavigation();
  const penalty = useLatestTransaction('penalty').data;
  if (!penalty) return null;

  return (
    <Touchable onPress={() => navigation.navigate('Transaction', { transactionId: penalty.id })}>
      <Notice
        tone="warning"
        icon={ShieldAlert}
        message={t('penalty', {
          amount: formatBalance(-penalty.amount),
          date: formatDate(penalty.createdAt),
        })}
        detail={[penalty.memberName, penalty.reason].filter(Boolean).join(' · ')}
      />
    </Touchable>
  );
}

export function RestrictionNotice() {
  const { t } = useTranslation('bond');
  const { bond } = useAccount();
  const { formatMoney } = useFormat();
  const navigation = useNavigation();
  // Zero once a suspension has freed enough capacity; the restriction still ends only on a top-up.
  const amount = getTopUpForLimit(bond, 0);
  const values = { amount: formatMoney(amount) };

  return (
    <Notice
      tone="danger"
      icon={Ban}
      message={t('restriction.title')}
      detail={t(amount ? 'restriction.amount' : 'restriction.anyAmount', values)}
    >
      {amount > 0 && (
        <Button
          isCompact
          variant="danger"
          label={t('restriction.action', values)}
          onPress={() => navigation.navigate('TopUp', { amount })}
        />
      )}
    </Notice>
  );
}
