import type { BonusTransaction, Page } from '@mobility/domain';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import { createCompletedOrder } from '../../../test/index.ts';

describe('GET /wallet/transactions', () => {
  it('lists the transactions with their orders, newest first', async () => {
    const server = await createTestServer();

    const { customer, order } = await createCompletedOrder(server, { payment: 'bonus' });

    expect(await customer.listBonusTransactions()).toMatchObject([
      { reason: 'ride_reward', amount: 150, orderId: order.id },
      { reason: 'ride_spend', amount: -7500, order: { dropoffLabel: 'Narantuul Market' } },
      { reason: 'signup', amount: 10_000, order: null },
    ]);
  });

  it('includes the ride class in the order reference', async () => {
    const server = await createTestServer();

    const { customer } = await createCompletedOrder(server);

    const [reward] = await customer.listBonusTransactions();
    expect(reward?.order).toMatchObject({ service: 'taxi', rideClass: 'standard' });
  });

  it('continues after the cursor', async () => {
    const server = await createTestServer();
    const { customer } = await createCompletedOrder(server, { payment: 'cash' });
    const { nextCursor } = await customer.get<Page<BonusTransaction>>('/wallet/transactions', {
      limit: 1,
    });

    const page = await customer.get('/wallet/transactions', { cursor: String(nextCursor) });

    expect(page).toMatchObject({ items: [{ reason: 'signup' }], nextCursor: null });
  });
});
