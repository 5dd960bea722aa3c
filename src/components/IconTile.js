import { StyleSheet, View } from 'react-native';
import { TONES } from '../constants/theme';
import { useTone } from '../hooks/useTheme';
import { Icon } from './Icon';

/** A tinted rounded square that holds an `icon`, or `children` instead. */
export function IconTile({ icon, tone = 'primary', size = 40, children }) {
  const { background } = useTone(tone);
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View aria-hidden style={[styles.tile, shape, { backgroundColor: background }]}>
      {children ?? <Icon icon={icon} size={size / 2} color={TONES[tone].foreground} />}
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
