import { type DriverPosition, isPositionVisible, type LocationFix } from '@mobility/domain';
import { sql } from 'kysely';
import { ApiError } from '../../api-error.ts';
import type { Database } from '../../database/database.ts';
import { hasActiveOrder, IS_ORDER_ACTIVE } from '../drivers/driver-queries.ts';

/** A suspended driver reports until the end of the current order. */
export const CAN_REPORT_POSITIONS = sql<boolean>`(drivers.status = 'approved' OR ${hasActiveOrder(sql`drivers.user_id`)})`;

export interface PositionRow {
  lat: number;
  lng: number;
  heading: number | null;
  recordedAt: Date;
}

export function presentPosition({ lat, lng, heading, recordedAt }: PositionRow): LocationFix {
  return { lat, lng, heading: heading ?? undefined, recordedAt: recordedAt.toISOString() };
}

export async function canReportPositions(db: Database, userId: string): Promise<boolean> {
  const driver = await db
    .selectFrom('drivers')
    .select('userId')
    .where('userId', '=', userId)
    .where(CAN_REPORT_POSITIONS)
    .executeTakeFirst();
  return driver !== undefined;
}

export async function assertCanReportPositions(db: Database, userId: string): Promise<void> {
  if (!(await canReportPositions(db, userId))) {
    throw new ApiError('driver_not_approved', `userId=${userId} is not an approved driver`);
  }
}

export async function findDriverPosition(
  db: Database,
  driverId: string,
): Promise<LocationFix | null> {
  const position = await db
    .selectFrom('driverPositions')
    .selectAll()
    .where('driverId', '=', driverId)
    .executeTakeFirst();
  return position ? presentPosition(position) : null;
}

/** Returns the positions that `customerId` may see. */
export async function listDriverPositions(
  db: Database,
  customerId: string,
): Promise<DriverPosition[]> {
  const rows = await db
    .selectFrom('orders')
    .innerJoin('driverPositions', 'driverPositions.driverId', 'orders.driverId')
    .select(['id', 'state', 'selection', 'lat', 'lng', 'heading', 'recordedAt'])
    .where('customerId', '=', customerId)
    .where('endedAt', 'is', null)
    .where(IS_ORDER_ACTIVE)
    .execute();
  return rows
    .filter((row) => isPositionVisible(row.state, row.selection))
    .map((row) => ({ orderId: row.id, position: presentPosition(row) }));
}

export async function listTripFixes(db: Database, orderId: string): Promise<LocationFix[]> {
  const fixes = await db
    .selectFrom('tripFixes')
    .select(['lat', 'lng', 'recordedAt'])
    .where('orderId', '=', orderId)
    .orderBy('recordedAt')
    .execute();
  return fixes.map((fix) => ({ ...fix, recordedAt: fix.recordedAt.toISOString() }));
}
