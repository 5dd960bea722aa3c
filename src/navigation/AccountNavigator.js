import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAccount } from '../hooks/useAccount';
import { useLanguageSync } from '../hooks/useLanguage';
import { usePushNotifications } from '../hooks/usePushNotifications';
import { ActivityScreen } from '../screens/activity/ActivityScreen';
import { BondReleaseScreen } from '../screens/bond/BondReleaseScreen';
import { BondSetupScreen } from '../screens/bond/BondSetupScreen';
import { TopUpScreen } from '../screens/bond/TopUpScreen';
import { CodesScreen } from '../screens/codes/CodesScreen';
import { EarningsScreen } from '../screens/earnings/EarningsScreen';
import { TaskDetailScreen } from '../screens/live/TaskDetailScreen';
import { MemberDetailScreen } from '../screens/members/MemberDetailScreen';
import { ReliabilityScreen } from '../screens/reliability/ReliabilityScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { RequestDetailScreen } from '../screens/requests/RequestDetailScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { DevicesScreen } from '../screens/settings/DevicesScreen';
import { NotificationSettingsScreen } from '../screens/settings/NotificationSettingsScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { ProfileScreen } from '../screens/settings/ProfileScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { PayoutAccountScreen } from '../screens/wallet/PayoutAccountScreen';
import { TransactionScreen } from '../screens/wallet/TransactionScreen';
import { WithdrawScreen } from '../screens/wallet/WithdrawScreen';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator();

/** The first screen is the initial route: Home exists only once the bond has been funded. */
export function AccountNavigator() {
  const { bond } = useAccount();
  useLanguageSync();
  usePushNotifications();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {bond.status !== 'unfunded' && (
        <>
          <Stack.Screen name="Tabs" component={MainTabs} />
          <Stack.Screen name="Activity" component={ActivityScreen} />
          <Stack.Screen name="BondRelease" component={BondReleaseScreen} />
          <Stack.Screen name="Codes" component={CodesScreen} />
          <Stack.Screen name="Earnings" component={EarningsScreen} />
          <Stack.Screen name="MemberDetail" component={MemberDetailScreen} />
          <Stack.Screen name="PayoutAccount" component={PayoutAccountScreen} />
          <Stack.Screen name="Reliability" component={ReliabilityScreen} />
          <Stack.Screen name="Reports" component={ReportsScreen} />
          <Stack.Screen name="RequestDetail" component={RequestDetailScreen} />
          <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
          <Stack.Screen name="TopUp" component={TopUpScreen} />
          <Stack.Screen name="Transaction" component={TransactionScreen} />
          <Stack.Screen name="Withdraw" component={WithdrawScreen} />
        </>
      )}
      <Stack.Screen name="BondSetup" component={BondSetupScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
      <Stack.Screen name="Devices" component={DevicesScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Navigator>
  );
}
