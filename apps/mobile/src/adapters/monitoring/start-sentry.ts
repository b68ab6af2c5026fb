import * as Sentry from '@sentry/react-native';
import { pick } from 'es-toolkit';
import type { MonitoringAdapter } from './monitoring-adapter.ts';

const TRACES_SAMPLE_RATE = 0.05;

/** Keeps only requests, without their query. Console and touch breadcrumbs can hold users' text. */
function sanitizeBreadcrumb(breadcrumb: Sentry.Breadcrumb): Sentry.Breadcrumb | null {
  const { type, data } = breadcrumb;
  if (type !== 'http' || !data) {
    return null;
  }
  const url = String(data.url).replace(/[?#].*/, '');
  return { ...breadcrumb, data: { ...pick(data, ['method', 'status_code']), url } };
}

/**
 * Sends nothing if `dsn` is undefined. Sentry core 10 collects no personal data by default. Version 11
 * does, so that upgrade must set `dataCollection`.
 */
export function startSentry(dsn: string | undefined): MonitoringAdapter {
  Sentry.init({
    dsn,
    enabled: dsn !== undefined,
    beforeBreadcrumb: sanitizeBreadcrumb,
    // The iOS SDK records requests with their query, and does not call `beforeBreadcrumb`.
    enableNetworkBreadcrumbs: false,
    tracesSampleRate: TRACES_SAMPLE_RATE,
    integrations: [
      Sentry.appStartIntegration({ standalone: true }),
      // A request span holds the query. The server traces requests instead.
      Sentry.reactNativeTracingIntegration({ traceFetch: false, traceXHR: false }),
    ],
  });
  return {
    setUserId: (userId) => Sentry.setUser(userId === null ? null : { id: userId }),
    reportError: (error) => void Sentry.captureException(error),
  };
}
