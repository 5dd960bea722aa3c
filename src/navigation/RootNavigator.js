import { useUser } from '../hooks/useSession';
import { SignedInRoot } from './SignedInRoot';
import { SignInNavigator } from './SignInNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

export function RootNavigator() {
  const user = useUser();

  // The key discards every screen's state when the account changes.
  if (user) return <SignedInRoot key={user.uid} />;
  return (
    <ThemedNavigationContainer>
      <SignInNavigator />
    </ThemedNavigationContainer>
  );
}
