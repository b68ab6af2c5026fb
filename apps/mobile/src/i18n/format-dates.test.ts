import { createI18n } from './create-i18n.ts';
import { formatDate, formatDateTime, formatDayHeading, formatTime } from './format-dates.ts';

const NOW = '2027-01-08T17:42+08:00';

const english = createI18n('en');
const mongolian = createI18n('mn');

describe('formatTime', () => {
  it('uses the 24-hour clock of Ulaanbaatar', () => {
    expect(formatTime('2027-01-08T09:05Z')).toBe('17:05');
  });
});

describe('formatDate', () => {
  it('starts with the day in English', () => {
    expect(formatDate(english.t, NOW)).toBe('8 Jan 2027');
  });

  it('starts with the year in Mongolian', () => {
    expect(formatDate(mongolian.t, NOW)).toBe('2027 оны 1-р сарын 8');
  });
});

describe('formatDateTime', () => {
  it.each([
    ['2027-01-07T23:59+08:00', 'Yesterday, 23:59'],
    ['2027-01-08T00:00+08:00', 'Today, 00:00'],
    ['2027-01-09T00:00+08:00', 'Tomorrow, 00:00'],
    ['2027-01-16T10:00+08:00', 'Sat 16 Jan, 10:00'],
    ['2026-12-30T10:00+08:00', '30 Dec 2026, 10:00'],
  ])('formats %s as %s', (instant, expected) => {
    expect(formatDateTime(english.t, instant, NOW)).toBe(expected);
  });
});

describe('formatDayHeading', () => {
  it.each([
    ['2027-01-08T07:00+08:00', 'Today'],
    ['2027-01-06T07:00+08:00', 'Wednesday, 6 January'],
    ['2026-01-06T07:00+08:00', 'Tuesday, 6 Jan 2026'],
  ])('formats %s as %s', (instant, expected) => {
    expect(formatDayHeading(english.t, instant, NOW)).toBe(expected);
  });

  it('uses Mongolian names', () => {
    expect(formatDayHeading(mongolian.t, '2027-01-06T07:00+08:00', NOW)).toBe(
      'Лхагва, 1-р сарын 6',
    );
  });
});
