import type { UserState } from '../../http/authentication.ts';
import type { UnitOfWork } from '../../unit-of-work.ts';

/** A session has one token, and a token belongs to the session that registered it last. */
export async function savePushToken(
  { db }: UnitOfWork,
  { userId, sessionId }: UserState,
  token: string,
): Promise<void> {
  await db
    .deleteFrom('pushTokens')
    .where('sessionId', '=', sessionId)
    .where('token', '<>', token)
    .execute();
  await db
    .insertInto('pushTokens')
    .values({ token, userId, sessionId })
    .onConflict((conflict) => conflict.column('token').doUpdateSet({ userId, sessionId }))
    .execute();
}
