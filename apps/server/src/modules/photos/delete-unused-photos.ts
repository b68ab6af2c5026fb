import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';
import type { ServerContext } from '../../server-context.ts';

const UNUSED_RETENTION_HOURS = 24;

/** Deletes the photos of abandoned and replaced driver registrations. */
export async function deleteUnusedPhotos({ db, clock }: ServerContext): Promise<void> {
  const isReferenced = sql<boolean>`EXISTS (
    SELECT FROM drivers
    WHERE user_id = photos.owner_id
      AND photos.id IN (licence_photo_id, portrait_photo_id, (vehicle ->> 'photoId')::uuid)
  )`;
  await db
    .deleteFrom('photos')
    .where('createdAt', '<=', subHours(clock.getTime(), UNUSED_RETENTION_HOURS))
    .where((eb) => eb.not(isReferenced))
    .execute();
}
