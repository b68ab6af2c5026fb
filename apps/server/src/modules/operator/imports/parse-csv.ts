import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { CsvError, parse } from 'csv-parse';
import { snakeCase, zipObject } from 'es-toolkit';
import { ApiError } from '../../../api-error.ts';
import { decodeUtf8 } from './decode-utf8.ts';

const CHUNK_BYTES = 32 * 1024;

/** Excel reads a first line such as `sep=;` as the delimiter, and does not display it as a row. */
const DELIMITER_LINE_PATTERN = /^sep=.\r?\n/i;

export interface CsvRow {
  /** As a spreadsheet numbers it: from 1, including the header and empty rows. */
  rowNumber: number;
  /** By snake_case column name. */
  values: Record<string, string>;
}

interface CsvRecord {
  rowNumber: number;
  fields: string[];
}

/** Lets other requests run between chunks. */
async function* splitIntoChunks(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    await setImmediate();
    yield bytes.subarray(offset, offset + CHUNK_BYTES);
  }
}

async function parseRecords(text: string): Promise<CsvRecord[]> {
  try {
    const parser = parse({
      // The header decides, because rows with decimal commas contain two candidates.
      delimiter: /[,;\t]/.exec(text)?.[0],
      recordDelimiter: ['\r\n', '\n', '\r'],
      relaxColumnCount: true,
      // Keeps the quotation marks inside an unquoted name, such as `Hotel "Bayangol"`.
      relaxQuotes: true,
      trim: true,
    });
    const chunks = Readable.from(splitIntoChunks(Buffer.from(text)));
    const records = (await chunks.pipe(parser).toArray()) as string[][];
    return records
      .map((fields, index) => ({ rowNumber: index + 1, fields }))
      .filter(({ fields }) => fields.some((field) => field !== ''));
  } catch (error) {
    if (error instanceof CsvError) {
      throw new ApiError('validation_failed', `The file is not valid CSV: ${error.message}`);
    }
    throw error;
  }
}

function parseHeader({ rowNumber, fields }: CsvRecord, requiredColumns: string[]): string[] {
  const columns = fields.map((field) => snakeCase(field));
  const invalidColumns = requiredColumns.filter(
    (requiredColumn) => columns.filter((column) => column === requiredColumn).length !== 1,
  );
  if (invalidColumns.length > 0) {
    throw new ApiError(
      'validation_failed',
      `Row ${rowNumber}: invalid header. The file must start with column names, separated by commas, semicolons or tabs. Missing or repeated columns: ${invalidColumns.join(', ')}`,
    );
  }
  return columns;
}

/** Even an empty extra field is an error, because an unquoted decimal comma can produce it. */
function assertFieldCount({ rowNumber, fields }: CsvRecord, columnCount: number): void {
  if (fields.length !== columnCount) {
    throw new ApiError(
      'validation_failed',
      `Row ${rowNumber}: expected ${columnCount} fields as in the header (was ${fields.length})`,
    );
  }
}

/** Returns the non-empty rows below the header. */
export async function parseCsv(file: Uint8Array, requiredColumns: string[]): Promise<CsvRow[]> {
  const text = decodeUtf8(file).replace(DELIMITER_LINE_PATTERN, '');
  const [header, ...records] = await parseRecords(text);
  if (!header) {
    throw new ApiError('validation_failed', 'The file is empty');
  }
  const columns = parseHeader(header, requiredColumns);
  return records.map((record) => {
    assertFieldCount(record, columns.length);
    return { rowNumber: record.rowNumber, values: zipObject(columns, record.fields) };
  });
}
