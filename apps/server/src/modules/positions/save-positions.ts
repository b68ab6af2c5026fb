import { isPositionVisible, type LocationFix } from '@mobility/domain';
import { addHours } from 'date-fns/addHours';
import { sql } from 'kysely';
import { formatArrayLiteral } from '../../database/format-array-literal.ts';
import type { OrderRow } from '../../database/tables/order-tables.ts';
import type { ServerContext } from '../../server-context.ts';
import { IS_ORDER_ACTIVE } from '../drivers/driver-queries.ts';
import { CAN_REPORT_POSITIONS, type PositionRow, presentPosition } from './driver-positions.ts';
import { getGridCell } from './grid-cells.ts';

/** With one stored fix per second, this bounds a trace by the duration of its order. */
const MAX_TRACE_LEAD_HOURS = 1;

export interface DriverFix extends LocationFix {
  driverId: string;
}

interface MovedOrderRow
  extends PositionRow, Pick<OrderRow, 'id' | 'customerId' | 'state' | 'selection'> {
  driverId: string;
}

/**
 * In one statement, updates each driver's current position and extends the traces of active
 * orders. Then sends each new position to the order's customer, and returns the orders' drivers.
 *
 * Positions are written in id order, so that instances cannot deadlock. Only a newer fix
 * overwrites, and a time in the future counts as now so that it cannot block later fixes.
 */
export async function savePositions(
  { db, clock, eventBus }: ServerContext,
  driverFixes: DriverFix[],
): Promise<{ busyDriverIds: string[] }> {
  const formatColumn = (getValue: (fix: DriverFix) => number | string): string =>
    formatArrayLiteral(driverFixes.map(getValue));
  const traceEnd = addHours(clock.getTime(), MAX_TRACE_LEAD_HOURS);
  const { rows } = await sql<MovedOrderRow>`
    WITH fixes AS (
      SELECT * FROM unnest(
        ${formatColumn((fix) => fix.driverId)}::uuid[],
        ${formatColumn(getGridCell)}::bigint[],
        ${formatColumn((fix) => fix.lat)}::float8[],
        ${formatColumn((fix) => fix.lng)}::float8[],
        ${formatColumn((fix) => fix.heading ?? 'NULL')}::float8[],
        ${formatColumn((fix) => Date.parse(fix.recordedAt) / 1000)}::float8[]
      ) AS fix (driver_id, grid_cell, lat, lng, heading, epoch_seconds)
    ), traces AS (
      INSERT INTO trip_fixes (order_id, recorded_at, lat, lng)
      SELECT orders.id, to_timestamp(epoch_seconds), lat, lng
      FROM fixes JOIN orders USING (driver_id)
      WHERE ${IS_ORDER_ACTIVE} AND service <> 'rental'
        AND to_timestamp(epoch_seconds) BETWEEN accepted_at AND ${traceEnd}
      ORDER BY orders.id, epoch_seconds
      ON CONFLICT DO NOTHING
    ), positions AS (
      INSERT INTO driver_positions (driver_id, grid_cell, lat, lng, heading, recorded_at)
      SELECT DISTINCT ON (driver_id)
        driver_id, grid_cell, lat, lng, round(heading), least(to_timestamp(epoch_seconds), ${clock.getTime()})
      FROM fixes JOIN drivers ON drivers.user_id = driver_id
      WHERE ${CAN_REPORT_POSITIONS}
      ORDER BY driver_id, epoch_seconds DESC
      ON CONFLICT (driver_id) DO UPDATE
      SET (grid_cell, lat, lng, heading, recorded_at) =
        (excluded.grid_cell, excluded.lat, excluded.lng, excluded.heading, excluded.recorded_at)
      WHERE excluded.recorded_at >= driver_positions.recorded_at
      RETURNING *
    )
    SELECT orders.id, customer_id, driver_id, state, selection, lat, lng, heading, recorded_at
    FROM positions JOIN orders USING (driver_id)
    WHERE ${IS_ORDER_ACTIVE}
  `.execute(db);

  const visibleRows = rows.filter((row) => isPositionVisible(row.state, row.selection));
  eventBus.publish(
    visibleRows.map((row) => ({
      kind: 'event',
      userId: row.customerId,
      event: { type: 'driverPosition', orderId: row.id, position: presentPosition(row) },
    })),
  );
  return { busyDriverIds: rows.map((row) => row.driverId) };
}
