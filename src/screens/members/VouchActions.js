import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useFormat } from '../../hooks/useFormat';
import { getErrorMessage } from '../../utils/errorMessage';
import { findVouchingRemedy } from './vouchingRemedy';

// The footer is pinned: at a larger scale it would cover the content of a 320-point screen.
const MAX_REASON_SCALE = 1.3;

function DisabledReason({ message, remedy }) {
  const { t } = useTranslation('members');
  const navigation = useNavigation();

  return (
    <Row isWrapping gap="md">
      <Text
        variant="caption"
        color="secondary"
        align={remedy ? 'left' : 'center'}
        aria-live="polite"
        maxFontSizeMultiplier={MAX_REASON_SCALE}
        style={styles.message}
      >
        {message}
      </Text>
      {remedy && (
        <Button
          isCompact
          variant="tinted"
          label={t(`remedies.${remedy.route}`)}
          onPress={() => navigation.navigate(remedy.route, remedy.params)}
        />
      )}
    </Row>
  );
}

function ViolationReason({ namespace, violation, topUpAmount }) {
  const { t } = useTranslation(namespace);
  const { formatMoney } = useFormat();
  const remedy = findVouchingRemedy(useAccount(), violation, topUpAmount);
  const amount = remedy?.params?.amount;
  const message = amount
    ? t(`topUpRequired.${violation}`, { amount: formatMoney(amount) })
    : getErrorMessage(t, violation);

  return <DisabledReason message={message} remedy={remedy} />;
}

/**
 * The footer of an approval or a reinstatement. A `violation` disables `vouchAction` and is
 * explained from `namespace`, with the exact `topUpAmount` if capacity is the cause.
 */
export function VouchActions({ vouchAction, rejectAction, ...reasonProps }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isBlocked = Boolean(reasonProps.violation);

  return (
    <>
      {!isOnline && <DisabledReason message={t('states.offline')} />}
      {isOnline && isBlocked && <ViolationReason {...reasonProps} />}
      <Row isWrapping gap="md">
        <Button variant="outline" isDisabled={!isOnline} style={styles.reject} {...rejectAction} />
        <Button isDisabled={!isOnline || isBlocked} style={styles.vouch} {...vouchAction} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, flexBasis: '55%' },
  reject: { flexGrow: 1 },
  vouch: { flexGrow: 3 },
});
