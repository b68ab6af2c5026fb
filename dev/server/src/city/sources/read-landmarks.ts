import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { projectCoordinates } from '@mobility/dev-city-map';
import { type } from 'arktype';
import { parse } from 'csv-parse/sync';
import { createName, type Landmark } from './city-source.ts';

/** Its row order is the priority of the map's landmark labels. */
export const STARTER_PLACES_FILE = fileURLToPath(
  new URL('../../../../../apps/server/data/places.csv', import.meta.url),
);

const rowsSchema = type({
  category: 'string',
  name_mn: 'string',
  name_en: 'string',
  lat: 'string.numeric.parse',
  lng: 'string.numeric.parse',
}).array();

export async function readLandmarks(placesFile: string): Promise<Landmark[]> {
  const rows = rowsSchema.assert(parse(await readFile(placesFile), { columns: true, bom: true }));
  return rows.flatMap((row) => {
    const name = createName(row.name_mn, row.name_en);
    return name ? [{ category: row.category, name, point: projectCoordinates(row) }] : [];
  });
}
