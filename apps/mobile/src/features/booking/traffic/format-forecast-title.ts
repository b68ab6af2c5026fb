import type { ForecastSlot, TrafficForecast } from '@mobility/domain';
import type { TFunction } from 'i18next';
import { formatTime } from '../../../i18n/format-dates.ts';
import { formatDuration } from '../../../i18n/format-units.ts';

/** Compares `selectedSlot` with leaving now, in one sentence. */
export function formatForecastTitle(
  t: TFunction,
  { slots, recommendedDepartureAt }: TrafficForecast,
  selectedSlot: ForecastSlot,
): string {
  const [currentSlot = selectedSlot] = slots;
  if (selectedSlot === currentSlot) {
    return recommendedDepartureAt
      ? t('booking.traffic.betterLater', { time: formatTime(recommendedDepartureAt) })
      : t('booking.traffic.goodTime');
  }

  const time = formatTime(selectedSlot.departureAt);
  const savedMinutes = currentSlot.durationMin - selectedSlot.durationMin;
  if (savedMinutes === 0) {
    return t('booking.traffic.sameTime', { time });
  }
  const duration = formatDuration(t, Math.abs(savedMinutes));
  return t(savedMinutes > 0 ? 'booking.traffic.saveTime' : 'booking.traffic.loseTime', {
    time,
    duration,
  });
}
