import type { RouterContext } from '@koa/router';
import * as Sentry from '@sentry/node';
import type { Next, ParameterizedContext } from 'koa';
import { getRoutePattern } from '../../http/get-route-pattern.ts';

type RoutedContext = ParameterizedContext<unknown, Pick<RouterContext, 'matched'>>;

/** Records a Sentry span with the route pattern. The URL can hold a share token or a search text. */
export async function traceRequest(ctx: RoutedContext, next: Next): Promise<void> {
  const span = Sentry.startNewTrace(() =>
    Sentry.startInactiveSpan({ op: 'http.server', name: ctx.method }),
  );
  // The status is final only after the error handler has run.
  ctx.res.once('close', () => {
    span.updateName(`${ctx.method} ${getRoutePattern(ctx)}`);
    Sentry.setHttpStatus(span, ctx.status);
    span.end();
  });
  await next();
}
