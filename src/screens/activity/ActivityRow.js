import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { RADII } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useColors } from '../../hooks/useTheme';
import { findTargetAction } from '../../navigation/targetAction';
import { EVENT_APPEARANCES, UNKNOWN_EVENT_APPEARANCE } from './eventAppearance';
import { formatEventDetails } from './eventDetails';

export const ActivityRow = memo(function ActivityRow({ event, isUnread }) {
  const { t } = useTranslation('activity');
  const { formatBalance, formatDate, formatMoney } = useFormat();
  const colors = useColors();
  const navigation = useNavigation();
  const action = findTargetAction(event.target);

  return (
    <ListRow
      {...(EVENT_APPEARANCES[event.type] ?? UNKNOWN_EVENT_APPEARANCE)}
      title={t([`events.${event.type}`, 'events.unknown'])}
      subtitle={formatEventDetails(event, { t, formatBalance, formatMoney })}
      trailing={
        <Column gap="sm" align="flex-end">
          <Text
            variant={isUnread ? 'captionStrong' : 'caption'}
            color={isUnread ? 'accent' : 'secondary'}
          >
            {formatDate(event.createdAt, 'time')}
          </Text>
          {isUnread && (
            <View
              role="img"
              aria-label={t('unread')}
              style={[styles.unreadDot, { backgroundColor: colors.accent }]}
            />
          )}
        </Column>
      }
      onPress={action && (() => navigation.dispatch(action))}
    />
  );
});

const styles = StyleSheet.create({
  unreadDot: { width: 10, height: 10, borderRadius: RADII.pill },
});
