import { NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { FONTS } from '../constants/theme';
import { useColors, useIsDark } from '../hooks/useTheme';

const NAVIGATION_FONTS = {
  regular: { fontFamily: FONTS.semibold, fontWeight: 'normal' },
  medium: { fontFamily: FONTS.semibold, fontWeight: 'normal' },
  bold: { fontFamily: FONTS.bold, fontWeight: 'normal' },
  heavy: { fontFamily: FONTS.bold, fontWeight: 'normal' },
};

export function ThemedNavigationContainer(props) {
  const colors = useColors();
  const isDark = useIsDark();
  const theme = useMemo(
    () => ({
      dark: isDark,
      fonts: NAVIGATION_FONTS,
      colors: {
        primary: colors.primary,
        background: colors.page,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.accent,
      },
    }),
    [colors, isDark],
  );

  return <NavigationContainer theme={theme} {...props} />;
}
