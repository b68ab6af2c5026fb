import { describe, expect, it } from 'vitest';
import { getValidationMessage } from '../../test/get-validation-message.ts';
import { weightSchema } from './weight.ts';

describe('weightSchema', () => {
  it.each([
    1200,
    '1200',
    '1,200',
    '1 200',
    '1\u00A0200',
    "1'200",
    '1’200',
    ' 1200 kg ',
    '1,200КГ',
    '1 200 кг.',
    '\u200E1200',
  ])('reads %j as 1200 kg', (input) => {
    expect(weightSchema.assert(input)).toBe(1200);
  });

  it.each([1, 20_000])('accepts the limit of %i kg', (weightKg) => {
    expect(weightSchema.assert(weightKg)).toBe(weightKg);
  });

  it.each(['', '1.200', '1,5', '0,500', '-5', '1e3', '2 t'])('rejects the text "%s"', (input) => {
    expect(getValidationMessage(weightSchema(input))).toContain('a whole number of kilograms');
  });

  it.each([
    [0, 'must be at least 1'],
    ['20,001', 'must be at most 20000'],
    [1.5, 'must be an integer'],
  ])('rejects the value %j', (input, expectedMessage) => {
    expect(getValidationMessage(weightSchema(input))).toBe(expectedMessage);
  });
});
