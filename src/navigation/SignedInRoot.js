import { useEffect, useMemo } from 'react';
import { AccountContext, useAccountQuery } from '../hooks/useAccount';
import { useServices } from '../hooks/useServices';
import { AccountLoadingScreen } from '../screens/account/AccountLoadingScreen';
import { NameScreen } from '../screens/signIn/NameScreen';
import { AccountNavigator } from './AccountNavigator';
import { createLinking } from './linking';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

/** Loads the account, asks a new manager for their name, and then mounts the app's screens. */
export function SignedInRoot() {
  const { auth } = useServices();
  const query = useAccountQuery();
  const { data: account, isSessionRevoked } = query;
  const initialRouteName = account?.bond.status === 'unfunded' ? 'BondSetup' : 'Tabs';
  const linking = useMemo(() => createLinking(initialRouteName), [initialRouteName]);

  useEffect(() => {
    if (isSessionRevoked) auth.signOut();
  }, [auth, isSessionRevoked]);

  if (!account) return <AccountLoadingScreen query={query} />;
  return (
    <AccountContext value={account}>
      {account.manager.displayName ? (
        <ThemedNavigationContainer linking={linking}>
          <AccountNavigator />
        </ThemedNavigationContainer>
      ) : (
        <NameScreen />
      )}
    </AccountContext>
  );
}
