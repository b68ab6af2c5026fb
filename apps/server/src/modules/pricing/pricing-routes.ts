import { estimateRequestSchema } from '@mobility/domain';
import type { UserRouter } from '../../http/authentication.ts';
import { runPreparedWrite } from '../../http/idempotency.ts';
import { parseBody, parseId } from '../../http/validation.ts';
import { consumeRateLimit, RATE_LIMITS } from '../../rate-limits.ts';
import type { ServerContext } from '../../server-context.ts';
import { calculateEstimate } from './calculate-estimate.ts';
import { saveEstimate } from './estimates.ts';
import { getForecast } from './get-forecast.ts';

export function registerPricingRoutes(router: UserRouter, context: ServerContext): void {
  router.post('/estimate', async (ctx) => {
    const request = parseBody(ctx, estimateRequestSchema);
    ctx.body = await runPreparedWrite(context, ctx, async () => {
      await consumeRateLimit(context, RATE_LIMITS.estimates, ctx.state.userId);
      const estimate = await calculateEstimate(context, ctx.state.userId, request);
      return (unit) => saveEstimate(unit, estimate);
    });
  });

  router.get('/estimate/:id/forecast', async (ctx) => {
    ctx.body = await getForecast(context, ctx.state.userId, parseId(ctx));
  });
}
