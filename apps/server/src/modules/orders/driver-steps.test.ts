import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import {
  createAcceptedOrder,
  createArrivedOrder,
  createClaimedOrder,
  createCompletedOrder,
  createDriverAt,
  createEarlyArrival,
  createStartedOrder,
  driveDistance,
  getPointAt,
} from '../../../test/index.ts';

describe('step times of an offline driver', () => {
  it('bills the time between the reported Start and Complete', async () => {
    const server = await createTestServer();
    const { driver, order } = await createArrivedOrder(server);
    server.clock.advanceTime({ hours: 1 });

    await driver.transitionOrder(order.id, 'start', { occurredAt: '2027-01-08T04:02:00Z' });
    const completedOrder = await driver.transitionOrder(order.id, 'complete', {
      occurredAt: '2027-01-08T04:14:00Z',
    });

    expect(completedOrder).toMatchObject({
      durationMin: 12,
      finalFare: 8100,
      endedAt: '2027-01-08T04:14:00.000Z',
    });
  });

  it('measures fixes that were delivered before the queued Start', async () => {
    const server = await createTestServer();
    const { driver, order } = await createArrivedOrder(server);
    await driveDistance(server, driver, { meters: 2000, minutes: 10 });

    await driver.transitionOrder(order.id, 'start', { occurredAt: '2027-01-08T04:00:00Z' });

    expect(await driver.transitionOrder(order.id, 'complete')).toMatchObject({ distanceKm: 2 });
  });

  it.each([
    {
      bound: 'the previous step',
      occurredAt: '2027-01-08T03:00:00Z',
      arrivedAt: '2027-01-08T04:00:00.000Z',
    },
    {
      bound: 'the server time',
      occurredAt: '2027-01-08T05:00:00Z',
      arrivedAt: '2027-01-08T04:10:00.000Z',
    },
  ])('bounds a reported time by $bound', async ({ occurredAt, arrivedAt }) => {
    const server = await createTestServer();
    const { driver, order } = await createAcceptedOrder(server);
    server.clock.advanceTime({ minutes: 10 });

    const arrivedOrder = await driver.transitionOrder(order.id, 'arrive', { occurredAt });

    expect(arrivedOrder.arrivedAt).toBe(arrivedAt);
  });

  it('starts the free waiting time when the server receives the arrival', async () => {
    const server = await createTestServer();
    const { driver, order } = await createAcceptedOrder(server);
    server.clock.advanceTime({ minutes: 10 });

    const { waiting } = await driver.transitionOrder(order.id, 'arrive', {
      occurredAt: '2027-01-08T04:01:00Z',
    });

    expect(waiting).toEqual({
      freeUntil: '2027-01-08T04:13:00.000Z',
      noShowAllowedAt: '2027-01-08T04:15:00.000Z',
      fee: 1200,
    });
  });
});

describe('Start of a scheduled order', () => {
  it('is rejected 13 days early', async () => {
    const server = await createTestServer();
    const { driver, order } = await createClaimedOrder(server, { startsIn: { days: 13 } });

    await expect(driver.transitionOrder(order.id, 'start')).rejects.toMatchObject({
      code: 'invalid_order_state',
    });
  });

  it('is rejected 16 minutes early', async () => {
    const server = await createTestServer();
    const { driver, order } = await createEarlyArrival(server, { minutesEarly: 16 });

    await expect(driver.transitionOrder(order.id, 'start')).rejects.toMatchObject({
      code: 'start_too_early',
    });
  });

  it('is accepted 15 minutes early', async () => {
    const server = await createTestServer();
    const { driver, order } = await createEarlyArrival(server, { minutesEarly: 15 });

    expect(await driver.transitionOrder(order.id, 'start')).toMatchObject({ state: 'in_progress' });
  });
});

describe('fare of a taxi ride', () => {
  it('charges a ride that ends halfway for the distance driven', async () => {
    const server = await createTestServer();
    const { driver, order } = await createStartedOrder(server);
    await driveDistance(server, driver, { meters: 1600, minutes: 5 });

    const completedOrder = await driver.transitionOrder(order.id, 'complete');

    expect(completedOrder).toMatchObject({
      distanceKm: 1.6,
      finalFare: 4700,
      fareLines: [
        { kind: 'base', amount: 1500 },
        { kind: 'distance', amount: 2400 },
        { kind: 'time', amount: 750 },
        { kind: 'rounding', amount: 50 },
      ],
    });
  });

  it.each([
    { limit: 'the tariff minimum', meters: 500, minutes: 2, finalFare: 4000 },
    { limit: 'estimateMax × 1.2', meters: 9000, minutes: 20, finalFare: 10_300 },
  ])('is limited by $limit', async ({ meters, minutes, finalFare }) => {
    const server = await createTestServer();
    const { driver, order } = await createStartedOrder(server);
    await driveDistance(server, driver, { meters, minutes });

    expect(await driver.transitionOrder(order.id, 'complete')).toMatchObject({ finalFare });
  });

  it('uses the estimated distance without a trace', async () => {
    const server = await createTestServer();
    const { driver, order } = await createStartedOrder(server);
    server.clock.advanceTime({ minutes: 10 });

    expect(await driver.transitionOrder(order.id, 'complete')).toMatchObject({
      distanceKm: 3.2,
      finalFare: 7800,
    });
  });

  it('excludes the drive to the pickup', async () => {
    const server = await createTestServer();
    const driver = await createDriverAt(server, -2000);
    const { order } = await createAcceptedOrder(server, { driver });
    await driveDistance(server, driver, { from: getPointAt(-2000), meters: 2000, minutes: 6 });
    await driver.transitionOrder(order.id, 'arrive');
    await driver.transitionOrder(order.id, 'start');
    await driveDistance(server, driver, { meters: 3000, minutes: 10 });

    expect(await driver.transitionOrder(order.id, 'complete')).toMatchObject({ finalFare: 7500 });
  });

  it('includes the surge that applied at booking', async () => {
    const server = await createTestServer();
    await server.operator.put('/operator/surge', { surgeFactor: 1.4 });

    const { order } = await createCompletedOrder(server);

    expect(order.finalFare).toBe(10_500);
  });
});
