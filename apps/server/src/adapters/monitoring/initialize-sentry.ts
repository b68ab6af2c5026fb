import * as Sentry from '@sentry/node';

interface SentrySettings {
  /** Without a DSN the SDK sends nothing. */
  dsn: string | undefined;
  environment: string;
  tracesSampleRate: number;
}

/**
 * The default integrations attach URLs, headers, SQL and console output, and capture errors that
 * are not sanitized. They are off, so `createErrorReporter` and `traceRequest` are the only sources.
 */
export function initializeSentry(settings: SentrySettings): void {
  Sentry.init({
    ...settings,
    defaultIntegrations: false,
    enableRuntimeChannelInjection: false,
    integrations: [Sentry.linkedErrorsIntegration()],
    dataCollection: { userInfo: false },
  });
}
