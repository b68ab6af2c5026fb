import type { Router } from '@koa/router';
import { phoneSchema } from '@mobility/domain';
import { ApiError, parseBody, parseValue } from '@mobility/server';
import type { TestServer } from '@mobility/server/test';
import { type } from 'arktype';
import type { Middleware } from 'koa';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];
const MAX_ADVANCE_SECONDS = 366 * 24 * 60 * 60;

const advanceClockSchema = type({ seconds: type.number.atLeast(0).atMost(MAX_ADVANCE_SECONDS) });

/** A web page from another host also connects from loopback, so its origin is checked too. */
const requireLoopback: Middleware = async (ctx, next) => {
  const hostname = URL.parse(ctx.get('Origin') || ctx.href)?.hostname ?? '';
  if (
    !LOOPBACK_ADDRESSES.includes(ctx.socket.remoteAddress ?? '') ||
    !LOOPBACK_HOSTNAMES.includes(hostname)
  ) {
    throw new ApiError('forbidden', `${ctx.path} answers loopback clients only`);
  }
  await next();
};

export function registerDevelopmentRoutes(router: Router, server: TestServer): void {
  router.get('/dev/latest-code', requireLoopback, (ctx) => {
    ctx.body = server.codeSender.messages.at(-1) ?? {};
  });

  router.get('/dev/codes/:phone', requireLoopback, (ctx) => {
    const phone = parseValue(ctx.params.phone, phoneSchema);
    const code = server.codeSender.findLatestCode(phone);
    if (code === undefined) {
      throw new ApiError('not_found', `No code was sent to phone=${phone}`);
    }
    ctx.body = { code };
  });

  router.post('/dev/clock/advance', requireLoopback, async (ctx) => {
    await server.advanceTime({ seconds: parseBody(ctx, advanceClockSchema).seconds });
    ctx.body = { now: server.clock.getTime().toISOString() };
  });
}
