import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createQueryClient } from './core/query-client';
import { useQueryTriggers } from './core/use-query-triggers.hook';
import { SessionProvider } from './modules/auth';
import { LanguageProvider } from './modules/settings';
import { RootNavigator } from './navigation/root.navigator';
import type { Platform } from './platform/platform';
import { PlatformContext } from './platform/platform.context';
import { ErrorBoundary, ToastHost } from './shared/components';
import { StoreProvider } from './store/store-provider.component';

interface AppProps {
  platform: Platform;
  apiBaseUrl: string;
}

export function App({ platform, apiBaseUrl }: AppProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  useQueryTriggers();
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PlatformContext value={platform}>
            <StoreProvider>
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
            </StoreProvider>
          </PlatformContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
