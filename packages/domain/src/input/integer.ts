import { removeInvisibleMarks } from './text.ts';

const INTEGER_PATTERN = /^(?:\d+|[1-9]\d{0,2}(?:[,'’\s]\d{3})+)$/;

/**
 * Parses digits with optional thousands separators, after removing the match of `unitPattern`.
 * Returns null for any other text, including the ambiguous `1.200` and `0,500`.
 */
export function parseUnsignedInteger(input: string, unitPattern: RegExp): number | null {
  const text = removeInvisibleMarks(input).normalize('NFKC').trim().replace(unitPattern, '').trim();
  return INTEGER_PATTERN.test(text) ? Number(text.replace(/\D/g, '')) : null;
}
