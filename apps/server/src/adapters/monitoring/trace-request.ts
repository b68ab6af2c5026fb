import * as Sentry from '@sentry/node';
import type { Next, ParameterizedContext } from 'koa';

type RoutedContext = ParameterizedContext<unknown, { routerPath?: string }>;

/** Records a Sentry span with the route pattern. The URL can hold a share token or a search text. */
export async function traceRequest(ctx: RoutedContext, next: Next): Promise<void> {
  const span = Sentry.startNewTrace(() =>
    Sentry.startInactiveSpan({ op: 'http.server', name: ctx.method }),
  );
  // The status is final only after the error handler has run.
  ctx.res.once('close', () => {
    span.updateName(`${ctx.method} ${ctx.routerPath ?? 'unmatched'}`);
    Sentry.setHttpStatus(span, ctx.status);
    span.end();
  });
  await next();
}
