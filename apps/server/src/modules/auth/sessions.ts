import { randomBytes } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { sql } from 'kysely';
import { ApiError } from '../../api-error.ts';
import { formatArrayLiteral } from '../../database/format-array-literal.ts';
import type { ServerContext } from '../../server-context.ts';
import type { UnitOfWork } from '../../unit-of-work.ts';
import { hashToken } from './hashing.ts';

const TOKEN_BYTES = 32;
const SESSION_TTL_DAYS = 90;

export interface Session {
  id: string;
  userId: string;
}

/** Returns the token. Only its hash is stored. */
export async function createSession({ db, now }: UnitOfWork, userId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId, expiresAt: addDays(now, SESSION_TTL_DAYS) })
    .execute();
  return token;
}

/** Extends the session at most once a day, so that it expires only after a period without use. */
export async function findSession(
  { db, clock }: ServerContext,
  token: string,
): Promise<Session | undefined> {
  const now = clock.getTime();
  const session = await db
    .selectFrom('sessions')
    .select(['id', 'userId', 'expiresAt'])
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', now)
    .executeTakeFirst();

  if (session && session.expiresAt < addDays(now, SESSION_TTL_DAYS - 1)) {
    await db
      .updateTable('sessions')
      .set({ expiresAt: addDays(now, SESSION_TTL_DAYS) })
      .where('id', '=', session.id)
      .execute();
  }
  return session;
}

/**
 * Keeps the session until the transaction ends. Sign-out and account deletion therefore wait for
 * the writes in progress, and a write that starts after them is rejected.
 */
export async function lockSession({ db }: UnitOfWork, sessionId: string): Promise<void> {
  await db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId)
    .forKeyShare()
    .executeTakeFirstOrThrow(
      () => new ApiError('unauthenticated', 'The session ended during the request'),
    );
}

export async function listEndedSessionIds(
  { db, clock }: ServerContext,
  sessionIds: string[],
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    SELECT id FROM unnest(${formatArrayLiteral(sessionIds)}::uuid[]) AS checked (id)
    WHERE NOT EXISTS (
      SELECT FROM sessions WHERE sessions.id = checked.id AND expires_at > ${clock.getTime()}
    )
  `.execute(db);
  return rows.map((row) => row.id);
}

/** Deletes the matching sessions with their push tokens, and closes their sockets. */
export async function endSessions(
  unit: UnitOfWork,
  filter: { id: string } | { userId: string },
): Promise<void> {
  const sessions = await unit.db
    .deleteFrom('sessions')
    .where((eb) => eb.and(filter))
    .returning(['id', 'userId'])
    .execute();
  for (const { id, userId } of sessions) {
    unit.publish({ kind: 'sessionEnded', userId, sessionId: id });
  }
}
