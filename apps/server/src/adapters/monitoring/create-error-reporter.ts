import * as Sentry from '@sentry/node';
import { isSameMinute } from 'date-fns/isSameMinute';
import type { Logger } from 'pino';
import type { Clock } from '../clock.ts';
import type { ErrorReporter } from './error-reporter.ts';
import { sanitizeError } from './sanitize-error.ts';

/**
 * Writes a log line and, after `initializeSentry`, sends a Sentry event. During an outage one error
 * repeats many times a second, so a repeat within the same minute is only logged at debug level.
 */
export function createErrorReporter(logger: Logger, clock: Clock): ErrorReporter {
  const reportedKeys = new Set<string>();
  let lastErrorAt = clock.getTime();

  /** Returns whether `key` has already occurred in the current minute. */
  function recordOccurrence(key: string): boolean {
    const now = clock.getTime();
    if (!isSameMinute(now, lastErrorAt)) {
      reportedKeys.clear();
    }
    lastErrorAt = now;
    const isRepeat = reportedKeys.has(key);
    reportedKeys.add(key);
    return isRepeat;
  }

  return {
    reportError(error, { operation, userId }) {
      const sanitizedError = sanitizeError(error);
      const logFields = { err: sanitizedError, operation, userId };
      const isRepeat = recordOccurrence(`${operation} ${sanitizedError.message}`);
      if (isRepeat) {
        logger.debug(logFields, 'Operation failed again');
        return;
      }

      logger.error(logFields, 'Operation failed');
      Sentry.captureException(sanitizedError, {
        tags: { operation },
        user: userId === undefined ? undefined : { id: userId },
      });
    },
  };
}
