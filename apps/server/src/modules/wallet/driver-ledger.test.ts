import type { LedgerEntry, Page } from '@mobility/domain';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import {
  createCompletedOrder,
  createLateCancellation,
  type UserClient,
} from '../../../test/index.ts';

async function listEntries(driver: UserClient) {
  return (await driver.get<Page<LedgerEntry>>('/driver/ledger')).items;
}

describe('GET /driver/ledger', () => {
  it('has no entry for a cash ride', async () => {
    const server = await createTestServer();

    const { driver } = await createCompletedOrder(server, { payment: 'cash' });

    expect(await listEntries(driver)).toEqual([]);
  });

  it('credits the part of a fare that bonus paid', async () => {
    const server = await createTestServer();

    const { driver, order } = await createCompletedOrder(server, { payment: 'bonus' });

    expect(await listEntries(driver)).toMatchObject([
      { reason: 'bonus_fare', amount: 7500, orderId: order.id },
    ]);
  });

  it('credits a cancel fee to the driver who waited', async () => {
    const server = await createTestServer();

    const { driver } = await createLateCancellation(server);

    expect(await listEntries(driver)).toMatchObject([{ reason: 'cancel_fee', amount: 1200 }]);
  });

  it('debits an outstanding fee from the driver who collected it', async () => {
    const server = await createTestServer();
    const { customer } = await createLateCancellation(server);

    const { driver } = await createCompletedOrder(server, { customer });

    expect(await listEntries(driver)).toMatchObject([{ reason: 'fee_collected', amount: -1200 }]);
  });

  it('is append-only in the database', async () => {
    const server = await createTestServer();
    await createLateCancellation(server);

    await expect(server.context.db.deleteFrom('driverLedgerEntries').execute()).rejects.toThrow(
      'append-only',
    );
  });
});
