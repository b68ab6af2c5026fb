import { Router } from '@koa/router';
import { registerSignInRoutes, registerSignOutRoute } from '../modules/auth/auth-routes.ts';
import { registerCatalogRoutes } from '../modules/catalog/catalog-routes.ts';
import { registerChatRoutes } from '../modules/chat/chat-routes.ts';
import { registerDispatchRoutes } from '../modules/dispatch/dispatch-routes.ts';
import { registerDriverRoutes } from '../modules/drivers/driver-routes.ts';
import { registerNotificationRoutes } from '../modules/notifications/notification-routes.ts';
import { registerOperatorRoutes } from '../modules/operator/operator-routes.ts';
import { registerOrderRoutes } from '../modules/orders/order-routes.ts';
import { registerPhotoRoutes } from '../modules/photos/photo-routes.ts';
import { registerPlaceRoutes } from '../modules/places/place-routes.ts';
import type { PositionBuffer } from '../modules/positions/position-buffer.ts';
import { registerPositionRoutes } from '../modules/positions/position-routes.ts';
import { registerPricingRoutes } from '../modules/pricing/pricing-routes.ts';
import { registerSharingRoutes } from '../modules/sharing/sharing-routes.ts';
import { registerTripPageRoutes } from '../modules/sharing/trip-page-routes.ts';
import { registerSupportRoutes } from '../modules/support/support-routes.ts';
import { registerTrackingRoutes } from '../modules/tracking/tracking-routes.ts';
import { registerUserRoutes } from '../modules/users/user-routes.ts';
import { registerWalletRoutes } from '../modules/wallet/wallet-routes.ts';
import { registerSyncRoute } from '../realtime/sync-route.ts';
import type { ServerContext } from '../server-context.ts';
import { requireSession, requireToken, type UserRouter, type UserState } from './authentication.ts';
import type { Metrics } from './metrics.ts';
import { registerStatusRoutes } from './status-routes.ts';

/** Each route has one spelling, so that a comparison with `ctx.path` is reliable. */
const EXACT_MATCHING = { sensitive: true, strict: true };

interface Routers {
  publicRouter: Router;
  userRouter: UserRouter;
  operatorRouter: Router;
}

export function createRouters(
  context: ServerContext,
  positionBuffer: PositionBuffer,
  metrics: Metrics,
): Routers {
  const publicRouter = new Router(EXACT_MATCHING);
  registerStatusRoutes(publicRouter, context, metrics);
  registerSignInRoutes(publicRouter, context);
  registerTripPageRoutes(publicRouter, context);

  const userRouter = new Router<UserState>(EXACT_MATCHING);
  // The bulkhead comes first, so that it also limits the session query.
  userRouter.use('/sync', (_ctx, next) => context.reconnectionBulkhead.runTask(next));
  userRouter.use(requireSession(context));
  registerCatalogRoutes(userRouter, context);
  registerChatRoutes(userRouter, context);
  registerDispatchRoutes(userRouter, context);
  registerDriverRoutes(userRouter, context);
  registerNotificationRoutes(userRouter, context);
  registerOrderRoutes(userRouter, context);
  registerPhotoRoutes(userRouter, context);
  registerPlaceRoutes(userRouter, context);
  registerPositionRoutes(userRouter, context, positionBuffer);
  registerPricingRoutes(userRouter, context);
  registerSharingRoutes(userRouter, context);
  registerSignOutRoute(userRouter, context);
  registerSupportRoutes(userRouter, context);
  registerSyncRoute(userRouter, context);
  registerTrackingRoutes(userRouter, context);
  registerUserRoutes(userRouter, context);
  registerWalletRoutes(userRouter, context);

  const operatorRouter = new Router({ ...EXACT_MATCHING, prefix: '/operator' });
  operatorRouter.use(requireToken(context.config.operatorToken));
  registerOperatorRoutes(operatorRouter, context);

  return { publicRouter, userRouter, operatorRouter };
}
