import {
  type Coordinates,
  type Driver,
  LOCATION_REPORT_INTERVAL_MS,
  offsetCoordinates,
  type Order,
  type OrderAction,
  type TransitionRequest,
} from '@mobility/domain';
import {
  buildAcceptedOrder,
  buildArrivedOrder,
  buildCompletedOrder,
  buildDriver,
  buildInProgressOrder,
  buildOrder,
} from '@mobility/domain/test';
import { fireEvent, screen } from '@testing-library/react-native';
import type { FakeApi, RecordedRequest } from '../../../../test/fake-api.ts';
import type { FakeDevice } from '../../../../test/fakes/fake-device.ts';
import { advanceTime, renderApp, type RenderOptions } from '../../../../test/render-app.tsx';
import { setDeviceState } from '../../../../test/set-device-state.ts';
import { DOUBLE_TAP_GUARD_MS } from '../use-double-tap-guard.ts';

export const ORDER_ROUTE = `GET /orders/${buildOrder().id}`;
export const TRANSITION_ROUTE = `POST /orders/${buildOrder().id}/transition`;

const ORDERS_BY_ACTION: Partial<Record<OrderAction, Order>> = {
  accept: buildAcceptedOrder(),
  arrive: buildArrivedOrder(),
  start: buildInProgressOrder(),
  complete: buildCompletedOrder(),
};

type DriverAppOptions = RenderOptions & { driver?: Partial<Driver> };

/** Renders the app of an approved, online driver whose transitions succeed. */
export async function renderDriverApp({ driver, responses, ...options }: DriverAppOptions = {}) {
  const app = await renderApp({
    mode: 'driver',
    user: { id: buildDriver().userId, role: 'driver' },
    responses: {
      'GET /driver': buildDriver({ online: true, ...driver }),
      'POST /driver/locations': null,
      [TRANSITION_ROUTE]: ({ body }: RecordedRequest) =>
        ORDERS_BY_ACTION[(body as TransitionRequest).action] ?? null,
      ...responses,
    },
    ...options,
  });
  await advanceTime(DOUBLE_TAP_GUARD_MS);
  return app;
}

/** Also advances past the double-tap guard, so that the next button accepts a press. */
export async function pressGuardedButton(name: string | RegExp) {
  const buttons = await screen.findAllByRole('button', { name });
  // A confirmation repeats the label of the button that opened it, and is rendered after it.
  for (const button of buttons.slice(-1)) {
    await fireEvent.press(button);
  }
  await advanceTime(DOUBLE_TAP_GUARD_MS);
}

/** Moves the device 30 m east at each of `fixCount` report intervals. */
export async function driveEast(device: FakeDevice, fixCount: number) {
  for (let index = 0; index < fixCount; index++) {
    const position: Coordinates = offsetCoordinates(device.state.position, { eastMeters: 30 });
    await advanceTime(LOCATION_REPORT_INTERVAL_MS);
    await setDeviceState(device, { position });
  }
}

export function listSentActions(api: FakeApi) {
  return api.listRequests(TRANSITION_ROUTE).map(({ body }) => (body as TransitionRequest).action);
}
