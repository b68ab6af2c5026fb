import type { LocationFix } from '@mobility/domain';
import { buildDriver, buildInProgressOrder, buildUser } from '@mobility/domain/test';
import { act, screen } from '@testing-library/react-native';
import { mapValues, omit } from 'es-toolkit';
import { createErrorResponse, type FakeApi } from '../../test/fake-api.ts';
import { createMemoryStorage } from '../../test/fakes/create-memory-storage.ts';
import { advanceTime } from '../../test/render-app.tsx';
import { setDeviceState } from '../../test/set-device-state.ts';
import {
  listSentActions,
  renderDriverApp,
  TRANSITION_ROUTE,
} from '../features/driver/test/render-driver-app.ts';
import { signedIn, signedOut } from '../state/session-slice.ts';
// Written by the first release for a driver who completed a trip offline. Never edit it.
import version1 from './test/version-1-storage.json';

type DriverApp = Awaited<ReturnType<typeof renderDriverApp>>;

const DRIVER = buildUser({ id: buildDriver().userId, role: 'driver', language: 'en' });
const OTHER_DRIVER = { ...DRIVER, id: 'driver-2' };
const MESSAGE_ROUTE = `POST /orders/${buildInProgressOrder().id}/messages`;
const UNDELIVERED_FIX_TIMES = ['2027-01-11T04:27:03.000Z', '2027-01-11T04:27:03.700Z'];
const SETTLE_DURATION_MS = 1000;

async function createVersion1Storage() {
  const storage = createMemoryStorage();
  const snapshot = mapValues(version1.slices, (slice) => JSON.stringify(slice));
  await storage.setItem('persist:snapshot', JSON.stringify(snapshot));
  for (const [key, item] of Object.entries(version1.traceItems)) {
    await storage.setItem(key, JSON.stringify(item));
  }
  const secureStorage = createMemoryStorage();
  await secureStorage.setItem('sessionToken', 'stored-token');
  return { storage, secureStorage };
}

/** Starts offline with an undelivered Complete step, two fixes and a chat message. */
async function renderStoredSession(adapters?: Partial<DriverApp['adapters']>) {
  return renderDriverApp({
    user: null,
    adapters: { ...(await createVersion1Storage()), ...adapters },
    device: { isOnline: false },
    serverTime: '2027-01-11T04:30:00.000Z',
    deviceTime: new Date('2027-01-11T04:29:58.000Z'),
    responses: {
      'GET /sync': { orders: [buildInProgressOrder()], offers: [], driverPositions: [] },
    },
  });
}

async function renderExpiredSession() {
  const app = await renderStoredSession();
  await act(() => app.store.dispatch(signedOut('expired')));
  return app;
}

async function connectDevice({ device }: DriverApp) {
  await setDeviceState(device, { isOnline: true });
  await advanceTime(SETTLE_DURATION_MS);
}

async function signIn(app: DriverApp, user = DRIVER) {
  await act(() => app.store.dispatch(signedIn({ token: `token-${user.id}`, user })));
  await connectDevice(app);
}

async function restartApp(app: DriverApp, options: Parameters<typeof renderDriverApp>[0]) {
  const { storage, secureStorage } = app.adapters;
  await advanceTime(SETTLE_DURATION_MS);
  await screen.unmount();
  return renderDriverApp({ ...options, adapters: { storage, secureStorage } });
}

/** Lists the fixes of the stored trip, which ended at 04:27, that left by socket or by HTTP. */
function listSentFixTimes(api: FakeApi) {
  const requestBodies = api
    .listRequests('POST /driver/locations')
    .map(({ body }) => body as { locations: LocationFix[] });
  return [...api.socketMessages, ...requestBodies]
    .flatMap(({ locations }) => locations.map((fix) => fix.recordedAt))
    .filter((recordedAt) => recordedAt.startsWith('2027-01-11T04:27'));
}

describe('a version 1 snapshot', () => {
  it('opens with every slice unchanged', async () => {
    const { store } = await renderStoredSession();

    expect(store.getState()).toMatchObject(omit(version1.slices, ['_persist']));
  });

  it('delivers its step', async () => {
    const app = await renderStoredSession();

    await connectDevice(app);

    expect(listSentActions(app.api)).toEqual(['complete']);
  });

  it('delivers the unacknowledged fixes of its trace', async () => {
    const app = await renderStoredSession();

    await connectDevice(app);

    expect(listSentFixTimes(app.api)).toEqual(UNDELIVERED_FIX_TIMES);
  });

  it('leaves no trace under the version 1 key', async () => {
    const { adapters } = await renderStoredSession();

    expect(await adapters.storage.getItem('tripTrace:0')).toBeNull();
  });

  it('keeps its step when its trace is unreadable', async () => {
    const { storage } = await createVersion1Storage();
    await storage.setItem('tripTrace:0', '{');
    const monitoring = { setUserId: jest.fn(), reportError: jest.fn() };
    const app = await renderStoredSession({ storage, monitoring });

    await connectDevice(app);

    expect(listSentActions(app.api)).toEqual(['complete']);
  });
});

