import { addSeconds } from 'date-fns/addSeconds';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../../test/create-test-server.ts';
import { listInvariantViolations } from '../../../../test/factories/operator.ts';
import {
  bookOrder,
  createAcceptedOrder,
  createCompletedOrder,
  createCustomer,
  createLateCancellation,
  type TestServer,
} from '../../../../test/index.ts';
import { checkInvariants } from './check-invariants.ts';

/** Runs `statements`, which may drop a constraint, in a transaction that is rolled back. */
async function checkCorruptedData(server: TestServer, statements: string) {
  const transaction = await server.context.db.startTransaction().execute();
  try {
    await sql.raw(statements).execute(transaction);
    return await checkInvariants(transaction, server.clock.getTime());
  } finally {
    await transaction.rollback().execute();
  }
}

/** Completes a bonus-paid order that also collects an earlier cancel fee. */
async function createFeeCollectingOrder(server: TestServer) {
  const { customer } = await createLateCancellation(server);
  return createCompletedOrder(server, { customer, payment: 'bonus' });
}

describe('checkInvariants', () => {
  it('reports nothing for consistent orders, fees and ledgers', async () => {
    const server = await createTestServer();
    const { customer } = await createFeeCollectingOrder(server);
    await bookOrder(customer);

    expect(await listInvariantViolations(server)).toEqual([]);
  });

  it.each([
    ['balanceEqualsTransactions', 'UPDATE users SET bonus_balance = 10001'],
    [
      'balanceNotNegative',
      `ALTER TABLE users DROP CONSTRAINT users_bonus_balance_check;
       UPDATE users SET bonus_balance = -1;
       INSERT INTO bonus_transactions (user_id, amount, reason, created_at)
       SELECT id, -10001, 'adjustment', created_at FROM users`,
    ],
    [
      'oneSignupBonusPerPhone',
      `INSERT INTO users (phone_hash, bonus_balance, created_at, deleted_at)
       SELECT phone_hash, 10000, created_at, created_at FROM users;
       INSERT INTO bonus_transactions (user_id, amount, reason, created_at)
       SELECT id, 10000, 'signup', created_at FROM users WHERE phone IS NULL`,
    ],
  ])('reports the user who violates %s', async (invariant, statements) => {
    const server = await createTestServer();
    const customer = await createCustomer(server);

    expect(await checkCorruptedData(server, statements)).toContainEqual({
      invariant,
      subjectId: customer.id,
    });
  });

  it.each([
    [
      'oneDriverPerOrder',
      'another driver was credited',
      `UPDATE orders SET driver_id = (SELECT driver_id FROM orders WHERE state = 'cancelled')`,
    ],
    [
      'orderSettledOnce',
      'the reward was credited twice',
      `ALTER TABLE bonus_transactions DROP CONSTRAINT bonus_transactions_order_id_reason_key;
       INSERT INTO bonus_transactions (user_id, amount, reason, order_id, created_at)
       SELECT user_id, amount, reason, order_id, created_at
       FROM bonus_transactions WHERE reason = 'ride_reward'`,
    ],
    ['orderSettledOnce', 'its transactions are missing', 'TRUNCATE bonus_transactions'],
    [
      'paymentEqualsAmountDue',
      'the cash amount is missing',
      'UPDATE orders SET cash_to_collect = NULL',
    ],
    ['receiptEqualsFare', 'a line is missing', 'UPDATE orders SET fare_lines = fare_lines[2:]'],
    [
      'feeCollectedOnce',
      'its collected fee is still outstanding',
      'UPDATE outstanding_fees SET collecting_order_id = NULL',
    ],
    ['ledgerMatchesOrders', 'its entries are missing', 'TRUNCATE driver_ledger_entries'],
    [
      'ledgerMatchesOrders',
      'it was voided without a reversal',
      'UPDATE orders SET voided_at = ended_at',
    ],
  ])('reports %s for an order if %s', async (invariant, _cause, statements) => {
    const server = await createTestServer();
    const { order } = await createFeeCollectingOrder(server);

    expect(await checkCorruptedData(server, statements)).toContainEqual({
      invariant,
      subjectId: order.id,
    });
  });

  it('reports an outstanding fee that differs from the cancel fee', async () => {
    const server = await createTestServer();
    const { order } = await createLateCancellation(server);

    const violations = await checkCorruptedData(
      server,
      'UPDATE outstanding_fees SET amount = 2400',
    );

    expect(violations).toEqual([{ invariant: 'feeCollectedOnce', subjectId: order.id }]);
  });

  it('reports a driver with two active orders', async () => {
    const server = await createTestServer();
    await createAcceptedOrder(server);
    const { driver } = await createAcceptedOrder(server);

    const violations = await checkCorruptedData(
      server,
      `DROP INDEX orders_one_active_per_driver; UPDATE orders SET driver_id = '${driver.id}'`,
    );

    expect(violations).toEqual([{ invariant: 'oneActiveOrderPerDriver', subjectId: driver.id }]);
  });

  it('reports a search that is still running 11 s after its deadline', async () => {
    const server = await createTestServer();
    const order = await bookOrder(await createCustomer(server));

    const violations = await checkInvariants(
      server.context.db,
      addSeconds(server.clock.getTime(), 101),
    );

    expect(violations).toEqual([{ invariant: 'searchEndsByDeadline', subjectId: order.id }]);
  });
});
