import { LOCATION_REPORT_INTERVAL_MS } from '@mobility/domain';
import type { PermissionAdapter } from '../../src/adapters/adapter-types.ts';
import type { Adapters } from '../../src/adapters/adapters.ts';
import type { DeviceFix, LocationAdapter } from '../../src/adapters/location/location-adapter.ts';
import type { FakeDevice } from './fake-device.ts';

type FakeDeviceAdapters = Pick<
  Adapters,
  'location' | 'notifications' | 'feedback' | 'linking' | 'monitoring'
>;

/** A request grants an undetermined permission and leaves a denied one denied. */
function createFakePermission(
  device: FakeDevice,
  key: 'locationPermission' | 'notificationPermission',
): PermissionAdapter {
  return {
    watchPermission: (listener) => device.watchValue(key, listener),
    requestPermission() {
      if (device.state[key] === 'undetermined') {
        device.setState({ [key]: 'granted' });
      }
      return Promise.resolve(device.state[key]);
    },
  };
}

function createFakeLocation(device: FakeDevice): LocationAdapter {
  const createFix = (): DeviceFix => ({ ...device.state.position, timestampMs: Date.now() });
  return {
    ...createFakePermission(device, 'locationPermission'),
    watchPosition: (listener) => device.watchValue('position', () => listener(createFix())),
    trackPosition(listener) {
      const reportFix = () => listener([createFix()]);
      const timer = setInterval(reportFix, LOCATION_REPORT_INTERVAL_MS);
      const unsubscribe = device.watchValue('position', reportFix);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
  };
}

export function createFakeDeviceAdapters(device: FakeDevice): FakeDeviceAdapters {
  function setFlagUntilStopped(key: 'isScreenKeptAwake' | 'isOfferAlertPlaying') {
    device.setState({ [key]: true });
    return () => device.setState({ [key]: false });
  }

  function recordValue(key: 'haptics' | 'openedUrls' | 'sharedTexts', value: string) {
    device.setState({ [key]: [...device.state[key], value] });
    return Promise.resolve();
  }

  const pushToken = `ExponentPushToken[${Math.random().toString(36).slice(2)}]`;
  return {
    location: createFakeLocation(device),
    notifications: {
      ...createFakePermission(device, 'notificationPermission'),
      createChannels: () => Promise.resolve(),
      getPushToken: () => Promise.resolve(pushToken),
      watchMessages: (listener) =>
        device.subscribe(({ receivedPushMessage }) => {
          if (receivedPushMessage) {
            listener(receivedPushMessage);
          }
        }),
      watchTaps: (listener) =>
        device.watchValue('tappedNotification', (data) => {
          if (data) {
            listener(data);
          }
        }),
    },
    feedback: {
      playHaptic: (kind) => void recordValue('haptics', kind),
      startOfferAlert: () => setFlagUntilStopped('isOfferAlertPlaying'),
      keepScreenAwake: () => setFlagUntilStopped('isScreenKeptAwake'),
    },
    linking: {
      openUrl: (url) => recordValue('openedUrls', url),
      openSettings: () => recordValue('openedUrls', 'app-settings:'),
      shareText: (text) => recordValue('sharedTexts', text),
    },
    monitoring: { setUserId: () => undefined, reportError: (error) => console.error(error) },
  };
}
