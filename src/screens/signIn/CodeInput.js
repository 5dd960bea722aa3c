import { normalizeSignInCode, SIGN_IN_CODE } from '@vouchline/domain/signIn';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { RADII, SIZES } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';

const COMPLETE_CODE_PATTERN = new RegExp(`\\d{${SIGN_IN_CODE.length}}(?!\\d)`);

/** A paste can follow typed digits, or hold the whole message; its code replaces the value. */
function extractCode(text, previousCode) {
  const isExtraKeystroke = text.length === previousCode.length + 1;
  if (isExtraKeystroke && previousCode.length === SIGN_IN_CODE.length) return previousCode;

  const normalizedText = normalizeSignInCode(text);
  return (
    normalizedText.match(COMPLETE_CODE_PATTERN)?.[0] ??
    normalizedText.replace(/\D/g, '').slice(0, SIGN_IN_CODE.length)
  );
}

/** Draws a box per digit under one input, so that paste, autofill and screen readers work. */
export function CodeInput({ value, isInvalid, onChange, onSubmit }) {
  const { t } = useTranslation('signIn');
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderColor = isInvalid ? colors.danger : colors.fieldBorder;
  const activeBorder = { borderWidth: 2, borderColor: isInvalid ? colors.danger : colors.primary };

  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: SIGN_IN_CODE.length }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              { backgroundColor: colors.surface, borderColor: idleBorderColor },
              isFocused && index === value.length && activeBorder,
            ]}
          >
            <Text variant="amountLarge" maxFontSizeMultiplier={1.5}>
              {value[index]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t('code.label', SIGN_IN_CODE)}
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        inputMode="numeric"
        value={value}
        onChangeText={(text) => onChange(extractCode(text, value))}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: SIZES.button + 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.field,
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
