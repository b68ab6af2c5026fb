import { MINUTE_MS } from '@mobility/domain';
import { addMinutes } from 'date-fns/addMinutes';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { useServerTime } from '../../../state/use-server-time.ts';

export interface TripTiming {
  /** Without it, the trip starts as soon as a driver arrives. */
  departureAt?: string | null;
  pickupMinutes?: number;
  durationMin?: number;
}

/** Returns the wait or time at the pickup and the arrival time at the drop-off, where known. */
export function useStopTimes({ departureAt, pickupMinutes, durationMin }: TripTiming): {
  pickupTime?: string;
  dropoffTime?: string;
} {
  const { formatDuration, formatTime } = useFormatters();
  const now = useServerTime(MINUTE_MS);
  if (durationMin === undefined) {
    return {};
  }
  if (departureAt) {
    return {
      pickupTime: formatTime(departureAt),
      dropoffTime: formatTime(addMinutes(departureAt, durationMin)),
    };
  }
  if (pickupMinutes === undefined) {
    return {};
  }
  return {
    pickupTime: formatDuration(pickupMinutes),
    dropoffTime: formatTime(addMinutes(now, pickupMinutes + durationMin)),
  };
}
