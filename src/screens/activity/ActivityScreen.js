import Bell from 'lucide-react-native/icons/bell';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { isEventUnread, useActivityList, useActivityReadMarker } from '../../hooks/useActivity';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';
import { ActivityRow } from './ActivityRow';

export function ActivityScreen({ navigation }) {
  const { t } = useTranslation('activity');
  const { formatDayTitle } = useFormat();
  const today = useToday();
  const query = useActivityList();
  const readAt = useActivityReadMarker(query);

  return (
    <Screen
      isList
      title={t('title')}
      query={query}
      action={
        <IconButton
          icon={Settings2}
          label={t('openSettings')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
    >
      <QueryList
        isGrouped
        query={query}
        getSectionTitle={({ createdAt }) => formatDayTitle(createdAt, today)}
        emptyState={<EmptyState icon={Bell} title={t('empty.title')} body={t('empty.body')} />}
        renderItem={(event) => (
          <ActivityRow event={event} isUnread={isEventUnread(event, readAt)} />
        )}
      />
    </Screen>
  );
}
