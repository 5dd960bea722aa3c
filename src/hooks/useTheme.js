import { createContext, use, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { COLORS, TONES } from '../constants/theme';
import { usePreferenceStore } from '../stores/preferenceStore';
import { useServices } from './useServices';

export const ColorSchemeContext = createContext('light');

/** Resolves the appearance preference once, for the provider of ColorSchemeContext. */
export function usePreferredColorScheme() {
  const appearance = usePreferenceStore((state) => state.appearance);
  const systemScheme = useColorScheme();
  return appearance === 'system' ? systemScheme : appearance;
}

export function useAppearanceObserver() {
  const { appearance } = useServices();
  const scheme = usePreferenceStore((state) => state.appearance);

  useEffect(() => {
    appearance.setColorScheme(scheme);
  }, [appearance, scheme]);
}

export function useIsDark() {
  return use(ColorSchemeContext) === 'dark';
}

export function useColors() {
  return useIsDark() ? COLORS.dark : COLORS.light;
}

export function useTone(tone) {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return { foreground: colors[foreground], background: colors[background] };
}
