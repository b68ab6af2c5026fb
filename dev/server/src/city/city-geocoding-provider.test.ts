import { describe, expect, it } from 'vitest';
import { createCityGeocodingProvider } from './city-geocoding-provider.ts';
import { createRoad, getPosition, loadTestCity } from './test/load-test-city.ts';

const { signal } = new AbortController();
const STREET_URI = 'city://streets/narnizam';

async function createProvider() {
  const road = createRoad([0, 0], [2000, 0], { name: 'Нарны зам', name_en: 'Sun Road' });
  return createCityGeocodingProvider(await loadTestCity([road]));
}

describe('suggestPlaces', () => {
  it.each(['нарны', 'narnii zam', 'sun'])('finds a street by query=%s', async (query) => {
    const provider = await createProvider();

    const places = await provider.suggestPlaces({ query, language: 'en', origin: null }, signal);

    expect(places).toMatchObject([
      { uri: STREET_URI, label: 'Sun Road', description: 'Нарны зам' },
    ]);
  });

  it.each(['peace', '?!'])('finds nothing for query=%s', async (query) => {
    const provider = await createProvider();

    const places = await provider.suggestPlaces({ query, language: 'en', origin: null }, signal);

    expect(places).toEqual([]);
  });
});

describe('resolvePlace', () => {
  it('returns the middle of the street', async () => {
    const provider = await createProvider();

    expect(await provider.resolvePlace(STREET_URI, 'mn', signal)).toEqual({
      label: 'Нарны зам',
      lat: expect.closeTo(47.9188, 4),
      lng: expect.closeTo(106.931, 4),
    });
  });

  it('returns null for an unknown uri', async () => {
    const provider = await createProvider();

    expect(await provider.resolvePlace('city://streets/unknown', 'mn', signal)).toBeNull();
  });
});

describe('findAddress', () => {
  it('labels a position with a landmark 100 m away', async () => {
    const provider = await createProvider();
    const position = getPosition([100, 0]);

    const address = await provider.findAddress(position, 'mn', signal);

    expect(address).toEqual({ ...position, label: 'Төв зах' });
  });

  it('uses the nearest named road when no landmark is near', async () => {
    const provider = await createProvider();

    const address = await provider.findAddress(getPosition([900, 400]), 'en', signal);

    expect(address?.label).toBe('Sun Road');
  });

  it('returns null outside the city', async () => {
    const provider = await createProvider();

    expect(await provider.findAddress(getPosition([0, 50_000]), 'en', signal)).toBeNull();
  });
});
