import { ApiError } from '../../api-error.ts';
import type { Database } from '../../database/database.ts';
import type { UnitOfWork } from '../../unit-of-work.ts';
import { endSessions } from '../auth/sessions.ts';
import { withdrawDriverOffers } from '../dispatch/close-offers.ts';
import { lockDriver } from '../drivers/driver-queries.ts';
import { anonymizeOrders } from './anonymize-orders.ts';
import { clearAuditText, clearStoredResponses } from './clear-stored-copies.ts';
import { deleteConversations } from './delete-conversations.ts';
import { lockUserOrders } from './user-orders.ts';
import { lockCaller } from './user-queries.ts';

/** Waits for the user's sign-in and writes in progress, and blocks later ones. See `lockSession`. */
async function revokeAccess(unit: UnitOfWork, userId: string): Promise<void> {
  const phoneHash = unit.db.selectFrom('users').select('phoneHash').where('id', '=', userId);
  await unit.db.deleteFrom('signInCodes').where('phoneHash', '=', phoneHash).execute();
  await endSessions(unit, { userId });
}

async function assertNoOpenOrder(db: Database, userId: string): Promise<void> {
  const openOrder = await db
    .selectFrom('orders')
    .select(['id', 'state'])
    .where((eb) => eb.or({ customerId: userId, driverId: userId }))
    .where('endedAt', 'is', null)
    .executeTakeFirst();
  if (openOrder) {
    throw new ApiError(
      'active_order_exists',
      `Cannot delete userId=${userId} with orderId=${openOrder.id} in state=${openOrder.state}`,
    );
  }
}

async function deleteOwnedRows(db: Database, userId: string): Promise<void> {
  for (const table of ['drivers', 'savedPlaces', 'supportRequests', 'mailOutbox'] as const) {
    await db.deleteFrom(table).where('userId', '=', userId).execute();
  }
  await db.deleteFrom('driverPositions').where('driverId', '=', userId).execute();
  await db.deleteFrom('photos').where('ownerId', '=', userId).execute();
  await db.deleteFrom('estimates').where('customerId', '=', userId).execute();
  await db.deleteFrom('idempotencyKeys').where('callerId', '=', userId).execute();
}

/** Removes the user's personal data. Amounts and the keyed hash of the phone number remain. */
export async function deleteAccount(unit: UnitOfWork, userId: string): Promise<void> {
  const { db, now } = unit;
  await revokeAccess(unit, userId);
  const orders = await lockUserOrders(db, userId);
  await lockCaller(db, userId);
  await lockDriver(db, userId);
  await assertNoOpenOrder(db, userId);

  await anonymizeOrders(db, userId, orders);
  const messageIds = await deleteConversations(db, userId, orders);
  await deleteOwnedRows(db, userId);
  await clearStoredResponses(db, userId, orders, messageIds);
  await clearAuditText(db, userId, orders);
  await db
    .updateTable('users')
    .set({ phone: null, name: '', email: null, deletedAt: now })
    .where('id', '=', userId)
    .execute();
  unit.afterCommit((context) => withdrawDriverOffers(context, userId));
}
