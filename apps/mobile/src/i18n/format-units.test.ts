import { createI18n } from './create-i18n.ts';
import {
  formatDistance,
  formatDuration,
  formatIntegerDistance,
  formatWeight,
} from './format-units.ts';

const english = createI18n('en');
const mongolian = createI18n('mn');

describe('formatDistance', () => {
  it.each([
    [0.94, '0.9 km'],
    [3, '3.0 km'],
    [1450.4, '1,450 km'],
  ])('formats distanceKm=%d as %s', (distanceKm, expected) => {
    expect(formatDistance(english.t, distanceKm)).toBe(expected);
  });
});

describe('formatIntegerDistance', () => {
  it('omits the decimal below 100 km', () => {
    expect(formatIntegerDistance(english.t, 43)).toBe('43 km');
  });
});

describe('formatDuration', () => {
  it.each([
    [0.2, '1 min'],
    [59.6, '1 h'],
    [65, '1 h 5 min'],
    [1440, '1 day'],
    [3060, '2 days 3 h'],
  ])('formats durationMin=%d as %s', (durationMin, expected) => {
    expect(formatDuration(english.t, durationMin)).toBe(expected);
  });

  it('uses Mongolian units', () => {
    expect(formatDuration(mongolian.t, 3065)).toBe('2\u00A0хоног 3\u00A0цаг 5\u00A0мин');
  });
});

describe('formatWeight', () => {
  it('groups thousands', () => {
    expect(formatWeight(english.t, 1500)).toBe('1,500 kg');
  });
});
