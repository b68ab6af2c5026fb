import { wrap } from '@sentry/react-native';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import {
  type AppSettings,
  createProductionAdapters,
} from './src/adapters/create-production-adapters.ts';
import { App } from './src/app/app.tsx';

const adapters = createProductionAdapters(Constants.expoConfig?.extra?.settings as AppSettings);
SplashScreen.preventAutoHideAsync().catch(adapters.monitoring.reportError);

function ProductionApp(): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App adapters={adapters} onReady={SplashScreen.hide} />
    </SafeAreaProvider>
  );
}

registerRootComponent(wrap(ProductionApp));
