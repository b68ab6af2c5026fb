import type { Router } from '@koa/router';
import { DRIVER_STATUSES, RIDE_CLASSES, SERVICES } from '@mobility/domain';
import Joi from 'joi';
import { ApiError } from '../../api-error.ts';
import { runIdempotentWrite } from '../../http/idempotency.ts';
import { parseId } from '../../http/validation.ts';
import type { ServerContext } from '../../server-context.ts';
import { type DriverReview, reviewDriver } from './review-driver.ts';

const driverReviewSchema = Joi.object<DriverReview>({
  status: Joi.valid(...DRIVER_STATUSES).required(),
  services: Joi.array()
    .items(Joi.valid(...SERVICES))
    .default([]),
  classes: Joi.array()
    .items(Joi.valid(...RIDE_CLASSES))
    .default([]),
  serviceTypeIds: Joi.array().items(Joi.string()).default([]),
  reason: Joi.string().default(null),
});

export function registerOperatorRoutes(router: Router, context: ServerContext): void {
  router.put('/drivers/:id/review', async (ctx) => {
    const driverId = parseId(ctx);
    const result = driverReviewSchema.validate(ctx.request.body);
    if (result.error) {
      throw new ApiError('validation_failed', result.error.message);
    }
    ctx.body = await runIdempotentWrite(context, ctx, (unit) =>
      reviewDriver(unit, driverId, result.value),
    );
  });
}
