import type { Earnings } from '@mobility/domain';
import { STATE_DEPARTMENT_STORE } from '@mobility/domain/test';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import {
  createCompletedOrder,
  createLateCancellation,
  reportPosition,
} from '../../../test/index.ts';

describe('GET /driver/earnings', () => {
  it('sums fares and cancel fees for each day from Monday to Sunday', async () => {
    const server = await createTestServer();
    const { driver } = await createCompletedOrder(server);
    await reportPosition(server, driver, STATE_DEPARTMENT_STORE);
    await createLateCancellation(server, { driver });

    const { days } = await driver.get<Earnings>('/driver/earnings');

    expect(days).toEqual([
      { date: '2027-01-04', amount: 0, tripCount: 0 },
      { date: '2027-01-05', amount: 0, tripCount: 0 },
      { date: '2027-01-06', amount: 0, tripCount: 0 },
      { date: '2027-01-07', amount: 0, tripCount: 0 },
      { date: '2027-01-08', amount: 8700, tripCount: 1 },
      { date: '2027-01-09', amount: 0, tripCount: 0 },
      { date: '2027-01-10', amount: 0, tripCount: 0 },
    ]);
  });

  it('counts a ride that ends after Sunday midnight in Ulaanbaatar for the new week', async () => {
    const server = await createTestServer();
    server.clock.setTime(new Date('2027-01-10T23:55:00+08:00'));
    const { driver } = await createCompletedOrder(server);

    const { days } = await driver.get<Earnings>('/driver/earnings');

    expect(days[0]).toEqual({ date: '2027-01-11', amount: 7500, tripCount: 1 });
  });

  it('returns the week that contains the requested date', async () => {
    const server = await createTestServer();
    const { driver } = await createCompletedOrder(server);
    server.clock.advanceTime({ weeks: 2 });

    const { days } = await driver.get<Earnings>('/driver/earnings', { date: '2027-01-04' });

    expect(days).toContainEqual({ date: '2027-01-08', amount: 7500, tripCount: 1 });
  });

  it('returns the sum of the ledger as owedAmount', async () => {
    const server = await createTestServer();
    const { customer } = await createLateCancellation(server);
    const { driver } = await createCompletedOrder(server, { customer, payment: 'bonus' });

    expect(await driver.get('/driver/earnings')).toMatchObject({ owedAmount: 6300 });
  });
});
