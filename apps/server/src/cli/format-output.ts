import { formatPhone, type Page, toCityTime } from '@mobility/domain';
import Table from 'cli-table3';
import { format } from 'date-fns/format';
import { flattenObject, unzip } from 'es-toolkit';
import { sanitizeText } from './terminal-text.ts';

const MAX_TEXT_WIDTH = 60;
const CELL_PADDING_WIDTH = 2;
const LONG_WORD_PATTERN = new RegExp(`\\S{${MAX_TEXT_WIDTH}}(?=\\S)`, 'gu');
const EMPTY_LIST_TEXT = 'No results.';

type Cell = string | number | null | undefined;

/** Maps each column's heading to the function that returns its cell. */
export type Columns<Item> = Record<string, (item: Item) => Cell>;

/** Splits a word that is wider than a column, which the table would otherwise truncate. */
function formatCell(cell: Cell): string {
  return sanitizeText(String(cell ?? '')).replace(LONG_WORD_PATTERN, '$& ');
}

function renderTable(head: string[], rows: Cell[][]): string {
  const textRows = rows.map((row) => row.map(formatCell));
  const colWidths = unzip(textRows).map((column) =>
    column.some((text) => text.length > MAX_TEXT_WIDTH)
      ? MAX_TEXT_WIDTH + CELL_PADDING_WIDTH
      : null,
  );
  const table = new Table({
    head,
    colWidths,
    wordWrap: true,
    style: { head: [], border: [], compact: true },
  });
  table.push(...textRows);
  return table.toString();
}

export function formatTable<Item>(items: Item[], columns: Columns<Item>): string {
  if (items.length === 0) {
    return EMPTY_LIST_TEXT;
  }
  const rows = items.map((item) => Object.values(columns).map((getCell) => getCell(item)));
  return renderTable(Object.keys(columns), rows);
}

/** Formats one item with a row for each non-empty field. */
export function formatRecord<Item>(item: Item, fields: Columns<Item>): string {
  const rows = Object.entries(fields).map(([label, getCell]) => [label, getCell(item)]);
  return renderTable(
    [],
    rows.filter(([, cell]) => formatCell(cell) !== ''),
  );
}

export function formatRecords<Item>(items: Item[], fields: Columns<Item>): string {
  return items.length === 0
    ? EMPTY_LIST_TEXT
    : items.map((item) => formatRecord(item, fields)).join('\n');
}

export function formatPage<Item>(
  { items, nextCursor }: Page<Item>,
  columns: Columns<Item>,
  formatItems = formatTable<Item>,
): string {
  const text = formatItems(items, columns);
  return nextCursor ? `${text}\nFor the next page, add --cursor ${nextCursor}` : text;
}

/** Formats an instant as the time in Ulaanbaatar. */
export function formatTime(timestamp: string | null): string | null {
  return timestamp && format(toCityTime(timestamp), 'yyyy-MM-dd HH:mm');
}

export function formatPerson(person: { name: string; phone: string | null } | null): string | null {
  return person?.phone ? `${person.name}, ${formatPhone(person.phone)}` : null;
}

/** Formats a nested object as `name.en=Darkhan, lat=49.487`. */
export function formatDetails(details: object): string {
  return Object.entries(flattenObject(details, { preserveArrays: true }))
    .map(([key, value]) => `${key}=${String(value)}`)
    .join(', ');
}
