import { describe, expect, it } from 'vitest';
import { expectProviderError } from '../../../test/providers/expect-provider-error.ts';
import { HTTP_FAILURE_CASES, LONG_TIMEOUT_MS } from '../../../test/providers/http-failure-cases.ts';
import {
  type ResponseSource,
  startHttpProvider,
} from '../../../test/providers/start-http-provider.ts';
import { createYandexGeocodingProvider } from './create-yandex-geocoding-provider.ts';
import type { SuggestionRequest } from './geocoding-provider.ts';

const point = { lat: 47.91, lng: 106.92 };
const uri = 'ymapsbm1://geo?data=a+b&c';
const { signal } = new AbortController();

async function startProvider(response: ResponseSource, timeoutMs = LONG_TIMEOUT_MS) {
  const { baseUrl, requests } = await startHttpProvider(response);
  const provider = createYandexGeocodingProvider({
    geosuggest: { baseUrl, apiKey: 'geosuggest-key', timeoutMs },
    geocoder: { baseUrl, apiKey: 'geocoder-key', timeoutMs },
  });
  return { provider, requests };
}

function createSuggestResponse(overrides: object = {}) {
  const suggestion = {
    title: { text: 'Зайсан' },
    subtitle: { text: 'Хан-Уул' },
    tags: ['business', 'bus stop'],
    distance: { text: '3.8 km', value: 3812.6 },
    address: { formatted_address: 'Улаанбаатар, Зайсан' },
    uri,
  };
  return { body: { results: [{ ...suggestion, ...overrides }] } };
}

function createGeoObject({ name = 'Zaisan', pos = '106.9155 47.8841' } = {}) {
  return { GeoObject: { name, description: 'Ulaanbaatar, Mongolia', Point: { pos } } };
}

function createGeocoderResponse(featureMember = [createGeoObject()]) {
  return { body: { response: { GeoObjectCollection: { featureMember } } } };
}

describe('suggestPlaces', () => {
  const request: SuggestionRequest = { query: 'Зайсан', language: 'mn', origin: point };

  it('sends the Geosuggest key, the city bounds and the origin with longitude first', async () => {
    const { provider, requests } = await startProvider(createSuggestResponse());

    await provider.suggestPlaces(request, signal);

    expect(requests).toMatchObject([{ method: 'GET', path: '/v1/suggest' }]);
    expect(requests[0]?.query).toEqual({
      apikey: 'geosuggest-key',
      text: 'Зайсан',
      lang: 'mn',
      results: '10',
      bbox: '106.5,47.6~107.5,48.15',
      strict_bounds: '1',
      ull: '106.92,47.91',
      print_address: '1',
      highlight: '0',
      attrs: 'uri',
    });
  });

  it('converts a suggestion to a place', async () => {
    const { provider } = await startProvider(createSuggestResponse());

    expect(await provider.suggestPlaces(request, signal)).toEqual([
      {
        id: uri,
        uri,
        label: 'Зайсан',
        description: 'Улаанбаатар, Зайсан',
        category: 'bus_stop',
        distanceMeters: 3813,
      },
    ]);
  });

  it('accepts a suggestion that has only a title and a uri', async () => {
    const { provider } = await startProvider({
      body: { results: [{ title: { text: 'Зайсан' }, uri }] },
    });

    expect(await provider.suggestPlaces(request, signal)).toMatchObject([
      { description: '', category: 'address', distanceMeters: null },
    ]);
  });

  it('returns no distance without an origin', async () => {
    const { provider } = await startProvider(createSuggestResponse());

    const places = await provider.suggestPlaces({ ...request, origin: null }, signal);

    expect(places).toMatchObject([{ distanceMeters: null }]);
  });

  it('omits a suggestion without a uri', async () => {
    const { provider } = await startProvider(createSuggestResponse({ uri: undefined }));

    expect(await provider.suggestPlaces(request, signal)).toEqual([]);
  });

  it('returns no places when the response omits results', async () => {
    const { provider } = await startProvider({ body: {} });

    expect(await provider.suggestPlaces(request, signal)).toEqual([]);
  });

  it.each(HTTP_FAILURE_CASES)(
    'rejects on $name',
    async ({ response, timeoutMs, expectedFields }) => {
      const { provider } = await startProvider(response, timeoutMs);

      const result = provider.suggestPlaces(request, signal);

      await expectProviderError(result, `provider=yandex-geosuggest ${expectedFields}`);
    },
  );
});

