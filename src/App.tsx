import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { createRuntime, type Runtime } from './actions/runtime';
import { Breakdown } from './components/frame/Breakdown';
import { CrashGuard } from './components/frame/CrashGuard';
import { ToastHost } from './components/frame/ToastHost';
import { DialogHost } from './components/popups/DialogHost';
import { useLaunch } from './hooks/useLaunch';
import { RuntimeContext } from './hooks/useRuntime';
import { useSurroundings } from './hooks/useSurroundings';
import { createI18n } from './i18n';
import { RootStack } from './navigation/RootStack';
import type { Services } from './services';
import { ThemeName } from './theme/themedStyles';
import { PALETTES } from './theme/tokens';

interface Props {
  services: Services;
  /** Called once the library is open. */
  onReady?: (app: Runtime) => void;
}

export function App({ services, onReady }: Props) {
  const [app] = useState(() => createRuntime(services));
  const [i18n] = useState(() => createI18n(app.settings.getState().uiLang));
  const { ready, failure, retry } = useLaunch(app, onReady);
  const theme = useColorScheme() === 'dark' ? 'dark' : 'light';
  useSurroundings(app);

  // Android can unmount the app and keep its JavaScript; the next mount could not stop these.
  useEffect(() => () => void app.jobs.cancelAll(), [app]);

  useEffect(
    () =>
      app.settings.subscribe(({ uiLang }) => {
        if (uiLang !== i18n.language) void i18n.changeLanguage(uiLang);
      }),
    [app, i18n],
  );

  return (
    <GestureHandlerRootView
      style={{ flex: 1, backgroundColor: PALETTES[theme].page }}
    >
      <StatusBar
        barStyle={theme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <RuntimeContext value={app}>
          <QueryClientProvider client={app.reads}>
            <I18nextProvider i18n={i18n}>
              <ThemeName value={theme}>
                <CrashGuard>
                  {ready && <RootStack />}
                  {failure && (
                    <Breakdown launchFailure={failure} onRetry={retry} />
                  )}
                  <DialogHost />
                  <ToastHost />
                </CrashGuard>
              </ThemeName>
            </I18nextProvider>
          </QueryClientProvider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
