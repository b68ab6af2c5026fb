import { type } from 'arktype';

export const MAX_WEIGHT_KG = 20_000;

/** Whole kilograms, with optional thousands separators and unit. `1.200` is ambiguous and fails. */
const TYPED_WEIGHT_PATTERN = /^\s*(?:\d+|[1-9]\d{0,2}(?:[,'\s]\d{3})+)\s*(?:kg|кг)?\s*$/i;

const typedWeightSchema = type('string')
  .narrow(
    (input, context) =>
      TYPED_WEIGHT_PATTERN.test(input) || context.mustBe('a whole number of kilograms'),
  )
  .pipe((input) => Number(input.replace(/\D/g, '')));

/** Accepts a number or typed text such as `1,200`, and outputs kilograms. */
export const weightSchema = typedWeightSchema
  .or('number')
  .to(type('number.integer >= 1').atMost(MAX_WEIGHT_KG));
