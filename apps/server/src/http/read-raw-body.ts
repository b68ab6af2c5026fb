import type { Context } from 'koa';
import getRawBody from 'raw-body';

/** The paths whose handlers call `readRawBody`. The JSON body parser skips them. */
export const RAW_BODY_PATHS = new Set(['/photos', '/operator/zones', '/operator/places']);

/** Reads an upload after authentication, and sets it as the body that an idempotency key covers. */
export async function readRawBody(
  ctx: Pick<Context, 'req' | 'request'>,
  limitBytes: number,
): Promise<Buffer> {
  const body = await getRawBody(ctx.req, { length: ctx.request.length, limit: limitBytes });
  ctx.request.body = body;
  return body;
}
