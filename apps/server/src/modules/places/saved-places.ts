import { MAX_SAVED_PLACE_COUNT, type SavedPlace } from '@mobility/domain';
import { sql } from 'kysely';
import { ApiError } from '../../api-error.ts';
import type { Database } from '../../database/database.ts';
import type { UnitOfWork } from '../../unit-of-work.ts';
import { lockCaller } from '../users/user-queries.ts';

/** Returns home, work, and then the other places in the order of their creation. */
export function listSavedPlaces(db: Database, userId: string): Promise<SavedPlace[]> {
  return db
    .selectFrom('savedPlaces')
    .select(['id', 'kind', 'name', 'address'])
    .where('userId', '=', userId)
    .orderBy(sql`array_position(ARRAY['home', 'work', 'other'], kind)`)
    .orderBy('sequence')
    .execute();
}

export async function deleteSavedPlace(
  { db }: UnitOfWork,
  userId: string,
  id: string,
): Promise<void> {
  await db
    .deleteFrom('savedPlaces')
    .where((eb) => eb.and({ userId, id }))
    .execute();
}

export async function savePlace(
  { db }: UnitOfWork,
  userId: string,
  { id, ...fields }: SavedPlace,
): Promise<SavedPlace> {
  // Lock the user so that concurrent saves cannot exceed the count limit.
  await lockCaller(db, userId);
  if (fields.kind !== 'other') {
    await db
      .deleteFrom('savedPlaces')
      .where((eb) => eb.and({ userId, kind: fields.kind }))
      .execute();
  }
  const otherPlaces = (await listSavedPlaces(db, userId)).filter((place) => place.id !== id);
  if (otherPlaces.length >= MAX_SAVED_PLACE_COUNT) {
    throw new ApiError(
      'validation_failed',
      `userId=${userId} has the maximum of ${MAX_SAVED_PLACE_COUNT} saved places`,
    );
  }
  await db
    .insertInto('savedPlaces')
    .values({ userId, id, ...fields })
    .onConflict((conflict) => conflict.columns(['userId', 'id']).doUpdateSet(fields))
    .execute();
  return { id, ...fields };
}
