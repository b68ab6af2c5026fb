import {
  type Displacement,
  MINUTE_MS,
  offsetCoordinates,
  type ServerEvent,
} from '@mobility/domain';
import {
  buildAcceptedOrder,
  buildArrivedOrder,
  buildInProgressOrder,
  buildOrder,
  STATE_DEPARTMENT_STORE,
} from '@mobility/domain/test';
import { screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { fakeMap } from '../../../../test/fakes/fake-map.tsx';
import { advanceTime } from '../../../../test/render-app.tsx';
import type {
  MapPolylineProps,
  MapViewProps,
  VehicleMarkerProps,
} from '../../../adapters/map/map-adapter.ts';
import {
  ORDER_ID,
  ORDER_PATH,
  pressAndFlush,
  renderOrder,
  sendEvent,
} from '../test/render-order.ts';

const BOOKING_TIME = '2027-01-11T04:00:00.000Z';
const ARRIVAL_TIME = '2027-01-11T04:05:00.000Z';

/** The route of `renderOrder` starts at the State Department Store and leads east. */
function buildPositionEvent(offset: Partial<Displacement> = {}): ServerEvent {
  const position = {
    ...offsetCoordinates(STATE_DEPARTMENT_STORE, offset),
    recordedAt: BOOKING_TIME,
  };
  return { type: 'driverPosition', orderId: ORDER_ID, position };
}

function createMapSpy() {
  return {
    ...fakeMap,
    MapView: jest.fn((props: MapViewProps) => createElement(fakeMap.MapView, props)),
    Polyline: jest.fn((props: MapPolylineProps) => createElement(fakeMap.Polyline, props)),
    VehicleMarker: jest.fn((props: VehicleMarkerProps) =>
      createElement(fakeMap.VehicleMarker, props),
    ),
  };
}

/** Every render of `Text` creates a new style array, which identifies the texts that `action` re-rendered. */
async function listRerenderedTexts(action: () => Promise<void>) {
  const previousStyles = new Set<unknown>(
    screen.getAllByText(/./).map((text): unknown => text.props.style),
  );
  await action();
  return screen
    .getAllByText(/./)
    .filter((text) => !previousStyles.has(text.props.style))
    .flatMap((text) => text.children);
}

describe('an active order', () => {
  it('calls the driver', async () => {
    const { device } = await renderOrder(buildAcceptedOrder());

    await pressAndFlush('Call');

    expect(device.state.openedUrls).toEqual(['tel:+97688114455']);
  });

  it.each([
    ['Call police · 102', 'tel:102'],
    ['Call ambulance · 103', 'tel:103'],
  ])('dials from the safety sheet on "%s"', async (buttonName, expectedUrl) => {
    const { device } = await renderOrder(buildInProgressOrder());
    await pressAndFlush('Safety');

    await pressAndFlush(buttonName);

    expect(device.state.openedUrls).toEqual([expectedUrl]);
  });

  it('plays a haptic when the driver arrives', async () => {
    const { api, device } = await renderOrder(buildAcceptedOrder());

    await sendEvent(api, { type: 'order', order: buildArrivedOrder() });

    expect(device.state.haptics).toEqual(['success']);
  });

  it('displays the age of a position only after 30 s', async () => {
    const { api } = await renderOrder(buildAcceptedOrder());
    await sendEvent(api, buildPositionEvent());

    await advanceTime(29_000);
    expect(screen.queryByText(/^Position updated/)).not.toBeOnTheScreen();

    await advanceTime(2000);
    expect(screen.getByText('Position updated 31 s ago')).toBeOnTheScreen();
  });

  it.each([
    { northMeters: 0, expectedRequestCount: 0 },
    { northMeters: 500, expectedRequestCount: 1 },
  ])(
    'requests $expectedRequestCount routes in 20 s for a driver $northMeters m off the route',
    async ({ northMeters, expectedRequestCount }) => {
      const { api } = await renderOrder(buildAcceptedOrder());
      const initialCount = api.listRequests(`GET ${ORDER_PATH}/route`).length;

      await sendEvent(api, buildPositionEvent({ northMeters }));
      await sendEvent(api, buildPositionEvent({ northMeters, eastMeters: 20 }));
      await advanceTime(20_000);

      expect(api.listRequests(`GET ${ORDER_PATH}/route`).slice(initialCount)).toHaveLength(
        expectedRequestCount,
      );
    },
  );

  it('omits the vehicle of a hired driver during the trip', async () => {
    const details = { plate: '5678 УНА', transmission: 'manual' } as const;

    await renderOrder(buildInProgressOrder({ rideClass: 'driverHire', details }));

    expect(screen.getByText('5678 УНА · Manual')).toBeOnTheScreen();
    expect(screen.queryByText('1234 УБА')).not.toBeOnTheScreen();
  });

  it('displays the return time and no position for a self-drive rental', async () => {
    const details = {
      category: 'car',
      startAt: BOOKING_TIME,
      endAt: '2027-01-11T07:00:00.000Z',
      withDriver: false,
    } as const;
    const { api } = await renderOrder(
      buildInProgressOrder({ service: 'rental', details, rideClass: null, dropoff: null }),
    );

    await sendEvent(api, buildPositionEvent());

    expect(screen.getByText('Return by 15:00')).toBeOnTheScreen();
    expect(screen.queryByTestId('vehicle-marker')).not.toBeOnTheScreen();
  });
});

describe('countdowns', () => {
  it('continues the waiting countdown while the screen is closed', async () => {
    await renderOrder(buildArrivedOrder(), { route: { name: 'Home' }, serverTime: ARRIVAL_TIME });
    await pressAndFlush('Back');

    await advanceTime(70_000);
    await pressAndFlush(/Driver has arrived/);

    expect(screen.getByRole('timer')).toHaveTextContent('1:50');
  });

  it('ignores a change of the device clock', async () => {
    const { api } = await renderOrder(buildArrivedOrder(), { serverTime: ARRIVAL_TIME });

    jest.setSystemTime(Date.now() + 10 * MINUTE_MS);
    await sendEvent(api, { type: 'heartbeat', serverTime: ARRIVAL_TIME });

    expect(screen.getByRole('timer')).toHaveTextContent('3:00');
  });

  it('states that the fee applies when free waiting ends', async () => {
    await renderOrder(buildArrivedOrder(), { serverTime: '2027-01-11T04:07:58.000Z' });

    await advanceTime(3000);

    expect(screen.getByText('Cancelling or a no-show now costs 1,200₮')).toBeOnTheScreen();
  });

  describe.each([-10, 10])('with a device clock that is wrong by %d minutes', (errorMinutes) => {
    it.each([
      { order: buildOrder(), serverTime: BOOKING_TIME, expectedText: '1:25' },
      { order: buildArrivedOrder(), serverTime: ARRIVAL_TIME, expectedText: '2:55' },
    ])(
      'follows server time in the $order.state state',
      async ({ order, serverTime, expectedText }) => {
        const deviceTime = new Date(Date.parse(serverTime) + errorMinutes * MINUTE_MS);
        await renderOrder(order, { serverTime, deviceTime });

        await advanceTime(5000);

        expect(screen.getByRole('timer')).toHaveTextContent(expectedText);
      },
    );
  });
});

describe('render counts', () => {
  it('re-renders the marker and the route once for a position update, and not the map', async () => {
    const map = createMapSpy();
    const { api } = await renderOrder(buildInProgressOrder(), { adapters: { map } });
    await sendEvent(api, buildPositionEvent());
    jest.clearAllMocks();

    await sendEvent(api, buildPositionEvent({ eastMeters: 200 }));

    expect(map.VehicleMarker).toHaveBeenCalledTimes(1);
    expect(map.Polyline).toHaveBeenCalledTimes(1);
    expect(map.MapView).toHaveBeenCalledTimes(0);
  });

  it('re-renders no text but the arrival time for a position update', async () => {
    const { api } = await renderOrder(buildInProgressOrder());
    await sendEvent(api, buildPositionEvent());

    const texts = await listRerenderedTexts(() =>
      sendEvent(api, buildPositionEvent({ eastMeters: 200 })),
    );

    const calloutTexts = ['20 min', 'Narantuul Market'];
    const headingTexts = ['20 min to your destination', 'Arrival 12:20 · 4.2 km to go'];
    expect(texts).toEqual([...calloutTexts, ...headingTexts]);
  });

  it.each([
    { order: buildOrder(), serverTime: BOOKING_TIME, expectedText: '1:29' },
    { order: buildArrivedOrder(), serverTime: ARRIVAL_TIME, expectedText: '2:59' },
  ])(
    're-renders only the countdown for a tick in the $order.state state',
    async ({ order, serverTime, expectedText }) => {
      const map = createMapSpy();
      await renderOrder(order, { serverTime, adapters: { map } });
      jest.clearAllMocks();

      const texts = await listRerenderedTexts(() => advanceTime(1000));

      expect(texts).toEqual([expectedText]);
      expect(map.MapView).toHaveBeenCalledTimes(0);
    },
  );
});
