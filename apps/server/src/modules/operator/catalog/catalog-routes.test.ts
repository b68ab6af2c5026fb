import type { Catalog } from '@mobility/domain';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../../test/create-test-server.ts';
import { CAR_WASH, clearCatalog, KHARKHORIN } from '../../../../test/factories/operator.ts';
import {
  createFreightBooking,
  INTERCITY_FREIGHT_BOOKING,
  JUMP_START_BOOKING,
} from '../../../../test/factories/services.ts';
import { bookOrder, createCustomer } from '../../../../test/index.ts';

describe('tariffs', () => {
  it('changes the given rate and keeps the others', async () => {
    const server = await createTestServer();

    const tariff = await server.operator.patch('/operator/tariffs/taxi/standard', { perKm: 2000 });

    expect(tariff).toMatchObject({ base: 1500, perKm: 2000, perMin: 150, minimum: 4000 });
  });

  it('prices the next order with the changed rate', async () => {
    const server = await createTestServer();

    await server.operator.patch('/operator/tariffs/taxi/standard', { minimum: 20_000 });

    expect(await bookOrder(await createCustomer(server))).toMatchObject({ estimateMax: 22_000 });
  });

  it('rejects a rate that the service does not use', async () => {
    const server = await createTestServer();

    const request = server.operator.patch('/operator/tariffs/rental/car', { perKm: 100 });

    await expect(request).rejects.toThrow('perKm does not apply to service=rental');
  });

  it('lists the valid variants for an unknown one', async () => {
    const server = await createTestServer();

    const request = server.operator.patch('/operator/tariffs/delivery/XL', { base: 100 });

    await expect(request).rejects.toThrow('expected one of S, M, L');
  });

  it('requires every rate for a new tariff', async () => {
    const server = await createTestServer();
    await clearCatalog(server);

    const request = server.operator.patch('/operator/tariffs/taxi/eco', { base: 1000 });

    await expect(request).rejects.toThrow('also requires perKm, perMin, minimum');
  });
});

describe('surge', () => {
  it.each([
    [{}, 22],
    [{ service: 'taxi' }, 6],
    [{ service: 'freight', variant: 'intercity.van' }, 1],
  ])('with the filter %j changes %i tariffs', async (filter, expectedCount) => {
    const server = await createTestServer();

    await server.operator.put('/operator/surge', { surgeFactor: 1.5, ...filter });

    const { tariffs } = await server.operator.get<Catalog>('/operator/catalog');
    expect(tariffs.filter((tariff) => tariff.surgeFactor === 1.5)).toHaveLength(expectedCount);
  });

  it('returns 404 if no tariff matches', async () => {
    const server = await createTestServer();

    const request = server.operator.put('/operator/surge', {
      surgeFactor: 2,
      service: 'taxi',
      variant: 'van',
    });

    await expect(request).rejects.toMatchObject({ status: 404 });
  });
});

describe('service types', () => {
  it('offers a new type at its price', async () => {
    const server = await createTestServer();
    const request = { ...JUMP_START_BOOKING.request, details: { serviceTypeId: 'car-wash' } };

    await server.operator.put('/operator/service-types/car-wash', CAR_WASH);

    const order = await bookOrder(await createCustomer(server), { request });
    expect(order).toMatchObject({ estimateMin: 40_000, estimateMax: 40_000 });
  });

  it("removes a deleted type and its tariff from the customer's catalog", async () => {
    const server = await createTestServer();
    const customer = await createCustomer(server);

    await server.operator.delete('/operator/service-types/towing');

    expect(JSON.stringify(await customer.get('/catalog'))).not.toContain('towing');
  });
});

describe('cities', () => {
  it('prices freight to a new city by its road distance', async () => {
    const server = await createTestServer();
    const booking = createFreightBooking({ scope: 'intercity', cityId: 'kharkhorin' });

    await server.operator.put('/operator/cities/kharkhorin', KHARKHORIN);

    expect(await bookOrder(await createCustomer(server), booking)).toMatchObject({
      distanceKm: 360,
    });
  });

  it('rejects freight to a deleted city', async () => {
    const server = await createTestServer();
    const customer = await createCustomer(server);

    await server.operator.delete('/operator/cities/darkhan');

    await expect(bookOrder(customer, INTERCITY_FREIGHT_BOOKING)).rejects.toMatchObject({
      code: 'service_unavailable',
    });
  });

  it('rejects swapped coordinates', async () => {
    const server = await createTestServer();

    const request = server.operator.put('/operator/cities/kharkhorin', {
      ...KHARKHORIN,
      lat: 102.8,
      lng: 47.2,
    });

    await expect(request).rejects.toThrow('latitude and longitude are swapped');
  });
});
