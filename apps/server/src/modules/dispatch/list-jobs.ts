import type { Page, ScheduledJob } from '@mobility/domain';
import { type } from 'arktype';
import type { NotNull } from 'kysely';
import type { Database } from '../../database/database.ts';
import { pageRequestSchema } from '../../database/pagination.ts';
import type { OrderRow } from '../../database/tables/order-tables.ts';
import { getApprovedDriver } from '../drivers/driver-queries.ts';
import { presentOrderPreview } from '../orders/present-order.ts';

/** The sort key of a job. `sequence` orders jobs that start at the same time. */
interface JobCursor {
  scheduledAt: Date;
  sequence: number;
}

function formatCursor({ scheduledAt, sequence }: JobCursor): string {
  return `${scheduledAt.getTime()}_${sequence}`;
}

function parseCursor(cursor: string): JobCursor {
  const [epochMs, sequence] = cursor.split('_');
  return { scheduledAt: new Date(Number(epochMs)), sequence: Number(sequence) };
}

export const jobQuerySchema = pageRequestSchema.merge({
  status: "'available' | 'claimed' = 'available'",
  cursor: type(/^\d{1,13}_\d{1,15}$/)
    .pipe(parseCursor)
    .default('0_0'),
});

function presentJob(order: OrderRow & JobCursor): ScheduledJob {
  return {
    ...presentOrderPreview(order),
    scheduledAt: order.scheduledAt.toISOString(),
    isClaimed: order.driverId !== null,
  };
}

/** Lists the scheduled orders that the driver can claim or has claimed, by ascending start time. */
export async function listJobs(
  db: Database,
  driverId: string,
  { status, cursor, limit }: typeof jobQuerySchema.infer,
): Promise<Page<ScheduledJob>> {
  const { capabilities } = await getApprovedDriver(db, driverId);
  let query = db.selectFrom('orders').selectAll().where('state', '=', 'scheduled');
  if (status === 'claimed') {
    query = query.where('driverId', '=', driverId);
  } else {
    query = query
      .where('driverId', 'is', null)
      .where('customerId', '<>', driverId)
      .where('requiredCapability', '=', (eb) => eb.fn.any(eb.val(capabilities)));
  }
  const orders = await query
    .where((eb) =>
      eb(
        eb.refTuple('scheduledAt', 'sequence'),
        '>',
        eb.tuple(cursor.scheduledAt, cursor.sequence),
      ),
    )
    .orderBy('scheduledAt')
    .orderBy('sequence')
    .limit(limit + 1)
    .$narrowType<{ scheduledAt: NotNull }>()
    .execute();

  const pageOrders = orders.slice(0, limit);
  const lastOrder = pageOrders.at(-1);
  return {
    items: pageOrders.map(presentJob),
    nextCursor: lastOrder && orders.length > limit ? formatCursor(lastOrder) : null,
  };
}
