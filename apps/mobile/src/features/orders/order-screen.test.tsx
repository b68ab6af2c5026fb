import { MINUTE_MS, type Order } from '@mobility/domain';
import {
  buildAcceptedOrder,
  buildArrivedOrder,
  buildCompletedOrder,
  buildEstimate,
  buildEstimateOption,
  buildOrder,
  buildOrderDriver,
  buildScheduledOrder,
} from '@mobility/domain/test';
import { screen, userEvent } from '@testing-library/react-native';
import { createErrorResponse } from '../../../test/fake-api.ts';
import { advanceTime } from '../../../test/render-app.tsx';
import { selectOrders } from '../../state/orders-slice.ts';
import { ORDER_PATH, pressAndFlush, renderOrder, sendEvent } from './test/render-order.ts';

const TRANSITION_ROUTE = `POST ${ORDER_PATH}/transition`;
const RATING_ROUTE = `POST ${ORDER_PATH}/rating`;
const EXPIRED_ORDER = buildOrder({ version: 2, state: 'expired', search: null });

function buildCancelledOrder(overrides: Partial<Order>) {
  return buildOrder({ version: 4, state: 'cancelled', cancelCause: 'customer', ...overrides });
}

describe('a scheduled order', () => {
  it.each([
    { driver: null, expectedText: 'No driver confirmed yet' },
    { driver: buildOrderDriver(), expectedText: 'Driver confirmed' },
  ])('displays "$expectedText"', async ({ driver, expectedText }) => {
    await renderOrder(buildScheduledOrder({ driver }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('cancellation', () => {
  it('closes the open confirmation when the driver cancels', async () => {
    const { api } = await renderOrder(buildAcceptedOrder());
    await pressAndFlush('Cancel');
    expect(screen.getByText('Cancel this order?')).toBeOnTheScreen();

    await sendEvent(api, {
      type: 'order',
      order: buildOrder({ version: 3, driverCancelCount: 1 }),
    });

    expect(screen.queryByText('Cancel this order?')).not.toBeOnTheScreen();
  });

  it('resumes Searching when the driver cancels', async () => {
    const { api } = await renderOrder(buildAcceptedOrder());

    await sendEvent(api, {
      type: 'order',
      order: buildOrder({ version: 3, driverCancelCount: 1 }),
    });

    expect(screen.queryByText('Bat-Erdene')).not.toBeOnTheScreen();
    expect(screen.getByText('Finding your driver')).toBeOnTheScreen();
    expect(screen.getByText('Your driver cancelled')).toBeOnTheScreen();
  });

  it('asks again with the amount when the server reports a higher fee', async () => {
    const { api } = await renderOrder(buildArrivedOrder(), {
      serverTime: '2027-01-11T04:07:55.000Z',
      responses: {
        [TRANSITION_ROUTE]: createErrorResponse('cancel_fee_changed', { cancelFee: 1200 }),
      },
    });

    await pressAndFlush('Cancel');
    await pressAndFlush('Cancel order');
    await pressAndFlush('Cancel and pay 1,200₮');

    expect(api.listRequests(TRANSITION_ROUTE).map((request) => request.body)).toEqual([
      { action: 'cancel', expectedCancelFee: 0 },
      { action: 'cancel', expectedCancelFee: 1200 },
    ]);
  });

  it('retries after a server error with the same idempotency key', async () => {
    const { api } = await renderOrder(buildOrder(), {
      responses: { [TRANSITION_ROUTE]: createErrorResponse('internal_error') },
    });

    await pressAndFlush('Cancel');
    await pressAndFlush('Cancel order');
    await screen.findByText(
      'Something went wrong on our side. Please try again.',
      {},
      { timeout: 5000 },
    );

    const idempotencyKeys = api
      .listRequests(TRANSITION_ROUTE)
      .map((request) => request.idempotencyKey);
    expect(idempotencyKeys).toHaveLength(3);
    expect(new Set(idempotencyKeys).size).toBe(1);
  });

  it('splits the fee into its bonus and cash parts', async () => {
    await renderOrder(buildCancelledOrder({ cancelFee: 1200, bonusUsed: 500 }));

    expect(screen.getByText('500₮')).toBeOnTheScreen();
    expect(screen.getByText('700₮')).toBeOnTheScreen();
  });

  it('displays no fee after the operator has voided it', async () => {
    await renderOrder(buildCancelledOrder({ cancelFee: 1200, isVoided: true }));

    expect(screen.getByText('You haven’t been charged')).toBeOnTheScreen();
  });
});

describe('No driver', () => {
  it('replaces the expired order in one tap at an unchanged price', async () => {
    const newOrder = buildOrder({ id: 'new-order', estimateId: 'new-estimate' });
    const { store } = await renderOrder(EXPIRED_ORDER, {
      responses: {
        'POST /estimate': buildEstimate({ id: 'new-estimate' }),
        'POST /orders': newOrder,
      },
    });

    await pressAndFlush('Retry');

    expect(screen.getByText('Finding your driver')).toBeOnTheScreen();
    expect(selectOrders(store.getState())).toEqual([newOrder]);
  });

  it('displays a changed price before the retry', async () => {
    const options = [buildEstimateOption({ estimateMin: 15_200, estimateMax: 18_600 })];
    await renderOrder(EXPIRED_ORDER, {
      responses: { 'POST /estimate': buildEstimate({ options }) },
    });

    expect(screen.getByText('The price is now 15,200–18,600₮')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry at the new price' })).toBeEnabled();
  });

  it('reports a price change after the estimate expired in the banner only', async () => {
    const { api } = await renderOrder(EXPIRED_ORDER, {
      responses: { 'POST /estimate': buildEstimate() },
    });
    api.responses['POST /estimate'] = buildEstimate({
      expiresAt: '2027-01-11T04:10:00.000Z',
      options: [buildEstimateOption({ estimateMin: 15_200, estimateMax: 18_600 })],
    });

    await advanceTime(5 * MINUTE_MS);

    expect(await screen.findByText('The price is now 15,200–18,600₮')).toBeOnTheScreen();
    expect(screen.queryByText(/The price has changed/)).not.toBeOnTheScreen();
  });
});

describe('Rating', () => {
  it('explains the cash amount', async () => {
    await renderOrder(buildCompletedOrder({ bonusUsed: 10_000, cashToCollect: 1300 }));

    expect(screen.getByText('1,300₮')).toBeOnTheScreen();
    expect(screen.getByText('Fare 11,300₮ · 10,000₮ paid with bonus')).toBeOnTheScreen();
  });

  it('sends the stars and the comment', async () => {
    const { api } = await renderOrder(buildCompletedOrder(), {
      responses: { [RATING_ROUTE]: buildCompletedOrder({ version: 6 }) },
    });

    await userEvent.press(screen.getByRole('radio', { name: '4 stars' }));
    await userEvent.paste(screen.getByLabelText('Add a comment (optional)'), 'Warm car');
    await pressAndFlush('Send rating');

    expect(api.listRequests(RATING_ROUTE)).toMatchObject([
      { body: { stars: 4, comment: 'Warm car' } },
    ]);
  });

  it('keeps the chosen stars when the server rejects the rating', async () => {
    await renderOrder(buildCompletedOrder(), {
      responses: { [RATING_ROUTE]: createErrorResponse('rate_limited') },
    });

    await userEvent.press(screen.getByRole('radio', { name: '4 stars' }));
    await pressAndFlush('Send rating');

    expect(screen.getByText('Too many requests. Try again later.')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '4 stars' })).toBeChecked();
  });

  it('opens Home on Skip', async () => {
    await renderOrder(buildCompletedOrder());

    await pressAndFlush('Skip');

    expect(screen.getByRole('button', { name: 'Where to?' })).toBeOnTheScreen();
  });

  it('asks before Skip discards a typed comment', async () => {
    await renderOrder(buildCompletedOrder());
    await userEvent.paste(screen.getByLabelText('Add a comment (optional)'), 'Warm car');

    await pressAndFlush('Skip');

    expect(screen.getByRole('heading', { name: 'Discard your comment?' })).toBeOnTheScreen();
  });

  it('opens Home without the discard prompt after sending a comment', async () => {
    await renderOrder(buildCompletedOrder(), {
      responses: { [RATING_ROUTE]: buildCompletedOrder({ version: 6 }) },
    });
    await userEvent.press(screen.getByRole('radio', { name: '4 stars' }));
    await userEvent.paste(screen.getByLabelText('Add a comment (optional)'), 'Warm car');

    await pressAndFlush('Send rating');

    expect(screen.getByRole('button', { name: 'Where to?' })).toBeOnTheScreen();
  });

  it('removes the order from the store on Skip', async () => {
    const { store } = await renderOrder(buildCompletedOrder());

    await pressAndFlush('Skip');

    expect(selectOrders(store.getState())).toEqual([]);
  });
});

describe('navigation', () => {
  it('loads an open order that is not in the store', async () => {
    await renderOrder(buildOrder(), { orders: [] });

    expect(await screen.findByText('Finding your driver')).toBeOnTheScreen();
  });

  it('continues to the receipt of an ended order that is not in the store', async () => {
    await renderOrder(buildCompletedOrder(), { orders: [] });

    expect(await screen.findByText('Total')).toBeOnTheScreen();
  });

  it('reopens an immediate order at the start', async () => {
    await renderOrder(buildOrder(), { route: undefined });

    expect(screen.getByText('Finding your driver')).toBeOnTheScreen();
  });

  it('reopens a scheduled order at the start once its driver is on the way', async () => {
    const order = buildAcceptedOrder({ scheduledAt: '2027-01-11T04:20:00.000Z' });

    await renderOrder(order, { route: undefined });

    expect(screen.getByRole('button', { name: 'Share trip' })).toBeOnTheScreen();
  });

  it('starts on Home with a scheduled order', async () => {
    await renderOrder(buildScheduledOrder(), { route: { name: 'Home' } });

    expect(screen.getByRole('button', { name: 'Where to?' })).toBeOnTheScreen();
  });

  it('displays the outcome of an order that ends while Home is in front', async () => {
    const { api } = await renderOrder(buildScheduledOrder(), { route: { name: 'Home' } });

    await sendEvent(api, {
      type: 'order',
      order: buildCancelledOrder({ cancelCause: 'operator' }),
    });

    expect(screen.getByText('Our support team cancelled this order.')).toBeOnTheScreen();
  });

  it('does not interrupt another screen with an outcome', async () => {
    const { api } = await renderOrder(buildAcceptedOrder(), { route: { name: 'Wallet' } });

    await sendEvent(api, { type: 'order', order: buildCompletedOrder() });

    expect(screen.queryByText('How was your ride?')).not.toBeOnTheScreen();
  });
});
