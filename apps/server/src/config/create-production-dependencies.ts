import { systemClock } from '../adapters/clock.ts';
import type { ProviderSettings } from '../adapters/create-provider-client.ts';
import { createYandexGeocodingProvider } from '../adapters/geocoding/create-yandex-geocoding-provider.ts';
import { createSmtpMailSender } from '../adapters/mail/create-smtp-mail-sender.ts';
import { createErrorReporter } from '../adapters/monitoring/create-error-reporter.ts';
import { createLogger } from '../adapters/monitoring/create-logger.ts';
import { traceRequest } from '../adapters/monitoring/trace-request.ts';
import { createExpoNotificationSender } from '../adapters/push/create-expo-notification-sender.ts';
import { createYandexRoutingProvider } from '../adapters/routing/create-yandex-routing-provider.ts';
import { createCallProCodeSender } from '../adapters/sms/create-callpro-code-sender.ts';
import type { ServerConfig, ServerDependencies } from '../server-context.ts';
import type { Environment } from './environment-schema.ts';

/** Below the app's request timeout of 10 s. Callers that have a fallback abort earlier. */
const HTTP_PROVIDER_TIMEOUT_MS = 7000;
const SMTP_TIMEOUT_MS = 15_000;

function createServerConfig(environment: Environment): ServerConfig {
  return {
    databaseUrl: environment.DATABASE_URL,
    host: environment.HOST,
    port: environment.PORT,
    publicUrl: environment.PUBLIC_URL,
    hashSecret: environment.HASH_SECRET,
    operatorToken: environment.OPERATOR_TOKEN,
    metricsToken: environment.METRICS_TOKEN,
    operatorEmail: environment.OPERATOR_EMAIL,
    trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
    codeLimitPerAddress: environment.CODE_LIMIT_PER_ADDRESS,
  };
}

function createSettings(baseUrl: string, apiKey: string): ProviderSettings {
  return { baseUrl, apiKey, timeoutMs: HTTP_PROVIDER_TIMEOUT_MS };
}

export function createProductionDependencies(environment: Environment): ServerDependencies {
  const logger = createLogger(environment.LOG_LEVEL);
  const errorReporter = createErrorReporter(logger, systemClock);

  return {
    config: createServerConfig(environment),
    clock: systemClock,
    logger,
    errorReporter,
    middleware: environment.SENTRY_DSN ? [traceRequest] : [],
    routingProvider: createYandexRoutingProvider(
      {
        router: createSettings(environment.YANDEX_ROUTING_URL, environment.YANDEX_ROUTER_API_KEY),
        matrix: createSettings(environment.YANDEX_ROUTING_URL, environment.YANDEX_MATRIX_API_KEY),
      },
      systemClock,
    ),
    geocodingProvider: createYandexGeocodingProvider({
      geosuggest: createSettings(
        environment.YANDEX_GEOSUGGEST_URL,
        environment.YANDEX_GEOSUGGEST_API_KEY,
      ),
      geocoder: createSettings(
        environment.YANDEX_GEOCODER_URL,
        environment.YANDEX_GEOCODER_API_KEY,
      ),
    }),
    codeSender: createCallProCodeSender({
      ...createSettings(environment.CALLPRO_URL, environment.CALLPRO_API_KEY),
      senderNumber: environment.CALLPRO_SENDER_NUMBER,
    }),
    notificationSender: createExpoNotificationSender(
      {
        baseUrl: environment.EXPO_PUSH_URL,
        accessToken: environment.EXPO_ACCESS_TOKEN,
        timeoutMs: HTTP_PROVIDER_TIMEOUT_MS,
      },
      errorReporter,
    ),
    mailSender: createSmtpMailSender({
      url: environment.SMTP_URL,
      isTlsRequired: environment.SMTP_REQUIRE_TLS,
      senderAddress: environment.SMTP_SENDER_ADDRESS,
      timeoutMs: SMTP_TIMEOUT_MS,
    }),
  };
}
