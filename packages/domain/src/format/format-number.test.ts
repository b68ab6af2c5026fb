import { describe, expect, it } from 'vitest';
import {
  formatCountdown,
  formatFareRange,
  formatMoney,
  formatSignedMoney,
} from './format-number.ts';

describe('formatMoney', () => {
  it.each([
    [0, '0₮'],
    [999, '999₮'],
    [10_000, '10,000₮'],
    [4_500_000, '4,500,000₮'],
    [-100_000, '−100,000₮'],
  ])('formats %i as %s', (amount, expectedText) => {
    expect(formatMoney(amount)).toBe(expectedText);
  });
});

describe('formatSignedMoney', () => {
  it.each([
    [150, '+150₮'],
    [0, '0₮'],
    [-7500, '−7,500₮'],
  ])('formats %i as %s', (amount, expectedText) => {
    expect(formatSignedMoney(amount)).toBe(expectedText);
  });
});

describe('formatFareRange', () => {
  it('joins different bounds with an en dash', () => {
    expect(formatFareRange({ estimateMin: 10_100, estimateMax: 12_400 })).toBe('10,100–12,400₮');
  });

  it('returns one amount for equal bounds', () => {
    expect(formatFareRange({ estimateMin: 60_000, estimateMax: 60_000 })).toBe('60,000₮');
  });
});

describe('formatCountdown', () => {
  it.each([
    [90_000, '1:30'],
    [59_001, '1:00'],
    [1, '0:01'],
    [-5000, '0:00'],
  ])('formats %i ms as %s', (remainingMs, expectedText) => {
    expect(formatCountdown(remainingMs)).toBe(expectedText);
  });
});
