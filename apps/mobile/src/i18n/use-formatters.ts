import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  formatDate,
  formatDateTime,
  formatDay,
  formatDayHeading,
  formatShortDate,
  formatShortMonth,
  formatShortWeekday,
  formatTime,
  formatWeekday,
  type Instant,
} from './format-dates.ts';
import {
  formatDistance,
  formatDuration,
  formatIntegerDistance,
  formatWeight,
} from './format-units.ts';

interface Formatters {
  formatDistance: (distanceKm: number) => string;
  formatIntegerDistance: (distanceKm: number) => string;
  formatDuration: (durationMin: number) => string;
  formatWeight: (weightKg: number) => string;
  formatTime: (instant: Instant) => string;
  formatWeekday: (instant: Instant) => string;
  formatShortWeekday: (instant: Instant) => string;
  formatShortMonth: (instant: Instant) => string;
  formatShortDate: (instant: Instant) => string;
  formatDate: (instant: Instant) => string;
  formatDay: (instant: Instant, now: Instant) => string;
  formatDateTime: (instant: Instant, now: Instant) => string;
  formatDayHeading: (instant: Instant, now: Instant) => string;
}

function createFormatters(t: TFunction): Formatters {
  return {
    formatDistance: (distanceKm) => formatDistance(t, distanceKm),
    formatIntegerDistance: (distanceKm) => formatIntegerDistance(t, distanceKm),
    formatDuration: (durationMin) => formatDuration(t, durationMin),
    formatWeight: (weightKg) => formatWeight(t, weightKg),
    formatTime,
    formatWeekday: (instant) => formatWeekday(t, instant),
    formatShortWeekday: (instant) => formatShortWeekday(t, instant),
    formatShortMonth: (instant) => formatShortMonth(t, instant),
    formatShortDate: (instant) => formatShortDate(t, instant),
    formatDate: (instant) => formatDate(t, instant),
    formatDay: (instant, now) => formatDay(t, instant, now),
    formatDateTime: (instant, now) => formatDateTime(t, instant, now),
    formatDayHeading: (instant, now) => formatDayHeading(t, instant, now),
  };
}

/** Returns the unit and date formatters, bound to the current language. */
export function useFormatters(): Formatters {
  const { t } = useTranslation();
  return useMemo(() => createFormatters(t), [t]);
}
