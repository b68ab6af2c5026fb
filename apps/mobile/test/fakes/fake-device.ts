import type { Coordinates, UserNotification } from '@mobility/domain';
import { STATE_DEPARTMENT_STORE } from '@mobility/domain/test';
import type { PermissionStatus, Unsubscribe } from '../../src/adapters/adapter-types.ts';

export interface DeviceState {
  position: Coordinates & { heading?: number };
  isOnline: boolean;
  isWebSocketBlocked: boolean;
  isMapFailing: boolean;
  locationPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
  cameraPermission: PermissionStatus;
  receivedPushMessage: UserNotification | null;
  tappedNotification: UserNotification['data'] | null;

  // What the app did to the device.
  isScreenKeptAwake: boolean;
  isOfferAlertPlaying: boolean;
  haptics: string[];
  openedUrls: string[];
  sharedTexts: string[];
}

const DEFAULT_STATE: DeviceState = {
  position: { lat: STATE_DEPARTMENT_STORE.lat, lng: STATE_DEPARTMENT_STORE.lng },
  isOnline: true,
  isWebSocketBlocked: false,
  isMapFailing: false,
  locationPermission: 'granted',
  notificationPermission: 'granted',
  cameraPermission: 'granted',
  receivedPushMessage: null,
  tappedNotification: null,
  isScreenKeptAwake: false,
  isOfferAlertPlaying: false,
  haptics: [],
  openedUrls: [],
  sharedTexts: [],
};

/** The observable state behind the fake adapters. Tests and the development panel change it. */
export class FakeDevice {
  state: DeviceState;
  readonly #listeners = new Set<(changes: Partial<DeviceState>) => void>();

  constructor(initialState: Partial<DeviceState> = {}) {
    this.state = { ...DEFAULT_STATE, ...initialState };
  }

  setState(changes: Partial<DeviceState>): void {
    this.state = { ...this.state, ...changes };
    [...this.#listeners].forEach((listener) => listener(changes));
  }

  subscribe(listener: (changes: Partial<DeviceState>) => void): Unsubscribe {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  }

  /** Calls `listener` with the current value of `key`, and again whenever it is set. */
  watchValue<Key extends keyof DeviceState>(
    key: Key,
    listener: (value: DeviceState[Key]) => void,
  ): Unsubscribe {
    const unsubscribe = this.subscribe((changes) => {
      if (key in changes) {
        listener(this.state[key]);
      }
    });
    listener(this.state[key]);
    return unsubscribe;
  }
}
