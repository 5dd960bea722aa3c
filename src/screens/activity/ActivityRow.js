import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { findTargetAction } from '../../navigation/targetAction';
import { EVENT_APPEARANCES, UNKNOWN_EVENT_APPEARANCE } from './eventAppearance';
import { formatEventDetails } from './eventDetails';

export const ActivityRow = memo(function ActivityRow({ event, isUnread }) {
  const { t } = useTranslation('activity');
  const { formatBalance, formatDate, formatMoney } = useFormat();
  const navigation = useNavigation();
  const action = findTargetAction(event.target);

  return (
    <ListRow
      {...(EVENT_APPEARANCES[event.type] ?? UNKNOWN_EVENT_APPEARANCE)}
      title={t([`events.${event.type}`, 'events.unknown'])}
      subtitle={formatEventDetails(event, { t, formatBalance, formatMoney })}
      trailing={
        <Column gap="xs" align="flex-end">
          <Text variant="caption" color="secondary">
            {formatDate(event.createdAt, 'time')}
          </Text>
          {isUnread && <Badge tone="accent" label={t('unread')} />}
        </Column>
      }
      onPress={action && (() => navigation.dispatch(action))}
    />
  );
});
