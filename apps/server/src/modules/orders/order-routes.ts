import {
  changeDestinationSchema,
  createOrderSchema,
  destinationEstimateSchema,
  orderFilterSchema,
  ratingSchema,
  transitionSchema,
} from '@mobility/domain';
import { ApiError } from '../../api-error.ts';
import { pageRequestSchema } from '../../database/pagination.ts';
import type { UserRouter } from '../../http/authentication.ts';
import { runIdempotentWrite, runPreparedWrite } from '../../http/idempotency.ts';
import { parseBody, parseId, parseQuery } from '../../http/validation.ts';
import { consumeRateLimit, RATE_LIMITS } from '../../rate-limits.ts';
import type { ServerContext } from '../../server-context.ts';
import { saveEstimate } from '../pricing/estimates.ts';
import { changeDestination, estimateDestinationChange } from './change-destination.ts';
import { createOrder } from './create-order.ts';
import { getOrder, listOrders } from './order-queries.ts';
import { rateOrder } from './rate-order.ts';
import { redactStoredOrder } from './redact-stored-order.ts';
import { reportStepConflict } from './report-step-conflict.ts';
import { transitionOrder } from './transition-order.ts';

export function registerOrderRoutes(router: UserRouter, context: ServerContext): void {
  router.post('/orders', async (ctx) => {
    const request = parseBody(ctx, createOrderSchema);
    ctx.body = await runIdempotentWrite(context, ctx, (unit) =>
      createOrder(unit, ctx.state.userId, request),
    );
  });

  router.get('/orders', async (ctx) => {
    const filter = parseQuery(ctx, orderFilterSchema);
    const page = parseQuery(ctx, pageRequestSchema);
    ctx.body = await listOrders(context.db, ctx.state.userId, filter, page);
  });

  router.get('/orders/:id', async (ctx) => {
    ctx.body = await getOrder(context.db, ctx.state.userId, parseId(ctx));
  });

  router.post('/orders/:id/transition', async (ctx) => {
    const { userId } = ctx.state;
    const orderId = parseId(ctx);
    const request = parseBody(ctx, transitionSchema);
    try {
      ctx.body = await runIdempotentWrite(
        context,
        ctx,
        (unit) => transitionOrder(unit, userId, orderId, request),
        redactStoredOrder,
      );
    } catch (error) {
      if (error instanceof ApiError && error.code === 'order_cancelled') {
        await reportStepConflict(context, userId, orderId, request);
      }
      throw error;
    }
  });

  router.post('/orders/:id/destination/estimate', async (ctx) => {
    const orderId = parseId(ctx);
    const { dropoff } = parseBody(ctx, destinationEstimateSchema);
    ctx.body = await runPreparedWrite(context, ctx, async () => {
      await consumeRateLimit(context, RATE_LIMITS.estimates, ctx.state.userId);
      const estimate = await estimateDestinationChange(context, ctx.state.userId, orderId, dropoff);
      return (unit) => saveEstimate(unit, estimate);
    });
  });

  router.put('/orders/:id/destination', async (ctx) => {
    const orderId = parseId(ctx);
    const { estimateId } = parseBody(ctx, changeDestinationSchema);
    ctx.body = await runIdempotentWrite(
      context,
      ctx,
      (unit) => changeDestination(unit, ctx.state.userId, orderId, estimateId),
      redactStoredOrder,
    );
  });

  router.post('/orders/:id/rating', async (ctx) => {
    const orderId = parseId(ctx);
    const request = parseBody(ctx, ratingSchema);
    ctx.body = await runIdempotentWrite(context, ctx, (unit) =>
      rateOrder(unit, ctx.state.userId, orderId, request),
    );
  });
}
