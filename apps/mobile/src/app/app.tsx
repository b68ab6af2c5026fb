import { loadAsync } from 'expo-font';
import { type ReactElement, useEffect, useState } from 'react';
import type { Adapters } from '../adapters/adapters.ts';
import { FONT_ASSETS } from '../ui/fonts.ts';
import { AppProviders } from './app-providers.tsx';
import { type AppStore, createStore } from './create-store.ts';
import { RootNavigator } from './root-navigator.tsx';

/** The entry point provides the safe area context. */
export function App({ adapters }: { adapters: Adapters }): ReactElement | null {
  const [store, setStore] = useState<AppStore | null>(null);

  useEffect(() => {
    const { reportError } = adapters.monitoring;
    Promise.all([createStore(adapters), loadAsync(FONT_ASSETS).catch(reportError)])
      .then(([restoredStore]) => setStore(restoredStore))
      .catch(reportError);
  }, [adapters]);

  return (
    store && (
      <AppProviders adapters={adapters} store={store}>
        <RootNavigator />
      </AppProviders>
    )
  );
}
