import { subMinutes } from 'date-fns/subMinutes';
import type { Database } from '../../database/database.ts';
import type { OrderRow } from '../../database/tables/order-tables.ts';

const REPEAT_DELAY_MINUTES = 2;

/**
 * Ends the unanswered offers of a searching order. The changes commit before the next offer, so
 * that two orders that exchange drivers cannot deadlock.
 */
export async function expireOffers(db: Database, order: OrderRow, now: Date): Promise<void> {
  await db
    .updateTable('offers')
    .set({ status: 'expired' })
    .where((eb) => eb.and({ orderId: order.id, status: 'pending', isSequential: true }))
    .where('expiresAt', '<=', now)
    .execute();

  // The search of a scheduled order lasts up to 30 minutes. It sends a deleted offer again.
  if (order.scheduledAt) {
    await db
      .deleteFrom('offers')
      .where((eb) => eb.and({ orderId: order.id, isSequential: false }))
      .where('status', '<>', 'declined')
      .where('expiresAt', '<=', subMinutes(now, REPEAT_DELAY_MINUTES))
      .execute();
  }
}
