import { useNavigation } from '@react-navigation/native';
import { getLocalTime } from '@vouchline/domain/periods';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { MAX_UNREAD_COUNT, useUnreadActivityCount } from '../../hooks/useActivity';
import { useNow } from '../../hooks/useNow';
import { useColors } from '../../hooks/useTheme';
import { getFirstName } from '../../utils/names';

function getDayPeriod(now, timeZone) {
  const time = getLocalTime(now, timeZone);
  if (time < '04:00' || time >= '17:00') return 'evening';
  return time < '12:00' ? 'morning' : 'afternoon';
}

function ActivityButton() {
  const { t } = useTranslation('home');
  const colors = useColors();
  const navigation = useNavigation();
  const unreadCount = useUnreadActivityCount();
  const badgeText = unreadCount < MAX_UNREAD_COUNT ? String(unreadCount) : `${unreadCount}+`;

  return (
    <IconButton
      icon={Bell}
      label={unreadCount > 0 ? t('activityUnread', { number: badgeText }) : t('activity')}
      onPress={() => navigation.navigate('Activity')}
    >
      {unreadCount > 0 && (
        <View style={[styles.badge, { backgroundColor: colors.accent }]}>
          <Text variant="tab" color="surface" align="center" allowFontScaling={false}>
            {badgeText}
          </Text>
        </View>
      )}
    </IconButton>
  );
}

export function HomeHeader() {
  const { t } = useTranslation('home');
  const { displayName, timeZone } = useAccount().manager;
  const navigation = useNavigation();
  const now = useNow();

  return (
    <Row gap="xs" style={styles.header}>
      <Column isFlexible>
        <Text variant="caption" color="secondary">
          {t(`greeting.${getDayPeriod(now, timeZone)}`)}
        </Text>
        <Text role="heading" variant="title" numberOfLines={1}>
          {getFirstName(displayName)}
        </Text>
      </Column>
      <ActivityButton />
      <Touchable
        aria-label={t('settings')}
        onPress={() => navigation.navigate('Settings')}
        style={styles.avatar}
      >
        <Avatar name={displayName} tone="accent" size={SIZES.touchTarget} />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.md },
  badge: {
    position: 'absolute',
    top: 3,
    left: 22,
    minWidth: 18,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 2,
    borderRadius: RADII.pill,
  },
  avatar: { borderRadius: RADII.pill, overflow: 'hidden' },
});
