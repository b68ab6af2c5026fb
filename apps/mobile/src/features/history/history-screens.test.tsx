import type { Order } from '@mobility/domain';
import {
  buildArrivedOrder,
  buildCompletedOrder,
  buildDriver,
  buildEstimate,
  buildScheduledOrder,
} from '@mobility/domain/test';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import {
  createErrorResponse,
  createPage,
  type RecordedRequest,
  type Responses,
} from '../../../test/fake-api.ts';
import { layOutList } from '../../../test/lay-out-list.ts';
import { pressButton } from '../../../test/press-button.ts';
import { renderApp } from '../../../test/render-app.tsx';

async function renderHistory(response: Responses[string], orders: Order[] = []) {
  const app = await renderApp({
    route: { name: 'History' },
    orders,
    responses: { 'GET /orders': response },
  });
  await layOutList();
  return app;
}

async function renderOrderDetail(
  order: Order,
  { userId = order.customerId, responses = {} }: { userId?: string; responses?: Responses } = {},
) {
  const app = await renderApp({
    route: { name: 'OrderDetail', params: { orderId: order.id } },
    user: { id: userId },
    responses: { [`GET /orders/${order.id}`]: order, ...responses },
  });
  await screen.findByRole('button', { name: 'Get help' });
  return app;
}

describe('HistoryScreen', () => {
  it('displays "No trips yet" without orders', async () => {
    await renderHistory(createPage([]));

    expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
  });

  it('lists a scheduled order under Upcoming', async () => {
    await renderHistory(createPage([]), [buildScheduledOrder()]);

    expect(screen.getByRole('heading', { name: 'Upcoming' })).toBeOnTheScreen();
    expect(screen.getByText('Sat 16 Jan, 10:00')).toBeOnTheScreen();
  });

  it('starts a section at midnight in Ulaanbaatar', async () => {
    const times = ['2027-01-11T03:00:00Z', '2027-01-10T16:00:00Z', '2027-01-10T15:59:00Z'];

    await renderHistory(
      createPage(times.map((createdAt) => buildCompletedOrder({ id: createdAt, createdAt }))),
    );

    expect(await screen.findAllByRole('heading', { name: 'Today' })).toHaveLength(1);
    expect(screen.getAllByRole('heading', { name: 'Yesterday' })).toHaveLength(1);
  });

  it('requests only the selected service', async () => {
    const { api } = await renderHistory(createPage([]));

    await userEvent.press(screen.getByRole('radio', { name: 'Freight' }));

    await waitFor(() =>
      expect(api.listRequests('GET /orders').at(-1)?.query).toEqual({
        role: 'customer',
        status: 'past',
        service: 'freight',
      }),
    );
  });

  it('appends the next page at the end of the list', async () => {
    const firstPage = createPage([buildCompletedOrder()], 'second-page');
    const secondPage = createPage([buildCompletedOrder({ id: 'older-order', finalFare: 4700 })]);

    await renderHistory(({ query }: RecordedRequest) =>
      query.cursor === 'second-page' ? secondPage : firstPage,
    );

    expect(await screen.findByText('4,700₮')).toBeOnTheScreen();
    expect(screen.getByText('11,300₮')).toBeOnTheScreen();
  });

  it('keeps a bounded number of rows mounted with 5,000 orders', async () => {
    const orders = range(5000).map((index) => buildCompletedOrder({ id: `order-${index}` }));

    await renderHistory(createPage(orders));

    const mountedRows = await screen.findAllByText('11,300₮', { includeHiddenElements: true });
    expect(mountedRows.length).toBeLessThanOrEqual(40);
  });
});

describe('OrderDetailScreen', () => {
  it('offers no retry for an order that does not exist', async () => {
    await renderApp({
      route: { name: 'OrderDetail', params: { orderId: 'unknown' } },
      responses: { 'GET /orders/unknown': createErrorResponse('not_found') },
    });

    expect(await screen.findByRole('heading', { name: 'Order not found' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
  });

  it('shares the receipt as text', async () => {
    const { device } = await renderOrderDetail(buildCompletedOrder());

    await pressButton('Share receipt');

    expect(device.state.sharedTexts).toEqual([
      expect.stringContaining('Total: 11,300₮\nPaid in cash: 11,300₮'),
    ]);
  });

  it.each([
    { isVoided: false, expectedText: 'Standard taxi11,300₮' },
    { isVoided: true, expectedText: 'Standard taxi0₮' },
  ])(
    'displays the charged amount below the title for isVoided=$isVoided',
    async ({ isVoided, expectedText }) => {
      await renderOrderDetail(buildCompletedOrder({ isVoided }));

      expect(screen.getByRole('heading', { name: 'Standard taxi' }).parent).toHaveTextContent(
        expectedText,
      );
    },
  );

  it('splits a cancel fee into the bonus part and the unpaid part', async () => {
    await renderOrderDetail(
      buildArrivedOrder({
        state: 'cancelled',
        cancelCause: 'customer',
        cancelFee: 1200,
        bonusUsed: 500,
      }),
    );

    expect(screen.getByText('Paid with bonus').parent).toHaveTextContent(/500₮/);
    expect(screen.getByText('Added to your next order').parent).toHaveTextContent(/700₮/);
  });

  it('offers no receipt for a voided order', async () => {
    await renderOrderDetail(buildCompletedOrder({ isVoided: true }));

    expect(screen.getByText('Our support team voided this order')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Share receipt' })).toBeNull();
  });

  it('does not offer a rating or Book again to the driver', async () => {
    await renderOrderDetail(buildCompletedOrder(), { userId: buildDriver().userId });

    expect(screen.queryByText('How was your ride?')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Book again' })).toBeNull();
  });

  it('prices the same trip for now on Book again', async () => {
    const order = buildCompletedOrder({ scheduledAt: '2027-01-10T02:00:00.000Z' });
    const { api } = await renderOrderDetail(order);

    await pressButton('Book again');

    await waitFor(() =>
      expect(api.listRequests('POST /estimate').at(-1)?.body).toMatchObject({
        pickup: { label: 'State Department Store' },
        dropoff: { label: 'Narantuul Market' },
        scheduledAt: null,
      }),
    );
  });

  it('preselects the class of the order on Book again', async () => {
    await renderOrderDetail(buildCompletedOrder({ rideClass: 'premium' }), {
      responses: { 'POST /estimate': buildEstimate() },
    });

    await pressButton('Book again');

    expect(await screen.findByRole('radio', { name: /^Premium/ })).toBeChecked();
  });

  it('sends the rating of an unrated order', async () => {
    const order = buildCompletedOrder();
    const ratingRoute = `POST /orders/${order.id}/rating`;
    const { api } = await renderOrderDetail(order, { responses: { [ratingRoute]: order } });

    await userEvent.press(screen.getByRole('radio', { name: '4 stars' }));
    await pressButton('Send rating');

    await waitFor(() =>
      expect(api.listRequests(ratingRoute)).toMatchObject([{ body: { stars: 4 } }]),
    );
  });
});

describe('SupportScreen', () => {
  it('asks before it discards a typed message', async () => {
    await renderOrderDetail(buildCompletedOrder());
    await pressButton('Get help');
    await userEvent.paste(screen.getByLabelText('Your message'), 'I left my gloves');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Discard this message?' })).toBeOnTheScreen();
  });
});
