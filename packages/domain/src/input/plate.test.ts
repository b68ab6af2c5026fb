import { describe, expect, it } from 'vitest';
import { getValidationMessage } from '../../test/get-validation-message.ts';
import { plateSchema } from './plate.ts';

describe('plateSchema', () => {
  it.each([
    ['1234 өмү', '1234 ӨМҮ'],
    ['0123уба', '0123 УБА'],
    [' 12-34 У Б Ё ', '1234 УБЁ'],
  ])('normalizes "%s" to %s', (input, expectedPlate) => {
    expect(plateSchema.assert(input)).toBe(expectedPlate);
  });

  it('converts Latin letters by shape when each resembles a Cyrillic one', () => {
    expect(plateSchema.assert('1234 YHA')).toBe('1234 УНА');
  });

  it.each([
    ['1234 UNA', '1234 УНА'],
    ['1234 uba', '1234 УБА'],
    ['1234 ömü', '1234 ӨМҮ'],
    ['1234 UBW', '1234 УБВ'],
  ])('converts the Latin letters of "%s" by sound', (input, expectedPlate) => {
    expect(plateSchema.assert(input)).toBe(expectedPlate);
  });

  it.each(['', '123 УБА', '12345 УБА', '1234 УБ', 'УБА 1234', '1234 УБ!'])(
    'rejects "%s"',
    (input) => {
      expect(getValidationMessage(plateSchema(input))).toContain(
        'must be 4 digits and 3 Cyrillic letters',
      );
    },
  );
});
