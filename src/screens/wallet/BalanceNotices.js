import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useFormat } from '../../hooks/useFormat';

export function BalanceNotices({ wallet: { availableBalance, pendingWithdrawal } }) {
  const { t } = useTranslation('wallet');
  const { formatBalance } = useFormat();

  return (
    <>
      {availableBalance < 0 && (
        <Notice
          tone="warning"
          icon={CircleMinus}
          message={t('balance.negative')}
          detail={t('balance.negativeDetail', { amount: formatBalance(-availableBalance) })}
        />
      )}
      {pendingWithdrawal && (
        <Notice
          icon={Hourglass}
          message={t('balance.withdrawing', { amount: formatBalance(pendingWithdrawal.amount) })}
        />
      )}
    </>
  );
}
