import type { Router } from '@koa/router';
import type { ServerContext } from '../../server-context.ts';
import { registerAuditRoute } from './audit/audit-route.ts';
import { registerBonusRoute } from './bonuses/bonus-route.ts';
import { registerCatalogRoutes } from './catalog/catalog-routes.ts';
import { registerDriverRoutes } from './drivers/driver-routes.ts';
import { registerImportRoutes } from './imports/import-routes.ts';
import { registerInvariantRoute } from './invariants/invariant-route.ts';
import { registerOrderRoutes } from './orders/order-routes.ts';
import { registerSupportRoutes } from './support/support-routes.ts';

export function registerOperatorRoutes(router: Router, context: ServerContext): void {
  registerAuditRoute(router, context);
  registerBonusRoute(router, context);
  registerCatalogRoutes(router, context);
  registerDriverRoutes(router, context);
  registerImportRoutes(router, context);
  registerInvariantRoute(router, context);
  registerOrderRoutes(router, context);
  registerSupportRoutes(router, context);
}
