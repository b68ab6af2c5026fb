import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import { createCustomer, overrideRouting, TAXI_REQUEST } from '../../../test/index.ts';

describe('route of an estimate', () => {
  it('comes from the provider', async () => {
    const server = await createTestServer();
    const customer = await createCustomer(server);

    const estimate = await customer.createEstimate(TAXI_REQUEST);

    expect(estimate).toMatchObject({ distanceKm: 3.2, durationMin: 10, isApproximate: false });
  });

  it.each([
    { outcome: 'fails', findRoute: () => Promise.reject(new Error('HTTP 500')) },
    { outcome: 'has no route', findRoute: () => Promise.resolve(null) },
  ])('is the straight line × 1.3 if the provider $outcome', async ({ findRoute }) => {
    const server = await createTestServer(overrideRouting({ findRoute }));
    const customer = await createCustomer(server);

    const estimate = await customer.createEstimate(TAXI_REQUEST);

    expect(estimate).toMatchObject({ distanceKm: 4.2, durationMin: 17, isApproximate: true });
  });

  it.each([
    { dayType: 'weekday', scheduledAt: '2027-01-11T08:30:00+08:00', durationMin: 28 },
    { dayType: 'weekend', scheduledAt: '2027-01-09T08:30:00+08:00', durationMin: 10 },
  ])(
    'is approximated with the $dayType speed of the scheduled time',
    async ({ scheduledAt, durationMin }) => {
      const server = await createTestServer(
        overrideRouting({ findRoute: () => Promise.resolve(null) }),
      );
      const customer = await createCustomer(server);

      const estimate = await customer.createEstimate({ ...TAXI_REQUEST, scheduledAt });

      expect(estimate.durationMin).toBe(durationMin);
    },
  );
});
