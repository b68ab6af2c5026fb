import { randomUUID } from 'node:crypto';
import { isOpenState, type Order, type OrderRole, type User } from '@mobility/domain';
import { buildUser } from '@mobility/domain/test';
import { act, render } from '@testing-library/react-native';
import type { Adapters } from '../src/adapters/adapters.ts';
import { AppProviders } from '../src/app/app-providers.tsx';
import { createStore } from '../src/app/create-store.ts';
import { RootNavigator } from '../src/app/root-navigator.tsx';
import type { RouteParams } from '../src/navigation/routes.ts';
import { serverTimeReceived } from '../src/state/clock-slice.ts';
import { orderReceived } from '../src/state/orders-slice.ts';
import { modeChosen, signedIn } from '../src/state/session-slice.ts';
import { FakeApi, type Responses } from './fake-api.ts';
import { addMapFailure } from './fakes/add-map-failure.tsx';
import { createFakeDeviceAdapters } from './fakes/create-fake-device-adapters.ts';
import { createFakeNetwork } from './fakes/create-fake-network.ts';
import { createMemoryStorage } from './fakes/create-memory-storage.ts';
import { type DeviceState, FakeDevice } from './fakes/fake-device.ts';
import { fakeMap } from './fakes/fake-map.tsx';

/** The `createdAt` of the order builders. */
const DEFAULT_SERVER_TIME = '2027-01-11T04:00:00.000Z';

export interface RenderOptions {
  /** The only screen in the stack. Default: the root screen of the session. */
  route?: { name: keyof RouteParams; params?: RouteParams[keyof RouteParams] };
  /** Overrides of the signed-in user. Null signs nobody in. */
  user?: Partial<User> | null;
  mode?: OrderRole;
  /** Stored before the first render, and returned by `GET /sync`. */
  orders?: Order[];
  responses?: Responses;
  device?: Partial<DeviceState>;
  adapters?: Partial<Adapters>;
  serverTime?: string;
  deviceTime?: Date;
}

export function createTestAdapters(device: FakeDevice, api: FakeApi): Adapters {
  return {
    ...createFakeDeviceAdapters(device),
    serverUrl: 'http://server.test',
    network: createFakeNetwork(device, api),
    map: addMapFailure(device, fakeMap),
    photoPicker: {
      pickPhoto: () => Promise.resolve({ status: 'picked', uri: `file:///${randomUUID()}.jpg` }),
      readPhoto: () => Promise.resolve(new Uint8Array([1, 2, 3])),
    },
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    createUuid: randomUUID,
  };
}

/** Renders the whole app in English on fake adapters. */
export async function renderApp(options: RenderOptions = {}) {
  const { route, mode = 'customer', orders = [], serverTime = DEFAULT_SERVER_TIME } = options;
  if (options.deviceTime) {
    jest.setSystemTime(options.deviceTime);
  }
  const user = buildUser({ language: 'en', ...options.user });
  const syncState = {
    orders: orders.filter((order) => isOpenState(order.state)),
    offers: [],
    driverPositions: [],
  };
  const api = new FakeApi(
    { 'GET /profile': user, 'GET /sync': syncState, ...options.responses },
    serverTime,
  );
  const device = new FakeDevice(options.device);
  const adapters = { ...createTestAdapters(device, api), ...options.adapters };

  const store = await createStore(adapters);
  store.dispatch(serverTimeReceived(serverTime));
  if (options.user !== null) {
    store.dispatch(signedIn({ token: 'session-token', user }));
    store.dispatch(modeChosen(mode));
    orders.forEach((order) => store.dispatch(orderReceived(order)));
  }
  await render(
    <AppProviders adapters={adapters} store={store}>
      <RootNavigator initialState={route && { routes: [route] }} />
    </AppProviders>,
  );
  return { api, device, store, adapters };
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
