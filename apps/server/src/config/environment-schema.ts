import Joi from 'joi';
import type { LevelWithSilent } from 'pino';

const MIN_SECRET_LENGTH = 32;

/** docs/deployment.md describes each setting. */
export interface Environment {
  DATABASE_URL: string;
  HOST: string;
  PORT: number;
  PUBLIC_URL: string;
  TRUSTED_PROXY_COUNT: number;
  CODE_LIMIT_PER_ADDRESS: number;
  HASH_SECRET: string;
  OPERATOR_TOKEN: string;
  METRICS_TOKEN: string;
  OPERATOR_EMAIL: string;
  YANDEX_ROUTER_API_KEY: string;
  YANDEX_MATRIX_API_KEY: string;
  YANDEX_GEOSUGGEST_API_KEY: string;
  YANDEX_GEOCODER_API_KEY: string;
  YANDEX_ROUTING_URL: string;
  YANDEX_GEOSUGGEST_URL: string;
  YANDEX_GEOCODER_URL: string;
  CALLPRO_API_KEY: string;
  CALLPRO_SENDER_NUMBER: string;
  CALLPRO_URL: string;
  EXPO_ACCESS_TOKEN: string;
  EXPO_PUSH_URL: string;
  SMTP_URL: string;
  SMTP_SENDER_ADDRESS: string;
  SMTP_REQUIRE_TLS: boolean;
  SENTRY_DSN?: string;
  SENTRY_ENVIRONMENT: string;
  SENTRY_TRACES_SAMPLE_RATE: number;
  LOG_LEVEL: LevelWithSilent;
}

/** Outputs the origin without a trailing slash. */
const originSchema = Joi.string().custom((value: string, helpers) => {
  const url = URL.parse(value);
  if (url?.protocol.startsWith('http') && url.href === `${url.origin}/`) {
    return url.origin;
  }
  return helpers.message({ custom: '{#label} must be an HTTP or HTTPS origin without a path' });
});

const secretSchema = Joi.string().min(MIN_SECRET_LENGTH).required();
/** HTTP removes the white space around a header value, so an untrimmed token would never match. */
const tokenSchema = secretSchema.trim();
const apiKeySchema = Joi.string().trim().required();
const emailSchema = Joi.string().email({ tlds: false }).required();

// Joi's default message for `pattern` quotes the value, so each pattern has its own message.
export const environmentSchema = Joi.object<Environment, true>({
  DATABASE_URL: Joi.string()
    .uri({ scheme: ['postgres', 'postgresql'] })
    .required(),
  HOST: Joi.string().hostname().default('127.0.0.1'),
  PORT: Joi.number().port().default(3000),
  PUBLIC_URL: originSchema.required(),
  TRUSTED_PROXY_COUNT: Joi.number().integer().min(0).default(0),
  CODE_LIMIT_PER_ADDRESS: Joi.number().integer().min(1).default(200),

  HASH_SECRET: secretSchema,
  OPERATOR_TOKEN: tokenSchema
    .invalid(Joi.ref('HASH_SECRET'))
    .messages({ 'any.invalid': '{#label} must differ from HASH_SECRET' }),
  METRICS_TOKEN: tokenSchema
    .invalid(Joi.ref('HASH_SECRET'), Joi.ref('OPERATOR_TOKEN'))
    .messages({ 'any.invalid': '{#label} must differ from HASH_SECRET and OPERATOR_TOKEN' }),
  OPERATOR_EMAIL: emailSchema,

  YANDEX_ROUTER_API_KEY: apiKeySchema,
  YANDEX_MATRIX_API_KEY: apiKeySchema,
  YANDEX_GEOSUGGEST_API_KEY: apiKeySchema,
  YANDEX_GEOCODER_API_KEY: apiKeySchema,
  YANDEX_ROUTING_URL: originSchema.default('https://api.routing.yandex.net'),
  YANDEX_GEOSUGGEST_URL: originSchema.default('https://suggest-maps.yandex.ru'),
  YANDEX_GEOCODER_URL: originSchema.default('https://geocode-maps.yandex.ru'),

  CALLPRO_API_KEY: apiKeySchema,
  CALLPRO_SENDER_NUMBER: Joi.string()
    .pattern(/^\d+$/)
    .message('{#label} must contain only digits')
    .required(),
  CALLPRO_URL: originSchema.default('https://api-text.callpro.mn'),

  EXPO_ACCESS_TOKEN: apiKeySchema,
  EXPO_PUSH_URL: originSchema.default('https://exp.host'),

  SMTP_URL: Joi.string()
    .uri({ scheme: ['smtp', 'smtps'] })
    .required(),
  SMTP_SENDER_ADDRESS: emailSchema,
  SMTP_REQUIRE_TLS: Joi.boolean().default(true),

  SENTRY_DSN: Joi.string()
    .pattern(/^https?:\/\/\w+@\S+\/\d+$/)
    .message('{#label} must have the format https://KEY@HOST/PROJECT_ID'),
  SENTRY_ENVIRONMENT: Joi.string().default('production'),
  SENTRY_TRACES_SAMPLE_RATE: Joi.number().min(0).max(1).default(0.01),
  LOG_LEVEL: Joi.string().valid('debug', 'info', 'warn', 'error', 'silent').default('info'),
});
