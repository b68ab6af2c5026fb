import { describe, expect, it } from 'vitest';
import { formatPage, formatTable, formatTime } from './format-output.ts';

describe('formatTable', () => {
  it('wraps a word that is wider than its column', () => {
    expect(formatTable([`${'a'.repeat(70)}END`], { Text: String })).toContain('aaaaaaaaaaEND');
  });
});

describe('formatPage', () => {
  it('ends with the option for the next page', () => {
    expect(formatPage({ items: ['a'], nextCursor: '42' }, { Text: String })).toMatch(
      /--cursor 42$/,
    );
  });
});

describe('formatTime', () => {
  it('uses Ulaanbaatar time', () => {
    expect(formatTime('2027-01-08T16:30:00Z')).toBe('2027-01-09 00:30');
  });
});
