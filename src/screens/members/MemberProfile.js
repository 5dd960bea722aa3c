import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { QueryList } from '../../components/QueryList';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { SkeletonRows } from '../../components/Skeleton';
import { useFormat } from '../../hooks/useFormat';
import { useMemberDecisions } from '../../hooks/useMembers';
import { useMemberWeeks } from '../../hooks/usePeriodTotals';
import { useMemberTasks } from '../../hooks/useTasks';
import { TaskRow } from '../live/TaskRow';
import { ContactButtons } from './ContactButtons';
import { DecisionHistory } from './DecisionHistory';
import { MemberFigures } from './MemberFigures';
import { MemberMoney } from './MemberMoney';
import { MemberNotices } from './MemberNotices';
import { MemberStatusBadge } from './MemberStatusBadge';
import { PersonHeader } from './PersonHeader';
import { TREND_WEEK_COUNT, WeeklyTrend } from './WeeklyTrend';

export function MemberProfile({ member }) {
  const { t } = useTranslation('members');
  const { formatDate } = useFormat();
  // The list remounts its header when the first tasks load, so the header's queries are held here.
  const weeksQuery = useMemberWeeks(member.id, TREND_WEEK_COUNT);
  const decisionsQuery = useMemberDecisions(member.id);
  const tasksQuery = useMemberTasks(member.id);

  const header = (
    <>
      <PersonHeader
        name={member.name}
        subtitle={t('since', {
          role: t(`roles.${member.role}`),
          date: formatDate(member.joinedAt, 'monthYear'),
        })}
        tone={member.status === 'active' ? undefined : 'neutral'}
        badge={<MemberStatusBadge status={member.status} />}
      />
      <MemberNotices member={member} />
      <ContactButtons phone={member.phone} />
      <MemberFigures member={member} />
      <MemberMoney member={member} />
      <SectionLabel>{t('trend.title')}</SectionLabel>
      <WeeklyTrend query={weeksQuery} />
      <SectionLabel>{t('decisions.title')}</SectionLabel>
      <DecisionHistory query={decisionsQuery} />
      <SectionLabel>{t('tasks.title')}</SectionLabel>
    </>
  );

  return (
    <QueryList
      isGrouped
      query={tasksQuery}
      header={header}
      skeleton={<SkeletonRows rowCount={3} />}
      emptyState={
        <RowGroup>
          <ListRow
            icon={ClipboardList}
            tone="neutral"
            title={t('tasks.emptyTitle')}
            subtitle={t('tasks.emptyBody')}
          />
        </RowGroup>
      }
      renderItem={(task) => <TaskRow task={task} />}
    />
  );
}
