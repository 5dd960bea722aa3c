import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../constants/theme';
import { useColors } from '../hooks/useTheme';
import { Column, Row } from './Layout';
import { RowGroup } from './RowGroup';

/** Announces its placeholder children as one loading indicator. */
export function Skeleton({ children }) {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('states.loading')} gap="md">
      {children}
    </Column>
  );
}

export function SkeletonBlock({ height, width, radius = RADII.card, style }) {
  const colors = useColors();
  return (
    <View
      style={[{ height, width, borderRadius: radius, backgroundColor: colors.border }, style]}
    />
  );
}

export function SkeletonRows({ rowCount = 5 }) {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md" style={styles.row}>
          <SkeletonBlock width={40} height={40} radius={RADII.tile} />
          <Column isFlexible gap="sm">
            <SkeletonBlock width="60%" height={12} />
            <SkeletonBlock width="40%" height={10} />
          </Column>
        </Row>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm + 2 },
});
