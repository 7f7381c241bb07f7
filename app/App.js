import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { Platform, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DisclaimerDialog } from './src/components/DisclaimerDialog';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { ICON_FONT } from './src/components/Icon';
import { ServicesProvider } from './src/contexts/ServicesContext';
import { ToastProvider } from './src/contexts/ToastContext';
import { AppNavigator } from './src/navigation/AppNavigator';
import { COLUMN, ThemeProvider, useColours } from './src/styles/theme';
import { FONT_FILES } from './src/styles/typography';

SplashScreen.preventAutoHideAsync();

function ThemedApp({ services }) {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...ICON_FONT });
  // A browser swaps fonts in as they arrive, so it need not wait for them.
  const canShowText = areFontsLoaded || Boolean(fontError) || Platform.OS === 'web';

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: useColours().ground }}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <ServicesProvider services={services}>
          {canShowText && (
            <View role="main" style={[COLUMN, { flex: 1 }]}>
              <ErrorBoundary onCrash={SplashScreen.hideAsync}>
                <ToastProvider>
                  <AppNavigator onReady={SplashScreen.hideAsync} />
                  <DisclaimerDialog />
                </ToastProvider>
              </ErrorBoundary>
            </View>
          )}
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export const App = (props) => (
  <ThemeProvider>
    <ThemedApp {...props} />
  </ThemeProvider>
);
