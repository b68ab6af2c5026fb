import type { UserNotification } from '@mobility/domain';
import { buildAcceptedOrder, buildOrder, buildUser } from '@mobility/domain/test';
import { act, screen } from '@testing-library/react-native';
import { createErrorResponse, createPage } from '../../../test/fake-api.ts';
import { pressButton } from '../../../test/press-button.ts';
import { advanceTime, renderApp } from '../../../test/render-app.tsx';
import { setDeviceState } from '../../../test/set-device-state.ts';
import { orderReceived } from '../../state/orders-slice.ts';
import { selectMode } from '../../state/session-slice.ts';

type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

const TOKEN_ROUTE = `PUT /users/${buildUser().id}/pushToken`;
const WALLET_ROUTE = { name: 'Wallet' } as const;
const order = buildOrder();
const ORDER_ROUTE = { name: 'Order', params: { orderId: order.id } } as const;

async function sendNotification({ api }: RenderedApp, data: UserNotification['data']) {
  const notification = { title: 'Notification title', body: 'Notification body', data };
  await act(() => api.sendEvent({ type: 'notification', notification }));
}

async function tapNotification({ device }: RenderedApp, data: UserNotification['data']) {
  await setDeviceState(device, { tappedNotification: data });
  await advanceTime(0);
}

describe('the permission', () => {
  const options = {
    route: WALLET_ROUTE,
    device: { notificationPermission: 'undetermined' },
  } as const;

  it('is not requested before the first order', async () => {
    const { device } = await renderApp(options);

    expect(device.state.notificationPermission).toBe('undetermined');
  });

  it('is requested with the first order', async () => {
    const { device, store } = await renderApp(options);

    await act(() => store.dispatch(orderReceived(order)));

    expect(device.state.notificationPermission).toBe('granted');
  });
});

describe('the push token', () => {
  it('is registered once when the device comes online', async () => {
    const { api, device } = await renderApp({
      route: WALLET_ROUTE,
      device: { isOnline: false },
      responses: { [TOKEN_ROUTE]: null },
    });
    await advanceTime(5000);

    await setDeviceState(device, { isOnline: true });
    await advanceTime(31_000);

    expect(api.listRequests(TOKEN_ROUTE)).toMatchObject([
      { body: { token: expect.stringMatching(/^ExponentPushToken/) } },
    ]);
  });

  it('is sent again 30 seconds after a failure', async () => {
    const { api } = await renderApp({
      route: WALLET_ROUTE,
      responses: { [TOKEN_ROUTE]: createErrorResponse('rate_limited') },
    });

    await advanceTime(31_000);

    expect(api.listRequests(TOKEN_ROUTE)).toHaveLength(2);
  });

  it('is not registered without the permission', async () => {
    const { api } = await renderApp({
      route: WALLET_ROUTE,
      device: { notificationPermission: 'denied' },
    });

    await advanceTime(1000);

    expect(api.listRequests(TOKEN_ROUTE)).toEqual([]);
  });
});

describe('a tap', () => {
  it('opens the order after a cold start in driver mode', async () => {
    const { store } = await renderApp({
      user: { role: 'driver' },
      mode: 'driver',
      orders: [order],
      device: { tappedNotification: { kind: 'order', orderId: order.id } },
    });

    expect(await screen.findByText('Finding your driver')).toBeOnTheScreen();
    expect(selectMode(store.getState())).toBe('customer');
  });

  it('opens the job list from customer mode for a scheduled job', async () => {
    const app = await renderApp({
      route: WALLET_ROUTE,
      user: { role: 'driver' },
      responses: { 'GET /driver/jobs': createPage([]) },
    });

    await tapNotification(app, { kind: 'job', orderId: order.id, state: 'scheduled' });

    expect(await screen.findByRole('heading', { name: 'Scheduled jobs' })).toBeOnTheScreen();
  });

  it('opens the chat for a message', async () => {
    const app = await renderApp({ route: WALLET_ROUTE, orders: [buildAcceptedOrder()] });

    await tapNotification(app, { kind: 'message', orderId: order.id });

    expect(await screen.findByRole('button', { name: 'Send' })).toBeOnTheScreen();
  });

  it('loads the current offers for an offer', async () => {
    const app = await renderApp({ route: WALLET_ROUTE });
    await advanceTime(0);
    const previousSyncCount = app.api.listRequests('GET /sync').length;

    await tapNotification(app, { kind: 'offer', orderId: order.id });

    expect(app.api.listRequests('GET /sync')).toHaveLength(previousSyncCount + 1);
  });
});

describe('a notification from the WebSocket', () => {
  it('is displayed on another screen', async () => {
    const app = await renderApp({ route: WALLET_ROUTE, orders: [order] });

    await sendNotification(app, { kind: 'order', orderId: order.id });

    expect(screen.getByText('Notification title')).toBeOnTheScreen();
  });

  it('is not displayed on the screen of its order', async () => {
    const app = await renderApp({ route: ORDER_ROUTE, orders: [order] });

    await sendNotification(app, { kind: 'order', orderId: order.id });

    expect(screen.queryByText('Notification title')).not.toBeOnTheScreen();
  });

  it('opens its order when pressed', async () => {
    const app = await renderApp({ route: WALLET_ROUTE, orders: [order] });
    await sendNotification(app, { kind: 'order', orderId: order.id });

    await pressButton('Notification title');

    expect(await screen.findByText('Finding your driver')).toBeOnTheScreen();
  });

  it('is displayed on the screen of its order when the driver approaches', async () => {
    const app = await renderApp({ route: ORDER_ROUTE, orders: [order] });

    await sendNotification(app, { kind: 'approach', orderId: order.id });

    expect(screen.getByText('Notification title')).toBeOnTheScreen();
  });

  it('plays a haptic when the driver approaches', async () => {
    const app = await renderApp({ route: ORDER_ROUTE, orders: [order] });

    await sendNotification(app, { kind: 'approach', orderId: order.id });

    expect(app.device.state.haptics).toEqual(['warning']);
  });

  it('is not displayed for an offer', async () => {
    const app = await renderApp({ route: WALLET_ROUTE });

    await sendNotification(app, { kind: 'offer', orderId: order.id });

    expect(screen.queryByText('Notification title')).not.toBeOnTheScreen();
  });
});

describe('a push message in the foreground', () => {
  async function receivePushMessage({ isWebSocketBlocked }: { isWebSocketBlocked: boolean }) {
    const { device } = await renderApp({ route: WALLET_ROUTE, device: { isWebSocketBlocked } });
    const receivedPushMessage: UserNotification = {
      title: 'Notification title',
      body: 'Notification body',
      data: { kind: 'approach', orderId: order.id },
    };
    await setDeviceState(device, { receivedPushMessage });
  }

  it('is displayed while the WebSocket is closed', async () => {
    await receivePushMessage({ isWebSocketBlocked: true });

    expect(screen.getByText('Notification title')).toBeOnTheScreen();
  });

  it('is not displayed while the WebSocket is open', async () => {
    await receivePushMessage({ isWebSocketBlocked: false });

    expect(screen.queryByText('Notification title')).not.toBeOnTheScreen();
  });
});
