import { createContext, use } from 'react';
import type { FeedbackAdapter } from './feedback/feedback-adapter.ts';
import type { LinkingAdapter } from './linking/linking-adapter.ts';
import type { LocationAdapter } from './location/location-adapter.ts';
import type { MapAdapter } from './map/map-adapter.ts';
import type { MonitoringAdapter } from './monitoring/monitoring-adapter.ts';
import type { NetworkAdapter } from './network/network-adapter.ts';
import type { NotificationAdapter } from './notifications/notification-adapter.ts';
import type { PhotoPickerAdapter } from './photo-picker/photo-picker-adapter.ts';
import type { StorageAdapter } from './storage/storage-adapter.ts';

/** Everything external. Each entry point constructs its own. */
export interface Adapters {
  serverUrl: string;
  network: NetworkAdapter;
  map: MapAdapter;
  location: LocationAdapter;
  notifications: NotificationAdapter;
  photoPicker: PhotoPickerAdapter;
  feedback: FeedbackAdapter;
  linking: LinkingAdapter;
  monitoring: MonitoringAdapter;
  /** Holds the local snapshot. */
  storage: StorageAdapter;
  /** Holds the session token. */
  secureStorage: StorageAdapter;
  createUuid: () => string;
}

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (!adapters) {
    throw new Error('useAdapters requires an AdaptersContext ancestor');
  }
  return adapters;
}
