import { createSearchKey, createWordKeys } from '@mobility/domain';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/database.ts';

/** Returns the form of `text` that `places.key_mn` and `places.key_en` hold. */
export function createNameKey(text: string): string {
  return createWordKeys(text).join(' ');
}

/**
 * Scores the name key in `column` against `query`, in [0, 1]. The terms reward a name that equals
 * the query, contains it and starts with it. The last ignores where the words are divided.
 */
export function createMatchScore(query: string, column: string): RawBuilder<number> {
  const nameKey = sql.ref(column);
  const queryKey = createNameKey(query);
  return sql<number>`(
    0.4 * similarity(${queryKey}, ${nameKey})
    + 0.4 * word_similarity(${queryKey}, ${nameKey})
    + 0.2 * starts_with(replace(${nameKey}, ' ', ''), ${createSearchKey(query)})::integer
  )`;
}

/** Returns the match score of each label, for names that are not in the catalog. */
export async function scoreLabels(
  db: Database,
  query: string,
  labels: string[],
): Promise<number[]> {
  if (labels.length === 0) {
    return [];
  }
  const { rows } = await sql<{ score: number }>`
    SELECT ${createMatchScore(query, 'key')} AS score
    FROM unnest(${labels.map(createNameKey)}::text[]) WITH ORDINALITY AS labels (key, index)
    ORDER BY index
  `.execute(db);
  return rows.map((row) => row.score);
}
