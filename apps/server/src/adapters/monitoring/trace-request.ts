import * as Sentry from '@sentry/node';
import type { Next, ParameterizedContext } from 'koa';

type RoutedContext = ParameterizedContext<unknown, { routerPath?: string }>;

/** Records a Sentry span with the route pattern. The URL can hold a share token or a search text. */
export async function traceRequest(context: RoutedContext, next: Next): Promise<void> {
  const span = Sentry.startNewTrace(() =>
    Sentry.startInactiveSpan({ op: 'http.server', name: context.method }),
  );
  try {
    await next();
  } finally {
    span.updateName(`${context.method} ${context.routerPath ?? 'unmatched'}`);
    Sentry.setHttpStatus(span, context.status);
    span.end();
  }
}
