import { useNavigation } from '@react-navigation/native';
import { LIVE_TASK_STATUSES } from '@vouchline/domain/tasks';
import { minutesInDay } from 'date-fns/constants';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { RADII } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useColors } from '../../hooks/useTheme';
import { formatElapsedTime } from './elapsedTime';
import { TaskStatusBadge } from './TaskStatusBadge';

function ProgressSteps({ status }) {
  const colors = useColors();
  const currentIndex = LIVE_TASK_STATUSES.indexOf(status);
  return (
    <Row aria-hidden gap="xs">
      {LIVE_TASK_STATUSES.map((step, index) => (
        <View
          key={step}
          style={[
            styles.step,
            { backgroundColor: index <= currentIndex ? colors.chart : colors.border },
          ]}
        />
      ))}
    </Row>
  );
}

/** Takes the time as primitives, so a clock tick renders the card only when its text changes. */
export const LiveTaskCard = memo(function LiveTaskCard({ task, elapsedMinutes, isStalled }) {
  const { t } = useTranslation('live');
  const { formatDate, formatMoney } = useFormat();
  const navigation = useNavigation();

  return (
    <Card onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}>
      <Row gap="md">
        <Avatar name={task.memberName} />
        <Column isFlexible>
          <Row align="flex-start">
            <Text variant="bodyStrong" numberOfLines={2} style={styles.title}>
              {task.title}
            </Text>
            <Text variant="amount" align="right" style={styles.elapsedTime}>
              {formatElapsedTime(t, elapsedMinutes)}
            </Text>
          </Row>
          <Text variant="caption" color="secondary">
            {task.memberName} · {formatMoney(task.value)}
          </Text>
        </Column>
      </Row>
      <ProgressSteps status={task.status} />
      <Row isWrapping justify="space-between">
        <TaskStatusBadge task={task} isStalled={isStalled} />
        <Text variant="caption" color="secondary">
          {task.isLiveUpdate
            ? t('updateArrived', { time: formatDate(task.receivedAt, 'timeWithSeconds') })
            : t('updated', {
                time: formatDate(
                  task.updatedAt,
                  elapsedMinutes < minutesInDay ? 'time' : 'dateTime',
                ),
              })}
        </Text>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  step: { flex: 1, height: 4, borderRadius: RADII.pill },
  title: { flex: 1 },
  elapsedTime: { maxWidth: '40%' },
});
