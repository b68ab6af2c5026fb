import * as Sentry from '@sentry/node';
import type { Logger } from 'pino';
import type { ErrorReporter } from './error-reporter.ts';
import { sanitizeError } from './sanitize-error.ts';

/** Writes a log line for each error and, after `initializeSentry`, also sends a Sentry event. */
export function createErrorReporter(logger: Logger): ErrorReporter {
  return {
    reportError(error, { operation, userId }) {
      const sanitizedError = sanitizeError(error);
      logger.error({ err: sanitizedError, operation, userId }, 'Operation failed');
      Sentry.captureException(sanitizedError, {
        tags: { operation },
        user: userId === undefined ? undefined : { id: userId },
      });
    },
  };
}
