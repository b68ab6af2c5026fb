import { toCityTime } from '@mobility/domain';
import type { Day, Month } from 'date-fns';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import type { TFunction } from 'i18next';

/** A Date, an ISO 8601 string or epoch milliseconds. It is formatted in Ulaanbaatar time. */
export type Instant = Date | string | number;

const WEEKDAY_KEYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;
const MONTH_KEYS = [
  'jan',
  'feb',
  'mar',
  'apr',
  'may',
  'jun',
  'jul',
  'aug',
  'sep',
  'oct',
  'nov',
  'dec',
] as const;

function getWeekdayKey(instant: Instant): (typeof WEEKDAY_KEYS)[Day] {
  return WEEKDAY_KEYS[toCityTime(instant).getDay() as Day];
}

function getMonthKey(instant: Instant): (typeof MONTH_KEYS)[Month] {
  return MONTH_KEYS[toCityTime(instant).getMonth() as Month];
}

function findRelativeDayName(t: TFunction, instant: Instant, now: Instant): string | null {
  switch (differenceInCalendarDays(toCityTime(instant), toCityTime(now))) {
    case -1:
      return t('calendar.yesterday');
    case 0:
      return t('calendar.today');
    case 1:
      return t('calendar.tomorrow');
    default:
      return null;
  }
}

function isEarlierYear(instant: Instant, now: Instant): boolean {
  return toCityTime(instant).getFullYear() < toCityTime(now).getFullYear();
}

/** Returns `09:12`. */
export function formatTime(instant: Instant): string {
  return lightFormat(toCityTime(instant), 'HH:mm');
}

/** Returns `Friday`. */
export function formatWeekday(t: TFunction, instant: Instant): string {
  return t(`calendar.weekdays.${getWeekdayKey(instant)}`);
}

/** Returns `Fri`. */
export function formatShortWeekday(t: TFunction, instant: Instant): string {
  return t(`calendar.shortWeekdays.${getWeekdayKey(instant)}`);
}

/** Returns `Jan`. */
export function formatShortMonth(t: TFunction, instant: Instant): string {
  return t(`calendar.shortMonths.${getMonthKey(instant)}`);
}

/** Returns `8 Jan`. */
export function formatShortDate(t: TFunction, instant: Instant): string {
  return t('calendar.monthDay', {
    day: toCityTime(instant).getDate(),
    month: formatShortMonth(t, instant),
  });
}

/** Returns `8 Jan 2027`. */
export function formatDate(t: TFunction, instant: Instant): string {
  const cityTime = toCityTime(instant);
  return t('calendar.fullDate', {
    day: cityTime.getDate(),
    month: formatShortMonth(t, instant),
    year: cityTime.getFullYear(),
  });
}

/** Returns `Today`, `Sat 16 Jan`, or `16 Jan 2026` for an earlier year. */
export function formatDay(t: TFunction, instant: Instant, now: Instant): string {
  const absoluteDay = isEarlierYear(instant, now)
    ? formatDate(t, instant)
    : `${formatShortWeekday(t, instant)} ${formatShortDate(t, instant)}`;
  return findRelativeDayName(t, instant, now) ?? absoluteDay;
}

/** Returns `Today, 09:12` or `Sat 16 Jan, 10:00`. */
export function formatDateTime(t: TFunction, instant: Instant, now: Instant): string {
  return `${formatDay(t, instant, now)}, ${formatTime(instant)}`;
}

/** Returns `Today`, `Wednesday, 6 January`, or `Tuesday, 6 Jan 2026` for an earlier year. */
export function formatDayHeading(t: TFunction, instant: Instant, now: Instant): string {
  const date = isEarlierYear(instant, now)
    ? formatDate(t, instant)
    : t('calendar.monthDay', {
        day: toCityTime(instant).getDate(),
        month: t(`calendar.months.${getMonthKey(instant)}`),
      });
  return findRelativeDayName(t, instant, now) ?? `${formatWeekday(t, instant)}, ${date}`;
}
