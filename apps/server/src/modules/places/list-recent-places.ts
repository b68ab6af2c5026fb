import type { Address } from '@mobility/domain';
import { compact, uniqWith } from 'es-toolkit';
import type { Database } from '../../database/database.ts';
import { isSameAddress } from './is-same-address.ts';

const MAX_SCANNED_ORDER_COUNT = 100;
const MAX_RECENT_PLACE_COUNT = 8;

/** Returns the latest distinct drop-offs, without the cities of intercity freight. */
export async function listRecentPlaces(db: Database, customerId: string): Promise<Address[]> {
  const orders = await db
    .selectFrom('orders')
    .select(['dropoff', 'selection'])
    .where('customerId', '=', customerId)
    .orderBy('sequence', 'desc')
    .limit(MAX_SCANNED_ORDER_COUNT)
    .execute();
  const cityOrders = orders.filter(
    ({ selection }) => selection.service !== 'freight' || selection.details.scope === 'intraCity',
  );
  const dropoffs = compact(cityOrders.map((order) => order.dropoff));
  return uniqWith(dropoffs, isSameAddress).slice(0, MAX_RECENT_PLACE_COUNT);
}
