import type {PropsWithChildren, ReactNode} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {ToastHost} from '@/components/Toast/Toast';
import {useAppSelector} from '@/data/hooks';
import type {Preferences} from '@/data/preferencesSlice';
import {useStoreLoader} from '@/data/useStoreLoader';
import {RootNavigator} from '@/navigation/RootNavigator';
import {LaunchScene} from '@/scenes/launch/LaunchScene';
import {PhotoLoaderProvider} from '@/scenes/shared/PhotoLoaderProvider';
import type {Services} from '@/services';
import {ServicesContext} from '@/services/ServicesContext';
import {ThemeContext, THEMES} from '@/theme';

function ThemeProvider({
  preference,
  children,
}: PropsWithChildren<{preference: Preferences['theme']}>): ReactNode {
  const phoneThemeName = useColorScheme() === 'light' ? 'light' : 'dark';
  const themeName = preference === 'system' ? phoneThemeName : preference;
  return (
    <ThemeContext value={THEMES[themeName]}>
      <StatusBar barStyle={themeName === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

function LoadedApp(): ReactNode {
  const themePreference = useAppSelector(state => state.preferences.theme);
  return (
    <ThemeProvider preference={themePreference}>
      <RootNavigator />
      <ToastHost />
    </ThemeProvider>
  );
}

export function App({services}: {services: Services}): ReactNode {
  const {store, error, reload} = useStoreLoader(services);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            {store ? (
              <Provider store={store}>
                <PhotoLoaderProvider apiClient={store.apiClient}>
                  <LoadedApp />
                </PhotoLoaderProvider>
              </Provider>
            ) : (
              <ThemeProvider preference="system">
                <LaunchScene error={error} onRetry={reload} />
              </ThemeProvider>
            )}
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
