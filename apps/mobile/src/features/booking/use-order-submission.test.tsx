import {
  buildEstimate,
  buildOrder,
  NARANTUUL_MARKET,
  STATE_DEPARTMENT_STORE,
} from '@mobility/domain/test';
import { act, screen } from '@testing-library/react-native';
import { pick, union, uniq } from 'es-toolkit';
import { createErrorResponse, createPage, type FakeApi } from '../../../test/fake-api.ts';
import { pressButton } from '../../../test/press-button.ts';
import { advanceTime } from '../../../test/render-app.tsx';
import { renderBooking } from './test/render-booking.ts';

/** Longer than the HTTP client's retries. */
const RETRY_PERIOD_MS = 3000;

const ORDER_ROUTE = `GET /orders/${buildOrder().id}`;
const SECOND_ESTIMATE = buildEstimate({ id: 'second-estimate' });
const EXPIRED_ORDER = buildOrder({ state: 'expired', version: 2 });
const KEY_CONFLICT = createErrorResponse('idempotency_key_reused');

async function renderFailedBooking() {
  const app = await renderBooking('TaxiBooking', {
    responses: { 'POST /orders': createErrorResponse('server_unavailable') },
  });
  await pressButton('Book Standard');
  await advanceTime(RETRY_PERIOD_MS);
  return app;
}

/** Restarts the app after a failed taxi booking, and opens the screen `name` with a new estimate. */
async function restartAfterFailedBooking(name: 'TaxiBooking' | 'ServiceBooking') {
  const { api: firstApi, adapters } = await renderFailedBooking();
  await screen.unmount();
  const { api } = await renderBooking(name, {
    user: null,
    adapters: pick(adapters, ['storage', 'secureStorage']),
    responses: { 'POST /estimate': SECOND_ESTIMATE },
  });
  return { api, firstKeys: listDistinctKeys(firstApi) };
}

async function bookForLater(api: FakeApi) {
  api.responses['POST /estimate'] = SECOND_ESTIMATE;
  await pressButton('Now');
  await pressButton('Confirm');
  await screen.findByRole('button', { name: 'Schedule Standard', disabled: false });
  await pressButton('Schedule Standard');
}

function listDistinctKeys(api: FakeApi) {
  return uniq(api.listRequests('POST /orders').map((request) => request.idempotencyKey));
}

