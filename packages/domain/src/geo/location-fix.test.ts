import { describe, expect, it } from 'vitest';
import { getValidationMessage } from '../../test/get-validation-message.ts';
import { locationReportSchema } from './location-fix.ts';

const FIX = { lat: 47.9169, lng: 106.9062, recordedAt: '2027-01-11T04:00:00.000Z' };

describe('locationReportSchema', () => {
  it('drops the unknown fields of a fix', () => {
    const report = locationReportSchema.assert({ locations: [{ ...FIX, altitude: 1300 }] });

    expect(report).toEqual({ locations: [FIX] });
  });

  it.each([
    ['locations must be non-empty', []],
    ['locations must be at most 500 items', Array.from({ length: 501 }, () => FIX)],
    ['locations[1].lng must be at most 180', [FIX, { ...FIX, lng: 181 }]],
  ])('reports that %s', (expectedMessage, locations) => {
    expect(getValidationMessage(locationReportSchema({ locations }))).toBe(expectedMessage);
  });
});
