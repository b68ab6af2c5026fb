import { estimateRequestSchema } from '@mobility/domain';
import type { UserRouter } from '../../http/authentication.ts';
import { runIdempotentWrite } from '../../http/idempotency.ts';
import { parseBody, parseId } from '../../http/validation.ts';
import { consumeRateLimit, RATE_LIMITS } from '../../rate-limits.ts';
import type { ServerContext } from '../../server-context.ts';
import { calculateEstimate } from './calculate-estimate.ts';
import { saveEstimate } from './estimates.ts';
import { getForecast } from './get-forecast.ts';

export function registerPricingRoutes(router: UserRouter, context: ServerContext): void {
  router.post('/estimate', async (ctx) => {
    const request = parseBody(ctx, estimateRequestSchema);
    await consumeRateLimit(context, RATE_LIMITS.estimates, ctx.state.userId);
    const estimate = await calculateEstimate(context, ctx.state.userId, request);
    ctx.body = await runIdempotentWrite(context, ctx, (unit) => saveEstimate(unit, estimate));
  });

  router.get('/estimate/:id/forecast', async (ctx) => {
    ctx.body = await getForecast(context, ctx.state.userId, parseId(ctx));
  });
}
