import type { UserRouter } from '../../http/authentication.ts';
import { parseId } from '../../http/validation.ts';
import type { ServerContext } from '../../server-context.ts';
import { getOrderRoutes } from './get-order-routes.ts';

export function registerTrackingRoutes(router: UserRouter, context: ServerContext): void {
  router.get('/orders/:id/route', async (ctx) => {
    ctx.body = await getOrderRoutes(context, ctx.state.userId, parseId(ctx));
  });
}
