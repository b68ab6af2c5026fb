import { type Coordinates, createSearchKey, createWordKeys, type Language } from '@mobility/domain';
import { chunk, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';

/** Keeps each statement far below the statement timeout, and lets requests run between batches. */
const INSERT_BATCH_SIZE = 1000;

export const CATALOG_COLUMNS = [
  'id',
  'category',
  'nameMn',
  'nameEn',
  'lat',
  'lng',
  'district',
] as const;

/** Missing text is an empty string. */
export interface CatalogPlace extends Coordinates {
  id: string;
  category: string;
  nameMn: string;
  nameEn: string;
  district: string;
}

/** Returns the name in `language`, or in the other language if the place has only that. */
export function getPlaceName({ nameMn, nameEn }: CatalogPlace, language: Language): string {
  return language === 'mn' ? nameMn || nameEn : nameEn || nameMn;
}

/** Includes the key of the name from each word on, so that `ihdelguur` finds `Улсын их дэлгүүр`. */
function listSearchTerms(wordKeys: string[]): string[] {
  return wordKeys.flatMap((key, index) => [key, createSearchKey(wordKeys.slice(index).join(''))]);
}

function createPlaceRecord({ nameMn, nameEn, ...place }: CatalogPlace): object {
  const mongolianKeys = createWordKeys(nameMn);
  const englishKeys = createWordKeys(nameEn);
  return {
    ...place,
    name_mn: nameMn,
    name_en: nameEn,
    key_mn: mongolianKeys.join(' '),
    key_en: englishKeys.join(' '),
    search_terms: uniq([mongolianKeys, englishKeys].flatMap(listSearchTerms)).join(' '),
  };
}

/** Replaces the whole catalog. `db` must be a transaction, so that a search never sees a part. */
export async function replacePlaces(db: Database, places: CatalogPlace[]): Promise<void> {
  // Serializes concurrent imports, which would otherwise merge. Searches are not blocked.
  await sql`LOCK TABLE places IN EXCLUSIVE MODE`.execute(db);
  await db.deleteFrom('places').execute();
  await db.deleteFrom('placeWords').execute();
  for (const batch of chunk(places, INSERT_BATCH_SIZE)) {
    const records = JSON.stringify(batch.map(createPlaceRecord));
    await sql`
      INSERT INTO places SELECT * FROM json_populate_recordset(NULL::places, ${records})
    `.execute(db);
  }
  await sql`
    INSERT INTO place_words
    SELECT DISTINCT word FROM places, string_to_table(key_mn || ' ' || key_en, ' ') AS word
    WHERE word ~ '^[a-z]'
  `.execute(db);
  await sql`ANALYZE places, place_words`.execute(db);
}