describe('after a booking with an unknown outcome', () => {
  it('opens the order when the WebSocket delivers it', async () => {
    const { api } = await renderFailedBooking();

    await act(() => api.sendEvent({ type: 'order', order: buildOrder() }));

    expect(await screen.findByText('Finding your driver')).toBeOnTheScreen();
  });

  it('opens the first order when it arrives after a changed booking has failed too', async () => {
    const { api } = await renderFailedBooking();
    await bookForLater(api);
    await advanceTime(RETRY_PERIOD_MS);

    await act(() => api.sendEvent({ type: 'order', order: buildOrder() }));

    expect(await screen.findByText('Finding your driver')).toBeOnTheScreen();
  });

  it('repeats the booking with the same idempotency key', async () => {
    const { api } = await renderFailedBooking();
    api.responses['POST /orders'] = buildOrder();
    api.responses[ORDER_ROUTE] = buildOrder();

    await pressButton('Book Standard');
    await screen.findByText('Finding your driver');

    expect(listDistinctKeys(api)).toHaveLength(1);
  });

  it('displays the current state of the order that a repeated booking returns', async () => {
    const { api } = await renderFailedBooking();
    api.responses['POST /orders'] = buildOrder();
    api.responses[ORDER_ROUTE] = EXPIRED_ORDER;

    await pressButton('Book Standard');

    expect(await screen.findByRole('heading', { name: 'No driver available' })).toBeOnTheScreen();
  });

  it('sends a changed booking with the same idempotency key', async () => {
    const { api } = await renderFailedBooking();

    await bookForLater(api);

    expect(api.listRequests('POST /orders').at(-1)).toMatchObject({
      body: { estimateId: 'second-estimate' },
      idempotencyKey: listDistinctKeys(api)[0],
    });
  });

  it('keeps the idempotency key when the server rejects a later request', async () => {
    const { api } = await renderFailedBooking();
    api.responses['POST /orders'] = createErrorResponse('rate_limited');
    await pressButton('Book Standard');

    await bookForLater(api);

    expect(listDistinctKeys(api)).toHaveLength(1);
  });

  it('opens the existing order with an explanation when the key is already used', async () => {
    const { api } = await renderFailedBooking();
    api.responses['POST /orders'] = KEY_CONFLICT;
    api.responses['GET /orders'] = createPage([buildOrder()]);

    await bookForLater(api);

    expect(await screen.findByText('Finding your driver')).toBeOnTheScreen();
    expect(screen.getByText(/^Your earlier booking went through/)).toBeOnTheScreen();
  });

  it('displays an error when a key conflict matches no listed order', async () => {
    const { api } = await renderFailedBooking();
    api.responses['POST /orders'] = KEY_CONFLICT;
    api.responses['GET /orders'] = createPage([]);

    await bookForLater(api);

    expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
  });

  it('books with a new idempotency key after a key conflict that matches no listed order', async () => {
    const { api } = await renderFailedBooking();
    api.responses['POST /orders'] = KEY_CONFLICT;
    api.responses['GET /orders'] = createPage([]);
    await bookForLater(api);
    await screen.findByText('Something went wrong. Please try again.');

    await pressButton('Schedule Standard');

    expect(listDistinctKeys(api)).toHaveLength(2);
  });

  it('keeps the idempotency key while the lookup of the existing order fails', async () => {
    const { api } = await renderFailedBooking();
    api.responses['POST /orders'] = KEY_CONFLICT;
    api.responses['GET /orders'] = createErrorResponse('server_unavailable');
    await bookForLater(api);
    await advanceTime(RETRY_PERIOD_MS);

    await pressButton('Schedule Standard');

    expect(listDistinctKeys(api)).toHaveLength(1);
  });
});

describe('after a booking with an unknown outcome and a restart', () => {
  it('books the same service with the same idempotency key', async () => {
    const { api, firstKeys } = await restartAfterFailedBooking('TaxiBooking');

    await pressButton('Book Standard');

    expect(listDistinctKeys(api)).toEqual(firstKeys);
  });

  it('books another service with a new idempotency key', async () => {
    const { api, firstKeys } = await restartAfterFailedBooking('ServiceBooking');
    await screen.findByRole('button', { name: 'Request help', disabled: false });

    await pressButton('Request help');

    expect(union(firstKeys, listDistinctKeys(api))).toHaveLength(2);
  });

  it('opens the existing order while it is open', async () => {
    const { api } = await restartAfterFailedBooking('TaxiBooking');
    api.responses['POST /orders'] = KEY_CONFLICT;
    api.responses['GET /orders'] = createPage([buildOrder()]);

    await pressButton('Book Standard');

    expect(await screen.findByText('Finding your driver')).toBeOnTheScreen();
  });

  it('books with a new idempotency key once the existing order has ended', async () => {
    const { api } = await restartAfterFailedBooking('TaxiBooking');
    api.responses['POST /orders'] = KEY_CONFLICT;
    api.responses['GET /orders'] = createPage([EXPIRED_ORDER]);
    await pressButton('Book Standard');
    await screen.findByText('Something went wrong. Please try again.');

    await pressButton('Book Standard');

    expect(listDistinctKeys(api)).toHaveLength(2);
  });
});

describe('after a successful booking', () => {
  it('books the same service with a new idempotency key', async () => {
    const { api } = await renderBooking('TaxiBooking', {
      responses: { 'GET /places/recent': createPage([NARANTUUL_MARKET, STATE_DEPARTMENT_STORE]) },
    });
    await pressButton('Book Standard');
    await screen.findByText('Finding your driver');
    await pressButton('Back');
    await pressButton(/^Narantuul Market/);
    await pressButton(/^State Department Store/);

    await bookForLater(api);

    expect(listDistinctKeys(api)).toHaveLength(2);
  });
});
