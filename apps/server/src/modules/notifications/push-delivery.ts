import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import type { PushMessage } from '../../adapters/push/notification-sender.ts';
import type { ServerContext } from '../../server-context.ts';

const RECEIPT_DELAY_MINUTES = 15;
const RECEIPT_RETENTION_HOURS = 24;
const RECEIPT_BATCH_SIZE = 10_000;

export async function sendPushMessages(
  { db, clock, notificationSender }: ServerContext,
  messages: PushMessage[],
): Promise<void> {
  if (messages.length === 0) {
    return;
  }
  for (const result of await notificationSender.sendNotifications(messages)) {
    if (result.status === 'unregistered') {
      await db.deleteFrom('pushTokens').where('token', '=', result.token).execute();
    } else if (result.status === 'accepted') {
      // Selecting the token skips one that a sign-out deleted in the meantime.
      const ticket = db
        .selectFrom('pushTokens')
        .select((eb) => [
          eb.val(result.ticketId).as('id'),
          'token',
          eb.val(clock.getTime()).as('sentAt'),
        ])
        .where('token', '=', result.token)
        .forKeyShare();
      await db
        .insertInto('pushTickets')
        .columns(['id', 'token', 'sentAt'])
        .expression(ticket)
        .execute();
    }
  }
}

/** Deletes the tokens whose receipt reports that the app is no longer installed. */
export async function checkPushReceipts({
  db,
  clock,
  notificationSender,
}: ServerContext): Promise<void> {
  const now = clock.getTime();
  await db
    .deleteFrom('pushTickets')
    .where('sentAt', '<', subHours(now, RECEIPT_RETENTION_HOURS))
    .execute();
  const tickets = await db
    .selectFrom('pushTickets')
    .select('id')
    .where('sentAt', '<=', subMinutes(now, RECEIPT_DELAY_MINUTES))
    .limit(RECEIPT_BATCH_SIZE)
    .execute();
  if (tickets.length === 0) {
    return;
  }

  for (const receipt of await notificationSender.getReceipts(tickets.map((ticket) => ticket.id))) {
    const ticket = await db
      .deleteFrom('pushTickets')
      .where('id', '=', receipt.ticketId)
      .returning('token')
      .executeTakeFirst();
    if (ticket && receipt.status === 'unregistered') {
      await db.deleteFrom('pushTokens').where('token', '=', ticket.token).execute();
    }
  }
}
