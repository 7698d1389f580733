import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ErrorBoundary, OverlayProvider } from './components';
import { usePreferences } from './hooks/usePreferences';
import { RuntimeContext, useRuntime } from './hooks/useRuntime';
import { ServicesContext } from './hooks/useServices';
import { resolveLanguage } from './i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { createRuntime } from './runtime/createRuntime';
import { ThemeProvider, useAppFonts, useTheme } from './theme';

/** @param {{ services: import('./hooks/useServices').Services }} props */
export function App({ services }) {
  const [runtime] = useState(() => createRuntime(services));
  const [isRestored, setIsRestored] = useState(false);
  const areFontsReady = useAppFonts();

  useEffect(() => {
    runtime.start().then(() => setIsRestored(true));
    return runtime.stop;
  }, [runtime]);

  // The splash screen is still showing.
  if (!isRestored || !areFontsReady) return null;

  return (
    <ServicesContext value={services}>
      <RuntimeContext value={runtime}>
        <StoreProvider store={runtime.store}>
          <I18nextProvider i18n={runtime.i18n}>
            <Interface />
          </I18nextProvider>
        </StoreProvider>
      </RuntimeContext>
    </ServicesContext>
  );
}

function Interface() {
  const { i18n, services } = useRuntime();
  const { theme, language } = usePreferences();

  useLayoutEffect(() => {
    const { localization } = services;
    function applyLanguage() {
      const nextLanguage = language ?? resolveLanguage(localization.getLanguageTag());
      if (nextLanguage !== i18n.language) i18n.changeLanguage(nextLanguage);
    }
    applyLanguage();
    return localization.subscribe(applyLanguage);
  }, [i18n, services, language]);

  useEffect(() => {
    services.splashScreen.hide();
  }, [services]);

  return (
    <ThemeProvider preference={theme}>
      <ThemedStatusBar />
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <OverlayProvider>
              <ErrorBoundary>
                <RootNavigator />
              </ErrorBoundary>
            </OverlayProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ThemeProvider>
  );
}

function ThemedStatusBar() {
  return <StatusBar style={useTheme().isDark ? 'light' : 'dark'} />;
}
