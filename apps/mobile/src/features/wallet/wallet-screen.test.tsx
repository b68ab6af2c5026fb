import type { BonusTransaction } from '@mobility/domain';
import { buildCompletedOrder, buildUser } from '@mobility/domain/test';
import { screen, userEvent } from '@testing-library/react-native';
import { createErrorResponse, createPage } from '../../../test/fake-api.ts';
import { layOutList } from '../../../test/lay-out-list.ts';
import { pressButton } from '../../../test/press-button.ts';
import { advanceTime, renderApp } from '../../../test/render-app.tsx';

describe('WalletScreen', () => {
  it('displays the bonus balance', async () => {
    await renderApp({
      route: { name: 'Wallet' },
      responses: { 'GET /wallet': { bonusBalance: 2650, outstandingFeeAmount: 0 } },
    });

    expect(await screen.findByText('2,650₮')).toBeOnTheScreen();
  });

  it('displays an outstanding fee', async () => {
    await renderApp({
      route: { name: 'Wallet' },
      responses: { 'GET /wallet': { bonusBalance: 0, outstandingFeeAmount: 1200 } },
    });

    expect(await screen.findByText('Unpaid cancellation fee: 1,200₮')).toBeOnTheScreen();
  });

  it('displays the empty state without transactions', async () => {
    await renderApp({
      route: { name: 'Wallet' },
      responses: { 'GET /wallet/transactions': createPage([]) },
    });

    expect(await screen.findByText('No bonus activity yet')).toBeOnTheScreen();
  });

  it('opens the receipt of a transaction', async () => {
    const order = buildCompletedOrder();
    const reward: BonusTransaction = {
      id: 'reward',
      userId: order.customerId,
      amount: 226,
      reason: 'ride_reward',
      orderId: order.id,
      order: null,
      createdAt: order.createdAt,
    };
    await renderApp({
      route: { name: 'Wallet' },
      responses: {
        'GET /wallet/transactions': createPage([reward]),
        [`GET /orders/${order.id}`]: order,
      },
    });
    await layOutList();

    await pressButton(/^Ride reward/);

    expect(await screen.findByRole('button', { name: 'Share receipt' })).toBeOnTheScreen();
  });

  it('names driver hire instead of the taxi service', async () => {
    const { id, customerId, createdAt } = buildCompletedOrder();
    const payment: BonusTransaction = {
      id: 'payment',
      userId: customerId,
      amount: -10_000,
      reason: 'ride_spend',
      orderId: id,
      order: {
        service: 'taxi',
        rideClass: 'driverHire',
        state: 'completed',
        dropoffLabel: 'Zaisan',
      },
      createdAt,
    };
    await renderApp({
      route: { name: 'Wallet' },
      responses: { 'GET /wallet/transactions': createPage([payment]) },
    });
    await layOutList();

    expect(await screen.findByText('Driver hire to Zaisan')).toBeOnTheScreen();
  });

  it('removes the retry toast when a retry succeeds', async () => {
    const respondToUpdate = jest
      .fn()
      .mockReturnValueOnce(createErrorResponse('internal_error'))
      .mockReturnValueOnce(buildUser({ defaultPayment: 'cash' }));
    await renderApp({
      route: { name: 'Wallet' },
      user: { defaultPayment: 'bonus' },
      responses: { 'PATCH /profile': respondToUpdate },
    });

    await userEvent.press(screen.getByRole('radio', { name: /^Cash/ }));
    await advanceTime(1000);

    expect(respondToUpdate).toHaveBeenCalledTimes(2);
    expect(screen.queryByText(/Trying again/)).not.toBeOnTheScreen();
  });

  it('keeps the default payment method when the server rejects the change', async () => {
    await renderApp({
      route: { name: 'Wallet' },
      user: { defaultPayment: 'bonus' },
      responses: { 'PATCH /profile': createErrorResponse('forbidden') },
    });

    await userEvent.press(screen.getByRole('radio', { name: /^Cash/ }));

    expect(await screen.findByText('Your account cannot do this.')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^Bonus/ })).toBeChecked();
  });
});
