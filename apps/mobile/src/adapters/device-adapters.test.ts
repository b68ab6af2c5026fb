import * as Sentry from '@sentry/react-native';
import { createAudioPlaylist } from 'expo-audio';
import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { AppState, type AppStateStatus } from 'react-native';
import { createPermissionAdapter } from './create-permission-adapter.ts';
import { createFeedbackAdapter } from './feedback/create-feedback-adapter.ts';
import { createLocationAdapter } from './location/create-location-adapter.ts';
import { startSentry } from './monitoring/start-sentry.ts';
import { createNotificationAdapter } from './notifications/create-notification-adapter.ts';
import { systemPhotoPicker } from './photo-picker/system-photo-picker.ts';

const mockPlaylist = { play: jest.fn(), pause: jest.fn(), destroy: jest.fn(), release: jest.fn() };
const mockResize = jest.fn();

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  setUser: jest.fn(),
  appStartIntegration: jest.fn(),
  reactNativeTracingIntegration: jest.fn(),
}));
jest.mock('expo-audio', () => ({
  createAudioPlaylist: jest.fn(() => mockPlaylist),
  setAudioModeAsync: () => Promise.resolve(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      renderAsync: () => ({ saveAsync: () => ({ uri: 'file:///resized.jpg' }) }),
    }),
  },
}));
jest.mock('expo-image-picker');
jest.mock('expo-location');
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: () => ({
    notification: { request: { content: { data: { kind: 'account' } } } },
  }),
  clearLastNotificationResponse: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const monitoring = { setUserId: jest.fn(), reportError: jest.fn() };

function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  jest.spyOn(AppState, 'addEventListener').mock.calls.forEach(([, listener]) => listener(state));
  await flushPromises();
}

function buildPermission(granted: boolean) {
  const status = granted
    ? ImagePicker.PermissionStatus.GRANTED
    : ImagePicker.PermissionStatus.DENIED;
  return { status, granted, canAskAgain: true, expires: 'never' } as const;
}

beforeEach(async () => {
  jest.clearAllMocks();
  await setAppState('active');
});

describe('a permission', () => {
  async function watchDeniedPermission() {
    const getPermission = jest.fn(() => Promise.resolve(buildPermission(false)));
    const adapter = createPermissionAdapter(
      { getPermission, requestPermission: getPermission },
      monitoring,
    );
    const listener = jest.fn();
    adapter.watchPermission(listener);
    await flushPromises();
    return { adapter, getPermission, listener };
  }

  it('is undetermined while the system can still ask', async () => {
    const { listener } = await watchDeniedPermission();

    expect(listener).toHaveBeenLastCalledWith('undetermined');
  });

  it('is denied after a refused request', async () => {
    const { adapter, listener } = await watchDeniedPermission();

    await adapter.requestPermission();

    expect(listener).toHaveBeenLastCalledWith('denied');
  });

  it('follows a change in the system settings', async () => {
    const { getPermission, listener } = await watchDeniedPermission();

    getPermission.mockResolvedValue(buildPermission(true));
    await setAppState('active');

    expect(listener).toHaveBeenLastCalledWith('granted');
  });
});

