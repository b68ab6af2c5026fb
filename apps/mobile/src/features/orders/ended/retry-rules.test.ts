import type { Supply } from '@mobility/domain';
import { buildOrder } from '@mobility/domain/test';
import { createRetryRequest, findAvailableClass } from './retry-rules.ts';

const NOW = new Date('2027-01-11T04:02:00.000Z');

function buildSupply(pickupMinutesByClass: Supply['pickupMinutesByClass']): Supply {
  return { isInServiceArea: true, vehicles: [], pickupMinutesByService: {}, pickupMinutesByClass };
}

function buildRental(endAt: string) {
  const startAt = '2027-01-11T04:00:00.000Z';
  return buildOrder({
    service: 'rental',
    details: { category: 'car', startAt, endAt, withDriver: false },
  });
}

describe('createRetryRequest', () => {
  it('keeps the end of a rental', () => {
    expect(createRetryRequest(buildRental('2027-01-11T07:00:00.000Z'), NOW)).toMatchObject({
      details: { endAt: '2027-01-11T07:00:00.000Z' },
    });
  });

  it('extends a rental that has become shorter than 1 hour', () => {
    expect(createRetryRequest(buildRental('2027-01-11T05:00:00.000Z'), NOW)).toMatchObject({
      details: { endAt: '2027-01-11T05:02:00.000Z' },
    });
  });

  it('omits the drop-off of intercity freight', () => {
    const order = buildOrder({
      service: 'freight',
      details: {
        scope: 'intercity',
        cityId: 'darkhan',
        vehicleSize: 'van',
        weightKg: 500,
        withLoaders: false,
      },
    });

    expect(createRetryRequest(order, NOW)).not.toHaveProperty('dropoff');
  });
});

describe('findAvailableClass', () => {
  it('returns the other class with the nearest driver', () => {
    const supply = buildSupply({ standard: 1, premium: 7, eco: 5 });

    expect(findAvailableClass('standard', supply)).toEqual({ rideClass: 'eco', pickupMinutes: 5 });
  });

  it('does not propose driver hire', () => {
    expect(findAvailableClass('standard', buildSupply({ driverHire: 2 }))).toBeUndefined();
  });

  it('proposes no class instead of driver hire', () => {
    expect(findAvailableClass('driverHire', buildSupply({ eco: 2 }))).toBeUndefined();
  });
});
