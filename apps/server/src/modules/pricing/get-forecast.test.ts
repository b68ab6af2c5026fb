import type { TrafficForecast } from '@mobility/domain';
import { describe, expect, it, vi } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import {
  createCustomer,
  JUMP_START_BOOKING,
  TAXI_REQUEST,
  type TestServer,
} from '../../../test/index.ts';

/** Returns the forecast of the default 3.2 km ride at `time` on a Friday in Ulaanbaatar. */
async function getForecastAt(server: TestServer, time: string) {
  server.clock.setTime(new Date(`2027-01-08T${time}:00+08:00`));
  const customer = await createCustomer(server);
  const estimate = await customer.createEstimate(TAXI_REQUEST);
  return customer.get<TrafficForecast>(`/estimate/${estimate.id}/forecast`);
}

describe('GET /estimate/:id/forecast', () => {
  it('returns now and the next six half hours', async () => {
    const server = await createTestServer();

    const { slots } = await getForecastAt(server, '17:42');

    expect(slots).toMatchObject([
      { departureAt: '2027-01-08T09:42:00.000Z', isSchedulable: false },
      { departureAt: '2027-01-08T10:00:00.000Z', isSchedulable: false },
      { departureAt: '2027-01-08T10:30:00.000Z', isSchedulable: true },
      { departureAt: '2027-01-08T11:00:00.000Z', isSchedulable: true },
      { departureAt: '2027-01-08T11:30:00.000Z', isSchedulable: true },
      { departureAt: '2027-01-08T12:00:00.000Z', isSchedulable: true },
      { departureAt: '2027-01-08T12:30:00.000Z', isSchedulable: true },
    ]);
  });

  it('interpolates the durations between the hourly speeds', async () => {
    const server = await createTestServer();

    const { slots } = await getForecastAt(server, '18:30');

    expect(slots.map((slot) => slot.durationMin)).toEqual([21, 18, 16, 13, 11, 9, 8]);
  });

  it('prices a slot with its typical duration', async () => {
    const server = await createTestServer();

    const { slots } = await getForecastAt(server, '18:30');

    expect(slots[0]?.options).toContainEqual({
      rideClass: 'standard',
      estimateMin: 8500,
      estimateMax: 10_400,
      surgeFactor: 1,
      deposit: 0,
    });
  });

  it('recommends the earliest departure that clearly saves time', async () => {
    const server = await createTestServer();

    const forecast = await getForecastAt(server, '17:42');

    expect(forecast.recommendedDepartureAt).toBe('2027-01-08T11:30:00.000Z');
  });

  it('recommends nothing in steady traffic', async () => {
    const server = await createTestServer();

    const forecast = await getForecastAt(server, '12:00');

    expect(forecast.recommendedDepartureAt).toBeNull();
  });

  it('marks a slot as unschedulable if it becomes too soon before the estimate expires', async () => {
    const server = await createTestServer();

    const { slots } = await getForecastAt(server, '11:58');

    expect(slots[2]).toMatchObject({
      departureAt: '2027-01-08T04:30:00.000Z',
      isSchedulable: false,
    });
  });

  it('makes no provider request besides that of the estimate', async () => {
    const server = await createTestServer();
    const findRoute = vi.spyOn(server.context.routingProvider, 'findRoute');

    await getForecastAt(server, '12:00');

    expect(findRoute).toHaveBeenCalledOnce();
  });

  it('rejects the estimate of another service', async () => {
    const server = await createTestServer();
    const customer = await createCustomer(server);
    const estimate = await customer.createEstimate(JUMP_START_BOOKING.request);

    await expect(customer.get(`/estimate/${estimate.id}/forecast`)).rejects.toMatchObject({
      code: 'service_unavailable',
    });
  });
});
