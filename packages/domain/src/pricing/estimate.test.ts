import { describe, expect, it } from 'vitest';
import { getValidationMessage } from '../../test/get-validation-message.ts';
import { NARANTUUL_MARKET, STATE_DEPARTMENT_STORE } from '../../test/index.ts';
import { offsetCoordinates } from '../geo/coordinates.ts';
import { arePointsTooClose, estimateRequestSchema } from './estimate.ts';

const pickup = STATE_DEPARTMENT_STORE;
const dropoff = NARANTUUL_MARKET;

describe('estimateRequestSchema', () => {
  it.each([
    { service: 'taxi', pickup, dropoff },
    { service: 'delivery', pickup, dropoff, details: { parcelSize: 'M' } },
    {
      service: 'rental',
      pickup,
      scheduledAt: '2027-01-16T10:00:00+08:00',
      details: { category: 'car', endAt: '2027-01-17T10:00:00+08:00', withDriver: false },
    },
    {
      service: 'freight',
      pickup,
      dropoff: null,
      details: {
        scope: 'intercity',
        cityId: 'darkhan',
        vehicleSize: 'van',
        weightKg: 500,
        withLoaders: false,
      },
    },
    { service: 'service', pickup, details: { serviceTypeId: 'towing' } },
  ])('accepts a $service request', (request) => {
    expect(estimateRequestSchema.assert(request)).toEqual(request);
  });

  it('converts the typed weight of a freight request', () => {
    const details = {
      scope: 'intraCity',
      vehicleSize: 'truck5',
      weightKg: '1,200',
      withLoaders: true,
    };

    const request = estimateRequestSchema.assert({ service: 'freight', pickup, dropoff, details });

    expect(request).toMatchObject({ details: { weightKg: 1200 } });
  });

  it.each([
    ['dropoff must be an object (was missing)', { service: 'taxi', pickup }],
    [
      'pickup.lat must be at most 90',
      { service: 'taxi', pickup: { lat: 106.9, lng: 47.9 }, dropoff },
    ],
    [
      'details.parcelSize must be "L", "M" or "S"',
      { service: 'delivery', pickup, dropoff, details: { parcelSize: 'XL' } },
    ],
  ])('reports that %s', (expectedMessage, request) => {
    expect(getValidationMessage(estimateRequestSchema(request))).toBe(expectedMessage);
  });

  it('names the field of an unknown service', () => {
    const result = estimateRequestSchema({ service: 'boat', pickup });

    expect(getValidationMessage(result)).toContain('service must be');
  });
});

describe('arePointsTooClose', () => {
  it.each([
    [true, 99],
    [false, 101],
  ])('returns %s for points %i m apart', (expectedResult, northMeters) => {
    expect(arePointsTooClose(pickup, offsetCoordinates(pickup, { northMeters }))).toBe(
      expectedResult,
    );
  });
});
