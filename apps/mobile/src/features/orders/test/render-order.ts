import type { Order, ServerEvent } from '@mobility/domain';
import { buildOrder, buildRoute } from '@mobility/domain/test';
import { act } from '@testing-library/react-native';
import { createPage, type FakeApi } from '../../../../test/fake-api.ts';
import { pressButton } from '../../../../test/press-button.ts';
import { advanceTime, renderApp, type RenderOptions } from '../../../../test/render-app.tsx';

export const ORDER_ID = buildOrder().id;
export const ORDER_PATH = `/orders/${ORDER_ID}`;

/** RTK Query notifies its subscribers on the next animation frame. */
const RESPONSE_DELAY_MS = 100;

export function flushResponses() {
  return advanceTime(RESPONSE_DELAY_MS);
}

/** Renders the app with `order` in the store, by default on the Order screen. */
export async function renderOrder(order: Order, options: RenderOptions = {}) {
  const app = await renderApp({
    route: { name: 'Order', params: { orderId: order.id } },
    orders: [order],
    ...options,
    responses: {
      [`GET ${ORDER_PATH}`]: order,
      [`GET ${ORDER_PATH}/route`]: { tripRoute: buildRoute(), legRoute: buildRoute() },
      [`GET ${ORDER_PATH}/messages`]: createPage([]),
      ...options.responses,
    },
  });
  await flushResponses();
  return app;
}

export async function sendEvent(api: FakeApi, event: ServerEvent) {
  await act(() => api.sendEvent(event));
  await flushResponses();
}

export async function pressAndFlush(name: string | RegExp) {
  await pressButton(name);
  await flushResponses();
}
