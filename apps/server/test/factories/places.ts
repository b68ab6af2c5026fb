import { CITY_CENTER } from '@mobility/domain';
import { noop } from 'es-toolkit';
import type { GeocodingProvider } from '../../src/adapters/geocoding/geocoding-provider.ts';
import { type CatalogPlace, replacePlaces } from '../../src/modules/places/place-catalog.ts';
import { createTestServer } from '../create-test-server.ts';
import { createFakeGeocodingProvider } from '../fakes/fake-providers.ts';
import { createCustomer } from './users.ts';

const DEFAULT_PLACE = {
  category: 'landmark',
  nameMn: '',
  nameEn: '',
  district: '',
  ...CITY_CENTER,
};

/** Returns an English-speaking customer of a server whose whole catalog is `places`. */
export async function createCatalogCustomer(
  places: Partial<CatalogPlace>[],
  providerMethods: Partial<GeocodingProvider> = {},
) {
  const server = await createTestServer({
    geocodingProvider: { ...createFakeGeocodingProvider(), ...providerMethods },
    errorReporter: { reportError: noop },
  });
  const catalog = places.map((place, index) => ({
    id: `place-${index}`,
    ...DEFAULT_PLACE,
    ...place,
  }));
  await server.context.db.transaction().execute((db) => replacePlaces(db, catalog));
  return createCustomer(server);
}
