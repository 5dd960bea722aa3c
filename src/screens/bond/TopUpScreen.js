import { getTopUpForLimit, hasCapacityFor } from '@vouchline/domain/capacity';
import { amountSchema } from '@vouchline/domain/fields';
import { applyRate } from '@vouchline/domain/money';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useAccount } from '../../hooks/useAccount';
import { useFormat } from '../../hooks/useFormat';
import { CapacityPreview } from './CapacityPreview';
import { CheckoutFlow } from './CheckoutFlow';
import { CheckoutSuccess } from './CheckoutSuccess';

const MINIMUM_BOND_RATES = [0.2, 0.5, 1, 2];

function RestrictionRow({ amount }) {
  const { t } = useTranslation('bond');
  const { bond } = useAccount();
  const { formatMoney } = useFormat();

  if (hasCapacityFor({ ...bond, amount: bond.amount + amount }, 0)) {
    return (
      <ListRow
        icon={ShieldCheck}
        tone="success"
        title={t('topUp.lifts')}
        subtitle={t('topUp.liftsDetail')}
      />
    );
  }
  return (
    <ListRow
      icon={ShieldAlert}
      tone="warning"
      title={t('topUp.insufficient')}
      subtitle={t('restriction.amount', { amount: formatMoney(getTopUpForLimit(bond, 0)) })}
    />
  );
}

export function TopUpScreen({ route, navigation }) {
  const { t } = useTranslation('bond');
  const { manager, bond, config } = useAccount();
  const { formatBalance } = useFormat();

  const isRestricted = manager.status === 'restricted';
  // A link can carry any value.
  const linkedAmount = amountSchema.safeParse(route.params?.amount).data;
  const initialAmount = linkedAmount ?? (isRestricted ? getTopUpForLimit(bond, 0) : undefined);
  const standardAmounts = MINIMUM_BOND_RATES.map((rate) => applyRate(config.minimumBond, rate));

  return (
    <CheckoutFlow
      screenProps={{ title: t('topUp.title') }}
      label={t('topUp.amount')}
      hint={t('topUp.current', { amount: formatBalance(bond.amount) })}
      initialAmount={initialAmount}
      suggestedAmounts={[...new Set([initialAmount, ...standardAmounts])].filter(Boolean)}
      renderPreview={(amount) => (
        <CapacityPreview amount={amount}>
          {isRestricted && amount && <RestrictionRow amount={amount} />}
        </CapacityPreview>
      )}
      success={
        <CheckoutSuccess
          title={t('topUp.success')}
          body={t(isRestricted ? 'topUp.successRestricted' : 'topUp.successBody')}
          action={{ label: t('actions.done'), onPress: () => navigation.goBack() }}
        />
      }
    />
  );
}
