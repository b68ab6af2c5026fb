import type { Driver, DriverRegistrationRequest } from '@mobility/domain';
import { ApiError } from '../../api-error.ts';
import type { UnitOfWork } from '../../unit-of-work.ts';
import { enqueueOperatorMail } from '../notifications/mail-outbox.ts';
import { assertPhotoOwner } from '../photos/photo-queries.ts';
import { assertProfileComplete, lockCaller } from '../users/user-queries.ts';
import { presentDriver } from './driver-queries.ts';

/** Submits a registration for review. It replaces a pending or rejected one. */
export async function registerDriver(
  unit: UnitOfWork,
  userId: string,
  request: DriverRegistrationRequest,
): Promise<Driver> {
  const { licenceNo, licencePhotoId, portraitPhotoId, vehicle, canDriveManual = false } = request;
  assertProfileComplete(await lockCaller(unit.db, userId));
  await assertPhotoOwner(unit.db, userId, {
    licencePhotoId,
    portraitPhotoId,
    'vehicle.photoId': vehicle.photoId,
  });

  const registration = {
    status: 'pending',
    reason: null,
    licenceNo,
    licencePhotoId,
    portraitPhotoId,
    canDriveManual,
    vehicle,
    submittedAt: unit.now,
  } as const;
  const driver = await unit.db
    .insertInto('drivers')
    .values({ userId, ...registration })
    .onConflict((conflict) =>
      conflict
        .column('userId')
        .doUpdateSet(registration)
        .where('drivers.status', 'in', ['pending', 'rejected']),
    )
    .returningAll()
    .executeTakeFirst();
  if (!driver) {
    throw new ApiError(
      'driver_already_registered',
      `userId=${userId} is an approved or suspended driver`,
    );
  }

  await enqueueOperatorMail(unit, userId, {
    subject: 'A driver registration awaits review',
    text: `Driver ${userId} submitted a registration with the vehicle category ${vehicle.category}.`,
  });
  return presentDriver(driver);
}
