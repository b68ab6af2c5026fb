import { supportRequestSchema } from '@mobility/domain';
import type { UserRouter } from '../../http/authentication.ts';
import { runPreparedWrite } from '../../http/idempotency.ts';
import { parseBody, parseId } from '../../http/validation.ts';
import { consumeRateLimit, RATE_LIMITS } from '../../rate-limits.ts';
import type { ServerContext } from '../../server-context.ts';
import { createSupportRequest } from './create-support-request.ts';

export function registerSupportRoutes(router: UserRouter, context: ServerContext): void {
  router.post('/orders/:id/support', async (ctx) => {
    const orderId = parseId(ctx);
    const request = parseBody(ctx, supportRequestSchema);
    ctx.body = await runPreparedWrite(context, ctx, async () => {
      await consumeRateLimit(context, RATE_LIMITS.supportRequests, ctx.state.userId);
      return (unit) => createSupportRequest(unit, ctx.state.userId, orderId, request);
    });
  });

  router.post('/support', async (ctx) => {
    const request = parseBody(ctx, supportRequestSchema);
    ctx.body = await runPreparedWrite(context, ctx, async () => {
      await consumeRateLimit(context, RATE_LIMITS.supportRequests, ctx.state.userId);
      return (unit) => createSupportRequest(unit, ctx.state.userId, null, request);
    });
  });
}
