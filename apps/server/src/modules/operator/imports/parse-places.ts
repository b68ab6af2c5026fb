import { setImmediate } from 'node:timers/promises';
import { MAX_LABEL_LENGTH } from '@mobility/domain';
import Joi from 'joi';
import { ApiError } from '../../../api-error.ts';
import type { CatalogPlace } from '../../places/place-catalog.ts';
import { assertInMongolia } from '../assert-in-mongolia.ts';
import { lineSchema } from '../field-schemas.ts';
import { validateInput } from '../validate-input.ts';
import { type CsvRow, parseCsv } from './parse-csv.ts';

const MAX_PLACE_COUNT = 50_000;
/** Other requests run between batches. */
const VALIDATION_BATCH_SIZE = 200;
const COLUMNS = ['id', 'category', 'name_mn', 'name_en', 'lat', 'lng', 'district'];

type PlaceRow = Omit<CatalogPlace, 'nameMn' | 'nameEn'> & { name_mn: string; name_en: string };

const textSchema = lineSchema.max(MAX_LABEL_LENGTH);

/** Degrees have no thousands separator, so a comma is always the decimal separator. */
const degreesSchema = Joi.string()
  .trim()
  .pattern(/^[+-]?\d+(?:[.,]\d+)?(?:e[+-]?\d+)?$/i)
  .message('{#label} must be a number in decimal degrees')
  .custom((text: string) => Number(text.replace(',', '.')));

const placeRowSchema = Joi.object<PlaceRow>({
  id: textSchema,
  category: textSchema.lowercase().replace(/[ -]/g, '_').allow(''),
  name_mn: textSchema.allow(''),
  name_en: textSchema.allow(''),
  lat: degreesSchema,
  lng: degreesSchema,
  district: textSchema.allow(''),
}).prefs({ stripUnknown: true });

function parsePlace({ rowNumber, values }: CsvRow): CatalogPlace {
  const messagePrefix = `Row ${rowNumber}`;
  const {
    name_mn: nameMn,
    name_en: nameEn,
    ...fields
  } = validateInput(values, placeRowSchema, messagePrefix);
  if (nameMn === '' && nameEn === '') {
    throw new ApiError('validation_failed', `${messagePrefix}: name_mn or name_en is required`);
  }
  assertInMongolia(fields, messagePrefix);
  return { ...fields, nameMn, nameEn };
}

/** Parses a CSV file. Throws `validation_failed` with the number of the first invalid row. */
export async function parsePlaces(file: Uint8Array): Promise<CatalogPlace[]> {
  const rows = await parseCsv(file, COLUMNS);
  if (rows.length === 0 || rows.length > MAX_PLACE_COUNT) {
    throw new ApiError(
      'validation_failed',
      `The file must have 1 to ${MAX_PLACE_COUNT} rows below the header (was ${rows.length})`,
    );
  }

  const rowNumbersById = new Map<string, number>();
  const places: CatalogPlace[] = [];
  for (const row of rows) {
    const place = parsePlace(row);
    const firstRowNumber = rowNumbersById.get(place.id);
    if (firstRowNumber !== undefined) {
      throw new ApiError(
        'validation_failed',
        `Row ${row.rowNumber}: id=${place.id} duplicates row ${firstRowNumber}`,
      );
    }
    rowNumbersById.set(place.id, row.rowNumber);
    places.push(place);
    if (places.length % VALIDATION_BATCH_SIZE === 0) {
      await setImmediate();
    }
  }
  return places;
}
