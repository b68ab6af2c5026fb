import {
  type Address,
  type Coordinates,
  coordinatesSchema,
  type Language,
  MAX_LABEL_LENGTH,
  type Place,
} from '@mobility/domain';
import { createProviderClient, type ProviderSettings } from '../create-provider-client.ts';
import { ProviderError } from '../provider-error.ts';
import type { GeocodingProvider } from './geocoding-provider.ts';
import {
  geocoderResponseSchema,
  type GeoObject,
  type Suggestion,
  suggestResponseSchema,
} from './yandex-geocoding-schemas.ts';

const GEOCODER_NAME = 'yandex-geocoder';
const MAX_SUGGESTION_COUNT = 10;

/** The southwest and northeast corners of Ulaanbaatar with Nalaikh and Chinggis Khaan airport. */
const SEARCH_AREA_CORNERS: Coordinates[] = [
  { lat: 47.6, lng: 106.5 },
  { lat: 48.15, lng: 107.5 },
];

/** The Geocoder has no Mongolian locale. Russian keeps the names in Cyrillic. */
const GEOCODER_LOCALES: Record<Language, string> = { mn: 'ru_RU', en: 'en_US' };

const DEFAULT_CATEGORY = 'address';
const CATEGORIES_BY_TAG = new Map([
  ['airports', 'airport'],
  ['banks', 'bank'],
  ['bus station', 'bus_station'],
  ['bus stop', 'bus_stop'],
  ['cafe', 'restaurant'],
  ['college', 'university'],
  ['house', 'building'],
]);

interface YandexGeocodingSettings {
  geosuggest: ProviderSettings;
  geocoder: ProviderSettings;
}

/** Geosuggest and the Geocoder take longitude first, unlike the routing APIs. */
function formatPoint({ lat, lng }: Coordinates): string {
  return `${lng},${lat}`;
}

/** Returns null for a suggestion without a `uri`, because it cannot be resolved to coordinates. */
function toPlace(suggestion: Suggestion, origin: Coordinates | null): Place | null {
  const { uri, title, subtitle, address, tags, distance } = suggestion;
  if (uri === undefined) {
    return null;
  }
  const [category = DEFAULT_CATEGORY] = tags.flatMap((tag) => CATEGORIES_BY_TAG.get(tag) ?? []);
  return {
    id: uri,
    uri,
    label: title.text.slice(0, MAX_LABEL_LENGTH),
    description: address?.formatted_address ?? subtitle?.text ?? '',
    category,
    distanceMeters: origin && distance ? Math.round(distance.value) : null,
  };
}

function toAddress(geoObject: GeoObject): Address {
  const [lng, lat] = geoObject.Point.pos.split(' ').map(Number);
  const point = { lat, lng };
  if (!coordinatesSchema.allows(point)) {
    throw new ProviderError(GEOCODER_NAME, { reason: 'malformed_response' });
  }
  return { ...point, label: geoObject.name.slice(0, MAX_LABEL_LENGTH) };
}

export function createYandexGeocodingProvider({
  geosuggest,
  geocoder,
}: YandexGeocodingSettings): GeocodingProvider {
  const geosuggestClient = createProviderClient('yandex-geosuggest', geosuggest);
  const geocoderClient = createProviderClient(GEOCODER_NAME, geocoder);

  async function requestAddress(
    query: { uri: string } | { geocode: string },
    language: Language,
    signal: AbortSignal,
  ): Promise<Address | null> {
    const { response } = await geocoderClient.requestJson('v1/', geocoderResponseSchema, {
      signal,
      searchParams: {
        apikey: geocoder.apiKey,
        ...query,
        lang: GEOCODER_LOCALES[language],
        format: 'json',
        results: 1,
      },
    });
    const [feature] = response.GeoObjectCollection.featureMember;
    return feature ? toAddress(feature.GeoObject) : null;
  }

  return {
    async suggestPlaces({ query, language, origin }, signal) {
      const { results } = await geosuggestClient.requestJson('v1/suggest', suggestResponseSchema, {
        signal,
        searchParams: {
          apikey: geosuggest.apiKey,
          text: query,
          lang: language,
          results: MAX_SUGGESTION_COUNT,
          bbox: SEARCH_AREA_CORNERS.map(formatPoint).join('~'),
          strict_bounds: 1,
          ull: origin ? formatPoint(origin) : undefined,
          print_address: 1,
          highlight: 0,
          attrs: 'uri',
        },
      });
      return results.flatMap((suggestion) => toPlace(suggestion, origin) ?? []);
    },

    async resolvePlace(uri, language, signal) {
      try {
        return await requestAddress({ uri }, language, signal);
      } catch (error) {
        // `uri` comes from the client, so a rejected parameter is not a provider failure.
        if (error instanceof ProviderError && error.failure.status === 400) {
          return null;
        }
        throw error;
      }
    },

    async findAddress(point, language, signal) {
      const address = await requestAddress({ geocode: formatPoint(point) }, language, signal);
      // Keep the requested point: the Geocoder returns the center of the nearest object.
      return address && { lat: point.lat, lng: point.lng, label: address.label };
    },
  };
}
