import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider } from 'react-redux';
import { type Adapters, AdaptersContext } from '../adapters/adapters.ts';
import { ThemeProvider } from '../ui/theme.tsx';
import { ToastProvider } from '../ui/toast.tsx';
import { ConnectionLayout } from './connection-layout.tsx';
import type { AppStore } from './create-store.ts';
import { LanguageProvider } from './language-provider.tsx';

interface AppProvidersProps {
  adapters: Adapters;
  store: AppStore;
  children: ReactNode;
}

export function AppProviders({ adapters, store, children }: AppProvidersProps): ReactElement {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <AdaptersContext value={adapters}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <KeyboardProvider>
            <LanguageProvider>
              <ThemeProvider colorScheme={colorScheme}>
                <ToastProvider>
                  <ConnectionLayout>{children}</ConnectionLayout>
                </ToastProvider>
              </ThemeProvider>
            </LanguageProvider>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </Provider>
    </AdaptersContext>
  );
}
