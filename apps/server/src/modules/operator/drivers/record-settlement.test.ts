import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../../test/create-test-server.ts';
import { getOwedAmount } from '../../../../test/factories/operator.ts';
import {
  createCompletedOrder,
  createLateCancellation,
  type TestServer,
} from '../../../../test/index.ts';

function recordSettlement(server: TestServer, driverId: string, amount: number) {
  return server.operator.post(`/operator/drivers/${driverId}/settlements`, { amount });
}

describe('driver settlement', () => {
  it('appends a negative ledger entry for a payment to the driver', async () => {
    const server = await createTestServer();
    const { driver } = await createCompletedOrder(server, { payment: 'bonus' });

    await recordSettlement(server, driver.id, 5000);

    expect(await server.operator.get(`/operator/drivers/${driver.id}/ledger`)).toMatchObject({
      items: [
        { reason: 'settlement', amount: -5000 },
        { reason: 'bonus_fare', amount: 7500 },
      ],
    });
  });

  it('clears the debt of a driver who hands over a collected fee', async () => {
    const server = await createTestServer();
    const { customer } = await createLateCancellation(server);
    const { driver } = await createCompletedOrder(server, { customer });

    await recordSettlement(server, driver.id, -1200);

    expect(await getOwedAmount(driver)).toBe(0);
  });

  it.each([7501, -100])('rejects amount=%i when 7,500₮ is owed', async (amount) => {
    const server = await createTestServer();
    const { driver } = await createCompletedOrder(server, { payment: 'bonus' });

    await expect(recordSettlement(server, driver.id, amount)).rejects.toThrow(
      'must be between 0 and owedAmount=7500',
    );
  });

  it('records only one of several concurrent payments of the whole amount', async () => {
    const server = await createTestServer();
    const { driver } = await createCompletedOrder(server, { payment: 'bonus' });

    await Promise.allSettled(
      Array.from({ length: 5 }, () => recordSettlement(server, driver.id, 7500)),
    );

    expect(await getOwedAmount(driver)).toBe(0);
  });

  it('settles with a driver whose account is deleted', async () => {
    const server = await createTestServer();
    const { driver } = await createCompletedOrder(server, { payment: 'bonus' });
    await driver.delete('/profile');

    expect(await recordSettlement(server, driver.id, 7500)).toMatchObject({ owedAmount: 0 });
  });
});
