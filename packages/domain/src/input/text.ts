import { type Out, type Type, type } from 'arktype';

interface LengthLimits {
  minLength?: number;
  maxLength: number;
}

type NormalizedTextSchema = Type<(input: string) => Out<string>>;

/** PostgreSQL stores neither NUL nor an unpaired surrogate. */
const storableTextSchema = type('string').narrow(
  (text, context) =>
    !/[\0\p{Surrogate}]/u.test(text) ||
    context.reject({ expected: 'text without NUL or unpaired surrogate characters', actual: '' }),
);

/** Free text: trimmed and NFC-normalized, with its line breaks. */
export function createTextSchema({ minLength = 0, maxLength }: LengthLimits): NormalizedTextSchema {
  return storableTextSchema.pipe(
    (text) => text.normalize('NFC').trim(),
    type.string.atLeastLength(minLength).atMostLength(maxLength),
  );
}

/** One line of text: as `createTextSchema`, with each run of white space reduced to one space. */
export function createLineSchema(limits: LengthLimits): NormalizedTextSchema {
  return type('string').pipe((text) => text.replace(/\s+/g, ' '), createTextSchema(limits));
}

/** Removes white space, dashes, dots, parentheses and the invisible marks of pasted text. */
export function removeSeparators(input: string): string {
  return input.normalize('NFKC').replace(/[\s().\p{Dash_Punctuation}\p{Format}]/gu, '');
}
