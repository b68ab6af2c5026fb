import { subMilliseconds } from 'date-fns/subMilliseconds';
import { type RawBuilder, sql } from 'kysely';
import { IS_ORDER_ACTIVE } from '../../drivers/driver-queries.ts';

// Each query selects the ids of the users or orders that violate its invariant. It is a single
// statement, so it reads one snapshot and can run while the service is live.

/** Allows another instance to take over the dispatch lease of one that crashed. */
const SEARCH_EXPIRY_TOLERANCE_MS = 10_000;

const BALANCE_EQUALS_TRANSACTIONS = sql`
  SELECT users.id
  FROM users LEFT JOIN bonus_transactions ON user_id = users.id
  GROUP BY users.id
  HAVING bonus_balance <> coalesce(sum(amount), 0)
`;

const BALANCE_NOT_NEGATIVE = sql`SELECT id FROM users WHERE bonus_balance < 0`;

const ONE_SIGNUP_BONUS_PER_PHONE = sql`
  SELECT user_id FROM (
    SELECT user_id, count(*) OVER (PARTITION BY phone_hash) AS bonus_count
    FROM bonus_transactions JOIN users ON users.id = user_id
    WHERE reason = 'signup'
  ) AS signup_bonuses
  WHERE bonus_count > 1
`;

// The single driver_id column cannot hold two drivers. A second driver would appear in the ledger
// or as an offer that is still pending after the search.
const ONE_DRIVER_PER_ORDER = sql`
  SELECT id FROM orders WHERE driver_id IS NULL AND (${IS_ORDER_ACTIVE} OR state = 'completed')
  UNION
  SELECT id FROM orders WHERE driver_id IS NOT NULL AND state IN ('searching', 'expired')
  UNION
  SELECT id FROM orders JOIN driver_ledger_entries AS entries ON order_id = id
  WHERE entries.driver_id IS DISTINCT FROM orders.driver_id
  UNION
  SELECT id FROM orders JOIN offers ON order_id = id
  WHERE offers.status = 'pending' AND orders.state <> 'searching'
`;

const ONE_ACTIVE_ORDER_PER_DRIVER = sql`
  SELECT driver_id FROM orders WHERE ${IS_ORDER_ACTIVE} GROUP BY driver_id HAVING count(*) > 1
`;

const ORDER_SETTLED_ONCE = sql`
  SELECT id
  FROM orders LEFT JOIN bonus_transactions ON order_id = id
  GROUP BY id
  HAVING coalesce(sum(amount) FILTER (WHERE reason = 'ride_spend'), 0) <> -bonus_used
    OR coalesce(sum(amount) FILTER (WHERE reason = 'ride_reward'), 0) <> reward_amount
    OR (state = 'completed') <> (final_fare IS NOT NULL)
`;

const PAYMENT_EQUALS_AMOUNT_DUE = sql`
  SELECT id FROM orders
  WHERE state = 'completed'
    AND bonus_used + cash_to_collect + deposit IS DISTINCT FROM final_fare + outstanding_fee_amount
`;

const RECEIPT_EQUALS_FARE = sql`
  SELECT id FROM orders
  WHERE final_fare <> (
    SELECT coalesce(sum((line ->> 'amount')::numeric), 0) FROM unnest(fare_lines) AS line
  )
`;

// A fee row references one collecting order, so an order must charge exactly the rows that
// reference it. A fee's row must also hold exactly the part that bonus did not pay.
const FEE_COLLECTED_ONCE = sql`
  SELECT id
  FROM orders LEFT JOIN outstanding_fees ON collecting_order_id = id
  GROUP BY id
  HAVING coalesce(sum(amount), 0) <> CASE WHEN voided_at IS NULL THEN outstanding_fee_amount ELSE 0 END
  UNION
  SELECT id
  FROM orders LEFT JOIN outstanding_fees ON cancelled_order_id = id
  WHERE voided_at IS NULL
    AND coalesce(amount, 0) <> CASE WHEN state = 'cancelled' THEN cancel_fee - bonus_used ELSE 0 END
`;

const LEDGER_MATCHES_ORDERS = sql`
  SELECT id
  FROM orders LEFT JOIN driver_ledger_entries ON order_id = id
  GROUP BY id
  HAVING coalesce(sum(amount), 0) <> CASE
    WHEN voided_at IS NOT NULL THEN 0
    WHEN state = 'completed' THEN bonus_used - outstanding_fee_amount
    ELSE cancel_fee
  END
  UNION
  SELECT driver_id FROM driver_ledger_entries WHERE order_id IS NULL AND reason <> 'settlement'
`;

function selectOverdueSearches(now: Date): RawBuilder<unknown> {
  const deadline = subMilliseconds(now, SEARCH_EXPIRY_TOLERANCE_MS);
  return sql`
    SELECT id FROM orders
    WHERE state = 'searching' AND (search_expires_at IS NULL OR search_expires_at < ${deadline})
  `;
}

/** Returns each invariant's query by name. */
export function createInvariantQueries(now: Date): Record<string, RawBuilder<unknown>> {
  return {
    balanceEqualsTransactions: BALANCE_EQUALS_TRANSACTIONS,
    balanceNotNegative: BALANCE_NOT_NEGATIVE,
    oneSignupBonusPerPhone: ONE_SIGNUP_BONUS_PER_PHONE,
    oneDriverPerOrder: ONE_DRIVER_PER_ORDER,
    oneActiveOrderPerDriver: ONE_ACTIVE_ORDER_PER_DRIVER,
    orderSettledOnce: ORDER_SETTLED_ONCE,
    paymentEqualsAmountDue: PAYMENT_EQUALS_AMOUNT_DUE,
    receiptEqualsFare: RECEIPT_EQUALS_FARE,
    feeCollectedOnce: FEE_COLLECTED_ONCE,
    ledgerMatchesOrders: LEDGER_MATCHES_ORDERS,
    searchEndsByDeadline: selectOverdueSearches(now),
  };
}
