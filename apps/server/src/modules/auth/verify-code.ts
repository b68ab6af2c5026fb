import type { SignInResult, VerifyCodeRequest } from '@mobility/domain';
import { ApiError } from '../../api-error.ts';
import type { ServerContext } from '../../server-context.ts';
import { runInTransaction, type UnitOfWork } from '../../unit-of-work.ts';
import { getUser } from '../users/user-queries.ts';
import { hashSignInCode, hashWithSecret } from './hashing.ts';
import { createSession } from './sessions.ts';

const MAX_ATTEMPT_COUNT = 5;

/** Commits before the comparison, so that failed and parallel guesses all count. */
async function consumeAttempt({ db, clock }: ServerContext, phoneHash: string): Promise<void> {
  const signInCode = await db
    .updateTable('signInCodes')
    .set((eb) => ({ attemptCount: eb('attemptCount', '+', 1) }))
    .where('phoneHash', '=', phoneHash)
    .where('expiresAt', '>', clock.getTime())
    .returning('attemptCount')
    .executeTakeFirst();
  if (!signInCode) {
    throw new ApiError('code_expired', 'The phone number has no unexpired, unused code', {
      field: 'code',
    });
  }
  if (signInCode.attemptCount > MAX_ATTEMPT_COUNT) {
    throw new ApiError('too_many_attempts', `A code allows ${MAX_ATTEMPT_COUNT} attempts`, {
      field: 'code',
    });
  }
}

/** Returns the id of the account with `phone`, which it creates if there is none. */
async function upsertUser(
  { db, now }: UnitOfWork,
  phone: string,
  phoneHash: string,
): Promise<string> {
  await db
    .insertInto('phoneRecords')
    .values({ phoneHash })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const user = await db
    .insertInto('users')
    .values({ phone, phoneHash, createdAt: now })
    .onConflict((conflict) => conflict.column('phone').doUpdateSet({ phoneHash }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return user.id;
}

export async function verifyCode(
  context: ServerContext,
  { phone, code }: VerifyCodeRequest,
): Promise<SignInResult> {
  const { hashSecret } = context.config;
  const phoneHash = hashWithSecret(hashSecret, phone);
  await consumeAttempt(context, phoneHash);

  return runInTransaction(context, async (unit) => {
    const { numDeletedRows } = await unit.db
      .deleteFrom('signInCodes')
      .where('phoneHash', '=', phoneHash)
      .where('codeHash', '=', hashSignInCode(hashSecret, phone, code))
      .executeTakeFirst();
    if (numDeletedRows === 0n) {
      throw new ApiError('code_incorrect', 'The code does not match', { field: 'code' });
    }
    const userId = await upsertUser(unit, phone, phoneHash);
    return { token: await createSession(unit, userId), user: await getUser(unit.db, userId) };
  });
}
