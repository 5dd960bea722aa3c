import { StyleSheet, View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';
import { SPACING } from '../constants/theme';
import { useColors } from '../hooks/useTheme';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_BAR_HEIGHT = 4;
const BAR_RADIUS = 7;
const COMPACT_BAR_WIDTH = 9;
const MUTED_OPACITY = 0.35;

// The value label has a fixed width, so it cannot follow the largest text sizes.
const MAX_LABEL_SCALE = 1.15;

function getBarHeights(bars, chartHeight) {
  const maxValue = Math.max(0, ...bars.map(({ value }) => value));
  return bars.map(({ value }) =>
    maxValue > 0 ? Math.max(MIN_BAR_HEIGHT, (value / maxValue) * chartHeight) : MIN_BAR_HEIGHT,
  );
}

/** A value label is wider than its bar; at either end it extends inward only. */
function getValueLabelAlignment(index, barCount) {
  if (index === 0) return { alignSelf: 'flex-start', textAlign: 'left' };
  if (index === barCount - 1) return { alignSelf: 'flex-end', textAlign: 'right' };
  return { textAlign: 'center' };
}

function Bar({ width, height, radius, color, isMuted }) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={width} height={height}>
      <Rect
        width="100%"
        height={height}
        rx={Math.min(radius, height / 2)}
        fill={colors[color]}
        fillOpacity={isMuted ? MUTED_OPACITY : 1}
      />
    </Svg>
  );
}

/**
 * `bars` is a list of `{ key, value, label, valueLabel, description, isDisabled }`. The bar of
 * `selectedKey` shows its `valueLabel`; a screen reader gets each `description`. With `onSelect`,
 * a tap reports the bar's key.
 */
export function BarChart({ label, bars, selectedKey, onSelect, height = 104, color = 'chart' }) {
  const barHeights = getBarHeights(bars, height);
  const hasSelection = bars.some(({ key }) => key === selectedKey);

  function renderBar(bar, index) {
    const isSelected = bar.key === selectedKey;
    const Container = onSelect ? Touchable : View;
    const semantics = onSelect
      ? { 'aria-checked': isSelected, disabled: bar.isDisabled, onPress: () => onSelect(bar.key) }
      : { accessible: true };

    return (
      <Container
        key={bar.key}
        role={onSelect ? 'radio' : 'img'}
        aria-label={bar.description ?? `${bar.label}: ${bar.valueLabel}`}
        style={styles.column}
        {...semantics}
      >
        <View style={[styles.plot, { height: height + SPACING.xl }]}>
          {isSelected && (
            <Text
              variant="captionStrong"
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              style={[styles.valueLabel, getValueLabelAlignment(index, bars.length)]}
            >
              {bar.valueLabel}
            </Text>
          )}
          <Bar
            width="74%"
            height={barHeights[index]}
            radius={BAR_RADIUS}
            color={color}
            isMuted={(hasSelection && !isSelected) || bar.value === 0}
          />
        </View>
        <Text
          variant={isSelected ? 'captionStrong' : 'caption'}
          color={isSelected ? 'text' : 'secondary'}
          align="center"
          numberOfLines={1}
          allowFontScaling={false}
        >
          {bar.label}
        </Text>
      </Container>
    );
  }

  return (
    <View role={onSelect ? 'radiogroup' : 'group'} aria-label={label} style={styles.chart}>
      {bars.map(renderBar)}
    </View>
  );
}

/** Decorative: the figure is in the text beside it. `bars` is a list of `{ key, value }`. */
export function CompactBarChart({ bars, selectedKey, color, selectedColor, height = 58 }) {
  const barHeights = getBarHeights(bars, height);
  return (
    <Row aria-hidden gap="xs" align="flex-end" style={{ height }}>
      {bars.map(({ key }, index) => (
        <Bar
          key={key}
          width={COMPACT_BAR_WIDTH}
          height={barHeights[index]}
          radius={COMPACT_BAR_WIDTH / 2}
          color={key === selectedKey ? selectedColor : color}
          isMuted={key !== selectedKey}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  column: { flex: 1, gap: 6 },
  plot: { alignItems: 'center', justifyContent: 'flex-end', gap: SPACING.xs },
  valueLabel: { width: 132, pointerEvents: 'none' },
});
