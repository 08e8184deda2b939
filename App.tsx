import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { CurrentDateProvider } from './src/hooks/useCurrentDate';
import { useToastLifecycle } from './src/hooks/useToastLifecycle';
import { RootNavigator } from './src/navigation/RootNavigator';
import { useLinkNavigation } from './src/navigation/useLinkNavigation';
import type { Services } from './src/services';
import { ServicesContext, useServices } from './src/services/ServicesContext';
import { createAppStore } from './src/store';
import { startBackgroundWork } from './src/store/startBackgroundWork';
import { fontSources, useTheme } from './src/theme';

void preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const [appStore] = useState(() => createAppStore(services));
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  // If a font fails to load, the app runs with the system font.
  if (!areFontsLoaded && !fontError) return null;

  return (
    <ServicesContext value={services}>
      <StoreProvider store={appStore.store}>
        <PersistGate persistor={appStore.persistor}>
          <DisplayProviders>
            <RehydratedApp appStore={appStore} />
          </DisplayProviders>
        </PersistGate>
      </StoreProvider>
    </ServicesContext>
  );
}

function DisplayProviders({ children }: PropsWithChildren) {
  const { isDark } = useTheme();
  return (
    <GestureHandlerRootView>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <CurrentDateProvider>{children}</CurrentDateProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function RehydratedApp({ appStore }: { appStore: ReturnType<typeof createAppStore> }) {
  const services = useServices();
  useEffect(() => startBackgroundWork(appStore, services), [appStore, services]);
  useEffect(() => hideSplashScreen(), []);
  useToastLifecycle();
  // Outside the boundary, so that "Try again" does not reopen the launch link's screen.
  useLinkNavigation();
  return (
    <ErrorBoundary>
      <RootNavigator />
    </ErrorBoundary>
  );
}
