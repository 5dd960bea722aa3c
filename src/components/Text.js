import { Text as NativeText } from 'react-native';
import { getMaxFontScale, TEXT_STYLES } from '../constants/theme';
import { useColors } from '../hooks/useTheme';

/** `variant` is a key of TEXT_STYLES, and `color` is a key of the theme's colors. */
export function Text({ variant = 'body', color = 'text', align, style, ...props }) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(TEXT_STYLES[variant].fontSize)}
      style={[TEXT_STYLES[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
