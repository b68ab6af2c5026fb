import { LOCATION_REPORT_INTERVAL_MS } from '@mobility/domain';
import * as Location from 'expo-location';
import { createPermissionAdapter } from '../create-permission-adapter.ts';
import type { MonitoringAdapter } from '../monitoring/monitoring-adapter.ts';
import { BackgroundTracker } from './background-tracker.ts';
import { createFixConverter } from './create-fix-converter.ts';
import type { LocationAdapter } from './location-adapter.ts';

const MIN_MOVEMENT_METERS = 5;

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: LOCATION_REPORT_INTERVAL_MS,
  distanceInterval: MIN_MOVEMENT_METERS,
};

async function startWatching(
  onLocation: Location.LocationCallback,
): Promise<Location.LocationSubscription> {
  try {
    return await Location.watchPositionAsync(WATCH_OPTIONS, onLocation);
  } catch {
    // The user declined Android's location settings dialog. GPS can still work, now or later.
    return Location.watchPositionAsync(
      { ...WATCH_OPTIONS, mayShowUserSettingsDialog: false },
      onLocation,
    );
  }
}

export function createLocationAdapter(monitoring: MonitoringAdapter): LocationAdapter {
  const tracker = new BackgroundTracker(monitoring);
  const convertLocation = createFixConverter();
  const expoPermission = {
    getPermission: () => Location.getForegroundPermissionsAsync(),
    requestPermission: () => Location.requestForegroundPermissionsAsync(),
  };
  return {
    ...createPermissionAdapter(expoPermission, monitoring),
    watchPosition(listener) {
      const pendingSubscription = startWatching((location) =>
        listener(convertLocation(location)),
      ).catch(monitoring.reportError);
      return () => void pendingSubscription.then((subscription) => subscription?.remove());
    },
    trackPosition: (listener, notice) =>
      tracker.subscribe({
        onLocations: (locations) => listener(locations.map(convertLocation)),
        notice,
      }),
  };
}
