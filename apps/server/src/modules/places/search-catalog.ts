import { type Coordinates, createWordKeys } from '@mobility/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { createDistanceOrder } from './catalog-locations.ts';
import { createMatchScore, createNameKey } from './match-score.ts';
import { CATALOG_COLUMNS, type CatalogPlace } from './place-catalog.ts';
import { createCorrectedQuery, createPartialQuery, createPrefixQuery } from './text-queries.ts';

/** Only the nearest matches are scored, so the cost does not grow with the catalog. */
const MAX_CANDIDATE_COUNT = 40;
const MAX_QUERY_WORD_COUNT = 10;
const MIN_PARTIAL_MATCH_SCORE = 0.35;

export interface CatalogMatch extends CatalogPlace {
  matchScore: number;
}

/** Returns the nearest places that match `textQuery`, and the nearest that `query` names exactly. */
function findMatches(
  db: Database,
  query: string,
  textQuery: string,
  origin: Coordinates,
): Promise<CatalogMatch[]> {
  const nameKey = createNameKey(query);
  const nearestPlaces = db
    .selectFrom('places')
    .select([...CATALOG_COLUMNS, 'keyMn', 'keyEn'])
    .orderBy(createDistanceOrder(origin))
    .limit(MAX_CANDIDATE_COUNT);
  const scores = [createMatchScore(query, 'keyMn'), createMatchScore(query, 'keyEn')];
  return db
    .with('wordMatches', () =>
      nearestPlaces.where(sql<boolean>`search_terms @@ ${textQuery}::tsquery`),
    )
    .with('exactMatches', () =>
      nearestPlaces.where((eb) => eb.or({ keyMn: nameKey, keyEn: nameKey })),
    )
    .with('candidates', (cte) =>
      cte.selectFrom('wordMatches').selectAll().union(cte.selectFrom('exactMatches').selectAll()),
    )
    .selectFrom('candidates')
    .select(CATALOG_COLUMNS)
    .select((eb) => eb.fn<number>('greatest', scores).as('matchScore'))
    .execute();
}

/** Returns unordered matches. A looser query runs only if the stricter one matches nothing. */
export async function searchCatalog(
  db: Database,
  query: string,
  origin: Coordinates,
): Promise<CatalogMatch[]> {
  const wordKeys = createWordKeys(query).slice(0, MAX_QUERY_WORD_COUNT);
  if (wordKeys.length === 0) {
    return [];
  }
  const matches = await findMatches(db, query, createPrefixQuery(wordKeys), origin);
  if (matches.length > 0) {
    return matches;
  }

  const correctedQuery = await createCorrectedQuery(db, wordKeys);
  const correctedMatches = await findMatches(db, query, correctedQuery, origin);
  if (correctedMatches.length > 0 || wordKeys.length === 1) {
    return correctedMatches;
  }

  const partialMatches = await findMatches(db, query, createPartialQuery(wordKeys), origin);
  return partialMatches.filter((match) => match.matchScore >= MIN_PARTIAL_MATCH_SCORE);
}
