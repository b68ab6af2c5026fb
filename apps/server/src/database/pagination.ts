import type { Page } from '@mobility/domain';
import { type } from 'arktype';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Tables } from './database.ts';

const DEFAULT_PAGE_SIZE = 30;
const MAX_PAGE_SIZE = 100;

/** The query parameters of a list that is ordered by descending `sequence`. */
export const pageRequestSchema = type({
  cursor: type('string.integer.parse').default(String(Number.MAX_SAFE_INTEGER)),
  limit: type('string.integer.parse')
    .to(type.number.atLeast(1).atMost(MAX_PAGE_SIZE))
    .default(String(DEFAULT_PAGE_SIZE)),
});
export type PageRequest = typeof pageRequestSchema.infer;

/** Selects one row more than the page holds, which shows whether another page follows. */
export function limitToPage<Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  page: PageRequest,
): SelectQueryBuilder<Tables, Table, Row> {
  return query
    .where(sql.ref('sequence'), '<', page.cursor)
    .orderBy(sql.ref('sequence'), 'desc')
    .limit(page.limit + 1);
}

/** Executes `query` for one page, newest row first. */
export async function queryPage<Table extends keyof Tables, Row extends { sequence: number }, Item>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  page: PageRequest,
  presentRow: (row: Row) => Item,
): Promise<Page<Item>> {
  const rows = await limitToPage(query, page).execute();
  const pageRows = rows.slice(0, page.limit);
  const hasNextPage = rows.length > page.limit;
  return {
    items: pageRows.map(presentRow),
    nextCursor: hasNextPage ? String(pageRows.at(-1)?.sequence) : null,
  };
}

export function createSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

/** Presents a row of an append-only table, whose `sequence` is its id. */
export function presentLogEntry<Row extends { sequence: number; createdAt: Date }>(
  row: Row,
): Omit<Row, 'sequence' | 'createdAt'> & { id: string; createdAt: string } {
  const { sequence, createdAt, ...fields } = row;
  return { id: String(sequence), ...fields, createdAt: createdAt.toISOString() };
}
