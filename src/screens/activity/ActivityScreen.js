import { addPeriods, getLocalDate } from '@vouchline/domain/periods';
import Bell from 'lucide-react-native/icons/bell';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../hooks/useAccount';
import { isEventUnread, useActivityList, useActivityReadMarker } from '../../hooks/useActivity';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { ActivityRow } from './ActivityRow';

export function ActivityScreen({ navigation }) {
  const { t } = useTranslation('activity');
  const { timeZone } = useAccount().manager;
  const { formatCalendarDate } = useFormat();
  const today = getLocalDate(useNow(), timeZone);
  const query = useActivityList();
  const readAt = useActivityReadMarker(query);

  function getDayTitle(event) {
    const date = getLocalDate(event.createdAt, timeZone);
    if (date === today) return t('today');
    return date === addPeriods(today, 'day', -1) ? t('yesterday') : formatCalendarDate(date);
  }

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
        getSectionTitle={getDayTitle}
        emptyState={<EmptyState icon={Bell} title={t('empty.title')} body={t('empty.body')} />}
        renderItem={(event) => (
          <ActivityRow event={event} isUnread={isEventUnread(event, readAt)} />
        )}
      />
    </Screen>
  );
}
