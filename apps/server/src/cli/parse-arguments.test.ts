import { describe, expect, it } from 'vitest';
import { parseIdentifier, parseInteger } from './parse-arguments.ts';

describe('parseInteger', () => {
  it.each(['10000', '10,000', '10 000', '10,000₮', '+10 000 ₮'])('reads %s', (text) => {
    expect(parseInteger(text)).toBe(10_000);
  });

  it.each(['-1200', '−1,200₮'])('reads the negative amount %s', (text) => {
    expect(parseInteger(text)).toBe(-1200);
  });

  it.each(['10.000', '1,5', '0,500', '1e3', '10k', ''])('rejects "%s"', (text) => {
    expect(() => parseInteger(text)).toThrow('Expected a whole number');
  });
});

describe('parseIdentifier', () => {
  it.each(['', '..', 'a/b', 'a?b'])('rejects "%s", which is not one path segment', (text) => {
    expect(() => parseIdentifier(text)).toThrow('Expected Latin letters');
  });
});
