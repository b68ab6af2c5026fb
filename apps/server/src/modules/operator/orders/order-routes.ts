import type { Router } from '@koa/router';
import { ORDER_STATES } from '@mobility/domain';
import Joi from 'joi';
import { runIdempotentWrite } from '../../../http/idempotency.ts';
import { parseId } from '../../../http/validation.ts';
import type { ServerContext } from '../../../server-context.ts';
import { reasonSchema, phoneNumberSchema } from '../field-schemas.ts';
import { parseListQuery } from '../parse-list-query.ts';
import { validateInput } from '../validate-input.ts';
import { completeOrderAsOperator, type CompletionRequest } from './complete-order.ts';
import { getOperatorOrder, type OrderSearch, searchOrders } from './order-queries.ts';
import { voidOrder } from './void-order.ts';

const MAX_FINAL_FARE = 100_000_000;

const orderSearchSchema = Joi.object<OrderSearch>({
  phone: phoneNumberSchema,
  state: Joi.valid(...ORDER_STATES),
});

const completionSchema = Joi.object<CompletionRequest>({
  finalFare: Joi.number().integer().min(0).max(MAX_FINAL_FARE).required(),
  reason: reasonSchema,
});

const voidSchema = Joi.object<{ reason?: string }>({ reason: reasonSchema });

export function registerOperatorOrderRoutes(router: Router, context: ServerContext): void {
  router.get('/orders', async (ctx) => {
    const { filter, page } = parseListQuery(ctx, orderSearchSchema);
    ctx.body = await searchOrders(context.db, filter, page);
  });

  router.get('/orders/:id', async (ctx) => {
    ctx.body = await getOperatorOrder(context.db, parseId(ctx));
  });

  router.post('/orders/:id/complete', async (ctx) => {
    const orderId = parseId(ctx);
    const request = validateInput(ctx.request.body, completionSchema);
    ctx.body = await runIdempotentWrite(context, ctx, (unit) =>
      completeOrderAsOperator(unit, orderId, request),
    );
  });

  router.post('/orders/:id/void', async (ctx) => {
    const orderId = parseId(ctx);
    const { reason } = validateInput(ctx.request.body, voidSchema);
    ctx.body = await runIdempotentWrite(context, ctx, (unit) => voidOrder(unit, orderId, reason));
  });
}
