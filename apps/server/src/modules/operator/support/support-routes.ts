import type { Router } from '@koa/router';
import Joi from 'joi';
import { runIdempotentWrite } from '../../../http/idempotency.ts';
import { parseId } from '../../../http/validation.ts';
import type { ServerContext } from '../../../server-context.ts';
import { parseListQuery } from '../parse-list-query.ts';
import {
  closeSupportRequest,
  listSupportRequests,
  type SupportFilter,
} from './support-requests.ts';

const supportFilterSchema = Joi.object<SupportFilter>({
  status: Joi.valid('open', 'closed').default('open'),
});

export function registerOperatorSupportRoutes(router: Router, context: ServerContext): void {
  router.get('/support-requests', async (ctx) => {
    const { filter, page } = parseListQuery(ctx, supportFilterSchema);
    ctx.body = await listSupportRequests(context.db, filter, page);
  });

  router.post('/support-requests/:id/close', async (ctx) => {
    const requestId = parseId(ctx);
    ctx.body = await runIdempotentWrite(context, ctx, (unit) =>
      closeSupportRequest(unit, requestId),
    );
  });
}
