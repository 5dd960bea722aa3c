import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../constants/theme';
import { useColors } from '../hooks/useTheme';
import { Card } from './Card';
import { Column, Row } from './Layout';
import { RowGroup } from './RowGroup';

const CARD_COUNT = 4;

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

function SkeletonTitleRow({ style }) {
  return (
    <Row gap="md" style={style}>
      <SkeletonBlock width={40} height={40} radius={RADII.tile} />
      <Column isFlexible gap="sm">
        <SkeletonBlock width="60%" height={12} />
        <SkeletonBlock width="40%" height={10} />
      </Column>
    </Row>
  );
}

export function SkeletonRows({ rowCount = 5 }) {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <SkeletonTitleRow key={index} style={styles.row} />
      ))}
    </RowGroup>
  );
}

export function SkeletonCards() {
  return Array.from({ length: CARD_COUNT }, (_, index) => (
    <Card key={index}>
      <SkeletonTitleRow />
      <Row justify="space-between">
        <SkeletonBlock width="35%" height={24} />
        <SkeletonBlock width="25%" height={10} />
      </Row>
    </Card>
  ));
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm + 2 },
});
