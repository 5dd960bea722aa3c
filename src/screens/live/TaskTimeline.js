import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { RADII, SPACING } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useColors } from '../../hooks/useTheme';
import { TASK_APPEARANCES } from './taskAppearance';
import { listTimelineSteps } from './timelineSteps';

const MARKER_SIZE = 32;

function TimelineStep({ status, time, isLast }) {
  const { t } = useTranslation('live');
  const { formatDate } = useFormat();
  const colors = useColors();

  return (
    <Row accessible gap="md" align="stretch">
      <Column gap="xs" align="center">
        {time ? (
          <IconTile {...TASK_APPEARANCES[status]} size={MARKER_SIZE} />
        ) : (
          <View style={[styles.upcomingMarker, { borderColor: colors.fieldBorder }]} />
        )}
        {!isLast && <View style={[styles.connector, { backgroundColor: colors.border }]} />}
      </Column>
      <Column isFlexible style={!isLast && styles.label}>
        <Text variant="bodyStrong" color={time ? 'text' : 'secondary'}>
          {t(`status.${status}`)}
        </Text>
        <Text variant="caption" color="secondary">
          {time ? formatDate(time, 'dateTime') : t('timeline.upcoming')}
        </Text>
      </Column>
    </Row>
  );
}

export function TaskTimeline({ task }) {
  const { t } = useTranslation('live');
  const steps = listTimelineSteps(task);
  return (
    <>
      <SectionLabel>{t('timeline.title')}</SectionLabel>
      <Card gap="xs">
        {steps.map((step, index) => (
          <TimelineStep key={index} {...step} isLast={index === steps.length - 1} />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  upcomingMarker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADII.tile - 2,
  },
  connector: { flex: 1, width: 2, borderRadius: RADII.pill },
  label: { paddingBottom: SPACING.sm },
});
