import type { Page } from '@mobility/domain';
import { omit } from 'es-toolkit';
import { ApiError } from '../../../api-error.ts';
import type { Database } from '../../../database/database.ts';
import { type PageRequest, queryPage } from '../../../database/pagination.ts';
import type { UnitOfWork } from '../../../unit-of-work.ts';
import { addAuditEntry } from '../audit/audit-log.ts';

export interface SupportFilter {
  status: 'open' | 'closed';
}

export interface SupportRequestDetails {
  id: string;
  /** Null for a request about the account. */
  orderId: string | null;
  userId: string;
  name: string;
  phone: string | null;
  topic: string;
  message: string;
  createdAt: string;
  closedAt: string | null;
}

export interface ClosedSupportRequest {
  id: string;
  closedAt: string;
}

export function listSupportRequests(
  db: Database,
  { status }: SupportFilter,
  page: PageRequest,
): Promise<Page<SupportRequestDetails>> {
  const query = db
    .selectFrom('supportRequests')
    .innerJoin('users', 'users.id', 'supportRequests.userId')
    .selectAll('supportRequests')
    .select(['name', 'phone'])
    .where('closedAt', status === 'open' ? 'is' : 'is not', null);
  return queryPage(query, page, (row) => ({
    ...omit(row, ['sequence']),
    createdAt: row.createdAt.toISOString(),
    closedAt: row.closedAt?.toISOString() ?? null,
  }));
}

/** A second call changes nothing. */
export async function closeSupportRequest(
  unit: UnitOfWork,
  id: string,
): Promise<ClosedSupportRequest> {
  const request = await unit.db
    .selectFrom('supportRequests')
    .select(['orderId', 'closedAt'])
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(
      () => new ApiError('not_found', `supportRequestId=${id} does not exist`),
    );
  if (request.closedAt) {
    return { id, closedAt: request.closedAt.toISOString() };
  }

  await unit.db
    .updateTable('supportRequests')
    .set({ closedAt: unit.now })
    .where('id', '=', id)
    .execute();
  await addAuditEntry(unit, 'closeSupportRequest', request.orderId, { supportRequestId: id });
  return { id, closedAt: unit.now.toISOString() };
}
