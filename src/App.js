import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider, Portal } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SheetHost } from './components/Sheet';
import { createStores } from './features/createStores';
import { FALLBACK_LANGUAGE, findSuggestedLanguage } from './features/settings/languages';
import { useStartup } from './hooks/useStartup';
import { StoresContext, useSetting, useStores } from './hooks/useStores';
import { createI18n } from './i18n/createI18n';
import { Navigator } from './Navigator';
import { RecoveryScreen } from './screens/RecoveryScreen';
import { FONT_SOURCES } from './theme/fontSources';
import { DARK_THEME, LIGHT_THEME } from './theme/themes';

// The splash screen stays until the fonts, the theme and the language are known.
SplashScreen.preventAutoHideAsync();

function useI18n() {
  const { services } = useStores();
  const language =
    useSetting('uiLanguage') ??
    findSuggestedLanguage(services.deviceLanguageCodes) ??
    FALLBACK_LANGUAGE;
  const [i18n] = useState(() => createI18n(language));

  useLayoutEffect(() => {
    if (i18n.language !== language) i18n.changeLanguage(language);
  }, [i18n, language]);

  return i18n;
}

function useAppTheme() {
  const themeSetting = useSetting('theme');
  const systemScheme = useColorScheme();
  const scheme = themeSetting === 'system' ? systemScheme : themeSetting;
  return scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
}

function renderRecoveryScreen({ resetErrorBoundary }) {
  return <RecoveryScreen reason="renderError" onRetry={resetErrorBoundary} />;
}

function ReadyApp({ startup }) {
  const i18n = useI18n();
  const theme = useAppTheme();

  useEffect(() => SplashScreen.hide(), []);

  return (
    <I18nextProvider i18n={i18n}>
      <PaperProvider theme={theme}>
        <StatusBar style={theme.dark ? 'light' : 'dark'} />
        <ErrorBoundary fallbackRender={renderRecoveryScreen}>
          {startup.failure ? (
            <RecoveryScreen reason={startup.failure} onRetry={startup.retry} />
          ) : (
            // A portal host inside the boundary, so that an error in a sheet is caught too.
            <Portal.Host>
              <SheetHost>
                <Navigator />
              </SheetHost>
            </Portal.Host>
          )}
        </ErrorBoundary>
      </PaperProvider>
    </I18nextProvider>
  );
}

/** `services` holds every adapter to the device and the network; see services/createServices.js. */
export function App({ services }) {
  const [stores] = useState(() => createStores(services));
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const startup = useStartup(stores);
  const isReady = (areFontsLoaded || fontError) && startup.isComplete;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StoresContext value={stores}>{isReady && <ReadyApp startup={startup} />}</StoresContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
