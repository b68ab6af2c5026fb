import { SERVER_TIME_HEADER } from '@mobility/domain';
import Koa, { type Middleware } from 'koa';
import { ApiError } from '../api-error.ts';
import type { PositionBuffer } from '../modules/positions/position-buffer.ts';
import type { ServerContext } from '../server-context.ts';
import { createRouters } from './create-routers.ts';
import { createErrorHandler } from './error-handler.ts';
import type { Metrics } from './metrics.ts';
import { parseJsonBody } from './parse-json-body.ts';

function setResponseHeaders({ clock }: ServerContext): Middleware {
  return async (ctx, next) => {
    ctx.set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
    await next();
    ctx.set(SERVER_TIME_HEADER, clock.getTime().toISOString());
  };
}

function rejectWhenOverloaded({ isOverloaded }: ServerContext): Middleware {
  return async (_ctx, next) => {
    if (isOverloaded()) {
      throw new ApiError('server_unavailable', 'The server is overloaded', {
        retryAfterSeconds: 1,
      });
    }
    await next();
  };
}

export function createApp(
  context: ServerContext,
  positionBuffer: PositionBuffer,
  metrics: Metrics,
): Koa {
  const { trustedProxyCount } = context.config;
  const app = new Koa({ proxy: trustedProxyCount > 0, maxIpsCount: trustedProxyCount });
  // The error handler catches every route error, so only socket errors reach this event.
  app.on('error', () => context.logger.debug('A client connection failed'));

  app.use(metrics.measureRequest);
  app.use(setResponseHeaders(context));
  app.use(createErrorHandler(context));
  app.use(rejectWhenOverloaded(context));
  app.use(parseJsonBody);
  for (const middleware of context.middleware ?? []) {
    app.use(middleware);
  }

  const routers = createRouters(context, positionBuffer, metrics);
  app.use(routers.publicRouter.routes());
  app.use(routers.userRouter.routes());
  app.use(routers.operatorRouter.routes());
  app.use(routers.publicRouter.allowedMethods({ throw: true }));
  return app;
}
