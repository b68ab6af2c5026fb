import { MINUTE_MS, type TransitionRequest } from '@mobility/domain';
import {
  buildAcceptedOrder,
  buildArrivedOrder,
  buildCompletedOrder,
  buildInProgressOrder,
  NARANTUUL_MARKET,
} from '@mobility/domain/test';
import { act, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { createErrorResponse, type RecordedRequest } from '../../../../test/fake-api.ts';
import { advanceTime } from '../../../../test/render-app.tsx';
import { setDeviceState } from '../../../../test/set-device-state.ts';
import {
  driveEast,
  listSentActions,
  ORDER_ROUTE,
  pressGuardedButton,
  renderDriverApp,
  TRANSITION_ROUTE,
} from '../test/render-driver-app.ts';

/** Without a trace, the provisional fare is the estimated 4.4 km and 21 minutes: 11,300 MNT. */
async function completeTripOffline() {
  const app = await renderDriverApp({
    orders: [buildInProgressOrder()],
    serverTime: '2027-01-11T04:27:00.000Z',
    device: { isOnline: false, position: NARANTUUL_MARKET },
  });
  await pressGuardedButton('Complete trip');
  return app;
}

/** Drives 1.2 km offline, for the minimum fare of 4,000 MNT, with 1,000 MNT of bonus. */
async function completeShortBonusTrip() {
  const { device } = await renderDriverApp({
    orders: [buildInProgressOrder({ payment: 'bonus', availableBonus: 1000 })],
    serverTime: '2027-01-11T04:06:00.000Z',
    device: { isOnline: false },
  });
  await driveEast(device, 40);
  await pressGuardedButton('Complete trip');
  await pressGuardedButton('Complete trip');
}

async function reconnectDevice({ device }: Awaited<ReturnType<typeof renderDriverApp>>) {
  await setDeviceState(device, { isOnline: true });
  await advanceTime(30_000);
}

describe('position reports', () => {
  it('sends rounded coordinates in server time', async () => {
    const { api } = await renderDriverApp({
      serverTime: '2031-05-05T04:00:10.000Z',
      device: { position: { lat: 47.916912345, lng: 106.906287654, heading: 89.7 } },
    });

    expect(api.socketMessages[0]?.locations).toEqual([
      {
        lat: 47.91691,
        lng: 106.90629,
        heading: 90,
        recordedAt: expect.stringMatching(/^2031-05-05T04:00/),
      },
    ]);
  });

  it('sends nothing while the driver is offline', async () => {
    const { api, device } = await renderDriverApp({ driver: { online: false } });

    await driveEast(device, 3);

    expect(api.socketMessages).toEqual([]);
  });

  it('posts every fifth fix while the socket is closed', async () => {
    const { api, device } = await renderDriverApp({ device: { isWebSocketBlocked: true } });

    await driveEast(device, 12);

    expect(api.listRequests('POST /driver/locations')).toHaveLength(3);
  });

  it('repeats the position on a heartbeat while timers and fixes are suspended', async () => {
    const { api } = await renderDriverApp();
    jest.setSystemTime(Date.now() + 25_000);

    await act(() => api.sendEvent({ type: 'heartbeat', serverTime: '2027-01-11T04:00:40.000Z' }));

    expect(api.socketMessages.at(-1)?.locations[0]?.recordedAt).toBe('2027-01-11T04:00:40.000Z');
  });

  it('does not add a repeated position to a metered trip', async () => {
    const { api } = await renderDriverApp({ orders: [buildInProgressOrder()] });
    const messageCount = api.socketMessages.length;
    jest.setSystemTime(Date.now() + 25_000);

    await act(() => api.sendEvent({ type: 'heartbeat', serverTime: '2027-01-11T04:00:40.000Z' }));

    expect(api.socketMessages).toHaveLength(messageCount);
  });

  it('replaces a stalled request at a later fix while timers are suspended', async () => {
    const { api, device } = await renderDriverApp({
      orders: [buildInProgressOrder()],
      device: { isWebSocketBlocked: true },
      responses: { 'POST /driver/locations': () => new Promise(noop) },
    });
    jest.setSystemTime(Date.now() + MINUTE_MS);

    await setDeviceState(device, { position: NARANTUUL_MARKET });
    await advanceTime(0);

    expect(api.listRequests('POST /driver/locations')).toHaveLength(2);
  });
});

describe('step delivery', () => {
  it('interleaves stored fixes and steps in the order of their recording', async () => {
    const deliveries: string[] = [];
    const app = await renderDriverApp({
      orders: [buildAcceptedOrder()],
      device: { isOnline: false, isWebSocketBlocked: true },
      responses: {
        'POST /driver/locations': () => {
          deliveries.push('fixes');
          return null;
        },
        [TRANSITION_ROUTE]: ({ body }: RecordedRequest) => {
          deliveries.push((body as TransitionRequest).action);
          return buildInProgressOrder();
        },
      },
    });
    await pressGuardedButton('I’ve arrived');
    await driveEast(app.device, 2);
    await pressGuardedButton('Start trip');
    await driveEast(app.device, 2);

    await reconnectDevice(app);

    expect(deliveries.slice(0, 5)).toEqual(['fixes', 'arrive', 'fixes', 'start', 'fixes']);
  });

  it('holds a step while its preceding fixes are unacknowledged', async () => {
    const { api } = await renderDriverApp({
      orders: [buildAcceptedOrder()],
      device: { isWebSocketBlocked: true },
      responses: { 'POST /driver/locations': createErrorResponse('server_unavailable') },
    });

    await pressGuardedButton('I’ve arrived');
    await advanceTime(30_000);

    expect(listSentActions(api)).toEqual([]);
  });

  it('sends the time of the press as occurredAt', async () => {
    const app = await completeTripOffline();
    await advanceTime(2 * MINUTE_MS);

    await reconnectDevice(app);

    expect(app.api.listRequests(TRANSITION_ROUTE)).toMatchObject([
      { body: { action: 'complete', occurredAt: expect.stringMatching(/^2027-01-11T04:27:0/) } },
    ]);
  });

  it('repeats a failed step with one idempotency key', async () => {
    const app = await completeTripOffline();
    app.api.responses[TRANSITION_ROUTE] = createErrorResponse('server_unavailable');

    await reconnectDevice(app);

    const keys = app.api.listRequests(TRANSITION_ROUTE).map((request) => request.idempotencyKey);
    expect(keys.length).toBeGreaterThan(3);
    expect(new Set(keys).size).toBe(1);
  });

  it('delivers a step after Done and a restart', async () => {
    const { storage, secureStorage } = (await completeTripOffline()).adapters;
    await pressGuardedButton('Done');
    await screen.unmount();

    const { api } = await renderDriverApp({
      orders: [buildInProgressOrder()],
      adapters: { storage, secureStorage },
    });

    expect(listSentActions(api)).toEqual(['complete']);
  });

  it('delivers the next step after one that the server had already applied', async () => {
    const app = await renderDriverApp({
      orders: [buildAcceptedOrder()],
      device: { isOnline: false },
    });
    await pressGuardedButton('I’ve arrived');
    await pressGuardedButton('Start trip');
    app.api.responses[ORDER_ROUTE] = buildArrivedOrder();
    app.api.responses[TRANSITION_ROUTE] = jest
      .fn()
      .mockReturnValueOnce(createErrorResponse('invalid_order_state'))
      .mockReturnValueOnce(buildInProgressOrder());

    await reconnectDevice(app);

    expect(listSentActions(app.api)).toEqual(['arrive', 'start']);
  });

  it('tells the driver about a cancellation that reached the server first', async () => {
    const app = await completeTripOffline();
    await pressGuardedButton('Done');
    app.api.responses[TRANSITION_ROUTE] = createErrorResponse('order_cancelled');
    app.api.responses[ORDER_ROUTE] = buildInProgressOrder({
      version: 5,
      state: 'cancelled',
      cancelCause: 'operator',
    });

    await reconnectDevice(app);

    expect(screen.getByText(/cancelled before your update reached us/)).toBeOnTheScreen();
  });
});

describe('provisional fare', () => {
  it('measures the stored trace', async () => {
    await completeShortBonusTrip();

    expect(screen.getByText('Fare · 1.2 km, 2 min')).toBeOnTheScreen();
  });

  it('applies the available bonus', async () => {
    await completeShortBonusTrip();

    expect(screen.getByLabelText('Collect in cash, 3,000₮')).toBeOnTheScreen();
  });

  it('stays dismissed when the server confirms it', async () => {
    const app = await completeTripOffline();
    await pressGuardedButton('Done');

    await reconnectDevice(app);

    expect(screen.queryByText('Collect in cash')).not.toBeOnTheScreen();
  });

  it('reopens when the server settles another amount', async () => {
    const app = await completeTripOffline();
    await pressGuardedButton('Done');
    app.api.responses[TRANSITION_ROUTE] = buildCompletedOrder({
      finalFare: 9000,
      cashToCollect: 9000,
    });

    await reconnectDevice(app);

    expect(screen.getByLabelText('Collect in cash, 9,000₮')).toBeOnTheScreen();
    expect(screen.getByText(/differs from the provisional 11,300₮/)).toBeOnTheScreen();
  });
});
