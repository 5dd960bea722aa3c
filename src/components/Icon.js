import { SIZES } from '../constants/theme';
import { useColors } from '../hooks/useTheme';

/** Draws a Lucide icon. Icons are decorative: the text beside them carries the meaning. */
export function Icon({ icon: Glyph, size = 20, color = 'text', ...props }) {
  const colors = useColors();
  return (
    <Glyph
      aria-hidden
      size={size}
      color={colors[color]}
      strokeWidth={SIZES.iconStroke}
      {...props}
    />
  );
}
