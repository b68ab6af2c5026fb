import { format } from 'date-fns/format';
import { setHours } from 'date-fns/setHours';
import { describe, expect, it } from 'vitest';
import { fromCityTime, getCityDate, getCityDayStart, toCityTime } from './city-time.ts';

describe('city time', () => {
  it.each([
    ['winter', '2027-01-11T04:30:00Z'],
    ['summer', '2027-07-11T04:30:00Z'],
  ])('is 8 hours ahead of UTC in %s', (_, instant) => {
    expect(format(toCityTime(instant), 'HH:mm')).toBe('12:30');
  });

  it('converts a changed wall-clock time back to an instant', () => {
    const cityTime = setHours(toCityTime('2027-01-11T04:00:00Z'), 7);

    expect(fromCityTime(cityTime).toISOString()).toBe('2027-01-10T23:00:00.000Z');
  });

  it.each([
    ['2026-12-31T15:59:59.999Z', '2026-12-31'],
    ['2026-12-31T16:00:00.000Z', '2027-01-01'],
  ])('assigns %s to the date %s', (instant, expectedDate) => {
    expect(getCityDate(instant)).toBe(expectedDate);
  });

  it('starts a day at 16:00 UTC of the previous date', () => {
    expect(getCityDayStart('2027-01-11').toISOString()).toBe('2027-01-10T16:00:00.000Z');
  });
});
