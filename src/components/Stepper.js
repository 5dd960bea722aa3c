import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { SIZES, TEXT_STYLES } from '../constants/theme';
import { useColors } from '../hooks/useTheme';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** A whole number that is stepped or typed. `value` is 0 while the field is empty. */
export function Stepper({ label, hint, error, value, min, max, onChange }) {
  const { t } = useTranslation();
  const colors = useColors();
  const stepBy = (delta) => onChange(Math.min(max, Math.max(min, value + delta)));

  return (
    <Row gap="xs">
      <Column isFlexible>
        <Text variant="bodyStrong">{label}</Text>
        <Text variant="caption" color={error ? 'danger' : 'secondary'} aria-live="polite">
          {error ?? hint}
        </Text>
      </Column>
      <IconButton
        isTinted
        icon={Minus}
        label={t('actions.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => stepBy(-1)}
      />
      <TextInput
        aria-label={label}
        inputMode="numeric"
        maxLength={String(max).length}
        maxFontSizeMultiplier={1.4}
        selectTextOnFocus
        value={value === 0 ? '' : String(value)}
        onChangeText={(text) => onChange(Number(text.replace(/\D/g, '')))}
        style={[styles.input, { color: colors.text }]}
      />
      <IconButton
        isTinted
        icon={Plus}
        label={t('actions.increase', { label })}
        isDisabled={value >= max}
        onPress={() => stepBy(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  input: {
    ...TEXT_STYLES.heading,
    width: 48,
    height: SIZES.touchTarget,
    padding: 0,
    textAlign: 'center',
  },
});
