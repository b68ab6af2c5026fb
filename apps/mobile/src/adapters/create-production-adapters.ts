import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { Adapters } from './adapters.ts';
import { createFeedbackAdapter } from './feedback/create-feedback-adapter.ts';
import { systemLinking } from './linking/system-linking.ts';
import { createLocationAdapter } from './location/create-location-adapter.ts';
import { createYandexMapAdapter } from './map/yandex/create-yandex-map-adapter.tsx';
import { startSentry } from './monitoring/start-sentry.ts';
import { createNetworkAdapter } from './network/create-network-adapter.ts';
import { createNotificationAdapter } from './notifications/create-notification-adapter.ts';
import { systemPhotoPicker } from './photo-picker/system-photo-picker.ts';
import { secureStorage } from './storage/secure-storage.ts';

/** app.config.ts validates these at build time and embeds them as `extra.settings`. */
export interface AppSettings {
  serverUrl: string;
  mapKitApiKey: string;
  sentryDsn?: string;
}

export function createProductionAdapters(settings: AppSettings): Adapters {
  const monitoring = startSentry(settings.sentryDsn);
  return {
    serverUrl: settings.serverUrl,
    network: createNetworkAdapter(),
    map: createYandexMapAdapter(settings.mapKitApiKey, monitoring),
    location: createLocationAdapter(monitoring),
    notifications: createNotificationAdapter(monitoring),
    photoPicker: systemPhotoPicker,
    feedback: createFeedbackAdapter(monitoring),
    linking: systemLinking,
    monitoring,
    storage: AsyncStorage,
    secureStorage,
    createUuid: randomUUID,
  };
}
