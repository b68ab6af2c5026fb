import { HOUR_MS, MINUTE_MS } from '@mobility/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { sql } from 'kysely';
import { ApiError } from './api-error.ts';
import type { ServerContext } from './server-context.ts';

interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

export const RATE_LIMITS = {
  codesPerPhone: { name: 'codesPerPhone', maxCount: 6, windowMs: HOUR_MS },
  estimates: { name: 'estimates', maxCount: 60, windowMs: MINUTE_MS },
  placeSearches: { name: 'placeSearches', maxCount: 120, windowMs: MINUTE_MS },
  messages: { name: 'messages', maxCount: 30, windowMs: MINUTE_MS },
  photos: { name: 'photos', maxCount: 30, windowMs: HOUR_MS },
  supportRequests: { name: 'supportRequests', maxCount: 10, windowMs: HOUR_MS },
} satisfies Record<string, RateLimit>;

/**
 * Counts one request by `subject` in a fixed window that all instances share and that follows the
 * injected clock. Rejects with `rate_limited` above `limit.maxCount`.
 */
export async function consumeRateLimit(
  { db, clock }: Pick<ServerContext, 'db' | 'clock'>,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const now = clock.getTime();
  const isWindowOpen = sql`rate_limits.expires_at > ${now}`;
  const { requestCount, expiresAt } = await db
    .insertInto('rateLimits')
    .values({
      name: limit.name,
      subject,
      requestCount: 1,
      expiresAt: addMilliseconds(now, limit.windowMs),
    })
    .onConflict((conflict) =>
      conflict.columns(['subject', 'name']).doUpdateSet({
        requestCount: sql`CASE WHEN ${isWindowOpen} THEN rate_limits.request_count + 1 ELSE 1 END`,
        expiresAt: sql`CASE WHEN ${isWindowOpen} THEN rate_limits.expires_at ELSE excluded.expires_at END`,
      }),
    )
    .returning(['requestCount', 'expiresAt'])
    .executeTakeFirstOrThrow();

  if (requestCount > limit.maxCount) {
    throw new ApiError(
      'rate_limited',
      `Rate limit ${limit.name} allows ${limit.maxCount} requests per ${limit.windowMs / 1000} s`,
      { retryAfterSeconds: differenceInSeconds(expiresAt, now, { roundingMethod: 'ceil' }) },
    );
  }
}