describe('position tracking', () => {
  async function startTracking() {
    const listener = jest.fn();
    createLocationAdapter(monitoring).trackPosition(listener, {
      title: 'Online',
      body: 'Sharing your location',
    });
    await flushPromises();
    return listener;
  }

  async function runTask(fixes: { timestamp: number; speed?: number; heading?: number }[]) {
    const locations = fixes.map(({ timestamp, ...motion }) => ({
      timestamp,
      coords: { latitude: 47.92, longitude: 106.92, ...motion },
    }));
    const executeTask = jest.mocked(defineTask).mock.lastCall?.[1];
    await executeTask?.({
      data: { locations },
      error: null,
      executionInfo: { eventId: '1', taskName: 'task' },
    });
  }

  it('reports one fix per interval when the system reports every second', async () => {
    const listener = await startTracking();

    await runTask([10_000, 11_000, 12_000, 12_990].map((timestamp) => ({ timestamp })));

    expect(listener.mock.lastCall).toMatchObject([
      [{ timestampMs: 10_000 }, { timestampMs: 12_990 }],
    ]);
  });

  it('keeps the heading at a standstill', async () => {
    const listener = await startTracking();

    await runTask([
      { timestamp: 10_000, speed: 8, heading: 270 },
      { timestamp: 13_000, speed: 0, heading: 0 },
    ]);

    expect(listener.mock.lastCall).toMatchObject([[{ heading: 270 }, { heading: 270 }]]);
  });

  it('repeats a failed start when the app returns to the foreground', async () => {
    jest
      .mocked(Location.startLocationUpdatesAsync)
      .mockRejectedValueOnce(new Error('Location services are off'));
    await startTracking();

    await setAppState('active');

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(2);
  });

  it('stops a task that the system restored without a subscriber', async () => {
    jest.mocked(Location.hasStartedLocationUpdatesAsync).mockResolvedValueOnce(true);
    createLocationAdapter(monitoring);

    await runTask([{ timestamp: 10_000 }]);

    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  });
});

describe('notifications', () => {
  it('reports the tap that started the app', () => {
    const listener = jest.fn();

    createNotificationAdapter(monitoring).watchTaps(listener);

    expect(listener).toHaveBeenCalledWith({ kind: 'account' });
  });

  it.each([
    ['active', false],
    ['background', true],
  ] as const)('in the %s state sets shouldShowBanner to %s', async (state, shouldShowBanner) => {
    createNotificationAdapter(monitoring);
    const handler = jest.mocked(Notifications.setNotificationHandler).mock.lastCall?.[0];

    await setAppState(state);

    expect(await handler?.handleNotification({} as Notifications.Notification)).toMatchObject({
      shouldShowBanner,
    });
  });
});

describe('the photo picker', () => {
  it('limits the longer side to 1600 pixels', async () => {
    const assets = [{ uri: 'file:///photo.heic', width: 3024, height: 4032 }];
    jest
      .mocked(ImagePicker.launchImageLibraryAsync)
      .mockResolvedValueOnce({ canceled: false, assets });

    const result = await systemPhotoPicker.pickPhoto('gallery', 'licence');

    expect(mockResize).toHaveBeenCalledWith({ height: 1600 });
    expect(result).toEqual({ status: 'picked', uri: 'file:///resized.jpg' });
  });

  it('reports a denied camera permission', async () => {
    jest
      .mocked(ImagePicker.requestCameraPermissionsAsync)
      .mockResolvedValueOnce(buildPermission(false));

    expect(await systemPhotoPicker.pickPhoto('camera', 'portrait')).toEqual({ status: 'denied' });
  });
});

describe('the offer alert', () => {
  it('plays a finite sequence that lasts as long as an offer', () => {
    createFeedbackAdapter(monitoring).startOfferAlert();

    expect(jest.mocked(createAudioPlaylist).mock.lastCall?.[0]?.sources).toHaveLength(10);
  });

  it('releases the player when it is stopped', () => {
    const stopAlert = createFeedbackAdapter(monitoring).startOfferAlert();

    stopAlert();

    expect(mockPlaylist.release).toHaveBeenCalledTimes(1);
  });
});

describe('Sentry', () => {
  function filterBreadcrumb(breadcrumb: Sentry.Breadcrumb) {
    startSentry('https://key@sentry.test/1');
    return jest.mocked(Sentry.init).mock.lastCall?.[0].beforeBreadcrumb?.(breadcrumb);
  }

  it('identifies the user by id only', () => {
    startSentry(undefined).setUserId('user-1');

    expect(Sentry.setUser).toHaveBeenCalledWith({ id: 'user-1' });
  });

  it('removes the query from a request breadcrumb', () => {
    const breadcrumb = filterBreadcrumb({
      type: 'http',
      data: { method: 'GET', url: 'https://server.test/places?query=home' },
    });

    expect(breadcrumb?.data).toEqual({ method: 'GET', url: 'https://server.test/places' });
  });

  it.each(['console', 'touch'])('drops a %s breadcrumb', (category) => {
    expect(filterBreadcrumb({ category, message: '99000001' })).toBeNull();
  });
});
