import { useEffect } from 'react';
import { AccountContext, useAccountQuery } from '../hooks/useAccount';
import { useServices } from '../hooks/useServices';
import { AccountLoadingScreen } from '../screens/account/AccountLoadingScreen';
import { NameScreen } from '../screens/signIn/NameScreen';
import { AccountNavigator } from './AccountNavigator';
import { LINKING } from './linking';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

/** Loads the account, asks a new manager for their name, and then mounts the app's screens. */
export function SignedInRoot() {
  const { auth } = useServices();
  const query = useAccountQuery();
  const { data: account, isSessionRevoked } = query;

  useEffect(() => {
    if (isSessionRevoked) auth.signOut();
  }, [auth, isSessionRevoked]);

  if (!account) return <AccountLoadingScreen query={query} />;
  return (
    <AccountContext value={account}>
      {account.manager.displayName ? (
        <ThemedNavigationContainer linking={LINKING}>
          <AccountNavigator />
        </ThemedNavigationContainer>
      ) : (
        <NameScreen />
      )}
    </AccountContext>
  );
}
