import { fromCityTime, toCityTime } from '@mobility/domain';
import { startOfHour } from 'date-fns/startOfHour';
import { subHours } from 'date-fns/subHours';
import { range } from 'es-toolkit';
import { sql } from 'kysely';
import type { ServerContext } from '../../server-context.ts';
import { getHourSlot } from './typical-speeds.ts';

const SAMPLED_HOUR_COUNT = 28 * 24;
const MAX_TRIPS_PER_SAMPLED_HOUR = 25;
const MIN_TRIPS_PER_SLOT = 20;

/** Excludes trips that rounding distorts, that leave the city or that were completed late. */
const IS_PLAUSIBLE_CITY_TRIP = sql<boolean>`
  distance_km BETWEEN 1 AND 30
  AND duration_min >= 3
  AND distance_km * 60 / nullif(duration_min, 0) BETWEEN 3 AND 70
`;

/**
 * Sets the speed of each hour slot in which enough trips started during the last four weeks. Other
 * slots keep their value. The sample per hour is limited, so the cost is independent of the number
 * of orders. Rows are written in key order, so that instances cannot deadlock.
 */
export async function recalculateTypicalSpeeds({ db, clock }: ServerContext): Promise<void> {
  const currentHourStart = fromCityTime(startOfHour(toCityTime(clock.getTime())));
  const hourStarts = range(SAMPLED_HOUR_COUNT).map((index) => subHours(currentHourStart, index));
  const slots = hourStarts.map(getHourSlot);
  await sql`
    INSERT INTO typical_speeds (day_type, hour, speed_kmh, trip_count)
    SELECT day_type, hour, sum(distance_km) * 60 / sum(duration_min), count(*)
    FROM unnest(
      ${hourStarts}::timestamptz[],
      ${slots.map((slot) => slot.dayType)}::text[],
      ${slots.map((slot) => slot.hour)}::integer[]
    ) AS hours (hour_start, day_type, hour)
    CROSS JOIN LATERAL (
      SELECT distance_km, duration_min
      FROM orders
      WHERE state = 'completed' AND service IN ('taxi', 'delivery') AND voided_at IS NULL
        AND started_at >= hour_start AND started_at < hour_start + interval '1 hour'
        AND ${IS_PLAUSIBLE_CITY_TRIP}
      ORDER BY started_at
      LIMIT ${MAX_TRIPS_PER_SAMPLED_HOUR}
    ) AS trips
    GROUP BY day_type, hour
    HAVING count(*) >= ${MIN_TRIPS_PER_SLOT}
    ORDER BY day_type, hour
    ON CONFLICT (day_type, hour) DO UPDATE
    SET speed_kmh = excluded.speed_kmh, trip_count = excluded.trip_count
  `.execute(db);
}
