import { bodyParser } from '@koa/bodyparser';
import type { Context, Next } from 'koa';
import { ApiError } from '../api-error.ts';
import { assertJsonDepth } from './assert-json-depth.ts';
import { RAW_BODY_PATHS } from './read-raw-body.ts';

const MAX_JSON_BODY_BYTES = 100 * 1024;

const readJson = bodyParser({ enableTypes: ['json'], jsonLimit: MAX_JSON_BODY_BYTES });

/** The parser reads another content type as `{}`, which would acknowledge an ignored change. */
function assertPlainJson(ctx: Context): void {
  if (ctx.request.length !== 0 && ctx.is('json') === false) {
    throw new ApiError('malformed_request', 'Content-Type must be application/json');
  }
  if (!['', 'identity'].includes(ctx.get('Content-Encoding'))) {
    throw new ApiError('malformed_request', 'Content-Encoding is not supported');
  }
}

export async function parseJsonBody(ctx: Context, next: Next): Promise<void> {
  if (RAW_BODY_PATHS.has(ctx.path)) {
    await next();
    return;
  }
  assertPlainJson(ctx);
  await readJson(ctx, () => {
    assertJsonDepth(ctx.request.body);
    return next();
  });
}
