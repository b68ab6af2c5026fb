import { createSearchKey } from '@mobility/domain';
import { range, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';

const LETTERS = 'abcdefghijklmnopqrstuvwxyz'.split('');
const MAX_SIMILAR_WORD_COUNT = 8;

/** After one typo, a word up to this length can share too few trigrams with the intended word. */
const MAX_SHORT_WORD_LENGTH = 7;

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

/** Returns the keys that inserting, replacing or deleting one letter makes of a short word. */
function listEditedKeys(wordKey: string): string[] {
  if (wordKey.length > MAX_SHORT_WORD_LENGTH) {
    return [];
  }
  const editedWords = range(wordKey.length + 1).flatMap((index) =>
    ['', ...LETTERS].flatMap((letter) => [
      wordKey.slice(0, index) + letter + wordKey.slice(index),
      wordKey.slice(0, index) + letter + wordKey.slice(index + 1),
    ]),
  );
  return uniq(editedWords);
}

async function createCorrectedTerm(db: Database, wordKey: string): Promise<string> {
  if (/^\d/.test(wordKey)) {
    return wordKey;
  }
  const { rows } = await sql<{ word: string }>`
    SELECT word FROM place_words WHERE word = ANY(${listEditedKeys(wordKey)})
    UNION (
      SELECT word FROM place_words
      WHERE word % ${wordKey} OR word %> ${wordKey}
      ORDER BY word <-> ${wordKey}, word
      LIMIT ${MAX_SIMILAR_WORD_COUNT}
    )
  `.execute(db);
  return `(${[createWordTerm(wordKey), ...rows.map((row) => row.word)].join(' | ')})`;
}

/** Returns a tsquery that also accepts the catalog's words that resemble each word. */
export async function createCorrectedQuery(db: Database, wordKeys: string[]): Promise<string> {
  const terms: string[] = [];
  for (const wordKey of wordKeys) {
    terms.push(await createCorrectedTerm(db, wordKey));
  }
  return terms.join(' & ');
}

/** Returns a tsquery for names that have all words but one. `wordKeys` must have at least two. */
export function createPartialQuery(wordKeys: string[]): string {
  const terms = wordKeys.map(createWordTerm);
  return terms.map((_term, index) => terms.toSpliced(index, 1).join(' & ')).join(' | ');
}
