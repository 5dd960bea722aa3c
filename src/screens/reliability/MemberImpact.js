import { useNavigation } from '@react-navigation/native';
import { RELIABILITY_WINDOW_DAYS } from '@vouchline/domain/reliability';
import { getClosedTaskCount, MIN_CLOSED_TASK_COUNT } from '@vouchline/domain/taskFigures';
import { subDays } from 'date-fns/subDays';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { QueryState } from '../../components/QueryState';
import { RowGroup } from '../../components/RowGroup';
import { ScoreRing } from '../../components/ScoreRing';
import { SectionLabel } from '../../components/SectionLabel';
import { SkeletonRows } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useMemberList } from '../../hooks/useMembers';
import { useNow } from '../../hooks/useNow';
import { rankMembers } from './memberRanking';

function MemberScoreRow({ member, score }) {
  const { t } = useTranslation('reliability');
  const { formatPercent } = useFormat();
  const navigation = useNavigation();
  const details = [
    member.status !== 'active' && t(`members.${member.status}`),
    t('members.completion', {
      rate: formatPercent(member.completionRate),
      count: getClosedTaskCount(member),
    }),
    member.disputes > 0 && t('members.disputes', { count: member.disputes }),
  ];

  return (
    <ListRow
      leading={<Avatar name={member.name} />}
      title={member.name}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={<ScoreRing score={score} size={40} />}
      onPress={() => navigation.navigate('MemberDetail', { memberId: member.id })}
    />
  );
}

export function MemberImpact({ clusterScore }) {
  const { t } = useTranslation('reliability');
  const query = useMemberList();
  const startTime = subDays(useNow(), RELIABILITY_WINDOW_DAYS);

  function renderRanking(members) {
    const groups = Object.entries(rankMembers(members, { clusterScore, startTime }));
    return (
      <>
        {groups.map(([name, entries]) => (
          <Fragment key={name}>
            <SectionLabel>{t(`members.${name}.title`)}</SectionLabel>
            {entries.length === 0 ? (
              <Text color="secondary">{t(`members.${name}.empty`)}</Text>
            ) : (
              <RowGroup>
                {entries.map((entry) => (
                  <MemberScoreRow key={entry.member.id} {...entry} />
                ))}
              </RowGroup>
            )}
          </Fragment>
        ))}
        <Text variant="caption" color="secondary">
          {t('members.note', { days: RELIABILITY_WINDOW_DAYS, minimum: MIN_CLOSED_TASK_COUNT })}
        </Text>
      </>
    );
  }

  return (
    <QueryState query={query} skeleton={<SkeletonRows rowCount={3} />}>
      {renderRanking}
    </QueryState>
  );
}
