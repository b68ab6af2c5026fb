import { getCityDate, MINUTE_MS } from '@mobility/domain';
import { useServerTime } from '../../../state/use-server-time.ts';

/** Returns `YYYY-MM-DD`. Screens request the current week by it, so that they share one cache entry. */
export function useCurrentCityDate(): string {
  return getCityDate(useServerTime(MINUTE_MS));
}
