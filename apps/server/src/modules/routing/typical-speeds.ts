import { toCityTime } from '@mobility/domain';
import { isWeekend } from 'date-fns';
import type { Database } from '../../database/database.ts';
import type { CatalogTables, DayType } from '../../database/tables/catalog-tables.ts';

const CITY_MEAN_SPEED_KMH = 13;

/** Indexed by the hour in Ulaanbaatar. */
// prettier-ignore
const DEFAULT_SPEEDS_KMH: Record<DayType, number[]> = {
  weekday: [33, 35, 35, 35, 35, 33, 27, 14, 9, 10, 14, 15, 14, 13, 14, 14, 12, 9, 9, 12, 18, 24, 30, 32],
  weekend: [32, 34, 35, 35, 35, 35, 32, 28, 24, 20, 17, 15, 13, 13, 13, 13, 13, 14, 15, 17, 20, 25, 30, 32],
};

type MeasuredSpeed = CatalogTables['typicalSpeeds'];

export function listMeasuredSpeeds(db: Database): Promise<MeasuredSpeed[]> {
  return db.selectFrom('typicalSpeeds').selectAll().execute();
}

export function getTypicalSpeedKmh(measuredSpeeds: MeasuredSpeed[], instant: Date): number {
  const cityTime = toCityTime(instant);
  const dayType = isWeekend(cityTime) ? 'weekend' : 'weekday';
  const hour = cityTime.getHours();
  const measuredSpeed = measuredSpeeds.find(
    (speed) => speed.dayType === dayType && speed.hour === hour,
  );
  return measuredSpeed?.speedKmh ?? DEFAULT_SPEEDS_KMH[dayType][hour] ?? CITY_MEAN_SPEED_KMH;
}
