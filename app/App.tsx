import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastBar } from './components/ToastBar';
import { LocaleFormat } from './context/format';
import { useLanguage } from './hooks/useLanguage';
import { usePreferences } from './hooks/usePreferences';
import { useSessionState } from './hooks/useSession';
import { Root } from './navigation/Root';
import { keepAppFilesOffline } from './platform/offlineFiles';
import { useFontsSettled } from './theme/fonts';
import { Themed } from './theme/Themed';

void preventAutoHideAsync();
keepAppFilesOffline();

// Every query reads the device's own storage, so none waits for a network.
const queries = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always' }, mutations: { networkMode: 'always' } },
});

export function App(): ReactElement | null {
  const state = useSessionState();
  const { theme, language } = usePreferences();
  const isReady = useFontsSettled() && state.status !== 'starting';
  useLanguage(language);
  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queries}>
          <LocaleFormat>
            <Themed choice={theme}>
              {/* A host of their own keeps sheets and dialogs under the toast. */}
              <Portal.Host>
                <Root state={state} />
              </Portal.Host>
              <ToastBar key={state.status} />
            </Themed>
          </LocaleFormat>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
