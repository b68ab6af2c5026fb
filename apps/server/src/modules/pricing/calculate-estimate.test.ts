import type { EstimateRequest } from '@mobility/domain';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import {
  createCustomer,
  createFreightBooking,
  createRentalBooking,
  DELIVERY_BOOKING,
  getPointAt,
  INTERCITY_FREIGHT_BOOKING,
  JUMP_START_BOOKING,
  TAXI_REQUEST,
} from '../../../test/index.ts';

async function requestEstimate(request: EstimateRequest) {
  const customer = await createCustomer(await createTestServer());
  return customer.createEstimate(request);
}

describe('taxi estimate', () => {
  it('returns a range for each of the six classes', async () => {
    const { options } = await requestEstimate(TAXI_REQUEST);

    expect(options).toMatchObject([
      { rideClass: 'basic', estimateMin: 5600, estimateMax: 6900 },
      { rideClass: 'standard', estimateMin: 7000, estimateMax: 8600 },
      { rideClass: 'eco', estimateMin: 6300, estimateMax: 7700 },
      { rideClass: 'premium', estimateMin: 12_600, estimateMax: 15_400 },
      { rideClass: 'xl', estimateMin: 10_500, estimateMax: 12_900 },
      { rideClass: 'driverHire', estimateMin: 23_200, estimateMax: 28_400 },
    ]);
  });

  it('accepts a drop-off outside every zone', async () => {
    const dropoff = { ...getPointAt(80_000), label: 'Countryside' };

    expect(await requestEstimate({ ...TAXI_REQUEST, dropoff })).toMatchObject({ distanceKm: 80 });
  });

  it.each([
    { code: 'outside_service_area', field: 'pickup', value: getPointAt(80_000) },
    { code: 'points_too_close', field: 'dropoff', value: getPointAt(99) },
    { code: 'trip_too_long', field: 'dropoff', value: getPointAt(301_000) },
    { code: 'schedule_too_soon', field: 'scheduledAt', value: '2027-01-08T12:29:00+08:00' },
    { code: 'schedule_too_late', field: 'scheduledAt', value: '2027-04-09T12:00:00+08:00' },
  ])('reports $code at $field', async ({ code, field, value }) => {
    await expect(requestEstimate({ ...TAXI_REQUEST, [field]: value })).rejects.toMatchObject({
      status: 422,
      code,
      details: { field },
    });
  });
});

describe('delivery estimate', () => {
  it.each([
    { parcelSize: 'S', estimateMin: 5400, estimateMax: 6600 },
    { parcelSize: 'M', estimateMin: 6900, estimateMax: 8500 },
    { parcelSize: 'L', estimateMin: 9700, estimateMax: 11_800 },
  ] as const)(
    'uses the tariff of the parcel size $parcelSize',
    async ({ parcelSize, ...expectedRange }) => {
      const { options } = await requestEstimate({
        ...DELIVERY_BOOKING.request,
        details: { parcelSize },
      });

      expect(options).toMatchObject([{ rideClass: null, ...expectedRange }]);
    },
  );
});

describe('rental estimate', () => {
  it.each([
    { hours: 3, withDriver: false, price: 60_000 },
    { hours: 3, withDriver: true, price: 105_000 },
    { hours: 10, withDriver: false, price: 150_000 },
    { hours: 26, withDriver: false, price: 190_000 },
  ])(
    'is exactly $price for $hours hours and withDriver=$withDriver',
    async ({ price, ...rental }) => {
      const server = await createTestServer();
      const customer = await createCustomer(server);

      const { options } = await customer.createEstimate(
        createRentalBooking(server, rental).request,
      );

      expect(options).toMatchObject([{ estimateMin: price, estimateMax: price }]);
    },
  );

  it.each([
    { hours: -1, code: 'rental_too_short' },
    { hours: 0.5, code: 'rental_too_short' },
    { hours: 721, code: 'rental_too_long' },
  ])('reports $code for $hours hours', async ({ hours, code }) => {
    const server = await createTestServer();
    const customer = await createCustomer(server);
    const { request } = createRentalBooking(server, { hours });

    await expect(customer.createEstimate(request)).rejects.toMatchObject({
      code,
      details: { field: 'details.endAt' },
    });
  });
});

describe('freight estimate', () => {
  it('adds the loader fee to the minimum fare', async () => {
    const { options } = await requestEstimate(createFreightBooking({ withLoaders: true }).request);

    expect(options).toMatchObject([{ estimateMin: 40_500, estimateMax: 49_500, deposit: 0 }]);
  });

  it('prices 12,000 kg as three loads', async () => {
    const { request } = createFreightBooking({ vehicleSize: 'truck5', weightKg: 12_000 });

    const { options } = await requestEstimate(request);

    expect(options).toMatchObject([{ estimateMin: 405_000, estimateMax: 495_000 }]);
  });

  it('prices an intercity trip and its deposit by the road distance of the catalog', async () => {
    const estimate = await requestEstimate(INTERCITY_FREIGHT_BOOKING.request);

    expect(estimate).toMatchObject({
      distanceKm: 220,
      durationMin: 240,
      options: [{ estimateMin: 361_800, estimateMax: 442_200, deposit: 72_400 }],
    });
  });

  it.each([
    { details: { weightKg: 801 }, code: 'vehicle_too_small', field: 'details.vehicleSize' },
    { details: { scope: 'intercity' }, code: 'validation_failed', field: 'details.cityId' },
    {
      details: { scope: 'intercity', cityId: 'unknown' },
      code: 'service_unavailable',
      field: 'details.cityId',
    },
  ] as const)('reports $code for $details', async ({ details, code, field }) => {
    const { request } = createFreightBooking(details);

    await expect(requestEstimate(request)).rejects.toMatchObject({ code, details: { field } });
  });
});

describe('service estimate', () => {
  it('has one price and no route', async () => {
    const estimate = await requestEstimate(JUMP_START_BOOKING.request);

    expect(estimate).toMatchObject({
      route: null,
      options: [{ estimateMin: 30_000, estimateMax: 30_000 }],
    });
  });

  it('rejects a service type that is not in the catalog', async () => {
    const request = { ...JUMP_START_BOOKING.request, details: { serviceTypeId: 'unknown' } };

    await expect(requestEstimate(request)).rejects.toMatchObject({ code: 'service_unavailable' });
  });
});
