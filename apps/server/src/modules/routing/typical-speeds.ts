import { HOUR_MS, toCityTime } from '@mobility/domain';
import { addHours } from 'date-fns/addHours';
import { isWeekend } from 'date-fns/isWeekend';
import { subMilliseconds } from 'date-fns/subMilliseconds';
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
type HourSlot = Pick<MeasuredSpeed, 'dayType' | 'hour'>;

export function listMeasuredSpeeds(db: Database): Promise<MeasuredSpeed[]> {
  return db.selectFrom('typicalSpeeds').selectAll().execute();
}

export function getHourSlot(instant: Date): HourSlot {
  const cityTime = toCityTime(instant);
  return { dayType: isWeekend(cityTime) ? 'weekend' : 'weekday', hour: cityTime.getHours() };
}

function getSlotSpeedKmh(measuredSpeeds: MeasuredSpeed[], { dayType, hour }: HourSlot): number {
  const measuredSpeed = measuredSpeeds.find(
    (speed) => speed.dayType === dayType && speed.hour === hour,
  );
  return measuredSpeed?.speedKmh ?? DEFAULT_SPEEDS_KMH[dayType][hour] ?? CITY_MEAN_SPEED_KMH;
}

/** A slot's speed applies at half past its hour. Between two such times it is interpolated. */
export function getTypicalSpeedKmh(measuredSpeeds: MeasuredSpeed[], departureAt: Date): number {
  const earlierTime = subMilliseconds(departureAt, HOUR_MS / 2);
  const earlierSpeedKmh = getSlotSpeedKmh(measuredSpeeds, getHourSlot(earlierTime));
  const laterSpeedKmh = getSlotSpeedKmh(measuredSpeeds, getHourSlot(addHours(earlierTime, 1)));
  const fraction = (earlierTime.getTime() % HOUR_MS) / HOUR_MS;
  return earlierSpeedKmh + (laterSpeedKmh - earlierSpeedKmh) * fraction;
}
