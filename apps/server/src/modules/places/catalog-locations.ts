import type { Coordinates } from '@mobility/domain';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { CATALOG_COLUMNS, type CatalogPlace } from './place-catalog.ts';

/** The categories that people navigate by, most prominent first. */
const LANDMARK_CATEGORIES = [
  'landmark',
  'airport',
  'railway_station',
  'museum',
  'mall',
  'university',
  'market',
  'hospital',
  'park',
  'hotel',
];
const MAX_LANDMARK_COUNT = 60;

function projectCoordinates({ lat, lng }: Coordinates): RawBuilder<unknown> {
  return sql`project_coordinates(${lat}, ${lng})`;
}

/** Returns an ORDER BY expression, nearest first, that the spatial index can serve. */
export function createDistanceOrder(origin: Coordinates): RawBuilder<number> {
  return sql<number>`project_coordinates(lat, lng) <-> ${projectCoordinates(origin)}`;
}

export function findNearestPlace(
  db: Database,
  point: Coordinates,
): Promise<CatalogPlace | undefined> {
  return db
    .selectFrom('places')
    .select(CATALOG_COLUMNS)
    .orderBy(createDistanceOrder(point))
    .limit(1)
    .executeTakeFirst();
}

/** Returns the most prominent places in the rectangle with the opposite `corners`. */
export function listLandmarks(
  db: Database,
  corners: [Coordinates, Coordinates],
): Promise<CatalogPlace[]> {
  const area = sql`box(${sql.join(corners.map(projectCoordinates))})`;
  return db
    .selectFrom('places')
    .select(CATALOG_COLUMNS)
    .where(sql<boolean>`project_coordinates(lat, lng) <@ ${area}`)
    .where('category', 'in', LANDMARK_CATEGORIES)
    .orderBy(sql`array_position(${LANDMARK_CATEGORIES}::text[], category)`)
    .orderBy('id')
    .limit(MAX_LANDMARK_COUNT)
    .execute();
}
