export { type Clock, systemClock } from './adapters/clock.ts';
export type {
  GeocodingProvider,
  SuggestionRequest,
} from './adapters/geocoding/geocoding-provider.ts';
export type { RouteRequest, RoutingProvider } from './adapters/routing/routing-provider.ts';
export type { CodeMessage } from './adapters/sms/code-sender.ts';
export { ApiError } from './api-error.ts';
export { createServer, type Server } from './create-server.ts';
export { DatabaseConnectionError } from './database/database-errors.ts';
export { migrateDatabase } from './database/migrate-database.ts';
export { parseBody, parseQuery, parseValue } from './http/validation.ts';
export { hashToken } from './modules/auth/hashing.ts';
export { importStarterDataIfEmpty } from './modules/operator/import-starter-data.ts';
export { parsePlaces } from './modules/operator/imports/parse-places.ts';
export { checkInvariants } from './modules/operator/invariants/check-invariants.ts';
export { type CatalogPlace, replacePlaces } from './modules/places/place-catalog.ts';
export type { ServerConfig, ServerDependencies } from './server-context.ts';
