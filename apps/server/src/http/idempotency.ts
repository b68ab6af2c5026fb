import { hash } from 'node:crypto';
import { IDEMPOTENCY_KEY_HEADER } from '@mobility/domain';
import { addHours } from 'date-fns/addHours';
import { isPlainObject, pick } from 'es-toolkit';
import type { Context } from 'koa';
import { ApiError } from '../api-error.ts';
import type { Database } from '../database/database.ts';
import { lockSession } from '../modules/auth/sessions.ts';
import type { ServerContext } from '../server-context.ts';
import { runInTransaction, type UnitOfWork } from '../unit-of-work.ts';

const KEY_TTL_HOURS = 24;
const MAX_KEY_LENGTH = 255;
export const OPERATOR_CALLER_ID = 'operator';

type WriteRequest = Pick<Context, 'get' | 'method' | 'url' | 'request'> & {
  state: { userId?: string; sessionId?: string };
};

/** Resolves to the response body. Without one, Koa answers 204. */
type Write = (unit: UnitOfWork) => Promise<object | null> | Promise<void>;

/** Returns `response` without the data that `callerId` may no longer see. */
type Redaction = (db: Database, callerId: string, response: object) => Promise<object>;

interface ScopedKey {
  callerId: string;
  key: string;
}

function parseScopedKey(ctx: WriteRequest): ScopedKey | null {
  const key = ctx.get(IDEMPOTENCY_KEY_HEADER);
  if (key.length > MAX_KEY_LENGTH) {
    throw new ApiError(
      'validation_failed',
      `${IDEMPOTENCY_KEY_HEADER} must have at most ${MAX_KEY_LENGTH} characters (was ${key.length})`,
    );
  }
  return key === '' ? null : { callerId: ctx.state.userId ?? OPERATOR_CALLER_ID, key };
}

/** A `JSON.stringify` replacer that makes the result independent of the order of keys. */
function sortObjectKeys(_key: string, value: unknown): unknown {
  return isPlainObject(value) ? pick(value, Object.keys(value).sort()) : value;
}

function hashRequest({ method, url, request }: WriteRequest): string {
  const body = Buffer.isBuffer(request.body)
    ? request.body
    : JSON.stringify(request.body ?? null, sortObjectKeys);
  return hash('sha256', `${method} ${url} ${hash('sha256', body)}`);
}

/** A concurrent request with the same key blocks here until the first commits or rolls back. */
async function claimKey(
  { db, now }: UnitOfWork,
  scopedKey: ScopedKey,
  requestHash: string,
): Promise<boolean> {
  const values = { requestHash, response: null, expiresAt: addHours(now, KEY_TTL_HOURS) };
  const claimedKey = await db
    .insertInto('idempotencyKeys')
    .values({ ...scopedKey, ...values })
    .onConflict((conflict) =>
      conflict
        .columns(['callerId', 'key'])
        .doUpdateSet(values)
        .where('idempotencyKeys.expiresAt', '<=', now),
    )
    .returning('key')
    .executeTakeFirst();
  return claimedKey !== undefined;
}

/** Rejects if the key belongs to a different request. */
async function findStoredKey(
  { db, now }: Pick<UnitOfWork, 'db' | 'now'>,
  scopedKey: ScopedKey,
  requestHash: string,
): Promise<{ response: object | null } | undefined> {
  const storedKey = await db
    .selectFrom('idempotencyKeys')
    .select(['requestHash', 'response'])
    .where((eb) => eb.and(scopedKey))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  if (storedKey && storedKey.requestHash !== requestHash) {
    throw new ApiError(
      'idempotency_key_reused',
      `${IDEMPOTENCY_KEY_HEADER}=${scopedKey.key} was used for a different request`,
    );
  }
  return storedKey;
}

/** Locks the caller's session first, so that no write commits after their account's deletion. */
function runInSession(
  context: ServerContext,
  { state }: WriteRequest,
  work: (unit: UnitOfWork) => Promise<object | null>,
): Promise<object | null> {
  return runInTransaction(context, async (unit) => {
    if (state.sessionId) {
      await lockSession(unit, state.sessionId);
    }
    return work(unit);
  });
}

/**
 * Runs `write` in a transaction that also stores the request's idempotency key. A repeated request
 * returns the first response. A failed write stores nothing, so it can be retried.
 */
export async function runIdempotentWrite(
  context: ServerContext,
  ctx: WriteRequest,
  write: Write,
  redactResponse?: Redaction,
): Promise<object | null> {
  const scopedKey = parseScopedKey(ctx);
  if (!scopedKey) {
    return runInSession(context, ctx, async (unit) => (await write(unit)) ?? null);
  }

  const requestHash = hashRequest(ctx);
  return runInSession(context, ctx, async (unit) => {
    if (!(await claimKey(unit, scopedKey, requestHash))) {
      const storedResponse = (await findStoredKey(unit, scopedKey, requestHash))?.response ?? null;
      return storedResponse && redactResponse
        ? redactResponse(unit.db, scopedKey.callerId, storedResponse)
        : storedResponse;
    }
    const response = (await write(unit)) ?? null;
    await unit.db
      .updateTable('idempotencyKeys')
      .set({ response })
      .where((eb) => eb.and(scopedKey))
      .execute();
    return response;
  });
}

/**
 * As `runIdempotentWrite`, for a write that needs work outside its transaction, such as a rate limit
 * or a provider call. A repeated request skips `prepareWrite`, which could fail the second time.
 */
export async function runPreparedWrite(
  context: ServerContext,
  ctx: WriteRequest,
  prepareWrite: () => Promise<Write>,
): Promise<object | null> {
  const { db, clock } = context;
  const scopedKey = parseScopedKey(ctx);
  const storedKey =
    scopedKey && (await findStoredKey({ db, now: clock.getTime() }, scopedKey, hashRequest(ctx)));
  if (storedKey) {
    return storedKey.response;
  }
  return runIdempotentWrite(context, ctx, await prepareWrite());
}
