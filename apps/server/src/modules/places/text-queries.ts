import { createSearchKey } from '@mobility/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';

const MAX_CORRECTIONS_PER_WORD = 12;

// Word keys hold only `a-z` and digits, so they need no quoting in a tsquery.

/** A number or a single letter that another word follows is complete. */
function createWordTerm(wordKey: string): string {
  return /^(\d+|.)$/.test(wordKey) ? wordKey : `${wordKey}:*`;
}

/** The last word can end in the first half of `kh` or `ts`. */
function createLastWordTerm(wordKey: string): string {
  const completedKey = createSearchKey(wordKey.replace(/k$/, 'kh').replace(/t$/, 'ts'));
  return completedKey === wordKey ? `${wordKey}:*` : `(${wordKey}:* | ${completedKey}:*)`;
}

/** Returns a tsquery for names that have all words in any order, or have them as one word. */
export function createPrefixQuery(wordKeys: string[]): string {
  const allWords = wordKeys
    .map((key, index) =>
      index === wordKeys.length - 1 ? createLastWordTerm(key) : createWordTerm(key),
    )
    .join(' & ');
  return wordKeys.length === 1 ? allWords : `${allWords} | ${createSearchKey(wordKeys.join(''))}:*`;
}

/**
 * Returns a tsquery that also accepts the catalog's words that resemble each word. It omits a word
 * that resembles none, so it can be empty. Numbers are not corrected.
 */
export async function createCorrectedQuery(db: Database, wordKeys: string[]): Promise<string> {
  const { rows } = await sql<{ key: string; corrections: string[] }>`
    SELECT key, ARRAY(
      SELECT word FROM place_words
      WHERE word % key OR word %> key
      ORDER BY word <-> key, word
      LIMIT ${MAX_CORRECTIONS_PER_WORD}
    ) AS corrections
    FROM unnest(${wordKeys}::text[]) AS key
  `.execute(db);
  return rows
    .filter(({ key, corrections }) => corrections.length > 0 || /^\d/.test(key))
    .map(({ key, corrections }) => `(${[createWordTerm(key), ...corrections].join(' | ')})`)
    .join(' & ');
}
