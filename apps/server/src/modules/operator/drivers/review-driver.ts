import type { Driver, DriverStatus } from '@mobility/domain';
import { difference, pick } from 'es-toolkit';
import { ApiError } from '../../../api-error.ts';
import type { Database } from '../../../database/database.ts';
import type { UnitOfWork } from '../../../unit-of-work.ts';
import { listServiceTypeIds } from '../../catalog/catalog-queries.ts';
import { listCapabilities } from '../../dispatch/capabilities.ts';
import { withdrawDriverOffers } from '../../dispatch/close-offers.ts';
import { getDriver, lockDriver, presentDriver } from '../../drivers/driver-queries.ts';
import { publishResourceChange } from '../../notifications/publish-resource-change.ts';
import { addAuditEntry } from '../audit/audit-log.ts';
import { releaseClaimedJobs } from './release-claimed-jobs.ts';
import { notifyDriverStatus } from './review-notifications.ts';

type Approval = Pick<Driver, 'services' | 'classes' | 'serviceTypeIds'>;

/** An omitted list keeps its value, so that a suspension can be lifted with `status` alone. */
export interface DriverReview extends Partial<Approval> {
  status: DriverStatus;
  reason?: string;
}

function assertApprovalComplete({ services, classes }: Approval): void {
  if (services.length === 0) {
    throw new ApiError('validation_failed', 'services must not be empty for status=approved', {
      field: 'services',
    });
  }
  if (services.includes('taxi') && classes.length === 0) {
    throw new ApiError('validation_failed', 'classes must not be empty for service=taxi', {
      field: 'classes',
    });
  }
}

async function assertServiceTypesExist(db: Database, serviceTypeIds: string[]): Promise<void> {
  const unknownIds = difference(serviceTypeIds, await listServiceTypeIds(db));
  if (unknownIds.length > 0) {
    const message = `serviceTypeIds has ids that are not in the catalog: ${unknownIds.join(', ')}`;
    throw new ApiError('validation_failed', message, { field: 'serviceTypeIds' });
  }
}

/** A driver who is not approved loses offers and claimed jobs, and keeps the active order. */
export async function reviewDriver(
  unit: UnitOfWork,
  driverId: string,
  { status, reason, ...approvalChanges }: DriverReview,
): Promise<Driver> {
  await lockDriver(unit.db, driverId);
  const driver = await getDriver(unit.db, driverId);
  const approval = {
    ...pick(driver, ['services', 'classes', 'serviceTypeIds']),
    ...approvalChanges,
  };
  const isApproved = status === 'approved';
  if (isApproved) {
    assertApprovalComplete(approval);
  }
  await assertServiceTypesExist(unit.db, approvalChanges.serviceTypeIds ?? []);

  const reviewedDriver = await unit.db
    .updateTable('drivers')
    .set({
      status,
      reason: reason ?? null,
      ...approval,
      online: isApproved && driver.online,
      capabilities: isApproved ? listCapabilities({ ...driver, ...approval }) : [],
    })
    .where('userId', '=', driverId)
    .returningAll()
    .executeTakeFirstOrThrow();
  await addAuditEntry(unit, 'reviewDriver', driverId, { status, ...approval, reason });

  publishResourceChange(unit, driverId, 'driver');
  if (status !== driver.status) {
    notifyDriverStatus(unit, driverId, status);
  }
  unit.afterCommit((context) => withdrawDriverOffers(context, driverId));
  if (!isApproved) {
    unit.afterCommit((context) => releaseClaimedJobs(context, driverId));
  }
  return presentDriver(reviewedDriver);
}
