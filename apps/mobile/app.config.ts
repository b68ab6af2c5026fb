import { type } from 'arktype';
import { pickBy } from 'es-toolkit';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import englishLocale from './locales/en.json';
import type { AppSettings } from './src/adapters/create-production-adapters.ts';

const environmentSchema = type({
  // Release builds refuse plain HTTP on both platforms.
  SERVER_URL: type(/^https:\/\/[^/?#\s]+$/).describe('an HTTPS origin without a trailing slash'),
  YANDEX_MAPKIT_API_KEY: 'string',
  APP_IDENTIFIER: type(/^[a-z][a-z\d]*(?:\.[a-z][a-z\d]*)+$/).describe('a reverse domain name'),
  EAS_PROJECT_ID: 'string.uuid',
  'GOOGLE_SERVICES_JSON?': 'string',
  'SENTRY_DSN?': 'string.url',
});

function readEnvironment(): typeof environmentSchema.infer {
  const environment = environmentSchema(pickBy(process.env, (value) => value !== ''));
  if (environment instanceof type.errors) {
    throw new Error(
      `Invalid build settings (see apps/mobile/.env.example):\n${environment.summary}`,
    );
  }
  if (process.env.EAS_BUILD_PLATFORM === 'android' && !environment.GOOGLE_SERVICES_JSON) {
    throw new Error('GOOGLE_SERVICES_JSON is required for push messages on Android');
  }
  return environment;
}

/** Adds the operator's settings to `config`, which holds app.json. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const environment = readEnvironment();
  const settings: AppSettings = {
    serverUrl: environment.SERVER_URL,
    mapKitApiKey: environment.YANDEX_MAPKIT_API_KEY,
    sentryDsn: environment.SENTRY_DSN,
  };
  return {
    ...config,
    ios: {
      ...config.ios,
      bundleIdentifier: environment.APP_IDENTIFIER,
      infoPlist: { ...config.ios?.infoPlist, ...englishLocale.ios },
    },
    android: {
      ...config.android,
      package: environment.APP_IDENTIFIER,
      googleServicesFile: environment.GOOGLE_SERVICES_JSON,
    },
    extra: { settings, eas: { projectId: environment.EAS_PROJECT_ID } },
  };
}
