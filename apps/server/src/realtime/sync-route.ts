import type { SyncState } from '@mobility/domain';
import type { UserRouter } from '../http/authentication.ts';
import { listDriverOffers } from '../modules/dispatch/offer-queries.ts';
import { listCurrentOrders } from '../modules/orders/order-queries.ts';
import { listDriverPositions } from '../modules/positions/driver-positions.ts';
import type { ServerContext } from '../server-context.ts';

export function registerSyncRoute(router: UserRouter, { db, clock }: ServerContext): void {
  router.get('/sync', async (ctx) => {
    const { userId } = ctx.state;
    const [orders, offers] = await Promise.all([
      listCurrentOrders(db, userId),
      listDriverOffers(db, userId, clock.getTime()),
    ]);
    const driverPositions = orders.length > 0 ? await listDriverPositions(db, userId) : [];
    ctx.body = { orders, offers, driverPositions } satisfies SyncState;
  });
}
