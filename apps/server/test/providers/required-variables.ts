/** A valid value for every required setting. Each credential contains the word `secret`. */
export const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://mobility:secret-password@database.invalid/mobility',
  PUBLIC_URL: 'https://api.example.com',
  HASH_SECRET: 'secret-hash-key-0123456789abcdef',
  OPERATOR_TOKEN: 'secret-operator-0123456789abcdef',
  METRICS_TOKEN: 'secret-metrics-00123456789abcdef',
  OPERATOR_EMAIL: 'operator@example.com',
  YANDEX_ROUTER_API_KEY: 'secret-router-key',
  YANDEX_MATRIX_API_KEY: 'secret-matrix-key',
  YANDEX_GEOSUGGEST_API_KEY: 'secret-geosuggest-key',
  YANDEX_GEOCODER_API_KEY: 'secret-geocoder-key',
  CALLPRO_API_KEY: 'secret-callpro-key',
  CALLPRO_SENDER_NUMBER: '72000000',
  EXPO_ACCESS_TOKEN: 'secret-expo-token',
  SMTP_URL: 'smtp://mobility:secret-password@smtp.invalid:587',
  SMTP_SENDER_ADDRESS: 'app@example.com',
};
