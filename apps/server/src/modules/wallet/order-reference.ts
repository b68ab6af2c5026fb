import type { OrderReference } from '@mobility/domain';
import { type AliasedRawBuilder, sql } from 'kysely';

/** Selects the order of a ledger row's `order_id` column as `order`. */
export function selectOrderReference(): AliasedRawBuilder<OrderReference | null, 'order'> {
  return sql<OrderReference | null>`(
    SELECT json_build_object(
      'service', service, 'rideClass', ride_class, 'state', state, 'dropoffLabel', dropoff ->> 'label'
    )
    FROM orders
    WHERE orders.id = order_id
  )`.as('order');
}
