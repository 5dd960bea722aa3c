import { getCapacity } from '@vouchline/domain/capacity';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { DetailRow } from '../../components/DetailRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SPACING } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { useFormat } from '../../hooks/useFormat';
import { PaymentOutcome } from '../wallet/PaymentOutcome';

/** `action` holds the props of the Button that leaves the screen. */
export function CheckoutSuccess({ title, body, action }) {
  const { t } = useTranslation('bond');
  const { bond } = useAccount();
  const { formatBalance } = useFormat();

  return (
    <Screen header={null} footer={<Button {...action} />}>
      <PaymentOutcome status="succeeded" title={title} body={body}>
        <View style={styles.summary}>
          <RowGroup dividerInset="text">
            <DetailRow label={t('yourBond')} value={formatBalance(bond.amount)} />
            <DetailRow label={t('capacity')} value={formatBalance(getCapacity(bond))} />
          </RowGroup>
        </View>
      </PaymentOutcome>
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { alignSelf: 'stretch', marginTop: SPACING.md } });
