import type { Router } from '@koa/router';
import type { ServerContext } from '../../server-context.ts';
import { registerAuditRoute } from './audit/audit-route.ts';
import { registerBonusRoute } from './bonuses/bonus-route.ts';
import { registerOperatorCatalogRoutes } from './catalog/catalog-routes.ts';
import { registerOperatorDriverRoutes } from './drivers/driver-routes.ts';
import { registerImportRoutes } from './imports/import-routes.ts';
import { registerInvariantRoute } from './invariants/invariant-route.ts';
import { registerOperatorOrderRoutes } from './orders/order-routes.ts';
import { registerOperatorSupportRoutes } from './support/support-routes.ts';

export function registerOperatorRoutes(router: Router, context: ServerContext): void {
  registerAuditRoute(router, context);
  registerBonusRoute(router, context);
  registerOperatorCatalogRoutes(router, context);
  registerOperatorDriverRoutes(router, context);
  registerImportRoutes(router, context);
  registerInvariantRoute(router, context);
  registerOperatorOrderRoutes(router, context);
  registerOperatorSupportRoutes(router, context);
}
