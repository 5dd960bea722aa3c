import { useColorScheme } from 'react-native';
import { COLORS, TONES } from '../constants/theme';
import { usePreferenceStore } from '../stores/preferenceStore';

export function useIsDark() {
  const appearance = usePreferenceStore((state) => state.appearance);
  const systemScheme = useColorScheme();
  return (appearance === 'system' ? systemScheme : appearance) === 'dark';
}

export function useColors() {
  return useIsDark() ? COLORS.dark : COLORS.light;
}

export function useTone(tone) {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return { foreground: colors[foreground], background: colors[background] };
}
