import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { createQueryClient } from './core/query-client';
import { useQueryTriggers } from './core/use-query-triggers.hook';
import { SessionProvider } from './modules/auth';
import { LanguageProvider } from './modules/settings';
import { RootNavigator } from './navigation/root.navigator';
import type { Platform } from './platform/platform';
import { PlatformContext } from './platform/platform.context';
import { ErrorBoundary, ToastHost } from './shared/components';
import { PersistorContext } from './store/hooks';
import { createAppStore } from './store/store';

interface AppProps {
  platform: Platform;
  apiBaseUrl: string;
}

export function App({ platform, apiBaseUrl }: AppProps): ReactElement {
  const [{ store, persistor }] = useState(createAppStore);
  const [queryClient] = useState(createQueryClient);
  useQueryTriggers();
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PlatformContext value={platform}>
            <StoreProvider store={store}>
              <PersistorContext value={persistor}>
                <PersistGate persistor={persistor}>
                  <QueryClientProvider client={queryClient}>
                    <LanguageProvider>
                      <SessionProvider apiBaseUrl={apiBaseUrl}>
                        <ErrorBoundary>
                          <RootNavigator />
                        </ErrorBoundary>
                        <ToastHost />
                      </SessionProvider>
                    </LanguageProvider>
                  </QueryClientProvider>
                </PersistGate>
              </PersistorContext>
            </StoreProvider>
          </PlatformContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
