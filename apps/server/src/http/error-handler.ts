import type { RouterMiddleware } from '@koa/router';
import type { ErrorResponse } from '@mobility/domain';
import { match, P } from 'ts-pattern';
import { ApiError } from '../api-error.ts';
import { isTransientDatabaseError } from '../database/database-errors.ts';
import type { ServerContext } from '../server-context.ts';
import { getRoutePattern } from './get-route-pattern.ts';

/** The body parser, raw-body and the router throw errors that have a 4xx `status`. */
function convertError(error: unknown): ApiError {
  return match(error)
    .with(P.instanceOf(ApiError), (apiError) => apiError)
    .with(
      { status: 413, limit: P.number },
      ({ limit }) =>
        new ApiError('payload_too_large', `Request body exceeds the limit of ${limit} bytes`),
    )
    .with(
      { status: P.union(405, 501) },
      () => new ApiError('method_not_allowed', 'The path does not support this HTTP method'),
    )
    .with(
      { status: P.number.between(400, 499), message: P.string },
      ({ message }) => new ApiError('malformed_request', `Malformed request: ${message}`),
    )
    .when(
      isTransientDatabaseError,
      () =>
        new ApiError('server_unavailable', 'The database is unavailable', { retryAfterSeconds: 1 }),
    )
    .otherwise(() => new ApiError('internal_error', 'Unexpected server error'));
}

export function createErrorHandler({
  errorReporter,
}: ServerContext): RouterMiddleware<{ userId?: string }> {
  return async (ctx, next) => {
    try {
      await next();
      if (ctx.status === 404 && !ctx.body) {
        throw new ApiError('not_found', `No route matches ${ctx.method} ${ctx.path}`);
      }
    } catch (error) {
      const { status, code, message, details } = convertError(error);
      if (status >= 500 && !(error instanceof ApiError)) {
        errorReporter.reportError(error, {
          operation: `${ctx.method} ${getRoutePattern(ctx)}`,
          userId: ctx.state.userId,
        });
      }
      if (details.retryAfterSeconds !== undefined) {
        ctx.set('Retry-After', String(details.retryAfterSeconds));
      }
      ctx.status = status;
      ctx.body = { error: { code, message, ...details } } satisfies ErrorResponse;
    }
  };
}
