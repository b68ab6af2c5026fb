import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { projectCoordinates } from '@mobility/dev-city-map';
import { parsePlaces } from '@mobility/server';
import { createName, type Landmark } from './city-source.ts';

/** Its row order is the priority of the map's landmark labels. */
export const STARTER_PLACES_FILE = fileURLToPath(
  new URL('../../../../../apps/server/data/places.csv', import.meta.url),
);

export async function readLandmarks(placesFile: string): Promise<Landmark[]> {
  const places = await parsePlaces(await readFile(placesFile));
  return places.flatMap((place) => {
    const name = createName(place.nameMn, place.nameEn);
    return name ? [{ category: place.category, name, point: projectCoordinates(place) }] : [];
  });
}
