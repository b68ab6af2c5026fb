import { once } from 'node:events';
import { CITY_CENTER, offsetCoordinates, type Page, type Place } from '@mobility/domain';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { createCatalogCustomer } from '../../../test/factories/places.ts';
import type { UserClient } from '../../../test/index.ts';

const MARKET = {
  id: 'market',
  nameMn: 'Нарантуул зах',
  nameEn: 'Narantuul Market',
  district: 'Баянзүрх',
};

function createSuggestionProvider(label: string, distanceMeters: number | null = null) {
  const suggestion = {
    id: 'suggestion',
    uri: 'place://1',
    label,
    description: '',
    category: 'address',
    distanceMeters,
  };
  return { suggestPlaces: () => Promise.resolve([suggestion]) };
}

async function searchMarket(
  customer: UserClient,
  parameters: Record<string, string | number> = {},
) {
  return (await customer.get<Page<Place>>('/places', { query: 'narantuul', ...parameters })).items;
}

describe('GET /places', () => {
  it('labels a place in the language of the user by default', async () => {
    const customer = await createCatalogCustomer([MARKET]);

    expect(await searchMarket(customer)).toEqual([
      {
        id: 'market',
        label: 'Narantuul Market',
        description: 'Нарантуул зах · Баянзүрх',
        category: 'landmark',
        lat: 47.9188,
        lng: 106.9176,
        distanceMeters: null,
      },
    ]);
  });

  it('labels a place in the requested language', async () => {
    const customer = await createCatalogCustomer([MARKET]);

    expect(await searchMarket(customer, { language: 'mn' })).toMatchObject([
      { label: 'Нарантуул зах' },
    ]);
  });

  it('labels a place without an English name in Mongolian', async () => {
    const customer = await createCatalogCustomer([{ ...MARKET, nameEn: '' }]);

    expect(await searchMarket(customer)).toMatchObject([
      { label: 'Нарантуул зах', description: 'Баянзүрх' },
    ]);
  });

  it('measures the distance from the requested point', async () => {
    const customer = await createCatalogCustomer([MARKET]);
    const origin = offsetCoordinates(CITY_CENTER, { northMeters: 1200 });

    expect(await searchMarket(customer, origin)).toMatchObject([{ distanceMeters: 1200 }]);
  });

  it('rejects lat without lng', async () => {
    const customer = await createCatalogCustomer([MARKET]);

    await expect(searchMarket(customer, { lat: 47.9 })).rejects.toMatchObject({
      details: { field: 'lng' },
    });
  });

  it('ranks a suggestion that matches better above a catalog place', async () => {
    const customer = await createCatalogCustomer([MARKET], createSuggestionProvider('Нарантуул'));

    expect(await searchMarket(customer)).toMatchObject([{ id: 'suggestion' }, { id: 'market' }]);
  });

  it('ranks a suggestion that matches worse below a catalog place', async () => {
    const customer = await createCatalogCustomer([MARKET], createSuggestionProvider('Нарны зам'));

    expect(await searchMarket(customer)).toMatchObject([{ id: 'market' }, { id: 'suggestion' }]);
  });

  it.each([
    ['airport', 'airport', 'Chinggis Khaan International Airport', 'Airport Expressway'],
    ['hospital', 'hospital', 'Third State Central Hospital', 'Hospital Street'],
  ])(
    'ranks a distant place first if the query "%s" names its category',
    async (query, category, nameEn, streetName) => {
      const position = offsetCoordinates(CITY_CENTER, { northMeters: -30_000 });
      const customer = await createCatalogCustomer(
        [{ id: 'place', category, nameEn, ...position }],
        createSuggestionProvider(streetName, 2000),
      );

      const { items } = await customer.get<Page<Place>>('/places', { query, ...CITY_CENTER });

      expect(items).toMatchObject([{ id: 'place' }, { id: 'suggestion' }]);
    },
  );

  it('ranks a distant exact name above a place of the named category', async () => {
    const position = offsetCoordinates(CITY_CENTER, { eastMeters: 20_000 });
    const customer = await createCatalogCustomer([
      { id: 'category', category: 'park', nameEn: 'National Park' },
      { id: 'exact', nameEn: 'Park', ...position },
    ]);

    const { items } = await customer.get<Page<Place>>('/places', { query: 'park', ...CITY_CENTER });

    expect(items).toMatchObject([{ id: 'exact' }, { id: 'category' }]);
  });

  it('omits a suggestion that repeats a catalog place', async () => {
    const customer = await createCatalogCustomer(
      [MARKET],
      createSuggestionProvider('Narantuul zakh', 80),
    );

    expect(await searchMarket(customer, CITY_CENTER)).toMatchObject([{ id: 'market' }]);
  });

  it('keeps a suggestion with the name of a catalog place at another distance', async () => {
    const customer = await createCatalogCustomer(
      [MARKET],
      createSuggestionProvider('Нарантуул зах', 3000),
    );

    expect(await searchMarket(customer, CITY_CENTER)).toHaveLength(2);
  });

  it('falls back to the catalog when the provider fails', async () => {
    const customer = await createCatalogCustomer([MARKET], {
      suggestPlaces: () => Promise.reject(new Error('Provider failure')),
    });

    expect(await searchMarket(customer)).toMatchObject([{ id: 'market' }]);
  });

  it('falls back to the catalog when the provider times out', async () => {
    const customer = await createCatalogCustomer([MARKET], {
      async suggestPlaces(_request, signal) {
        await once(signal, 'abort');
        throw new Error('Provider timeout');
      },
    });

    expect(await searchMarket(customer)).toMatchObject([{ id: 'market' }]);
  });

  it('rejects the 121st search in a minute', async () => {
    const customer = await createCatalogCustomer([MARKET]);
    await Promise.all(range(120).map(() => searchMarket(customer)));

    await expect(searchMarket(customer)).rejects.toMatchObject({ code: 'rate_limited' });
  });
});
