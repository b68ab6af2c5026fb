import { addMinutes } from 'date-fns/addMinutes';
import type { Mail } from '../../adapters/mail/mail-sender.ts';
import { ProviderError } from '../../adapters/provider-error.ts';
import type { Database } from '../../database/database.ts';
import type { ServerContext } from '../../server-context.ts';
import type { UnitOfWork } from '../../unit-of-work.ts';

const BATCH_SIZE = 20;
const RETRY_DELAY_MINUTES = 10;

/** Two days of retries. */
const MAX_ATTEMPT_COUNT = 288;

/** `userId` is the account whose data the mail contains. Deleting the account deletes the mail. */
export async function enqueueMail(
  { db, now }: UnitOfWork,
  userId: string,
  { to, ...content }: Mail,
): Promise<void> {
  await db
    .insertInto('mailOutbox')
    .values({ userId, recipient: to, content, nextAttemptAt: now })
    .execute();
}

export async function enqueueOperatorMail(
  { db, now }: UnitOfWork,
  userId: string,
  content: Omit<Mail, 'to'>,
): Promise<void> {
  await db.insertInto('mailOutbox').values({ userId, content, nextAttemptAt: now }).execute();
}

async function deleteMail(db: Database, id: string): Promise<void> {
  await db.deleteFrom('mailOutbox').where('id', '=', id).execute();
}

/** Delivers each mail at least once. Claiming a mail already schedules its retry. */
export async function sendDueMail({
  db,
  clock,
  config,
  mailSender,
  errorReporter,
}: ServerContext): Promise<void> {
  const now = clock.getTime();
  const dueIds = db
    .selectFrom('mailOutbox')
    .select('id')
    .where('nextAttemptAt', '<=', now)
    .limit(BATCH_SIZE)
    .forUpdate()
    .skipLocked();
  const entries = await db
    .updateTable('mailOutbox')
    .set((eb) => ({
      attemptCount: eb('attemptCount', '+', 1),
      nextAttemptAt: addMinutes(now, RETRY_DELAY_MINUTES),
    }))
    .where('id', 'in', dueIds)
    .returningAll()
    .execute();

  for (const { id, recipient, content, attemptCount } of entries) {
    try {
      await mailSender.sendMail({ to: recipient ?? config.operatorEmail, ...content });
      await deleteMail(db, id);
    } catch (error) {
      errorReporter.reportError(error, { operation: 'sendMail' });
      if (attemptCount >= MAX_ATTEMPT_COUNT) {
        await deleteMail(db, id);
      }
      // Each remaining mail would also wait for the timeout, and so delay a shutdown.
      if (error instanceof ProviderError && error.failure.reason === 'timeout') {
        return;
      }
    }
  }
}
