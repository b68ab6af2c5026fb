import type { Adapters } from '@mobility/mobile/src/adapters/adapters.ts';
import { openWebSocket } from '@mobility/mobile/src/adapters/network/open-web-socket.ts';
import { uploadWithProgress } from '@mobility/mobile/src/adapters/network/upload-with-progress.ts';
import type { StorageAdapter } from '@mobility/mobile/src/adapters/storage/storage-adapter.ts';
import { addMapFailure } from '@mobility/mobile/test/fakes/add-map-failure.tsx';
import { createFakeDeviceAdapters } from '@mobility/mobile/test/fakes/create-fake-device-adapters.ts';
import { createFakeNetwork } from '@mobility/mobile/test/fakes/create-fake-network.ts';
import type { FakeDevice } from '@mobility/mobile/test/fakes/fake-device.ts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { createSamplePhotoPicker } from './create-sample-photo-picker.ts';
import { createSvgMapAdapter } from './map/create-svg-map-adapter.tsx';

const SERVER_PORT = String(process.env.EXPO_PUBLIC_SERVER_PORT ?? 3000);

/** Each browser tab has its own `sessionStorage`, so two tabs can be two users. */
const tabStorage: StorageAdapter = {
  getItem: (key) => Promise.resolve(sessionStorage.getItem(key)),
  setItem(key, value) {
    sessionStorage.setItem(key, value);
    return Promise.resolve();
  },
  removeItem(key) {
    sessionStorage.removeItem(key);
    return Promise.resolve();
  },
};

/** The server runs on the machine that serves the bundle. */
function getServerUrl(): string {
  const hostname =
    Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return (
    globalThis.previewSettings?.serverUrl ?? `http://${hostname ?? 'localhost'}:${SERVER_PORT}`
  );
}

export function createDevelopmentAdapters(device: FakeDevice): Adapters {
  const serverUrl = getServerUrl();
  const storage = Platform.OS === 'web' ? tabStorage : AsyncStorage;
  return {
    ...createFakeDeviceAdapters(device),
    serverUrl,
    network: createFakeNetwork(device, {
      fetch: (input, init) => fetch(input, init),
      openSocket: openWebSocket,
      sendUpload: uploadWithProgress,
    }),
    map: addMapFailure(device, createSvgMapAdapter({ serverUrl })),
    photoPicker: createSamplePhotoPicker(device),
    storage,
    secureStorage: storage,
    createUuid: randomUUID,
  };
}
