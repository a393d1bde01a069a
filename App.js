import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ServicesContext, useServices } from './context/ServicesContext';
import { useClockTicks } from './hooks/useClock';
import { useRestoreSession } from './hooks/useSession';
import { RootNavigator } from './navigation/RootNavigator';
import { colors } from './styles/colors';

const FONT_FILES = { Montserrat_500Medium, Montserrat_600SemiBold, Montserrat_700Bold };

/** Keeps the splash screen until the fonts and the stored session are loaded. */
function Startup() {
  const { device } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isSessionRestored = useRestoreSession();
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);
  useClockTicks();

  useEffect(() => {
    if (isReady) device.hideSplashScreen();
  }, [isReady, device]);

  if (!isReady) return null;
  return (
    <ErrorBoundary>
      <RootNavigator />
    </ErrorBoundary>
  );
}

/** `services` are the device capabilities, which the entry point chooses. */
export function App({ services }) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <StatusBar style="light" />
          <Startup />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