describe('when the user of an expired session signs in again', () => {
  it('repeats the step that the server rejected as unauthenticated', async () => {
    const app = await renderStoredSession();
    app.api.responses[TRANSITION_ROUTE] = createErrorResponse('unauthenticated');
    await connectDevice(app);

    const { api } = await restartApp(app, { user: DRIVER });

    expect(api.listRequests(TRANSITION_ROUTE)).toMatchObject([
      {
        body: { action: 'complete', occurredAt: '2027-01-11T04:27:03.700Z' },
        idempotencyKey: '62c8ef1f-3392-4ba9-8eda-f4e45e3003f5',
      },
    ]);
  });

  it('repeats the fixes that the server rejected as unauthenticated', async () => {
    const app = await renderStoredSession();
    app.api.responses['POST /driver/locations'] = createErrorResponse('unauthenticated');
    await setDeviceState(app.device, { isWebSocketBlocked: true });
    await connectDevice(app);

    const { api } = await restartApp(app, { user: DRIVER });

    expect(listSentFixTimes(api)).toEqual(UNDELIVERED_FIX_TIMES);
  });

  it('delivers the step without a restart', async () => {
    const app = await renderExpiredSession();

    await signIn(app);

    expect(listSentActions(app.api)).toEqual(['complete']);
  });

  it('displays the fare to collect', async () => {
    const app = await renderExpiredSession();

    await signIn(app);

    expect(screen.getByLabelText('Collect in cash, 11,300₮')).toBeOnTheScreen();
  });

  it('delivers the unsent chat message', async () => {
    const app = await renderExpiredSession();

    await signIn(app);

    expect(app.api.listRequests(MESSAGE_ROUTE)).toMatchObject([
      { body: { text: 'I am at the gate' } },
    ]);
  });

  it('delivers the step of a snapshot that had lost its token', async () => {
    const app = await renderStoredSession({ secureStorage: createMemoryStorage() });

    await signIn(app);

    expect(listSentActions(app.api)).toEqual(['complete']);
  });

  it('delivers the fixes after another driver has recorded a trip on the device', async () => {
    const otherApp = await restartApp(await renderExpiredSession(), {
      user: OTHER_DRIVER,
      orders: [buildInProgressOrder({ id: 'order-2', driverId: OTHER_DRIVER.id })],
    });
    await act(() => otherApp.store.dispatch(signedOut('requested')));

    const { api } = await restartApp(otherApp, { user: DRIVER });

    expect(listSentFixTimes(api)).toEqual(UNDELIVERED_FIX_TIMES);
  });
});

describe('when another user signs in after an expired session', () => {
  async function renderOtherDriver() {
    return restartApp(await renderExpiredSession(), { user: OTHER_DRIVER });
  }

  it('sends no step', async () => {
    const { api } = await renderOtherDriver();

    expect(listSentActions(api)).toEqual([]);
  });

  it('sends no stored fix', async () => {
    const { api } = await renderOtherDriver();

    expect(listSentFixTimes(api)).toEqual([]);
  });

  it('sends no chat message', async () => {
    const { api } = await renderOtherDriver();

    expect(api.listRequests(MESSAGE_ROUTE)).toEqual([]);
  });

  it('restores no order', async () => {
    const { store } = await restartApp(await renderExpiredSession(), {
      user: OTHER_DRIVER,
      device: { isOnline: false },
    });

    expect(store.getState().orders.ordersById).toEqual({});
  });
});

describe('a requested sign-out', () => {
  it('removes the stored trace', async () => {
    const { adapters, store } = await renderStoredSession();

    await act(() => store.dispatch(signedOut('requested')));

    expect(await adapters.storage.getItem(`tripTrace:${DRIVER.id}:0`)).toBeNull();
  });

  it('discards the undelivered step', async () => {
    const app = await renderStoredSession();
    await act(() => app.store.dispatch(signedOut('requested')));

    await signIn(app);

    expect(listSentActions(app.api)).toEqual([]);
  });
});