describe('resolvePlace', () => {
  it('sends the Geocoder key and the uri', async () => {
    const { provider, requests } = await startProvider(createGeocoderResponse());

    await provider.resolvePlace(uri, 'en', signal);

    expect(requests).toMatchObject([{ method: 'GET', path: '/v1/' }]);
    expect(requests[0]?.query).toEqual({
      apikey: 'geocoder-key',
      uri,
      lang: 'en_US',
      format: 'json',
      results: '1',
    });
  });

  it('reads the position with longitude first', async () => {
    const { provider } = await startProvider(createGeocoderResponse());

    const address = await provider.resolvePlace(uri, 'en', signal);

    expect(address).toEqual({ lat: 47.8841, lng: 106.9155, label: 'Zaisan' });
  });

  it('truncates a name to the 200 characters of an address label', async () => {
    const geoObject = createGeoObject({ name: 'a'.repeat(201) });
    const { provider } = await startProvider(createGeocoderResponse([geoObject]));

    const address = await provider.resolvePlace(uri, 'en', signal);

    expect(address?.label).toHaveLength(200);
  });

  it.each([
    { name: 'an empty collection', response: createGeocoderResponse([]) },
    { name: 'status 400', response: { status: 400, body: {} } },
  ])('returns null for $name', async ({ response }) => {
    const { provider } = await startProvider(response);

    expect(await provider.resolvePlace(uri, 'en', signal)).toBeNull();
  });

  it('rejects on status 403', async () => {
    const { provider } = await startProvider({ status: 403, body: {} });

    const result = provider.resolvePlace(uri, 'en', signal);

    await expectProviderError(result, 'provider=yandex-geocoder reason=rejected status=403');
  });

  it.each(['47.8841 106.9155', '106.9155', 'east north'])(
    'rejects the position %j',
    async (pos) => {
      const { provider } = await startProvider(createGeocoderResponse([createGeoObject({ pos })]));

      const result = provider.resolvePlace(uri, 'en', signal);

      await expectProviderError(result, 'provider=yandex-geocoder reason=malformed_response');
    },
  );
});

describe('findAddress', () => {
  it('sends the point with longitude first', async () => {
    const { provider, requests } = await startProvider(createGeocoderResponse());

    await provider.findAddress(point, 'en', signal);

    expect(requests[0]?.query.geocode).toBe('106.92,47.91');
  });

  it('requests the ru_RU locale for Mongolian', async () => {
    const { provider, requests } = await startProvider(createGeocoderResponse());

    await provider.findAddress(point, 'mn', signal);

    expect(requests[0]?.query.lang).toBe('ru_RU');
  });

  it('returns the requested point with the name of the nearest object', async () => {
    const { provider } = await startProvider(createGeocoderResponse());

    const address = await provider.findAddress(point, 'en', signal);

    expect(address).toEqual({ lat: 47.91, lng: 106.92, label: 'Zaisan' });
  });

  it('returns null for an empty collection', async () => {
    const { provider } = await startProvider(createGeocoderResponse([]));

    expect(await provider.findAddress(point, 'en', signal)).toBeNull();
  });

  it.each(HTTP_FAILURE_CASES)(
    'rejects on $name',
    async ({ response, timeoutMs, expectedFields }) => {
      const { provider } = await startProvider(response, timeoutMs);

      const result = provider.findAddress(point, 'en', signal);

      await expectProviderError(result, `provider=yandex-geocoder ${expectedFields}`);
    },
  );
});
