import {
  type Address,
  calculateDistanceMeters,
  type Coordinates,
  type Language,
} from '@mobility/domain';
import { ApiError } from '../../api-error.ts';
import { callProvider } from '../../call-provider.ts';
import type { Database } from '../../database/database.ts';
import type { ServerContext } from '../../server-context.ts';
import { findNearestPlace } from './catalog-locations.ts';
import { getPlaceName } from './place-catalog.ts';

const REVERSE_TIMEOUT_MS = 1500;
const RESOLVE_TIMEOUT_MS = 4000;

/** The name of a place farther away would send the driver to the wrong building. */
const MAX_NEARBY_PLACE_METERS = 250;

async function getNearbyPlaceName(
  db: Database,
  point: Coordinates,
  language: Language,
): Promise<string> {
  const place = await findNearestPlace(db, point);
  if (!place || calculateDistanceMeters(point, place) > MAX_NEARBY_PLACE_METERS) {
    return '';
  }
  return getPlaceName(place, language);
}

/** Labels `point` from the provider, else from the catalog, else with an empty string. */
export async function findAddress(
  context: ServerContext,
  point: Coordinates,
  language: Language,
): Promise<Address> {
  const address = await callProvider(context, {
    operation: 'findAddress',
    timeoutMs: REVERSE_TIMEOUT_MS,
    sendRequest: (signal) => context.geocodingProvider.findAddress(point, language, signal),
  });
  const label = address?.label ?? (await getNearbyPlaceName(context.db, point, language));
  return { ...point, label };
}

export async function resolvePlace(
  context: ServerContext,
  uri: string,
  language: Language,
): Promise<Address> {
  const response = await callProvider(context, {
    operation: 'resolvePlace',
    timeoutMs: RESOLVE_TIMEOUT_MS,
    sendRequest: async (signal) => ({
      address: await context.geocodingProvider.resolvePlace(uri, language, signal),
    }),
  });
  if (!response) {
    throw new ApiError('provider_unavailable', 'The geocoding provider did not resolve uri');
  }
  if (!response.address) {
    throw new ApiError('not_found', 'uri does not identify a place', { field: 'uri' });
  }
  return response.address;
}
