import { loadAsync } from 'expo-font';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import type { Adapters } from '../adapters/adapters.ts';
import { selectChosenLanguage } from '../state/session-slice.ts';
import { FONT_ASSETS } from '../ui/fonts.ts';
import { AppProviders } from './app-providers.tsx';
import { type AppStore, createStore } from './create-store.ts';
import { ErrorBoundary } from './error-boundary.tsx';
import { FailureScreen } from './failure-screen.tsx';
import { RootNavigator } from './root-navigator.tsx';

interface AppProps {
  adapters: Adapters;
  /** Called after the first screen has rendered, also if that is the failure screen. */
  onReady?: () => void;
}

/** The entry point provides the safe area context. */
export function App({ adapters, onReady }: AppProps): ReactElement | null {
  const { reportError } = adapters.monitoring;
  const [store, setStore] = useState<AppStore | null>(null);
  const [hasStartFailed, setHasStartFailed] = useState(false);
  const isReady = store !== null || hasStartFailed;

  const startApp = useCallback(() => {
    Promise.all([createStore(adapters), loadAsync(FONT_ASSETS).catch(reportError)])
      .then(([restoredStore]) => setStore(restoredStore))
      .catch((error: unknown) => {
        reportError(error);
        setHasStartFailed(true);
      });
  }, [adapters, reportError]);

  useEffect(startApp, [startApp]);

  useEffect(() => {
    if (isReady) {
      onReady?.();
    }
  }, [isReady, onReady]);

  if (!store) {
    return hasStartFailed ? <FailureScreen language={null} onRetry={startApp} /> : null;
  }
  return (
    <ErrorBoundary
      onError={reportError}
      renderFallback={(remountChildren) => (
        <FailureScreen
          language={selectChosenLanguage(store.getState())}
          onRetry={remountChildren}
        />
      )}
    >
      <AppProviders adapters={adapters} store={store}>
        <RootNavigator />
      </AppProviders>
    </ErrorBoundary>
  );
}
