import { getCurrencyExponent, getCurrencySymbol } from '@vouchline/domain/currency';
import { NUMBER_FORMATS } from '@vouchline/domain/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { getMaxFontScale, INPUT_STYLE, SIZES, SPACING, TEXT_STYLES } from '../constants/theme';
import { useAccount } from '../hooks/useAccount';
import { useColors } from '../hooks/useTheme';
import { getDeviceDecimalSeparator } from '../services/locale';
import { Card } from './Card';
import { FieldMessage } from './FieldMessage';
import { Row } from './Layout';
import { Text } from './Text';

// A longer amount, or a larger scale, does not fit one line on a 320-point screen.
const MAX_HERO_LENGTH = 9;
const MAX_FONT_SCALE = getMaxFontScale(TEXT_STYLES.amountHero.fontSize);

/** The decimal keypad has only the device's separator, which the app's language may not accept. */
function getInputMode(currency, language) {
  if (getCurrencyExponent(currency) === 0) return 'numeric';
  const hasSeparatorKey = getDeviceDecimalSeparator() === NUMBER_FORMATS[language].decimalSeparator;
  return hasSeparatorKey ? 'decimal' : 'text';
}

/** A large input for an amount in the manager's currency. Other props go to the TextInput. */
export function AmountField({ label, hint, error, value, onBlur, ...inputProps }) {
  const { i18n } = useTranslation();
  const { currency } = useAccount().manager;
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);

  const variant = value.length > MAX_HERO_LENGTH ? 'amountLarge' : 'amountHero';
  const validBorderColor = isFocused ? colors.primary : colors.fieldBorder;
  const { isSymbolFirst } = NUMBER_FORMATS[i18n.language];

  function handleBlur() {
    setIsFocused(false);
    onBlur();
  }

  return (
    <Card style={[styles.card, { borderColor: error ? colors.danger : validBorderColor }]}>
      <Text variant="captionStrong" color="secondary">
        {label}
      </Text>
      <Row gap="xs" style={!isSymbolFirst && styles.symbolLast}>
        <Text variant={variant} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {getCurrencySymbol(currency)}
        </Text>
        <TextInput
          aria-label={label}
          inputMode={getInputMode(currency, i18n.language)}
          enterKeyHint="done"
          autoComplete="off"
          selectTextOnFocus
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholder="0"
          placeholderTextColor={colors.secondary}
          value={value}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[TEXT_STYLES[variant], styles.input, { color: colors.text }]}
          {...inputProps}
        />
      </Row>
      <FieldMessage error={error} hint={hint} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.md + 2 },
  symbolLast: { flexDirection: 'row-reverse' },
  input: { ...INPUT_STYLE, minHeight: SIZES.touchTarget },
});
