import { useNavigation } from '@react-navigation/native';
import { isTaskStalled } from '@vouchline/domain/tasks';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useMember } from '../../hooks/useMembers';
import { useNow } from '../../hooks/useNow';
import { useConfirmedTime, useTask, useTaskEarning } from '../../hooks/useTasks';
import { ContactButtons } from '../members/ContactButtons';
import { TaskAmounts } from './TaskAmounts';
import { OutcomeNotice, StallNotice } from './TaskNotices';
import { TaskProofs } from './TaskProofs';
import { TaskStatusBadge } from './TaskStatusBadge';
import { TaskTimeline } from './TaskTimeline';

const SKELETON = [62, 62, 140, 220].map((height, index) => (
  <SkeletonBlock key={index} height={height} />
));

function MemberLink({ memberId, memberName }) {
  const { t } = useTranslation('live');
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={memberName} />}
        title={memberName}
        subtitle={t('detail.openMember')}
        onPress={() => navigation.navigate('MemberDetail', { memberId })}
      />
    </RowGroup>
  );
}

/** The fields of a task that its earning holds, for a task that is not cached. */
function EarningSummary({ earning }) {
  const { t } = useTranslation('live');
  return (
    <>
      <Notice role="status" tone="warning" icon={WifiOff} message={t('detail.partial')} />
      <Text role="heading" variant="title">
        {earning.taskTitle}
      </Text>
      <MemberLink memberId={earning.memberId} memberName={earning.memberName} />
      <TaskAmounts task={{ value: earning.taskValue }} earning={earning} />
    </>
  );
}

export function TaskDetailScreen({ route }) {
  const { t } = useTranslation('live');
  const { stalledTaskMinutes } = useAccount().manager;
  const query = useTask(route.params.taskId);
  const earning = useTaskEarning(route.params.taskId);
  const confirmedTime = useConfirmedTime(query, useNow());

  const task = query.data;
  const isStalled = Boolean(task) && isTaskStalled(task, stalledTaskMinutes, confirmedTime);
  const member = useMember(isStalled ? task.memberId : null).data;

  if (task === undefined && query.isDisconnected && earning) {
    return (
      <Screen title={t('detail.title')} query={query}>
        <EarningSummary earning={earning} />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('detail.title')}
      query={query}
      footer={member && <ContactButtons phone={member.phone} />}
    >
      <QueryState query={query} skeleton={SKELETON}>
        {() => (
          <>
            <Column gap="sm" align="flex-start">
              <Text role="heading" variant="title">
                {task.title}
              </Text>
              <TaskStatusBadge task={task} isStalled={isStalled} />
            </Column>
            {isStalled && <StallNotice task={task} time={confirmedTime} />}
            <OutcomeNotice task={task} />
            <MemberLink memberId={task.memberId} memberName={task.memberName} />
            <TaskAmounts task={task} earning={earning} />
            {/* The key refetches the signed URLs when an update changes the proofs. */}
            {task.proofUrls.length > 0 && <TaskProofs key={task.proofUrls.join()} task={task} />}
            <TaskTimeline task={task} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
