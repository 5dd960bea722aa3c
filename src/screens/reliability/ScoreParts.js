import {
  getAverageRating,
  getClosedTaskCount,
  getCompletionRate,
} from '@vouchline/domain/taskFigures';
import Flag from 'lucide-react-native/icons/flag';
import Star from 'lucide-react-native/icons/star';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';

const POINTS_FORMAT = { maximumFractionDigits: 1 };

/** `part` is a part of the reliability, or nullish if it does not count. */
function ScorePart({ name, icon, part, figureText }) {
  const { t } = useTranslation('reliability');
  const { formatNumber } = useFormat();

  return (
    <Row accessible gap="md" align="flex-start" style={styles.part}>
      <IconTile icon={icon} />
      <Column isFlexible gap="xs">
        <Row isWrapping gap="xs" justify="space-between">
          <Text variant="bodyStrong">{t(`parts.${name}.title`)}</Text>
          {part && (
            <Text variant="captionStrong">
              {t('parts.points', {
                points: formatNumber(part.points, POINTS_FORMAT),
                maxPoints: part.maxPoints,
              })}
            </Text>
          )}
        </Row>
        {part && <ProgressBar value={part.points} max={part.maxPoints} />}
        {Boolean(figureText) && <Text variant="caption">{figureText}</Text>}
        <Text variant="caption" color="secondary">
          {t(`parts.${name}.explanation`)}
        </Text>
      </Column>
    </Row>
  );
}

/** `parts` is undefined while the cluster has no score. */
export function ScoreParts({ figures, parts }) {
  const { t } = useTranslation('reliability');
  const { formatNumber, formatPercent, formatRating } = useFormat();
  const closedTaskCount = getClosedTaskCount(figures);

  const completionText = t('parts.completion.figure', {
    rate: formatPercent(getCompletionRate(figures)),
    verified: formatNumber(figures.jobsCompleted),
    closed: formatNumber(closedTaskCount),
  });
  const ratingText = parts?.rating
    ? t('parts.rating.figure', {
        rating: formatRating(getAverageRating(figures)),
        count: figures.ratingCount,
      })
    : t('parts.rating.none');
  const disputeText = t('parts.disputes.figure', {
    count: figures.disputes,
    closed: formatNumber(closedTaskCount),
  });
  const rows = [
    { name: 'completion', icon: Target, figureText: completionText },
    { name: 'rating', icon: Star, figureText: ratingText },
    { name: 'disputes', icon: Flag, figureText: disputeText },
  ];

  return (
    <>
      <SectionLabel>{t('parts.title')}</SectionLabel>
      <RowGroup>
        {rows.map(({ name, icon, figureText }) => (
          <ScorePart
            key={name}
            name={name}
            icon={icon}
            part={parts?.[name]}
            figureText={parts && figureText}
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ part: { padding: SPACING.lg } });
