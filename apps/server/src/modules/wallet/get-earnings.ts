import { type Earnings, fromCityTime, getCityDate, toCityTime } from '@mobility/domain';
import { addDays } from 'date-fns/addDays';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { groupBy, range, sumBy } from 'es-toolkit';
import type { NotNull } from 'kysely';
import type { Database } from '../../database/database.ts';
import { getOwedAmount } from './driver-ledger.ts';

const DAYS_PER_WEEK = 7;

/** Returns the earnings of the Ulaanbaatar week, Monday to Sunday, that contains `instant`. */
export async function getEarnings(
  db: Database,
  driverId: string,
  instant: Date,
): Promise<Earnings> {
  const monday = startOfISOWeek(toCityTime(instant));
  const getDayStart = (dayIndex: number): Date => fromCityTime(addDays(monday, dayIndex));
  const orders = await db
    .selectFrom('orders')
    .select(['state', 'finalFare', 'cancelFee', 'endedAt'])
    .where('driverId', '=', driverId)
    .where('endedAt', '>=', getDayStart(0))
    .where('endedAt', '<', getDayStart(DAYS_PER_WEEK))
    .where('voidedAt', 'is', null)
    .$narrowType<{ endedAt: NotNull }>()
    .execute();

  const ordersByDate = groupBy(orders, (order) => getCityDate(order.endedAt));
  const days = range(DAYS_PER_WEEK).map((dayIndex) => {
    const date = getCityDate(getDayStart(dayIndex));
    const dayOrders = ordersByDate[date] ?? [];
    return {
      date,
      amount: sumBy(dayOrders, (order) => order.finalFare ?? order.cancelFee),
      tripCount: dayOrders.filter((order) => order.state === 'completed').length,
    };
  });
  return { days, owedAmount: await getOwedAmount(db, driverId) };
}
