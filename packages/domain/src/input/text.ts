import { type Out, type Type, type } from 'arktype';

interface LengthLimits {
  minLength?: number;
  maxLength: number;
}

type NormalizedTextSchema = Type<(input: string) => Out<string>>;

/**
 * The soft hyphen, zero-width spaces and direction marks. The joiners are absent, because emoji and
 * the Mongolian script require them.
 */
const INVISIBLE_MARK_PATTERN = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;

/** Removes the marks that a contacts app or a web page adds to copied text. */
export function removeInvisibleMarks(text: string): string {
  return text.replace(INVISIBLE_MARK_PATTERN, '');
}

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

/** As `createTextSchema`, without invisible marks and with each run of white space as one space. */
export function createLineSchema(limits: LengthLimits): NormalizedTextSchema {
  return type('string').pipe(
    (text) => removeInvisibleMarks(text).replace(/\s+/g, ' '),
    createTextSchema(limits),
  );
}

/** Removes white space, dashes, dots, parentheses and the invisible marks of pasted text. */
export function removeSeparators(input: string): string {
  return input.normalize('NFKC').replace(/[\s().−\p{Dash_Punctuation}\p{Format}]/gu, '');
}
