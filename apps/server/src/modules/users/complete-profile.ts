import { type CompleteProfileRequest, SIGNUP_BONUS, type User } from '@mobility/domain';
import type { UserRow } from '../../database/tables/account-tables.ts';
import type { UnitOfWork } from '../../unit-of-work.ts';
import { addBonusTransaction } from '../wallet/bonus-ledger.ts';
import { getUser, lockCaller } from './user-queries.ts';

async function grantSignupBonusOnce(unit: UnitOfWork, user: UserRow): Promise<void> {
  const { numUpdatedRows } = await unit.db
    .updateTable('phoneRecords')
    .set({ signupBonusGranted: true })
    .where('phoneHash', '=', user.phoneHash)
    .where('signupBonusGranted', '=', false)
    .executeTakeFirst();
  if (numUpdatedRows === 0n) {
    return;
  }
  await unit.db
    .updateTable('users')
    .set({ signupBonusGranted: true })
    .where('id', '=', user.id)
    .execute();
  await addBonusTransaction(unit, { userId: user.id, amount: SIGNUP_BONUS, reason: 'signup' });
}

/** Saves the profile, records consent to the privacy notice and grants the signup bonus. */
export async function completeProfile(
  unit: UnitOfWork,
  userId: string,
  { name, language }: CompleteProfileRequest,
): Promise<User> {
  const user = await lockCaller(unit.db, userId);
  await unit.db
    .updateTable('users')
    .set({ name, language, consentedAt: user.consentedAt ?? unit.now })
    .where('id', '=', userId)
    .execute();
  await grantSignupBonusOnce(unit, user);
  return getUser(unit.db, userId);
}
