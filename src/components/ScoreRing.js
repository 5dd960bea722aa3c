import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { useFormat } from '../hooks/useFormat';
import { useColors } from '../hooks/useTheme';
import { Text } from './Text';

const MAX_SCORE = 100;
const LARGE_SIZE = 88;
const STROKE_RATIO = 0.09;

/** Draws a `score` from 0 to 100 inside a ring. A null `score` is shown as unknown. */
export function ScoreRing({ score, size = 44 }) {
  const colors = useColors();
  const { formatNumber } = useFormat();
  const center = size / 2;
  const strokeWidth = size * STROKE_RATIO;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Svg aria-hidden width={size} height={size} style={styles.drawing}>
        <Circle {...circle} stroke={colors.border} />
        {score > 0 && (
          <Circle
            {...circle}
            stroke={colors.chart}
            strokeLinecap="round"
            strokeDasharray={[(circumference * score) / MAX_SCORE, circumference]}
          />
        )}
      </Svg>
      <Text variant={size >= LARGE_SIZE ? 'display' : 'captionStrong'} allowFontScaling={false}>
        {formatNumber(score)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at 3 o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
