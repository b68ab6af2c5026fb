import type { Router } from '@koa/router';
import Joi from 'joi';
import { runIdempotentWrite } from '../../../http/idempotency.ts';
import type { ServerContext } from '../../../server-context.ts';
import { reasonSchema, createSignedAmountSchema, phoneNumberSchema } from '../field-schemas.ts';
import { validateInput } from '../validate-input.ts';
import { type BonusRequest, grantBonus } from './grant-bonus.ts';

const MAX_BONUS_AMOUNT = 1_000_000;

const bonusRequestSchema = Joi.object<BonusRequest>({
  phone: phoneNumberSchema.required(),
  amount: createSignedAmountSchema(MAX_BONUS_AMOUNT).required(),
  reason: reasonSchema,
});

export function registerBonusRoute(router: Router, context: ServerContext): void {
  router.post('/bonuses', async (ctx) => {
    const request = validateInput(ctx.request.body, bonusRequestSchema);
    ctx.body = await runIdempotentWrite(context, ctx, (unit) => grantBonus(unit, request));
  });
}
