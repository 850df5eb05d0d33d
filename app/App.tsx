import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppearanceProvider } from '@/app/AppearanceProvider';
import { RootNavigator } from '@/app/RootNavigator';
import { RecoveryScreen } from '@/app/screens/RecoveryScreen';
import { useStoreLoader } from '@/app/useStoreLoader';
import { ReminderProvider } from '@/features/reminders/ReminderProvider';
import { type Services, ServicesContext } from '@/services/servicesContext';
import { startClock } from '@/store/clockStore';
import { HouseholdContext, useSetting } from '@/store/householdContext';
import { resetViewState } from '@/store/viewStore';
import { FONT_ASSETS } from '@/theme/fonts';

// A constant element, so that a theme change does not render the navigator again.
const content = (
  <ReminderProvider>
    <ErrorBoundary
      onReset={resetViewState}
      fallbackRender={({ resetErrorBoundary }) => (
        <RecoveryScreen failure="renderFailed" onRetry={resetErrorBoundary} />
      )}
    >
      <RootNavigator />
    </ErrorBoundary>
  </ReminderProvider>
);

function LoadedApp() {
  return (
    <AppearanceProvider theme={useSetting('theme')} language={useSetting('language')}>
      {content}
    </AppearanceProvider>
  );
}

export function App({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { store, failure, loadStore } = useStoreLoader(services.repository);
  // After a font error the app runs with the system font.
  const isReady = Boolean((areFontsLoaded || fontError) && (store || failure));

  useEffect(startClock, []);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            {failure ? (
              <AppearanceProvider theme="system" language="system">
                <RecoveryScreen failure={failure} onRetry={loadStore} />
              </AppearanceProvider>
            ) : (
              <HouseholdContext value={store}>
                <LoadedApp />
              </HouseholdContext>
            )}
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
