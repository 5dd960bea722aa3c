import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { getDisplayStatus, TASK_APPEARANCES } from './taskAppearance';

/** A row of a task history, for a grouped list. */
export const TaskRow = memo(function TaskRow({ task }) {
  const { t } = useTranslation('live');
  const { formatDate, formatMoney } = useFormat();
  const navigation = useNavigation();
  const status = getDisplayStatus(task);

  return (
    <ListRow
      {...TASK_APPEARANCES[status]}
      title={task.title}
      subtitle={`${t(`status.${status}`)} · ${formatDate(task.updatedAt, 'dateTime')}`}
      trailing={<Text variant="amount">{formatMoney(task.value)}</Text>}
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
    />
  );
});
