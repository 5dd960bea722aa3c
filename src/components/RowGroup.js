import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../constants/theme';
import { useColors } from '../hooks/useTheme';

const DIVIDER_INSETS = { tile: SPACING.lg + 40 + SPACING.md, text: SPACING.lg };

/** One row's part of a bordered group, so that a virtualized list can draw the group row by row. */
export function GroupedRow({ isFirst, isLast, dividerInset = 'tile', children }) {
  const colors = useColors();
  const dividerStyle = { marginLeft: DIVIDER_INSETS[dividerInset], backgroundColor: colors.border };

  return (
    <View
      style={[
        styles.row,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {children}
      {!isLast && <View style={[styles.divider, dividerStyle]} />}
    </View>
  );
}

/** Use `dividerInset="text"` for rows without a leading tile. */
export function RowGroup({ dividerInset, children }) {
  const rows = Children.toArray(children);
  return (
    <View>
      {rows.map((row, index) => (
        <GroupedRow
          key={row.key}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
          dividerInset={dividerInset}
        >
          {row}
        </GroupedRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  divider: { height: 1 },
});
