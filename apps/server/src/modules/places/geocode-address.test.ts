import { describe, expect, it } from 'vitest';
import { createCatalogCustomer } from '../../../test/factories/places.ts';

const SQUARE = { nameEn: 'Sükhbaatar Square', lat: 47.9188, lng: 106.9176 };
const PALACE = { nameEn: 'Government Palace', lat: 47.921, lng: 106.9176 };
const NEAR_SQUARE = { lat: 47.9192, lng: 106.9176 };
const AVENUE = { lat: 47.9165, lng: 106.918, label: 'Peace Avenue' };

function rejectRequest() {
  return Promise.reject(new Error('Provider failure'));
}

describe('GET /places/reverse', () => {
  it('returns the label of the provider with the requested coordinates', async () => {
    const customer = await createCatalogCustomer([SQUARE], {
      findAddress: () => Promise.resolve(AVENUE),
    });

    expect(await customer.get('/places/reverse', NEAR_SQUARE)).toEqual({
      ...NEAR_SQUARE,
      label: 'Peace Avenue',
    });
  });

  it('names the nearest catalog place when the provider fails', async () => {
    const customer = await createCatalogCustomer([PALACE, SQUARE], { findAddress: rejectRequest });

    expect(await customer.get('/places/reverse', NEAR_SQUARE)).toEqual({
      ...NEAR_SQUARE,
      label: 'Sükhbaatar Square',
    });
  });

  it('returns an empty label far from every place', async () => {
    const customer = await createCatalogCustomer([SQUARE]);

    expect(await customer.get('/places/reverse', { lat: 48, lng: 107 })).toEqual({
      lat: 48,
      lng: 107,
      label: '',
    });
  });
});

describe('GET /places/resolve', () => {
  it('returns the address of a suggestion', async () => {
    const customer = await createCatalogCustomer([], {
      resolvePlace: () => Promise.resolve(AVENUE),
    });

    expect(await customer.get('/places/resolve', { uri: 'place://1' })).toEqual(AVENUE);
  });

  it('returns not_found for an unknown uri', async () => {
    const customer = await createCatalogCustomer([]);

    await expect(customer.get('/places/resolve', { uri: 'place://1' })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it('returns provider_unavailable when the provider fails', async () => {
    const customer = await createCatalogCustomer([], { resolvePlace: rejectRequest });

    await expect(customer.get('/places/resolve', { uri: 'place://1' })).rejects.toMatchObject({
      code: 'provider_unavailable',
    });
  });
});
