import { ApiError } from '../../api-error.ts';
import type { OrderRow } from '../../database/tables/order-tables.ts';
import type { UnitOfWork } from '../../unit-of-work.ts';
import { lockApprovedDriver } from '../drivers/driver-queries.ts';
import { assignDriver, isDriverBusy } from './assign-driver.ts';
import { closeOffer } from './close-offers.ts';
import { hasPendingOffer } from './offer-queries.ts';

async function assertPendingOffer(
  { db, now }: UnitOfWork,
  orderId: string,
  driverId: string,
): Promise<void> {
  if (!(await hasPendingOffer(db, { orderId, driverId }, now))) {
    throw new ApiError(
      'offer_unavailable',
      `driverId=${driverId} has no pending offer for orderId=${orderId}`,
    );
  }
}

export async function acceptOffer(
  unit: UnitOfWork,
  order: OrderRow,
  driverId: string,
): Promise<void> {
  await lockApprovedDriver(unit.db, driverId);
  await assertPendingOffer(unit, order.id, driverId);
  if (await isDriverBusy(unit.db, driverId)) {
    throw new ApiError('active_order_exists', `driverId=${driverId} has an active order`);
  }
  await assignDriver(unit, order, driverId);
}

export async function declineOffer(
  unit: UnitOfWork,
  order: OrderRow,
  driverId: string,
): Promise<void> {
  await assertPendingOffer(unit, order.id, driverId);
  await closeOffer(unit, { orderId: order.id, driverId }, 'declined');
}
