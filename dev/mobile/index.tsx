import { App } from '@mobility/mobile/src/app/app.tsx';
import { FakeDevice } from '@mobility/mobile/test/fakes/fake-device.ts';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createDevelopmentAdapters } from './src/create-development-adapters.ts';
import { BrowserPreview } from './src/preview/browser-preview.tsx';

const device = new FakeDevice(globalThis.previewSettings?.device);
const adapters = createDevelopmentAdapters(device);
globalThis.fakeDevice = device;

function DevelopmentApp(): ReactElement {
  const app = <App adapters={adapters} />;
  if (Platform.OS === 'web') {
    return (
      <BrowserPreview device={device} serverUrl={adapters.serverUrl}>
        {app}
      </BrowserPreview>
    );
  }
  return <SafeAreaProvider>{app}</SafeAreaProvider>;
}

registerRootComponent(DevelopmentApp);
