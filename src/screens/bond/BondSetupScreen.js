import { isBondFunded } from '@vouchline/domain/bonds';
import { EARNING_HOLD_HOURS } from '@vouchline/domain/earnings';
import Coins from 'lucide-react-native/icons/coins';
import Settings from 'lucide-react-native/icons/settings';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useFormat } from '../../hooks/useFormat';
import { CapacityPreview } from './CapacityPreview';
import { CheckoutFlow } from './CheckoutFlow';
import { CheckoutSuccess } from './CheckoutSuccess';

const MINIMUM_BOND_MULTIPLES = [1, 3, 5, 10];

export function BondSetupScreen({ navigation }) {
  const { t } = useTranslation('bond');
  const { bond, config } = useAccount();
  const { formatMoney, formatPercent } = useFormat();

  const success = (
    <CheckoutSuccess
      title={t('setup.success')}
      body={t('setup.successBody')}
      action={{
        label: t('setup.goHome'),
        onPress: () => navigation.reset({ routes: [{ name: 'Tabs' }] }),
      }}
    />
  );
  // A payment that this screen no longer follows can also fund the bond.
  if (isBondFunded(bond)) return success;

  const screenProps = {
    title: t('setup.title'),
    isRoot: bond.status === 'unfunded',
    action: (
      <IconButton
        icon={Settings}
        label={t('setup.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    ),
  };

  const renderPreview = (amount) => (
    <CapacityPreview amount={amount}>
      <ListRow
        icon={Coins}
        title={t('setup.share', { rate: formatPercent(config.shareRate, 4) })}
        subtitle={t('setup.shareDetail', { hours: EARNING_HOLD_HOURS })}
      />
      <ListRow
        icon={ShieldAlert}
        tone="warning"
        title={t('setup.risk')}
        subtitle={t('setup.riskDetail')}
      />
    </CapacityPreview>
  );

  return (
    <CheckoutFlow
      screenProps={screenProps}
      introduction={<Text color="secondary">{t('setup.introduction')}</Text>}
      label={t('setup.amount')}
      hint={t('wallet:minimum', { minimum: formatMoney(config.minimumBond) })}
      initialAmount={config.minimumBond}
      suggestedAmounts={MINIMUM_BOND_MULTIPLES.map((multiple) => multiple * config.minimumBond)}
      renderPreview={renderPreview}
      success={success}
    />
  );
}
