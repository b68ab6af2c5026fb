import type { ServerContext } from '../../../server-context.ts';
import { runInTransaction } from '../../../unit-of-work.ts';
import { releaseJob } from '../../dispatch/scheduled-jobs.ts';
import { lockOrder } from '../../orders/order-rows.ts';

/**
 * Runs after the review has committed, because an order must be locked before its driver. If the
 * process ends first, dispatch reassigns each job when it is due, since the driver is offline.
 */
export async function releaseClaimedJobs(context: ServerContext, driverId: string): Promise<void> {
  const claimedOrders = await context.db
    .selectFrom('orders')
    .select('id')
    .where('driverId', '=', driverId)
    .where('state', '=', 'scheduled')
    .execute();
  for (const { id } of claimedOrders) {
    await runInTransaction(context, async (unit) => {
      const order = await lockOrder(unit.db, id);
      if (order.state === 'scheduled' && order.driverId === driverId) {
        await releaseJob(unit, order);
      }
    });
  }
}
