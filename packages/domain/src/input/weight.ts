import { type } from 'arktype';
import { parseUnsignedInteger } from './integer.ts';

export const MAX_WEIGHT_KG = 20_000;

const UNIT_PATTERN = /(?:kg|кг)\.?$/i;

const typedWeightSchema = type('string').pipe(
  (input, context) =>
    parseUnsignedInteger(input, UNIT_PATTERN) ?? context.error('a whole number of kilograms'),
);

/** Accepts a number or typed text such as `1,200`, and outputs kilograms. */
export const weightSchema = typedWeightSchema
  .or('number')
  .to(type('number.integer >= 1').atMost(MAX_WEIGHT_KG));
