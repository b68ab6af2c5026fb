import { omit } from 'es-toolkit';
import type Joi from 'joi';
import type { Context } from 'koa';
import { type PageRequest, pageRequestSchema } from '../../database/pagination.ts';
import { parseQuery } from '../../http/validation.ts';
import { validateInput } from './validate-input.ts';

/** Splits the query parameters of a list into its filter and its page. */
export function parseListQuery<Filter>(
  ctx: Pick<Context, 'query'>,
  filterSchema: Joi.ObjectSchema<Filter>,
): { filter: Filter; page: PageRequest } {
  return {
    filter: validateInput(omit(ctx.query, ['cursor', 'limit']), filterSchema),
    page: parseQuery(ctx, pageRequestSchema),
  };
}
