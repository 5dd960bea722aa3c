import { findPayoutProvider } from '@vouchline/domain/wallet';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { OptionSheet } from '../../components/OptionSheet';
import { Text } from '../../components/Text';
import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { useColors } from '../../hooks/useTheme';
import { getErrorMessage } from '../../utils/errorMessage';

export function ProviderField({ control }) {
  const { t } = useTranslation('wallet');
  const { config } = useAccount();
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({ control, name: 'providerCode' });

  const label = t('payout.provider');
  const provider = findPayoutProvider(config, field.value);
  const valueText = provider?.name ?? t('payout.choose');
  const options = config.payoutProviders.map(({ code, name, type }) => ({
    value: code,
    label: name,
    description: t(`payout.types.${type}`),
  }));

  return (
    <Column gap="sm">
      <Text variant="captionStrong" color="secondary">
        {label}
      </Text>
      <Card
        aria-label={`${label}: ${valueText}`}
        style={[
          styles.field,
          { borderColor: fieldState.error ? colors.danger : colors.fieldBorder },
        ]}
        onPress={() => setIsOpen(true)}
      >
        <Text variant="input" color={provider ? 'text' : 'secondary'} style={styles.value}>
          {valueText}
        </Text>
        <Icon icon={ChevronDown} color="secondary" />
      </Card>
      {fieldState.error && (
        <Text role="alert" variant="caption" color="danger">
          {getErrorMessage(t, fieldState.error.message)}
        </Text>
      )}
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={field.value}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field,
  },
  value: { flex: 1 },
});
