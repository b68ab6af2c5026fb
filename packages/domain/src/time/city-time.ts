import { UTCDate } from '@date-fns/utc';
import { HOUR_MS } from './durations.ts';

/** Asia/Ulaanbaatar has no daylight saving time, so a fixed offset replaces `Intl`. */
const CITY_UTC_OFFSET_MS = 8 * HOUR_MS;

/**
 * Returns a date whose fields read as the wall clock in Ulaanbaatar at `instant`, in any device
 * time zone. Pass it to date-fns, and convert a result back with `fromCityTime`.
 */
export function toCityTime(instant: Date | string | number): UTCDate {
  return new UTCDate(new Date(instant).getTime() + CITY_UTC_OFFSET_MS);
}

export function fromCityTime(cityTime: UTCDate): Date {
  return new Date(cityTime.getTime() - CITY_UTC_OFFSET_MS);
}

/** Returns the calendar date in Ulaanbaatar as `YYYY-MM-DD`. */
export function getCityDate(instant: Date | string | number): string {
  return toCityTime(instant).toISOString().slice(0, 10);
}

/** Returns the instant at which `cityDate` (`YYYY-MM-DD`) starts in Ulaanbaatar. */
export function getCityDayStart(cityDate: string): Date {
  return fromCityTime(new UTCDate(cityDate));
}
