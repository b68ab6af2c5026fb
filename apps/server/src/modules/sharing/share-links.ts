import { subHours } from 'date-fns/subHours';
import { ApiError } from '../../api-error.ts';
import type { ServerContext } from '../../server-context.ts';
import type { UnitOfWork } from '../../unit-of-work.ts';
import { hashToken, hashWithSecret } from '../auth/hashing.ts';
import { selectOrdersWithParties } from '../orders/order-queries.ts';
import { lockCustomerOrder } from '../orders/order-rows.ts';
import type { OrderWithParties } from '../orders/present-order.ts';

/** 144 bits in base64url. */
const TOKEN_LENGTH = 24;
const TTL_AFTER_END_HOURS = 24;

/** Derived from the secret, so that every request returns the same link without storing it. */
export function createShareToken(hashSecret: string, orderId: string): string {
  return hashWithSecret(hashSecret, `share:${orderId}`).slice(0, TOKEN_LENGTH);
}

export async function saveShareLink(
  { db }: UnitOfWork,
  customerId: string,
  orderId: string,
  token: string,
): Promise<void> {
  const order = await lockCustomerOrder(db, customerId, orderId);
  if (order.endedAt) {
    throw new ApiError(
      'invalid_order_state',
      `Cannot share orderId=${orderId} in state=${order.state}`,
    );
  }
  await db
    .insertInto('shareLinks')
    .values({ tokenHash: hashToken(token), orderId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Returns undefined for an unknown or expired token. */
export function findSharedOrder(
  { db, clock }: ServerContext,
  token: string,
): Promise<OrderWithParties | undefined> {
  const orderId = db
    .selectFrom('shareLinks')
    .select('orderId')
    .where('tokenHash', '=', hashToken(token));
  const earliestEnd = subHours(clock.getTime(), TTL_AFTER_END_HOURS);
  return selectOrdersWithParties(db)
    .where('id', '=', orderId)
    .where((eb) => eb('endedAt', 'is', null).or('endedAt', '>', earliestEnd))
    .executeTakeFirst();
}
