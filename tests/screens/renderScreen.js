import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Toast } from '../../src/components/Toast';
import { AccountContext, useAccountQuery } from '../../src/hooks/useAccount';
import { ServicesContext } from '../../src/hooks/useServices';
import { i18n } from '../../src/i18n';
import { useConnectivityStore } from '../../src/stores/connectivityStore';
import { useSessionStore } from '../../src/stores/sessionStore';
import { buildAccountCollections, USER } from './account';
import { createTestServices } from './services';

const Stack = createNativeStackNavigator();

export const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

function AccountProvider({ children }) {
  const { data: account } = useAccountQuery();
  return account && <AccountContext value={account}>{children}</AccountContext>;
}

/**
 * Renders one screen over an in-memory database. Options: `params`, `collections`, `callables`,
 * `services`, `language`, `isOnline`, `user` (null when signed out), and field overrides for
 * `manager`, `bond`, `wallet`, `counters` and `config`. `onNavigate` receives each navigation that
 * leaves the screen, as `(name, params)`, or as `(actionType)` if it has no name.
 */
export async function renderScreen(component, options = {}) {
  const { params, callables, language = 'en', isOnline = true, user = USER } = options;
  const collections = { ...buildAccountCollections(options), ...options.collections };
  const services = createTestServices({ collections, callables, overrides: options.services });
  const onNavigate = jest.fn();

  useSessionStore.setState({ user });
  useConnectivityStore.setState({ isOnline });
  await i18n.changeLanguage(language);

  const navigator = (
    <NavigationContainer
      onUnhandledAction={({ type, payload }) => onNavigate(payload?.name ?? type, payload?.params)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="ScreenUnderTest" component={component} initialParams={params} />
      </Stack.Navigator>
    </NavigationContainer>
  );
  render(
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
        {user ? <AccountProvider>{navigator}</AccountProvider> : navigator}
        <Toast />
      </SafeAreaProvider>
    </ServicesContext>,
  );
  // One pass loads the account, and the next loads the screen's own queries.
  await act(async () => {});
  await act(async () => {});
  return { services, onNavigate };
}
