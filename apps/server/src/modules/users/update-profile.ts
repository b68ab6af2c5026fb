import type { UpdateProfileRequest, User } from '@mobility/domain';
import type { UnitOfWork } from '../../unit-of-work.ts';
import { getUser, lockCaller } from './user-queries.ts';

export async function updateProfile(
  { db }: UnitOfWork,
  userId: string,
  changes: UpdateProfileRequest,
): Promise<User> {
  await lockCaller(db, userId);
  if (Object.keys(changes).length > 0) {
    await db.updateTable('users').set(changes).where('id', '=', userId).execute();
  }
  return getUser(db, userId);
}
