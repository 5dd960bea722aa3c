import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Checklist } from '../../components/Checklist';
import { useAccount } from '../../hooks/useAccount';
import { useFormat } from '../../hooks/useFormat';

export function DeletionChecklist({ blockers, counters, wallet }) {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { bond } = useAccount();
  const { formatBalance } = useFormat();

  const steps = {
    members_active: {
      values: { count: counters.activeAgentCount + counters.activeRiderCount },
      onPress: () => navigation.popTo('Tabs', { screen: 'Members' }),
    },
    earnings_pending: {
      values: { amount: formatBalance(wallet.pendingBalance) },
      onPress: () => navigation.navigate('Earnings'),
    },
    bond_held: {
      values: { amount: formatBalance(bond.amount), context: bond.status },
      onPress: () => navigation.navigate('BondRelease'),
    },
    balance_available: {
      values: { amount: formatBalance(wallet.availableBalance) },
      onPress: () => navigation.navigate('Withdraw'),
    },
    payment_pending: {
      // Before the bond is funded the tabs do not exist, and the only payment is the bond's.
      onPress: () =>
        bond.status === 'unfunded'
          ? navigation.popTo('BondSetup')
          : navigation.popTo('Tabs', { screen: 'Wallet' }),
    },
  };

  const items = Object.entries(steps).map(([key, { values, onPress }]) => {
    const translate = (name) => t(`deletion.steps.${key}.${name}`, values);
    return blockers.includes(key)
      ? { key, isDone: false, title: translate('blocked'), subtitle: translate('hint'), onPress }
      : { key, isDone: true, title: translate('done') };
  });
  return <Checklist items={items} />;
}
