import { randomUUID } from 'node:crypto';
import { RIDE_CLASSES, SERVICES } from '@mobility/domain';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../../test/create-test-server.ts';
import { createClaimedOrder } from '../../../../test/factories/scheduled-orders.ts';
import {
  createDriver,
  createOfferedOrder,
  createPendingDriver,
  createStartedOrder,
  reviewDriver,
} from '../../../../test/index.ts';

const SUSPENSION = { status: 'suspended', reason: 'Expired licence' } as const;

describe('driver review', () => {
  it('approves all services and classes at once', async () => {
    const server = await createTestServer();
    const driver = await createPendingDriver(server);
    const approval = { services: [...SERVICES], classes: [...RIDE_CLASSES] };

    await reviewDriver(server, driver.id, approval);

    expect(await driver.get('/driver')).toMatchObject({ status: 'approved', ...approval });
  });

  it('shows the reason for a rejection to the driver', async () => {
    const server = await createTestServer();
    const driver = await createPendingDriver(server);

    await reviewDriver(server, driver.id, { status: 'rejected', reason: 'Blurred photo' });

    expect(await driver.get('/driver')).toMatchObject({
      status: 'rejected',
      reason: 'Blurred photo',
    });
  });

  it.each(['rejected', 'suspended'] as const)(
    'accepts status=%s without a reason',
    async (status) => {
      const server = await createTestServer();
      const driver = await createPendingDriver(server);

      expect(await reviewDriver(server, driver.id, { status })).toMatchObject({
        status,
        reason: null,
      });
    },
  );

  it.each([
    [{ status: 'approved' }, 'services'],
    [{ status: 'approved', services: ['taxi'] }, 'classes'],
    [{ status: 'approved', services: ['service'], serviceTypeIds: ['car-wash'] }, 'serviceTypeIds'],
  ])('rejects %j at the field %s', async (review, field) => {
    const server = await createTestServer();
    const driver = await createPendingDriver(server);

    const request = server.operator.put(`/operator/drivers/${driver.id}/review`, review);

    await expect(request).rejects.toMatchObject({ status: 400, details: { field } });
  });

  it('returns 404 for a user without a registration', async () => {
    const server = await createTestServer();

    await expect(reviewDriver(server, randomUUID())).rejects.toMatchObject({ status: 404 });
  });

  it("notifies the driver in the driver's language", async () => {
    const server = await createTestServer();
    const driver = await createPendingDriver(server, { language: 'mn' });
    const realtime = await driver.connectRealtime();

    await reviewDriver(server, driver.id);

    const { notification } = await realtime.waitForEvent('notification');
    expect(notification.title).toBe('Жолоочийн бүртгэл баталгаажлаа');
  });
});

describe('suspension', () => {
  it('withdraws the pending offer', async () => {
    const server = await createTestServer();
    const { driver } = await createOfferedOrder(server);

    await reviewDriver(server, driver.id, SUSPENSION);

    expect(await driver.get('/sync')).toMatchObject({ offers: [] });
  });

  it('releases a claimed job', async () => {
    const server = await createTestServer();
    const { customer, driver, order } = await createClaimedOrder(server);

    await reviewDriver(server, driver.id, SUSPENSION);

    expect(await customer.getOrder(order.id)).toMatchObject({ state: 'scheduled', driverId: null });
  });

  it('lets the driver complete the active order', async () => {
    const server = await createTestServer();
    const { driver, order } = await createStartedOrder(server);

    await reviewDriver(server, driver.id, SUSPENSION);

    expect(await driver.transitionOrder(order.id, 'complete')).toMatchObject({
      state: 'completed',
    });
  });

  it('is lifted with the previous classes by a review that has only a status', async () => {
    const server = await createTestServer();
    const driver = await createDriver(server, { classes: ['premium'] });
    const path = `/operator/drivers/${driver.id}/review`;
    await server.operator.put(path, SUSPENSION);

    const reinstatedDriver = await server.operator.put(path, { status: 'approved' });

    expect(reinstatedDriver).toMatchObject({
      status: 'approved',
      reason: null,
      classes: ['premium'],
    });
  });
});
