import type { Page } from '@mobility/domain';
import { type } from 'arktype';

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

/** `rows` is the result of a query with the limit `page.limit + 1`. */
export function createPage<Row extends { sequence: number }, Item>(
  rows: Row[],
  page: PageRequest,
  presentRow: (row: Row) => Item,
): Page<Item> {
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
