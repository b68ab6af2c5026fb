import type { Page, ScheduledJob } from '@mobility/domain';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import {
  createClaimedOrder,
  createDriver,
  createPendingDriver,
  createScheduledOrder,
  type UserClient,
} from '../../../test/index.ts';

function listJobs(driver: UserClient, query: Record<string, string | number> = {}) {
  return driver.get<Page<ScheduledJob>>('/driver/jobs', query);
}

describe('GET /driver/jobs', () => {
  it('lists matching jobs by start time', async () => {
    const server = await createTestServer();
    const { customer, driver } = await createScheduledOrder(server, { startsIn: { hours: 5 } });
    await createScheduledOrder(server, { customer, driver, startsIn: { hours: 2 } });

    const { items } = await listJobs(driver);

    expect(items).toMatchObject([
      { scheduledAt: '2027-01-08T06:00:00.000Z', estimateMax: 8600, isClaimed: false },
      { scheduledAt: '2027-01-08T09:00:00.000Z', estimateMax: 8600, isClaimed: false },
    ]);
  });

  it('continues on the next page with a job that has the same start time', async () => {
    const server = await createTestServer();
    const { customer, driver } = await createScheduledOrder(server);
    const { order } = await createScheduledOrder(server, { customer, driver });
    const { nextCursor } = await listJobs(driver, { limit: 1 });

    const page = await listJobs(driver, { limit: 1, cursor: String(nextCursor) });

    expect(page).toMatchObject({ items: [{ orderId: order.id }], nextCursor: null });
  });

  it('omits a job of another class', async () => {
    const server = await createTestServer();
    const { driver } = await createScheduledOrder(server, { rideClass: 'premium' });

    expect(await listJobs(driver)).toEqual({ items: [], nextCursor: null });
  });

  it('omits a job that the driver booked', async () => {
    const server = await createTestServer();
    const driver = await createDriver(server);
    await createScheduledOrder(server, { customer: driver, driver });

    expect(await listJobs(driver)).toEqual({ items: [], nextCursor: null });
  });

  it.each(['available', 'claimed'])(
    'omits the claim of another driver with status=%s',
    async (status) => {
      const server = await createTestServer();
      await createClaimedOrder(server);
      const otherDriver = await createDriver(server);

      expect(await listJobs(otherDriver, { status })).toEqual({ items: [], nextCursor: null });
    },
  );

  it('lists only the claims of the driver with status=claimed', async () => {
    const server = await createTestServer();
    const { customer, driver, order } = await createClaimedOrder(server);
    await createScheduledOrder(server, { customer, driver });

    const { items } = await listJobs(driver, { status: 'claimed' });

    expect(items).toMatchObject([{ orderId: order.id, isClaimed: true }]);
  });

  it('rejects a pending driver', async () => {
    const server = await createTestServer();
    const driver = await createPendingDriver(server);

    await expect(listJobs(driver)).rejects.toMatchObject({ code: 'driver_not_approved' });
  });
});
