import type { Address, Coordinates, Language, Place } from '@mobility/domain';

export interface SuggestionRequest {
  query: string;
  language: Language;
  origin: Coordinates | null;
}

/** Every method rejects when the provider fails or `signal` aborts. Callers own the fallback. */
export interface GeocodingProvider {
  suggestPlaces(request: SuggestionRequest, signal: AbortSignal): Promise<Place[]>;
  /** Resolves the `uri` of a suggestion, or to null if it is unknown. */
  resolvePlace(uri: string, language: Language, signal: AbortSignal): Promise<Address | null>;
  findAddress(point: Coordinates, language: Language, signal: AbortSignal): Promise<Address | null>;
}
