import { describe, expect, it } from 'vitest';
import { getValidationMessage } from '../../test/get-validation-message.ts';
import { timestampSchema } from './timestamp.ts';

describe('timestampSchema', () => {
  it.each([
    '2027-01-11T04:00:00.000Z',
    '2027-01-11T04:00:00.123456Z',
    '2027-01-11T12:00:00+08:00',
    '2027-01-11T12:00+08:00',
    '2028-02-29T00:00:00Z',
  ])('accepts %s', (timestamp) => {
    expect(timestampSchema.assert(timestamp)).toBe(timestamp);
  });

  it.each([
    ['a time without an offset', '2027-01-11T12:00:00'],
    ['a date without a time', '2027-01-11'],
    ['the local date format', '2027.01.11 12:00'],
    ['month 13', '2027-13-01T00:00:00Z'],
    ['February 29 in a common year', '2027-02-29T00:00:00Z'],
    ['April 31', '2027-04-31T00:00:00Z'],
    ['hour 25', '2027-01-11T25:00:00Z'],
    ['seconds after 24:00', '2027-01-11T24:00:30Z'],
    ['year 0', '0000-01-01T00:00:00Z'],
    ['an offset that no time zone has', '2027-01-11T12:00:00+23:00'],
  ])('rejects %s', (_, timestamp) => {
    expect(getValidationMessage(timestampSchema(timestamp))).toContain('ISO 8601');
  });
});
