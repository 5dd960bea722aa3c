import { getReliability } from '@vouchline/domain/reliability';
import { MIN_CLOSED_TASK_COUNT } from '@vouchline/domain/taskFigures';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flag from 'lucide-react-native/icons/flag';
import Star from 'lucide-react-native/icons/star';
import Target from 'lucide-react-native/icons/target';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { ScoreRing } from '../../components/ScoreRing';
import { Sheet } from '../../components/Sheet';
import { StatTile } from '../../components/StatTile';
import { useFormat } from '../../hooks/useFormat';
import { ScoreParts } from '../reliability/ScoreParts';

export function MemberFigures({ member }) {
  const { t } = useTranslation('members');
  const { formatNumber, formatPercent, formatRating } = useFormat();
  const [isScoreSheetOpen, setIsScoreSheetOpen] = useState(false);
  const reliability = getReliability(member);

  return (
    <>
      <Row gap="md" align="stretch">
        <StatTile
          icon={CircleCheck}
          label={t('figures.jobs')}
          value={formatNumber(member.jobsCompleted)}
        />
        <StatTile
          icon={Target}
          label={t('figures.completion')}
          value={formatPercent(member.completionRate)}
        />
      </Row>
      <Row gap="md" align="stretch">
        <StatTile icon={Star} label={t('figures.rating')} value={formatRating(member.avgRating)} />
        <StatTile icon={Flag} label={t('figures.disputes')} value={formatNumber(member.disputes)} />
      </Row>
      <RowGroup>
        <ListRow
          leading={<ScoreRing score={reliability?.score ?? null} />}
          title={t('figures.reliability')}
          subtitle={
            reliability
              ? t('figures.reliabilityScope')
              : t('figures.noScore', { taskCount: MIN_CLOSED_TASK_COUNT })
          }
          onPress={() => setIsScoreSheetOpen(true)}
        />
      </RowGroup>
      {isScoreSheetOpen && (
        <Sheet title={t('figures.reliability')} onClose={() => setIsScoreSheetOpen(false)}>
          <ScoreParts figures={member} parts={reliability?.parts} />
        </Sheet>
      )}
    </>
  );
}
