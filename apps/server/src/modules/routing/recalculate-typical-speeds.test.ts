import { randomUUID } from 'node:crypto';
import type { TrafficForecast } from '@mobility/domain';
import { omit, range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import {
  createCompletedOrder,
  createCustomer,
  TAXI_REQUEST,
  type TestServer,
} from '../../../test/index.ts';
import type { OrderChanges } from '../orders/order-rows.ts';

/** For 3.2 km at the default 14 km/h of the slot. */
const DEFAULT_DURATION_MIN = 14;

/** Completes 3 km in 10 minutes on Friday at 12:00, and stores `copyCount` copies with `changes`. */
async function createTrips(server: TestServer, copyCount: number, changes: OrderChanges = {}) {
  const { db } = server.context;
  await createCompletedOrder(server);
  const order = await db.selectFrom('orders').selectAll().executeTakeFirstOrThrow();
  const copies = range(copyCount).map(() => ({
    ...omit(order, ['id', 'sequence', 'service']),
    estimateId: randomUUID(),
    ...changes,
  }));
  await db.insertInto('orders').values(copies).execute();
}

async function getRecalculatedDuration(server: TestServer, date = '2027-01-11') {
  server.clock.setTime(new Date(`${date}T12:30:00+08:00`));
  await server.runJobs();
  const customer = await createCustomer(server);
  const estimate = await customer.createEstimate(TAXI_REQUEST);
  const { slots } = await customer.get<TrafficForecast>(`/estimate/${estimate.id}/forecast`);
  return slots[0]?.durationMin;
}

describe('recalculation of typical speeds', () => {
  it('uses the measured speed of a slot with 20 trips', async () => {
    const server = await createTestServer();
    await createTrips(server, 19);

    expect(await getRecalculatedDuration(server)).toBe(11);
  });

  it('keeps the default speed of a slot with 19 trips', async () => {
    const server = await createTestServer();
    await createTrips(server, 18);

    expect(await getRecalculatedDuration(server)).toBe(DEFAULT_DURATION_MIN);
  });

  it('does not apply weekday trips to the weekend', async () => {
    const server = await createTestServer();
    await createTrips(server, 19);

    expect(await getRecalculatedDuration(server, '2027-01-09')).toBe(15);
  });

  it('ignores trips older than four weeks', async () => {
    const server = await createTestServer();
    await createTrips(server, 19);

    expect(await getRecalculatedDuration(server, '2027-02-08')).toBe(DEFAULT_DURATION_MIN);
  });

  it.each([
    { kind: 'voided', changes: { voidedAt: new Date('2027-01-08T05:00:00Z') } },
    { kind: 'implausibly fast', changes: { distanceKm: 20 } },
    { kind: 'implausibly slow', changes: { durationMin: 300 } },
    { kind: 'zero-minute', changes: { durationMin: 0 } },
    { kind: 'long-distance', changes: { distanceKm: 50, durationMin: 60 } },
  ])('ignores $kind trips', async ({ changes }) => {
    const server = await createTestServer();
    await createTrips(server, 19, changes);

    expect(await getRecalculatedDuration(server)).toBe(DEFAULT_DURATION_MIN);
  });
});
