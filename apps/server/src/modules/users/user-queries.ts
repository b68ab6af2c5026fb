import type { User } from '@mobility/domain';
import { ApiError } from '../../api-error.ts';
import type { Database } from '../../database/database.ts';
import type { UserRow } from '../../database/tables/account-tables.ts';

export async function getUser(db: Database, userId: string): Promise<User> {
  const user = await db
    .selectFrom('users')
    .leftJoin('drivers', 'drivers.userId', 'users.id')
    .selectAll('users')
    .select('drivers.status as driverStatus')
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
  return {
    id: user.id,
    phone: user.phone ?? '',
    name: user.name,
    email: user.email,
    language: user.language,
    role: user.driverStatus ? 'driver' : 'customer',
    bonusBalance: user.bonusBalance,
    defaultPayment: user.defaultPayment,
    notificationsEnabled: user.notificationsEnabled,
    isProfileComplete: user.consentedAt !== null,
    signupBonusGranted: user.signupBonusGranted,
    createdAt: user.createdAt.toISOString(),
  };
}

/** Serializes changes to the user's balance and fees. Lock an order before its users. */
export function lockUser(db: Database, userId: string): Promise<UserRow> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

/** Locks the caller's row, and rejects if a concurrent request has deleted the account. */
export async function lockCaller(db: Database, userId: string): Promise<UserRow> {
  const user = await lockUser(db, userId);
  if (user.deletedAt) {
    throw new ApiError('unauthenticated', `The account userId=${userId} is deleted`);
  }
  return user;
}

export function assertProfileComplete(user: UserRow): void {
  if (!user.consentedAt) {
    throw new ApiError(
      'profile_incomplete',
      `userId=${user.id} must call POST /profile/complete first`,
    );
  }
}
