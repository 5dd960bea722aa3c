import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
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
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';

const MAX_QUERY_LENGTH = 120;

/** `label` is both the placeholder and the accessible name. */
export function SearchField({ label, value, onChangeText }) {
  const { t } = useTranslation();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = isFocused ? colors.primary : colors.fieldBorder;

  return (
    <Row style={[styles.field, { backgroundColor: colors.surface, borderColor }]}>
      <Icon icon={Search} color="secondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondary}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={getMaxFontScale(TEXT_STYLES.input.fontSize)}
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          color="secondary"
          label={t('actions.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: 14, paddingRight: SPACING.xs, borderWidth: 1, borderRadius: RADII.pill },
  input: { ...INPUT_STYLE, ...TEXT_STYLES.input, minHeight: SIZES.touchTarget },
});
