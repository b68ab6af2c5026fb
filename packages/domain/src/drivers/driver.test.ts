import { describe, expect, it } from 'vitest';
import { getValidationMessage } from '../../test/get-validation-message.ts';
import { buildDriver } from '../../test/index.ts';
import { driverRegistrationSchema, licenceNumberSchema } from './driver.ts';

describe('licenceNumberSchema', () => {
  it.each([
    ['0123456', '0123456'],
    [' ab-123 456 ', 'AB123456'],
    ['өү 123456', 'ӨҮ123456'],
  ])('normalizes "%s" to %s', (input, expectedNumber) => {
    expect(licenceNumberSchema.assert(input)).toBe(expectedNumber);
  });

  it.each(['1234', '1234567890123', '12345/6'])('rejects "%s"', (input) => {
    expect(getValidationMessage(licenceNumberSchema(input))).toContain(
      'must be 5 to 12 letters or digits',
    );
  });
});

describe('driverRegistrationSchema', () => {
  it.each([
    ['vehicle.seats must be at least 1', { seats: 0 }],
    ['vehicle.model must be non-empty', { model: ' ' }],
    ['vehicle.plate must be 4 digits and 3 Cyrillic letters', { plate: '12' }],
  ])('reports that %s', (expectedMessage, vehicleFields) => {
    const driver = buildDriver();

    const result = driverRegistrationSchema({
      ...driver,
      vehicle: { ...driver.vehicle, ...vehicleFields },
    });

    expect(getValidationMessage(result)).toBe(expectedMessage);
  });
});
