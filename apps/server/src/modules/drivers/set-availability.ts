import type { Driver } from '@mobility/domain';
import type { UnitOfWork } from '../../unit-of-work.ts';
import { withdrawDriverOffers } from '../dispatch/close-offers.ts';
import { getDriver, lockApprovedDriver, presentDriver } from './driver-queries.ts';

export async function setAvailability(
  unit: UnitOfWork,
  driverId: string,
  online: boolean,
): Promise<Driver> {
  if (online) {
    await lockApprovedDriver(unit.db, driverId);
  } else {
    unit.afterCommit((context) => withdrawDriverOffers(context, driverId));
  }
  await unit.db.updateTable('drivers').set({ online }).where('userId', '=', driverId).execute();
  return presentDriver(await getDriver(unit.db, driverId));
}
