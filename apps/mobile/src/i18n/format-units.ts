import { formatInteger } from '@mobility/domain';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import type { TFunction } from 'i18next';

const INTEGER_DISTANCE_FROM_KM = 100;

/** Returns `43 km` or `1,450 km`. */
export function formatIntegerDistance(t: TFunction, distanceKm: number): string {
  return t('common.units.kilometers', { value: formatInteger(Math.round(distanceKm)) });
}

/** Returns `4.3 km`, or `1,450 km` without the decimal from 100 km. */
export function formatDistance(t: TFunction, distanceKm: number): string {
  return distanceKm < INTEGER_DISTANCE_FROM_KM
    ? t('common.units.kilometers', { value: distanceKm.toFixed(1) })
    : formatIntegerDistance(t, distanceKm);
}

/** Returns `22 min`, `1 h 5 min` or `2 days 3 h`, and never less than `1 min`. */
export function formatDuration(t: TFunction, durationMin: number): string {
  const totalMinutes = Math.max(1, Math.round(durationMin));
  const days = Math.floor(totalMinutes / minutesInDay);
  const hours = Math.floor((totalMinutes % minutesInDay) / minutesInHour);
  const minutes = totalMinutes % minutesInHour;

  const parts = [
    days > 0 && t('common.units.days', { count: days }),
    hours > 0 && t('common.units.hours', { value: hours }),
    minutes > 0 && t('common.units.minutes', { value: minutes }),
  ];
  return parts.filter(Boolean).join(' ');
}

/** Returns `1,500 kg`. */
export function formatWeight(t: TFunction, weightKg: number): string {
  return t('common.units.kilograms', { value: formatInteger(Math.ceil(weightKg)) });
}
