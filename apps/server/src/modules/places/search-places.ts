import {
  calculateDistanceMeters,
  CITY_CENTER,
  type Coordinates,
  createSearchKey,
  type Place,
} from '@mobility/domain';
import { compact, orderBy, uniqWith } from 'es-toolkit';
import type { SuggestionRequest } from '../../adapters/geocoding/geocoding-provider.ts';
import { callProvider } from '../../call-provider.ts';
import type { ServerContext } from '../../server-context.ts';
import { isSameAddress } from './is-same-address.ts';
import { scoreLabels } from './match-score.ts';
import { getPlaceName } from './place-catalog.ts';
import { type CatalogMatch, searchCatalog } from './search-catalog.ts';

const SUGGESTION_TIMEOUT_MS = 700;
const MAX_RESULT_COUNT = 15;
const MAX_DUPLICATE_OFFSET_METERS = 300;

/** Small enough that distance decides only between names that match about equally well. */
const MAX_DISTANCE_PENALTY = 0.15;
const HALF_PENALTY_METERS = 5000;

const EXACT_NAME_SCORE = 1;
/** Above the score of a name that only starts with the query. */
const CATEGORY_MATCH_SCORE = 0.95;

interface ScoredPlace {
  place: Place;
  matchScore: number;
}

function presentMatch(
  match: CatalogMatch,
  { language, origin }: SuggestionRequest,
): ScoredPlace & { place: Coordinates } {
  const { id, category, lat, lng, nameMn, nameEn, district, matchScore } = match;
  const label = getPlaceName(match, language);
  const otherName = [nameMn, nameEn].find((name) => name !== label);
  const description = compact([otherName, district]).join(' · ');
  const distanceMeters = origin && Math.round(calculateDistanceMeters(origin, match));
  return { place: { id, label, description, category, lat, lng, distanceMeters }, matchScore };
}

/** A suggestion has no coordinates, so only its distance from `origin` can tell two branches apart. */
function isDuplicate(suggestion: Place, match: CatalogMatch, origin: Coordinates | null): boolean {
  if (origin && suggestion.distanceMeters !== null) {
    const offsetMeters = suggestion.distanceMeters - calculateDistanceMeters(origin, match);
    if (Math.abs(offsetMeters) > MAX_DUPLICATE_OFFSET_METERS) {
      return false;
    }
  }
  const nameKeys = compact([match.nameMn, match.nameEn]).map(createSearchKey);
  return nameKeys.includes(createSearchKey(suggestion.label));
}

/** A query such as `hospital` asks for a hospital, rather than for a street named after one. */
function calculateCategoryScore({ category }: Place, query: string): number {
  return createSearchKey(category) === createSearchKey(query) ? CATEGORY_MATCH_SCORE : 0;
}

function calculateRank({ place, matchScore }: ScoredPlace, query: string): number {
  const score = Math.max(matchScore, calculateCategoryScore(place, query));
  const meters = place.distanceMeters ?? HALF_PENALTY_METERS;
  return score - (MAX_DISTANCE_PENALTY * meters) / (meters + HALF_PENALTY_METERS);
}

/** Merges the catalog's matches with the provider's suggestions, if these arrive in time. */
export async function searchPlaces(
  context: ServerContext,
  request: SuggestionRequest,
): Promise<Place[]> {
  const { query, origin } = request;
  if (query === '') {
    return [];
  }
  const [matches, suggestions] = await Promise.all([
    searchCatalog(context.db, query, origin ?? CITY_CENTER),
    callProvider(context, {
      operation: 'suggestPlaces',
      timeoutMs: SUGGESTION_TIMEOUT_MS,
      sendRequest: (signal) => context.geocodingProvider.suggestPlaces(request, signal),
    }),
  ]);

  const catalogResults = uniqWith(
    orderBy(matches, ['matchScore'], ['desc']).map((match) => presentMatch(match, request)),
    (first, second) => isSameAddress(first.place, second.place),
  );
  const newSuggestions = (suggestions ?? []).filter(
    (suggestion) => !matches.some((match) => isDuplicate(suggestion, match, origin)),
  );
  const labels = newSuggestions.map((suggestion) => suggestion.label);
  const scores = await scoreLabels(context.db, query, labels);
  const providerResults = newSuggestions.map((place, index) => ({
    place,
    matchScore: scores[index] ?? 0,
  }));

  const rankedResults = [...catalogResults, ...providerResults].map((result) => ({
    place: result.place,
    isExactName: result.matchScore >= EXACT_NAME_SCORE,
    rank: calculateRank(result, query),
  }));
  return orderBy(rankedResults, ['isExactName', 'rank'], ['desc', 'desc'])
    .slice(0, MAX_RESULT_COUNT)
    .map((result) => result.place);
}
