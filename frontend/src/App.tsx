import {
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { iconFontAssets, UiProvider } from './components/common';
import { DataProvider } from './components/DataProvider';
import { CrashView } from './components/navigation/CrashView';
import { navigationRef } from './navigation/navigationRef';
import { RootNavigator } from './navigation/RootNavigator';
import { fontAssets, useTheme } from './theme';

export function App({ initialState }: { initialState?: InitialState }) {
  const theme = useTheme();
  const [areFontsLoaded, fontError] = useFonts({
    ...fontAssets,
    ...iconFontAssets,
  });
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="auto" />
        <ErrorBoundary FallbackComponent={CrashView} onError={hideSplashScreen}>
          <DataProvider>
            <NavigationContainer
              ref={navigationRef}
              theme={theme.navigation}
              initialState={initialState}
              onReady={hideSplashScreen}
            >
              <UiProvider>
                <RootNavigator />
              </UiProvider>
            </NavigationContainer>
          </DataProvider>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
