import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import {
  getMaxFontScale,
  INPUT_STYLE,
  RADII,
  SIZES,
  SPACING,
  TEXT_STYLES,
} from '../constants/theme';
import { useColors } from '../hooks/useTheme';
import { FieldMessage } from './FieldMessage';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** `leading` and `trailing` render inside the border. Other props go to the TextInput. */
export function TextField({ label, hint, error, leading, trailing, onBlur, style, ...inputProps }) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.fieldBorder;
  const borderColor = error ? colors.danger : validBorderColor;

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Column gap="sm">
      <Text variant="captionStrong" color="secondary">
        {label}
      </Text>
      <Row style={[styles.field, { backgroundColor: colors.surface, borderColor }]}>
        {leading}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={getMaxFontScale(TEXT_STYLES.input.fontSize)}
          placeholderTextColor={colors.secondary}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.text },
            style,
          ]}
          {...inputProps}
        />
        {trailing}
      </Row>
      <FieldMessage error={error} hint={hint} />
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: 14, borderWidth: 1, borderRadius: RADII.field },
  input: { ...INPUT_STYLE, ...TEXT_STYLES.input, minHeight: SIZES.button - 2 },
  multiline: { minHeight: 96, paddingVertical: SPACING.md, textAlignVertical: 'top' },
});
