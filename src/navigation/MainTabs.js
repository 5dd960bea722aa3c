import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Activity from 'lucide-react-native/icons/activity';
import House from 'lucide-react-native/icons/house';
import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { SPACING, TEXT_STYLES } from '../constants/theme';
import { useClusterCounters } from '../hooks/useAccount';
import { useColors } from '../hooks/useTheme';
import { HomeScreen } from '../screens/home/HomeScreen';
import { LiveTasksScreen } from '../screens/live/LiveTasksScreen';
import { MembersScreen } from '../screens/members/MembersScreen';
import { RequestsScreen } from '../screens/requests/RequestsScreen';
import { WalletScreen } from '../screens/wallet/WalletScreen';

const Tabs = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 60;
const TAB_ICONS = { Home: House, Live: Activity, Members: Users, Requests: UserCheck, Wallet };

export function MainTabs() {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const pendingRequestCount = useClusterCounters().data?.pendingRequestCount;

  function getScreenOptions({ route }) {
    return {
      headerShown: false,
      title: t(`tabs.${route.name}`),
      tabBarIcon: ({ focused }) => (
        <Icon icon={TAB_ICONS[route.name]} size={24} color={focused ? 'primary' : 'secondary'} />
      ),
      tabBarActiveTintColor: colors.primary,
      tabBarInactiveTintColor: colors.secondary,
      tabBarLabelStyle: styles.label,
      tabBarLabelPosition: 'below-icon',
      tabBarAllowFontScaling: false,
      tabBarHideOnKeyboard: true,
      tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: SPACING.xs },
      tabBarBadgeStyle: { backgroundColor: colors.accent, color: colors.surface },
    };
  }

  return (
    <Tabs.Navigator screenOptions={getScreenOptions}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Live" component={LiveTasksScreen} />
      <Tabs.Screen name="Members" component={MembersScreen} />
      <Tabs.Screen
        name="Requests"
        component={RequestsScreen}
        options={{ tabBarBadge: pendingRequestCount || undefined }}
      />
      <Tabs.Screen name="Wallet" component={WalletScreen} />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  // Extends over the tab's own padding, which would cut an eight-letter label at 320 points.
  label: { ...TEXT_STYLES.tab, minWidth: 62, textAlign: 'center' },
});
