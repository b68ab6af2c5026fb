import type { Router } from '@koa/router';
import { DRIVER_STATUSES, RIDE_CLASSES, SERVICES } from '@mobility/domain';
import Joi from 'joi';
import { pageRequestSchema } from '../../../database/pagination.ts';
import { runIdempotentWrite } from '../../../http/idempotency.ts';
import { parseId, parseQuery } from '../../../http/validation.ts';
import type { ServerContext } from '../../../server-context.ts';
import { listLedgerEntries } from '../../wallet/driver-ledger.ts';
import {
  reasonSchema,
  createSignedAmountSchema,
  phoneNumberSchema,
  slugSchema,
} from '../field-schemas.ts';
import { parseListQuery } from '../parse-list-query.ts';
import { validateInput } from '../validate-input.ts';
import {
  type DriverFilter,
  getDriverDetails,
  getDriverPhoto,
  listDrivers,
} from './driver-queries.ts';
import { PHOTO_KINDS, type PhotoKind } from './photo-kinds.ts';
import { recordSettlement, type SettlementRequest } from './record-settlement.ts';
import { type DriverReview, reviewDriver } from './review-driver.ts';

const MAX_SETTLEMENT_AMOUNT = 100_000_000;

const driverFilterSchema = Joi.object<DriverFilter>({
  status: Joi.valid(...DRIVER_STATUSES),
  phone: phoneNumberSchema,
});

const photoKindSchema = Joi.string<PhotoKind>()
  .valid(...PHOTO_KINDS)
  .label('kind');

const driverReviewSchema = Joi.object<DriverReview>({
  status: Joi.valid(...DRIVER_STATUSES).required(),
  services: Joi.array()
    .items(Joi.valid(...SERVICES))
    .unique(),
  classes: Joi.array()
    .items(Joi.valid(...RIDE_CLASSES))
    .unique(),
  serviceTypeIds: Joi.array().items(slugSchema).unique(),
  reason: reasonSchema.when('status', {
    is: Joi.valid('pending', 'approved'),
    then: Joi.any().strip(),
  }),
});

const settlementSchema = Joi.object<SettlementRequest>({
  amount: createSignedAmountSchema(MAX_SETTLEMENT_AMOUNT).required(),
  reason: reasonSchema,
});

export function registerOperatorDriverRoutes(router: Router, context: ServerContext): void {
  router.get('/drivers', async (ctx) => {
    const { filter, page } = parseListQuery(ctx, driverFilterSchema);
    ctx.body = await listDrivers(context.db, filter, page);
  });

  router.get('/drivers/:id', async (ctx) => {
    ctx.body = await getDriverDetails(context.db, parseId(ctx));
  });

  router.get('/drivers/:id/photos/:kind', async (ctx) => {
    const kind = validateInput(ctx.params.kind, photoKindSchema);
    ctx.body = await getDriverPhoto(context.db, parseId(ctx), kind);
    ctx.type = 'image/jpeg';
  });

  router.get('/drivers/:id/ledger', async (ctx) => {
    ctx.body = await listLedgerEntries(
      context.db,
      parseId(ctx),
      parseQuery(ctx, pageRequestSchema),
    );
  });

  router.put('/drivers/:id/review', async (ctx) => {
    const driverId = parseId(ctx);
    const review = validateInput(ctx.request.body, driverReviewSchema);
    ctx.body = await runIdempotentWrite(context, ctx, (unit) =>
      reviewDriver(unit, driverId, review),
    );
  });

  router.post('/drivers/:id/settlements', async (ctx) => {
    const driverId = parseId(ctx);
    const request = validateInput(ctx.request.body, settlementSchema);
    ctx.body = await runIdempotentWrite(context, ctx, (unit) =>
      recordSettlement(unit, driverId, request),
    );
  });
}
