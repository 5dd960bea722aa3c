import { getClosedTaskCount, MIN_CLOSED_TASK_COUNT } from '@vouchline/domain/taskFigures';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { QueryState } from '../../components/QueryState';
import { ScoreRing } from '../../components/ScoreRing';
import { Screen } from '../../components/Screen';
import { SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useClusterReliability } from '../../hooks/useReliability';
import { MemberImpact } from './MemberImpact';
import { getScoreBand } from './scoreBands';
import { ScoreParts } from './ScoreParts';

const SKELETON = [240, 340].map((height) => <SkeletonBlock key={height} height={height} />);

function ScoreSummary({ score, figures, startDate }) {
  const { t } = useTranslation('reliability');
  const { formatCalendarDate } = useFormat();
  const progress = { count: getClosedTaskCount(figures), minimum: MIN_CLOSED_TASK_COUNT };

  return (
    <Card accessible style={styles.summary}>
      <ScoreRing score={score} size={104} />
      <Column gap="xs" align="center">
        <Text variant="heading" align="center">
          {t(`bands.${getScoreBand(score)}`)}
        </Text>
        <Text variant="caption" color="secondary" align="center">
          {t('period', { date: formatCalendarDate(startDate, 'dayMonth') })}
        </Text>
      </Column>
      <Text color="secondary" align="center">
        {score === null ? t('noScore', progress) : t('purpose')}
      </Text>
    </Card>
  );
}

export function ReliabilityScreen() {
  const { t } = useTranslation('reliability');
  const query = useClusterReliability();

  return (
    <Screen title={t('title')} query={query}>
      <QueryState query={query} skeleton={SKELETON}>
        {({ figures, reliability, startDate }) => (
          <>
            <ScoreSummary
              score={reliability?.score ?? null}
              figures={figures}
              startDate={startDate}
            />
            <ScoreParts figures={figures} parts={reliability?.parts} />
            {reliability && <MemberImpact clusterScore={reliability.score} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { alignItems: 'center', padding: SPACING.screen } });
