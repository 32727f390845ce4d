import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Client } from './src/app/client';
import { ClientProvider } from './src/app/ClientProvider';
import { LanguageProvider } from './src/app/LanguageProvider';
import { QueryProvider } from './src/app/QueryProvider';
import { RenderErrorBoundary } from './src/app/RenderErrorBoundary';
import { ThemeProvider } from './src/app/ThemeProvider';
import { ToastHost } from './src/components';
import { Concealable } from './src/components/layout/Concealable';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { DeviceViews } from './src/services/device/views';

interface AppProps {
  client: Client;
  views: DeviceViews;
}

export function App({ client, views }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <LanguageProvider>
          <ClientProvider client={client} views={views}>
            <QueryProvider>
              <ThemeProvider>
                <RenderErrorBoundary onError={client.device.reportError}>
                  <RootNavigator />
                </RenderErrorBoundary>
                <Concealable>
                  <ToastHost />
                </Concealable>
              </ThemeProvider>
            </QueryProvider>
          </ClientProvider>
        </LanguageProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
