import { ApiError } from '../../api-error.ts';
import type { Database } from '../../database/database.ts';
import type { UnitOfWork } from '../../unit-of-work.ts';
import { lockCaller } from '../users/user-queries.ts';

export async function savePhoto(
  { db, now }: UnitOfWork,
  ownerId: string,
  jpeg: Buffer,
): Promise<{ id: string }> {
  await lockCaller(db, ownerId);
  return db
    .insertInto('photos')
    .values({ ownerId, jpeg, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
}

/** A user can read their own photos and the portrait of a driver who has one of their orders. */
export async function getPhoto(db: Database, viewerId: string, photoId: string): Promise<Buffer> {
  const photo = await db
    .selectFrom('photos')
    .select('jpeg')
    .where('id', '=', photoId)
    .where((eb) =>
      eb('ownerId', '=', viewerId).or(
        eb.exists(
          eb
            .selectFrom('orders')
            .innerJoin('drivers', 'drivers.userId', 'orders.driverId')
            .where('orders.customerId', '=', viewerId)
            .where('drivers.portraitPhotoId', '=', photoId),
        ),
      ),
    )
    .executeTakeFirst();
  if (!photo) {
    throw new ApiError('not_found', `photoId=${photoId} does not exist or is not accessible`);
  }
  return photo.jpeg;
}

export async function assertPhotoOwner(
  db: Database,
  ownerId: string,
  photoIdsByField: Record<string, string>,
): Promise<void> {
  const ownedPhotos = await db
    .selectFrom('photos')
    .select('id')
    .where('ownerId', '=', ownerId)
    .execute();
  for (const [field, photoId] of Object.entries(photoIdsByField)) {
    if (!ownedPhotos.some((photo) => photo.id === photoId)) {
      throw new ApiError(
        'validation_failed',
        `${field}=${photoId} is not a photo that the caller uploaded`,
        { field },
      );
    }
  }
}
