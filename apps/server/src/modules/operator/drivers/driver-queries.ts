import type { Driver, DriverStatus, Page } from '@mobility/domain';
import { type SelectQueryBuilder, sql } from 'kysely';
import { ApiError } from '../../../api-error.ts';
import type { Database, Tables } from '../../../database/database.ts';
import { type PageRequest, queryPage } from '../../../database/pagination.ts';
import type { DriverRow } from '../../../database/tables/account-tables.ts';
import { getDriver, presentDriver } from '../../drivers/driver-queries.ts';
import { getPhoto } from '../../photos/photo-queries.ts';
import type { PhotoKind } from './photo-kinds.ts';

export interface DriverFilter {
  status?: DriverStatus;
  phone?: string;
}

interface AccountFields {
  name: string;
  phone: string | null;
  /** Negative when the driver owes the operator. */
  owedAmount: number;
}

export type DriverDetails = Driver & AccountFields;

const OWED_AMOUNT_COLUMN = sql<number>`(
  SELECT coalesce(sum(amount), 0) FROM driver_ledger_entries WHERE driver_id = drivers.user_id
)`.as('owedAmount');

function selectDriverDetails(
  db: Database,
): SelectQueryBuilder<Tables, 'drivers' | 'users', DriverRow & AccountFields> {
  return db
    .selectFrom('drivers')
    .innerJoin('users', 'users.id', 'drivers.userId')
    .selectAll('drivers')
    .select(['name', 'phone', OWED_AMOUNT_COLUMN]);
}

function presentDriverDetails(row: DriverRow & AccountFields): DriverDetails {
  return { ...presentDriver(row), name: row.name, phone: row.phone, owedAmount: row.owedAmount };
}

export function listDrivers(
  db: Database,
  filter: DriverFilter,
  page: PageRequest,
): Promise<Page<DriverDetails>> {
  const query = selectDriverDetails(db).where((eb) => eb.and(filter));
  return queryPage(query, page, presentDriverDetails);
}

export async function getDriverDetails(db: Database, driverId: string): Promise<DriverDetails> {
  const row = await selectDriverDetails(db).where('userId', '=', driverId).executeTakeFirst();
  if (!row) {
    throw new ApiError('not_found', `userId=${driverId} has no driver registration`);
  }
  return presentDriverDetails(row);
}

export async function getDriverPhoto(
  db: Database,
  driverId: string,
  kind: PhotoKind,
): Promise<Buffer> {
  const driver = await getDriver(db, driverId);
  const photoIds: Record<PhotoKind, string> = {
    licence: driver.licencePhotoId,
    portrait: driver.portraitPhotoId,
    vehicle: driver.vehicle.photoId,
  };
  return getPhoto(db, driverId, photoIds[kind]);
}
