import type { Driver, DriverStatus, RideClass, Service } from '@mobility/domain';
import type { UnitOfWork } from '../../unit-of-work.ts';
import { listCapabilities } from '../dispatch/capabilities.ts';
import { withdrawDriverOffers } from '../dispatch/close-offers.ts';
import { getDriver, lockDriver, presentDriver } from '../drivers/driver-queries.ts';

export interface DriverReview {
  status: DriverStatus;
  services: Service[];
  classes: RideClass[];
  serviceTypeIds: string[];
  reason: string | null;
}

export async function reviewDriver(
  unit: UnitOfWork,
  driverId: string,
  review: DriverReview,
): Promise<Driver> {
  await lockDriver(unit.db, driverId);
  const driver = await getDriver(unit.db, driverId);
  const isApproved = review.status === 'approved';
  const reviewedDriver = await unit.db
    .updateTable('drivers')
    .set({
      ...review,
      online: isApproved && driver.online,
      capabilities: isApproved ? listCapabilities({ ...driver, ...review }) : [],
    })
    .where('userId', '=', driverId)
    .returningAll()
    .executeTakeFirstOrThrow();

  unit.publish({
    kind: 'event',
    userId: driverId,
    event: { type: 'resourceChanged', resource: 'driver' },
  });
  unit.afterCommit((context) => withdrawDriverOffers(context, driverId));
  return presentDriver(reviewedDriver);
}
