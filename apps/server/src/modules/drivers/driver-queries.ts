import { ACTIVE_STATES, type Driver } from '@mobility/domain';
import { round } from 'es-toolkit';
import { type Expression, type RawBuilder, sql } from 'kysely';
import { ApiError } from '../../api-error.ts';
import type { Database } from '../../database/database.ts';
import type { DriverRow } from '../../database/tables/account-tables.ts';

/** The states are literals, so that the planner can use `orders_one_active_per_driver`. */
export const IS_ORDER_ACTIVE = sql<boolean>`orders.state IN (${sql.join(ACTIVE_STATES.map((state) => sql.lit(state)))})`;

export function hasActiveOrder(driverId: Expression<unknown>): RawBuilder<boolean> {
  return sql<boolean>`EXISTS (SELECT FROM orders WHERE orders.driver_id = ${driverId} AND ${IS_ORDER_ACTIVE})`;
}

export function calculateRating(ratingSum: number, ratingCount: number): number | null {
  return ratingCount === 0 ? null : round(ratingSum / ratingCount, 2);
}

export function presentDriver(driver: DriverRow): Driver {
  return {
    userId: driver.userId,
    status: driver.status,
    reason: driver.reason,
    licenceNo: driver.licenceNo,
    licencePhotoId: driver.licencePhotoId,
    portraitPhotoId: driver.portraitPhotoId,
    canDriveManual: driver.canDriveManual,
    vehicle: driver.vehicle,
    online: driver.online,
    rating: calculateRating(driver.ratingSum, driver.ratingCount),
    services: driver.services,
    classes: driver.classes,
    serviceTypeIds: driver.serviceTypeIds,
    submittedAt: driver.submittedAt.toISOString(),
  };
}

function findDriver(db: Database, userId: string): Promise<DriverRow | undefined> {
  return db.selectFrom('drivers').selectAll().where('userId', '=', userId).executeTakeFirst();
}

export async function getDriver(db: Database, userId: string): Promise<DriverRow> {
  const driver = await findDriver(db, userId);
  if (!driver) {
    throw new ApiError('not_found', `userId=${userId} has no driver registration`);
  }
  return driver;
}

/** Serializes a driver's assignments, claims and review. Lock an order before its driver. */
export function lockDriver(db: Database, userId: string): Promise<DriverRow | undefined> {
  return db
    .selectFrom('drivers')
    .selectAll()
    .where('userId', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

function requireApproval(userId: string, driver: DriverRow | undefined): DriverRow {
  if (driver?.status !== 'approved') {
    throw new ApiError(
      'driver_not_approved',
      `userId=${userId} has driver status=${driver?.status ?? 'unregistered'}`,
    );
  }
  return driver;
}

export async function getApprovedDriver(db: Database, userId: string): Promise<DriverRow> {
  return requireApproval(userId, await findDriver(db, userId));
}

export async function lockApprovedDriver(db: Database, userId: string): Promise<DriverRow> {
  return requireApproval(userId, await lockDriver(db, userId));
}
