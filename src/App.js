import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashFallback } from './components/CrashFallback';
import { Toast } from './components/Toast';
import { FONT_ASSETS } from './constants/fonts';
import { useConnectivityObserver } from './hooks/useConnectivity';
import { useLanguageObserver } from './hooks/useLanguage';
import { ServicesContext, useServices } from './hooks/useServices';
import { useSessionObserver, useUser } from './hooks/useSession';
import { useSignOutCleanup } from './hooks/useSignOut';
import {
  ColorSchemeContext,
  useAppearanceObserver,
  useIsDark,
  usePreferredColorScheme,
} from './hooks/useTheme';
import { RootNavigator } from './navigation/RootNavigator';
import { clearLatestLink } from './services/links';

preventAutoHideAsync();

function AppContent() {
  const { crashReporter } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isDark = useIsDark();
  const user = useUser();
  useSessionObserver();
  useSignOutCleanup();
  useConnectivityObserver();
  useLanguageObserver();
  useAppearanceObserver();

  const isReady = (areFontsLoaded || Boolean(fontError)) && user !== undefined;
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ErrorBoundary
      FallbackComponent={CrashFallback}
      onError={crashReporter.recordError}
      // The remounted navigator would open the last link again, which may be the screen that crashed.
      onReset={clearLatestLink}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <RootNavigator />
      <Toast />
    </ErrorBoundary>
  );
}

export function App({ services }) {
  const colorScheme = usePreferredColorScheme();
  return (
    <ServicesContext value={services}>
      <ColorSchemeContext value={colorScheme}>
        <SafeAreaProvider>
          <AppContent />
        </SafeAreaProvider>
      </ColorSchemeContext>
    </ServicesContext>
  );
}
