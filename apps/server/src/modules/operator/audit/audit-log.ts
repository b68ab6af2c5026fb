import type { Page } from '@mobility/domain';
import type { Database } from '../../../database/database.ts';
import { type PageRequest, presentLogEntry, queryPage } from '../../../database/pagination.ts';
import type { UnitOfWork } from '../../../unit-of-work.ts';

export const AUDIT_ACTIONS = [
  'closeSupportRequest',
  'completeOrder',
  'deleteCity',
  'deleteServiceType',
  'grantBonus',
  'importPlaces',
  'importStarterData',
  'importZones',
  'recordSettlement',
  'reviewDriver',
  'setCity',
  'setServiceType',
  'setSurge',
  'setTariff',
  'voidOrder',
] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];

export interface AuditFilter {
  action?: AuditAction;
  subjectId?: string;
}

export interface AuditEntry {
  id: string;
  action: string;
  subjectId: string | null;
  details: object;
  createdAt: string;
}

/**
 * `details` refers to people by id only. It may hold a free-text `reason` if `subjectId` is a user
 * or an order, because account deletion clears those entries.
 */
export async function addAuditEntry(
  { db, now }: UnitOfWork,
  action: AuditAction,
  subjectId: string | null,
  details: object,
): Promise<void> {
  await db
    .insertInto('auditEntries')
    .values({ action, subjectId, details, createdAt: now })
    .execute();
}

export function listAuditEntries(
  db: Database,
  filter: AuditFilter,
  page: PageRequest,
): Promise<Page<AuditEntry>> {
  const query = db
    .selectFrom('auditEntries')
    .selectAll()
    .where((eb) => eb.and(filter));
  return queryPage(query, page, presentLogEntry);
}
