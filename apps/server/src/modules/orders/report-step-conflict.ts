import type { TransitionRequest } from '@mobility/domain';
import type { ServerContext } from '../../server-context.ts';
import { runInTransaction } from '../../unit-of-work.ts';
import { enqueueOperatorMail } from '../notifications/mail-outbox.ts';

/** Tells the operator, once per order, that a driver's queued step reached a cancelled order. */
export async function reportStepConflict(
  context: ServerContext,
  driverId: string,
  orderId: string,
  { action, occurredAt }: TransitionRequest,
): Promise<void> {
  if (occurredAt === undefined) {
    return;
  }
  await runInTransaction(context, async (unit) => {
    const { numUpdatedRows } = await unit.db
      .updateTable('orders')
      .set({ isConflictReported: true })
      .where((eb) => eb.and({ id: orderId, driverId, isConflictReported: false }))
      .executeTakeFirst();
    if (numUpdatedRows > 0n) {
      await enqueueOperatorMail(unit, driverId, {
        subject: 'A driver continued a cancelled order',
        text:
          `Driver ${driverId} recorded the step "${action}" at ${occurredAt} for order ${orderId}. ` +
          'The cancellation reached the server first and stands. Check whether the trip took place.',
      });
    }
  });
}
